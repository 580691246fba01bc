"""Scheduled work. Every server process runs it, so each job is idempotent."""

from datetime import UTC, timedelta

from apscheduler.schedulers.asyncio import AsyncIOScheduler
from sqlalchemy import delete

from nibblecrate.auth.models import UserSession, VerificationCode
from nibblecrate.database import Database, get_current_time
from nibblecrate.memberships.models import Membership
from nibblecrate.notifications.models import Notification
from nibblecrate.rate_limits.models import AttemptCounter

CLEANUP_INTERVAL_MINUTES = 10
NOTIFICATION_LIFETIME = timedelta(days=7)


async def delete_expired_rows(database: Database) -> None:
    """Codes, invitations and sessions are checked again when they are used, so a late run grants nothing."""
    now = get_current_time()
    statements = (
        delete(VerificationCode).where(VerificationCode.expires_at <= now),
        delete(Membership).where(Membership.expires_at <= now),
        delete(UserSession).where(UserSession.expires_at <= now),
        delete(AttemptCounter).where(AttemptCounter.expires_at <= now),
        delete(Notification).where(Notification.created_at <= now - NOTIFICATION_LIFETIME),
    )
    # One transaction a table, so that the job never holds locks in an order that conflicts with a request's.
    for statement in statements:
        async with database.engine.begin() as connection:
            await connection.execute(statement)


def create_scheduler(database: Database) -> AsyncIOScheduler:
    scheduler = AsyncIOScheduler(timezone=UTC)
    scheduler.add_job(
        delete_expired_rows,
        "interval",
        args=[database],
        minutes=CLEANUP_INTERVAL_MINUTES,
        jitter=60,
        misfire_grace_time=None,
    )
    return scheduler
