"""Session tokens: JWTs that name a row of `user_sessions`."""

from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID, uuid4

import jwt
from sqlalchemy import bindparam, delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from nibblecrate.accounts.models import Family
from nibblecrate.auth.models import UserSession
from nibblecrate.catalog.models import CatalogVersion
from nibblecrate.config import Settings
from nibblecrate.database import get_current_time
from nibblecrate.errors import UnauthenticatedError
from nibblecrate.live.events import EventType, publish_event

SESSION_LIFETIME = timedelta(days=365)
JWT_ALGORITHM = "HS256"

# Nearly every request runs this statement, so it also reads the catalog's version, which saves a round trip.
SELECT_CALLER = (
    select(UserSession.user_id, Family.id, select(CatalogVersion.version).scalar_subquery())
    .join(Family, Family.owner_user_id == UserSession.user_id)
    .where(UserSession.id == bindparam("session_id"))
)


class SessionEndedError(UnauthenticatedError):
    def __init__(self) -> None:
        super().__init__("the session has ended")


@dataclass(frozen=True, kw_only=True)
class Caller:
    user_id: UUID
    family_id: UUID
    session_id: UUID
    catalog_version: UUID | None


def get_signing_key(settings: Settings) -> jwt.Key:
    return jwt.Key.from_secret(settings.secret_key.get_secret_value(), JWT_ALGORITHM)


def issue_session_token(*, session: AsyncSession, settings: Settings, user_id: UUID) -> str:
    user_session = UserSession(id=uuid4(), user_id=user_id, expires_at=get_current_time() + SESSION_LIFETIME)
    session.add(user_session)
    claims = {"sid": str(user_session.id), "exp": user_session.expires_at}
    return jwt.encode(claims, get_signing_key(settings), JWT_ALGORITHM)


def decode_session_id(*, settings: Settings, session_token: str) -> UUID:
    try:
        claims = jwt.decode(
            session_token, get_signing_key(settings), [JWT_ALGORITHM], options={"require": ["sid", "exp"]}
        )
    except jwt.InvalidTokenError as error:
        raise UnauthenticatedError("the session token is invalid or expired") from error
    return UUID(claims["sid"])


async def load_caller(*, session: AsyncSession, session_id: UUID) -> Caller:
    row = (await session.execute(SELECT_CALLER, {"session_id": session_id})).one_or_none()
    if row is None:
        raise SessionEndedError
    user_id, family_id, catalog_version = row
    return Caller(user_id=user_id, family_id=family_id, session_id=session_id, catalog_version=catalog_version)


async def end_session(*, session: AsyncSession, session_id: UUID) -> None:
    await session.execute(delete(UserSession).where(UserSession.id == session_id))
    await publish_event(session=session, event_type=EventType.SESSION_ENDED, recipient_ids=[session_id])
