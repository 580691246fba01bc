import pytest

from dev.__main__ import prepare_demo_database
from dev.databases import create_temporary_database
from dev.processes import run_server
from tests.helpers import assert_totals_match_ledger, get_values


@pytest.fixture(scope="module")
async def demo_settings():
    async with create_temporary_database("nibblecrate_test") as settings:
        await prepare_demo_database(settings)
        yield settings


@pytest.fixture(scope="module")
async def server(demo_settings):
    async with run_server(database_url=demo_settings.database_url) as server:
        yield server


@pytest.fixture
async def demo_parent(sign_in):
    return await sign_in(identity_token="demo-parent")


async def test_second_start_adds_no_demo_data(demo_settings, demo_parent):
    await prepare_demo_database(demo_settings)

    assert get_values((await demo_parent.get_sync())["children"], "name") == ["Mia", "Leo", "Noah", "Ava"]


async def test_all_25_demo_children_have_a_consistent_ledger(sign_in):
    therapist = await sign_in(identity_token="demo-therapist")

    children = (await therapist.get_sync())["children"]

    assert len(children) == 25
    for child in children:
        assert_totals_match_ledger(await therapist.get_history(child))


async def test_demo_token_is_one_user_at_every_provider(http, demo_parent):
    response = await http.post("/auth/facebook", json={"identityToken": "demo-parent"})

    assert response.json()["user"] == demo_parent.user


async def test_sent_emails_are_listed(http):
    await http.post("/auth/email", json={"email": "kim@example.com"})

    response = await http.get("/dev/emails", params={"to": "Kim@example.com"})

    assert get_values(response.json(), "to") == ["kim@example.com"]


async def test_address_in_the_reserved_test_domain_is_accepted(http):
    assert (await http.post("/auth/email", json={"email": "kim@family.test"})).status_code == 204


@pytest.mark.parametrize(
    ("origin", "expected_is_allowed"),
    [("http://localhost:8090", True), ("http://127.0.0.1:5000", True), ("http://localhost.example.com", False)],
)
async def test_only_loopback_origins_are_allowed(http, origin, expected_is_allowed):
    response = await http.get("/health", headers={"Origin": origin})

    assert ("Access-Control-Allow-Origin" in response.headers) is expected_is_allowed
