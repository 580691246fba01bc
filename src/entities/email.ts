import * as v from 'valibot';

/** Catches slips in a typed address. The server decides whether it is valid. */
export const emailSchema = v.pipe(
    v.string(),
    v.trim(),
    v.regex(/^[^\s@,]+@[^\s@,]+\.[^\s@,.]+$/, 'Please enter an email address, like name@example.com'),
);
