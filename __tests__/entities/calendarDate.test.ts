import {getCalendarDate} from '../../src/entities/calendarDate';

test.each([
    ['19:00 in Los Angeles', '2027-01-09T19:00:00-08:00', 480],
    ['07:00 in Auckland', '2027-01-09T07:00:00+13:00', -780],
])('a meal at %s stays on its local day', (_name, timestamp, timezoneOffset) => {
    const time = new Date(timestamp);
    jest.spyOn(time, 'getTimezoneOffset').mockReturnValue(timezoneOffset);

    expect(getCalendarDate(time)).toBe('2027-01-09');
});
