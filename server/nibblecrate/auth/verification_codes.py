"""Emailed single-use codes, for sign-in and for PIN reset."""

import hmac
from datetime import timedelta

from sqlalchemy import delete, update
from sqlalchemy.ext.asyncio import AsyncSession

from nibblecrate.auth.models import CodePurpose, VerificationCode
from nibblecrate.codes import compute_digest, generate_code, normalize_code
from nibblecrate.config import Settings
from nibblecrate.context import AppContext
from nibblecrate.database import get_current_time
from nibblecrate.errors import ErrorCode, ValidationFailedError
from nibblecrate.mail.messages import build_pin_reset_email, build_sign_in_email
from nibblecrate.rate_limits.service import CODE_EMAILS_PER_ADDRESS, CODE_EMAILS_PER_CLIENT, commit_attempt

CODE_LENGTH = 8
CODE_LIFETIME = timedelta(minutes=15)
MAX_ATTEMPTS = 5
EMAIL_BUILDERS = {CodePurpose.SIGN_IN: build_sign_in_email, CodePurpose.PIN_RESET: build_pin_reset_email}


class InvalidVerificationCodeError(ValidationFailedError):
    error_code = ErrorCode.INVALID_VERIFICATION_CODE

    def __init__(self, *, attempts_remaining: int) -> None:
        super().__init__(
            "verificationCode is wrong, expired or used", details={"attempts_remaining": attempts_remaining}
        )


async def send_verification_code(
    *, session: AsyncSession, context: AppContext, purpose: CodePurpose, email: str, client_host: str
) -> None:
    """Email a new code. Earlier codes stay valid, because emails can arrive out of order."""
    settings = context.settings
    await commit_attempt(session=session, settings=settings, limit=CODE_EMAILS_PER_CLIENT, subject=client_host)
    await commit_attempt(session=session, settings=settings, limit=CODE_EMAILS_PER_ADDRESS, subject=email)
    code = generate_code(CODE_LENGTH)
    build_email = EMAIL_BUILDERS[purpose]
    await context.mailer.send_email(
        build_email(to=email, code=code, lifetime=CODE_LIFETIME, public_url=settings.public_url)
    )
    session.add(
        VerificationCode(
            email_digest=compute_digest(settings=settings, text=email),
            purpose=purpose,
            code_digest=compute_digest(settings=settings, text=code),
            expires_at=get_current_time() + CODE_LIFETIME,
        )
    )


async def consume_verification_code(
    *, session: AsyncSession, settings: Settings, purpose: CodePurpose, email: str, typed_code: str
) -> None:
    """Raise unless `typed_code` is a valid code for `email`, and then invalidate all of that address's codes.

    This commits `session` before the comparison, so that a wrong code counts although the request fails.
    """
    code_digest = compute_digest(settings=settings, text=normalize_code(typed_code, length=CODE_LENGTH))
    email_digest = compute_digest(settings=settings, text=email)
    is_for_email = (VerificationCode.email_digest == email_digest) & (VerificationCode.purpose == purpose)
    result = await session.scalars(
        update(VerificationCode)
        .where(
            is_for_email,
            VerificationCode.expires_at > get_current_time(),
            VerificationCode.attempt_count < MAX_ATTEMPTS,
        )
        .values(attempt_count=VerificationCode.attempt_count + 1)
        .returning(VerificationCode)
    )
    valid_codes = result.all()
    await session.commit()

    if not any(hmac.compare_digest(code.code_digest, code_digest) for code in valid_codes):
        attempts_remaining = max((MAX_ATTEMPTS - code.attempt_count for code in valid_codes), default=0)
        raise InvalidVerificationCodeError(attempts_remaining=attempts_remaining)
    deleted_digests = await session.scalars(
        delete(VerificationCode).where(is_for_email).returning(VerificationCode.code_digest)
    )
    # Of two simultaneous requests with the right code, only one deletes its row.
    if code_digest not in deleted_digests.all():
        raise InvalidVerificationCodeError(attempts_remaining=0)
