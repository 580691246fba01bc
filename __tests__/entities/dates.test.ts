import {
    addDays,
    countDaysBetween,
    formatDay,
    formatDaysAgo,
    getWeekStart,
    listTastingDates,
} from '../../src/entities/dates';

test.each([
    ['2026-12-31', 1, '2027-01-01'],
    ['2028-03-01', -1, '2028-02-29'],
])('%s plus %i days is %s', (date, dayCount, expectedDate) => {
    expect(addDays(date, dayCount)).toBe(expectedDate);
});

test('the days across a change to summer time are whole', () => {
    expect(countDaysBetween('2027-03-01', '2027-04-01')).toBe(31);
});

test.each(['2027-01-11', '2027-01-17'])('the week of %s starts on Monday 11 January', date => {
    expect(getWeekStart(date)).toBe('2027-01-11');
});

test.each([
    ['2027-01-14', 'Thu 14 Jan'],
    ['2027-01-13', 'Today'],
    ['2027-01-12', 'Yesterday'],
    ['2027-01-04', 'Mon 4 Jan'],
    ['2026-12-31', 'Thu 31 Dec 2026'],
])('on 13 January 2027, the heading of %s is "%s"', (date, expectedText) => {
    expect(formatDay(date, '2027-01-13')).toBe(expectedText);
});

test.each([
    ['2027-01-14', 'today'],
    ['2027-01-12', 'yesterday'],
    ['2027-01-04', '9 days ago'],
])('on 13 January 2027, %s was "%s"', (date, expectedText) => {
    expect(formatDaysAgo(date, '2027-01-13')).toBe(expectedText);
});

test('a tasting date can be up to 30 days before the creation date', () => {
    const dates = listTastingDates('2027-01-31', '2027-01-31');

    expect([dates.length, dates[0], dates.at(-1)]).toEqual([31, '2027-01-31', '2027-01-01']);
});

test('a tasting date from a time zone that is ahead stays among the choices', () => {
    expect(listTastingDates('2027-01-31', '2027-02-01')[0]).toBe('2027-02-01');
});
