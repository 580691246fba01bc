from http import HTTPStatus

from nibblecrate.errors import ApiError, ErrorCode


class InvalidIdentityTokenError(ApiError):
    status_code = HTTPStatus.UNAUTHORIZED
    error_code = ErrorCode.INVALID_IDENTITY_TOKEN


class ProviderUnavailableError(ApiError):
    """The provider neither accepted nor refused the credential, so the client may retry."""

    status_code = HTTPStatus.SERVICE_UNAVAILABLE
    error_code = ErrorCode.PROVIDER_UNAVAILABLE
