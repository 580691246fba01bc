import {parseLink} from '../../../src/entities/links';
import {ApiError} from '../../../src/services/errors';

export function normalizeEmail(email: string): string {
    return email.trim().toLowerCase();
}

/** Reads a Crockford base 32 code as typed, or from its link. */
export function normalizeCode(text: string, length: number): string {
    const code = (parseLink(text)?.code ?? text)
        .toUpperCase()
        .replace(/[\s-]/g, '')
        .replace(/O/g, '0')
        .replace(/[IL]/g, '1');
    if (code.length !== length) {
        throw new ApiError(422, 'malformedCode');
    }
    return code;
}
