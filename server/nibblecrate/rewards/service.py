from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from nibblecrate.children.access import ChildAccess, find_stored_resource, get_child_access, get_child_resource
from nibblecrate.children.currency import convert_rounding_up
from nibblecrate.children.models import Child
from nibblecrate.children.revisions import record_change
from nibblecrate.database import count_rows
from nibblecrate.enums import ChildRole, Currency
from nibblecrate.errors import LimitExceededError
from nibblecrate.rewards.models import Reward
from nibblecrate.rewards.schemas import MAX_COST, RewardCreate, RewardUpdate

MAX_REWARDS_PER_CHILD = 200


async def create_reward(*, session: AsyncSession, user_id: UUID, body: RewardCreate) -> Reward:
    """Create a reward. A repeated `body.id` returns the stored reward."""
    access = await get_child_access(
        session=session, user_id=user_id, child_id=body.child_id, minimum_role=ChildRole.OWNER, lock=True
    )
    if stored_reward := await find_stored_resource(
        session=session, model=Reward, resource_id=body.id, child_id=body.child_id
    ):
        return stored_reward
    if await count_rows(session, Reward.child_id == body.child_id) >= MAX_REWARDS_PER_CHILD:
        raise LimitExceededError(limit_name="rewards", limit=MAX_REWARDS_PER_CHILD)
    reward = Reward(**body.model_dump())
    session.add(reward)
    await record_change(session=session, child=access.child)
    return reward


async def get_owned_reward(
    *, session: AsyncSession, user_id: UUID, reward_id: UUID, lock: bool
) -> tuple[ChildAccess, Reward]:
    return await get_child_resource(
        session=session, user_id=user_id, model=Reward, resource_id=reward_id, minimum_role=ChildRole.OWNER, lock=lock
    )


async def update_reward(*, session: AsyncSession, user_id: UUID, reward_id: UUID, body: RewardUpdate) -> Reward:
    access, reward = await get_owned_reward(session=session, user_id=user_id, reward_id=reward_id, lock=True)
    for name, value in body.model_dump(exclude_unset=True).items():
        setattr(reward, name, value)
    await record_change(session=session, child=access.child)
    return reward


async def convert_reward_costs(*, session: AsyncSession, child: Child, currency: Currency) -> None:
    """Convert the costs from `child.currency` to `currency`. The caller holds the row lock on `child`."""
    for reward in await session.scalars(select(Reward).where(Reward.child_id == child.id)):
        reward.cost = min(convert_rounding_up(reward.cost, source=child.currency, target=currency), MAX_COST)
