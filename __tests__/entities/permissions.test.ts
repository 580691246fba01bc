import {
    canDeleteChild,
    canLeaveChild,
    canManageChild,
    canRefundRedemption,
    canRevokeMembership,
    canVoidAward,
    getCurrencySwitchBlock,
    getLedgerRefusal,
} from '../../src/entities/permissions';
import {buildAward, buildChild, buildMembership, buildRedemption} from '../support/builders';

const ROLES = ['familyOwner', 'owner', 'carer'];

test.each([
    ['manage a child', canManageChild, ['familyOwner', 'owner']],
    ['delete a child', canDeleteChild, ['familyOwner']],
    ['leave a child', canLeaveChild, ['owner', 'carer']],
    ['revoke a member', child => canRevokeMembership(child, buildMembership()), ['familyOwner', 'owner']],
    ['revoke the family owner', child => canRevokeMembership(child, buildMembership({isFamilyOwner: true})), []],
    ['void their own award', child => canVoidAward(child, buildAward({awardedBy: 'user'}), 'user'), ROLES],
    ["void another member's award", child => canVoidAward(child, buildAward(), 'user'), ['familyOwner', 'owner']],
    ['void a voided award', child => canVoidAward(child, buildAward({state: 'voided'}), 'user'), []],
    ['refund', child => canRefundRedemption(child, buildRedemption()), ['familyOwner', 'owner']],
    ['refund twice', child => canRefundRedemption(child, buildRedemption({state: 'refunded'})), []],
])('the roles that may %s', (_action, isAllowed, expectedRoles) => {
    expect(ROLES.filter(role => isAllowed(buildChild({role})))).toEqual(expectedRoles);
});

test.each([
    ['an award that the balance covers', {balance: 10}, buildAward(), null],
    ['a spent award', {balance: 9}, buildAward(), 'insufficientBalance'],
    ['a sealed award', {balance: 0}, buildAward({state: 'sealed'}), null],
    ['a redemption from before a switch', {currencyEpoch: 2}, buildRedemption(), 'entryBeforeCurrencySwitch'],
])('the refusal to reverse %s', (_name, childFields, entry, expectedRefusal) => {
    expect(getLedgerRefusal(buildChild(childFields), entry)).toBe(expectedRefusal);
});

test.each([
    [1, 'opened', 'balance'],
    [0, 'sealed', 'sealedCrate'],
    [0, 'opened', null],
])('a currency switch with balance %i and a crate that is %s is blocked by: %s', (balance, state, expectedBlock) => {
    expect(getCurrencySwitchBlock(buildChild({balance}), [buildAward({state})])).toBe(expectedBlock);
});
