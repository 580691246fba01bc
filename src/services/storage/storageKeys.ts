/** Every stored key carries the version of its format. docs/offline.md says what a new version requires. */
export const SESSION_KEY = 'session.v1';
export const PENDING_URL_KEY = 'pendingLink.v1';
export const PREFERENCES_PREFIX = 'preferences/v1/';
/** Covers the caches of all users and versions. */
export const CACHE_ROOT_PREFIX = 'cache/';

export function getCachePrefix(userId: string): string {
    return `${CACHE_ROOT_PREFIX}v1/${userId}/`;
}

export function getQueuePrefix(userId: string): string {
    return `queue/v1/${userId}/`;
}

export function getChildModeKey(userId: string): string {
    return `childMode.v1.${userId}`;
}
