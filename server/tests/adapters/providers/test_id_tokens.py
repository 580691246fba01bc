"""The checks that apply to the ID tokens of all three providers."""

import time

import pytest

from nibblecrate.auth.providers.errors import InvalidIdentityTokenError, ProviderUnavailableError
from nibblecrate.auth.providers.identity import ProviderCredential
from nibblecrate.enums import Provider
from tests.adapters.providers.tokens import PROVIDER_KEY, UNPUBLISHED_KEY, build_credential

pytestmark = pytest.mark.parametrize("provider", [Provider.APPLE, Provider.GOOGLE, Provider.FACEBOOK])


async def test_valid_token_identifies_its_subject(verifier, provider):
    identity = await verifier.verify_credential(provider, build_credential(provider))

    assert (identity.provider, identity.subject) == (provider, "user-1")


async def test_token_without_an_email_proves_no_address(verifier, provider):
    identity = await verifier.verify_credential(provider, build_credential(provider, claims={"email_verified": True}))

    assert (identity.email, identity.is_email_proved) == (None, False)


async def test_wrong_signature_is_refused(verifier, provider):
    credential = build_credential(provider, signing_key=UNPUBLISHED_KEY)

    with pytest.raises(InvalidIdentityTokenError, match="InvalidSignatureError") as raised:
        await verifier.verify_credential(provider, credential)

    assert (raised.value.status_code, raised.value.error_code) == (401, "invalidIdentityToken")


async def test_unknown_key_id_is_refused(verifier, provider):
    credential = build_credential(provider, key_id="unknown-key")

    with pytest.raises(InvalidIdentityTokenError):
        await verifier.verify_credential(provider, credential)


@pytest.mark.parametrize(("algorithm", "signing_key"), [("none", None), ("HS256", "s" * 32), ("RS512", PROVIDER_KEY)])
async def test_algorithm_other_than_rs256_is_refused(verifier, provider, algorithm, signing_key):
    credential = build_credential(provider, algorithm=algorithm, signing_key=signing_key)

    with pytest.raises(InvalidIdentityTokenError, match="InvalidAlgorithmError"):
        await verifier.verify_credential(provider, credential)


@pytest.mark.parametrize(
    ("claims", "expected_reason"),
    [
        ({"iss": "https://example.com"}, "InvalidIssuerError"),
        ({"aud": "another-app"}, "InvalidAudienceError"),
        ({"exp": 1_700_000_000}, "ExpiredSignatureError"),
        ({"iss": None}, "MissingRequiredClaimError"),
        ({"aud": None}, "MissingRequiredClaimError"),
        ({"exp": None}, "MissingRequiredClaimError"),
        ({"sub": None}, "ValidationError"),
        ({"sub": ""}, "ValidationError"),
    ],
    ids=str,
)
async def test_wrong_or_missing_claim_is_refused(verifier, provider, claims, expected_reason):
    credential = build_credential(provider, claims=claims)

    with pytest.raises(InvalidIdentityTokenError, match=expected_reason):
        await verifier.verify_credential(provider, credential)


@pytest.mark.parametrize("nonce", ["another-nonce", "né🥕"])
async def test_wrong_nonce_is_refused(verifier, provider, nonce):
    credential = build_credential(provider, claims={"nonce": "token-nonce"}, nonce=nonce)

    with pytest.raises(InvalidIdentityTokenError, match="nonce does not match"):
        await verifier.verify_credential(provider, credential)


async def test_provider_clock_may_run_ten_seconds_ahead(verifier, provider):
    credential = build_credential(provider, claims={"iat": int(time.time()) + 10})

    identity = await verifier.verify_credential(provider, credential)

    assert identity.subject == "user-1"


@pytest.mark.parametrize("identity_token", ["..", "not.a.token", "é.🥕.é"])
async def test_malformed_token_is_refused_without_a_key_download(verifier, jwks_server, provider, identity_token):
    with pytest.raises(InvalidIdentityTokenError):
        await verifier.verify_credential(provider, ProviderCredential(identity_token=identity_token))

    assert jwks_server.request_count == 0


async def test_key_set_is_cached_between_sign_ins(verifier, jwks_server, provider):
    await verifier.verify_credential(provider, build_credential(provider))
    await verifier.verify_credential(provider, build_credential(provider))

    assert jwks_server.request_count == 1


async def test_unreachable_key_endpoint_is_provider_unavailable(verifier, jwks_server, provider):
    jwks_server.drops_connections = True

    with pytest.raises(ProviderUnavailableError) as raised:
        await verifier.verify_credential(provider, build_credential(provider))

    assert (raised.value.status_code, raised.value.error_code) == (503, "providerUnavailable")


@pytest.mark.parametrize("body", ["<html>Maintenance</html>", '{"keys": []}'])
async def test_unusable_key_set_is_provider_unavailable(verifier, jwks_server, provider, body):
    jwks_server.body = body

    with pytest.raises(ProviderUnavailableError):
        await verifier.verify_credential(provider, build_credential(provider))


async def test_retry_succeeds_after_an_outage(verifier, jwks_server, provider):
    credential = build_credential(provider)
    jwks_server.status_code = 503
    with pytest.raises(ProviderUnavailableError):
        await verifier.verify_credential(provider, credential)
    jwks_server.status_code = 200

    identity = await verifier.verify_credential(provider, credential)

    assert identity.subject == "user-1"
