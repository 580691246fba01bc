from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from nibblecrate.accounts.pin import commit_pin_attempt
from nibblecrate.auth.sessions import Caller
from nibblecrate.children.access import find_stored_resource, get_child_resource
from nibblecrate.children.ledger import deduct_amount, require_current_epoch
from nibblecrate.children.models import Child
from nibblecrate.children.revisions import record_change
from nibblecrate.enums import ChildRole, RedemptionState
from nibblecrate.errors import ConflictError, ErrorCode
from nibblecrate.rewards.models import Redemption, Reward
from nibblecrate.rewards.schemas import RedemptionCreate
from nibblecrate.rewards.service import get_owned_reward


class CostChangedError(ConflictError):
    error_code = ErrorCode.COST_CHANGED


class RewardArchivedError(ConflictError):
    error_code = ErrorCode.REWARD_ARCHIVED


def charge_reward(*, child: Child, reward: Reward, redemption_id: UUID, expected_cost: int) -> Redemption:
    """Deduct the cost of `reward`, and return its unsaved redemption. The caller holds the row lock on `child`."""
    if reward.archived:
        raise RewardArchivedError(f"reward {reward.id} is archived")
    if reward.cost != expected_cost:
        raise CostChangedError(
            f"cost {reward.cost} differs from expectedCost {expected_cost}", details={"current_cost": reward.cost}
        )
    deduct_amount(child=child, amount=reward.cost)
    return Redemption(
        id=redemption_id,
        child_id=child.id,
        reward_id=reward.id,
        title=reward.title,
        image_name=reward.image_name,
        cost=reward.cost,
        currency=child.currency,
        currency_epoch=child.currency_epoch,
        state=RedemptionState.REDEEMED,
    )


async def create_redemption(*, session: AsyncSession, caller: Caller, body: RedemptionCreate) -> Redemption:
    """Redeem a reward with the caller's PIN. A repeated `body.id` returns the stored redemption."""
    _, reward = await get_owned_reward(session=session, user_id=caller.user_id, reward_id=body.reward_id, lock=False)
    if not await find_stored_resource(session=session, model=Redemption, resource_id=body.id, child_id=reward.child_id):
        await commit_pin_attempt(session=session, family_id=caller.family_id, pin=body.pin)

    # The PIN attempt commits, so the child is locked only after it, and everything is read again.
    access, reward = await get_owned_reward(session=session, user_id=caller.user_id, reward_id=reward.id, lock=True)
    if stored_redemption := await find_stored_resource(
        session=session, model=Redemption, resource_id=body.id, child_id=reward.child_id
    ):
        return stored_redemption
    redemption = charge_reward(
        child=access.child, reward=reward, redemption_id=body.id, expected_cost=body.expected_cost
    )
    session.add(redemption)
    await record_change(session=session, child=access.child, changed_entry=redemption)
    return redemption


async def refund_redemption(*, session: AsyncSession, user_id: UUID, redemption_id: UUID) -> Redemption:
    access, redemption = await get_child_resource(
        session=session,
        user_id=user_id,
        model=Redemption,
        resource_id=redemption_id,
        minimum_role=ChildRole.OWNER,
        lock=True,
    )
    if redemption.state is RedemptionState.REDEEMED:
        require_current_epoch(child=access.child, entry=redemption)
        redemption.state = RedemptionState.REFUNDED
        access.child.balance += redemption.cost
        await record_change(session=session, child=access.child, changed_entry=redemption)
    return redemption
