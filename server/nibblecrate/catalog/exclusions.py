"""Resolves a child's exclusion rules to the items that they hide. Every doubt hides the item."""

from collections.abc import Sequence

from nibblecrate.catalog.cache import Catalog
from nibblecrate.catalog.models import Food
from nibblecrate.children.models import Child
from nibblecrate.children.schemas import ExclusionRules, HiddenItemsRead


def resolve_hidden_items(
    *, catalog: Catalog, custom_foods: Sequence[Food], rules: Child | ExclusionRules
) -> HiddenItemsRead:
    foods = [*catalog.foods, *custom_foods]
    categories = set(rules.excluded_categories)
    food_ids = set(rules.excluded_food_ids) | {food.id for food in foods if food.category in categories}
    allergens = set(rules.excluded_allergens) | {
        food.represents_allergen for food in foods if food.represents_allergen and food.id in food_ids
    }
    food_ids |= {food.id for food in foods if not allergens.isdisjoint(food.allergens)}

    compound_foods = {food.id: food.contains_food_ids for food in foods if food.contains_food_ids}
    while containing_food_ids := {
        food_id
        for food_id, contained_food_ids in compound_foods.items()
        if food_id not in food_ids and not food_ids.isdisjoint(contained_food_ids)
    }:
        food_ids |= containing_food_ids

    return HiddenItemsRead(
        hidden_food_ids=sorted(food_ids),
        hidden_recipe_ids=[
            recipe.id
            for recipe in catalog.recipes
            if not food_ids.isdisjoint(recipe.food_ids)
            or not allergens.isdisjoint(recipe.allergens)
            or not categories.isdisjoint(recipe.categories)
        ],
        hidden_quest_ids=[quest.id for quest in catalog.quests if not food_ids.isdisjoint(quest.food_ids)],
    )
