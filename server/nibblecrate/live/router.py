"""The WebSocket that tells the app when to pull. It carries no family data."""

import asyncio
from contextlib import suppress

from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status
from pydantic import ValidationError

from nibblecrate.auth.sessions import SessionEndedError, decode_session_id, load_caller
from nibblecrate.context import AppContext
from nibblecrate.database import DATABASE_ERRORS
from nibblecrate.dependencies import ContextDep
from nibblecrate.errors import UnauthenticatedError
from nibblecrate.live.events import EventType
from nibblecrate.live.hub import Subscription
from nibblecrate.schemas import ApiModel

AUTHENTICATION_TIMEOUT_SECONDS = 10
UNAUTHENTICATED_CLOSE_CODE = 4401

router = APIRouter()


class LiveAuthentication(ApiModel):
    session_token: str


async def receive_text(websocket: WebSocket) -> str:
    """Return the next message. Unlike `WebSocket.receive_text`, this reads a binary message as empty text."""
    message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect(message["code"])
    return message.get("text") or ""


async def wait_for_disconnect(websocket: WebSocket) -> None:
    while True:
        await receive_text(websocket)


async def forward_events(*, websocket: WebSocket, subscription: Subscription) -> None:
    while EventType.SESSION_ENDED not in (events := await subscription.take_items()):
        for event_type in sorted(events):
            await websocket.send_json({"type": event_type})
    raise SessionEndedError


async def serve_client(*, websocket: WebSocket, context: AppContext) -> None:
    """Run until the client disconnects (`WebSocketDisconnect`) or its session ends (`UnauthenticatedError`)."""
    async with asyncio.timeout(AUTHENTICATION_TIMEOUT_SECONDS):
        session_token = LiveAuthentication.model_validate_json(await receive_text(websocket)).session_token
    session_id = decode_session_id(settings=context.settings, session_token=session_token)
    async with context.database.sessions() as session:
        caller = await load_caller(session=session, session_id=session_id)
    with context.live_hub.open_subscription({caller.user_id, caller.session_id}) as subscription:
        await websocket.send_json({"type": "ready"})
        tasks = [
            asyncio.create_task(wait_for_disconnect(websocket)),
            asyncio.create_task(forward_events(websocket=websocket, subscription=subscription)),
        ]
        try:
            await asyncio.gather(*tasks)
        finally:
            for task in tasks:
                task.cancel()


@router.websocket("/live")
async def stream_events(websocket: WebSocket, context: ContextDep) -> None:
    """The client sends `{sessionToken}`. The server sends `{type: "ready"}`, and then the type of each event."""
    with suppress(WebSocketDisconnect):
        await websocket.accept()
        try:
            await serve_client(websocket=websocket, context=context)
        except (UnauthenticatedError, ValidationError):
            await websocket.close(UNAUTHENTICATED_CLOSE_CODE)
        except (TimeoutError, *DATABASE_ERRORS):
            await websocket.close(status.WS_1013_TRY_AGAIN_LATER)
