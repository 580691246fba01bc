"""The interface between sign-in and the identity providers."""

from dataclasses import dataclass, field
from typing import Protocol

from nibblecrate.enums import Provider


@dataclass(frozen=True, kw_only=True)
class ProviderCredential:
    """The unverified result of a provider's flow on the device. `nonce` is the raw value, not its hash."""

    identity_token: str = field(repr=False)
    nonce: str | None = field(default=None, repr=False)
    authorization_code: str | None = field(default=None, repr=False)
    display_name: str | None = None


@dataclass(frozen=True, kw_only=True)
class VerifiedIdentity:
    """A provider's user, keyed by `provider` and `subject`.

    `is_email_proved` is true only when the provider vouches that the user controls `email`.
    `apple_refresh_token` is an opaque value to store and later pass to `IdentityVerifier.revoke_token`.
    """

    provider: Provider
    subject: str
    email: str | None
    is_email_proved: bool
    display_name: str | None
    apple_refresh_token: str | None = field(default=None, repr=False)


class IdentityVerifier(Protocol):
    async def verify_credential(self, provider: Provider, credential: ProviderCredential) -> VerifiedIdentity:
        """Return the user of `credential`, or raise `InvalidIdentityTokenError` or `ProviderUnavailableError`."""

    async def revoke_token(self, apple_refresh_token: str) -> None:
        """End the user's authorization at Apple. A failure is logged, not raised, so it cannot block a deletion."""
