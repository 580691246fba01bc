import 'react-native-get-random-values';
import {requireSetting} from './src/native/config';
import {startCrashReporting} from './src/native/crashReporter';
import {createNativeDevice} from './src/native/createNativeDevice';
import {createNativeNavigator} from './src/native/navigation/createNativeNavigator';
import {createPushService} from './src/services/push/createPushService';
import {startApp} from './src/startApp';

startCrashReporting();

startApp({
    apiUrl: requireSetting('API_URL'),
    device: createNativeDevice(),
    navigator: createNativeNavigator(),
    fetch,
    createWebSocket: url => new WebSocket(url),
    createPushService,
});
