import {canManageChild} from '../../../../src/entities/permissions';
import type {Child, CustomBadge, Membership, User} from '../../../../src/entities/types';
import type {FakeDatabase} from '../FakeDatabase';
import {defineRoute} from '../route';

const REVISIONS_PER_PAGE = 200;

function listMemberships(database: FakeDatabase, child: Child): Membership[] {
    const memberships = database.memberships.filter(({childId}) => childId === child.id);
    return canManageChild(child)
        ? memberships.filter(({userId, status}) => userId !== null || status === 'invited')
        : memberships.filter(({userId}) => userId !== null).map(membership => ({...membership, email: null}));
}

function listCustomBadges(database: FakeDatabase, user: User, children: Child[]): CustomBadge[] {
    const familyIds = [user.familyId, ...children.map(child => child.familyId)];
    return database.customBadges
        .filter(
            badge =>
                badge.catalogFamilyIds.some(familyId => familyIds.includes(familyId)) ||
                database.awards.some(award => award.badgeId === badge.id),
        )
        .map(badge =>
            badge.catalogFamilyIds.includes(user.familyId) ? badge : {...badge, shareCode: null, shareUrl: null},
        );
}

export const syncRoutes = [
    defineRoute('get', '/catalog', ({database}) => database.catalog),
    defineRoute('get', '/sync', ({database, user}) => {
        const isVisible = (childId: string): boolean => database.findActiveMembership(childId, user.id) !== undefined;
        const children = database.children.filter(({id}) => isVisible(id)).map(({id}) => database.readChild(id, user));
        return {
            user,
            catalogEtag: database.getCatalogEtag(),
            children,
            rewards: database.rewards.filter(({childId}) => isVisible(childId)),
            memberships: children.flatMap(child => listMemberships(database, child)),
            customBadges: listCustomBadges(database, user, children),
            customFoods: database.customFoods,
            questCompletions: database.questCompletions.filter(({childId}) => isVisible(childId)),
        };
    }),
    defineRoute('get', '/children/{id}/history', ({database, user, id, query}) => {
        const child = database.readChild(id, user);
        const afterRevision = Number(query.get('afterRevision'));
        const revision = Math.min(afterRevision + REVISIONS_PER_PAGE, child.revision);
        const hasMore = revision < child.revision;
        const isOnPage = (row: {childId: string; revision: number}): boolean =>
            row.childId === id && row.revision > afterRevision && row.revision <= revision;
        return {
            awards: database.awards.filter(isOnPage),
            redemptions: database.redemptions.filter(isOnPage),
            revision,
            hasMore,
            child: hasMore ? null : child,
        };
    }),
];
