import {
    addPinFailure,
    getRemainingAttempts,
    getRemainingLockoutSeconds,
    NO_LOCKOUT,
} from '../../../../src/entities/pinLockout';
import type {Schemas, User} from '../../../../src/entities/types';
import {ApiError} from '../../../../src/services/errors';
import type {Account, FakeDatabase} from '../FakeDatabase';
import {normalizeCode, normalizeEmail} from '../normalization';
import {definePublicRoute, defineRoute} from '../route';

const EMAIL_CODE_LENGTH = 8;

function createSession(database: FakeDatabase, {user}: Account): Schemas['SessionRead'] {
    const sessionToken = `session-${database.createCode(8)}`;
    database.userIdsBySessionToken.set(sessionToken, user.id);
    return {sessionToken, user};
}

function consumeEmailCode(database: FakeDatabase, email: string, code: string): void {
    if (database.codesByEmail.get(email) !== normalizeCode(code, EMAIL_CODE_LENGTH)) {
        throw new ApiError(422, 'invalidVerificationCode');
    }
    database.codesByEmail.delete(email);
}

export function storePin(account: Account, pin: string): void {
    Object.assign(account, {pin, pinLockout: NO_LOCKOUT});
    account.user.hasPin = true;
}

export function verifyPin(account: Account, pin: string | null | undefined): void {
    const getLockoutSeconds = (): number => getRemainingLockoutSeconds(account.pinLockout.lockedUntil, Date.now());
    if (account.pin === null) {
        throw new ApiError(409, 'pinNotSet');
    }
    if (getLockoutSeconds() > 0) {
        throw new ApiError(429, 'pinLocked', {retryAfterSeconds: getLockoutSeconds()});
    }
    if (pin !== account.pin) {
        account.pinLockout = addPinFailure(account.pinLockout, Date.now());
        throw new ApiError(422, 'wrongPin', {
            attemptsRemaining: getRemainingAttempts(account.pinLockout),
            retryAfterSeconds: getLockoutSeconds() || undefined,
        });
    }
    account.pinLockout = NO_LOCKOUT;
}

export const accountRoutes = [
    definePublicRoute('post', '/auth/email', ({database, body}) => {
        database.codesByEmail.set(normalizeEmail(body.email), database.createCode(EMAIL_CODE_LENGTH));
    }),
    definePublicRoute('post', '/auth/email/verify', ({database, body}) => {
        const email = normalizeEmail(body.email);
        consumeEmailCode(database, email, body.verificationCode);
        const account = database.accounts.find(({user}) => user.email === email);
        return createSession(database, account ?? database.getOrCreateAccount(email, {email, provider: 'email'}));
    }),
    defineRoute('post', '/auth/sign-out', ({database, sessionToken}) => {
        database.userIdsBySessionToken.delete(sessionToken);
    }),
    definePublicRoute('post', '/auth/{provider}', ({database, body, id}) =>
        createSession(database, database.getOrCreateAccount(body.identityToken, {provider: id as User['provider']})),
    ),
    defineRoute('patch', '/account', ({user, body}) => Object.assign(user, {displayName: body.displayName.trim()})),
    defineRoute('delete', '/account', ({database, account, user}) => {
        database.children.filter(child => child.familyId === user.familyId).forEach(({id}) => database.deleteChild(id));
        database.memberships = database.memberships.filter(membership => membership.userId !== user.id);
        database.accounts = database.accounts.filter(other => other !== account);
    }),
    defineRoute('put', '/account/pin', ({account, body}) => {
        if (account.pin !== null) {
            verifyPin(account, body.currentPin);
        }
        storePin(account, body.pin);
    }),
    defineRoute('post', '/account/pin/verify', ({account, body}) => verifyPin(account, body.pin)),
    defineRoute('post', '/account/pin/reset-code', ({database, user}) => {
        if (user.email === null) {
            throw new ApiError(409, 'emailMissing');
        }
        database.codesByEmail.set(user.email, database.createCode(EMAIL_CODE_LENGTH));
    }),
    defineRoute('post', '/account/pin/reset', ({database, account, user, body}) => {
        if (user.email !== null) {
            consumeEmailCode(database, user.email, body.verificationCode ?? '');
        } else if (body.identityToken !== account.identityToken) {
            throw new ApiError(422, 'invalidIdentityToken');
        }
        storePin(account, body.pin);
    }),
];
