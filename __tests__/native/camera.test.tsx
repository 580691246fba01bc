import {render, screen} from '@testing-library/react-native';
import {useCameraDevice} from 'react-native-vision-camera';

import {camera} from '../../src/native/camera';

jest.mock('react-native-vision-camera', () => ({
    Camera: 'Camera',
    useCameraDevice: jest.fn(),
    useCodeScanner: codeScanner => codeScanner,
}));

function renderScanner({isActive = true, hasCamera = true} = {}) {
    const handlers = {onScan: jest.fn(), onUnavailable: jest.fn()};
    useCameraDevice.mockReturnValue(hasCamera ? {id: 'back'} : undefined);
    render(<camera.QrScanner isActive={isActive} {...handlers} />);
    return handlers;
}

test('reports the first readable code of a frame', () => {
    const {onScan} = renderScanner();

    screen.root.props.codeScanner.onCodeScanned([{}, {value: 'ABCD1234'}, {value: 'WXYZ6789'}]);

    expect(onScan.mock.calls).toEqual([['ABCD1234']]);
});

test('ignores a code while inactive', () => {
    const {onScan} = renderScanner({isActive: false});

    screen.root.props.codeScanner.onCodeScanned([{value: 'ABCD1234'}]);

    expect(onScan).not.toHaveBeenCalled();
});

test('is unavailable without a back camera', () => {
    const {onUnavailable} = renderScanner({hasCamera: false});

    expect(onUnavailable).toHaveBeenCalledTimes(1);
});

test('is unavailable after a camera error', () => {
    const {onUnavailable} = renderScanner();

    screen.root.props.onError({code: 'device/camera-already-in-use'});

    expect(onUnavailable).toHaveBeenCalledTimes(1);
});
