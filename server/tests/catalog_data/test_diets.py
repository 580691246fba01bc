import pytest


def test_catalog_has_the_five_diets(diets_by_id):
    assert list(diets_by_id) == ["vegetarian", "vegan", "no-pork", "no-beef", "gluten-free"]


def test_excluded_foods_exist(diets_by_id, foods_by_id):
    food_ids = {food_id for diet in diets_by_id.values() for food_id in diet["excludedFoodIds"]}

    assert food_ids - foods_by_id.keys() == set()


def test_only_gluten_free_excludes_an_allergen(diets_by_id):
    exclusions = [(diet["id"], allergen) for diet in diets_by_id.values() for allergen in diet["excludedAllergens"]]

    assert exclusions == [("gluten-free", "gluten")]


def test_vegetarian_leaves_only_egg_and_plant_proteins(diets_by_id, foods_by_category):
    protein_ids = {food["id"] for food in foods_by_category["protein"]}
    pulse_ids = {"baked-bean", "black-bean", "chickpea", "edamame", "hummus", "kidney-bean", "lentil", "tofu"}
    nut_ids = {"almond", "cashew", "chestnut", "peanut", "peanut-butter", "pistachio", "walnut"}
    seed_ids = {"pumpkin-seed", "sesame", "sunflower-seed"}

    remaining_ids = protein_ids - set(diets_by_id["vegetarian"]["excludedFoodIds"])

    assert remaining_ids == {"egg", *pulse_ids, *nut_ids, *seed_ids}


def test_vegan_adds_egg_milk_and_honey_to_vegetarian(diets_by_id):
    expected_ids = {*diets_by_id["vegetarian"]["excludedFoodIds"], "egg", "honey", "milk"}

    assert set(diets_by_id["vegan"]["excludedFoodIds"]) == expected_ids


@pytest.mark.parametrize(
    ("ingredient_name", "diet_id"),
    [
        ("chicken stock", "vegetarian"),
        ("gelatine", "no-beef"),
        ("gelatine", "no-pork"),
        ("gelatine", "vegetarian"),
        ("honey", "vegan"),
        ("Parmesan", "vegetarian"),
        ("stock", "no-beef"),
        ("stock", "no-pork"),
        ("stock", "vegetarian"),
        ("Worcestershire sauce", "vegetarian"),
    ],
)
def test_animal_ingredient_maps_to_a_food_that_the_diet_excludes(ingredients, diets_by_id, ingredient_name, diet_id):
    excluded_ids = set(diets_by_id[diet_id]["excludedFoodIds"])

    assert not excluded_ids.isdisjoint(ingredients[ingredient_name]["foodIds"])
