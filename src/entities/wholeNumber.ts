import * as v from 'valibot';

/** Reads digits as people type them, such as " 1,500". Returns NaN for anything else, a decimal comma included. */
function parseWholeNumber(text: string): number {
    const digits = text
        .normalize('NFKC')
        .trim()
        .replace(/[, ](?=\d{3}$)/, '');
    return /^\d+$/.test(digits) ? Number(digits) : NaN;
}

/** Returns the schema of a text field that holds a whole number from `minimum` to `maximum`. */
export function createWholeNumberSchema(
    minimum: number,
    maximum: number,
    message: string,
): v.GenericSchema<string, number> {
    return v.pipe(
        v.string(),
        v.transform(parseWholeNumber),
        v.check(value => value >= minimum && value <= maximum, message),
    );
}
