from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import any_, bindparam, delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from nibblecrate.accounts.models import User
from nibblecrate.children.access import ChildAccess, get_child_resource
from nibblecrate.children.revisions import record_change
from nibblecrate.enums import ChildRole, MembershipStatus
from nibblecrate.errors import ForbiddenError
from nibblecrate.memberships.models import Membership
from nibblecrate.memberships.schemas import MembershipRead
from nibblecrate.notifications.models import Notification
from nibblecrate.schemas import build_schema

SELECT_MEMBERSHIPS = (
    select(Membership.__table__, User.display_name, User.email.label("user_email"))
    .outerjoin(User, User.id == Membership.user_id)
    .where(Membership.child_id == any_(bindparam("child_ids")))
    .order_by(Membership.created_at, Membership.id)
)


async def read_memberships(*, session: AsyncSession, accesses: Sequence[ChildAccess]) -> list[MembershipRead]:
    """Return the children's members. Revoked members are included, so that the app can name every award's author.

    Only a child's owners see its invitations and its current members' addresses.
    """
    owned_child_ids = {access.child.id for access in accesses if access.has_role(ChildRole.OWNER)}
    rows = await session.execute(SELECT_MEMBERSHIPS, {"child_ids": [access.child.id for access in accesses]})
    memberships = []
    for membership in rows:
        is_owner = membership.child_id in owned_child_ids
        if is_owner or membership.status is not MembershipStatus.INVITED:
            is_email_visible = is_owner and membership.status is not MembershipStatus.REVOKED
            email = (membership.invited_email or membership.user_email) if is_email_visible else None
            memberships.append(build_schema(MembershipRead, membership, email=email))
    return memberships


async def end_membership(*, session: AsyncSession, user_id: UUID, membership_id: UUID) -> None:
    """Revoke a member, cancel an invitation, or leave a shared child."""
    access, membership = await get_child_resource(
        session=session,
        user_id=user_id,
        model=Membership,
        resource_id=membership_id,
        minimum_role=ChildRole.CARER,
        lock=True,
    )
    if membership.is_family_owner:
        raise ForbiddenError("the family owner's membership cannot end")
    if membership.user_id != user_id:
        access.require_role(ChildRole.OWNER)

    # The change is recorded first, so that the member who loses access is notified too.
    await record_change(session=session, child=access.child)
    if membership.status is MembershipStatus.INVITED:
        await session.delete(membership)
        return
    membership.status = MembershipStatus.REVOKED
    await session.execute(delete(Membership).filter_by(child_id=membership.child_id, invited_by=membership.user_id))
    await session.execute(delete(Notification).filter_by(child_id=membership.child_id, user_id=membership.user_id))
