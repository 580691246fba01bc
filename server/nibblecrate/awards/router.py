from http import HTTPStatus

from fastapi import APIRouter

from nibblecrate.awards import creation, updates
from nibblecrate.awards.schemas import AwardCreate, AwardRead, AwardUpdate
from nibblecrate.dependencies import CallerDep, CatalogDep, PathId, SessionDep

router = APIRouter(prefix="/awards", tags=["awards"])


@router.post("", status_code=HTTPStatus.CREATED)
async def create_award(body: AwardCreate, caller: CallerDep, session: SessionDep) -> AwardRead:
    return await creation.create_award(session=session, user_id=caller.user_id, body=body)


@router.patch("/{id}")
async def update_award(
    award_id: PathId, body: AwardUpdate, caller: CallerDep, session: SessionDep, catalog: CatalogDep
) -> AwardRead:
    award = await updates.update_award(
        session=session, catalog=catalog, user_id=caller.user_id, award_id=award_id, body=body
    )
    return AwardRead.model_validate(award)
