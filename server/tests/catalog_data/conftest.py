"""Fixtures that read the catalog's JSON files directly, without the loader or a database."""

import json
from importlib.resources import files

import pytest

from nibblecrate.enums import FoodCategory

DATA_DIRECTORY = files("nibblecrate.catalog") / "data"


def read_json(relative_path):
    return json.loads((DATA_DIRECTORY / relative_path).read_text(encoding="utf-8"))


@pytest.fixture(scope="session")
def foods_by_category():
    return {category: read_json(f"foods/{category}.json") for category in FoodCategory}


@pytest.fixture(scope="session")
def foods(foods_by_category):
    return [food for category_foods in foods_by_category.values() for food in category_foods]


@pytest.fixture(scope="session")
def foods_by_id(foods):
    return {food["id"]: food for food in foods}


@pytest.fixture(scope="session")
def habits():
    return read_json("habits.json")


@pytest.fixture(scope="session")
def limited_badges():
    return read_json("limited.json")


@pytest.fixture(scope="session")
def quests():
    return read_json("quests.json")


@pytest.fixture(scope="session")
def recipes():
    return read_json("recipes.json")


@pytest.fixture(scope="session")
def ingredients():
    return read_json("ingredients.json")


@pytest.fixture(scope="session")
def dish_kinds():
    return read_json("dish-kinds.json")


@pytest.fixture(scope="session")
def diets_by_id():
    return {diet["id"]: diet for diet in read_json("diets.json")}
