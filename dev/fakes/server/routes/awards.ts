import {applyOperations, predictAward, type Operation} from '../../../../src/entities/operations';
import {canVoidAward, getLedgerRefusal} from '../../../../src/entities/permissions';
import type {Award, Child, Schemas, User} from '../../../../src/entities/types';
import {isWithinWindow} from '../../../../src/entities/visibility';
import {ApiError} from '../../../../src/services/errors';
import {buildAward} from '../builders';
import {getRow, type FakeDatabase} from '../FakeDatabase';
import {defineRoute} from '../route';

/** Stores `award` under the child's next revision, and adds its amount to the balance if it is opened. */
export function insertAward(database: FakeDatabase, award: Award): Award {
    const child = getRow(database.children, award.childId);
    const row = {...award, revision: database.incrementRevision(child.id)};
    database.awards.push(row);
    if (row.state === 'opened') {
        child.balance += row.amount;
        child.lifetimeTotal += row.amount;
    }
    return row;
}

function grantCompletedQuests(database: FakeDatabase, child: Child): void {
    const {id: childId, currency, currencyEpoch} = child;
    const {hiddenQuestIds} = database.resolveExclusions(child);
    const openedAwards = database.awards.filter(award => award.childId === childId && award.state === 'opened');
    for (const {id: questId, badgeIds, questBadgeId} of database.catalog.quests) {
        const isComplete = badgeIds.every(badgeId => openedAwards.some(award => award.badgeId === badgeId));
        const isGranted = database.questCompletions.some(row => row.childId === childId && row.questId === questId);
        if (isComplete && !isGranted && !hiddenQuestIds.includes(questId)) {
            const [triviaShown] = getRow(database.catalog.badges, questBadgeId).trivia;
            const fields = {childId, badgeId: questBadgeId, baseAmount: 0, currency, currencyEpoch, triviaShown};
            const {createdAt} = insertAward(database, buildAward({...fields, state: 'sealed'}));
            database.questCompletions.push({childId, questId, completedAt: createdAt});
        }
    }
}

export function updateAward(database: FakeDatabase, awardId: string, changes: Schemas['AwardUpdate']): Award {
    const award = getRow(database.awards, awardId);
    const child = getRow(database.children, award.childId);
    const operations: Operation[] = [{type: 'edit', childId: child.id, awardId, fields: changes}];
    if (changes.state) {
        operations.push({type: changes.state === 'opened' ? 'open' : 'void', childId: child.id, awardId});
    }
    const ledger = applyOperations({child, awards: [award]}, operations, '');
    Object.assign(child, ledger.child);
    Object.assign(award, ledger.awards[0], {revision: database.incrementRevision(child.id)});
    if (award.state === 'opened' && award.openedAt === null) {
        award.openedAt = new Date().toISOString();
        grantCompletedQuests(database, child);
    }
    return award;
}

function createAward(database: FakeDatabase, child: Child, user: User, body: Schemas['AwardCreate']): Award {
    const badge = [...database.catalog.badges, ...database.customBadges].find(({id}) => id === body.badgeId);
    if (!badge || badge.kind === 'quest' || !isWithinWindow(badge, new Date(body.createdAt))) {
        throw new ApiError(422, 'badgeUnavailable');
    }
    const fields = {note: null, exposureLevel: null, rating: null, ...body, triviaShown: body.triviaShown ?? ''};
    return insertAward(
        database,
        predictAward({type: 'create', childId: child.id, awardId: body.id, fields}, child, user.id),
    );
}

function validateUpdate(child: Child, award: Award, user: User, body: Schemas['AwardUpdate']): void {
    if (body.note !== undefined && award.note !== body.note && award.note !== body.expectedNote) {
        throw new ApiError(409, 'noteConflict', {currentNote: award.note});
    }
    if (body.state !== 'voided' || award.state === 'voided') {
        return;
    }
    if (!canVoidAward(child, award, user.id)) {
        throw new ApiError(403, 'forbidden');
    }
    const refusal = getLedgerRefusal(child, award);
    if (refusal) {
        throw new ApiError(409, refusal);
    }
}

export const awardRoutes = [
    defineRoute('post', '/awards', ({database, user, body}) => {
        const child = database.readChild(body.childId, user);
        return database.awards.find(({id}) => id === body.id) ?? createAward(database, child, user, body);
    }),
    defineRoute('patch', '/awards/{id}', ({database, user, id, body}) => {
        const award = getRow(database.awards, id);
        validateUpdate(database.readChild(award.childId, user), award, user, body);
        return updateAward(database, id, body);
    }),
];
