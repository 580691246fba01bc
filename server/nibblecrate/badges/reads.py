"""Custom badges as one caller sees them."""

from uuid import UUID

from sqlalchemy import any_, bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from nibblecrate.auth.sessions import Caller
from nibblecrate.badges.models import FamilyBadge
from nibblecrate.badges.schemas import BadgePreviewRead, CustomBadgeRead
from nibblecrate.catalog.models import Badge, Food
from nibblecrate.catalog.schemas import FoodRead
from nibblecrate.config import Settings
from nibblecrate.errors import NotFoundError
from nibblecrate.links.urls import build_badge_url
from nibblecrate.schemas import build_schema

IMAGE_PATH = "/badge-images/{token}"

SELECT_FAMILY_BADGES = (
    select(Badge, FamilyBadge.family_id, FamilyBadge.is_removed)
    .join(FamilyBadge)
    .where(FamilyBadge.family_id == any_(bindparam("family_ids")))
    .order_by(FamilyBadge.created_at, Badge.id)
)


def build_badge_read(
    *, settings: Settings, caller: Caller, badge: Badge, catalog_family_ids: list[UUID]
) -> CustomBadgeRead:
    share_code = badge.share_code if caller.family_id in catalog_family_ids else None
    return build_schema(
        CustomBadgeRead,
        badge,
        image_url=IMAGE_PATH.format(token=badge.image_token) if badge.image_token else None,
        share_code=share_code,
        share_url=build_badge_url(public_url=settings.public_url, code=share_code) if share_code else None,
        catalog_family_ids=catalog_family_ids,
    )


async def read_badge_preview(
    *, session: AsyncSession, settings: Settings, caller: Caller, badge: Badge
) -> BadgePreviewRead:
    return BadgePreviewRead(
        badge=build_badge_read(settings=settings, caller=caller, badge=badge, catalog_family_ids=[]),
        food=FoodRead.model_validate(await session.get_one(Food, badge.food_id)),
    )


async def read_custom_badges(
    *, session: AsyncSession, settings: Settings, caller: Caller, family_ids: set[UUID]
) -> list[CustomBadgeRead]:
    """Return the badges that the families hold, and those that they once held, which their history may name."""
    rows = await session.execute(SELECT_FAMILY_BADGES, {"family_ids": list(family_ids)})
    holder_ids_by_badge: dict[Badge, list[UUID]] = {}
    for badge, family_id, is_removed in rows:
        holder_ids = holder_ids_by_badge.setdefault(badge, [])
        if not is_removed:
            holder_ids.append(family_id)
    return [
        build_badge_read(settings=settings, caller=caller, badge=badge, catalog_family_ids=holder_ids)
        for badge, holder_ids in holder_ids_by_badge.items()
    ]


async def read_badge_image(*, session: AsyncSession, token: UUID) -> bytes:
    image = await session.scalar(select(Badge.image).where(Badge.image_token == token))
    if image is None:
        raise NotFoundError("token matches no badge image")
    return image
