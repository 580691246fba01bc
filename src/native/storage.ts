import {createAsyncStorage} from '@react-native-async-storage/async-storage';

import type {KeyValueStorage} from '../services/device';

export const storage: KeyValueStorage = createAsyncStorage('nibblecrate');
