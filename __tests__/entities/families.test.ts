import {groupByFamily, isRanked, rankSiblings} from '../../src/entities/families';
import {buildChild} from '../support/builders';

function listRanks(...childFields) {
    return rankSiblings(childFields.map(buildChild), 'family').map(({child, rank}) => `${rank} ${child.name}`);
}

test("the user's own family comes first", () => {
    const children = [buildChild({familyId: 'other', role: 'carer', familyOwnerName: 'Sam'}), buildChild()];

    expect(groupByFamily(children).map(({title}) => title)).toEqual(['Your family', 'Sam’s family']);
});

test('shared families are sorted by name', () => {
    const children = ['Sam', 'Kim'].map(name => buildChild({familyId: name, role: 'carer', familyOwnerName: name}));

    expect(groupByFamily(children).map(({title}) => title)).toEqual(['Kim’s family', 'Sam’s family']);
});

test('equal lifetime totals share a rank, at 20 points a star', () => {
    const ranks = listRanks(
        {name: 'Ava', lifetimeTotal: 59, balance: 59},
        {name: 'Leo', lifetimeTotal: 3, currency: 'stars'},
        {name: 'Mia', lifetimeTotal: 60},
    );

    expect(ranks).toEqual(['1 Leo', '1 Mia', '3 Ava']);
});

test.each([{familyId: 'other'}, {leaderboardEnabled: false}])('a child with %j is not ranked', fields => {
    expect(listRanks({name: 'Leo'}, {name: 'Mia'}, {name: 'Ava', ...fields})).toEqual(['1 Leo', '1 Mia']);
});

test('one child makes no leaderboard', () => {
    expect(listRanks({name: 'Mia'})).toEqual([]);
});

test('a child whose leaderboard is off does not see that of the siblings', () => {
    const child = buildChild({leaderboardEnabled: false});

    expect(isRanked(child, [child, buildChild(), buildChild()])).toBe(false);
});
