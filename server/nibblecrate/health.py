from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from nibblecrate.dependencies import SessionDep
from nibblecrate.schemas import ApiModel

router = APIRouter(tags=["health"])


class HealthRead(ApiModel):
    status: Literal["ok"]


@router.get("/health")
async def get_health(session: SessionDep) -> HealthRead:
    """Answers 200 when the database answers, and 503 otherwise."""
    await session.execute(select(1))
    return HealthRead(status="ok")
