import {buildDiaryCsv, buildDiaryFilename} from '../../../src/entities/diary/csv';
import {buildAward, buildCatalog} from '../../support/builders';

const HEADER = '"Date","Food","Category","Badge","How far","Reaction","Note","Logged by","Earned","Currency"\r\n';

function buildCsv(...awardFields) {
    const awards = awardFields.map(fields => buildAward({tastingDate: '2027-01-13', ...fields}));
    return buildDiaryCsv(awards, buildCatalog(), award => award.awardedBy);
}

test('writes a byte order mark, the header, and one row an award, oldest first', () => {
    const csv = buildCsv(
        {exposureLevel: 'ate', rating: 'liked', note: 'Roasted', awardedBy: 'Gran', rarity: 'rare'},
        {badgeId: 'vitamins', tastingDate: '2027-01-12'},
    );

    expect(csv).toBe(
        `\ufeff${HEADER}` +
            '"2027-01-12","","","Vitamin Hero","","","","","10","points"\r\n' +
            '"2027-01-13","Carrot","Veggies","Carrot Cruncher","Ate","Liked it","Roasted","Gran","20","points"\r\n',
    );
});

test('leaves out voided awards and quest crates', () => {
    expect(buildCsv({state: 'voided'}, {badgeId: 'quest-crunch-club'})).toBe(`\ufeff${HEADER}`);
});

test('leaves the amount of a sealed crate empty', () => {
    expect(buildCsv({state: 'sealed'})).toMatch(/,"","points"\r\n$/);
});

test.each([
    ['accents and emoji', 'Purée 🥕', '"Purée 🥕"'],
    ['commas', 'warm, soft', '"warm, soft"'],
    ['line breaks', 'first\nsecond', '"first\nsecond"'],
    ['quotes', 'said "yum"', '"said ""yum"""'],
    ['a sign after the start', '2+2 bites', '"2+2 bites"'],
])('keeps %s within one cell', (_kind, note, expectedCell) => {
    expect(buildCsv({note})).toContain(`,${expectedCell},`);
});

test.each(['=SUM(A1)', '+1 bite', '-ish', '@home', '\t=1'])('keeps the note %j from running as a formula', note => {
    expect(buildCsv({note})).toContain(`,"'${note}",`);
});

test("keeps an author's name from running as a formula", () => {
    expect(buildCsv({awardedBy: '=Gran'})).toContain(',"\'=Gran",');
});

test('the filename keeps accents and replaces path characters', () => {
    expect(buildDiaryFilename('Zoë / J.', '2027-01-13')).toBe('Zoë-J-tasting-diary-2027-01-13.csv');
});
