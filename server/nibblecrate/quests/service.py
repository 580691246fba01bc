from collections.abc import Sequence
from datetime import date
from uuid import uuid4

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from nibblecrate.awards.models import Award
from nibblecrate.awards.rules import choose_trivia
from nibblecrate.catalog.cache import Catalog
from nibblecrate.catalog.models import Quest
from nibblecrate.children.models import Child
from nibblecrate.database import get_current_time
from nibblecrate.enums import AwardState, Rarity
from nibblecrate.quests.models import QuestCompletion


def build_quest_crate(*, catalog: Catalog, child: Child, quest: Quest, tasting_date: date) -> Award:
    """The crate is always common, because a rarity would have no amount to multiply."""
    badge = next(badge for badge in catalog.badges if badge.id == quest.quest_badge_id)
    return Award(
        id=uuid4(),
        child_id=child.id,
        badge_id=badge.id,
        base_amount=0,
        amount=0,
        currency=child.currency,
        currency_epoch=child.currency_epoch,
        rarity=Rarity.COMMON,
        trivia_shown=choose_trivia(trivia=badge.trivia),
        tasting_date=tasting_date,
        state=AwardState.SEALED,
        created_at=get_current_time(),
        revision=child.revision,
    )


async def grant_completed_quests(
    *, session: AsyncSession, catalog: Catalog, child: Child, quests: Sequence[Quest]
) -> None:
    """Grant a crate for each of `quests` that is complete, visible to `child`, and not yet granted.

    The caller holds the row lock on `child` and has incremented its revision, which the crates carry.
    """
    granted_quest_ids = set(
        await session.scalars(select(QuestCompletion.quest_id).where(QuestCompletion.child_id == child.id))
    )
    open_quests = [quest for quest in quests if quest.id not in granted_quest_ids]
    if not open_quests:
        return
    rows = await session.execute(
        select(Award.badge_id, func.max(Award.tasting_date).label("tasting_date"))
        .where(
            Award.child_id == child.id,
            Award.state == AwardState.OPENED,
            Award.badge_id.in_({badge_id for quest in open_quests for badge_id in quest.badge_ids}),
        )
        .group_by(Award.badge_id)
    )
    latest_tasting_dates = {row.badge_id: row.tasting_date for row in rows}
    hidden_quest_ids = catalog.exclusions.resolve_hidden_items(custom_foods=[], rules=child).hidden_quest_ids
    for quest in open_quests:
        if quest.id not in hidden_quest_ids and all(badge_id in latest_tasting_dates for badge_id in quest.badge_ids):
            tasting_date = max(latest_tasting_dates[badge_id] for badge_id in quest.badge_ids)
            crate = build_quest_crate(catalog=catalog, child=child, quest=quest, tasting_date=tasting_date)
            session.add(crate)
            session.add(QuestCompletion(child_id=child.id, quest_id=quest.id, completed_at=crate.created_at))
