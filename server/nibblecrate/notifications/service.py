from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from nibblecrate.accounts.service import read_user
from nibblecrate.awards.models import Award
from nibblecrate.children.access import get_child_resource
from nibblecrate.enums import AwardState, ChildRole, MembershipStatus
from nibblecrate.errors import ForbiddenError
from nibblecrate.live.events import EventType, publish_event
from nibblecrate.memberships.models import Membership
from nibblecrate.notifications.models import Notification
from nibblecrate.notifications.schemas import NotificationCreate

MAX_LISTED_NOTIFICATIONS = 100


async def send_notifications(*, session: AsyncSession, user_id: UUID, body: NotificationCreate) -> None:
    """Alert the child's other members, once each. The text reveals nothing about the crate's contents."""
    access, award = await get_child_resource(
        session=session,
        user_id=user_id,
        model=Award,
        resource_id=body.award_id,
        minimum_role=ChildRole.CARER,
        lock=True,
    )
    if award.awarded_by != user_id:
        raise ForbiddenError(f"only the author of award {award.id} can send its notifications")
    sender = await read_user(session=session, user_id=user_id)
    result = await session.scalars(
        select(Membership.user_id).where(
            Membership.child_id == award.child_id,
            Membership.status == MembershipStatus.ACTIVE,
            Membership.user_id.in_(set(body.user_ids) - {user_id}),
            Membership.user_id.not_in(select(Notification.user_id).where(Notification.award_id == award.id)),
        )
    )
    recipient_ids = [recipient_id for recipient_id in result if recipient_id is not None]
    session.add_all(
        Notification(
            child_id=award.child_id,
            award_id=award.id,
            user_id=recipient_id,
            sent_by=user_id,
            title=f"A crate for {access.child.name}",
            body=f"{sender.display_name} sealed a new crate for {access.child.name}.",
        )
        for recipient_id in recipient_ids
    )
    await publish_event(session=session, event_type=EventType.NOTIFICATION, recipient_ids=recipient_ids)


async def list_notifications(*, session: AsyncSession, user_id: UUID) -> Sequence[Notification]:
    result = await session.scalars(
        select(Notification)
        .join(Award, Award.id == Notification.award_id)
        .where(Notification.user_id == user_id, ~Notification.is_acknowledged, Award.state != AwardState.VOIDED)
        .order_by(Notification.created_at, Notification.id)
        .limit(MAX_LISTED_NOTIFICATIONS)
    )
    return result.all()


async def acknowledge_notifications(*, session: AsyncSession, user_id: UUID, notification_ids: list[UUID]) -> None:
    await session.execute(
        update(Notification)
        .where(Notification.user_id == user_id, Notification.id.in_(notification_ids))
        .values(is_acknowledged=True)
    )
