"""Each process's copy of the built-in catalog."""

import hashlib
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from functools import cached_property
from typing import TypeVar
from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession

from nibblecrate.catalog.exclusions import ExclusionGraph
from nibblecrate.catalog.models import Badge, CatalogItem, Diet, Food, Quest, Recipe
from nibblecrate.catalog.schemas import BadgeRead, CatalogRead
from nibblecrate.catalog.windows import get_earliest_local_date, get_window
from nibblecrate.database import get_current_time
from nibblecrate.enums import BadgeKind
from nibblecrate.schemas import build_schema

ItemT = TypeVar("ItemT", bound=CatalogItem)


@dataclass(frozen=True, kw_only=True)
class Catalog:
    """The built-in items, detached from any session. `local_date` selects the limited badges' windows."""

    version: UUID | None
    local_date: date
    foods: Sequence[Food]
    badges: Sequence[Badge]
    quests: Sequence[Quest]
    recipes: Sequence[Recipe]
    diets: Sequence[Diet]

    @cached_property
    def exclusions(self) -> ExclusionGraph:
        return ExclusionGraph(foods=self.foods, recipes=self.recipes, quests=self.quests)

    @cached_property
    def response_body(self) -> bytes:
        badges = [self._build_badge_read(badge) for badge in self.badges]
        return build_schema(CatalogRead, self, badges=badges).model_dump_json(by_alias=True).encode()

    @cached_property
    def etag(self) -> str:
        return f'"{hashlib.sha256(self.response_body).hexdigest()[:32]}"'

    def _build_badge_read(self, badge: Badge) -> BadgeRead:
        available_from, available_to = get_window(badge, local_date=self.local_date) or (None, None)
        return build_schema(BadgeRead, badge, image_url=None, available_from=available_from, available_to=available_to)


async def load_detached_items(
    session: AsyncSession, model: type[ItemT], *conditions: ColumnElement[bool]
) -> Sequence[ItemT]:
    items = (await session.scalars(select(model).where(*conditions).order_by(model.sort_index, model.id))).all()
    for item in items:
        session.expunge(item)
    return items


class CatalogCache:
    def __init__(self) -> None:
        self._catalog: Catalog | None = None

    async def get_catalog(self, *, session: AsyncSession, version: UUID | None) -> Catalog:
        """Return the catalog. It is loaded on the first call, and again when `version` or the date has changed."""
        local_date = get_earliest_local_date(get_current_time())
        if self._catalog is None or (self._catalog.version, self._catalog.local_date) != (version, local_date):
            self._catalog = Catalog(
                version=version,
                local_date=local_date,
                foods=await load_detached_items(session, Food, ~Food.is_custom),
                badges=await load_detached_items(session, Badge, Badge.kind != BadgeKind.CUSTOM),
                quests=await load_detached_items(session, Quest),
                recipes=await load_detached_items(session, Recipe),
                diets=await load_detached_items(session, Diet),
            )
        return self._catalog
