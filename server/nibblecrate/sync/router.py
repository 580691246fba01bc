from typing import Annotated

from fastapi import APIRouter, Depends, Query

from nibblecrate.children.dependencies import ChildAccessDep
from nibblecrate.dependencies import CallerDep, CatalogDep, ContextDep, SessionDep, forbid_caching
from nibblecrate.sync import service
from nibblecrate.sync.schemas import HistoryPageRead, SyncRead

MAX_REVISION = 2**31 - 1

router = APIRouter(tags=["sync"], dependencies=[Depends(forbid_caching)])


@router.get("/sync")
async def get_sync(caller: CallerDep, session: SessionDep, context: ContextDep, catalog: CatalogDep) -> SyncRead:
    """Returns everything that the caller can see, except the built-in catalog and the children's history."""
    return await service.read_sync(session=session, settings=context.settings, catalog=catalog, caller=caller)


@router.get("/children/{id}/history")
async def get_history_page(
    access: ChildAccessDep,
    session: SessionDep,
    catalog: CatalogDep,
    after_revision: Annotated[int, Query(alias="afterRevision", ge=0, le=MAX_REVISION)] = 0,
) -> HistoryPageRead:
    """Returns the awards and redemptions that changed after `afterRevision`, in revision order."""
    return await service.read_history_page(
        session=session, catalog=catalog, access=access, after_revision=after_revision
    )
