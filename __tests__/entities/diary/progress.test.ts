import {groupByFood, listExposures} from '../../../src/entities/diary/exposures';
import {listFoodsToOffer, summarizeProgress} from '../../../src/entities/diary/progress';
import {buildAward, buildCatalog, buildChild} from '../../support/builders';

const catalog = buildCatalog();

function readLedger(ledger) {
    const exposures = listExposures(ledger.map(buildAward), catalog);
    return {exposures, records: groupByFood(exposures, catalog)};
}

function summarizeFourWeeks(ledger, today = '2027-01-13') {
    const {exposures, records} = readLedger(ledger);
    return summarizeProgress(exposures, records, 'fourWeeks', today);
}

function listOfferedFoodIds(ledger, childFields) {
    return listFoodsToOffer(readLedger(ledger).records, buildChild(childFields), catalog).map(({food}) => food.id);
}

test('four weeks start on the Monday three weeks before this one', () => {
    const progress = summarizeFourWeeks([{tastingDate: '2026-12-21'}, {tastingDate: '2026-12-20'}]);

    expect(progress.exposureCount).toBe(1);
});

test('a food that was tried before the period is not new', () => {
    const progress = summarizeFourWeeks([{tastingDate: '2027-01-12'}, {tastingDate: '2026-06-01'}]);

    expect(progress.newFoodCount).toBe(0);
});

test.each([
    [null, 1],
    ['neutral', 0],
])('a like that is followed by the rating %s gives %i liked foods', (laterRating, expectedCount) => {
    const progress = summarizeFourWeeks([
        {tastingDate: '2027-01-12', rating: laterRating},
        {tastingDate: '2027-01-11', rating: 'liked'},
    ]);

    expect(progress.likedFoodCount).toBe(expectedCount);
});

test('a try from a time zone that is already in the next week gets its own column', () => {
    const progress = summarizeFourWeeks([{tastingDate: '2027-01-18'}], '2027-01-17');

    expect(progress.weeks[0]).toEqual({startDate: '2027-01-18', tasteCount: 1, explorationCount: 0});
});

test('the foods to offer are the pinned, then the rated, then the unrated, and no liked one', () => {
    const ledger = [{badgeId: 'bread'}, {badgeId: 'carrot', rating: 'liked'}, {badgeId: 'egg', rating: 'neutral'}];

    expect(listOfferedFoodIds(ledger, {pinnedFoodIds: ['cheese']})).toEqual(['cheese', 'egg', 'bread']);
});

test('a pinned food is offered although it is liked', () => {
    expect(listOfferedFoodIds([{rating: 'liked'}], {pinnedFoodIds: ['carrot']})).toEqual(['carrot']);
});

test('an excluded food is not offered although it is pinned', () => {
    expect(listOfferedFoodIds([{badgeId: 'egg'}], {pinnedFoodIds: ['egg'], hiddenFoodIds: ['egg']})).toEqual([]);
});
