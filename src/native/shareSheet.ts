import {utf8ToBytes} from '@noble/hashes/utils.js';
import Share from 'react-native-share';

import type {ShareSheet} from '../services/device';

// Hermes provides this global, and React Native's types omit it.
declare function btoa(binaryText: string): string;

function encodeBase64(text: string): string {
    return btoa(Array.from(utf8ToBytes(text), byte => String.fromCharCode(byte)).join(''));
}

export const shareSheet: ShareSheet = {
    async shareText(text) {
        await Share.open({message: text, failOnCancel: false});
    },
    async shareFile({filename, mimeType, content}) {
        await Share.open({
            // With the singular `url` and `filename`, Android appends a second extension and iOS does not.
            urls: [`data:${mimeType};base64,${encodeBase64(content)}`],
            filenames: [filename],
            type: mimeType,
            // The library's Android file provider serves the internal cache directory, not the external one.
            useInternalStorage: true,
            failOnCancel: false,
        });
    },
};
