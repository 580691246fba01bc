"""Calls to the providers' HTTP APIs. No error message quotes a query string or a body, because both hold tokens."""

from typing import TypeVar

import httpx
from pydantic import BaseModel, ValidationError

from nibblecrate.auth.providers.errors import InvalidIdentityTokenError, ProviderUnavailableError

PROVIDER_TIMEOUT_SECONDS = 4

ModelT = TypeVar("ModelT", bound=BaseModel)


async def send_request(
    http_client: httpx.AsyncClient,
    method: str,
    url: str,
    *,
    params: dict[str, str] | None = None,
    data: dict[str, str] | None = None,
) -> httpx.Response:
    """Return a 2xx response, or a 400 or 401 response, whose body says why the provider refused the request."""
    try:
        response = await http_client.request(method, url, params=params, data=data, timeout=PROVIDER_TIMEOUT_SECONDS)
    except httpx.InvalidURL as error:
        raise InvalidIdentityTokenError("identity_token is too long for a query string") from error
    except httpx.RequestError as error:
        raise ProviderUnavailableError(f"{method} {url} failed with {type(error).__name__}") from error
    if not response.is_success and response.status_code not in {httpx.codes.BAD_REQUEST, httpx.codes.UNAUTHORIZED}:
        raise ProviderUnavailableError(f"{method} {url} returned status {response.status_code}")
    return response


def parse_response(response: httpx.Response, model: type[ModelT]) -> ModelT:
    try:
        return model.model_validate_json(response.content)
    except ValidationError:
        raise ProviderUnavailableError(f"{response.url.host} returned an invalid {model.__name__}") from None
