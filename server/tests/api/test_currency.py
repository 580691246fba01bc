import pytest

from dev.client import generate_award_id
from tests.helpers import get_error, get_values


@pytest.fixture
async def spent_history(parent, child):
    """The child earned 50 points and spent them all."""
    await parent.set_pin()
    award = await parent.create_opened_award(child, baseAmount=50)
    redemption = await parent.redeem_reward(await parent.create_reward(child, cost=50))
    return {"award": award, "redemption": redemption}


async def switch_to_stars(parent, child):
    return await parent.patch(f"/children/{child['id']}", {"currency": "stars"})


async def test_switch_is_blocked_by_a_balance(parent, child):
    await parent.create_opened_award(child)

    assert get_error(await switch_to_stars(parent, child)) == (409, "currencySwitchBlocked")


async def test_switch_is_blocked_by_a_sealed_crate(parent, child):
    await parent.create_award(child)

    assert get_error(await switch_to_stars(parent, child)) == (409, "currencySwitchBlocked")


async def test_sending_the_current_currency_is_not_a_switch(parent, child):
    await parent.create_opened_award(child)

    assert (await parent.update_child(child, currency="points"))["currencyEpoch"] == 0


@pytest.mark.usefixtures("spent_history")
async def test_switch_rounds_the_lifetime_total_down(parent, child):
    assert (await parent.update_child(child, currency="stars"))["lifetimeTotal"] == 2


@pytest.mark.usefixtures("spent_history")
async def test_history_keeps_its_own_currency(parent, child):
    await parent.update_child(child, currency="stars")

    history = await parent.get_history(child)

    assert get_values(history["awards"] + history["redemptions"], "currency") == ["points", "points"]


@pytest.mark.parametrize(
    ("source", "target", "cost", "expected_cost"),
    [
        ("points", "stars", 1, 1),
        ("points", "stars", 40, 2),
        ("points", "stars", 41, 3),
        ("stars", "points", 3, 60),
        ("stars", "points", 501, 10_000),
    ],
)
async def test_switch_converts_reward_costs(parent, source, target, cost, expected_cost):
    child = await parent.create_child(currency=source)
    await parent.create_reward(child, cost=cost)

    await parent.update_child(child, currency=target)

    assert get_values((await parent.get_sync())["rewards"], "cost") == [expected_cost]


async def test_award_from_before_a_switch_cannot_be_voided_after_switching_back(parent, child, spent_history):
    await parent.update_child(child, currency="stars")
    await parent.update_child(child, currency="points")
    await parent.create_opened_award(child, baseAmount=100)

    response = await parent.patch(f"/awards/{spent_history['award']['id']}", {"state": "voided"})

    assert get_error(response) == (409, "entryBeforeCurrencySwitch")


async def test_redemption_from_before_a_switch_cannot_be_refunded(parent, child, spent_history):
    await parent.update_child(child, currency="stars")

    response = await parent.patch(f"/redemptions/{spent_history['redemption']['id']}", {"state": "refunded"})

    assert get_error(response) == (409, "entryBeforeCurrencySwitch")


@pytest.mark.parametrize(
    ("source", "target", "base_amount", "rarity", "expected_amounts"),
    [
        ("points", "stars", 21, "common", (2, 2)),
        ("points", "stars", 10, "superRare", (1, 2)),
        ("stars", "points", 5, "superRare", (100, 300)),
    ],
)
async def test_queued_award_is_converted_rounding_up(parent, source, target, base_amount, rarity, expected_amounts):
    child = await parent.create_child(currency=target)

    award = await parent.create_award(child, id=generate_award_id(rarity), baseAmount=base_amount, currency=source)

    assert (award["currency"], award["baseAmount"], award["amount"]) == (target, *expected_amounts)
