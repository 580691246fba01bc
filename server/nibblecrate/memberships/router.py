from http import HTTPStatus

from fastapi import APIRouter

from nibblecrate.dependencies import CallerDep, ContextDep, PathId, SessionDep
from nibblecrate.memberships import invitations, service
from nibblecrate.memberships.schemas import InvitationAcceptance, InvitationCreate, InvitationRead, MembershipRead

router = APIRouter(prefix="/memberships", tags=["memberships"])


@router.post("", status_code=HTTPStatus.CREATED)
async def create_invitation(
    body: InvitationCreate, caller: CallerDep, session: SessionDep, context: ContextDep
) -> InvitationRead:
    return await invitations.create_invitation(session=session, context=context, user_id=caller.user_id, body=body)


@router.post("/accept")
async def accept_invitation(
    body: InvitationAcceptance, caller: CallerDep, session: SessionDep, context: ContextDep
) -> MembershipRead:
    return await invitations.accept_invitation(
        session=session, settings=context.settings, caller=caller, typed_code=body.invite_code
    )


@router.post("/{id}/resend")
async def resend_invitation(
    membership_id: PathId, caller: CallerDep, session: SessionDep, context: ContextDep
) -> InvitationRead:
    """Emails a new code, which replaces the previous one."""
    return await invitations.resend_invitation(
        session=session, context=context, user_id=caller.user_id, membership_id=membership_id
    )


@router.delete("/{id}", status_code=HTTPStatus.NO_CONTENT)
async def end_membership(membership_id: PathId, caller: CallerDep, session: SessionDep) -> None:
    """Revokes a member, cancels an invitation, or leaves a shared child."""
    await service.end_membership(session=session, user_id=caller.user_id, membership_id=membership_id)
