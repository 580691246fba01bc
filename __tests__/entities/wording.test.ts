import {describeUnsentChanges, formatCount, formatList, getInitials, joinCaption} from '../../src/entities/wording';

test.each([
    [0, '0 tries'],
    [1, '1 try'],
    [1200, '1,200 tries'],
])('a count of %i reads "%s"', (count, expectedText) => {
    expect(formatCount(count, 'try', 'tries')).toBe(expectedText);
});

test.each([
    [[], ''],
    [['egg'], 'egg'],
    [['egg', 'milk'], 'egg and milk'],
    [['egg', 'milk', 'soya'], 'egg, milk and soya'],
])('the list %j reads "%s"', (items, expectedText) => {
    expect(formatList(items)).toBe(expectedText);
});

test.each([
    [0, ''],
    [2, '2 entries have not been sent yet and will be lost.'],
])('%i unsent entries give the warning "%s"', (count, expectedText) => {
    expect(describeUnsentChanges(count)).toBe(expectedText);
});

test.each([
    ['Alex', 'A'],
    ['  élodie  van Dijk', 'ÉV'],
    ['🦊 Mum', '🦊M'],
])('"%s" has the initials %s', (name, expectedInitials) => {
    expect(getInitials(name)).toBe(expectedInitials);
});

test('a caption skips its absent parts', () => {
    expect(joinCaption([null, 'Tasted', false, 'Gran', undefined])).toBe('Tasted · Gran');
});
