import {pbkdf2} from '@noble/hashes/pbkdf2.js';
import {sha256} from '@noble/hashes/sha2.js';
import {bytesToHex, randomBytes} from '@noble/hashes/utils.js';

/** No count makes 10,000 possible PINs hard to search, so the keychain protects the hash and the count favors speed. */
const ITERATION_COUNT = 500;
const SALT_LENGTH = 16;

interface PinHash {
    salt: string;
    digest: string;
}

export function hashPin(pin: string, salt = bytesToHex(randomBytes(SALT_LENGTH))): PinHash {
    return {salt, digest: bytesToHex(pbkdf2(sha256, pin, salt, {c: ITERATION_COUNT}))};
}

export function matchesPinHash(pin: string, {salt, digest}: PinHash): boolean {
    return hashPin(pin, salt).digest === digest;
}
