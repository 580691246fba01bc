from nibblecrate.auth.providers.identity import ProviderCredential, VerifiedIdentity
from nibblecrate.auth.providers.oidc import IdTokenClaims, IdTokenDecoder, check_nonce
from nibblecrate.auth.providers.settings import ProviderSettings
from nibblecrate.enums import Provider

ISSUERS = ("https://accounts.google.com", "accounts.google.com")
JWKS_URL = "https://www.googleapis.com/oauth2/v3/certs"


class GoogleVerifier:
    def __init__(self, settings: ProviderSettings, *, jwks_url: str = JWKS_URL) -> None:
        self._decoder = IdTokenDecoder(jwks_url=jwks_url, issuers=ISSUERS, audiences=settings.google_client_ids)

    async def verify_credential(self, credential: ProviderCredential) -> VerifiedIdentity:
        claims = await self._decoder.decode_token(credential.identity_token)
        # Google's SDK may add a nonce of its own, which the app never sees.
        if credential.nonce is not None:
            check_nonce(claims, expected_nonce=credential.nonce)
        return VerifiedIdentity(
            provider=Provider.GOOGLE,
            subject=claims.subject,
            email=claims.email,
            is_email_proved=_is_email_proved(claims),
            display_name=claims.name,
        )


def _is_email_proved(claims: IdTokenClaims) -> bool:
    """Google vouches only for the mailboxes that it hosts: any other may have changed owner since it was verified."""
    if claims.email is None:
        return False
    return claims.email.lower().endswith("@gmail.com") or (claims.email_verified and bool(claims.hosted_domain))
