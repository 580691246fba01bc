import {v4 as createUuid} from 'uuid';

import type {CustomBadge, Food, User} from '../../../../src/entities/types';
import {ApiError} from '../../../../src/services/errors';
import {buildCustomBadge, buildFood} from '../builders';
import {getRow, type FakeDatabase} from '../FakeDatabase';
import {normalizeCode} from '../normalization';
import {defineRoute} from '../route';

const SHARE_CODE_LENGTH = 8;

function getFood(database: FakeDatabase, foodId: string | null): Food {
    return getRow([...database.catalog.foods, ...database.customFoods], foodId ?? '');
}

export function insertCustomBadge(database: FakeDatabase, {familyId}: User, fields: Partial<CustomBadge>): CustomBadge {
    const shareCode = database.createCode(SHARE_CODE_LENGTH);
    const badge = buildCustomBadge({shareCode, creatorFamilyId: familyId, catalogFamilyIds: [familyId], ...fields});
    database.customBadges.push(badge);
    return badge;
}

function getRedeemableBadge(database: FakeDatabase, user: User, typedCode: string): CustomBadge {
    const code = normalizeCode(typedCode, SHARE_CODE_LENGTH);
    const badge = database.customBadges.find(({shareCode}) => shareCode === code);
    if (!badge) {
        throw new ApiError(404, 'codeNotFound');
    }
    if (badge.catalogFamilyIds.includes(user.familyId)) {
        throw new ApiError(409, 'alreadyInCatalog');
    }
    return badge;
}

function stopSharing(badge: CustomBadge): void {
    Object.assign(badge, {shareCode: null, shareUrl: null});
}

export const badgeRoutes = [
    defineRoute('post', '/foods', ({database, body: {name, category, allergens}}) => {
        const food = buildFood({id: createUuid(), name, category, allergens, imageName: `category-${category}`});
        database.customFoods.push(food);
        return food;
    }),
    defineRoute('post', '/badges', ({database, user, body: {name, foodId, trivia}}) =>
        insertCustomBadge(database, user, {name, foodId, trivia, imageName: getFood(database, foodId).imageName}),
    ),
    defineRoute('post', '/badges/preview', ({database, user, body}) => {
        const badge = getRedeemableBadge(database, user, body.shareCode);
        return {badge, food: getFood(database, badge.foodId)};
    }),
    defineRoute('post', '/badges/redeem', ({database, user, body}) => {
        const badge = getRedeemableBadge(database, user, body.shareCode);
        badge.catalogFamilyIds.push(user.familyId);
        return badge;
    }),
    defineRoute('delete', '/badges/{id}', ({database, user, id}) => {
        const badge = getRow(database.customBadges, id);
        badge.catalogFamilyIds = badge.catalogFamilyIds.filter(familyId => familyId !== user.familyId);
        if (badge.creatorFamilyId === user.familyId) {
            stopSharing(badge);
        }
    }),
    defineRoute('delete', '/badges/{id}/share-code', ({database, user, id}) => {
        const badge = getRow(database.customBadges, id);
        if (badge.creatorFamilyId !== user.familyId) {
            throw new ApiError(403, 'forbidden');
        }
        stopSharing(badge);
    }),
];
