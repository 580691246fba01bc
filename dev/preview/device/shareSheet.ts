import type {ShareSheet} from '../../../src/services/device';
import {dialogs} from './dialogs';

export const shareSheet: ShareSheet = {
    shareText: text => dialogs.showMessage({title: 'Share sheet', message: text}),
    async shareFile({filename, mimeType, content}) {
        const link = document.createElement('a');
        link.href = URL.createObjectURL(new Blob([content], {type: mimeType}));
        link.download = filename;
        link.click();
    },
};
