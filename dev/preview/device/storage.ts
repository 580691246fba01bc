import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import type {KeyValueStorage, SecureStorage} from '../../../src/services/device';

/** In a browser the library stores in IndexedDB. */
export const storage: KeyValueStorage = createAsyncStorage('nibblecrate');

export const secureStorage: SecureStorage = createAsyncStorage('nibblecrate-keychain');
