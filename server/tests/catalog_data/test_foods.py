import re
from graphlib import TopologicalSorter

import pytest

from nibblecrate.enums import Allergen


def test_catalog_has_at_least_150_foods(foods):
    assert len(foods) >= 150


@pytest.mark.parametrize(("category", "minimum_count"), [("vegetables", 40), ("fruit", 30)])
def test_category_has_its_minimum_food_count(foods_by_category, category, minimum_count):
    assert len(foods_by_category[category]) >= minimum_count


def test_food_names_are_unique(foods):
    names = [food["name"] for food in foods]

    assert sorted(names) == sorted(set(names))


def test_no_alias_equals_a_food_name(foods):
    names = {food["name"].lower() for food in foods}
    aliases = {alias.lower() for food in foods for alias in food["aliases"]}

    assert names & aliases == set()


@pytest.mark.parametrize(
    ("alias", "expected_name"),
    [("zucchini", "Courgette"), ("eggplant", "Aubergine"), ("shrimp", "Prawns"), ("carrots", "Carrot")],
)
def test_alias_belongs_to_one_food(foods, alias, expected_name):
    assert [food["name"] for food in foods if alias in food["aliases"]] == [expected_name]


def test_foods_use_exactly_the_14_allergens(foods):
    assert {allergen for food in foods for allergen in food["allergens"]} == set(Allergen)


def test_contained_foods_exist(foods, foods_by_id):
    contained_ids = {food_id for food in foods for food_id in food["containsFoodIds"]}

    assert contained_ids - foods_by_id.keys() == set()


def test_containment_has_no_cycle(foods):
    graph = {food["id"]: food["containsFoodIds"] for food in foods}

    ordered_ids = list(TopologicalSorter(graph).static_order())

    assert len(ordered_ids) == len(foods)


def test_food_lists_the_allergens_of_its_contained_foods(foods, foods_by_id):
    missing_allergens = [
        (food["id"], allergen)
        for food in foods
        for contained_id in food["containsFoodIds"]
        for allergen in foods_by_id[contained_id]["allergens"]
        if allergen not in food["allergens"]
    ]

    assert missing_allergens == []


def test_foods_that_stand_for_an_allergen_represent_it(foods):
    represented_allergens = {food["id"]: food["representsAllergen"] for food in foods if "representsAllergen" in food}

    assert represented_allergens == {
        "celery": "celery",
        "edamame": "soy",
        "egg": "egg",
        "fish": "fish",
        "milk": "milk",
        "mussel": "mollusk",
        "peanut": "peanut",
        "sesame": "sesame",
        "shrimp": "crustacean",
    }


def test_every_dairy_food_has_the_milk_allergen(foods_by_category):
    assert [food["id"] for food in foods_by_category["dairy"] if "milk" not in food["allergens"]] == []


@pytest.mark.parametrize(
    ("food_id", "expected_allergens"),
    [
        ("bread", {"egg", "gluten", "lupin", "milk", "sesame", "soy"}),
        ("cashew", {"treeNut"}),
        ("crab", {"crustacean"}),
        ("fried-rice", {"egg", "soy"}),
        ("granola", {"gluten", "peanut", "treeNut"}),
        ("hummus", {"sesame"}),
        ("oat", {"gluten"}),
        ("raisin", {"sulfite"}),
        ("soup", {"celery"}),
        ("squid", {"mollusk"}),
        ("tofu", {"soy"}),
    ],
)
def test_food_has_its_common_allergens(foods_by_id, food_id, expected_allergens):
    assert set(foods_by_id[food_id]["allergens"]) >= expected_allergens


@pytest.mark.parametrize(
    ("food_id", "allergen"),
    [("eggplant", "egg"), ("butternut-squash", "treeNut"), ("butternut-squash", "milk"), ("peanut-butter", "milk")],
)
def test_food_has_no_allergen_from_a_substring_of_its_name(foods_by_id, food_id, allergen):
    assert allergen not in foods_by_id[food_id]["allergens"]


@pytest.mark.parametrize(
    ("food_id", "expected_ids"),
    [
        ("cherry-tomato", {"tomato"}),
        ("ham", {"pork"}),
        ("pancake", {"egg", "milk"}),
        ("peanut-butter", {"peanut"}),
        ("sausage", {"beef", "pork"}),
    ],
)
def test_food_contains_its_usual_ingredients(foods_by_id, food_id, expected_ids):
    assert set(foods_by_id[food_id]["containsFoodIds"]) >= expected_ids


@pytest.mark.parametrize(
    "food_ids",
    [
        pytest.param({"blueberry", "cherry", "cherry-tomato", "grape", "lychee", "olive"}, id="round"),
        pytest.param({"almond", "cashew", "chestnut", "peanut", "pistachio", "walnut"}, id="nuts"),
        pytest.param({"popcorn", "pumpkin-seed", "sunflower-seed"}, id="seeds"),
        pytest.param({"apple", "carrot", "celery", "radish"}, id="hard"),
        pytest.param({"beef", "cheese", "chicken", "meatball", "sausage"}, id="chunks"),
        pytest.param({"date", "peanut-butter", "raisin"}, id="sticky"),
        pytest.param({"fish", "peach", "plum"}, id="bones and stones"),
    ],
)
def test_choking_hazards_have_a_note(foods, food_ids):
    ids_with_note = {food["id"] for food in foods if food.get("chokingNote")}

    assert ids_with_note >= food_ids


@pytest.mark.parametrize("food_id", ["banana", "garlic", "soup", "spinach"])
def test_food_that_is_no_main_hazard_has_no_choking_note(foods_by_id, food_id):
    assert "chokingNote" not in foods_by_id[food_id]


def test_no_choking_note_calls_a_food_safe(foods):
    assert [food["id"] for food in foods if re.search(r"\bsafe", food.get("chokingNote", ""), re.IGNORECASE)] == []
