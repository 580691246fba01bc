import {summarizeLedger} from '../../src/entities/ledgerSummary';
import {getQuestProgress} from '../../src/entities/questProgress';
import {buildAward, buildCatalog} from '../support/builders';

const catalog = buildCatalog();

function getProgress(awardFields, completions = []) {
    const summary = summarizeLedger(awardFields.map(buildAward), 'points', catalog);
    return getQuestProgress(catalog.quests[0], summary, completions);
}

test('a sealed crate is no progress', () => {
    const progress = getProgress([{badgeId: 'carrot'}, {badgeId: 'cucumber', state: 'sealed'}]);

    expect(progress).toMatchObject({earnedBadgeIds: ['carrot'], isComplete: false});
});

test('a quest is complete before the server has granted its crate', () => {
    const progress = getProgress([{badgeId: 'carrot'}, {badgeId: 'cucumber'}]);

    expect(progress).toMatchObject({isComplete: true});
});

test('a granted quest stays complete after its awards are voided', () => {
    const progress = getProgress([{state: 'voided'}], [{questId: 'crunch-club'}]);

    expect(progress).toMatchObject({isComplete: true});
});
