"""Generated keys, and ID tokens in the shape that each provider documents."""

import time

import jwt
from cryptography.hazmat.primitives.asymmetric import ec, rsa

from nibblecrate.auth.providers.identity import ProviderCredential
from nibblecrate.auth.providers.settings import ProviderSettings
from nibblecrate.enums import Provider
from tests.adapters.certificates import serialize_private_key

PROVIDER_KEY_ID = "provider-key"
PROVIDER_KEY = rsa.generate_private_key(public_exponent=65537, key_size=2048)
UNPUBLISHED_KEY = rsa.generate_private_key(public_exponent=65537, key_size=2048)
APPLE_CLIENT_KEY = ec.generate_private_key(ec.SECP256R1())

RAW_NONCE = "abc"
NONCE_SHA256 = "ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad"

PROVIDER_CLAIMS = {
    Provider.APPLE: {"iss": "https://appleid.apple.com", "aud": "app.nibblecrate", "nonce": NONCE_SHA256},
    Provider.GOOGLE: {"iss": "https://accounts.google.com", "aud": "web-client"},
    Provider.FACEBOOK: {"iss": "https://www.facebook.com", "aud": "1234", "nonce": RAW_NONCE},
}


def build_settings(**overrides):
    values = {
        "apple_team_id": "TEAM123456",
        "apple_key_id": "KEY1234567",
        "apple_private_key": serialize_private_key(APPLE_CLIENT_KEY),
        "apple_services_id": "app.nibblecrate.web",
        "apple_redirect_uri": "https://example.com/apple",
        "google_client_ids": ["web-client", "ios-client"],
        "facebook_app_id": "1234",
        "facebook_app_secret": "facebook-secret",
    }
    return ProviderSettings(**values | overrides)


def build_credential(
    provider, *, claims=None, signing_key=PROVIDER_KEY, algorithm="RS256", key_id=PROVIDER_KEY_ID, **credential_fields
):
    """Return a valid credential with the given overrides. A claim whose value is None is omitted."""
    issued_at = int(time.time())
    all_claims = (
        {"sub": "user-1", "iat": issued_at, "exp": issued_at + 600} | PROVIDER_CLAIMS[provider] | (claims or {})
    )
    payload = {name: value for name, value in all_claims.items() if value is not None}
    if "nonce" in PROVIDER_CLAIMS[provider]:
        credential_fields.setdefault("nonce", RAW_NONCE)
    bound_key = jwt.Key.load(signing_key, algorithm) if signing_key else None
    identity_token = jwt.encode(payload, bound_key, algorithm=algorithm, headers={"kid": key_id})
    return ProviderCredential(identity_token=identity_token, **credential_fields)
