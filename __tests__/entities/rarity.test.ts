import {calculateAmount, calculateRarity} from '../../src/entities/rarity';
import awardCases from '../../test-data/award-cases.json';

test.each(awardCases)('award $awardId is $expectedRarity', ({awardId, expectedRarity}) => {
    expect(calculateRarity(awardId)).toBe(expectedRarity);
});

test.each(awardCases)('$baseAmount $currency at $expectedRarity is $expectedAmount', awardCase => {
    expect(calculateAmount(awardCase.baseAmount, awardCase.expectedRarity)).toBe(awardCase.expectedAmount);
});

test('100 consecutive ids give 3 super rare and 12 rare awards', () => {
    const counts = {common: 0, rare: 0, superRare: 0};

    for (let suffix = 0; suffix < 100; suffix++) {
        counts[calculateRarity(suffix.toString(16).padStart(8, '0'))] += 1;
    }

    expect(counts).toEqual({common: 85, rare: 12, superRare: 3});
});
