"""Events between server processes. NOTIFY delivers them when the transaction commits, and drops them on rollback.

A payload is the event type and its recipients' ids, separated by spaces. A recipient is a user or a session.
"""

from collections.abc import Iterable
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.ext.asyncio import AsyncSession

CATALOG_CHANNEL = "catalog_changes"
EVENT_CHANNEL = "live_events"
SEPARATOR = " "


class EventType(StrEnum):
    CHANGED = "changed"
    NOTIFICATION = "notification"
    SESSION_ENDED = "sessionEnded"


def build_notify_call(*, event_type: EventType, joined_recipient_ids: str | ColumnElement[str]) -> ColumnElement[None]:
    return func.pg_notify(EVENT_CHANNEL, func.concat_ws(SEPARATOR, event_type.value, joined_recipient_ids))


async def publish_event(*, session: AsyncSession, event_type: EventType, recipient_ids: Iterable[UUID]) -> None:
    joined_recipient_ids = SEPARATOR.join(map(str, recipient_ids))
    await session.execute(select(build_notify_call(event_type=event_type, joined_recipient_ids=joined_recipient_ids)))


async def publish_catalog_change(*, session: AsyncSession) -> None:
    await session.execute(select(func.pg_notify(CATALOG_CHANNEL, "")))


def parse_payload(payload: str) -> tuple[EventType, list[UUID]]:
    event_type, *recipient_ids = payload.split()
    return EventType(event_type), [UUID(recipient_id) for recipient_id in recipient_ids]
