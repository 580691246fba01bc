import ImageCropPicker from 'react-native-image-crop-picker';
import {launchCamera, launchImageLibrary} from 'react-native-image-picker';
import {Camera} from 'react-native-vision-camera';

import {imagePicker} from '../../src/native/imagePicker';

jest.mock('react-native-image-crop-picker', () => ({openCropper: jest.fn()}));
jest.mock('react-native-image-picker', () => ({launchCamera: jest.fn(), launchImageLibrary: jest.fn()}));
jest.mock('react-native-vision-camera', () => ({Camera: {requestCameraPermission: jest.fn()}}));

beforeEach(() => {
    jest.clearAllMocks();
    Camera.requestCameraPermission.mockResolvedValue('granted');
    launchCamera.mockResolvedValue({assets: [{uri: 'file:///camera.jpg'}]});
    launchImageLibrary.mockResolvedValue({assets: [{uri: 'file:///library.jpg'}]});
    ImageCropPicker.openCropper.mockResolvedValue({path: '/cropped.jpg', mime: 'image/jpeg'});
});

test.each([
    ['library', 'file:///library.jpg'],
    ['camera', 'file:///camera.jpg'],
])('crops the image from the %s to a square', async (source, path) => {
    await imagePicker.pickSquareImage(source);

    expect(ImageCropPicker.openCropper.mock.lastCall[0]).toMatchObject({path, width: 1024, height: 1024});
});

test.each(['/cropped.jpg', 'file:///cropped.jpg'])('returns a file URI for the cropper path %s', async path => {
    ImageCropPicker.openCropper.mockResolvedValue({path, mime: 'image/jpeg'});

    const {image} = await imagePicker.pickSquareImage('library');

    expect(image.formValue).toEqual({uri: 'file:///cropped.jpg', name: 'badge.jpg', type: 'image/jpeg'});
});

test('requests no camera permission for the library', async () => {
    await imagePicker.pickSquareImage('library');

    expect(Camera.requestCameraPermission).not.toHaveBeenCalled();
});

test('reports a denied camera permission', async () => {
    Camera.requestCameraPermission.mockResolvedValue('denied');

    expect(await imagePicker.pickSquareImage('camera')).toEqual({status: 'permissionDenied'});
});

test('reports a cancel in the picker', async () => {
    launchImageLibrary.mockResolvedValue({didCancel: true});

    expect(await imagePicker.pickSquareImage('library')).toEqual({status: 'canceled'});
});

test.each([
    ['E_PICKER_CANCELLED', 'canceled'],
    ['E_NO_LIBRARY_PERMISSION', 'permissionDenied'],
])('reports the cropper error %s as %s', async (code, status) => {
    ImageCropPicker.openCropper.mockRejectedValue({code});

    expect(await imagePicker.pickSquareImage('library')).toEqual({status});
});

test('rejects when the picker fails', async () => {
    launchCamera.mockResolvedValue({errorCode: 'camera_unavailable'});

    await expect(imagePicker.pickSquareImage('camera')).rejects.toThrow('errorCode camera_unavailable');
});

test('rejects when the cropper fails', async () => {
    ImageCropPicker.openCropper.mockRejectedValue({code: 'E_CANNOT_SAVE_IMAGE'});

    await expect(imagePicker.pickSquareImage('library')).rejects.toEqual({code: 'E_CANNOT_SAVE_IMAGE'});
});
