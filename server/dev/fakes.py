"""Stand-ins for the identity providers and the mail server."""

import hashlib
from typing import NamedTuple

from nibblecrate.auth.providers.identity import ProviderCredential, VerifiedIdentity
from nibblecrate.enums import Provider
from nibblecrate.mail.mailer import Email

NO_EMAIL_TOKEN_PREFIX = "no-email"


class FakeUser(NamedTuple):
    display_name: str
    email: str | None


DEMO_USERS = {
    "demo-parent": FakeUser("Alex", "alex@example.com"),
    "demo-therapist": FakeUser("Dr Patel", "dr.patel@example.com"),
    "demo-carer": FakeUser("Grandma", "grandma@example.com"),
}


class FakeIdentityVerifier:
    """Accepts any token. A token is the same user at every provider, because it always proves the same address.

    A token that starts with `no-email` has no address, like some Facebook accounts.
    """

    def __init__(self) -> None:
        self.users_by_token = dict(DEMO_USERS)
        self.revoked_tokens: list[str] = []

    async def verify_credential(self, provider: Provider, credential: ProviderCredential) -> VerifiedIdentity:
        token = credential.identity_token
        subject = hashlib.sha256(token.encode()).hexdigest()[:12]
        email = None if token.startswith(NO_EMAIL_TOKEN_PREFIX) else f"robin.{subject}@example.com"
        user = self.users_by_token.setdefault(token, FakeUser(credential.display_name or "Robin", email))
        return VerifiedIdentity(
            provider=provider,
            subject=subject,
            email=user.email,
            is_email_proved=True,
            display_name=user.display_name,
            apple_refresh_token=credential.authorization_code,
        )

    async def revoke_token(self, apple_refresh_token: str) -> None:
        self.revoked_tokens.append(apple_refresh_token)


class FakeMailer:
    """Prints and records each email."""

    def __init__(self) -> None:
        self._emails: list[Email] = []

    async def send_email(self, email: Email) -> None:
        self._emails.append(email)
        print(f"\nTo: {email.to}\nSubject: {email.subject}\n\n{email.text}", flush=True)

    def list_emails(self, address: str) -> list[Email]:
        return [email for email in self._emails if email.to == address.strip().lower()]
