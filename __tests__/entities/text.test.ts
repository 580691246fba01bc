import * as v from 'valibot';
import {countCodePoints, createTextSchema} from '../../src/entities/text';

const getMessages = (schema, text) => v.safeParse(schema, text).issues?.map(issue => issue.message) ?? [];

test('counts an emoji as one code point and outer spaces as none', () => {
    expect(countCodePoints(' Mia🥕 ')).toBe(4);
});

test('a text schema accepts the limit in emoji and trims the value', () => {
    expect(v.parse(createTextSchema(3), ' 🥕🥕🥕 ')).toBe('🥕🥕🥕');
});

test('a text schema is optional without a required message', () => {
    expect(v.parse(createTextSchema(3), ' ')).toBe('');
});

test.each([
    ['blank text', '  ', 'Enter a name'],
    ['text over the limit', 'Noah', 'Please use 3 characters or fewer'],
    ['NUL', 'a\0b', "There's a character here that can't be saved"],
    ['a lone surrogate', 'a\ud83e', "There's a character here that can't be saved"],
])('a text schema refuses %s', (_name, text, expectedMessage) => {
    expect(getMessages(createTextSchema(3, 'Enter a name'), text)).toEqual([expectedMessage]);
});
