from collections.abc import Sequence
from datetime import date
from uuid import uuid4

from sqlalchemy import any_, bindparam, exists, func, select, true
from sqlalchemy.ext.asyncio import AsyncSession

from nibblecrate.awards.models import Award
from nibblecrate.awards.rules import choose_trivia
from nibblecrate.catalog.cache import Catalog
from nibblecrate.catalog.models import Quest
from nibblecrate.children.models import Child
from nibblecrate.database import get_current_time
from nibblecrate.enums import AwardState, Rarity
from nibblecrate.quests.models import QuestCompletion

# One row for each badge of the quests that the child has not been granted.
QUEST_BADGES = (
    select(Quest.id.label("quest_id"), func.unnest(Quest.badge_ids).label("badge_id"))
    .where(
        Quest.id == any_(bindparam("quest_ids")),
        ~exists().where(QuestCompletion.child_id == bindparam("child_id"), QuestCompletion.quest_id == Quest.id),
    )
    .subquery()
)
# Reads one index entry for each badge, however long the child's history is.
LATEST_OPENED_AWARD = (
    select(Award.tasting_date)
    .where(
        Award.badge_id == QUEST_BADGES.c.badge_id,
        Award.child_id == bindparam("child_id"),
        Award.state == AwardState.OPENED,
    )
    .order_by(Award.tasting_date.desc())
    .limit(1)
    .lateral()
)
SELECT_COMPLETED_QUESTS = (
    select(QUEST_BADGES.c.quest_id, func.max(LATEST_OPENED_AWARD.c.tasting_date).label("tasting_date"))
    .outerjoin_from(QUEST_BADGES, LATEST_OPENED_AWARD, true())
    .group_by(QUEST_BADGES.c.quest_id)
    .having(func.every(LATEST_OPENED_AWARD.c.tasting_date.is_not(None)))
)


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
    if not quests:
        return
    parameters = {"child_id": child.id, "quest_ids": [quest.id for quest in quests]}
    rows = await session.execute(SELECT_COMPLETED_QUESTS, parameters)
    tasting_dates = {row.quest_id: row.tasting_date for row in rows}
    if not tasting_dates:
        return
    hidden_quest_ids = catalog.exclusions.resolve_hidden_items(custom_foods=[], rules=child).hidden_quest_ids
    for quest in quests:
        if quest.id in tasting_dates and quest.id not in hidden_quest_ids:
            crate = build_quest_crate(catalog=catalog, child=child, quest=quest, tasting_date=tasting_dates[quest.id])
            session.add(crate)
            session.add(QuestCompletion(child_id=child.id, quest_id=quest.id, completed_at=crate.created_at))
