import ImageCropPicker from 'react-native-image-crop-picker';
import {launchCamera, launchImageLibrary, type OptionsCommon} from 'react-native-image-picker';

import type {ImagePicker, ImagePickerResult} from '../services/device';
import {camera} from './camera';
import {hasNativeErrorCode} from './hasNativeErrorCode';

const CROPPED_SIZE_PX = 1024;
const PICKER_OPTIONS: OptionsCommon = {
    mediaType: 'photo',
    maxWidth: 3072,
    maxHeight: 3072,
    assetRepresentationMode: 'compatible',
};

async function cropToSquare(sourceUri: string): Promise<ImagePickerResult> {
    try {
        const {path, mime} = await ImageCropPicker.openCropper({
            path: sourceUri,
            mediaType: 'photo',
            width: CROPPED_SIZE_PX,
            height: CROPPED_SIZE_PX,
            compressImageQuality: 0.9,
            cropperToolbarTitle: 'Frame your badge',
        });
        // The cropper returns a bare path on iOS and a file URI on Android.
        const uri = path.startsWith('file://') ? path : `file://${path}`;
        return {status: 'picked', image: {uri, formValue: {uri, name: 'badge.jpg', type: mime}}};
    } catch (error) {
        if (hasNativeErrorCode(error, 'E_PICKER_CANCELLED')) {
            return {status: 'canceled'};
        }
        // Up to Android 10, the cropper requests the storage permission.
        if (hasNativeErrorCode(error, 'E_NO_LIBRARY_PERMISSION')) {
            return {status: 'permissionDenied'};
        }
        throw error;
    }
}

export const imagePicker: ImagePicker = {
    async pickSquareImage(source) {
        // The picker does not request the camera permission itself. The system's library picker needs none.
        if (source === 'camera' && (await camera.requestPermission()) !== 'granted') {
            return {status: 'permissionDenied'};
        }
        const launchPicker = source === 'camera' ? launchCamera : launchImageLibrary;
        const {assets, didCancel, errorCode, errorMessage} = await launchPicker(PICKER_OPTIONS);
        if (didCancel) {
            return {status: 'canceled'};
        }
        const uri = assets?.[0]?.uri;
        if (uri === undefined) {
            throw new Error(`image picker returned no image: errorCode ${errorCode}, errorMessage ${errorMessage}`);
        }
        return cropToSquare(uri);
    },
};
