from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from nibblecrate.accounts.service import lock_family, read_user
from nibblecrate.auth.models import Identity
from nibblecrate.auth.sessions import Caller
from nibblecrate.children.access import ChildAccess, get_child_access, get_child_resource, is_active_membership_of
from nibblecrate.children.models import Child
from nibblecrate.children.revisions import record_change
from nibblecrate.children.service import check_child_limit
from nibblecrate.codes import CodeNotFoundError, compute_digest, generate_code, normalize_code
from nibblecrate.config import Settings
from nibblecrate.context import AppContext
from nibblecrate.database import count_rows, get_current_time
from nibblecrate.enums import ChildRole, MembershipRole, MembershipStatus
from nibblecrate.errors import ConflictError, ErrorCode, LimitExceededError
from nibblecrate.links.urls import build_invitation_url
from nibblecrate.mail.messages import build_invitation_email
from nibblecrate.memberships.models import Membership
from nibblecrate.memberships.schemas import InvitationCreate, InvitationRead, MembershipRead
from nibblecrate.memberships.service import read_memberships
from nibblecrate.rate_limits.service import (
    INVITATIONS_PER_ACCOUNT,
    INVITATIONS_PER_ADDRESS,
    commit_attempt,
    count_code_attempt,
)
from nibblecrate.schemas import build_schema

INVITE_CODE_LENGTH = 12
INVITATION_LIFETIME = timedelta(days=7)
MAX_MEMBERS_PER_CHILD = 20


class AlreadyMemberError(ConflictError):
    error_code = ErrorCode.ALREADY_MEMBER


async def validate_invitation(*, session: AsyncSession, user_id: UUID, body: InvitationCreate, lock: bool) -> Child:
    """Return the child unless the user may not invite `body.email` to it. Pending invitations count as members."""
    access = await get_child_access(
        session=session, user_id=user_id, child_id=body.child_id, minimum_role=ChildRole.OWNER, lock=lock
    )
    is_member = (Membership.child_id == body.child_id) & (Membership.status != MembershipStatus.REVOKED)
    invitee_ids = select(Identity.user_id).where(Identity.proved_email == body.email)
    if await count_rows(session, is_member, Membership.user_id.in_(invitee_ids)):
        raise AlreadyMemberError("email belongs to a member of the child")
    member_count = await count_rows(session, is_member, Membership.invited_email.is_distinct_from(body.email))
    if member_count >= MAX_MEMBERS_PER_CHILD:
        raise LimitExceededError(limit_name="members", limit=MAX_MEMBERS_PER_CHILD)
    return access.child


async def send_invitation_email(
    *, session: AsyncSession, context: AppContext, user_id: UUID, body: InvitationCreate, invite_code: str
) -> None:
    settings = context.settings
    child = await validate_invitation(session=session, user_id=user_id, body=body, lock=False)
    inviter = await read_user(session=session, user_id=user_id)
    await commit_attempt(session=session, settings=settings, limit=INVITATIONS_PER_ACCOUNT, subject=user_id)
    await commit_attempt(session=session, settings=settings, limit=INVITATIONS_PER_ADDRESS, subject=body.email)
    await context.mailer.send_email(
        build_invitation_email(
            to=body.email,
            code=invite_code,
            lifetime=INVITATION_LIFETIME,
            public_url=settings.public_url,
            inviter_name=inviter.display_name,
            child_name=child.name,
            is_co_parent=body.role is MembershipRole.OWNER,
        )
    )


async def create_invitation(
    *, session: AsyncSession, context: AppContext, user_id: UUID, body: InvitationCreate
) -> InvitationRead:
    """Invite `body.email`. A pending invitation to the same address gets a new code, role and expiry."""
    invite_code = generate_code(INVITE_CODE_LENGTH)
    # The email is sent before the child is locked, so that a slow mail server blocks no other write.
    await send_invitation_email(session=session, context=context, user_id=user_id, body=body, invite_code=invite_code)

    child = await validate_invitation(session=session, user_id=user_id, body=body, lock=True)
    invitation = await session.scalar(
        select(Membership).filter_by(child_id=child.id, invited_email=body.email).with_for_update()
    )
    if invitation is None:
        invitation = Membership(child_id=child.id, invited_email=body.email, status=MembershipStatus.INVITED)
        session.add(invitation)
    invitation.role = body.role
    invitation.invited_by = user_id
    invitation.invite_code_digest = compute_digest(settings=context.settings, text=invite_code)
    invitation.expires_at = get_current_time() + INVITATION_LIFETIME
    await record_change(session=session, child=child)
    return build_schema(
        InvitationRead,
        invitation,
        display_name=None,
        email=body.email,
        invite_code=invite_code,
        invite_url=build_invitation_url(public_url=context.settings.public_url, code=invite_code),
    )


async def resend_invitation(
    *, session: AsyncSession, context: AppContext, user_id: UUID, membership_id: UUID
) -> InvitationRead:
    _, membership = await get_child_resource(
        session=session,
        user_id=user_id,
        model=Membership,
        resource_id=membership_id,
        minimum_role=ChildRole.OWNER,
        lock=False,
    )
    if membership.invited_email is None:
        raise AlreadyMemberError(f"membership {membership_id} was already accepted")
    body = InvitationCreate(child_id=membership.child_id, email=membership.invited_email, role=membership.role)
    return await create_invitation(session=session, context=context, user_id=user_id, body=body)


async def accept_invitation(
    *, session: AsyncSession, settings: Settings, caller: Caller, typed_code: str
) -> MembershipRead:
    """Any non-member who holds the code may accept it, because a provider can hide the invited address."""
    invite_code = normalize_code(typed_code, length=INVITE_CODE_LENGTH)
    await count_code_attempt(session=session, settings=settings, user_id=caller.user_id)
    await lock_family(session=session, family_id=caller.family_id)
    result = await session.execute(
        select(Child, Membership)
        .join_from(Child, Membership)
        .where(
            Membership.invite_code_digest == compute_digest(settings=settings, text=invite_code),
            Membership.expires_at > get_current_time(),
        )
        .with_for_update(of=[Child, Membership], key_share=True)
    )
    row = result.one_or_none()
    if row is None:
        raise CodeNotFoundError("inviteCode matches no pending invitation")
    child, membership = row
    if await count_rows(session, Membership.child_id == child.id, is_active_membership_of(caller.user_id)):
        raise AlreadyMemberError("the account is already a member of the child")
    await check_child_limit(session=session, user_id=caller.user_id)

    # The invitation replaces the user's revoked membership, if there is one.
    await session.execute(delete(Membership).filter_by(child_id=child.id, user_id=caller.user_id))
    membership.user_id = caller.user_id
    membership.status = MembershipStatus.ACTIVE
    membership.invited_email = membership.invited_by = membership.invite_code_digest = membership.expires_at = None
    await record_change(session=session, child=child)
    members = await read_memberships(session=session, accesses=[ChildAccess(child, membership)])
    return next(member for member in members if member.id == membership.id)
