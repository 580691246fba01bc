import {Image} from 'react-native';

import type {ImageCache} from '../services/device';

export const imageCache: ImageCache = {
    async prefetchImage(url) {
        await Image.prefetch(url);
    },
};
