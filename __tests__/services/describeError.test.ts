import {describeError} from '../../src/services/describeError';
import {ApiError, OfflineError, StorageFullError} from '../../src/services/errors';

test.each([
    ['being offline', new OfflineError(), "You're offline"],
    [
        'a full disk',
        new StorageFullError('SQLITE_FULL'),
        "This phone is out of space, so that couldn't be saved. Free some up and try again.",
    ],
    [
        'a limit',
        new ApiError(422, 'limitExceeded', {limitName: 'rewards', limit: 200}),
        "There's no room to add any more. The limit is 200 rewards for one child.",
    ],
    [
        'a rate limit',
        new ApiError(429, 'rateLimited', {retryAfterSeconds: 61}),
        "That's a lot of tries. Try again in 2 minutes.",
    ],
    ['a last PIN attempt', new ApiError(422, 'wrongPin', {attemptsRemaining: 1}), "That PIN isn't right. 1 try left."],
    ["a proxy's 502", new ApiError(502, null), "We're having trouble at our end. Please try again in a moment."],
    ['an unknown error code', new ApiError(409, 'addedLater'), 'Something went wrong. Please try again.'],
    ['a defect', new TypeError('undefined is not a function'), 'Something went wrong. Please try again.'],
])('words %s', (_name, error, expectedText) => {
    expect(describeError(error)).toBe(expectedText);
});
