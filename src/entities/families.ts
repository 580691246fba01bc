import {convertAmount} from './currency';
import {groupItems} from './lists';
import type {Child} from './types';

export interface Family {
    id: string;
    title: string;
    isOwn: boolean;
    children: Child[];
}

export interface Ranking {
    child: Child;
    /** From 1. Equal totals share a rank. */
    rank: number;
}

/** The user's own family comes first, then the others by name. */
export function groupByFamily(children: Child[]): Family[] {
    const families = [...groupItems(children, child => child.familyId)].map(([id, members]) => {
        const isOwn = members[0].role === 'familyOwner';
        return {id, isOwn, title: isOwn ? 'Your family' : `${members[0].familyOwnerName}’s family`, children: members};
    });
    return families.sort(
        (first, second) => Number(second.isOwn) - Number(first.isOwn) || first.title.localeCompare(second.title),
    );
}

function getLifetimePoints(child: Child): number {
    return convertAmount(child.lifetimeTotal, child.currency, 'points', 'down');
}

/** Ranks the children of `familyId` who take part. A leaderboard needs two, so with fewer it is empty. */
export function rankSiblings(children: Child[], familyId: string): Ranking[] {
    const siblings = children
        .filter(child => child.familyId === familyId && child.leaderboardEnabled)
        .sort((first, second) => getLifetimePoints(second) - getLifetimePoints(first));
    if (siblings.length < 2) {
        return [];
    }
    const totals = siblings.map(getLifetimePoints);
    return siblings.map(child => ({child, rank: totals.indexOf(getLifetimePoints(child)) + 1}));
}

export function isRanked(child: Child, children: Child[]): boolean {
    return child.leaderboardEnabled && rankSiblings(children, child.familyId).length > 0;
}
