"""Routes events to the WebSockets of this process."""

import asyncio
from collections.abc import Iterable, Iterator
from contextlib import contextmanager
from uuid import UUID

from nibblecrate.live.events import EventType


class Subscription:
    """The undelivered events of one WebSocket. Equal events merge, so a slow client takes bounded memory."""

    def __init__(self) -> None:
        self._pending_events: set[EventType] = set()
        self._has_events = asyncio.Event()

    def add_event(self, event_type: EventType) -> None:
        self._pending_events.add(event_type)
        self._has_events.set()

    async def take_events(self) -> set[EventType]:
        await self._has_events.wait()
        self._has_events.clear()
        events, self._pending_events = self._pending_events, set()
        return events


class LiveHub:
    def __init__(self) -> None:
        self._subscriptions: dict[UUID, set[Subscription]] = {}

    @contextmanager
    def subscribe(self, recipient_ids: set[UUID]) -> Iterator[Subscription]:
        subscription = Subscription()
        for recipient_id in recipient_ids:
            self._subscriptions.setdefault(recipient_id, set()).add(subscription)
        try:
            yield subscription
        finally:
            for recipient_id in recipient_ids:
                self._subscriptions[recipient_id].remove(subscription)
                if not self._subscriptions[recipient_id]:
                    del self._subscriptions[recipient_id]

    def dispatch_event(self, event_type: EventType, recipient_ids: Iterable[UUID]) -> None:
        for recipient_id in recipient_ids:
            for subscription in self._subscriptions.get(recipient_id, ()):
                subscription.add_event(event_type)

    def broadcast_event(self, event_type: EventType) -> None:
        self.dispatch_event(event_type, self._subscriptions)
