import re

import pytest

from nibblecrate.enums import Allergen
from tests.helpers import find_by_id, get_error, get_values

MEAT_PATTERN = r"beef|bacon|ham|pork|sausages?|chicken|turkey|lamb|meatballs?|fish|salmon|tuna|shrimp|prawns?"

# Words that the names of a diet's foods and ingredients must not contain. They check the catalog's tags from outside.
FORBIDDEN_WORDS_BY_DIET = {
    "vegetarian": MEAT_PATTERN,
    "vegan": rf"{MEAT_PATTERN}|eggs?|mayonnaise|cheese|yogh?urt|honey|^milk|^butter",
    "no-pork": r"pork|bacon|ham|sausages?",
    "no-beef": r"beef|meatballs?|burgers?",
    "gluten-free": r"bread|breadcrumbs|pasta|noodles|couscous|barley|bagels?|wheat|soy sauce",
}


def list_offered_items(catalog, child):
    """Return what the app offers to `child`: the catalog without the hidden ids."""
    return {
        collection: [item for item in catalog[collection] if item["id"] not in child[hidden_ids_field]]
        for collection, hidden_ids_field in [
            ("foods", "hiddenFoodIds"),
            ("recipes", "hiddenRecipeIds"),
            ("quests", "hiddenQuestIds"),
        ]
    }


def find_matching_names(offered_items, pattern):
    names = get_values(offered_items["foods"], "name")
    names += [ingredient for recipe in offered_items["recipes"] for ingredient in recipe["ingredients"]]
    return {name for name in names if re.search(rf"\b({pattern})\b", name, re.IGNORECASE)}


@pytest.fixture
async def catalog(parent):
    return await parent.get_catalog()


@pytest.fixture
def list_items_offered_with(parent, catalog):
    async def list_items_offered_with(allergen_or_diet_id):
        if allergen_or_diet_id in FORBIDDEN_WORDS_BY_DIET:
            diet = find_by_id(catalog["diets"], allergen_or_diet_id)
            rules = {field: value for field, value in diet.items() if field.startswith("excluded")}
        else:
            rules = {"excludedAllergens": [allergen_or_diet_id]}
        return list_offered_items(catalog, await parent.create_child(**rules))

    return list_items_offered_with


async def test_child_without_exclusions_has_nothing_hidden(child):
    assert (child["hiddenFoodIds"], child["hiddenRecipeIds"], child["hiddenQuestIds"]) == ([], [], [])


@pytest.mark.parametrize("allergen", list(Allergen))
async def test_no_offered_food_or_recipe_has_the_excluded_allergen(list_items_offered_with, allergen):
    offered_items = await list_items_offered_with(allergen)

    items = offered_items["foods"] + offered_items["recipes"]
    assert [item["id"] for item in items if allergen in item["allergens"]] == []


async def test_every_diet_has_forbidden_words(catalog):
    assert set(get_values(catalog["diets"], "id")) == set(FORBIDDEN_WORDS_BY_DIET)


@pytest.mark.parametrize("diet_id", FORBIDDEN_WORDS_BY_DIET)
async def test_no_offered_food_or_ingredient_breaks_the_diet(list_items_offered_with, diet_id):
    assert find_matching_names(await list_items_offered_with(diet_id), FORBIDDEN_WORDS_BY_DIET[diet_id]) == set()


async def test_excluding_egg_hides_egg_and_mayonnaise_under_every_food(list_items_offered_with):
    assert find_matching_names(await list_items_offered_with("egg"), "eggs?|mayonnaise") == set()


@pytest.mark.parametrize("exclusion", [*Allergen, *FORBIDDEN_WORDS_BY_DIET])
async def test_offered_quests_and_recipes_lead_only_to_offered_foods(catalog, list_items_offered_with, exclusion):
    offered_items = await list_items_offered_with(exclusion)

    quest_badge_ids = {badge_id for quest in offered_items["quests"] for badge_id in quest["badgeIds"]}
    quest_badges = [badge for badge in catalog["badges"] if badge["id"] in quest_badge_ids]
    required_food_ids = set(get_values(quest_badges + offered_items["recipes"], "foodId"))
    assert required_food_ids - set(get_values(offered_items["foods"], "id")) == set()


@pytest.mark.parametrize("exclusion", [*Allergen, *FORBIDDEN_WORDS_BY_DIET])
async def test_at_least_10_quests_and_15_recipes_remain(list_items_offered_with, exclusion):
    offered_items = await list_items_offered_with(exclusion)

    assert len(offered_items["quests"]) >= 10
    assert len(offered_items["recipes"]) >= 15


