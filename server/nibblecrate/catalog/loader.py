"""Copies the built-in catalog from its data files to the database."""

from collections.abc import Iterable
from typing import Any

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from nibblecrate.catalog.files import BadgeEntry, ContentTags, FoodEntry, QuestEntry, RecipeEntry, read_data_file
from nibblecrate.catalog.models import Badge, CatalogItem, Diet, Food, Quest, Recipe
from nibblecrate.catalog.schemas import DietRead
from nibblecrate.catalog.service import record_catalog_change
from nibblecrate.enums import Allergen, BadgeKind, FoodCategory

ColumnValues = dict[str, Any]


def collect_allergens(food_ids: Iterable[str], foods: dict[str, FoodEntry]) -> set[Allergen]:
    """Return the allergens of `food_ids` and of every food that they contain."""
    allergens: set[Allergen] = set()
    for food_id in food_ids:
        allergens.update(foods[food_id].allergens, collect_allergens(foods[food_id].contains_food_ids, foods))
    return allergens


def sort_allergens(allergens: set[Allergen]) -> list[Allergen]:
    return [allergen for allergen in Allergen if allergen in allergens]


def build_food_row(food: FoodEntry, *, category: FoodCategory, foods: dict[str, FoodEntry]) -> ColumnValues:
    return food.model_dump(exclude={"badge_name", "trivia"}) | {
        "category": category,
        "image_name": food.id,
        "allergens": sort_allergens(collect_allergens([food.id], foods)),
    }


def list_badges(*, foods: Iterable[FoodEntry], quests: Iterable[QuestEntry]) -> list[BadgeEntry]:
    return [
        *(BadgeEntry(id=food.id, name=food.badge_name, food_id=food.id, trivia=food.trivia) for food in foods),
        *read_data_file("habits.json", list[BadgeEntry]),
        *read_data_file("limited.json", list[BadgeEntry]),
        *(
            BadgeEntry(id=quest.quest_badge_id, name=quest.badge_name, kind=BadgeKind.QUEST, trivia=quest.trivia)
            for quest in quests
        ),
    ]


def build_quest_row(quest: QuestEntry, *, badges: Iterable[BadgeEntry]) -> ColumnValues:
    return quest.model_dump(exclude={"badge_name", "trivia"}) | {
        "quest_badge_id": quest.quest_badge_id,
        "food_ids": [badge.food_id for badge in badges if badge.id in quest.badge_ids and badge.food_id],
    }


def build_recipe_rows(foods: dict[str, FoodEntry]) -> list[ColumnValues]:
    ingredient_tags = read_data_file("ingredients.json", dict[str, ContentTags])
    dish_kind_tags = read_data_file("dish-kinds.json", dict[str, ContentTags])
    rows = []
    for recipe in read_data_file("recipes.json", list[RecipeEntry]):
        recipe_tags = [
            *(ingredient_tags[ingredient] for ingredient in recipe.ingredients),
            *(dish_kind_tags[dish_kind] for dish_kind in recipe.dish_kinds),
        ]
        food_ids = {recipe.food_id}.union(*(tags.food_ids for tags in recipe_tags))
        allergens = collect_allergens(food_ids, foods).union(*(tags.allergens for tags in recipe_tags))
        contents = {
            "food_ids": sorted(food_ids),
            "allergens": sort_allergens(allergens),
            "categories": sorted({category for tags in recipe_tags for category in tags.categories}),
        }
        rows.append(recipe.model_dump(exclude={"dish_kinds"}) | contents)
    return rows


async def upsert_rows(session: AsyncSession, model: type[CatalogItem], rows: list[ColumnValues]) -> None:
    """Insert or update `rows` in their order. A column that they lack keeps its stored value."""
    indexed_rows = [row | {"sort_index": index} for index, row in enumerate(rows)]
    statement = insert(model)
    updated_columns = {name: statement.excluded[name] for name in indexed_rows[0] if name != "id"}
    connection = await session.connection()
    await connection.execute(statement.on_conflict_do_update(index_elements=["id"], set_=updated_columns), indexed_rows)


async def replace_rows(session: AsyncSession, model: type[CatalogItem], rows: list[ColumnValues]) -> None:
    await session.execute(delete(model).where(model.id.not_in([row["id"] for row in rows])))
    await upsert_rows(session, model, rows)


async def load_catalog(*, session: AsyncSession) -> None:
    """Idempotent. It keeps the windows that an operator set, and deletes no food or badge, because awards name them."""
    foods_by_category = {
        category: read_data_file(f"foods/{category}.json", list[FoodEntry]) for category in FoodCategory
    }
    foods = {food.id: food for entries in foods_by_category.values() for food in entries}
    food_rows = [
        build_food_row(food, category=category, foods=foods)
        for category, entries in foods_by_category.items()
        for food in entries
    ]
    quests = read_data_file("quests.json", list[QuestEntry])
    badges = list_badges(foods=foods.values(), quests=quests)

    await record_catalog_change(session=session)
    await upsert_rows(session, Food, food_rows)
    await upsert_rows(session, Badge, [badge.model_dump() | {"image_name": badge.id} for badge in badges])
    await replace_rows(session, Quest, [build_quest_row(quest, badges=badges) for quest in quests])
    await replace_rows(session, Recipe, build_recipe_rows(foods))
    await replace_rows(session, Diet, [diet.model_dump() for diet in read_data_file("diets.json", list[DietRead])])
