from datetime import datetime

from pydantic import Field

from nibblecrate.enums import Allergen, BadgeKind, FoodCategory, MealType
from nibblecrate.schemas import ApiModel


class FoodRead(ApiModel):
    id: str
    name: str
    category: FoodCategory
    image_name: str
    aliases: list[str]
    allergens: list[Allergen]
    choking_note: str | None


class BadgeRead(ApiModel):
    id: str
    name: str
    kind: BadgeKind
    food_id: str | None
    image_name: str = Field(description="Artwork bundled in the app. For a custom badge, the fallback of `imageUrl`.")
    image_url: str | None = Field(description="An uploaded image's path, relative to the API's address.")
    trivia: list[str]
    available_from: datetime | None
    available_to: datetime | None = Field(description="Inclusive.")


class QuestRead(ApiModel):
    id: str
    name: str
    description: str
    badge_ids: list[str]
    quest_badge_id: str


class RecipeRead(ApiModel):
    id: str
    title: str
    url: str
    publisher: str
    food_id: str
    meal_type: MealType
    image_name: str
    ingredients: list[str]
    allergens: list[Allergen]


class DietRead(ApiModel):
    id: str
    name: str
    excluded_food_ids: list[str]
    excluded_categories: list[FoodCategory]
    excluded_allergens: list[Allergen]


class CatalogRead(ApiModel):
    foods: list[FoodRead]
    badges: list[BadgeRead]
    quests: list[QuestRead]
    recipes: list[RecipeRead]
    diets: list[DietRead]
