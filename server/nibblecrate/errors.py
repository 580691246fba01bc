"""The errors that the API reports, and the body that carries them. Each domain subclasses `ApiError`."""

from enum import StrEnum
from http import HTTPStatus
from typing import ClassVar

from pydantic import ConfigDict, with_config
from pydantic.alias_generators import to_camel
from typing_extensions import TypedDict

from nibblecrate.schemas import ApiModel


class ErrorCode(StrEnum):
    UNAUTHENTICATED = "unauthenticated"
    FORBIDDEN = "forbidden"
    NOT_FOUND = "notFound"
    METHOD_NOT_ALLOWED = "methodNotAllowed"
    VALIDATION_FAILED = "validationFailed"
    LIMIT_EXCEEDED = "limitExceeded"
    BODY_TOO_LARGE = "bodyTooLarge"
    RATE_LIMITED = "rateLimited"
    INVALID_IDENTITY_TOKEN = "invalidIdentityToken"
    PROVIDER_UNAVAILABLE = "providerUnavailable"
    MAIL_UNAVAILABLE = "mailUnavailable"
    SERVICE_UNAVAILABLE = "serviceUnavailable"
    INTERNAL_ERROR = "internalError"
    MALFORMED_CODE = "malformedCode"
    INVALID_VERIFICATION_CODE = "invalidVerificationCode"
    CODE_NOT_FOUND = "codeNotFound"
    ALREADY_IN_CATALOG = "alreadyInCatalog"
    ALREADY_MEMBER = "alreadyMember"
    WRONG_PIN = "wrongPin"
    PIN_LOCKED = "pinLocked"
    PIN_NOT_SET = "pinNotSet"
    EMAIL_MISSING = "emailMissing"
    INSUFFICIENT_BALANCE = "insufficientBalance"
    COST_CHANGED = "costChanged"
    REWARD_ARCHIVED = "rewardArchived"
    NOTE_CONFLICT = "noteConflict"
    REVISION_CONFLICT = "revisionConflict"
    ID_CONFLICT = "idConflict"
    CURRENCY_SWITCH_BLOCKED = "currencySwitchBlocked"
    ENTRY_BEFORE_CURRENCY_SWITCH = "entryBeforeCurrencySwitch"
    BADGE_UNAVAILABLE = "badgeUnavailable"
    INVALID_IMAGE = "invalidImage"
    TRUNCATED_IMAGE = "truncatedImage"
    IMAGE_TOO_LARGE = "imageTooLarge"


class FieldError(TypedDict):
    field: str
    message: str


@with_config(ConfigDict(alias_generator=to_camel, validate_by_name=True))
class ErrorDetails(TypedDict, total=False):
    """The values from which the app words its own message."""

    fields: list[FieldError]
    limit_name: str
    limit: int
    retry_after_seconds: int
    attempts_remaining: int
    current_note: str | None
    current_cost: int


class ErrorResponse(ApiModel):
    error_code: ErrorCode
    message: str
    details: ErrorDetails


class ApiError(Exception):
    status_code: ClassVar[int] = HTTPStatus.INTERNAL_SERVER_ERROR
    error_code: ClassVar[ErrorCode] = ErrorCode.INTERNAL_ERROR

    def __init__(self, message: str, *, details: ErrorDetails | None = None) -> None:
        super().__init__(message)
        self.message = message
        self.details: ErrorDetails = details or {}


class UnauthenticatedError(ApiError):
    status_code = HTTPStatus.UNAUTHORIZED
    error_code = ErrorCode.UNAUTHENTICATED


class ForbiddenError(ApiError):
    status_code = HTTPStatus.FORBIDDEN
    error_code = ErrorCode.FORBIDDEN


class NotFoundError(ApiError):
    status_code = HTTPStatus.NOT_FOUND
    error_code = ErrorCode.NOT_FOUND


class BodyTooLargeError(ApiError):
    status_code = HTTPStatus.REQUEST_ENTITY_TOO_LARGE
    error_code = ErrorCode.BODY_TOO_LARGE


class ConflictError(ApiError):
    """Base class of the errors for a request that the stored state does not allow."""

    status_code = HTTPStatus.CONFLICT


class IdConflictError(ConflictError):
    error_code = ErrorCode.ID_CONFLICT


class ValidationFailedError(ApiError):
    status_code = HTTPStatus.UNPROCESSABLE_ENTITY
    error_code = ErrorCode.VALIDATION_FAILED


class InvalidFieldError(ValidationFailedError):
    """A field is well formed, but its value is not valid for the stored state."""

    def __init__(self, *, field: str, message: str) -> None:
        super().__init__(f"{field}: {message}", details={"fields": [{"field": field, "message": message}]})


class LimitExceededError(ValidationFailedError):
    error_code = ErrorCode.LIMIT_EXCEEDED

    def __init__(self, *, limit_name: str, limit: int) -> None:
        super().__init__(f"{limit_name} is limited to {limit}", details={"limit_name": limit_name, "limit": limit})
