import {convertAmount} from './currency';
import {mergeRows} from './history';
import {getLedgerRefusal} from './permissions';
import {calculateAmount, calculateRarity} from './rarity';
import type {Award, Child} from './types';

export type AwardDetails = Pick<Award, 'note' | 'exposureLevel' | 'rating' | 'tastingDate'>;

interface OperationTarget {
    childId: string;
    awardId: string;
}

export interface CreateOperation extends OperationTarget {
    type: 'create';
    fields: AwardDetails & Pick<Award, 'badgeId' | 'baseAmount' | 'currency' | 'triviaShown' | 'createdAt'>;
}

export interface EditOperation extends OperationTarget {
    type: 'edit';
    /** The changed fields only. `expectedNote` accompanies `note` and holds the text that it replaces. */
    fields: Partial<AwardDetails> & {expectedNote?: string | null};
}

interface StateOperation extends OperationTarget {
    type: 'open' | 'void';
}

/** A write that works offline. */
export type Operation = CreateOperation | EditOperation | StateOperation;

export interface Ledger {
    child: Child;
    awards: Award[];
}

/** Returns the award that the server will store for `operation`. */
export function predictAward({awardId, fields}: CreateOperation, child: Child, userId: string): Award {
    const rarity = calculateRarity(awardId);
    const amount = calculateAmount(fields.baseAmount, rarity);
    return {
        ...fields,
        id: awardId,
        childId: child.id,
        baseAmount: convertAmount(fields.baseAmount, fields.currency, child.currency, 'up'),
        amount: convertAmount(amount, fields.currency, child.currency, 'up'),
        currency: child.currency,
        currencyEpoch: child.currencyEpoch,
        rarity,
        awardedBy: userId,
        state: 'sealed',
        openedAt: null,
        revision: 0,
    };
}

function addAmount(child: Child, amount: number): Child {
    return {...child, balance: child.balance + amount, lifetimeTotal: child.lifetimeTotal + amount};
}

function applyEdit(award: Award, {fields}: EditOperation): Award {
    const {
        note = award.note,
        exposureLevel = award.exposureLevel,
        rating = award.rating,
        tastingDate = award.tastingDate,
    } = fields;
    return {...award, note, exposureLevel, rating, tastingDate};
}

function applyToAward(child: Child, award: Award, operation: Operation): {child: Child; award: Award} {
    if (operation.type === 'edit') {
        return {child, award: applyEdit(award, operation)};
    }
    if (operation.type === 'open' && award.state === 'sealed') {
        return {child: addAmount(child, award.amount), award: {...award, state: 'opened'}};
    }
    if (operation.type === 'void' && getLedgerRefusal(child, award) === null) {
        return {
            child: award.state === 'opened' ? addAmount(child, -award.amount) : child,
            award: {...award, state: 'voided'},
        };
    }
    return {child, award};
}

function findAwards(awards: Award[], awardIds: Set<string>): Map<string, Award> {
    const awardsById = new Map<string, Award>();
    for (const award of awards) {
        if (awardIds.has(award.id)) {
            awardsById.set(award.id, award);
        }
    }
    return awardsById;
}

/**
 * Returns `ledger` as it will be once the server has accepted the `operations` of `userId`. An operation whose effect
 * is already in `ledger`, or that the server will refuse, changes nothing.
 */
export function applyOperations(ledger: Ledger, operations: Operation[], userId: string): Ledger {
    const awardsById = findAwards(ledger.awards, new Set(operations.map(operation => operation.awardId)));
    let {child} = ledger;
    for (const operation of operations) {
        const award = awardsById.get(operation.awardId);
        if (award) {
            const result = applyToAward(child, award, operation);
            child = result.child;
            awardsById.set(award.id, result.award);
        } else if (operation.type === 'create') {
            awardsById.set(operation.awardId, predictAward(operation, child, userId));
        }
    }
    return {child, awards: mergeRows(ledger.awards, [...awardsById.values()])};
}

/** Returns the note that `operation` writes, or undefined when it leaves the note alone. */
export function getWrittenNote(operation: Operation): string | null | undefined {
    return 'fields' in operation ? operation.fields.note : undefined;
}

/** True when `later` cannot succeed unless `earlier` has. */
export function isDependentOperation(later: Operation, earlier: Operation): boolean {
    const doBothWriteNote = getWrittenNote(earlier) !== undefined && getWrittenNote(later) !== undefined;
    return later.awardId === earlier.awardId && (earlier.type === 'create' || doBothWriteNote);
}
