"""Routes events to the WebSockets of this process."""

from collections.abc import Iterable, Iterator
from contextlib import contextmanager
from uuid import UUID

from nibblecrate.live.events import EventType
from nibblecrate.live.merging_queue import MergingQueue

# The undelivered events of one WebSocket.
Subscription = MergingQueue[EventType]


class LiveHub:
    def __init__(self) -> None:
        self._subscriptions: dict[UUID, set[Subscription]] = {}

    @contextmanager
    def open_subscription(self, recipient_ids: set[UUID]) -> Iterator[Subscription]:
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
                subscription.add_items(event_type)

    def broadcast_event(self, event_type: EventType) -> None:
        self.dispatch_event(event_type, self._subscriptions)
