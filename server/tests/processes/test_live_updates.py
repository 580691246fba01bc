"""Each write goes to one process, and each WebSocket to the other."""

import asyncio
import json

import pytest
from websockets import ConnectionClosed

from dev.client import generate_email
from tests.helpers import get_status_codes, receive_event, revoke_member, wait_for_close_code


async def test_first_message_is_ready(second_server, parent):
    async with second_server.connect_websocket() as websocket:
        await websocket.send(json.dumps({"sessionToken": parent.session_token}))

        assert await receive_event(websocket) == {"type": "ready"}


@pytest.mark.parametrize("message", ['{"sessionToken": "wrong"}', '{"sessionToken": "\\ud800"}', "{}", "text", b"\x00"])
async def test_bad_first_message_closes_the_socket(second_server, message):
    async with second_server.connect_websocket() as websocket:
        await websocket.send(message)

        assert await wait_for_close_code(websocket) == 4401


async def test_carers_award_reaches_the_parent(second_server, parent, carer, child):
    async with second_server.open_subscription(parent.session_token) as websocket:
        await carer.create_award(child)

        assert await receive_event(websocket) == {"type": "changed"}


async def test_revocation_reaches_the_revoked_carer(second_server, parent, carer):
    async with second_server.open_subscription(carer.session_token) as websocket:
        await revoke_member(parent, carer)

        assert await receive_event(websocket) == {"type": "changed"}


@pytest.mark.parametrize("path", ["/children/{id}", "/account"])
async def test_deletion_reaches_the_carer(second_server, parent, carer, child, path):
    async with second_server.open_subscription(carer.session_token) as websocket:
        await parent.delete(path.format(id=child["id"]))

        assert await receive_event(websocket) == {"type": "changed"}


async def test_new_custom_badge_reaches_the_carer(second_server, parent, carer):
    async with second_server.open_subscription(carer.session_token) as websocket:
        await parent.create_badge()

        assert await receive_event(websocket) == {"type": "changed"}


async def test_alert_reaches_its_recipient(second_server, parent, carer, child):
    async with second_server.open_subscription(carer.session_token) as websocket:
        award = await parent.create_award(child)
        await receive_event(websocket)

        await parent.post("/notifications", {"awardId": award["id"], "userIds": [carer.user["id"]]})

        assert await receive_event(websocket) == {"type": "notification"}


async def test_revoked_carer_hears_of_no_later_change(second_server, parent, carer, child):
    async with second_server.open_subscription(carer.session_token) as websocket:
        await revoke_member(parent, carer)
        await receive_event(websocket)

        await parent.create_opened_award(child)
        await parent.patch("/account", {"displayName": "Kim"})

        # Events arrive in commit order, so any event of the writes above would precede the close.
        await carer.post("/auth/sign-out")
        with pytest.raises(ConnectionClosed):
            await receive_event(websocket)


@pytest.mark.parametrize(("method", "path"), [("POST", "/auth/sign-out"), ("DELETE", "/account")])
async def test_ended_session_closes_its_socket(second_server, parent, method, path):
    async with second_server.open_subscription(parent.session_token) as websocket:
        await parent.request(method, path)

        assert await wait_for_close_code(websocket) == 4401


async def test_sign_out_keeps_the_socket_of_another_device(second_server, sign_in, parent):
    other_device = await sign_in(identity_token=parent.identity_token)
    async with second_server.open_subscription(other_device.session_token) as websocket:
        await parent.post("/auth/sign-out")

        await other_device.create_child()

        assert await receive_event(websocket) == {"type": "changed"}


async def test_processes_share_one_rate_limit(server, second_server):
    body = {"email": generate_email()}

    responses = await asyncio.gather(
        *(item.http.post("/auth/email", json=body) for item in [server, second_server] * 3)
    )

    assert get_status_codes(responses) == [204] * 5 + [429]
