import {isQuestAward} from './ledgerSummary';
import type {Award, Child, Membership, Redemption} from './types';

/** Covers editing the child, food settings and rewards, redeeming, refunding and inviting. */
export function canManageChild(child: Child): boolean {
    return child.role !== 'carer';
}

export function canDeleteChild(child: Child): boolean {
    return child.role === 'familyOwner';
}

export function canLeaveChild(child: Child): boolean {
    return child.role !== 'familyOwner';
}

export function canRevokeMembership(child: Child, membership: Membership): boolean {
    return canManageChild(child) && !membership.isFamilyOwner && membership.status !== 'revoked';
}

/** True when "Undo" is shown to `userId`. `getLedgerRefusal` says whether it would succeed. */
export function canVoidAward(child: Child, award: Award, userId: string): boolean {
    return award.state !== 'voided' && !isQuestAward(award) && (canManageChild(child) || award.awardedBy === userId);
}

/** True when "Refund" is shown. `getLedgerRefusal` says whether it would succeed. */
export function canRefundRedemption(child: Child, redemption: Redemption): boolean {
    return redemption.state === 'redeemed' && canManageChild(child);
}

/** Returns the error code with which a void or refund of `entry` is refused, or null when it is possible. */
export function getLedgerRefusal(
    child: Child,
    entry: Award | Redemption,
): 'entryBeforeCurrencySwitch' | 'insufficientBalance' | null {
    if (entry.currencyEpoch !== child.currencyEpoch) {
        return 'entryBeforeCurrencySwitch';
    }
    return entry.state === 'opened' && entry.amount > child.balance ? 'insufficientBalance' : null;
}

/** Returns what blocks a switch between points and stars, or null when nothing does. */
export function getCurrencySwitchBlock(child: Child, awards: Award[]): 'balance' | 'sealedCrate' | null {
    if (child.balance > 0) {
        return 'balance';
    }
    return awards.some(award => award.state === 'sealed') ? 'sealedCrate' : null;
}
