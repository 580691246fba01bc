import {chunkItems, groupItems, toggleItem} from '../../src/entities/lists';

test.each([
    [['egg'], ['egg', 'milk']],
    [['milk', 'egg'], ['egg']],
])('toggling milk in %j gives %j', (items, expectedItems) => {
    expect(toggleItem(items, 'milk')).toEqual(expectedItems);
});

test('groups keep the order of their first items', () => {
    const groups = groupItems(['pea', 'egg', 'pear'], name => name[0]);

    expect([...groups.values()]).toEqual([['pea', 'pear'], ['egg']]);
});

test('the last chunk holds the remainder', () => {
    expect(chunkItems([1, 2, 3], 2)).toEqual([[1, 2], [3]]);
});
