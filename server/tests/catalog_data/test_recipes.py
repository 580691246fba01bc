from urllib.parse import urlsplit

import pytest

PUBLISHERS_BY_HOST = {
    "food.unl.edu": "UNL Food (Nebraska Extension)",
    "foodhero.org": "Food Hero (Oregon State University)",
    "seagrant.oregonstate.edu": "Oregon Sea Grant",
    "texaswic.org": "Texas WIC",
    "theicn.org": "Child Nutrition Recipe Box (Institute of Child Nutrition)",
    "www.canada.ca": "Canada's Food Guide (Health Canada)",
    "www.nhs.uk": "NHS Healthier Families",
}


@pytest.fixture(scope="module")
def food_ids_by_recipe_id(recipes, ingredients, dish_kinds):
    return {
        recipe["id"]: {
            *(food_id for name in recipe["ingredients"] for food_id in ingredients[name]["foodIds"]),
            *(food_id for name in recipe["dishKinds"] for food_id in dish_kinds[name]["foodIds"]),
        }
        for recipe in recipes
    }


def test_catalog_has_at_least_100_recipes(recipes):
    assert len(recipes) >= 100


@pytest.mark.parametrize("field", ["id", "title", "url"])
def test_recipe_field_is_unique(recipes, field):
    values = [recipe[field] for recipe in recipes]

    assert sorted(values) == sorted(set(values))


def test_meal_types_are_snack_and_meal(recipes):
    assert {recipe["mealType"] for recipe in recipes} == {"snack", "meal"}


def test_urls_use_https(recipes):
    assert {urlsplit(recipe["url"]).scheme for recipe in recipes} == {"https"}


def test_publisher_matches_the_url_host(recipes):
    sources = {(urlsplit(recipe["url"]).hostname, recipe["publisher"]) for recipe in recipes}

    assert sources == set(PUBLISHERS_BY_HOST.items())


def test_every_recipe_has_ingredients(recipes):
    assert [recipe["id"] for recipe in recipes if not recipe["ingredients"]] == []


def test_referenced_ingredients_exist(recipes, ingredients):
    names = {name for recipe in recipes for name in recipe["ingredients"]}

    assert names - ingredients.keys() == set()


def test_referenced_dish_kinds_exist(recipes, dish_kinds):
    names = {name for recipe in recipes for name in recipe["dishKinds"]}

    assert names - dish_kinds.keys() == set()


def test_main_food_is_an_ingredient_or_the_dish(recipes, food_ids_by_recipe_id):
    assert [recipe["id"] for recipe in recipes if recipe["foodId"] not in food_ids_by_recipe_id[recipe["id"]]] == []


def test_image_is_an_ingredient_the_dish_or_the_chef(recipes, food_ids_by_recipe_id):
    invalid_ids = [
        recipe["id"] for recipe in recipes if recipe["imageName"] not in {"chef", *food_ids_by_recipe_id[recipe["id"]]}
    ]

    assert invalid_ids == []


def test_image_differs_from_the_main_food(recipes):
    assert [recipe["id"] for recipe in recipes if recipe["imageName"] == recipe["foodId"]] == []
