import asyncio

import pytest

from dev.client import build_award_body
from tests.helpers import get_error, get_invalid_fields, get_status_codes, get_values


@pytest.fixture
async def badge(parent):
    return await parent.create_badge()


async def redeem_code(account, share_code):
    return await account.post("/badges/redeem", {"shareCode": share_code})


async def list_custom_badges(account):
    return (await account.get_sync())["customBadges"]


async def test_new_badge_is_in_its_creators_catalog(parent, badge):
    assert await list_custom_badges(parent) == [badge]


async def test_new_badge_has_an_eight_character_code_and_its_link(badge):
    assert len(badge["shareCode"]) == 8
    assert badge["shareUrl"] == f"https://nibblecrate.example/links/badge?code={badge['shareCode']}"


async def test_facts_keep_their_order_and_text(parent):
    badge = await parent.create_badge(trivia=[" Crème, brûlée ", "<b>🥕</b>"])

    assert badge["trivia"] == ["Crème, brûlée", "<b>🥕</b>"]


@pytest.mark.parametrize(
    ("field", "value"),
    [("name", " "), ("name", "a\x00"), ("foodId", "unknown"), ("trivia", []), ("trivia", [" "]), ("trivia", ["a"] * 6)],
)
async def test_invalid_field_is_named(parent, field, value):
    assert get_invalid_fields(await parent.upload_badge(**{field: value})) == [field]


async def test_another_familys_custom_food_is_refused(parent, stranger):
    food = await stranger.create_food()

    assert get_invalid_fields(await parent.upload_badge(foodId=food["id"])) == ["foodId"]


async def test_repeated_food_is_created_once(parent):
    food = await parent.create_food(allergens=["peanut"])

    await parent.create_food(allergens=["peanut"])

    assert (await parent.get_sync())["customFoods"] == [food]


async def test_share_link_adds_the_badge_to_another_family(stranger, badge):
    await redeem_code(stranger, badge["shareUrl"])

    assert await list_custom_badges(stranger) == [badge | {"catalogFamilyIds": [stranger.user["familyId"]]}]


async def test_added_badge_brings_its_custom_food(parent, stranger):
    food = await parent.create_food()

    await stranger.redeem_badge(await parent.create_badge(foodId=food["id"]))

    assert (await stranger.get_sync())["customFoods"] == [food]


async def test_code_that_was_already_added_is_a_conflict(stranger, badge):
    await stranger.redeem_badge(badge)

    assert get_error(await redeem_code(stranger, badge["shareCode"])) == (409, "alreadyInCatalog")


async def test_simultaneous_redemptions_add_the_badge_once(stranger, badge):
    responses = await asyncio.gather(*(redeem_code(stranger, badge["shareCode"]) for _ in range(3)))

    assert get_status_codes(responses) == [200, 409, 409]


@pytest.mark.parametrize(
    ("share_code", "expected_error"), [("ZZZZZZZZ", (404, "codeNotFound")), ("ZZZ", (422, "malformedCode"))]
)
async def test_wrong_code_is_refused(parent, share_code, expected_error):
    assert get_error(await redeem_code(parent, share_code)) == expected_error


async def test_preview_shows_the_badge_and_its_food_without_adding_them(stranger, badge):
    preview = (await stranger.post("/badges/preview", {"shareCode": badge["shareCode"]})).json()

    assert (preview["badge"]["id"], preview["food"]["id"]) == (badge["id"], "carrot")
    assert await list_custom_badges(stranger) == []


async def test_carer_sees_the_familys_badge_without_its_code(carer, badge):
    assert await list_custom_badges(carer) == [badge | {"shareCode": None, "shareUrl": None}]


async def test_carer_awards_a_badge_of_the_childs_family(carer, child, badge):
    assert (await carer.create_award(child, badgeId=badge["id"]))["triviaShown"] == "Gran grew these."


async def test_badge_outside_the_childs_family_cannot_be_awarded(carer, child):
    carer_badge = await carer.create_badge()

    response = await carer.post("/awards", build_award_body(child, badgeId=carer_badge["id"]))

    assert get_error(response) == (422, "badgeUnavailable")


async def test_removed_badge_stays_in_sync_for_the_history(parent, badge):
    await parent.delete(f"/badges/{badge['id']}")

    assert get_values(await list_custom_badges(parent), "catalogFamilyIds") == [[]]


async def test_queued_award_of_a_removed_badge_is_accepted(parent, child, badge):
    await parent.delete(f"/badges/{badge['id']}")

    assert (await parent.post("/awards", build_award_body(child, badgeId=badge["id"]))).status_code == 201


async def test_removal_clears_the_badge_as_a_target(parent, child, badge):
    await parent.update_child(child, targetBadgeId=badge["id"])

    await parent.delete(f"/badges/{badge['id']}")

    assert (await parent.get_child(child))["targetBadgeId"] is None


async def test_removed_badge_can_be_added_again(stranger, badge):
    await stranger.redeem_badge(badge)
    await stranger.delete(f"/badges/{badge['id']}")

    await stranger.redeem_badge(badge)

    assert get_values(await list_custom_badges(stranger), "catalogFamilyIds") == [[stranger.user["familyId"]]]


@pytest.mark.parametrize("path_suffix", ["", "/share-code"])
async def test_code_stops_working_when_the_creator_removes_or_unshares(parent, stranger, badge, path_suffix):
    await parent.delete(f"/badges/{badge['id']}{path_suffix}")

    assert get_error(await redeem_code(stranger, badge["shareCode"])) == (404, "codeNotFound")


async def test_family_keeps_a_badge_that_is_no_longer_shared(parent, stranger, badge):
    added_badge = await stranger.redeem_badge(badge)

    await parent.delete(f"/badges/{badge['id']}/share-code")

    assert await list_custom_badges(stranger) == [added_badge | {"shareCode": None, "shareUrl": None}]


async def test_only_the_creator_stops_sharing(stranger, badge):
    await stranger.redeem_badge(badge)

    assert get_error(await stranger.delete(f"/badges/{badge['id']}/share-code")) == (403, "forbidden")
