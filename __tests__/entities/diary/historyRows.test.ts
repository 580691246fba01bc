import {buildHistoryRows, createHistorySearch} from '../../../src/entities/diary/historyRows';
import {buildAward, buildCatalog, buildRedemption} from '../../support/builders';

function getLocalTime(day, hour) {
    return new Date(2027, 0, day, hour).toISOString();
}

const carrot = buildAward({id: 'carrot', note: 'Purée', createdAt: getLocalTime(13, 8)});
const backdated = buildAward({
    id: 'backdated',
    badgeId: 'zucchini',
    createdAt: getLocalTime(13, 20),
    tastingDate: '2027-01-10',
});
const redemption = buildRedemption({id: 'redemption', createdAt: getLocalTime(13, 12)});

test('awards group by tasting date and redemptions by local date, newest first', () => {
    const rows = buildHistoryRows([backdated, carrot, redemption]);

    expect(rows.map(({key}) => key)).toEqual(['2027-01-13', 'redemption', 'carrot', '2027-01-10', 'backdated']);
});

test.each([
    ['  ', ['backdated', 'carrot', 'redemption']],
    ['zucchini', ['backdated']],
    ['PUREE', ['carrot']],
    ['park trip', ['redemption']],
])('the search "%s" finds %j', (query, expectedIds) => {
    const history = {awards: [backdated, carrot], redemptions: [redemption]};

    const entries = createHistorySearch(history, buildCatalog())(query);

    expect(entries.map(({id}) => id)).toEqual(expectedIds);
});
