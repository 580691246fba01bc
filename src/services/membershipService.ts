import type {Invitation, Membership, Schemas} from '../entities/types';
import {ApiError} from './errors';
import type {SessionManager} from './session/SessionManager';
import type {UserSession} from './session/UserSession';
import {applyMembership, findRecord, removeChild} from './sync/serverState';

export interface MembershipService {
    /** Only the result holds `inviteCode` and `inviteUrl`. Also asks for notification permission. */
    inviteMember(invitation: Schemas['InvitationCreate']): Promise<Invitation>;
    /** Emails a new code, which replaces the old one. */
    resendInvitation(membershipId: string): Promise<Invitation>;
    /** Takes the code as typed, or its link. Also asks for notification permission. */
    acceptInvitation(inviteCode: string): Promise<Membership>;
    /** Revokes a member or cancels an invitation. */
    revokeMembership(membership: Membership): Promise<void>;
    /** Sends the queue, then ends the user's own membership. */
    leaveChild(childId: string): Promise<void>;
}

function applyInvitation(session: UserSession, invitation: Invitation): Promise<void> {
    // The code grants access to the child, so it stays out of the cache.
    const membership: Membership & Partial<Invitation> = {...invitation};
    delete membership.inviteCode;
    delete membership.inviteUrl;
    return session.applyWriteResponse(state => applyMembership(state, membership));
}

async function deleteMembership(session: UserSession, membership: Membership): Promise<void> {
    await session.api.sendRequest(client => client.DELETE('/memberships/{id}', {params: {path: {id: membership.id}}}));
    await session.applyWriteResponse(state =>
        membership.userId === session.userId
            ? removeChild(state, membership.childId)
            : applyMembership(state, {...membership, status: 'revoked'}),
    );
}

export function createMembershipService(sessions: SessionManager, onChildShared: () => void): MembershipService {
    return {
        async inviteMember(body) {
            const session = sessions.getSession();
            const invitation = await session.api.sendRequest(client => client.POST('/memberships', {body}));
            await applyInvitation(session, invitation);
            onChildShared();
            return invitation;
        },
        async resendInvitation(id) {
            const session = sessions.getSession();
            const invitation = await session.api.sendRequest(client =>
                client.POST('/memberships/{id}/resend', {params: {path: {id}}}),
            );
            await applyInvitation(session, invitation);
            return invitation;
        },
        async acceptInvitation(inviteCode) {
            const {api, syncLoop} = sessions.getSession();
            const membership = await api.sendRequest(client =>
                client.POST('/memberships/accept', {body: {inviteCode}}),
            );
            await syncLoop.requestCycle();
            onChildShared();
            return membership;
        },
        async revokeMembership(membership) {
            await deleteMembership(sessions.getSession(), membership);
        },
        async leaveChild(childId) {
            const session = sessions.getSession();
            const membership = findRecord(session.cache.state, childId)?.memberships.find(
                ({userId, status}) => userId === session.userId && status === 'active',
            );
            if (!membership) {
                throw new ApiError(404, 'notFound');
            }
            await session.flushQueue();
            await deleteMembership(session, membership);
        },
    };
}
