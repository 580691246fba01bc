from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from nibblecrate.database import Base
from nibblecrate.enums import Allergen, BadgeKind, FoodCategory, MealType


class CatalogVersion(Base):
    """The only row changes with the built-in catalog, which tells each process that its cached copy is stale."""

    __tablename__ = "catalog_versions"

    id: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    version: Mapped[UUID]


class CatalogItem(Base):
    __abstract__ = True

    id: Mapped[str] = mapped_column(primary_key=True, sort_order=-1)
    sort_index: Mapped[int] = mapped_column(default=0)


class Food(CatalogItem):
    __tablename__ = "foods"

    name: Mapped[str]
    category: Mapped[FoodCategory]
    image_name: Mapped[str]
    aliases: Mapped[list[str]] = mapped_column(default=list)
    allergens: Mapped[list[Allergen]]
    # Excluding this food also excludes this allergen.
    represents_allergen: Mapped[Allergen | None]
    contains_food_ids: Mapped[list[str]]
    choking_note: Mapped[str | None]
    is_custom: Mapped[bool] = mapped_column(default=False)
    creator_family_id: Mapped[UUID | None] = mapped_column(ForeignKey("families.id", ondelete="SET NULL"), index=True)


class Badge(CatalogItem):
    __tablename__ = "badges"
    __table_args__ = (CheckConstraint("available_from <= available_to", name="window_is_ordered"),)

    name: Mapped[str]
    kind: Mapped[BadgeKind]
    food_id: Mapped[str | None] = mapped_column(ForeignKey("foods.id"), index=True)
    image_name: Mapped[str]
    trivia: Mapped[list[str]]

    # A limited badge's yearly window as MM-DD, and the operator's window that replaces it.
    window_start: Mapped[str | None]
    window_end: Mapped[str | None]
    available_from: Mapped[datetime | None]
    available_to: Mapped[datetime | None]

    # Custom badges only.
    creator_family_id: Mapped[UUID | None] = mapped_column(ForeignKey("families.id", ondelete="SET NULL"), index=True)
    share_code: Mapped[str | None] = mapped_column(unique=True)
    image_token: Mapped[UUID | None] = mapped_column(unique=True)
    image: Mapped[bytes | None] = mapped_column(deferred=True)


class Quest(CatalogItem):
    __tablename__ = "quests"

    name: Mapped[str]
    description: Mapped[str]
    badge_ids: Mapped[list[str]]
    # The foods of the badges in badge_ids.
    food_ids: Mapped[list[str]]
    quest_badge_id: Mapped[str] = mapped_column(ForeignKey("badges.id"))


class Recipe(CatalogItem):
    __tablename__ = "recipes"

    title: Mapped[str]
    url: Mapped[str]
    publisher: Mapped[str]
    food_id: Mapped[str] = mapped_column(ForeignKey("foods.id"))
    meal_type: Mapped[MealType]
    image_name: Mapped[str]
    ingredients: Mapped[list[str]]

    # Everything that the main food, the ingredients and the kind of dish contain.
    food_ids: Mapped[list[str]]
    allergens: Mapped[list[Allergen]]
    categories: Mapped[list[FoodCategory]]


class Diet(CatalogItem):
    __tablename__ = "diets"

    name: Mapped[str]
    excluded_food_ids: Mapped[list[str]]
    excluded_categories: Mapped[list[FoodCategory]]
    excluded_allergens: Mapped[list[Allergen]]
