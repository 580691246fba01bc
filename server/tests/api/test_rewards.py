import asyncio

import pytest

from dev.client import build_redemption_body, generate_id
from tests.helpers import get_details, get_error, get_invalid_fields, get_status_codes, get_values


@pytest.fixture
async def reward(parent, child):
    """A reward that costs 25, for a child whose balance is 30."""
    await parent.set_pin()
    await parent.create_opened_award(child, baseAmount=30)
    return await parent.create_reward(child, title="Park trip", cost=25)


async def get_balance(account, child):
    return (await account.get_child(child))["balance"]


@pytest.mark.parametrize(
    ("field", "value"), [("title", " "), ("title", "a" * 61), ("cost", 0), ("cost", 10_001), ("imageName", "carrot")]
)
async def test_invalid_field_is_named(parent, child, field, value):
    response = await parent.post("/rewards", {"childId": child["id"], "title": "Zoo", "cost": 5, field: value})

    assert get_invalid_fields(response) == [field]


async def test_repeated_id_creates_one_reward(parent, child):
    reward_id = generate_id()

    await parent.create_reward(child, id=reward_id)
    await parent.create_reward(child, id=reward_id)

    assert get_values((await parent.get_sync())["rewards"], "id") == [reward_id]


async def test_update_changes_only_the_sent_fields(parent, reward):
    await parent.patch(f"/rewards/{reward['id']}", {"imageName": "reward-kite", "archived": True})

    assert (await parent.get_sync())["rewards"] == [reward | {"imageName": "reward-kite", "archived": True}]


async def test_redemption_deducts_from_the_balance_and_not_the_lifetime_total(parent, child, reward):
    await parent.redeem_reward(reward)

    stored_child = await parent.get_child(child)

    assert (stored_child["balance"], stored_child["lifetimeTotal"]) == (5, 30)


async def test_history_keeps_the_title_and_cost_that_were_redeemed(parent, child, reward):
    await parent.redeem_reward(reward)

    await parent.patch(f"/rewards/{reward['id']}", {"title": "Zoo", "cost": 99})

    [redemption] = (await parent.get_history(child))["redemptions"]
    assert (redemption["title"], redemption["cost"], redemption["state"]) == ("Park trip", 25, "redeemed")


async def test_redemption_above_the_balance_is_refused(parent, reward):
    await parent.redeem_reward(reward)

    assert get_error(await parent.post("/redemptions", build_redemption_body(reward))) == (409, "insufficientBalance")


async def test_twenty_simultaneous_redemptions_give_exactly_one(parent, co_parent, child, reward):
    await co_parent.set_pin()

    responses = await asyncio.gather(
        *(owner.post("/redemptions", build_redemption_body(reward)) for owner in [parent, co_parent] * 10)
    )

    assert (get_status_codes(responses), await get_balance(parent, child)) == ([201] + [409] * 19, 5)


async def test_repeated_id_charges_once(parent, child, reward):
    await parent.create_opened_award(child, baseAmount=70)
    body = build_redemption_body(reward)

    responses = await asyncio.gather(*(parent.post("/redemptions", body) for _ in range(3)))

    assert (get_status_codes(responses), await get_balance(parent, child)) == ([201] * 3, 75)


async def test_replay_returns_the_stored_redemption_before_validating(parent, reward):
    redemption = await parent.redeem_reward(reward)
    await parent.patch(f"/rewards/{reward['id']}", {"archived": True})

    response = await parent.post("/redemptions", build_redemption_body(reward, id=redemption["id"]))

    assert response.json() == redemption


async def test_changed_cost_is_not_charged_unseen(parent, reward):
    await parent.patch(f"/rewards/{reward['id']}", {"cost": 28})

    response = await parent.post("/redemptions", build_redemption_body(reward, expectedCost=25))

    assert (get_error(response), get_details(response)) == ((409, "costChanged"), {"currentCost": 28})


async def test_archived_reward_cannot_be_redeemed(parent, reward):
    await parent.patch(f"/rewards/{reward['id']}", {"archived": True})

    assert get_error(await parent.post("/redemptions", build_redemption_body(reward))) == (409, "rewardArchived")


async def test_wrong_pin_deducts_nothing_and_keeps_the_session(parent, child, reward):
    response = await parent.post("/redemptions", build_redemption_body(reward, pin="0000"))

    assert (get_error(response), await get_balance(parent, child)) == ((422, "wrongPin"), 30)


async def test_wrong_pin_counts_toward_the_lockout(parent, reward):
    for _ in range(5):
        await parent.post("/redemptions", build_redemption_body(reward, pin="0000"))

    assert get_error(await parent.post("/redemptions", build_redemption_body(reward))) == (429, "pinLocked")


async def test_co_parent_needs_a_pin_of_their_own(co_parent, reward):
    assert get_error(await co_parent.post("/redemptions", build_redemption_body(reward))) == (409, "pinNotSet")


async def test_simultaneous_refunds_return_the_cost_once(parent, child, reward):
    redemption = await parent.redeem_reward(reward)

    await asyncio.gather(*(parent.patch(f"/redemptions/{redemption['id']}", {"state": "refunded"}) for _ in range(3)))

    assert await get_balance(parent, child) == 30
