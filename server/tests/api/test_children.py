import pytest

from dev.client import build_child_body, generate_id
from tests.helpers import get_error, get_invalid_fields, get_values


async def test_new_child_has_balance_zero(parent):
    await parent.create_child(name="Mia")

    [child] = (await parent.get_sync())["children"]

    assert (child["name"], child["balance"], child["lifetimeTotal"], child["role"]) == ("Mia", 0, 0, "familyOwner")


async def test_name_is_trimmed_and_counted_in_code_points(parent):
    child = await parent.create_child(name=f"  {'🥕' * 30} ")

    assert child["name"] == "🥕" * 30


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("name", "   "),
        ("name", "a" * 31),
        ("name", "Mi\x00a"),
        ("birthYear", 1900),
        ("birthYear", 3000),
        ("currency", "coins"),
        ("avatarColor", "orange"),
        ("excludedAllergens", ["pollen"]),
        ("excludedCategories", ["sweets"]),
        ("excludedFoodIds", ["peanuts"]),
    ],
)
async def test_invalid_field_is_named(parent, field, value):
    response = await parent.post("/children", build_child_body(**{field: value}))

    assert get_invalid_fields(response) == [field]


async def test_repeated_id_creates_one_child(parent):
    child_id = generate_id()

    await parent.create_child(id=child_id)
    await parent.create_child(id=child_id)

    assert get_values((await parent.get_sync())["children"], "id") == [child_id]


async def test_id_of_another_familys_child_is_a_conflict(child, stranger):
    assert get_error(await stranger.post("/children", build_child_body(id=child["id"]))) == (409, "idConflict")


async def test_update_changes_only_the_sent_fields(parent, child):
    updated_child = await parent.update_child(child, name="Amelia", leaderboardEnabled=False)

    assert updated_child == child | {"name": "Amelia", "leaderboardEnabled": False, "revision": 2}


async def test_carer_may_send_the_expected_revision(carer, child):
    revision = (await carer.get_child(child))["revision"]

    updated_child = await carer.update_child(child, pinnedFoodIds=["pea"], expectedRevision=revision)

    assert updated_child["pinnedFoodIds"] == ["pea"]


async def test_update_refuses_null_for_a_required_field(parent, child):
    assert get_invalid_fields(await parent.patch(f"/children/{child['id']}", {"name": None})) == ["name"]


async def test_carer_sets_the_target_and_the_pinned_foods(carer, child):
    updated_child = await carer.update_child(child, targetBadgeId="broccoli", pinnedFoodIds=["pea", "carrot", "pea"])

    assert (updated_child["targetBadgeId"], updated_child["pinnedFoodIds"]) == ("broccoli", ["pea", "carrot"])


async def test_carer_cannot_change_exclusions_along_with_the_target(carer, child):
    response = await carer.patch(f"/children/{child['id']}", {"targetBadgeId": "pea", "excludedAllergens": []})

    assert get_error(response) == (403, "forbidden")


async def test_null_clears_the_target(parent, child):
    await parent.update_child(child, targetBadgeId="broccoli")

    assert (await parent.update_child(child, targetBadgeId=None))["targetBadgeId"] is None


async def test_switching_off_clean_plate_clears_it_as_the_target(parent, child):
    await parent.update_child(child, targetBadgeId="clean-plate")

    assert (await parent.update_child(child, cleanPlateEnabled=False))["targetBadgeId"] is None


async def test_another_familys_badge_cannot_be_the_target(parent, child, stranger):
    badge = await stranger.create_badge()

    response = await parent.patch(f"/children/{child['id']}", {"targetBadgeId": badge["id"]})

    assert get_error(response) == (422, "badgeUnavailable")


async def test_deleted_child_disappears_for_every_member(parent, carer, child):
    await carer.create_opened_award(child)

    await parent.delete(f"/children/{child['id']}")

    assert [(await member.get_sync())["children"] for member in (parent, carer)] == [[], []]


async def test_new_display_name_reaches_the_other_members(parent, carer, child):
    await parent.patch("/account", {"displayName": " Zoë "})

    assert (await carer.get_child(child))["familyOwnerName"] == "Zoë"
