from http import HTTPStatus

from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from nibblecrate.badges.images import MAX_IMAGE_BYTES, ImageFileTooLargeError
from nibblecrate.error_handlers import build_error_response
from nibblecrate.errors import ApiError, BodyTooLargeError

MAX_BODY_BYTES = 64 * 1024
UPLOAD_PATH = "/badges"


def create_limit_error(*, is_upload: bool) -> ApiError:
    if is_upload:
        return ImageFileTooLargeError()
    return BodyTooLargeError(
        f"body is limited to {MAX_BODY_BYTES} bytes", details={"limit_name": "bodyBytes", "limit": MAX_BODY_BYTES}
    )


class BodyLimitMiddleware:
    """Applies Starlette's body limit, and replaces its plain-text 413 with an `ErrorResponse` that names the limit."""

    def __init__(self, app: ASGIApp) -> None:
        self._default_app = RequestBodyLimitMiddleware(app, MAX_BODY_BYTES)
        self._upload_app = RequestBodyLimitMiddleware(app, MAX_IMAGE_BYTES + MAX_BODY_BYTES)

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_upload = scope.get("path") == UPLOAD_PATH
        is_replaced = False

        async def send_or_replace(message: Message) -> None:
            nonlocal is_replaced
            if message.get("status") == HTTPStatus.REQUEST_ENTITY_TOO_LARGE:
                is_replaced = True
                response = build_error_response(create_limit_error(is_upload=is_upload))
                await response(scope, receive, send)
            elif not is_replaced:
                await send(message)

        app = self._upload_app if is_upload else self._default_app
        await app(scope, receive, send_or_replace)
