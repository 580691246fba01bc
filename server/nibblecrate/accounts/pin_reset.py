"""Replacing a forgotten PIN."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from nibblecrate.accounts.pin import store_pin
from nibblecrate.accounts.schemas import PinReset
from nibblecrate.accounts.service import read_user
from nibblecrate.auth.models import CodePurpose, Identity
from nibblecrate.auth.providers.errors import InvalidIdentityTokenError
from nibblecrate.auth.providers.identity import ProviderCredential
from nibblecrate.auth.verification_codes import consume_verification_code, send_verification_code
from nibblecrate.context import AppContext
from nibblecrate.enums import Provider
from nibblecrate.errors import ConflictError, ErrorCode, ForbiddenError, InvalidFieldError, ValidationFailedError
from nibblecrate.rate_limits.service import CODE_ATTEMPTS_PER_ACCOUNT, commit_attempt


class EmailMissingError(ConflictError):
    error_code = ErrorCode.EMAIL_MISSING


class ReauthenticationError(ValidationFailedError):
    """A 422 and not a 401, because the caller's session is still valid."""

    error_code = ErrorCode.INVALID_IDENTITY_TOKEN


async def send_pin_reset_code(*, session: AsyncSession, context: AppContext, user_id: UUID, client_host: str) -> None:
    user = await read_user(session=session, user_id=user_id)
    if user.email is None:
        raise EmailMissingError("the account has no email address; reset the PIN with a provider sign-in")
    await send_verification_code(
        session=session, context=context, purpose=CodePurpose.PIN_RESET, email=user.email, client_host=client_host
    )


async def reauthenticate_user(*, session: AsyncSession, context: AppContext, user_id: UUID, body: PinReset) -> None:
    if body.provider is None or body.identity_token is None:
        raise InvalidFieldError(field="identityToken", message="is required, with provider, without an email address")
    await commit_attempt(session=session, settings=context.settings, limit=CODE_ATTEMPTS_PER_ACCOUNT, subject=user_id)
    credential = ProviderCredential(identity_token=body.identity_token, nonce=body.nonce)
    try:
        verified_identity = await context.identity_verifier.verify_credential(Provider(body.provider), credential)
    except InvalidIdentityTokenError as error:
        raise ReauthenticationError(error.message) from error
    identity = await session.get(Identity, (verified_identity.provider, verified_identity.subject))
    if identity is None or identity.user_id != user_id:
        raise ReauthenticationError("identityToken belongs to another account")


async def reset_pin(*, session: AsyncSession, context: AppContext, user_id: UUID, body: PinReset) -> None:
    user = await read_user(session=session, user_id=user_id)
    if user.email is None:
        await reauthenticate_user(session=session, context=context, user_id=user_id, body=body)
    elif body.verification_code is None:
        # A child who holds the phone can often complete a provider's flow with one tap.
        raise ForbiddenError("an account with an email address resets its PIN with verificationCode")
    else:
        await consume_verification_code(
            session=session,
            settings=context.settings,
            purpose=CodePurpose.PIN_RESET,
            email=user.email,
            typed_code=body.verification_code,
        )
    await store_pin(session=session, family_id=user.family_id, pin=body.pin)
