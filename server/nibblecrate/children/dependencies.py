"""The caller's access to the child that a route's path names."""

from typing import Annotated

from fastapi import Depends, Request

from nibblecrate.children.access import ChildAccess, get_child_access
from nibblecrate.dependencies import CallerDep, PathId, SessionDep
from nibblecrate.enums import ChildRole


async def resolve_child_access(
    child_id: PathId, request: Request, caller: CallerDep, session: SessionDep
) -> ChildAccess:
    return await get_child_access(
        session=session,
        user_id=caller.user_id,
        child_id=child_id,
        minimum_role=ChildRole.CARER,
        lock=request.method != "GET",
    )


ChildAccessDep = Annotated[ChildAccess, Depends(resolve_child_access)]
