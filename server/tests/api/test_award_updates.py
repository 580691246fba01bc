import asyncio

import pytest

from dev.client import generate_award_id
from tests.helpers import get_details, get_error, get_invalid_fields


async def get_totals(account, child):
    stored_child = await account.get_child(child)
    return stored_child["balance"], stored_child["lifetimeTotal"]


async def test_opening_adds_the_multiplied_amount(parent, child):
    await parent.create_opened_award(child, id=generate_award_id("rare"), baseAmount=10)

    assert await get_totals(parent, child) == (20, 20)


async def test_simultaneous_openings_count_once(parent, carer, child):
    award = await parent.create_award(child, baseAmount=10)

    await asyncio.gather(*(member.update_award(award, state="opened") for member in [parent, carer] * 3))

    assert await get_totals(parent, child) == (10, 10)


@pytest.mark.parametrize("state", ["opened", "voided"])
async def test_opening_a_crate_that_is_not_sealed_changes_nothing(parent, child, state):
    award = await parent.update_award(await parent.create_award(child), state=state)

    assert await parent.update_award(award, state="opened") == award


async def test_voiding_twice_reverses_the_stored_amount_once(parent, child):
    await parent.create_opened_award(child, baseAmount=40)
    award = await parent.create_opened_award(child, id=generate_award_id("superRare"), baseAmount=10)

    await parent.update_award(award, state="voided")
    await parent.update_award(award, state="voided")

    assert await get_totals(parent, child) == (40, 40)


async def test_voiding_a_sealed_crate_deducts_nothing(parent, child):
    await parent.create_opened_award(child, baseAmount=40)

    await parent.update_award(await parent.create_award(child), state="voided")

    assert await get_totals(parent, child) == (40, 40)


async def test_voiding_is_refused_when_the_amount_was_spent(parent, child):
    await parent.set_pin()
    award = await parent.create_opened_award(child, baseAmount=30)
    await parent.redeem_reward(await parent.create_reward(child, cost=25))

    response = await parent.patch(f"/awards/{award['id']}", {"state": "voided"})

    assert get_error(response) == (409, "insufficientBalance")


async def test_carer_voids_their_own_award(carer, child):
    award = await carer.create_award(child)

    assert (await carer.update_award(award, state="voided"))["state"] == "voided"


async def test_carer_cannot_void_the_award_of_another_member(parent, carer, child):
    award = await parent.create_award(child)

    assert get_error(await carer.patch(f"/awards/{award['id']}", {"state": "voided"})) == (403, "forbidden")


async def test_co_parent_voids_the_award_of_another_member(parent, co_parent, child):
    award = await parent.create_award(child)

    assert (await co_parent.update_award(award, state="voided"))["state"] == "voided"


async def test_edit_changes_only_the_sent_fields(parent, child):
    award = await parent.create_award(child, note="Roasted", exposureLevel="tasted", rating="neutral")

    edited_award = await parent.update_award(award, rating="liked", exposureLevel=None)

    assert edited_award == award | {"rating": "liked", "exposureLevel": None, "revision": 3}


async def test_blank_note_is_stored_as_null(parent, child):
    award = await parent.create_award(child, note="Roasted")

    assert (await parent.update_award(award, note="  ", expectedNote="Roasted"))["note"] is None


async def test_note_edited_by_another_member_is_a_conflict(parent, carer, child):
    award = await parent.create_award(child)
    await carer.update_award(award, note="Boiled", expectedNote=None)

    response = await parent.patch(f"/awards/{award['id']}", {"note": "Roasted", "expectedNote": None})

    assert (get_error(response), get_details(response)) == ((409, "noteConflict"), {"currentNote": "Boiled"})


async def test_replayed_note_edit_changes_nothing(parent, child):
    edited_award = await parent.update_award(await parent.create_award(child), note="Roasted ", expectedNote="")

    assert await parent.update_award(edited_award, note="Roasted ", expectedNote="") == edited_award


async def test_tasting_date_cannot_be_moved_more_than_30_days_back(parent, child):
    award = await parent.create_award(child, createdAt="2026-03-31T12:00:00Z")

    response = await parent.patch(f"/awards/{award['id']}", {"tastingDate": "2026-02-28"})

    assert get_invalid_fields(response) == ["tastingDate"]
