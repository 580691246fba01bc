import * as v from 'valibot';
import {emailSchema} from '../../src/entities/email';

test.each([
    [' Gran@Example.com ', 'Gran@Example.com'],
    ["o'neil+mia@mail.example.co.uk", "o'neil+mia@mail.example.co.uk"],
    ['zoë@bücher.example', 'zoë@bücher.example'],
])('accepts "%s"', (text, expectedAddress) => {
    expect(v.parse(emailSchema, text)).toBe(expectedAddress);
});

test.each(['', 'gran', 'gran@example', 'gran@example,com', 'gran@example.com.', 'gran @example.com'])(
    'refuses "%s"',
    text => {
        expect(v.safeParse(emailSchema, text).success).toBe(false);
    },
);
