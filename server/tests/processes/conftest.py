"""These tests send their requests to real server processes. `http` and the account fixtures use `server`."""

import pytest

from dev.processes import run_server


@pytest.fixture(scope="session")
async def server(settings):
    async with run_server(database_url=settings.database_url) as server:
        yield server


@pytest.fixture(scope="session")
async def second_server(settings):
    async with run_server(database_url=settings.database_url) as server:
        yield server


@pytest.fixture
def http(server):
    return server.http
