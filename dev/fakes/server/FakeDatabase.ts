import {canManageChild} from '../../../src/entities/permissions';
import {NO_LOCKOUT, type PinLockout} from '../../../src/entities/pinLockout';
import type {
    Award,
    Child,
    CustomBadge,
    Exclusions,
    Food,
    HiddenItems,
    Membership,
    QuestCompletion,
    Redemption,
    Reward,
    Schemas,
    User,
} from '../../../src/entities/types';
import {ApiError} from '../../../src/services/errors';
import {buildUser} from './builders';
import {createSampleCatalog} from './sampleCatalog';

export interface Account {
    user: User;
    identityToken: string;
    pin: string | null;
    pinLockout: PinLockout;
    notifications: Schemas['NotificationRead'][];
}

export function getRow<T extends {id: string}>(rows: T[], id: string): T {
    const row = rows.find(candidate => candidate.id === id);
    if (!row) {
        throw new ApiError(404, 'notFound');
    }
    return row;
}

/** The rows of the in-memory server, which its routes change in place. */
export class FakeDatabase {
    catalog = createSampleCatalog();
    accounts: Account[] = [];
    children: Child[] = [];
    awards: Award[] = [];
    rewards: Reward[] = [];
    redemptions: Redemption[] = [];
    memberships: Membership[] = [];
    questCompletions: QuestCompletion[] = [];
    customBadges: CustomBadge[] = [];
    customFoods: Food[] = [];
    readonly userIdsBySessionToken = new Map<string, string>();
    readonly inviteCodesByMembershipId = new Map<string, string>();
    /** The latest sign-in, PIN reset or invitation code that was sent to each address. */
    readonly codesByEmail = new Map<string, string>();
    readonly sentNotificationIds = new Set<string>();

    private codeCount = 0;
    private readonly catalogVersions: string[] = [];

    /** Tests change `catalog` in place, so its content decides the ETag. */
    getCatalogEtag(): string {
        const content = JSON.stringify(this.catalog);
        if (!this.catalogVersions.includes(content)) {
            this.catalogVersions.push(content);
        }
        return `"${this.catalogVersions.indexOf(content)}"`;
    }

    createCode(length: number): string {
        this.codeCount += 1;
        return String(this.codeCount).padStart(length, 'ABCDEFGHJKMN');
    }

    /** Returns the account of `identityToken`, which is created with `fields` on first use. */
    getOrCreateAccount(identityToken: string, fields: Partial<User>): Account {
        let account = this.accounts.find(candidate => candidate.identityToken === identityToken);
        if (!account) {
            account = {user: buildUser(fields), identityToken, pin: null, pinLockout: NO_LOCKOUT, notifications: []};
            this.accounts.push(account);
        }
        return account;
    }

    findAccount(userId: string | null | undefined): Account | undefined {
        return this.accounts.find(({user}) => user.id === userId);
    }

    findActiveMembership(childId: string, userId: string): Membership | undefined {
        return this.memberships.find(
            row => row.childId === childId && row.userId === userId && row.status === 'active',
        );
    }

    /** Returns a copy of the child as `user` sees it. Throws a 404 for a non-member. */
    readChild(childId: string, user: User): Child {
        const membership = this.findActiveMembership(childId, user.id);
        if (!membership) {
            throw new ApiError(404, 'notFound');
        }
        const child = getRow(this.children, childId);
        const role = membership.isFamilyOwner ? 'familyOwner' : membership.role;
        return {...child, ...this.resolveExclusions(child), role};
    }

    /** As `readChild`, and throws a 403 for a carer. */
    readManagedChild(childId: string, user: User): Child {
        const child = this.readChild(childId, user);
        if (!canManageChild(child)) {
            throw new ApiError(403, 'forbidden');
        }
        return child;
    }

    incrementRevision(childId: string): number {
        return ++getRow(this.children, childId).revision;
    }

    deleteChild(childId: string): void {
        this.children = this.children.filter(child => child.id !== childId);
        this.memberships = this.memberships.filter(membership => membership.childId !== childId);
    }

    resolveExclusions({excludedFoodIds, excludedCategories, excludedAllergens}: Partial<Exclusions>): HiddenItems {
        // The foods `peanut` and `egg` stand for the allergens of the same id.
        const excludedIds: string[] = [...(excludedFoodIds ?? []), ...(excludedAllergens ?? [])];
        const isHidden = ({id, category, allergens}: Food): boolean =>
            excludedCategories?.includes(category) || [id, ...allergens].some(key => excludedIds.includes(key));
        const hiddenFoodIds = [...this.catalog.foods, ...this.customFoods].filter(isHidden).map(({id}) => id);
        const hasHiddenFood = (foodIds: string[]): boolean => foodIds.some(id => hiddenFoodIds.includes(id));
        return {
            hiddenFoodIds,
            hiddenRecipeIds: this.catalog.recipes.filter(recipe => hasHiddenFood(recipe.ingredients)).map(({id}) => id),
            hiddenQuestIds: this.catalog.quests.filter(quest => hasHiddenFood(quest.badgeIds)).map(({id}) => id),
        };
    }
}
