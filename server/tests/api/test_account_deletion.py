from dev.client import generate_id
from tests.helpers import get_error


async def find_tables_containing(sql, text):
    tables = await sql.fetch("SELECT tablename FROM pg_tables WHERE schemaname = 'public'")
    return [
        table_name
        for (table_name,) in tables
        if await sql.fetchval(f"SELECT count(*) FROM {table_name} AS stored WHERE strpos(stored::text, $1) > 0", text)
    ]


async def test_deletion_leaves_no_personal_data_in_any_table(sign_in, stranger, sql):
    marker = generate_id()[:8] + "-marker"
    account = await sign_in(displayName=marker, authorizationCode=marker)
    email = account.user["email"]
    child = await account.create_child(name=marker)
    food = await account.create_food(name=marker)
    badge = await account.create_badge(name=marker, foodId=food["id"])
    await account.update_child(child, targetBadgeId=badge["id"])
    await account.create_opened_award(child, badgeId=badge["id"], note=marker)
    await account.set_pin()
    await account.redeem_reward(await account.create_reward(child, title=marker, cost=1))
    await account.share_child(child, stranger)
    await account.post("/auth/email", {"email": email})
    shared_child = await stranger.create_child()
    await account.accept_invitation(await stranger.create_invitation(shared_child, email=email, role="owner"))
    await account.create_invitation(shared_child)
    await stranger.create_invitation(await stranger.create_child(), email=email)
    award = await account.create_award(shared_child)
    await account.post("/notifications", {"awardId": award["id"], "userIds": [stranger.user["id"]]})
    personal_values = [marker, email, account.user["id"], account.user["familyId"], child["id"]]
    assert all([await find_tables_containing(sql, value) for value in personal_values])

    await account.delete("/account")

    assert [await find_tables_containing(sql, value) for value in personal_values] == [[], [], [], [], []]


async def test_deletion_ends_every_session(parent, sign_in):
    other_device = await sign_in(identity_token=parent.identity_token)

    await parent.delete("/account")

    assert get_error(await other_device.get("/sync")) == (401, "unauthenticated")


async def test_deleted_parents_children_leave_the_carers_list(parent, carer):
    await parent.delete("/account")

    assert (await carer.get_sync())["children"] == []


async def test_deleted_carers_award_loses_its_author_and_keeps_its_amount(parent, carer, child):
    award = await carer.create_opened_award(child, baseAmount=10)

    await carer.delete("/account")

    page = await parent.get_history(child, after_revision=award["revision"])
    assert page["awards"] == [award | {"awardedBy": None, "revision": page["revision"]}]
    assert page["child"]["balance"] == 10


async def test_other_family_keeps_the_badge_with_the_foods_artwork(parent, stranger):
    food = await stranger.create_food(category="fruit")
    await parent.redeem_badge(await stranger.create_badge(foodId=food["id"]))

    await stranger.delete("/account")

    sync = await parent.get_sync()
    [badge] = sync["customBadges"]
    assert (badge["imageName"], badge["imageUrl"], badge["shareCode"]) == ("category-fruit", None, None)
    assert sync["customFoods"] == [food]


async def test_uploaded_image_is_deleted_although_another_family_holds_the_badge(parent, stranger, http):
    badge = await parent.redeem_badge(await stranger.create_badge())

    await stranger.delete("/account")

    assert get_error(await http.get(badge["imageUrl"])) == (404, "notFound")


async def test_deletion_revokes_the_apple_token_of_an_earlier_sign_in(sign_in, identity_verifier):
    authorization_code = generate_id()
    first_device = await sign_in(authorizationCode=authorization_code)
    second_device = await sign_in(identity_token=first_device.identity_token)

    await second_device.delete("/account")

    assert identity_verifier.revoked_tokens[-1] == authorization_code
