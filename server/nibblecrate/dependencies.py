"""The dependencies that routers share. All are coroutines, because FastAPI runs a plain function in a thread."""

from collections.abc import AsyncIterator
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Path, Request, Response
from fastapi.requests import HTTPConnection
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy.ext.asyncio import AsyncSession

from nibblecrate.auth.sessions import Caller, decode_session_id, load_caller
from nibblecrate.catalog.cache import Catalog
from nibblecrate.context import AppContext

PathId = Annotated[UUID, Path(alias="id")]


async def get_context(connection: HTTPConnection) -> AppContext:
    context: AppContext = connection.app.state.context
    return context


ContextDep = Annotated[AppContext, Depends(get_context)]


async def get_session(request: Request) -> AsyncIterator[AsyncSession]:
    """Run the request in a transaction. A GET request reads one REPEATABLE READ snapshot."""
    database = (await get_context(request)).database
    create_session = database.snapshot_sessions if request.method == "GET" else database.sessions
    async with create_session() as session:
        yield session
        await session.commit()


# The function scope commits before the response is sent, so a failed commit is never acknowledged.
SessionDep = Annotated[AsyncSession, Depends(get_session, scope="function")]


async def get_claimed_session_id(
    request: Request, authorization: Annotated[HTTPAuthorizationCredentials, Depends(HTTPBearer())]
) -> UUID:
    """Check the token's signature and expiry. The session may have ended, so routes use `CallerDep` instead."""
    settings = (await get_context(request)).settings
    return decode_session_id(settings=settings, session_token=authorization.credentials)


ClaimedSessionIdDep = Annotated[UUID, Depends(get_claimed_session_id)]


async def get_caller(session_id: ClaimedSessionIdDep, session: SessionDep) -> Caller:
    return await load_caller(session=session, session_id=session_id)


CallerDep = Annotated[Caller, Depends(get_caller)]


async def get_client_host(request: Request) -> str:
    """Return the client's IP address. Behind a trusted proxy, uvicorn takes it from X-Forwarded-For."""
    return request.client.host if request.client else ""


ClientHostDep = Annotated[str, Depends(get_client_host)]


async def get_catalog(context: ContextDep, caller: CallerDep, session: SessionDep) -> Catalog:
    return await context.catalog_cache.get_catalog(session=session, version=caller.catalog_version)


CatalogDep = Annotated[Catalog, Depends(get_catalog)]


async def forbid_caching(response: Response) -> None:
    """Keep family data out of the phone's HTTP cache, which sign-out does not clear."""
    response.headers["Cache-Control"] = "no-store"
