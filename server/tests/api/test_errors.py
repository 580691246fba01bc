import asyncio
import json
from unittest.mock import AsyncMock

import httpx
import pytest

from dev.client import build_child_body
from tests.helpers import get_error, get_invalid_fields

JSON_HEADERS = {"Content-Type": "application/json"}


async def test_unknown_path_is_an_error_response(http):
    response = await http.get("/unknown")

    assert response.json() == {"errorCode": "notFound", "message": "Not Found", "details": {}}


async def test_wrong_method_is_an_error_response(http):
    assert get_error(await http.delete("/sync")) == (405, "methodNotAllowed")


@pytest.mark.parametrize(
    "content",
    [b"{", b"\xff\xfe\xfd", b"[]", b"", b"[" * 50_000, b"9" * 5000, b'{"birthYear": NaN}'],
    ids=["truncated", "binary", "array", "empty", "nested", "huge number", "NaN"],
)
async def test_malformed_body_is_a_validation_error(parent, content):
    response = await parent.post("/children", content=content, headers=JSON_HEADERS)

    assert get_error(response) == (422, "validationFailed")


@pytest.mark.parametrize("character", ["\x00", "\ud800"], ids=["NUL", "lone surrogate"])
@pytest.mark.parametrize(
    ("method", "path", "field"),
    [
        ("POST", "/auth/apple", "identityToken"),
        ("POST", "/auth/apple", "displayName"),
        ("POST", "/auth/email", "email"),
        ("POST", "/auth/email/verify", "verificationCode"),
        ("PATCH", "/account", "displayName"),
        ("POST", "/children", "name"),
        ("POST", "/children", "currency"),
        ("POST", "/awards", "id"),
        ("POST", "/awards", "badgeId"),
        ("POST", "/awards", "createdAt"),
        ("POST", "/awards", "note"),
        ("POST", "/awards", "triviaShown"),
        ("POST", "/rewards", "title"),
        ("POST", "/foods", "name"),
        ("POST", "/badges/redeem", "shareCode"),
    ],
)
async def test_unstorable_character_is_refused_and_its_field_named(parent, method, path, field, character):
    content = json.dumps({field: f"a{character}b@example.com"})

    response = await parent.request(method, path, content=content, headers=JSON_HEADERS)

    assert field in get_invalid_fields(response)


async def test_write_whose_commit_fails_is_not_acknowledged(parent, monkeypatch):
    monkeypatch.setattr("sqlalchemy.ext.asyncio.AsyncSession.commit", AsyncMock(side_effect=ConnectionResetError))

    assert get_error(await parent.post("/children", build_child_body())) == (503, "serviceUnavailable")


async def test_failed_request_is_rolled_back_on_a_connection_that_was_in_autocommit(parent, child, stranger):
    other_child = await stranger.create_child()
    await asyncio.gather(*(stranger.create_award(other_child) for _ in range(30)))

    response = await parent.patch(f"/children/{child['id']}", {"currency": "stars", "targetBadgeId": "unknown"})

    assert (response.status_code, await parent.get_child(child)) == (422, child)


async def test_unexpected_error_reveals_nothing(app, identity_verifier, monkeypatch):
    monkeypatch.setattr(identity_verifier, "verify_credential", AsyncMock(side_effect=RuntimeError("private detail")))
    transport = httpx.ASGITransport(app, raise_app_exceptions=False)

    async with httpx.AsyncClient(transport=transport, base_url="http://testserver") as http:
        response = await http.post("/auth/apple", json={"identityToken": "token"})

    assert response.json() == {"errorCode": "internalError", "message": "internal server error", "details": {}}
