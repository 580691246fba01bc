const MS_PER_MINUTE = 60 * 1000;

/** Returns the device's calendar date at `time` as YYYY-MM-DD, the format of `tastingDate`. */
export function getCalendarDate(time: Date): string {
    return new Date(time.getTime() - time.getTimezoneOffset() * MS_PER_MINUTE).toISOString().slice(0, 10);
}
