import {convertAmount, formatAmount} from '../../src/entities/currency';

test.each([
    [1, 'stars', '1 star'],
    [0, 'stars', '0 stars'],
    [1, 'points', '1 point'],
    [140, 'points', '140 points'],
    [1234567, 'points', '1,234,567 points'],
])('formats %i %s as "%s"', (amount, currency, expectedText) => {
    expect(formatAmount(amount, currency)).toBe(expectedText);
});

test.each([
    [3, 'stars', 'points', 'up', 60],
    [21, 'points', 'stars', 'up', 2],
    [39, 'points', 'stars', 'down', 1],
    [7, 'points', 'points', 'up', 7],
])('converts %i %s to %s, rounding %s, as %i', (amount, from, to, rounding, expectedAmount) => {
    expect(convertAmount(amount, from, to, rounding)).toBe(expectedAmount);
});
