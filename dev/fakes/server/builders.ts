/** Valid API objects with default values. */
import {v4 as createUuid} from 'uuid';

import {getCalendarDate} from '../../../src/entities/calendarDate';
import {calculateAmount} from '../../../src/entities/rarity';
import type {
    Award,
    Badge,
    Child,
    CustomBadge,
    Food,
    Membership,
    Redemption,
    Reward,
    User,
} from '../../../src/entities/types';

function buildRow(): {id: string; createdAt: string} {
    return {id: createUuid(), createdAt: new Date().toISOString()};
}

export function buildUser(fields: Partial<User> = {}): User {
    return {
        ...buildRow(),
        email: 'alex@example.com',
        displayName: 'Alex',
        provider: 'apple',
        familyId: createUuid(),
        hasPin: false,
        ...fields,
    };
}

export function buildChild(fields: Partial<Child> = {}): Child {
    return {
        ...buildRow(),
        familyId: 'family',
        familyOwnerName: 'Alex',
        role: 'familyOwner',
        name: 'Mia',
        birthYear: new Date().getFullYear() - 9,
        currency: 'points',
        currencyEpoch: 0,
        avatarColor: '#FFD3A8',
        balance: 0,
        lifetimeTotal: fields.balance ?? 0,
        revision: 0,
        targetBadgeId: null,
        excludedFoodIds: [],
        excludedCategories: [],
        excludedAllergens: [],
        pinnedFoodIds: [],
        cleanPlateEnabled: true,
        leaderboardEnabled: true,
        hiddenFoodIds: [],
        hiddenRecipeIds: [],
        hiddenQuestIds: [],
        ...fields,
    };
}

/** An opened, common carrot award of 10 points, unless `fields` says otherwise. */
export function buildAward(fields: Partial<Award> = {}): Award {
    const {baseAmount = 10, rarity = 'common', state = 'opened', createdAt = new Date().toISOString()} = fields;
    return {
        id: createUuid(),
        childId: 'child',
        badgeId: 'carrot',
        baseAmount,
        amount: calculateAmount(baseAmount, rarity),
        currency: 'points',
        currencyEpoch: 0,
        rarity,
        triviaShown: 'Carrots can be purple.',
        note: null,
        exposureLevel: null,
        rating: null,
        tastingDate: getCalendarDate(new Date(createdAt)),
        awardedBy: null,
        state,
        createdAt,
        openedAt: state === 'opened' ? createdAt : null,
        revision: 0,
        ...fields,
    };
}

export function buildReward(fields: Partial<Reward> = {}): Reward {
    return {
        ...buildRow(),
        childId: 'child',
        title: 'Park trip',
        cost: 25,
        imageName: 'reward-gift',
        archived: false,
        ...fields,
    };
}

export function buildRedemption(fields: Partial<Redemption> = {}): Redemption {
    const {id: rewardId, childId, title, cost, imageName} = buildReward();
    return {
        ...buildRow(),
        rewardId,
        childId,
        title,
        cost,
        imageName,
        currency: 'points',
        currencyEpoch: 0,
        state: 'redeemed',
        revision: 0,
        ...fields,
    };
}

export function buildMembership(fields: Partial<Membership> = {}): Membership {
    return {
        ...buildRow(),
        childId: 'child',
        userId: null,
        displayName: null,
        email: null,
        role: 'carer',
        status: 'active',
        isFamilyOwner: false,
        expiresAt: null,
        ...fields,
    };
}

export function buildFood(fields: Partial<Food> = {}): Food {
    const {id = 'carrot'} = fields;
    return {
        id,
        name: 'Carrot',
        category: 'vegetables',
        imageName: id,
        aliases: [],
        allergens: [],
        chokingNote: null,
        ...fields,
    };
}

export function buildBadge(fields: Partial<Badge> = {}): Badge {
    const {id = 'carrot'} = fields;
    return {
        id,
        name: 'Carrot Cruncher',
        kind: 'food',
        foodId: id,
        imageName: id,
        imageUrl: null,
        trivia: ['Carrots can be purple.'],
        availableFrom: null,
        availableTo: null,
        ...fields,
    };
}

export function buildCustomBadge(fields: Partial<CustomBadge> = {}): CustomBadge {
    const {id = createUuid(), shareCode = 'AB12CD34'} = fields;
    const foodId = fields.foodId ?? 'carrot';
    return {
        ...buildBadge({id, name: "Gran's Soup", kind: 'custom', foodId, imageName: foodId}),
        imageUrl: `/badge-images/${id}`,
        creatorFamilyId: 'family',
        shareCode,
        shareUrl: shareCode && `https://nibblecrate.test/links/badge?code=${shareCode}`,
        catalogFamilyIds: ['family'],
        ...fields,
    };
}
