"""The family's PIN and its lockout."""

import asyncio
import hashlib
import hmac
import secrets
from datetime import timedelta
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from nibblecrate.accounts.models import Family
from nibblecrate.accounts.service import lock_family
from nibblecrate.database import get_current_time
from nibblecrate.errors import ConflictError, ErrorCode, ErrorDetails, InvalidFieldError, ValidationFailedError
from nibblecrate.live.events import EventType, publish_event
from nibblecrate.rate_limits.service import RateLimitedError, count_seconds_until

MAX_PIN_FAILURES = 5
FIRST_LOCKOUT_SECONDS = 60
MAX_LOCKOUT_SECONDS = 24 * 60 * 60


class WrongPinError(ValidationFailedError):
    error_code = ErrorCode.WRONG_PIN


class PinLockedError(RateLimitedError):
    error_code = ErrorCode.PIN_LOCKED


class PinNotSetError(ConflictError):
    error_code = ErrorCode.PIN_NOT_SET


async def hash_pin(*, pin: str, salt: str) -> str:
    digest = await asyncio.to_thread(hashlib.scrypt, pin.encode(), salt=salt.encode(), n=2**14, r=8, p=1)
    return f"{salt}${digest.hex()}"


async def is_matching_pin(*, pin: str, pin_hash: str) -> bool:
    salt, _, _ = pin_hash.partition("$")
    return hmac.compare_digest(await hash_pin(pin=pin, salt=salt), pin_hash)


def clear_failures(family: Family) -> None:
    family.pin_failure_count = 0
    family.pin_locked_until = None


def record_failure(family: Family) -> ErrorDetails:
    """Count a wrong PIN. The fifth in a row starts a lockout, and each one after it doubles the lockout."""
    family.pin_failure_count += 1
    if family.pin_failure_count < MAX_PIN_FAILURES:
        return {"attempts_remaining": MAX_PIN_FAILURES - family.pin_failure_count}
    doubling_count = family.pin_failure_count - MAX_PIN_FAILURES
    lockout_seconds = min(FIRST_LOCKOUT_SECONDS * 2**doubling_count, MAX_LOCKOUT_SECONDS)
    family.pin_locked_until = get_current_time() + timedelta(seconds=lockout_seconds)
    return {"attempts_remaining": 0, "retry_after_seconds": lockout_seconds}


async def commit_pin_attempt(*, session: AsyncSession, family_id: UUID, pin: str) -> None:
    """Raise unless `pin` is the family's PIN.

    This commits `session` before it reports the result, so that a wrong PIN counts although the request fails. Call
    it before the request's writes and locks. The family's row lock makes simultaneous attempts count one by one.
    """
    family = await lock_family(session=session, family_id=family_id)
    if family.parent_pin_hash is None:
        raise PinNotSetError("the account has no PIN")
    if family.pin_locked_until is not None and family.pin_locked_until > get_current_time():
        raise PinLockedError(
            f"PIN entry is locked until {family.pin_locked_until.isoformat()}",
            details={"retry_after_seconds": count_seconds_until(family.pin_locked_until)},
        )
    if not await is_matching_pin(pin=pin, pin_hash=family.parent_pin_hash):
        details = record_failure(family)
        await session.commit()
        raise WrongPinError("pin does not match the account's PIN", details=details)
    clear_failures(family)
    await session.commit()


async def store_pin(*, session: AsyncSession, family_id: UUID, pin: str) -> None:
    family = await lock_family(session=session, family_id=family_id)
    family.parent_pin_hash = await hash_pin(pin=pin, salt=secrets.token_hex(16))
    clear_failures(family)
    await publish_event(session=session, event_type=EventType.CHANGED, recipient_ids=[family.owner_user_id])


async def change_pin(*, session: AsyncSession, family_id: UUID, pin: str, current_pin: str | None) -> None:
    family = await lock_family(session=session, family_id=family_id)
    if family.parent_pin_hash is not None:
        if current_pin is None:
            raise InvalidFieldError(field="currentPin", message="is required once a PIN is set")
        await commit_pin_attempt(session=session, family_id=family_id, pin=current_pin)
    await store_pin(session=session, family_id=family_id, pin=pin)
