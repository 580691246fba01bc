"""Validation of OpenID Connect ID tokens against a provider's published keys."""

import asyncio
import hmac
from collections.abc import Sequence

import jwt
from pydantic import BaseModel, Field, ValidationError

from nibblecrate.auth.providers.errors import InvalidIdentityTokenError, ProviderUnavailableError
from nibblecrate.auth.providers.transport import PROVIDER_TIMEOUT_SECONDS

CLOCK_SKEW_SECONDS = 30


class IdTokenClaims(BaseModel):
    subject: str = Field(alias="sub", min_length=1)
    audience: str = Field(alias="aud")
    nonce: str | None = None
    name: str | None = None
    email: str | None = None
    email_verified: bool = False  # Apple may send "true" or "false", which pydantic converts.
    hosted_domain: str | None = Field(default=None, alias="hd")


class IdTokenDecoder:
    def __init__(self, *, jwks_url: str, issuers: Sequence[str], audiences: Sequence[str]) -> None:
        self._jwks_client = jwt.PyJWKClient(jwks_url, timeout=PROVIDER_TIMEOUT_SECONDS)
        self._issuers = issuers
        self._audiences = audiences

    async def decode_token(self, identity_token: str) -> IdTokenClaims:
        """Check the signature, algorithm, issuer, audience and lifetime of `identity_token`."""
        try:
            # PyJWKClient blocks while it downloads the key set.
            signing_key = await asyncio.to_thread(self._fetch_signing_key, identity_token)
            payload = jwt.decode(
                identity_token,
                signing_key,
                algorithms=["RS256"],
                issuer=self._issuers,
                audience=self._audiences,
                leeway=CLOCK_SKEW_SECONDS,
                options={"require": ["exp", "iat"]},
            )
            return IdTokenClaims.model_validate(payload)
        except (jwt.PyJWTError, ValidationError) as error:
            raise InvalidIdentityTokenError(f"identity_token was refused with {type(error).__name__}") from error

    def _fetch_signing_key(self, identity_token: str) -> jwt.PyJWK:
        key_id = jwt.get_unverified_header(identity_token).get("kid", "")
        try:
            return self._jwks_client.get_signing_key(key_id)
        # PyJWKClient does not wrap a connection reset (OSError) or a body that is not JSON (ValueError).
        except (jwt.PyJWKClientConnectionError, jwt.PyJWKSetError, OSError, ValueError) as error:
            raise ProviderUnavailableError(f"the key set at {self._jwks_client.uri} is unavailable") from error


def check_nonce(claims: IdTokenClaims, *, expected_nonce: str | None) -> None:
    if not claims.nonce or not expected_nonce:
        raise InvalidIdentityTokenError("nonce is required in both the request and identity_token")
    if not hmac.compare_digest(claims.nonce.encode(), expected_nonce.encode()):
        raise InvalidIdentityTokenError("nonce does not match the nonce claim of identity_token")
