import {convertAmount} from '../../../../src/entities/currency';
import {canDeleteChild, getCurrencySwitchBlock} from '../../../../src/entities/permissions';
import type {Child, Currency, User} from '../../../../src/entities/types';
import {ApiError} from '../../../../src/services/errors';
import {buildChild} from '../builders';
import {getRow, type FakeDatabase} from '../FakeDatabase';
import {defineRoute} from '../route';
import {insertMember} from './memberships';

const CARER_FIELDS = ['targetBadgeId', 'pinnedFoodIds'];

export function insertChild(database: FakeDatabase, owner: User, fields: Partial<Child>): Child {
    const child = buildChild({familyId: owner.familyId, familyOwnerName: owner.displayName, ...fields});
    database.children.push(child);
    insertMember(database, owner, {childId: child.id, role: 'owner', isFamilyOwner: true});
    return child;
}

function switchCurrency(database: FakeDatabase, child: Child, currency: Currency): void {
    const awards = database.awards.filter(award => award.childId === child.id);
    if (getCurrencySwitchBlock(child, awards)) {
        throw new ApiError(409, 'currencySwitchBlocked');
    }
    for (const reward of database.rewards.filter(({childId}) => childId === child.id)) {
        reward.cost = convertAmount(reward.cost, child.currency, currency, 'up');
    }
    child.lifetimeTotal = convertAmount(child.lifetimeTotal, child.currency, currency, 'down');
    child.currencyEpoch += 1;
}

export function updateChild(database: FakeDatabase, childId: string, changes: Partial<Child>): void {
    const child = getRow(database.children, childId);
    if (changes.currency && changes.currency !== child.currency) {
        switchCurrency(database, child, changes.currency);
    }
    Object.assign(child, changes);
    const {hiddenFoodIds} = database.resolveExclusions(child);
    child.pinnedFoodIds = child.pinnedFoodIds.filter(foodId => !hiddenFoodIds.includes(foodId));
    if (child.targetBadgeId !== null && hiddenFoodIds.includes(child.targetBadgeId)) {
        child.targetBadgeId = null;
    }
    database.incrementRevision(childId);
}

export const childRoutes = [
    defineRoute('post', '/children', ({database, user, body}) => {
        const child = database.children.find(({id}) => id === body.id) ?? insertChild(database, user, body);
        return database.readChild(child.id, user);
    }),
    defineRoute('patch', '/children/{id}', ({database, user, id, body}) => {
        const {expectedRevision, ...changes} = body;
        const isAllowedForCarer = Object.keys(changes).every(field => CARER_FIELDS.includes(field));
        const child = isAllowedForCarer ? database.readChild(id, user) : database.readManagedChild(id, user);
        if (expectedRevision !== undefined && expectedRevision !== child.revision) {
            throw new ApiError(409, 'revisionConflict');
        }
        updateChild(database, child.id, changes);
        return database.readChild(id, user);
    }),
    defineRoute('delete', '/children/{id}', ({database, user, id}) => {
        if (!canDeleteChild(database.readChild(id, user))) {
            throw new ApiError(403, 'forbidden');
        }
        database.deleteChild(id);
    }),
    defineRoute('post', '/children/{id}/exclusions/preview', ({database, body}) => database.resolveExclusions(body)),
];
