from collections.abc import Sequence

from sqlalchemy.ext.asyncio import AsyncSession

from nibblecrate.accounts.service import lock_family
from nibblecrate.auth.sessions import Caller
from nibblecrate.children.models import Child
from nibblecrate.children.revisions import record_change_to_children
from nibblecrate.live.events import EventType, publish_event


async def begin_family_change(*, session: AsyncSession, caller: Caller) -> Sequence[Child]:
    """Lock the caller's family and its children, record a change to each child, and return the children.

    Call it before locking or changing a badge or food. Account deletion takes its locks in the same order.
    """
    await lock_family(session=session, family_id=caller.family_id)
    await publish_event(session=session, event_type=EventType.CHANGED, recipient_ids=[caller.user_id])
    return await record_change_to_children(session=session, condition=Child.family_id == caller.family_id)
