import asyncio
import json
from datetime import UTC, datetime
from pathlib import Path

import pytest
import time_machine

from dev.client import build_award_body
from tests.helpers import find_by_id, get_error, get_invalid_fields, get_values

AWARD_CASES = json.loads((Path(__file__).parents[3] / "test-data" / "award-cases.json").read_text())


@pytest.fixture
async def carrot_trivia(parent):
    return find_by_id((await parent.get_catalog())["badges"], "carrot")["trivia"]


@pytest.mark.parametrize("case", AWARD_CASES, ids=lambda case: case["awardId"][-8:])
async def test_id_decides_rarity_and_amount(parent, case):
    child = await parent.create_child(currency=case["currency"])

    award = await parent.create_award(child, id=case["awardId"], baseAmount=case["baseAmount"])

    assert (award["rarity"], award["amount"]) == (case["expectedRarity"], case["expectedAmount"])


async def test_sealed_crate_adds_nothing(parent, child):
    await parent.create_award(child, baseAmount=10)

    stored_child = await parent.get_child(child)

    assert (stored_child["balance"], stored_child["lifetimeTotal"]) == (0, 0)


async def test_history_holds_exactly_the_returned_award(parent, child):
    award = await parent.create_award(child, note="Crème brûlée 🍮\n'; --", exposureLevel="ate", rating="liked")

    assert (await parent.get_history(child))["awards"] == [award]


async def test_award_carries_the_childs_new_revision(parent, child):
    award = await parent.create_award(child)

    assert (award["revision"], (await parent.get_child(child))["revision"]) == (2, 2)


async def test_simultaneous_replays_store_one_award(parent, child):
    body = build_award_body(child)

    responses = await asyncio.gather(*(parent.post("/awards", body) for _ in range(5)))

    [stored_award] = (await parent.get_history(child))["awards"]
    assert [response.json() for response in responses] == [stored_award] * 5


async def test_simultaneous_awards_get_consecutive_revisions(parent, child):
    awards = await asyncio.gather(*(parent.create_award(child) for _ in range(30)))

    assert sorted(get_values(awards, "revision")) == list(range(2, 32))


async def test_replay_returns_the_stored_award_before_validating(parent, child):
    award = await parent.create_opened_award(child)

    assert await parent.create_award(child, id=award["id"], badgeId="unknown") == award


async def test_id_of_another_childs_award_is_a_conflict(parent, child, stranger):
    award = await parent.create_award(child)

    response = await stranger.post("/awards", build_award_body(await stranger.create_child(), id=award["id"]))

    assert get_error(response) == (409, "idConflict")


async def test_fact_that_the_app_showed_is_kept(parent, child, carrot_trivia):
    awards = [await parent.create_award(child, triviaShown=fact) for fact in carrot_trivia]

    assert get_values(awards, "triviaShown") == carrot_trivia


async def test_foreign_fact_is_replaced_by_one_of_the_badges(parent, child, carrot_trivia):
    award = await parent.create_award(child, triviaShown="Carrots can fly.")

    assert award["triviaShown"] in carrot_trivia


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("baseAmount", 0),
        ("baseAmount", 101),
        ("baseAmount", 10**30),
        ("baseAmount", 1.5),
        ("badgeId", "unknown"),
        ("note", "a" * 501),
        ("note", "\x00"),
        ("exposureLevel", "licked"),
        ("tastingDate", "9999-12-31"),
        ("createdAt", "2026-03-10T12:00:00"),
        ("createdAt", "0001-01-01T00:00:00+14:00"),
        ("createdAt", "9999-12-31T23:59:59-12:00"),
    ],
)
async def test_invalid_field_is_named(parent, child, field, value):
    response = await parent.post("/awards", build_award_body(child, **{field: value}))

    assert get_invalid_fields(response) == [field]


async def test_more_than_five_stars_are_refused(parent):
    child = await parent.create_child(currency="stars")

    assert get_invalid_fields(await parent.post("/awards", build_award_body(child, baseAmount=6))) == ["baseAmount"]


async def test_quest_badge_cannot_be_awarded_by_hand(parent, child):
    response = await parent.post("/awards", build_award_body(child, badgeId="quest-crunch-club"))

    assert get_error(response) == (422, "badgeUnavailable")


async def test_queued_award_of_a_food_excluded_meanwhile_is_accepted(parent, child):
    await parent.update_child(child, excludedAllergens=["peanut"])

    assert (await parent.post("/awards", build_award_body(child, badgeId="peanut"))).status_code == 201


@pytest.mark.parametrize("created_at", ["1970-01-01T00:00:00Z", "2099-06-01T12:00:00Z"])
async def test_wrong_device_clock_is_accepted(parent, child, created_at):
    assert (await parent.create_award(child, createdAt=created_at))["createdAt"] == created_at


@pytest.mark.parametrize("created_at", ["1970-01-01T00:00:00Z", "2099-06-01T12:00:00Z"])
async def test_todays_tasting_date_is_accepted_with_a_wrong_device_clock(parent, child, created_at):
    with time_machine.travel(datetime(2026, 3, 10, 12, tzinfo=UTC)):
        award = await parent.create_award(child, createdAt=created_at, tastingDate="2026-03-10")

    assert award["tastingDate"] == "2026-03-10"


@pytest.mark.parametrize("created_at", ["2026-03-10T19:00:00-07:00", "2026-03-10T07:00:00+13:00"])
async def test_tasting_stays_on_the_devices_day_for_every_member(parent, carer, child, created_at):
    await parent.create_award(child, createdAt=created_at, tastingDate="2026-03-10")

    assert get_values((await carer.get_history(child))["awards"], "tastingDate") == ["2026-03-10"]


@pytest.mark.parametrize(
    ("tasting_date", "expected_status_code"), [("2026-02-28", 422), ("2026-03-01", 201), ("2026-04-02", 422)]
)
async def test_tasting_date_is_at_most_30_days_before_creation(parent, child, tasting_date, expected_status_code):
    body = build_award_body(child, createdAt="2026-03-31T12:00:00Z", tastingDate=tasting_date)

    assert (await parent.post("/awards", body)).status_code == expected_status_code
