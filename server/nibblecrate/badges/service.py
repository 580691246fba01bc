"""A family's catalog of custom badges."""

import asyncio
from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from nibblecrate.auth.sessions import Caller
from nibblecrate.badges.changes import begin_family_change
from nibblecrate.badges.foods import get_family_food
from nibblecrate.badges.images import create_badge_image
from nibblecrate.badges.models import FamilyBadge
from nibblecrate.badges.schemas import BadgeCreate
from nibblecrate.catalog.models import Badge
from nibblecrate.codes import CodeNotFoundError, generate_code, normalize_code
from nibblecrate.config import Settings
from nibblecrate.context import AppContext
from nibblecrate.database import count_rows
from nibblecrate.enums import BadgeKind
from nibblecrate.errors import ConflictError, ErrorCode, ForbiddenError, LimitExceededError, NotFoundError
from nibblecrate.rate_limits.service import UPLOADS_PER_ACCOUNT, commit_attempt, count_code_attempt

MAX_CUSTOM_BADGES_PER_FAMILY = 500
SHARE_CODE_LENGTH = 8


class AlreadyInCatalogError(ConflictError):
    error_code = ErrorCode.ALREADY_IN_CATALOG


async def is_in_family_catalog(*, session: AsyncSession, family_id: UUID, badge_id: str) -> bool:
    family_badge = await session.get(FamilyBadge, (family_id, badge_id))
    return family_badge is not None and not family_badge.is_removed


async def check_badge_limit(*, session: AsyncSession, family_id: UUID) -> None:
    badge_count = await count_rows(session, FamilyBadge.family_id == family_id, ~FamilyBadge.is_removed)
    if badge_count >= MAX_CUSTOM_BADGES_PER_FAMILY:
        raise LimitExceededError(limit_name="customBadges", limit=MAX_CUSTOM_BADGES_PER_FAMILY)


async def add_to_family_catalog(*, session: AsyncSession, family_id: UUID, badge: Badge) -> None:
    await check_badge_limit(session=session, family_id=family_id)
    await session.merge(FamilyBadge(family_id=family_id, badge_id=badge.id, is_removed=False))


async def generate_share_code(*, session: AsyncSession) -> str:
    while True:
        share_code = generate_code(SHARE_CODE_LENGTH)
        if not await count_rows(session, Badge.share_code == share_code):
            return share_code


async def create_badge(*, session: AsyncSession, context: AppContext, caller: Caller, body: BadgeCreate) -> Badge:
    food = await get_family_food(session=session, family_id=caller.family_id, food_id=body.food_id)
    await check_badge_limit(session=session, family_id=caller.family_id)
    await commit_attempt(session=session, settings=context.settings, limit=UPLOADS_PER_ACCOUNT, subject=caller.user_id)
    async with context.image_semaphore:
        image = await asyncio.to_thread(create_badge_image, await body.image.read())

    await begin_family_change(session=session, caller=caller)
    badge = Badge(
        id=str(uuid4()),
        name=body.name,
        kind=BadgeKind.CUSTOM,
        food_id=food.id,
        image_name=food.image_name,
        trivia=body.trivia,
        creator_family_id=caller.family_id,
        share_code=await generate_share_code(session=session),
        image_token=uuid4(),
        image=image,
    )
    session.add(badge)
    await add_to_family_catalog(session=session, family_id=caller.family_id, badge=badge)
    return badge


async def get_redeemable_badge(*, session: AsyncSession, family_id: UUID, share_code: str) -> Badge:
    """Return the badge of `share_code` unless the family holds it. Its row lock delays its creator's deletion."""
    badge = await session.scalar(
        select(Badge).where(Badge.share_code == share_code).with_for_update(read=True, key_share=True)
    )
    if badge is None:
        raise CodeNotFoundError("shareCode matches no shared badge")
    if await is_in_family_catalog(session=session, family_id=family_id, badge_id=badge.id):
        raise AlreadyInCatalogError(f"badge {badge.id} is already in the family's catalog")
    return badge


async def preview_badge(*, session: AsyncSession, settings: Settings, caller: Caller, typed_code: str) -> Badge:
    share_code = normalize_code(typed_code, length=SHARE_CODE_LENGTH)
    await count_code_attempt(session=session, settings=settings, user_id=caller.user_id)
    return await get_redeemable_badge(session=session, family_id=caller.family_id, share_code=share_code)


async def redeem_badge(*, session: AsyncSession, settings: Settings, caller: Caller, typed_code: str) -> Badge:
    share_code = normalize_code(typed_code, length=SHARE_CODE_LENGTH)
    await count_code_attempt(session=session, settings=settings, user_id=caller.user_id)
    await begin_family_change(session=session, caller=caller)
    badge = await get_redeemable_badge(session=session, family_id=caller.family_id, share_code=share_code)
    await add_to_family_catalog(session=session, family_id=caller.family_id, badge=badge)
    return badge


async def get_family_badge(*, session: AsyncSession, family_id: UUID, badge_id: str) -> tuple[FamilyBadge, Badge]:
    family_badge = await session.get(FamilyBadge, (family_id, badge_id))
    if family_badge is None:
        raise NotFoundError(f"custom badge {badge_id} is not in the family's catalog")
    return family_badge, await session.get_one(Badge, badge_id)


async def remove_badge(*, session: AsyncSession, caller: Caller, badge_id: str) -> None:
    children = await begin_family_change(session=session, caller=caller)
    family_badge, badge = await get_family_badge(session=session, family_id=caller.family_id, badge_id=badge_id)
    for child in children:
        if child.target_badge_id == badge_id:
            child.target_badge_id = None
    family_badge.is_removed = True
    # The creator no longer sees the badge, and so would have no way to stop sharing it later.
    if badge.creator_family_id == caller.family_id:
        badge.share_code = None


async def stop_sharing_badge(*, session: AsyncSession, caller: Caller, badge_id: str) -> None:
    await begin_family_change(session=session, caller=caller)
    _, badge = await get_family_badge(session=session, family_id=caller.family_id, badge_id=badge_id)
    if badge.creator_family_id != caller.family_id:
        raise ForbiddenError(f"only the creator of badge {badge_id} can stop sharing it")
    badge.share_code = None