@pytest.mark.parametrize(
    ("rules", "food_id", "expected_is_hidden"),
    [
        ({"excludedAllergens": ["peanut"]}, "peanut-butter", True),
        ({"excludedAllergens": ["egg"]}, "pancake", True),
        ({"excludedAllergens": ["egg"]}, "eggplant", False),
        ({"excludedAllergens": ["treeNut", "milk"]}, "butternut-squash", False),
        ({"excludedAllergens": ["treeNut"]}, "salad", True),
        ({"excludedAllergens": ["fish"]}, "noodle", True),
        ({"excludedFoodIds": ["pork"]}, "ham", True),
        ({"excludedFoodIds": ["edamame"]}, "bean-sprout", True),
        ({"excludedCategories": ["fruit"]}, "smoothie", True),
        ({"excludedCategories": ["dairy"]}, "bread", True),
        ({"excludedCategories": ["dairy"]}, "carrot", False),
    ],
)
async def test_rule_decides_whether_a_food_is_hidden(parent, rules, food_id, expected_is_hidden):
    child = await parent.create_child(**rules)

    assert (food_id in child["hiddenFoodIds"]) is expected_is_hidden


@pytest.mark.parametrize(
    ("rules", "recipe_id"),
    [
        ({"excludedAllergens": ["gluten"]}, "speedy-tomato-sauce"),
        ({"excludedAllergens": ["milk"]}, "green-beans-in-tomato-sauce"),
        ({"excludedAllergens": ["fish"]}, "pork-and-vegetable-stir-fry"),
        ({"excludedFoodIds": ["walnut"]}, "apple-and-blueberry-crumble"),
    ],
)
async def test_kind_of_dish_hides_a_recipe_whose_ingredients_do_not(parent, rules, recipe_id):
    child = await parent.create_child(**rules)

    assert recipe_id in child["hiddenRecipeIds"]


async def test_excluding_the_food_peanut_hides_what_the_allergen_hides(parent, catalog):
    child_by_food = await parent.create_child(excludedFoodIds=["peanut"])
    child_by_allergen = await parent.create_child(excludedAllergens=["peanut"])

    assert list_offered_items(catalog, child_by_food) == list_offered_items(catalog, child_by_allergen)


@pytest.mark.parametrize(
    ("badge_id", "food_id"),
    [("peanut-butter", "peanut"), ("limited-pumpkin-patch", "pumpkin"), ("quest-crunch-club", "carrot")],
)
async def test_excluded_target_is_cleared(parent, child, badge_id, food_id):
    await parent.update_child(child, targetBadgeId=badge_id)

    assert (await parent.update_child(child, excludedFoodIds=[food_id]))["targetBadgeId"] is None


async def test_hidden_food_cannot_become_the_target(parent):
    child = await parent.create_child(excludedAllergens=["egg"])

    response = await parent.patch(f"/children/{child['id']}", {"targetBadgeId": "pancake"})

    assert get_error(response) == (422, "badgeUnavailable")


async def test_excluded_food_is_unpinned(parent, child):
    await parent.update_child(child, pinnedFoodIds=["pancake", "carrot"])

    assert (await parent.update_child(child, excludedAllergens=["egg"]))["pinnedFoodIds"] == ["carrot"]


async def test_past_award_of_an_excluded_food_stays_in_the_history(parent, child):
    award = await parent.create_opened_award(child, badgeId="peanut")

    await parent.update_child(child, excludedAllergens=["peanut"])

    assert (await parent.get_history(child))["awards"] == [award]


async def test_preview_returns_what_saving_would_hide(parent, child):
    saved_child = await parent.create_child(excludedAllergens=["milk"])

    response = await parent.post(f"/children/{child['id']}/exclusions/preview", {"excludedAllergens": ["milk"]})

    assert response.json() == {field: value for field, value in saved_child.items() if field.startswith("hidden")}


async def test_preview_stores_nothing(parent, child):
    await parent.post(f"/children/{child['id']}/exclusions/preview", {"excludedAllergens": ["milk"]})

    assert await parent.get_child(child) == child


@pytest.mark.parametrize(
    ("rules", "food_fields"),
    [
        ({"excludedAllergens": ["peanut"]}, {"allergens": ["peanut"]}),
        ({"excludedFoodIds": ["peanut"]}, {"allergens": ["peanut"]}),
        ({"excludedFoodIds": ["pork"]}, {"containsFoodIds": ["ham"]}),
        ({"excludedCategories": ["fruit"]}, {"category": "fruit"}),
        ({"excludedAllergens": ["milk"]}, {"category": "dairy", "allergens": []}),
    ],
)
async def test_custom_food_is_hidden_in_the_family_that_adds_its_badge(parent, stranger, rules, food_fields):
    child = await parent.create_child(**rules)
    food = await stranger.create_food(**food_fields)

    await parent.redeem_badge(await stranger.create_badge(foodId=food["id"]))

    assert food["id"] in (await parent.get_child(child))["hiddenFoodIds"]
