import logging

import httpx
import pytest

from nibblecrate.auth.providers.errors import InvalidIdentityTokenError, ProviderUnavailableError
from nibblecrate.auth.providers.identity import ProviderCredential, VerifiedIdentity
from nibblecrate.enums import Provider
from tests.adapters.providers.tokens import build_credential

DEBUG_TOKEN_URL = "https://graph.facebook.com/debug_token"
PROFILE_URL = "https://graph.facebook.com/me"
CREDENTIAL = ProviderCredential(identity_token="EAAtoken")
TOKEN_METADATA = {"is_valid": True, "app_id": "1234", "type": "USER", "user_id": "user-1"}
PROFILE_FIELDS = {"name": "Zoë Park", "email": "zoe@example.com"}
EXPECTED_IDENTITY = VerifiedIdentity(
    provider=Provider.FACEBOOK,
    subject="user-1",
    email="zoe@example.com",
    is_email_proved=False,
    display_name="Zoë Park",
)


@pytest.fixture(autouse=True)
def set_successful_responses(provider_api):
    provider_api.responses[DEBUG_TOKEN_URL] = httpx.Response(200, json={"data": TOKEN_METADATA})
    provider_api.responses[PROFILE_URL] = httpx.Response(200, json={"id": "user-1"} | PROFILE_FIELDS)


async def test_access_token_gives_the_profile_with_an_unproved_email(verifier):
    assert await verifier.verify_credential(Provider.FACEBOOK, CREDENTIAL) == EXPECTED_IDENTITY


async def test_limited_login_gives_the_same_identity_without_the_graph_api(verifier, provider_api):
    identity = await verifier.verify_credential(
        Provider.FACEBOOK, build_credential(Provider.FACEBOOK, claims=PROFILE_FIELDS)
    )

    assert identity == EXPECTED_IDENTITY
    assert provider_api.requests == []


async def test_limited_login_requires_a_nonce(verifier):
    with pytest.raises(InvalidIdentityTokenError, match="nonce is required"):
        await verifier.verify_credential(Provider.FACEBOOK, build_credential(Provider.FACEBOOK, nonce=None))


async def test_profile_may_have_no_email(verifier, provider_api):
    provider_api.responses[PROFILE_URL] = httpx.Response(200, json={"id": "user-1", "name": "Zoë Park"})

    identity = await verifier.verify_credential(Provider.FACEBOOK, CREDENTIAL)

    assert identity.email is None


async def test_access_token_is_inspected_with_the_app_token(verifier, provider_api):
    await verifier.verify_credential(Provider.FACEBOOK, CREDENTIAL)

    params = dict(provider_api.requests[0].url.params)
    assert params == {"input_token": "EAAtoken", "access_token": "1234|facebook-secret"}


async def test_profile_request_is_signed_with_the_app_secret(verifier, provider_api):
    await verifier.verify_credential(Provider.FACEBOOK, CREDENTIAL)

    assert dict(provider_api.requests[1].url.params) == {
        "fields": "id,name,email",
        "access_token": "EAAtoken",
        "appsecret_proof": "3139fd7fd52213db77d566016f898c6a152ee84414ade647d84c7041581a7bb9",
    }


@pytest.mark.parametrize(
    ("overrides", "expected_reason"),
    [
        ({"is_valid": False}, "expired, revoked or unknown"),
        ({"app_id": "9999"}, "app_id '9999'"),
        ({"type": "PAGE"}, "type 'PAGE'"),
        ({"user_id": "user-2"}, "user_id"),
        ({"user_id": None}, "user_id"),
    ],
)
async def test_access_token_with_wrong_metadata_is_refused(verifier, provider_api, overrides, expected_reason):
    provider_api.responses[DEBUG_TOKEN_URL] = httpx.Response(200, json={"data": TOKEN_METADATA | overrides})

    with pytest.raises(InvalidIdentityTokenError, match=expected_reason):
        await verifier.verify_credential(Provider.FACEBOOK, CREDENTIAL)


@pytest.mark.parametrize("error_code", [100, 102, 190])
async def test_graph_error_about_the_token_is_a_refusal(verifier, provider_api, error_code):
    provider_api.responses[DEBUG_TOKEN_URL] = httpx.Response(400, json={"error": {"code": error_code}})

    with pytest.raises(InvalidIdentityTokenError):
        await verifier.verify_credential(Provider.FACEBOOK, CREDENTIAL)


async def test_access_token_too_long_for_a_url_is_refused(verifier):
    with pytest.raises(InvalidIdentityTokenError):
        await verifier.verify_credential(Provider.FACEBOOK, ProviderCredential(identity_token="🥕" * 8000))


@pytest.mark.parametrize("url", [DEBUG_TOKEN_URL, PROFILE_URL])
@pytest.mark.parametrize(
    "failure",
    [
        pytest.param(httpx.ConnectError("refused"), id="unreachable"),
        pytest.param(httpx.ReadTimeout("timeout"), id="timeout"),
        pytest.param(httpx.Response(500), id="server error"),
        pytest.param(httpx.Response(400, json={"error": {"code": 4}}), id="rate limit"),
        pytest.param(httpx.Response(200, text="<html>"), id="not JSON"),
    ],
)
async def test_graph_outage_is_provider_unavailable(verifier, provider_api, url, failure):
    provider_api.responses[url] = failure

    with pytest.raises(ProviderUnavailableError):
        await verifier.verify_credential(Provider.FACEBOOK, CREDENTIAL)


async def test_log_holds_no_token_or_secret(verifier, provider_api, caplog):
    caplog.set_level(logging.DEBUG, logger="httpx")
    graph_error = {"code": 190, "message": "Malformed access token EAAtoken"}
    provider_api.responses[PROFILE_URL] = httpx.Response(400, json={"error": graph_error})

    with pytest.raises(InvalidIdentityTokenError):
        await verifier.verify_credential(Provider.FACEBOOK, CREDENTIAL)

    assert caplog.messages == [
        'HTTP Request: GET https://graph.facebook.com/debug_token "HTTP/1.1 200 OK"',
        'HTTP Request: GET https://graph.facebook.com/me "HTTP/1.1 400 Bad Request"',
        "Sign-in with provider facebook failed: GET https://graph.facebook.com/me returned error code 190",
    ]
