import asyncio

import pytest

from dev.client import build_child_body, generate_email
from tests.helpers import get_details, get_error


def get_exceeded_limit(response):
    assert get_error(response) == (422, "limitExceeded")
    return get_details(response)["limitName"], get_details(response)["limit"]


def get_only_refusal(responses):
    [refusal] = [response for response in responses if not response.is_success]
    return refusal


async def test_account_creates_at_most_100_children(parent):
    responses = await asyncio.gather(*(parent.post("/children", build_child_body()) for _ in range(101)))

    assert get_exceeded_limit(get_only_refusal(responses)) == ("children", 100)


async def test_shared_child_counts_toward_the_child_limit(parent, child, stranger, monkeypatch):
    monkeypatch.setattr("nibblecrate.children.service.MAX_CHILDREN_PER_ACCOUNT", 1)
    await stranger.create_child()
    invitation = await parent.create_invitation(child)

    response = await stranger.post("/memberships/accept", {"inviteCode": invitation["inviteCode"]})

    assert get_exceeded_limit(response) == ("children", 1)


async def test_child_has_at_most_20_members_with_the_family_owner(parent, child):
    bodies = [{"childId": child["id"], "email": generate_email(), "role": "carer"} for _ in range(20)]

    responses = await asyncio.gather(*(parent.post("/memberships", body) for body in bodies))

    assert get_exceeded_limit(get_only_refusal(responses)) == ("members", 20)


async def test_child_has_at_most_200_rewards(parent, child):
    body = {"childId": child["id"], "title": "Zoo", "cost": 5}

    responses = await asyncio.gather(*(parent.post("/rewards", body) for _ in range(201)))

    assert get_exceeded_limit(get_only_refusal(responses)) == ("rewards", 200)


@pytest.fixture
async def parent_with_500_badges(parent, sql):
    await sql.execute(
        """
        WITH inserted AS (
            INSERT INTO badges (id, name, kind, food_id, image_name, trivia, creator_family_id, sort_index)
            SELECT gen_random_uuid(), 'Badge', 'custom', 'carrot', 'carrot', '{Fact}', $1, 0
            FROM generate_series(1, 499)
            RETURNING id
        )
        INSERT INTO family_badges (family_id, badge_id, is_removed, created_at)
        SELECT $1, id, false, now() FROM inserted
        """,
        parent.user["familyId"],
    )
    await parent.create_badge()
    return parent


async def test_family_cannot_create_a_501st_badge(parent_with_500_badges):
    assert get_exceeded_limit(await parent_with_500_badges.upload_badge()) == ("customBadges", 500)


async def test_family_cannot_add_a_501st_badge(parent_with_500_badges, stranger):
    badge = await stranger.create_badge()

    response = await parent_with_500_badges.post("/badges/redeem", {"shareCode": badge["shareCode"]})

    assert get_exceeded_limit(response) == ("customBadges", 500)


async def test_custom_foods_are_limited(parent, monkeypatch):
    monkeypatch.setattr("nibblecrate.badges.foods.MAX_CUSTOM_FOODS_PER_FAMILY", 1)
    await parent.create_food()

    response = await parent.post("/foods", {"name": "Jollof", "category": "dishes", "allergens": []})

    assert get_exceeded_limit(response) == ("customFoods", 1)


async def stream_chunks():
    for _ in range(65):
        yield bytes(1024)


@pytest.mark.parametrize("create_content", [lambda: bytes(65_537), stream_chunks], ids=["declared", "chunked"])
async def test_body_above_64_kilobytes_is_refused(parent, create_content):
    response = await parent.post("/awards", content=create_content(), headers={"Content-Type": "application/json"})

    assert get_error(response) == (413, "bodyTooLarge")
    assert get_details(response) == {"limitName": "bodyBytes", "limit": 65_536}
