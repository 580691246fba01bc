"""A child's revision, which every write increments, and the event that makes its members pull."""

from collections.abc import Sequence

from sqlalchemy import ColumnElement, Text, any_, bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from nibblecrate.children.models import Child, HistoryEntry
from nibblecrate.enums import MembershipStatus
from nibblecrate.live.events import SEPARATOR, EventType, build_notify_call
from nibblecrate.memberships.models import Membership

JOINED_MEMBER_IDS = (
    select(func.aggregate_strings(Membership.user_id.cast(Text), SEPARATOR))
    .where(Membership.child_id == Child.id, Membership.status == MembershipStatus.ACTIVE)
    .scalar_subquery()
)
# One event for each child keeps every payload far below NOTIFY's limit of 7,999 bytes.
NOTIFY_MEMBERS = select(build_notify_call(event_type=EventType.CHANGED, joined_recipient_ids=JOINED_MEMBER_IDS)).where(
    Child.id == any_(bindparam("child_ids"))
)


async def record_change(*, session: AsyncSession, child: Child, changed_entry: HistoryEntry | None = None) -> None:
    """Increment the revision of `child` and notify its current members. The caller holds the row lock on `child`."""
    child.revision += 1
    if changed_entry is not None:
        changed_entry.revision = child.revision
    await session.execute(NOTIFY_MEMBERS, {"child_ids": [child.id]})


async def record_change_to_children(*, session: AsyncSession, condition: ColumnElement[bool]) -> Sequence[Child]:
    """Lock the children that meet `condition`, in id order to prevent deadlocks, and record a change to each."""
    result = await session.scalars(select(Child).where(condition).order_by(Child.id).with_for_update(key_share=True))
    children = result.all()
    for child in children:
        child.revision += 1
    await session.execute(NOTIFY_MEMBERS, {"child_ids": [child.id for child in children]})
    return children
