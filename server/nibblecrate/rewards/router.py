from http import HTTPStatus

from fastapi import APIRouter

from nibblecrate.dependencies import CallerDep, PathId, SessionDep
from nibblecrate.rewards import redemptions, service
from nibblecrate.rewards.schemas import (
    RedemptionCreate,
    RedemptionRead,
    RedemptionUpdate,
    RewardCreate,
    RewardRead,
    RewardUpdate,
)

router = APIRouter(tags=["rewards"])


@router.post("/rewards", status_code=HTTPStatus.CREATED)
async def create_reward(body: RewardCreate, caller: CallerDep, session: SessionDep) -> RewardRead:
    reward = await service.create_reward(session=session, user_id=caller.user_id, body=body)
    return RewardRead.model_validate(reward)


@router.patch("/rewards/{id}")
async def update_reward(reward_id: PathId, body: RewardUpdate, caller: CallerDep, session: SessionDep) -> RewardRead:
    reward = await service.update_reward(session=session, user_id=caller.user_id, reward_id=reward_id, body=body)
    return RewardRead.model_validate(reward)


@router.post("/redemptions", status_code=HTTPStatus.CREATED)
async def create_redemption(body: RedemptionCreate, caller: CallerDep, session: SessionDep) -> RedemptionRead:
    redemption = await redemptions.create_redemption(session=session, caller=caller, body=body)
    return RedemptionRead.model_validate(redemption)


@router.patch("/redemptions/{id}")
async def refund_redemption(
    redemption_id: PathId, _body: RedemptionUpdate, caller: CallerDep, session: SessionDep
) -> RedemptionRead:
    redemption = await redemptions.refund_redemption(
        session=session, user_id=caller.user_id, redemption_id=redemption_id
    )
    return RedemptionRead.model_validate(redemption)
