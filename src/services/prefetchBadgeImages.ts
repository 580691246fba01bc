import type {BadgeService} from './badgeService';
import type {ImageCache, Unsubscribe} from './device';
import type {AppStore} from './store/appState';

/** Downloads each custom badge's image after a successful sync, so that its crate can be opened offline. */
export function prefetchBadgeImages(store: AppStore, imageCache: ImageCache, badges: BadgeService): Unsubscribe {
    const requestedUrls = new Set<string>();
    return store.subscribe(({sync, catalog}, previousState) => {
        const hasSyncSucceeded = previousState.sync.isSyncing && !sync.isSyncing && sync.error === null;
        if (!hasSyncSucceeded) {
            return;
        }
        for (const url of catalog.customBadges.map(badges.getImageUrl)) {
            if (url !== null && !requestedUrls.has(url)) {
                requestedUrls.add(url);
                // A failed download is requested again after the next sync.
                imageCache.prefetchImage(url).catch(() => requestedUrls.delete(url));
            }
        }
    });
}
