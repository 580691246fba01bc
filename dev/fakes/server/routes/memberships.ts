import type {Invitation, Membership, Schemas, User} from '../../../../src/entities/types';
import {ApiError} from '../../../../src/services/errors';
import {buildMembership} from '../builders';
import {getRow, type FakeDatabase} from '../FakeDatabase';
import {normalizeCode, normalizeEmail} from '../normalization';
import {defineRoute} from '../route';

const INVITE_CODE_LENGTH = 12;
const INVITATION_LIFETIME_MS = 7 * 24 * 60 * 60 * 1000;

export function insertMember(database: FakeDatabase, user: User, fields: Partial<Membership>): Membership {
    const membership = buildMembership({userId: user.id, displayName: user.displayName, email: user.email, ...fields});
    database.memberships.push(membership);
    return membership;
}

function sendInvitation(database: FakeDatabase, membership: Membership): Invitation {
    const inviteCode = database.createCode(INVITE_CODE_LENGTH);
    membership.expiresAt = new Date(Date.now() + INVITATION_LIFETIME_MS).toISOString();
    database.inviteCodesByMembershipId.set(membership.id, inviteCode);
    database.codesByEmail.set(membership.email ?? '', inviteCode);
    return {...membership, inviteCode, inviteUrl: `https://nibblecrate.test/links/invitation?code=${inviteCode}`};
}

export function insertInvitation(database: FakeDatabase, fields: Schemas['InvitationCreate']): Invitation {
    const membership = buildMembership({...fields, email: normalizeEmail(fields.email), status: 'invited'});
    database.memberships.push(membership);
    return sendInvitation(database, membership);
}

export const membershipRoutes = [
    defineRoute('post', '/memberships', ({database, user, body}) => {
        database.readManagedChild(body.childId, user);
        return insertInvitation(database, body);
    }),
    defineRoute('post', '/memberships/accept', ({database, user, body}) => {
        const inviteCode = normalizeCode(body.inviteCode, INVITE_CODE_LENGTH);
        const membership = database.memberships.find(
            ({id, status}) => status === 'invited' && database.inviteCodesByMembershipId.get(id) === inviteCode,
        );
        if (!membership) {
            throw new ApiError(404, 'codeNotFound');
        }
        if (database.findActiveMembership(membership.childId, user.id)) {
            throw new ApiError(409, 'alreadyMember');
        }
        const {id: userId, displayName, email} = user;
        Object.assign(membership, {userId, displayName, email, status: 'active', expiresAt: null});
        return membership;
    }),
    defineRoute('post', '/memberships/{id}/resend', ({database, user, id}) => {
        const membership = getRow(database.memberships, id);
        database.readManagedChild(membership.childId, user);
        return sendInvitation(database, membership);
    }),
    defineRoute('delete', '/memberships/{id}', ({database, user, id}) => {
        const membership = getRow(database.memberships, id);
        if (membership.userId !== user.id) {
            database.readManagedChild(membership.childId, user);
        }
        if (membership.isFamilyOwner) {
            throw new ApiError(403, 'forbidden');
        }
        membership.status = 'revoked';
    }),
];
