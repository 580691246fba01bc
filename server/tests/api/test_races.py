"""A request that waits for the child's lock sees what the request before it committed."""

import asyncio

import pytest

from dev.client import build_award_body
from tests.helpers import get_error, get_values, revoke_member, wait_until

COUNT_WAITING_REQUESTS = """
    SELECT count(*) FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'
"""


@pytest.fixture
def queue_behind_lock(sql, child):
    """Return a function that starts requests in order while the child is locked, and then releases the lock."""
    tasks = []

    async def are_all_waiting():
        await sql.execute("SELECT pg_stat_clear_snapshot()")
        return await sql.fetchval(COUNT_WAITING_REQUESTS) == len(tasks)

    async def queue_behind_lock(*requests):
        async with sql.transaction():
            await sql.execute("SELECT FROM children WHERE id = $1 FOR UPDATE", child["id"])
            for request in requests:
                tasks.append(asyncio.create_task(request))
                await wait_until(are_all_waiting)
        return await asyncio.gather(*tasks)

    return queue_behind_lock


async def test_award_behind_a_revocation_is_refused(queue_behind_lock, parent, carer, child):
    _, response = await queue_behind_lock(revoke_member(parent, carer), carer.post("/awards", build_award_body(child)))

    assert get_error(response) == (404, "notFound")


async def test_edit_behind_a_revocation_is_refused(queue_behind_lock, parent, co_parent, child):
    edit = co_parent.patch(f"/children/{child['id']}", {"name": "Amelia"})

    _, response = await queue_behind_lock(revoke_member(parent, co_parent), edit)

    assert get_error(response) == (404, "notFound")


async def test_exclusions_behind_another_parents_do_not_erase_them(queue_behind_lock, parent, co_parent, child):
    path = f"/children/{child['id']}"
    revision = (await parent.get_child(child))["revision"]

    _, response = await queue_behind_lock(
        parent.patch(path, {"excludedAllergens": ["peanut"], "expectedRevision": revision}),
        co_parent.patch(path, {"excludedAllergens": ["egg"], "expectedRevision": revision}),
    )

    assert get_error(response) == (409, "revisionConflict")
    assert (await parent.get_child(child))["excludedAllergens"] == ["peanut"]


async def test_acceptance_behind_the_senders_revocation_is_refused(
    queue_behind_lock, parent, co_parent, stranger, child
):
    invitation = await co_parent.create_invitation(child)
    acceptance = stranger.post("/memberships/accept", {"inviteCode": invitation["inviteCode"]})

    _, response = await queue_behind_lock(revoke_member(parent, co_parent), acceptance)

    assert get_error(response) == (404, "codeNotFound")


async def test_award_behind_the_childs_deletion_is_refused(queue_behind_lock, parent, child):
    deletion = parent.delete(f"/children/{child['id']}")

    _, response = await queue_behind_lock(deletion, parent.post("/awards", build_award_body(child)))

    assert get_error(response) == (404, "notFound")


async def test_award_behind_its_authors_account_deletion_is_refused(queue_behind_lock, carer, child):
    _, response = await queue_behind_lock(carer.delete("/account"), carer.post("/awards", build_award_body(child)))

    assert get_error(response) == (401, "unauthenticated")


async def test_award_behind_a_currency_switch_is_converted(queue_behind_lock, parent, child):
    switch = parent.update_child(child, currency="stars")

    _, award = await queue_behind_lock(switch, parent.create_award(child, baseAmount=40))

    assert (award["currency"], award["amount"], award["currencyEpoch"], award["revision"]) == ("stars", 2, 1, 3)


async def test_replay_behind_its_original_returns_the_original(queue_behind_lock, parent, child):
    body = build_award_body(child)

    original, replay = await queue_behind_lock(parent.post("/awards", body), parent.post("/awards", body))

    assert (replay.json(), (await parent.get_child(child))["revision"]) == (original.json(), 2)


async def test_two_members_opening_a_quests_last_two_crates_get_one_quest_crate(
    queue_behind_lock, parent, carer, child
):
    carrot_award = await parent.create_award(child, badgeId="carrot")
    cucumber_award = await parent.create_award(child, badgeId="cucumber")

    await queue_behind_lock(
        parent.update_award(carrot_award, state="opened"), carer.update_award(cucumber_award, state="opened")
    )

    awards = (await parent.get_history(child))["awards"]
    assert get_values(awards, "badgeId") == ["carrot", "cucumber", "quest-crunch-club"]


async def test_redemption_behind_the_badge_creators_account_deletion_is_refused(queue_behind_lock, parent, carer):
    redemption = parent.post("/badges/redeem", {"shareCode": (await carer.create_badge())["shareCode"]})

    _, response = await queue_behind_lock(carer.delete("/account"), redemption)

    assert get_error(response) == (404, "codeNotFound")


@pytest.mark.parametrize("path_suffix", ["", "/share-code"])
async def test_badge_change_behind_the_callers_account_deletion_is_refused(queue_behind_lock, parent, path_suffix):
    badge = await parent.create_badge()
    change = parent.delete(f"/badges/{badge['id']}{path_suffix}")

    _, response = await queue_behind_lock(parent.delete("/account"), change)

    assert get_error(response) == (401, "unauthenticated")


async def test_sign_in_behind_the_accounts_deletion_creates_a_new_account(queue_behind_lock, parent, sign_in):
    _, account = await queue_behind_lock(parent.delete("/account"), sign_in(identity_token=parent.identity_token))

    assert account.user["id"] != parent.user["id"]
