"""Tests of ingredients.json and dish-kinds.json, which map a recipe to foods, categories and allergens."""

import pytest

from nibblecrate.enums import Allergen, FoodCategory


@pytest.fixture(scope="module")
def entries(ingredients, dish_kinds):
    return [{"name": name, **tags} for name, tags in [*ingredients.items(), *dish_kinds.items()]]


def test_referenced_foods_exist(entries, foods_by_id):
    food_ids = {food_id for entry in entries for food_id in entry["foodIds"]}

    assert food_ids - foods_by_id.keys() == set()


def test_allergens_are_valid(entries):
    assert {allergen for entry in entries for allergen in entry["allergens"]} <= set(Allergen)


def test_categories_are_valid(entries):
    assert {category for entry in entries for category in entry.get("categories", [])} <= set(FoodCategory)


def test_entry_lists_the_allergens_of_its_foods(entries, foods_by_id):
    missing_allergens = [
        (entry["name"], allergen)
        for entry in entries
        for food_id in entry["foodIds"]
        for allergen in foods_by_id[food_id]["allergens"]
        if allergen not in entry["allergens"]
    ]

    assert missing_allergens == []


@pytest.mark.parametrize(
    ("name", "expected_allergens"),
    [
        ("baking mix", {"egg", "gluten", "milk", "soy"}),
        ("dried fruit", {"sulfite"}),
        ("mayonnaise", {"egg", "mustard"}),
        ("nuts", {"peanut", "treeNut"}),
        ("salad dressing", {"egg", "milk", "mustard"}),
        ("soy sauce", {"gluten", "soy"}),
        ("stock", {"celery"}),
        ("tahini", {"sesame"}),
        ("Worcestershire sauce", {"fish", "gluten"}),
    ],
)
def test_compound_ingredient_has_its_common_allergens(ingredients, name, expected_allergens):
    assert set(ingredients[name]["allergens"]) >= expected_allergens


@pytest.mark.parametrize(
    ("name", "expected_allergens"),
    [
        ("breaded", {"egg", "gluten"}),
        ("fried rice", {"egg", "soy"}),
        ("hummus", {"sesame"}),
        ("pesto", {"milk", "treeNut"}),
        ("tuna salad", {"egg", "fish"}),
    ],
)
def test_dish_kind_has_its_common_allergens(dish_kinds, name, expected_allergens):
    assert set(dish_kinds[name]["allergens"]) >= expected_allergens


@pytest.mark.parametrize(
    ("name", "allergen"),
    [("almond milk", "milk"), ("coconut milk", "milk"), ("coconut milk", "treeNut"), ("nutmeg", "treeNut")],
)
def test_ingredient_has_no_allergen_from_a_substring_of_its_name(ingredients, name, allergen):
    assert allergen not in ingredients[name]["allergens"]
