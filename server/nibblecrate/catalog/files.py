"""The format of the catalog's data files."""

from importlib.resources import files
from typing import Annotated, TypeVar

from pydantic import Field, StringConstraints, TypeAdapter

from nibblecrate.enums import Allergen, BadgeKind, FoodCategory, MealType
from nibblecrate.schemas import ApiModel, CatalogId

ContentT = TypeVar("ContentT")
MonthDay = Annotated[str, StringConstraints(pattern=r"^\d\d-\d\d$")]
Trivia = Annotated[list[str], Field(min_length=1, max_length=5)]


class FoodEntry(ApiModel):
    id: CatalogId
    name: str
    aliases: list[str]
    allergens: list[Allergen]
    represents_allergen: Allergen | None = None
    contains_food_ids: list[CatalogId]
    choking_note: str | None = None
    badge_name: str
    trivia: Trivia


class BadgeEntry(ApiModel):
    id: CatalogId
    name: str
    kind: BadgeKind = BadgeKind.FOOD
    food_id: CatalogId | None = None
    trivia: Trivia
    window_start: MonthDay | None = None
    window_end: MonthDay | None = None


class QuestEntry(ApiModel):
    id: CatalogId
    name: str
    description: str
    badge_ids: list[CatalogId] = Field(min_length=2, max_length=10)
    badge_name: str
    trivia: Trivia

    @property
    def quest_badge_id(self) -> str:
        return f"quest-{self.id}"


class RecipeEntry(ApiModel):
    id: str
    title: str
    url: str
    publisher: str
    food_id: CatalogId
    meal_type: MealType
    image_name: str
    ingredients: list[str]
    dish_kinds: list[str]


class ContentTags(ApiModel):
    """What an ingredient or a kind of dish commonly contains."""

    food_ids: list[CatalogId]
    allergens: list[Allergen]
    categories: list[FoodCategory] = Field(default_factory=list)


def read_data_file(relative_path: str, content_type: type[ContentT]) -> ContentT:
    content = (files("nibblecrate.catalog") / "data" / relative_path).read_bytes()
    return TypeAdapter(content_type).validate_json(content, extra="forbid")
