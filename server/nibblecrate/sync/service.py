"""The two reads of a pull. Each takes a bounded number of queries in one snapshot."""

from typing import Any

from sqlalchemy import Executable, any_, bindparam, select, union_all
from sqlalchemy.ext.asyncio import AsyncSession

from nibblecrate.accounts.service import read_user
from nibblecrate.auth.sessions import Caller
from nibblecrate.awards.models import Award
from nibblecrate.badges.foods import load_custom_foods
from nibblecrate.badges.reads import read_custom_badges
from nibblecrate.catalog.cache import Catalog
from nibblecrate.children.access import ChildAccess, list_child_accesses
from nibblecrate.children.models import Child, HistoryEntry
from nibblecrate.children.service import build_child_read, read_child
from nibblecrate.config import Settings
from nibblecrate.memberships.service import read_memberships
from nibblecrate.quests.models import QuestCompletion
from nibblecrate.rewards.models import Redemption, Reward
from nibblecrate.sync.schemas import HistoryPageRead, SyncRead

HISTORY_PAGE_SIZE = 500


def select_history_entries(model: type[HistoryEntry]) -> Executable:
    return (
        select(model.__table__)
        .where(
            model.child_id == bindparam("child_id"),
            model.revision > bindparam("after_revision"),
            model.revision <= bindparam("last_revision"),
        )
        .order_by(model.revision, model.created_at)
    )


SELECT_AWARDS = select_history_entries(Award)
SELECT_REDEMPTIONS = select_history_entries(Redemption)
SELECT_REWARDS = (
    select(Reward.__table__)
    .where(Reward.child_id == any_(bindparam("child_ids")))
    .order_by(Reward.created_at, Reward.id)
)
SELECT_QUEST_COMPLETIONS = (
    select(QuestCompletion.__table__)
    .where(QuestCompletion.child_id == any_(bindparam("child_ids")))
    .order_by(QuestCompletion.completed_at, QuestCompletion.quest_id)
)


async def read_rows(session: AsyncSession, statement: Executable, parameters: dict[str, Any]) -> list[dict[str, Any]]:
    """Read rows as dictionaries, which cost a fraction of ORM objects to create and to validate."""
    connection = await session.connection()
    result = await connection.execute(statement, parameters)
    column_names = list(result.keys())
    return [dict(zip(column_names, row, strict=True)) for row in result.all()]


async def read_sync(*, session: AsyncSession, settings: Settings, catalog: Catalog, caller: Caller) -> SyncRead:
    accesses = await list_child_accesses(session=session, user_id=caller.user_id)
    child_ids = [access.child.id for access in accesses]
    family_ids = {caller.family_id, *(access.child.family_id for access in accesses)}
    custom_foods = await load_custom_foods(session=session, family_ids=family_ids)
    return SyncRead(
        user=await read_user(session=session, user_id=caller.user_id),
        catalog_etag=catalog.etag,
        children=[build_child_read(catalog=catalog, custom_foods=custom_foods, access=access) for access in accesses],
        rewards=await read_rows(session, SELECT_REWARDS, {"child_ids": child_ids}),
        memberships=await read_memberships(session=session, accesses=accesses),
        custom_badges=await read_custom_badges(
            session=session, settings=settings, caller=caller, family_ids=family_ids
        ),
        custom_foods=list({food.id: food for foods in custom_foods.values() for food in foods}.values()),
        quest_completions=await read_rows(session, SELECT_QUEST_COMPLETIONS, {"child_ids": child_ids}),
    )


async def find_page_end(*, session: AsyncSession, child: Child, after_revision: int) -> int:
    """Return the last revision of the page that follows `after_revision`."""
    # Most revisions change one row at most, so an incremental pull fits in a page without a query to count its rows.
    if child.revision - after_revision < HISTORY_PAGE_SIZE:
        return child.revision
    revisions = union_all(
        *(
            select(model.revision)
            .where(model.child_id == child.id, model.revision > after_revision)
            .order_by(model.revision)
            .limit(HISTORY_PAGE_SIZE)
            for model in (Award, Redemption)
        )
    )
    page_end: int | None = await session.scalar(revisions.order_by("revision").offset(HISTORY_PAGE_SIZE - 1).limit(1))
    return child.revision if page_end is None else page_end


async def read_history_page(
    *, session: AsyncSession, catalog: Catalog, access: ChildAccess, after_revision: int
) -> HistoryPageRead:
    """A page holds every row of each of its revisions, so it can exceed `HISTORY_PAGE_SIZE`."""
    child = access.child
    last_revision = await find_page_end(session=session, child=child, after_revision=after_revision)
    has_more = last_revision < child.revision
    parameters = {"child_id": child.id, "after_revision": after_revision, "last_revision": last_revision}
    return HistoryPageRead(
        awards=await read_rows(session, SELECT_AWARDS, parameters),
        redemptions=await read_rows(session, SELECT_REDEMPTIONS, parameters),
        revision=last_revision,
        has_more=has_more,
        child=None if has_more else await read_child(session=session, catalog=catalog, access=access),
    )
