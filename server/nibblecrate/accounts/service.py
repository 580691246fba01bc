from uuid import UUID

from sqlalchemy import bindparam, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from nibblecrate.accounts.models import Family, User
from nibblecrate.accounts.schemas import UserRead
from nibblecrate.children.access import is_visible_to
from nibblecrate.children.revisions import record_change_to_children
from nibblecrate.enums import Provider
from nibblecrate.errors import UnauthenticatedError

SELECT_USER = (
    select(User.__table__, Family.id.label("family_id"), Family.parent_pin_hash.is_not(None).label("has_pin"))
    .join(Family)
    .where(User.id == bindparam("user_id"))
)


async def create_account(*, session: AsyncSession, email: str | None, display_name: str, provider: Provider) -> UUID:
    """Create a user with their family, and return the user's id."""
    user = User(email=email, display_name=display_name, provider=provider)
    session.add(user)
    await session.flush()
    session.add(Family(owner_user_id=user.id))
    return user.id


async def read_user(*, session: AsyncSession, user_id: UUID) -> UserRead:
    result = await session.execute(SELECT_USER, {"user_id": user_id})
    row = result.mappings().one_or_none()
    if row is None:
        raise UnauthenticatedError(f"user {user_id} was deleted")
    return UserRead.model_validate(row)


async def lock_family(*, session: AsyncSession, family_id: UUID) -> Family:
    """Lock the caller's family, which guards its PIN counter and its limits. Lock it before any child."""
    family = await session.get(Family, family_id, with_for_update={"key_share": True}, populate_existing=True)
    if family is None:
        raise UnauthenticatedError(f"family {family_id} was deleted")
    return family


async def rename_user(*, session: AsyncSession, user_id: UUID, display_name: str) -> UserRead:
    await record_change_to_children(session=session, condition=is_visible_to(user_id))
    await session.execute(update(User).where(User.id == user_id).values(display_name=display_name))
    return await read_user(session=session, user_id=user_id)
