"""Receives every process's events from PostgreSQL, on a connection outside the pool."""

import asyncio
import logging
from contextlib import suppress

import asyncpg

from nibblecrate.config import DatabaseSettings
from nibblecrate.database import DATABASE_ERRORS
from nibblecrate.live.events import CATALOG_CHANNEL, EVENT_CHANNEL, EventType, parse_payload
from nibblecrate.live.hub import LiveHub

CONNECTION_TIMEOUT_SECONDS = 10
HEARTBEAT_INTERVAL_SECONDS = 30
RECONNECT_DELAY_SECONDS = 1

logger = logging.getLogger(__name__)


async def listen_for_events(*, settings: DatabaseSettings, hub: LiveHub) -> None:
    """Forward events to `hub` until canceled, and reconnect whenever the connection fails."""
    while True:
        try:
            await listen_until_disconnected(settings=settings, hub=hub)
        except DATABASE_ERRORS as error:
            logger.warning("event listener failed with %s; reconnecting", type(error).__name__)
        await asyncio.sleep(RECONNECT_DELAY_SECONDS)


async def listen_until_disconnected(*, settings: DatabaseSettings, hub: LiveHub) -> None:
    def handle_event(_connection: object, _process_id: int, _channel: str, payload: object) -> None:
        hub.dispatch_event(*parse_payload(str(payload)))

    connection = await asyncpg.connect(
        settings.database_url, timeout=CONNECTION_TIMEOUT_SECONDS, command_timeout=CONNECTION_TIMEOUT_SECONDS
    )
    try:
        is_closed = asyncio.Event()
        connection.add_termination_listener(lambda _connection: is_closed.set())
        await connection.add_listener(EVENT_CHANNEL, handle_event)
        await connection.add_listener(CATALOG_CHANNEL, lambda *_arguments: hub.broadcast_event(EventType.CHANGED))

        # NOTIFY reaches current listeners only, so every client pulls whatever it may have missed.
        hub.broadcast_event(EventType.CHANGED)
        hub.broadcast_event(EventType.NOTIFICATION)

        while True:
            with suppress(TimeoutError):
                await asyncio.wait_for(is_closed.wait(), HEARTBEAT_INTERVAL_SECONDS)
            # Raises on a closed connection, and on one that the network dropped without closing it.
            await connection.execute("SELECT 1")
    finally:
        connection.terminate()
