"""Maps every exception to an `ErrorResponse`."""

import logging
from http import HTTPStatus

import asyncpg
from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from sqlalchemy.exc import DBAPIError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from nibblecrate.database import DATABASE_ERRORS
from nibblecrate.errors import (
    ApiError,
    BodyTooLargeError,
    ErrorCode,
    ErrorResponse,
    FieldError,
    NotFoundError,
    UnauthenticatedError,
    ValidationFailedError,
)

# Connection exception, transaction rollback, insufficient resources, object not in prerequisite state, and
# operator intervention.
RETRYABLE_SQLSTATE_CLASSES = ("08", "40", "53", "55", "57")

logger = logging.getLogger(__name__)


class MethodNotAllowedError(ApiError):
    status_code = HTTPStatus.METHOD_NOT_ALLOWED
    error_code = ErrorCode.METHOD_NOT_ALLOWED


class ServiceUnavailableError(ApiError):
    status_code = HTTPStatus.SERVICE_UNAVAILABLE
    error_code = ErrorCode.SERVICE_UNAVAILABLE


FRAMEWORK_ERROR_CLASSES: dict[int, type[ApiError]] = {
    error_class.status_code: error_class
    for error_class in (UnauthenticatedError, NotFoundError, MethodNotAllowedError, BodyTooLargeError)
}


def build_error_response(error: ApiError) -> Response:
    body = ErrorResponse(error_code=error.error_code, message=error.message, details=error.details)
    response = Response(
        body.model_dump_json(by_alias=True), status_code=error.status_code, media_type="application/json"
    )
    if error.status_code == HTTPStatus.UNAUTHORIZED:
        response.headers["WWW-Authenticate"] = "Bearer"
    if "retry_after_seconds" in error.details:
        response.headers["Retry-After"] = str(error.details["retry_after_seconds"])
    return response


def is_retryable(error: Exception) -> bool:
    if isinstance(error, DBAPIError):
        return error.connection_invalidated or is_retryable(error.driver_exception)
    if isinstance(error, asyncpg.PostgresError):
        return str(error.sqlstate).startswith(RETRYABLE_SQLSTATE_CLASSES)
    # asyncpg raises InternalClientError for a connection that PostgreSQL ended between two statements.
    return isinstance(error, OSError | PoolTimeoutError | asyncpg.InternalClientError)


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_request: Request, error: ApiError) -> Response:
        return build_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_request: Request, error: RequestValidationError) -> Response:
        # A location starts with "body", "path" or "query", and ends with an index for an item of a list.
        fields = [
            FieldError(field=[part for part in item["loc"] if isinstance(part, str)][-1], message=item["msg"])
            for item in error.errors()
        ]
        message = "; ".join(f"{field['field']}: {field['message']}" for field in fields)
        return build_error_response(ValidationFailedError(message, details={"fields": fields}))

    @app.exception_handler(HTTPException)
    async def handle_framework_error(_request: Request, error: HTTPException) -> Response:
        # The framework's other errors all concern a body that it could not parse.
        error_class = FRAMEWORK_ERROR_CLASSES.get(error.status_code, ValidationFailedError)
        response = build_error_response(error_class(error.detail))
        response.headers.update(error.headers or {})
        return response

    async def handle_database_error(_request: Request, error: Exception) -> Response:
        if not is_retryable(error):
            raise error
        logger.warning("database request failed with %s", type(error).__name__)
        return build_error_response(ServiceUnavailableError("the database is unavailable; retry the request"))

    for database_error_class in DATABASE_ERRORS:
        app.add_exception_handler(database_error_class, handle_database_error)

    @app.exception_handler(Exception)
    async def handle_unexpected_error(_request: Request, _error: Exception) -> Response:
        # Starlette raises the exception again after this response, and the ASGI server logs it.
        return build_error_response(ApiError("internal server error"))
