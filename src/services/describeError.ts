import {formatNumber} from '../entities/currency';
import type {ErrorCode, ErrorDetails} from '../entities/types';
import {formatCount} from '../entities/wording';
import {ApiError, OfflineError, SessionEndedError, StorageFullError, UnreachableError} from './errors';

const UNEXPECTED_TEXT = 'Something went wrong. Please try again.';
const SERVER_TROUBLE_TEXT = "We're having trouble at our end. Please try again in a moment.";
const SIGNED_OUT_TEXT = "You've been signed out. Please sign in again.";

const ERROR_TEXTS: Record<ErrorCode, string> = {
    unauthenticated: SIGNED_OUT_TEXT,
    forbidden: "Only this child's parents can do that.",
    notFound: "That isn't here any more. It may have been removed.",
    methodNotAllowed: UNEXPECTED_TEXT,
    validationFailed: "Something there doesn't look right. Please check it and try again.",
    limitExceeded: "There's no room to add any more.",
    bodyTooLarge: "That's too big to send. Please try something smaller.",
    rateLimited: "That's a lot of tries.",
    invalidIdentityToken: "We couldn't confirm that sign-in. Please try again.",
    providerUnavailable: "That sign-in service isn't answering. Please try again in a moment.",
    mailUnavailable: "We couldn't send the email. Please try again in a moment.",
    serviceUnavailable: SERVER_TROUBLE_TEXT,
    internalError: SERVER_TROUBLE_TEXT,
    malformedCode: 'That code is too short or too long. Please check each character.',
    invalidVerificationCode: "That code isn't right, or it has expired. Check it, or ask for a new one.",
    codeNotFound: 'Code not found',
    alreadyInCatalog: 'Already in your catalogue',
    alreadyMember: 'This child is already shared with that account.',
    wrongPin: "That PIN isn't right.",
    pinLocked: 'Too many wrong PINs.',
    pinNotSet: 'Please choose a PIN first.',
    emailMissing: 'Your account has no email address to send a code to.',
    insufficientBalance: "There isn't enough left in the balance for that.",
    costChanged: 'The cost of this reward has just changed. Please take another look.',
    rewardArchived: "This reward isn't in the shop any more.",
    noteConflict: 'Someone else changed this note at the same time.',
    revisionConflict: 'Someone else is making changes too. Please try again.',
    idConflict: UNEXPECTED_TEXT,
    currencySwitchBlocked: 'To switch between points and stars, first open every crate and spend the balance.',
    entryBeforeCurrencySwitch: "This is from before the switch between points and stars, so it can't be undone.",
    badgeUnavailable: "That badge isn't available right now.",
    invalidImage: "We couldn't read that picture. Please choose a JPEG, PNG or WebP.",
    truncatedImage: 'Part of that picture is missing. Please choose it again, or try another.',
    imageTooLarge: 'That picture is too big. Please choose one under 10 MB and 50 megapixels.',
};

/** By the server's `limitName`. */
const LIMITED_ITEMS: Record<string, string> = {
    children: 'children in one account',
    members: 'people for one child',
    rewards: 'rewards for one child',
    customBadges: 'custom badges in one family',
    customFoods: 'added foods in one family',
};

/** Rounds up to the largest fitting unit: "45 seconds", "2 minutes", "1 hour". */
export function formatWaitTime(seconds: number): string {
    if (seconds < 60) {
        return formatCount(seconds, 'second');
    }
    const minutes = Math.ceil(seconds / 60);
    return minutes < 60 ? formatCount(minutes, 'minute') : formatCount(Math.ceil(minutes / 60), 'hour');
}

function describeDetails({retryAfterSeconds, attemptsRemaining, limitName = '', limit}: ErrorDetails): string {
    if (retryAfterSeconds) {
        return ` Try again in ${formatWaitTime(retryAfterSeconds)}.`;
    }
    if (attemptsRemaining) {
        return ` ${formatCount(attemptsRemaining, 'try', 'tries')} left.`;
    }
    return limit && limitName in LIMITED_ITEMS
        ? ` The limit is ${formatNumber(limit)} ${LIMITED_ITEMS[limitName]}.`
        : '';
}

/** Words a refusal that a rule predicts, such as the result of `getLedgerRefusal`. */
export function describeErrorCode(errorCode: ErrorCode): string {
    return ERROR_TEXTS[errorCode];
}

function describeApiError({status, errorCode, details}: ApiError): string {
    if (errorCode !== null && errorCode in ERROR_TEXTS) {
        return describeErrorCode(errorCode) + describeDetails(details);
    }
    return status >= 500 ? SERVER_TROUBLE_TEXT : UNEXPECTED_TEXT;
}

/** Returns the text that the user sees for anything that a service throws. */
export function describeError(error: unknown): string {
    if (error instanceof ApiError) {
        return describeApiError(error);
    }
    if (error instanceof OfflineError) {
        return "You're offline";
    }
    if (error instanceof UnreachableError) {
        return "We couldn't reach Nibblecrate. Please try again in a moment.";
    }
    if (error instanceof StorageFullError) {
        return "This phone is out of space, so that couldn't be saved. Free some up and try again.";
    }
    return error instanceof SessionEndedError ? SIGNED_OUT_TEXT : UNEXPECTED_TEXT;
}
