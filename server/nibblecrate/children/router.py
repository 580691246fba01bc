from http import HTTPStatus

from fastapi import APIRouter

from nibblecrate.children import service, updates
from nibblecrate.children.dependencies import ChildAccessDep
from nibblecrate.children.schemas import ChildCreate, ChildRead, ChildUpdate, ExclusionRules, HiddenItemsRead
from nibblecrate.dependencies import CallerDep, CatalogDep, SessionDep

router = APIRouter(prefix="/children", tags=["children"])


@router.post("", status_code=HTTPStatus.CREATED)
async def create_child(body: ChildCreate, caller: CallerDep, session: SessionDep, catalog: CatalogDep) -> ChildRead:
    access = await service.create_child(session=session, caller=caller, body=body)
    return await service.read_child(session=session, catalog=catalog, access=access)


@router.patch("/{id}")
async def update_child(
    body: ChildUpdate, access: ChildAccessDep, session: SessionDep, catalog: CatalogDep
) -> ChildRead:
    await updates.update_child(session=session, catalog=catalog, access=access, body=body)
    return await service.read_child(session=session, catalog=catalog, access=access)


@router.delete("/{id}", status_code=HTTPStatus.NO_CONTENT)
async def delete_child(access: ChildAccessDep, session: SessionDep) -> None:
    await service.delete_child(session=session, access=access)


@router.post("/{id}/exclusions/preview")
async def preview_exclusions(
    body: ExclusionRules, access: ChildAccessDep, session: SessionDep, catalog: CatalogDep
) -> HiddenItemsRead:
    """Returns what the rules would hide, and stores nothing."""
    return await service.find_hidden_items(
        session=session, catalog=catalog, family_id=access.child.family_id, rules=body
    )
