import {mergeRows} from '../../src/entities/history';

const first = {id: 'first', createdAt: '2027-01-01T12:00:00Z'};
const second = {id: 'second', createdAt: '2027-01-01T12:00:00.500000Z'};
const third = {id: 'third', createdAt: '2027-01-03T12:00:00.000Z'};

test('inserts rows newest first, whatever the precision of their timestamps', () => {
    expect(mergeRows([second], [first, third])).toEqual([third, second, first]);
});

test('replaces a row at its index', () => {
    const editedRow = {...second, note: 'Roasted'};

    expect(mergeRows([third, second, first], [editedRow])).toEqual([third, editedRow, first]);
});

test('keeps the later of two changes to one row', () => {
    const openedRow = {...first, state: 'opened'};

    expect(mergeRows([], [first, openedRow])).toEqual([openedRow]);
});
