"""The quest `crunch-club` consists of the carrot and cucumber badges."""

from tests.helpers import get_values


async def complete_quest(account, child):
    await account.create_opened_award(child, badgeId="carrot")
    return await account.create_opened_award(child, badgeId="cucumber")


async def list_quest_crates(account, child):
    awards = (await account.get_history(child))["awards"]
    return [award for award in awards if award["badgeId"] == "quest-crunch-club"]


async def test_last_opening_grants_a_sealed_crate_of_amount_zero(parent, child):
    last_award = await complete_quest(parent, child)

    [crate] = await list_quest_crates(parent, child)

    assert (crate["state"], crate["amount"], crate["revision"]) == ("sealed", 0, last_award["revision"])


async def test_crate_has_the_latest_tasting_date_of_its_awards(parent, child):
    for badge_id, tasting_date in [("carrot", "2025-03-09"), ("carrot", "2025-03-02"), ("cucumber", "2025-03-05")]:
        await parent.create_opened_award(
            child, badgeId=badge_id, createdAt="2025-03-10T12:00:00Z", tastingDate=tasting_date
        )

    [crate] = await list_quest_crates(parent, child)

    assert crate["tastingDate"] == "2025-03-09"


async def test_award_of_a_sibling_does_not_count(parent, child):
    await parent.create_opened_award(await parent.create_child(), badgeId="carrot")

    await parent.create_opened_award(child, badgeId="cucumber")

    assert await list_quest_crates(parent, child) == []


async def test_completion_by_a_sibling_leaves_the_quest_open(parent, child):
    await complete_quest(parent, await parent.create_child())

    await complete_quest(parent, child)

    assert len(await list_quest_crates(parent, child)) == 1


async def test_sealed_award_does_not_count(parent, child):
    await parent.create_award(child, badgeId="carrot")

    await parent.create_opened_award(child, badgeId="cucumber")

    assert await list_quest_crates(parent, child) == []


async def test_voided_award_does_not_count(parent, child):
    await parent.update_award(await parent.create_opened_award(child, badgeId="carrot"), state="voided")

    await parent.create_opened_award(child, badgeId="cucumber")

    assert await list_quest_crates(parent, child) == []


async def test_repeated_awards_grant_no_second_crate(parent, child):
    await complete_quest(parent, child)

    await complete_quest(parent, child)

    assert len(await list_quest_crates(parent, child)) == 1


async def test_quest_with_an_excluded_food_is_not_granted(parent, child):
    await parent.update_child(child, excludedFoodIds=["carrot"])

    await complete_quest(parent, child)

    assert await list_quest_crates(parent, child) == []


async def test_lifting_the_exclusion_grants_a_complete_quest(parent, child):
    await parent.update_child(child, excludedFoodIds=["carrot"])
    await complete_quest(parent, child)

    await parent.update_child(child, excludedFoodIds=[])

    assert len(await list_quest_crates(parent, child)) == 1


async def test_completion_is_never_revoked(parent, child):
    last_award = await complete_quest(parent, child)

    await parent.update_award(last_award, state="voided")
    await parent.update_child(child, excludedFoodIds=["carrot"])

    assert get_values((await parent.get_sync())["questCompletions"], "questId") == ["crunch-club"]
