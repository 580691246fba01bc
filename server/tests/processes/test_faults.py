"""Faults under load. These tests have a database and processes of their own, because they disrupt both."""

import asyncio
from contextlib import asynccontextmanager
from dataclasses import dataclass, field, replace
from itertools import cycle

import httpx
import pytest

from dev.client import build_award_body
from dev.databases import (
    create_temporary_database,
    prepare_database,
    quote_database_name,
    run_maintenance_statement,
    terminate_connections,
)
from dev.processes import run_server, wait_until_healthy
from tests.helpers import get_error, read_all_pages, receive_event, wait_until

WRITER_COUNT = 8
WRITES_PER_PHASE = 30


@pytest.fixture(scope="module")
async def database_url():
    async with create_temporary_database("nibblecrate_test") as settings:
        await prepare_database(settings)
        yield settings.database_url


@pytest.fixture(scope="module")
async def server(database_url):
    async with run_server(database_url=database_url) as server:
        yield server


@dataclass
class Load:
    """Creates and opens awards of 1 point. Like the app's queue, it repeats a request until it is acknowledged."""

    child: dict
    award_ids: list = field(default_factory=list)
    failures: set = field(default_factory=set)
    is_running: bool = True

    async def send_until_acknowledged(self, accounts, method, path, body):
        for account in cycle(accounts):
            try:
                response = await account.request(method, path, body)
                if response.is_success:
                    return
                self.failures.add(get_error(response))
                assert response.is_server_error, "an acknowledged award was lost"
            except httpx.TransportError:
                self.failures.add("connection error")
            await asyncio.sleep(0.01)

    async def write_awards(self, accounts):
        while self.is_running:
            body = build_award_body(self.child, baseAmount=1)
            await self.send_until_acknowledged(accounts, "POST", "/awards", body)
            await self.send_until_acknowledged(accounts, "PATCH", f"/awards/{body['id']}", {"state": "opened"})
            self.award_ids.append(body["id"])

    async def wait_for_more_writes(self):
        target_count = len(self.award_ids) + WRITES_PER_PHASE

        async def has_reached_target():
            return len(self.award_ids) >= target_count

        await wait_until(has_reached_target)


@asynccontextmanager
async def run_load(child, accounts):
    load = Load(child)
    async with asyncio.TaskGroup() as tasks:
        for _ in range(WRITER_COUNT):
            tasks.create_task(load.write_awards(accounts))
        await load.wait_for_more_writes()
        yield load
        await load.wait_for_more_writes()
        load.is_running = False


async def assert_each_write_is_stored_once(account, load):
    pages = await read_all_pages(account, load.child)
    assert sorted(award["id"] for page in pages for award in page["awards"]) == sorted(load.award_ids)
    assert pages[-1]["child"]["balance"] == len(load.award_ids)


async def set_connections_allowed(database_url, *, is_allowed):
    await run_maintenance_statement(
        database_url, f"ALTER DATABASE {quote_database_name(database_url)} ALLOW_CONNECTIONS {is_allowed}"
    )


async def test_killing_a_process_loses_no_acknowledged_write(database_url, parent, child):
    async with (
        run_server(database_url=database_url) as failing_server,
        run_load(child, [replace(parent, http=failing_server.http), parent]) as load,
    ):
        failing_server.process.kill()
        await failing_server.process.wait()

    assert load.failures == {"connection error"}
    await assert_each_write_is_stored_once(parent, load)


async def test_cutting_database_connections_loses_no_acknowledged_write(database_url, parent, child):
    async with run_load(child, [parent]) as load:
        for _ in range(5):
            await terminate_connections(database_url)
            await load.wait_for_more_writes()

    assert load.failures == {(503, "serviceUnavailable")}
    await assert_each_write_is_stored_once(parent, load)


async def test_health_reports_an_unavailable_database_until_it_returns(database_url, server):
    await set_connections_allowed(database_url, is_allowed=False)
    await terminate_connections(database_url)

    errors = [get_error(await server.http.get("/health")) for _ in range(3)]
    await set_connections_allowed(database_url, is_allowed=True)

    assert errors == [(503, "serviceUnavailable")] * 3
    await wait_until_healthy(server)


async def test_open_socket_is_told_to_pull_after_the_listener_reconnects(database_url, server, parent):
    async with server.open_subscription(parent.session_token) as websocket:
        await terminate_connections(database_url)

        events = [await receive_event(websocket) for _ in range(2)]

    assert events == [{"type": "changed"}, {"type": "notification"}]
    await wait_until_healthy(server)


async def test_live_updates_resume_after_connections_were_cut_under_load(database_url, server, parent, child, stranger):
    other_child = await stranger.create_child()
    async with server.open_subscription(stranger.session_token) as websocket:
        async with run_load(child, [parent]):
            await terminate_connections(database_url)
        while await receive_event(websocket) != {"type": "notification"}:
            continue

        await stranger.create_award(other_child)

        assert await receive_event(websocket) == {"type": "changed"}
