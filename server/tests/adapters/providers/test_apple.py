import logging
from unittest.mock import ANY

import httpx
import jwt
import pytest

from nibblecrate.auth.providers.errors import InvalidIdentityTokenError, ProviderUnavailableError
from nibblecrate.enums import Provider
from tests.adapters.providers.tokens import APPLE_CLIENT_KEY, NONCE_SHA256, build_credential

TOKEN_URL = "https://appleid.apple.com/auth/token"
REVOCATION_URL = "https://appleid.apple.com/auth/revoke"
FAILURES = [httpx.ConnectTimeout("timeout"), httpx.Response(503), httpx.Response(400, json={"error": "invalid_client"})]


@pytest.fixture(autouse=True)
def set_successful_responses(provider_api):
    provider_api.responses[TOKEN_URL] = httpx.Response(200, json={"refresh_token": "refresh-1"})
    provider_api.responses[REVOCATION_URL] = httpx.Response(200)


async def verify_credential(verifier, **overrides):
    return await verifier.verify_credential(Provider.APPLE, build_credential(Provider.APPLE, **overrides))


@pytest.mark.parametrize(
    ("email_verified", "expected_is_proved"),
    [(True, True), ("true", True), (False, False), ("false", False), (None, False)],
)
async def test_email_verified_may_be_a_string_or_a_boolean(verifier, email_verified, expected_is_proved):
    identity = await verify_credential(verifier, claims={"email": "zoe@example.com", "email_verified": email_verified})

    assert identity.is_email_proved is expected_is_proved


async def test_display_name_comes_from_the_app(verifier):
    identity = await verify_credential(verifier, display_name="Zoë Park")

    assert identity.display_name == "Zoë Park"


async def test_nonce_claim_is_not_accepted_as_the_raw_nonce(verifier):
    with pytest.raises(InvalidIdentityTokenError, match="nonce does not match"):
        await verify_credential(verifier, nonce=NONCE_SHA256)


@pytest.mark.parametrize(("nonce", "nonce_claim"), [(None, NONCE_SHA256), ("abc", None), (None, None)])
async def test_nonce_is_required(verifier, nonce, nonce_claim):
    with pytest.raises(InvalidIdentityTokenError, match="nonce is required"):
        await verify_credential(verifier, nonce=nonce, claims={"nonce": nonce_claim})


async def test_credential_without_a_code_has_no_refresh_token(verifier):
    identity = await verify_credential(verifier)

    assert identity.apple_refresh_token is None


async def test_ios_code_is_exchanged_with_the_bundle_id(verifier, provider_api):
    await verify_credential(verifier, authorization_code="code-1")

    assert provider_api.get_last_form() == {
        "grant_type": "authorization_code",
        "code": "code-1",
        "client_id": "app.nibblecrate",
        "client_secret": ANY,
    }


async def test_android_code_is_exchanged_with_the_services_id_and_redirect_uri(verifier, provider_api):
    await verify_credential(verifier, authorization_code="code-1", claims={"aud": "app.nibblecrate.web"})

    form = provider_api.get_last_form()
    assert (form["client_id"], form["redirect_uri"]) == ("app.nibblecrate.web", "https://example.com/apple")


async def test_client_secret_is_a_short_lived_es256_token_of_the_team(verifier, provider_api):
    await verify_credential(verifier, authorization_code="code-1")

    client_secret = provider_api.get_last_form()["client_secret"]
    public_key = jwt.Key.load(APPLE_CLIENT_KEY.public_key(), "ES256")
    claims = jwt.decode(client_secret, public_key, audience="https://appleid.apple.com")
    assert jwt.get_unverified_header(client_secret)["kid"] == "KEY1234567"
    assert (claims["iss"], claims["sub"], claims["exp"] - claims["iat"]) == ("TEAM123456", "app.nibblecrate", 300)


async def test_used_code_is_refused(verifier, provider_api):
    provider_api.responses[TOKEN_URL] = httpx.Response(400, json={"error": "invalid_grant"})

    with pytest.raises(InvalidIdentityTokenError, match="invalid_grant"):
        await verify_credential(verifier, authorization_code="code-1")


@pytest.mark.parametrize("failure", [*FAILURES, httpx.Response(200, text="<html>")], ids=repr)
async def test_failed_code_exchange_is_provider_unavailable(verifier, provider_api, failure):
    provider_api.responses[TOKEN_URL] = failure

    with pytest.raises(ProviderUnavailableError):
        await verify_credential(verifier, authorization_code="code-1")


@pytest.mark.parametrize("client_id", ["app.nibblecrate", "app.nibblecrate.web"])
async def test_refresh_token_is_revoked_by_the_client_that_obtained_it(verifier, provider_api, client_id):
    identity = await verify_credential(verifier, authorization_code="code-1", claims={"aud": client_id})

    await verifier.revoke_token(identity.apple_refresh_token)

    assert provider_api.requests[-1].url == REVOCATION_URL
    assert provider_api.get_last_form() == {
        "token": "refresh-1",
        "token_type_hint": "refresh_token",
        "client_id": client_id,
        "client_secret": ANY,
    }


@pytest.mark.parametrize("failure", FAILURES, ids=repr)
async def test_failed_revocation_is_logged_without_the_token(verifier, provider_api, caplog, failure):
    caplog.set_level(logging.DEBUG)
    identity = await verify_credential(verifier, authorization_code="code-1")
    provider_api.responses[REVOCATION_URL] = failure

    await verifier.revoke_token(identity.apple_refresh_token)

    assert "Apple refresh token was not revoked" in caplog.text
    assert "refresh-1" not in caplog.text
