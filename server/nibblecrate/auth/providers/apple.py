import hashlib
import logging
from datetime import UTC, datetime, timedelta

import httpx
import jwt
from pydantic import BaseModel

from nibblecrate.auth.providers.errors import InvalidIdentityTokenError, ProviderUnavailableError
from nibblecrate.auth.providers.identity import ProviderCredential, VerifiedIdentity
from nibblecrate.auth.providers.oidc import IdTokenDecoder, check_nonce
from nibblecrate.auth.providers.settings import ProviderSettings
from nibblecrate.auth.providers.transport import parse_response, send_request
from nibblecrate.enums import Provider
from nibblecrate.links.settings import APP_ID

ISSUER = "https://appleid.apple.com"
JWKS_URL = f"{ISSUER}/auth/keys"
TOKEN_URL = f"{ISSUER}/auth/token"
REVOCATION_URL = f"{ISSUER}/auth/revoke"
CLIENT_SECRET_LIFETIME = timedelta(minutes=5)

logger = logging.getLogger(__name__)


class TokenResponse(BaseModel):
    refresh_token: str


class OAuthErrorResponse(BaseModel):
    error: str


class AppleVerifier:
    def __init__(self, settings: ProviderSettings, http_client: httpx.AsyncClient, *, jwks_url: str = JWKS_URL) -> None:
        self._settings = settings
        self._signing_key = jwt.Key.load(settings.apple_private_key.get_secret_value(), "ES256")
        self._http_client = http_client
        self._decoder = IdTokenDecoder(
            jwks_url=jwks_url, issuers=[ISSUER], audiences=[APP_ID, settings.apple_services_id]
        )

    async def verify_credential(self, credential: ProviderCredential) -> VerifiedIdentity:
        claims = await self._decoder.decode_token(credential.identity_token)
        nonce_hash = hashlib.sha256(credential.nonce.encode()).hexdigest() if credential.nonce else None
        check_nonce(claims, expected_nonce=nonce_hash)
        apple_refresh_token = None
        if credential.authorization_code:
            apple_refresh_token = await self._exchange_code(credential.authorization_code, client_id=claims.audience)
        return VerifiedIdentity(
            provider=Provider.APPLE,
            subject=claims.subject,
            email=claims.email or None,
            is_email_proved=bool(claims.email) and claims.email_verified,
            display_name=credential.display_name,
            apple_refresh_token=apple_refresh_token,
        )

    async def revoke_token(self, apple_refresh_token: str) -> None:
        client_id, _, refresh_token = apple_refresh_token.partition(":")
        form = {"token": refresh_token, "token_type_hint": "refresh_token"}
        try:
            await self._post_form(REVOCATION_URL, form, client_id=client_id)
        except (InvalidIdentityTokenError, ProviderUnavailableError) as error:
            logger.warning("Apple refresh token was not revoked: %s", error)

    async def _exchange_code(self, authorization_code: str, *, client_id: str) -> str:
        """Return `<client_id>:<refresh token>`, because only the client that obtained a token can revoke it."""
        form = {"grant_type": "authorization_code", "code": authorization_code}
        if client_id == self._settings.apple_services_id:
            form["redirect_uri"] = self._settings.apple_redirect_uri
        response = await self._post_form(TOKEN_URL, form, client_id=client_id)
        return f"{client_id}:{parse_response(response, TokenResponse).refresh_token}"

    async def _post_form(self, url: str, form: dict[str, str], *, client_id: str) -> httpx.Response:
        client_fields = {"client_id": client_id, "client_secret": self._sign_client_secret(client_id)}
        response = await send_request(self._http_client, "POST", url, data=form | client_fields)
        if response.is_success:
            return response
        oauth_error = parse_response(response, OAuthErrorResponse).error
        message = f"POST {url} returned error {oauth_error!r}"
        # Every other OAuth error, such as invalid_client, is a fault in this server's settings.
        if oauth_error == "invalid_grant":
            raise InvalidIdentityTokenError(message)
        raise ProviderUnavailableError(message)

    def _sign_client_secret(self, client_id: str) -> str:
        issued_at = datetime.now(UTC)
        return jwt.encode(
            {
                "iss": self._settings.apple_team_id,
                "sub": client_id,
                "aud": ISSUER,
                "iat": issued_at,
                "exp": issued_at + CLIENT_SECRET_LIFETIME,
            },
            self._signing_key,
            headers={"kid": self._settings.apple_key_id},
        )
