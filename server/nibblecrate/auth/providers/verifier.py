"""The production `IdentityVerifier`."""

import logging
from dataclasses import dataclass

import httpx

from nibblecrate.auth.providers.apple import AppleVerifier
from nibblecrate.auth.providers.errors import InvalidIdentityTokenError, ProviderUnavailableError
from nibblecrate.auth.providers.facebook import FacebookVerifier
from nibblecrate.auth.providers.google import GoogleVerifier
from nibblecrate.auth.providers.identity import IdentityVerifier, ProviderCredential, VerifiedIdentity
from nibblecrate.auth.providers.settings import ProviderSettings
from nibblecrate.enums import Provider

logger = logging.getLogger(__name__)


@dataclass(frozen=True, kw_only=True)
class CompositeVerifier:
    apple: AppleVerifier
    google: GoogleVerifier
    facebook: FacebookVerifier

    async def verify_credential(self, provider: Provider, credential: ProviderCredential) -> VerifiedIdentity:
        try:
            return await self._get_verifier(provider).verify_credential(credential)
        except (InvalidIdentityTokenError, ProviderUnavailableError) as error:
            # A wrong client id or secret looks like a bad token, so the operator needs the reason for both errors.
            logger.warning("Sign-in with provider %s failed: %s", provider, error)
            raise

    async def revoke_token(self, apple_refresh_token: str) -> None:
        await self.apple.revoke_token(apple_refresh_token)

    def _get_verifier(self, provider: Provider) -> AppleVerifier | GoogleVerifier | FacebookVerifier:
        match provider:
            case Provider.APPLE:
                return self.apple
            case Provider.GOOGLE:
                return self.google
            case Provider.FACEBOOK:
                return self.facebook
            case Provider.EMAIL:
                raise InvalidIdentityTokenError("provider 'email' issues no identity_token")


def create_identity_verifier(settings: ProviderSettings) -> IdentityVerifier:
    # Sign-ins are too rare to reuse a connection, and a client that keeps none open needs no closing.
    http_client = httpx.AsyncClient(limits=httpx.Limits(max_keepalive_connections=0))
    return CompositeVerifier(
        apple=AppleVerifier(settings, http_client),
        google=GoogleVerifier(settings),
        facebook=FacebookVerifier(settings, http_client),
    )
