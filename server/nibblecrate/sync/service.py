"""The two reads of a pull. Each takes a fixed number of queries in one snapshot."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, select, union_all
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from nibblecrate.accounts.service import read_user
from nibblecrate.auth.sessions import Caller
from nibblecrate.awards.models import Award
from nibblecrate.badges.foods import load_custom_foods
from nibblecrate.badges.reads import read_custom_badges
from nibblecrate.catalog.cache import Catalog
from nibblecrate.children.access import ChildAccess, list_child_accesses
from nibblecrate.children.models import HistoryEntry
from nibblecrate.children.service import read_child, read_children
from nibblecrate.config import Settings
from nibblecrate.database import Base
from nibblecrate.memberships.service import read_memberships
from nibblecrate.quests.models import QuestCompletion
from nibblecrate.rewards.models import Redemption, Reward
from nibblecrate.sync.schemas import HistoryPageRead, SyncRead

HISTORY_PAGE_SIZE = 500


async def read_rows(
    session: AsyncSession,
    model: type[Base],
    *conditions: ColumnElement[bool],
    order_by: Sequence[InstrumentedAttribute[Any]],
) -> list[dict[str, Any]]:
    """Read rows as dictionaries, which cost a fraction of ORM objects to create and to validate."""
    result = await session.execute(select(model.__table__).where(*conditions).order_by(*order_by))
    column_names = list(result.keys())
    return [dict(zip(column_names, row, strict=True)) for row in result]


async def read_sync(*, session: AsyncSession, settings: Settings, catalog: Catalog, caller: Caller) -> SyncRead:
    accesses = await list_child_accesses(session=session, user_id=caller.user_id)
    child_ids = [access.child.id for access in accesses]
    family_ids = {caller.family_id, *(access.child.family_id for access in accesses)}
    custom_foods = await load_custom_foods(session=session, family_ids=family_ids)
    return SyncRead(
        user=await read_user(session=session, user_id=caller.user_id),
        catalog_etag=catalog.etag,
        children=await read_children(session=session, catalog=catalog, custom_foods=custom_foods, accesses=accesses),
        rewards=await read_rows(
            session, Reward, Reward.child_id.in_(child_ids), order_by=[Reward.created_at, Reward.id]
        ),
        memberships=await read_memberships(session=session, accesses=accesses),
        custom_badges=await read_custom_badges(
            session=session, settings=settings, caller=caller, family_ids=family_ids
        ),
        custom_foods=list({food.id: food for foods in custom_foods.values() for food in foods}.values()),
        quest_completions=await read_rows(
            session,
            QuestCompletion,
            QuestCompletion.child_id.in_(child_ids),
            order_by=[QuestCompletion.completed_at, QuestCompletion.quest_id],
        ),
    )


async def find_page_end(*, session: AsyncSession, child_id: UUID, after_revision: int) -> int | None:
    """Return the revision of the last row of a full page, or None when fewer rows follow `after_revision`."""
    revisions = union_all(
        *(
            select(model.revision)
            .where(model.child_id == child_id, model.revision > after_revision)
            .order_by(model.revision)
            .limit(HISTORY_PAGE_SIZE)
            for model in (Award, Redemption)
        )
    )
    page_end: int | None = await session.scalar(revisions.order_by("revision").offset(HISTORY_PAGE_SIZE - 1).limit(1))
    return page_end


async def read_history_page(
    *, session: AsyncSession, catalog: Catalog, access: ChildAccess, after_revision: int
) -> HistoryPageRead:
    """A page holds every row of its last revision, so it can exceed `HISTORY_PAGE_SIZE`."""
    child = access.child
    page_end = await find_page_end(session=session, child_id=child.id, after_revision=after_revision)
    last_revision = child.revision if page_end is None else page_end
    has_more = last_revision < child.revision

    async def read_entries(model: type[HistoryEntry]) -> list[dict[str, Any]]:
        is_in_page = (model.revision > after_revision) & (model.revision <= last_revision)
        return await read_rows(
            session, model, model.child_id == child.id, is_in_page, order_by=[model.revision, model.created_at]
        )

    return HistoryPageRead(
        awards=await read_entries(Award),
        redemptions=await read_entries(Redemption),
        revision=last_revision,
        has_more=has_more,
        child=None if has_more else await read_child(session=session, catalog=catalog, access=access),
    )
