"""What happens to custom badges and foods when an account is deleted."""

from uuid import UUID

from sqlalchemy import Select, delete, exists, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from nibblecrate.badges.models import FamilyBadge
from nibblecrate.catalog.models import Badge, Food
from nibblecrate.enums import BadgeKind


def select_holder_family_ids(creator_family_id: UUID) -> Select[UUID]:
    return select(FamilyBadge.family_id).join(Badge).where(Badge.creator_family_id == creator_family_id)


async def withdraw_created_badges(*, session: AsyncSession, family_id: UUID) -> None:
    """Delete the images and codes of the family's badges. Other families keep them, with the food's artwork."""
    await session.execute(
        update(Badge).where(Badge.creator_family_id == family_id).values(share_code=None, image_token=None, image=None)
    )


async def delete_orphaned_items(*, session: AsyncSession) -> None:
    """Delete the custom badges and foods whose creator is deleted and that no remaining family ever added."""
    await session.execute(
        delete(Badge).where(
            Badge.kind == BadgeKind.CUSTOM,
            Badge.creator_family_id.is_(None),
            ~exists().where(FamilyBadge.badge_id == Badge.id),
        )
    )
    await session.execute(
        delete(Food).where(Food.is_custom, Food.creator_family_id.is_(None), ~exists().where(Badge.food_id == Food.id))
    )
