import hmac

import httpx
from pydantic import BaseModel

from nibblecrate.auth.providers.errors import InvalidIdentityTokenError, ProviderUnavailableError
from nibblecrate.auth.providers.identity import ProviderCredential, VerifiedIdentity
from nibblecrate.auth.providers.oidc import IdTokenDecoder, check_nonce
from nibblecrate.auth.providers.settings import ProviderSettings
from nibblecrate.auth.providers.transport import ModelT, parse_response, send_request
from nibblecrate.enums import Provider
from nibblecrate.links.log_filter import install_query_string_filter

ISSUER = "https://www.facebook.com"
JWKS_URL = "https://limited.facebook.com/.well-known/oauth/openid/jwks/"
GRAPH_URL = "https://graph.facebook.com"

# Invalid parameter, invalid session and invalid access token. The Graph API also reports outages and rate limits with
# status 400, so the status alone does not identify a bad token.
INVALID_TOKEN_ERROR_CODES = frozenset({100, 102, 190})


class TokenMetadata(BaseModel):
    is_valid: bool
    app_id: str | None = None
    type: str | None = None
    user_id: str | None = None


class DebugTokenResponse(BaseModel):
    data: TokenMetadata


class Profile(BaseModel):
    id: str
    name: str | None = None
    email: str | None = None


class GraphErrorDetails(BaseModel):
    code: int


class GraphErrorResponse(BaseModel):
    error: GraphErrorDetails


class FacebookVerifier:
    def __init__(self, settings: ProviderSettings, http_client: httpx.AsyncClient, *, jwks_url: str = JWKS_URL) -> None:
        self._app_id = settings.facebook_app_id
        self._app_secret = settings.facebook_app_secret
        self._http_client = http_client
        self._decoder = IdTokenDecoder(jwks_url=jwks_url, issuers=[ISSUER], audiences=[self._app_id])
        # httpx logs each request URL, and the Graph API takes its tokens in the query string.
        install_query_string_filter()

    async def verify_credential(self, credential: ProviderCredential) -> VerifiedIdentity:
        """Verify a Limited Login JWT (iOS) or an opaque access token (Android)."""
        is_jwt = credential.identity_token.count(".") == 2
        if is_jwt:
            profile = await self._verify_limited_login(credential)
        else:
            profile = await self._verify_access_token(credential.identity_token)
        return VerifiedIdentity(
            provider=Provider.FACEBOOK,
            subject=profile.id,
            email=profile.email or None,
            is_email_proved=False,
            display_name=profile.name,
        )

    async def _verify_limited_login(self, credential: ProviderCredential) -> Profile:
        claims = await self._decoder.decode_token(credential.identity_token)
        check_nonce(claims, expected_nonce=credential.nonce)
        return Profile(id=claims.subject, name=claims.name, email=claims.email)

    async def _verify_access_token(self, access_token: str) -> Profile:
        metadata = await self._fetch_token_metadata(access_token)
        if not metadata.is_valid:
            raise InvalidIdentityTokenError("identity_token is expired, revoked or unknown to Facebook")
        if metadata.app_id != self._app_id:
            raise InvalidIdentityTokenError(f"identity_token belongs to app_id {metadata.app_id!r}")
        if metadata.type != "USER":
            raise InvalidIdentityTokenError(f"identity_token has type {metadata.type!r}, expected 'USER'")
        profile = await self._fetch_profile(access_token)
        if profile.id != metadata.user_id:
            raise InvalidIdentityTokenError("the user_id of identity_token does not match its profile")
        return profile

    async def _fetch_token_metadata(self, access_token: str) -> TokenMetadata:
        app_token = f"{self._app_id}|{self._app_secret.get_secret_value()}"
        params = {"input_token": access_token, "access_token": app_token}
        return (await self._query_graph("/debug_token", params, DebugTokenResponse)).data

    async def _fetch_profile(self, access_token: str) -> Profile:
        proof = hmac.new(self._app_secret.get_secret_value().encode(), access_token.encode(), "sha256").hexdigest()
        params = {"fields": "id,name,email", "access_token": access_token, "appsecret_proof": proof}
        return await self._query_graph("/me", params, Profile)

    async def _query_graph(self, path: str, params: dict[str, str], model: type[ModelT]) -> ModelT:
        response = await send_request(self._http_client, "GET", GRAPH_URL + path, params=params)
        if response.is_success:
            return parse_response(response, model)
        error_code = parse_response(response, GraphErrorResponse).error.code
        message = f"GET {GRAPH_URL}{path} returned error code {error_code}"
        if error_code in INVALID_TOKEN_ERROR_CODES:
            raise InvalidIdentityTokenError(message)
        raise ProviderUnavailableError(message)
