import re

import pytest

HEALTH_CLAIM_PATTERN = re.compile(r"\b(safe|healthy|cures?|heals?|prevents?|good for you)\b", re.IGNORECASE)


@pytest.fixture(scope="module")
def badges(foods, habits, limited_badges, quests):
    """Every built-in badge, with `foodIds` set to the foods whose exclusion hides it."""
    return [
        *({**food, "name": food["badgeName"], "foodIds": [food["id"]]} for food in foods),
        *({**habit, "foodIds": []} for habit in habits),
        *({**badge, "foodIds": [badge["foodId"]] if badge["foodId"] else []} for badge in limited_badges),
        *(
            {**quest, "id": f"quest-{quest['id']}", "name": quest["badgeName"], "foodIds": quest["badgeIds"]}
            for quest in quests
        ),
    ]


@pytest.fixture(scope="module")
def facts(badges):
    return [fact for badge in badges for fact in badge["trivia"]]


def get_mentioned_allergens(badge, foods):
    """Return the allergens whose representative food is named, as a whole word, in the trivia of `badge`."""
    text = " ".join(badge["trivia"])
    return {
        food["representsAllergen"]
        for food in foods
        if "representsAllergen" in food and re.search(rf"\b({food['id']}|{food['name']})s?\b", text, re.IGNORECASE)
    }


@pytest.mark.parametrize("field", ["id", "name"])
def test_badge_field_is_unique(badges, field):
    values = [badge[field] for badge in badges]

    assert sorted(values) == sorted(set(values))


def test_badge_ids_are_slugs(badges):
    assert [badge["id"] for badge in badges if not re.fullmatch(r"[a-z]+(-[a-z]+)*", badge["id"])] == []


def test_badge_names_have_1_to_20_characters(badges):
    assert [badge["name"] for badge in badges if not 1 <= len(badge["name"]) <= 20] == []


def test_habits_have_their_fixed_ids_and_kinds(habits):
    kinds_by_id = {habit["id"]: habit["kind"] for habit in habits}

    assert kinds_by_id == {"vitamins": "vitamin", "clean-plate": "cleanPlate", "something-new": "food"}


def test_badges_have_3_to_5_facts(badges):
    assert [badge["id"] for badge in badges if not 3 <= len(badge["trivia"]) <= 5] == []


def test_facts_have_1_to_100_characters(facts):
    assert [fact for fact in facts if not 1 <= len(fact) <= 100] == []


def test_facts_are_unique(facts):
    assert sorted(facts) == sorted(set(facts))


def test_no_fact_makes_a_health_claim(facts):
    assert [fact for fact in facts if HEALTH_CLAIM_PATTERN.search(fact)] == []


def test_facts_mention_only_allergens_that_hide_their_badge(badges, foods, foods_by_id):
    unexpected_mentions = [
        (badge["id"], allergen)
        for badge in badges
        for allergen in get_mentioned_allergens(badge, foods)
        if not any(allergen in foods_by_id[food_id]["allergens"] for food_id in badge["foodIds"])
    ]

    assert unexpected_mentions == []
