import asyncio
from datetime import UTC, datetime
from zoneinfo import ZoneInfo

import pytest
import time_machine

from dev.client import build_award_body
from nibblecrate import cli
from tests.helpers import find_by_id

PUMPKIN_BADGE_ID = "limited-pumpkin-patch"
NEW_YEAR_BADGE_ID = "limited-new-year"


@pytest.fixture
async def run_command(settings, monkeypatch):
    monkeypatch.setenv("DATABASE_URL", settings.database_url)

    async def run_command(*arguments):
        await asyncio.to_thread(cli.main, list(arguments))

    yield run_command
    await run_command("reset-badge-window", PUMPKIN_BADGE_ID)


async def get_window_bounds(account, badge_id):
    """Return both bounds in UTC, to the minute."""
    badge = find_by_id((await account.get_catalog())["badges"], badge_id)
    return badge["availableFrom"][:16], badge["availableTo"][:16]


async def test_food_and_its_badge_share_an_id(parent):
    catalog = await parent.get_catalog()

    badge = find_by_id(catalog["badges"], "carrot")

    assert (badge["foodId"], find_by_id(catalog["foods"], "carrot")["category"]) == ("carrot", "vegetables")


@pytest.mark.parametrize("prefix", ["", "W/"])
async def test_etag_from_sync_answers_not_modified(parent, prefix):
    etag = (await parent.get_sync())["catalogEtag"]

    response = await parent.get("/catalog", headers={"If-None-Match": prefix + etag})

    assert (response.status_code, response.headers["ETag"]) == (304, etag)


async def test_loading_again_changes_nothing(parent, run_command):
    catalog = await parent.get_catalog()

    await run_command("load-catalog")

    assert await parent.get_catalog() == catalog


async def test_catalog_holds_no_custom_item(parent, run_command):
    catalog = await parent.get_catalog()
    await parent.create_badge(foodId=(await parent.create_food())["id"])

    await run_command("load-catalog")

    assert await parent.get_catalog() == catalog


@pytest.mark.parametrize(
    ("badge_id", "current_time", "expected_bounds"),
    [
        (PUMPKIN_BADGE_ID, "2024-02-29T00:00Z", ("2024-10-09T10:00", "2024-11-03T11:59")),
        (PUMPKIN_BADGE_ID, "2024-11-03T11:00Z", ("2024-10-09T10:00", "2024-11-03T11:59")),
        (PUMPKIN_BADGE_ID, "2024-11-03T12:00Z", ("2025-10-09T10:00", "2025-11-03T11:59")),
        (NEW_YEAR_BADGE_ID, "2024-12-30T00:00Z", ("2024-12-28T10:00", "2025-01-21T11:59")),
        (NEW_YEAR_BADGE_ID, "2025-01-05T00:00Z", ("2024-12-28T10:00", "2025-01-21T11:59")),
        (NEW_YEAR_BADGE_ID, "2025-01-21T12:00Z", ("2025-12-28T10:00", "2026-01-21T11:59")),
    ],
)
async def test_catalog_gives_the_current_or_next_window(parent, badge_id, current_time, expected_bounds):
    with time_machine.travel(datetime.fromisoformat(current_time)):
        bounds = await get_window_bounds(parent, badge_id)

    assert bounds == expected_bounds


@pytest.mark.parametrize(
    "created_at",
    ["2025-10-10T07:00:00+13:00", "2025-11-02T19:00:00-08:00"],
    ids=["first breakfast in Auckland", "last dinner in Los Angeles"],
)
async def test_yearly_window_covers_its_days_in_every_time_zone(parent, child, created_at):
    response = await parent.post("/awards", build_award_body(child, badgeId=PUMPKIN_BADGE_ID, createdAt=created_at))

    assert response.status_code == 201


@pytest.mark.parametrize(
    ("created_at", "expected_status_code"),
    [
        ("2025-10-09T09:59:59Z", 422),
        ("2025-10-09T10:00:00Z", 201),
        ("2025-11-03T11:59:30Z", 201),
        ("2025-11-03T12:00:00Z", 422),
    ],
)
async def test_limited_badge_is_judged_at_creation_and_not_at_sync(parent, child, created_at, expected_status_code):
    body = build_award_body(child, badgeId=PUMPKIN_BADGE_ID, createdAt=created_at)

    with time_machine.travel(datetime(2025, 11, 4, 12, tzinfo=UTC)):
        response = await parent.post("/awards", body)

    assert response.status_code == expected_status_code


async def test_operators_window_reaches_a_running_server_and_survives_loading(parent, run_command):
    await parent.get_catalog()

    await run_command("set-badge-window", PUMPKIN_BADGE_ID, "2025-03-01T08:00Z", "2025-03-02T20:00Z")
    await run_command("load-catalog")

    assert await get_window_bounds(parent, PUMPKIN_BADGE_ID) == ("2025-03-01T08:00", "2025-03-02T20:00")


async def test_operators_dates_are_whole_days_in_the_operators_time_zone(parent, run_command):
    with time_machine.travel(datetime(2025, 3, 2, 8, tzinfo=ZoneInfo("Pacific/Auckland"))):
        await run_command("set-badge-window", PUMPKIN_BADGE_ID, "2025-03-01", "2025-03-01")

    assert await get_window_bounds(parent, PUMPKIN_BADGE_ID) == ("2025-02-28T11:00", "2025-03-01T10:59")


@pytest.mark.parametrize(
    ("created_at", "expected_status_code"), [("2025-03-01T12:00:00Z", 201), ("2025-10-31T12:00:00Z", 422)]
)
async def test_operators_window_replaces_the_yearly_one(parent, child, run_command, created_at, expected_status_code):
    await run_command("set-badge-window", PUMPKIN_BADGE_ID, "2025-03-01T08:00Z", "2025-03-02T20:00Z")

    response = await parent.post("/awards", build_award_body(child, badgeId=PUMPKIN_BADGE_ID, createdAt=created_at))

    assert response.status_code == expected_status_code


@pytest.mark.parametrize(
    ("arguments", "expected_message"),
    [
        (["carrot", "2025-03-01", "2025-03-02"], "limited badge carrot does not exist"),
        ([PUMPKIN_BADGE_ID, "2025-03-02", "2025-03-01"], "available_to: must not be before available_from"),
    ],
)
async def test_window_command_refuses_bad_arguments(run_command, arguments, expected_message):
    with pytest.raises(SystemExit, match=expected_message):
        await run_command("set-badge-window", *arguments)
