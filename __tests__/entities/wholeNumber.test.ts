import * as v from 'valibot';
import {createWholeNumberSchema} from '../../src/entities/wholeNumber';

const schema = createWholeNumberSchema(1, 10000, 'Out of range');

test.each([
    ['1', 1],
    [' 025 ', 25],
    ['1,500', 1500],
    ['10 000', 10000],
    ['２５', 25],
])('reads "%s" as %i', (text, expectedValue) => {
    expect(v.parse(schema, text)).toBe(expectedValue);
});

test.each(['', '0', '10001', '-5', '2.5', '2,5', '1e3', 'ten'])('refuses "%s" with the message', text => {
    expect(v.safeParse(schema, text).issues).toMatchObject([{message: 'Out of range'}]);
});
