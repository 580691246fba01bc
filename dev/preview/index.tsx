import {createRoot} from 'react-dom/client';
import {startApp} from '../../src/startApp';
import {FakePushService} from '../fakes/FakePushService';
import {createPreviewDevice} from './device/createPreviewDevice';
import {Sheet} from './device/Sheet';
import {NavigatorView} from './navigator/NavigatorView';
import {PreviewNavigator} from './navigator/PreviewNavigator';

const container = document.getElementById('phone');
if (!container?.dataset.apiUrl) {
    throw new Error('index.html has no #phone element with a data-api-url attribute');
}

const previewNavigator = new PreviewNavigator();

startApp({
    apiUrl: container.dataset.apiUrl,
    device: createPreviewDevice(),
    navigator: previewNavigator,
    fetch: window.fetch.bind(window),
    createWebSocket: url => new WebSocket(url),
    createPushService: () => new FakePushService(console.info),
});

createRoot(container).render(
    <>
        <NavigatorView navigator={previewNavigator} />
        <Sheet />
    </>,
);
