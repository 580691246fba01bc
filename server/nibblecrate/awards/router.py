from http import HTTPStatus

from fastapi import APIRouter

from nibblecrate.awards import creation, updates
from nibblecrate.awards.schemas import AwardCreate, AwardRead, AwardUpdate
from nibblecrate.dependencies import CallerDep, CatalogDep, ClaimedSessionIdDep, ContextDep, PathId, SessionDep

router = APIRouter(prefix="/awards", tags=["awards"])


@router.post("", status_code=HTTPStatus.CREATED)
async def create_award(body: AwardCreate, session_id: ClaimedSessionIdDep, context: ContextDep) -> AwardRead:
    # The service checks the session in its own read and writes in one statement, which saves three round trips.
    async with context.database.autocommit_engine.connect() as connection:
        award = await creation.create_award(connection=connection, session_id=session_id, body=body)
    context.changed_child_ids.add_items(award.child_id)
    return award


@router.patch("/{id}")
async def update_award(
    award_id: PathId, body: AwardUpdate, caller: CallerDep, session: SessionDep, catalog: CatalogDep
) -> AwardRead:
    award = await updates.update_award(
        session=session, catalog=catalog, user_id=caller.user_id, award_id=award_id, body=body
    )
    return AwardRead.model_validate(award)
