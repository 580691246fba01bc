def test_catalog_has_at_least_20_quests(quests):
    assert len(quests) >= 20


def test_quests_have_2_to_10_badges(quests):
    assert [quest["id"] for quest in quests if not 2 <= len(quest["badgeIds"]) <= 10] == []


def test_no_quest_repeats_a_badge(quests):
    assert [quest["id"] for quest in quests if len(set(quest["badgeIds"])) < len(quest["badgeIds"])] == []


def test_quests_require_only_food_badges(quests, foods_by_id):
    badge_ids = {badge_id for quest in quests for badge_id in quest["badgeIds"]}

    assert badge_ids - foods_by_id.keys() == set()


def test_no_two_quests_require_the_same_badges(quests):
    badge_sets = {frozenset(quest["badgeIds"]) for quest in quests}

    assert len(badge_sets) == len(quests)


def test_first_quest_is_crunch_club_with_carrot_and_cucumber(quests):
    assert (quests[0]["id"], quests[0]["badgeIds"]) == ("crunch-club", ["carrot", "cucumber"])
