import {addPinFailure} from '../../src/entities/pinLockout';

test.each([
    [4, null],
    [5, 60_000],
    [6, 120_000],
    [40, 86_400_000],
])('wrong entry number %i locks the PIN until %s', (failureCount, expectedTime) => {
    const lockout = addPinFailure({failureCount: failureCount - 1, lockedUntil: null}, 0);

    expect(lockout).toEqual({failureCount, lockedUntil: expectedTime});
});
