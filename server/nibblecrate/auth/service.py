"""Finds or creates the account of a verified identity."""

from uuid import UUID

from sqlalchemy import ColumnElement, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from nibblecrate.accounts.models import Family, User
from nibblecrate.accounts.service import create_account, read_user
from nibblecrate.auth.models import Identity
from nibblecrate.auth.providers.identity import VerifiedIdentity
from nibblecrate.auth.schemas import SessionRead
from nibblecrate.auth.sessions import issue_session_token
from nibblecrate.config import Settings
from nibblecrate.schemas import MAX_DISPLAY_NAME_LENGTH

DEFAULT_DISPLAY_NAME = "Parent"


def choose_display_name(*, provider_name: str | None, email: str | None) -> str:
    local_part, _, _ = (email or "").partition("@")
    display_name = (provider_name or "").strip() or local_part.capitalize() or DEFAULT_DISPLAY_NAME
    return display_name[:MAX_DISPLAY_NAME_LENGTH]


async def find_identity(session: AsyncSession, *conditions: ColumnElement[bool]) -> Identity | None:
    """Return the oldest matching identity. The lock on its family waits for an account deletion in progress."""
    result = await session.scalars(
        select(Identity)
        .join(Family, Family.owner_user_id == Identity.user_id)
        .where(*conditions)
        .order_by(Identity.created_at)
        .with_for_update(of=Family, key_share=True)
    )
    return result.first()


async def find_user_id(*, session: AsyncSession, proved_email: str | None) -> UUID | None:
    if proved_email is None:
        return None
    identity = await find_identity(session, Identity.proved_email == proved_email)
    return identity.user_id if identity else None


async def resolve_user_id(*, session: AsyncSession, verified_identity: VerifiedIdentity) -> UUID:
    """Return the identity's user. A new identity joins an account only when both have proved the same address."""
    provider, subject = verified_identity.provider, verified_identity.subject
    email = (verified_identity.email or "").strip().lower() or None
    proved_email = email if verified_identity.is_email_proved else None

    # No row exists to lock at a first sign-in, and two simultaneous ones must create one account.
    await session.execute(select(func.pg_advisory_xact_lock(func.hashtext(proved_email or subject))))
    identity = await find_identity(session, Identity.provider == provider, Identity.subject == subject)
    if identity is None:
        user_id = await find_user_id(session=session, proved_email=proved_email)
        if user_id is None:
            display_name = choose_display_name(provider_name=verified_identity.display_name, email=email)
            user_id = await create_account(session=session, email=email, display_name=display_name, provider=provider)
        identity = Identity(provider=provider, subject=subject, user_id=user_id)
        session.add(identity)

    if verified_identity.apple_refresh_token is not None:
        identity.apple_refresh_token = verified_identity.apple_refresh_token
    # An address can change at its provider, and the old one may then pass to someone else.
    if email is not None:
        identity.proved_email = proved_email
        await session.execute(
            update(User).where(User.id == identity.user_id, User.provider == provider).values(email=email)
        )
    return identity.user_id


async def sign_in(*, session: AsyncSession, settings: Settings, verified_identity: VerifiedIdentity) -> SessionRead:
    user_id = await resolve_user_id(session=session, verified_identity=verified_identity)
    return SessionRead(
        session_token=issue_session_token(session=session, settings=settings, user_id=user_id),
        user=await read_user(session=session, user_id=user_id),
    )
