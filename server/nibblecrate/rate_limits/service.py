"""Rate limits. The counters are rows, so every server process shares them."""

import math
from dataclasses import dataclass
from datetime import datetime, timedelta
from http import HTTPStatus
from uuid import UUID

from sqlalchemy import case, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from nibblecrate.codes import compute_digest
from nibblecrate.config import Settings
from nibblecrate.database import get_current_time
from nibblecrate.errors import ApiError, ErrorCode
from nibblecrate.rate_limits.models import AttemptCounter


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_attempts: int
    window: timedelta


CODE_EMAILS_PER_ADDRESS = RateLimit("codeEmailsPerAddress", 5, timedelta(minutes=15))
CODE_EMAILS_PER_CLIENT = RateLimit("codeEmailsPerClient", 60, timedelta(hours=1))
INVITATIONS_PER_ADDRESS = RateLimit("invitationsPerAddress", 30, timedelta(hours=1))
INVITATIONS_PER_ACCOUNT = RateLimit("invitationsPerAccount", 60, timedelta(hours=1))
CODE_ATTEMPTS_PER_ACCOUNT = RateLimit("codeAttemptsPerAccount", 20, timedelta(minutes=15))
UPLOADS_PER_ACCOUNT = RateLimit("uploadsPerAccount", 600, timedelta(days=1))


class RateLimitedError(ApiError):
    status_code = HTTPStatus.TOO_MANY_REQUESTS
    error_code = ErrorCode.RATE_LIMITED


def count_seconds_until(timestamp: datetime) -> int:
    return math.ceil((timestamp - get_current_time()).total_seconds())


async def commit_attempt(*, session: AsyncSession, settings: Settings, limit: RateLimit, subject: str | UUID) -> None:
    """Count an attempt of `subject`, and raise `RateLimitedError` when it exceeds `limit`.

    This commits `session`, so that the attempt counts although the request fails. Call it before the request's
    writes and locks. It leaves `session` without a pooled connection, so slow work may follow.
    """
    now = get_current_time()
    is_expired = AttemptCounter.expires_at <= now
    result = await session.execute(
        insert(AttemptCounter)
        .values(
            limit_name=limit.name,
            subject_digest=compute_digest(settings=settings, text=str(subject)),
            attempt_count=1,
            expires_at=now + limit.window,
        )
        .on_conflict_do_update(
            index_elements=[AttemptCounter.limit_name, AttemptCounter.subject_digest],
            set_={
                "attempt_count": case((is_expired, 1), else_=AttemptCounter.attempt_count + 1),
                "expires_at": case((is_expired, now + limit.window), else_=AttemptCounter.expires_at),
            },
        )
        .returning(AttemptCounter.attempt_count, AttemptCounter.expires_at)
    )
    attempt_count, expires_at = result.one()
    await session.commit()
    if attempt_count > limit.max_attempts:
        raise RateLimitedError(
            f"{limit.name} is limited to {limit.max_attempts} in {limit.window}",
            details={
                "limit_name": limit.name,
                "limit": limit.max_attempts,
                "retry_after_seconds": count_seconds_until(expires_at),
            },
        )


async def count_code_attempt(*, session: AsyncSession, settings: Settings, user_id: UUID) -> None:
    """Count an invitation or badge code attempt unless the request succeeds.

    The attempt is committed, and then subtracted in the request's own transaction, which a failure rolls back.
    """
    await commit_attempt(session=session, settings=settings, limit=CODE_ATTEMPTS_PER_ACCOUNT, subject=user_id)
    await session.execute(
        update(AttemptCounter)
        .where(
            AttemptCounter.limit_name == CODE_ATTEMPTS_PER_ACCOUNT.name,
            AttemptCounter.subject_digest == compute_digest(settings=settings, text=str(user_id)),
        )
        .values(attempt_count=AttemptCounter.attempt_count - 1)
    )
