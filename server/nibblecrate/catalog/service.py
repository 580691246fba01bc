from uuid import uuid4

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from nibblecrate.catalog.models import Badge, CatalogVersion, Food
from nibblecrate.catalog.windows import Window
from nibblecrate.errors import ErrorCode, InvalidFieldError, NotFoundError
from nibblecrate.live.events import publish_catalog_change


class BadgeUnavailableError(InvalidFieldError):
    error_code = ErrorCode.BADGE_UNAVAILABLE


async def record_catalog_change(*, session: AsyncSession) -> None:
    """Invalidate every process's cached catalog, and have every connected app pull."""
    version = uuid4()
    await session.execute(
        insert(CatalogVersion)
        .values(id=1, version=version)
        .on_conflict_do_update(index_elements=[CatalogVersion.id], set_={"version": version})
    )
    await publish_catalog_change(session=session)


async def set_badge_window(*, session: AsyncSession, badge_id: str, window: Window | None) -> None:
    """Replace the yearly window of a limited badge with `window`, or restore it when `window` is None."""
    badge = await session.get(Badge, badge_id)
    if badge is None or badge.window_start is None:
        raise NotFoundError(f"limited badge {badge_id} does not exist")
    if window and window.available_to < window.available_from:
        raise InvalidFieldError(field="available_to", message="must not be before available_from")
    await record_catalog_change(session=session)
    badge.available_from, badge.available_to = window or (None, None)


async def validate_food_ids(
    *, session: AsyncSession, field: str, food_ids: set[str], allow_custom: bool = True
) -> None:
    """Raise an error for `field` unless each of `food_ids` names a food."""
    if not food_ids:
        return
    statement = select(Food.id).where(Food.id.in_(food_ids))
    known_food_ids = await session.scalars(statement if allow_custom else statement.where(~Food.is_custom))
    if unknown_food_ids := food_ids.difference(known_food_ids):
        raise InvalidFieldError(field=field, message=f"unknown foods: {', '.join(sorted(unknown_food_ids))}")
