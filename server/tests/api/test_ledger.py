"""A seeded property test: after any operations, the balance equals the ledger and is not negative."""

import asyncio
from random import Random
from uuid import UUID

import pytest

from dev.client import build_award_body, build_redemption_body
from tests.helpers import assert_totals_match_ledger

BATCH_COUNT = 25
BATCH_SIZE = 4
OPERATION_WEIGHTS = {"award": 5, "open": 7, "void": 2, "redeem": 3, "refund": 2}


def choose_operation(*, random, history, rewards):
    """Return the name and the request of an operation. It may be a replay, or one that the server must refuse."""
    [name] = random.choices(list(OPERATION_WEIGHTS), list(OPERATION_WEIGHTS.values()))
    if name in ("open", "void") and history["awards"]:
        award = random.choice(sorted(history["awards"], key=lambda award: award["id"]))
        return name, ("PATCH", f"/awards/{award['id']}", {"state": "opened" if name == "open" else "voided"})
    if name == "refund" and history["redemptions"]:
        redemption = random.choice(history["redemptions"])
        return name, ("PATCH", f"/redemptions/{redemption['id']}", {"state": "refunded"})
    if name == "redeem":
        return name, ("POST", "/redemptions", build_redemption_body(random.choice(rewards)))
    award_id = str(UUID(int=random.getrandbits(128), version=4))
    body = build_award_body(history["child"], id=award_id, baseAmount=random.randint(1, 40))
    return "award", ("POST", "/awards", body)


@pytest.mark.parametrize("seed", [1, 2, 3])
async def test_balance_equals_the_ledger_during_concurrent_operations(parent, child, seed):
    random = Random(seed)
    await parent.set_pin()
    rewards = [await parent.create_reward(child, cost=cost) for cost in (10, 35, 90)]
    history = await parent.get_history(child)
    succeeded_operations = set()

    for _ in range(BATCH_COUNT):
        batch = [choose_operation(random=random, history=history, rewards=rewards) for _ in range(BATCH_SIZE)]
        *responses, concurrent_history = await asyncio.gather(
            *(parent.request(*request) for _, request in batch), parent.get_history(child)
        )
        history = await parent.get_history(child)

        assert_totals_match_ledger(concurrent_history)
        assert_totals_match_ledger(history)
        for (name, _), response in zip(batch, responses, strict=True):
            if response.is_success:
                succeeded_operations.add(name)
            else:
                assert response.json()["errorCode"] == "insufficientBalance"

    assert succeeded_operations == {"award", "open", "void", "redeem", "refund"}
