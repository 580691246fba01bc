import pytest

from dev.client import generate_email
from nibblecrate.jobs import create_scheduler
from tests.helpers import advance_clock, get_values


async def run_scheduled_jobs(database):
    for job in create_scheduler(database).get_jobs():
        await job.func(*job.args)


@pytest.mark.parametrize(
    ("days", "expected_statuses"), [(6, ["active", "active", "invited"]), (7, ["active", "active"])]
)
@pytest.mark.usefixtures("carer")
async def test_only_expired_invitations_are_deleted(database, parent, child, days, expected_statuses):
    await parent.create_invitation(child)

    with advance_clock(days=days):
        await run_scheduled_jobs(database)

    assert get_values((await parent.get_sync())["memberships"], "status") == expected_statuses


@pytest.mark.parametrize("table_name", ["verification_codes", "attempt_counters", "notifications", "user_sessions"])
async def test_expired_rows_are_deleted(database, sql, parent, carer, child, table_name):
    await parent.post("/auth/email", {"email": generate_email()})
    award = await parent.create_award(child)
    await parent.post("/notifications", {"awardId": award["id"], "userIds": [carer.user["id"]]})

    with advance_clock(days=400):
        await run_scheduled_jobs(database)

    assert await sql.fetchval(f"SELECT count(*) FROM {table_name}") == 0
