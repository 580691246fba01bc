"""The tests share one database. Each creates its own accounts, so none sees another's data."""

from contextlib import aclosing
from functools import partial

import httpx
import pytest

from dev import client
from dev.app import LINK_SETTINGS
from dev.databases import connect_or_exit, create_temporary_database, prepare_database
from dev.fakes import FakeIdentityVerifier, FakeMailer
from nibblecrate.main import create_app


@pytest.fixture(scope="session")
async def settings():
    try:
        async with create_temporary_database("nibblecrate_test") as dev_settings:
            await prepare_database(dev_settings)
            yield dev_settings.build_app_settings().model_copy(update={"public_url": "https://nibblecrate.example"})
    except SystemExit as error:
        # A missing prerequisite ends the run with its one line, instead of failing every test.
        pytest.exit(str(error), returncode=1)


@pytest.fixture(scope="session")
def mailer():
    return FakeMailer()


@pytest.fixture(scope="session")
def identity_verifier():
    return FakeIdentityVerifier()


@pytest.fixture(scope="session")
async def app(settings, mailer, identity_verifier):
    app = create_app(settings=settings, link_settings=LINK_SETTINGS, identity_verifier=identity_verifier, mailer=mailer)
    async with aclosing(app.state.context.database):
        yield app


@pytest.fixture
def database(app):
    return app.state.context.database


@pytest.fixture(scope="session")
async def sql(settings):
    """A direct connection, for the state that the API neither shows nor builds quickly."""
    async with connect_or_exit(settings.database_url) as connection:
        yield connection


@pytest.fixture
async def http(app):
    # Each test is a client of its own, so that it starts with fresh rate limits.
    transport = httpx.ASGITransport(app, client=(client.generate_id(), 0))
    async with httpx.AsyncClient(transport=transport, base_url="http://testserver") as http:
        yield http


@pytest.fixture
def sign_in(http):
    return partial(client.sign_in, http)


@pytest.fixture
async def parent(sign_in):
    return await sign_in(displayName="Alex")


@pytest.fixture
async def stranger(sign_in):
    return await sign_in(displayName="Sam")


@pytest.fixture
async def child(parent):
    return await parent.create_child()


@pytest.fixture
async def carer(sign_in, parent, child):
    carer = await sign_in(displayName="Gran")
    await parent.share_child(child, carer, role="carer")
    return carer


@pytest.fixture
async def co_parent(sign_in, parent, child):
    co_parent = await sign_in(displayName="Jo")
    await parent.share_child(child, co_parent, role="owner")
    return co_parent
