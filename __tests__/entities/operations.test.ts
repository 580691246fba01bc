import fc from 'fast-check';

import {applyOperations, isDependentOperation} from '../../src/entities/operations';
import {buildAward, buildChild} from '../support/builders';

const RARE_AWARD_ID = '3f2b8c1e-9d4a-4e6f-a1b7-5c0d00000003';
const target = {childId: 'child', awardId: RARE_AWARD_ID};
const createOperation = {
    ...target,
    type: 'create',
    fields: {badgeId: 'carrot', baseAmount: 25, currency: 'points', createdAt: '2027-01-01T12:00:00Z'},
};
const openOperation = {...target, type: 'open'};
const voidOperation = {...target, type: 'void'};
const noteEdit = {...target, type: 'edit', fields: {note: null, expectedNote: 'Raw'}};
const ratingEdit = {...target, type: 'edit', fields: {rating: 'liked'}};

function buildLedger(childFields, awardFields) {
    return {
        child: buildChild(childFields),
        awards: awardFields ? [buildAward({id: RARE_AWARD_ID, ...awardFields})] : [],
    };
}

describe('applyOperations', () => {
    test('an opened award adds its multiplied amount to the balance and the lifetime total', () => {
        const {child} = applyOperations(buildLedger({}), [createOperation, openOperation], 'user');

        expect(child).toMatchObject({balance: 50, lifetimeTotal: 50});
    });

    test('operations whose effect is already in the ledger change nothing', () => {
        const ledger = buildLedger({balance: 10}, {state: 'opened'});

        expect(applyOperations(ledger, [createOperation, openOperation], 'user')).toEqual(ledger);
    });

    test('an award queued before a currency switch is converted, rounding up', () => {
        const {awards} = applyOperations(buildLedger({currency: 'stars'}), [createOperation], 'user');

        expect(awards).toMatchObject([{currency: 'stars', baseAmount: 2, amount: 3}]);
    });

    test('opening a voided award changes nothing', () => {
        const ledger = buildLedger({}, {state: 'voided'});

        expect(applyOperations(ledger, [openOperation], 'user')).toEqual(ledger);
    });

    test('a void that the balance does not cover changes nothing', () => {
        const ledger = buildLedger({balance: 9}, {state: 'opened'});

        expect(applyOperations(ledger, [voidOperation], 'user')).toEqual(ledger);
    });

    test('an edit clears a null field and keeps the fields that it omits', () => {
        const {awards} = applyOperations(buildLedger({}, {note: 'Raw', rating: 'neutral'}), [noteEdit], 'user');

        expect(awards).toMatchObject([{note: null, rating: 'neutral'}]);
    });

    test('the balance equals the sum of the opened awards after any sequence of operations', () => {
        const operationArbitrary = fc
            .tuple(fc.constantFrom(createOperation, openOperation, voidOperation), fc.constantFrom('00', '0a', '20'))
            .map(([operation, awardId]) => ({...operation, awardId}));

        const property = fc.property(fc.array(operationArbitrary, {maxLength: 30}), operations => {
            const {child, awards} = applyOperations(buildLedger({}), operations, 'user');
            const openedAwards = awards.filter(award => award.state === 'opened');
            expect(child.balance).toBe(openedAwards.reduce((total, award) => total + award.amount, 0));
        });

        fc.assert(property, {seed: 1});
    });
});

test.each([
    ['an opening depends on the creation', openOperation, createOperation, true],
    ['a note edit depends on an earlier note edit', noteEdit, noteEdit, true],
    ['a rating edit does not depend on a note edit', ratingEdit, noteEdit, false],
    ['an operation does not depend on another award', {...openOperation, awardId: 'other'}, createOperation, false],
])('%s', (_name, later, earlier, isDependent) => {
    expect(isDependentOperation(later, earlier)).toBe(isDependent);
});
