from contextlib import contextmanager

import pytest
from sqlalchemy import event

from tests.helpers import get_invalid_fields, get_values, read_all_pages


@contextmanager
def record_statements(database):
    statements = []

    def record_statement(statement, **_arguments):
        statements.append(statement)

    event.listen(database.engine.sync_engine, "before_cursor_execute", record_statement, named=True)
    yield statements
    event.remove(database.engine.sync_engine, "before_cursor_execute", record_statement)


@pytest.fixture
def two_row_pages(monkeypatch):
    monkeypatch.setattr("nibblecrate.sync.service.HISTORY_PAGE_SIZE", 2)


@pytest.mark.parametrize("family_count", [0, 1, 4])
async def test_sync_takes_a_fixed_number_of_queries(sign_in, database, family_count):
    therapist = await sign_in()
    for _ in range(family_count):
        parent = await sign_in()
        child = await parent.create_child()
        await parent.share_child(child, therapist)
        await parent.create_reward(child)
        await parent.create_opened_award(child)
        await parent.create_badge(foodId=(await parent.create_food())["id"])
    await therapist.get_catalog()

    with record_statements(database) as statements:
        await therapist.get_sync()

    assert len(statements) == 8


async def test_incremental_history_page_takes_five_queries(parent, child, database):
    award = await parent.create_award(child)

    with record_statements(database) as statements:
        await parent.get_history(child, after_revision=award["revision"] - 1)

    assert len(statements) == 5


async def test_incremental_pull_holds_only_the_changed_rows(parent, child):
    first_award = await parent.create_award(child)
    second_award = await parent.create_award(child)
    opened_award = await parent.update_award(first_award, state="opened")

    page = await parent.get_history(child, after_revision=second_award["revision"])

    assert (page["awards"], page["revision"], page["hasMore"]) == ([opened_award], 4, False)


@pytest.mark.usefixtures("two_row_pages")
async def test_pages_hold_every_award_and_redemption_once(parent, child):
    await parent.set_pin()
    reward = await parent.create_reward(child, cost=1)
    entries = [
        await parent.create_opened_award(child),
        await parent.redeem_reward(reward),
        await parent.redeem_reward(reward),
        await parent.redeem_reward(reward),
        await parent.create_award(child),
    ]

    pages = await read_all_pages(parent, child)

    assert [page["awards"] + page["redemptions"] for page in pages] == [entries[:2], entries[2:4], entries[4:]]


@pytest.mark.usefixtures("two_row_pages")
async def test_only_the_last_page_carries_the_child(parent, child):
    for _ in range(3):
        await parent.create_award(child)
    renamed_child = await parent.update_child(child, name="Amelia")

    pages = await read_all_pages(parent, child)

    assert [(page["revision"], page["child"]) for page in pages] == [(3, None), (5, renamed_child)]


@pytest.mark.usefixtures("two_row_pages")
async def test_page_never_splits_a_revision(parent, child):
    await parent.create_opened_award(child, badgeId="carrot")
    await parent.create_opened_award(child, badgeId="cucumber")
    await parent.create_award(child, badgeId="pea")

    pages = await read_all_pages(parent, child)

    badge_ids = [get_values(page["awards"], "badgeId") for page in pages]
    assert badge_ids == [["carrot", "cucumber", "quest-crunch-club"], ["pea"]]


@pytest.mark.parametrize("after_revision", [-1, 2**31, "latest"])
async def test_invalid_revision_is_named(parent, child, after_revision):
    response = await parent.get(f"/children/{child['id']}/history?afterRevision={after_revision}")

    assert get_invalid_fields(response) == ["afterRevision"]


@pytest.mark.parametrize("path", ["/sync", "/children/{id}/history", "/notifications"])
async def test_family_data_is_not_cacheable(parent, child, path):
    assert (await parent.get(path.format(id=child["id"]))).headers["Cache-Control"] == "no-store"
