import type {ImagePicker} from '../../../src/services/device';

/** The browser's file chooser. It does not crop; the server crops every upload to a square. */
export const imagePicker: ImagePicker = {
    pickSquareImage: () =>
        new Promise(resolve => {
            const input = document.createElement('input');
            input.type = 'file';
            input.accept = 'image/*';
            input.oncancel = () => resolve({status: 'canceled'});
            input.onchange = () => {
                const file = input.files?.[0];
                resolve(
                    file
                        ? {status: 'picked', image: {uri: URL.createObjectURL(file), formValue: file}}
                        : {status: 'canceled'},
                );
            };
            input.click();
        }),
};
