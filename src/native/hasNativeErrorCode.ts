/** Checks the `code` with which a native module rejected a promise. */
export function hasNativeErrorCode(error: unknown, code: string): boolean {
    return typeof error === 'object' && error !== null && 'code' in error && error.code === code;
}
