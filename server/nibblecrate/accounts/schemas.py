from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from nibblecrate.enums import Provider
from nibblecrate.schemas import NO_NUL, ApiModel, DisplayName, Pin, TypedCode, limit_text

ProviderName = Literal["apple", "google", "facebook"]
ProviderToken = Annotated[str, limit_text(max_length=8192), NO_NUL]


class UserRead(ApiModel):
    id: UUID
    email: str | None
    display_name: str
    provider: Provider
    family_id: UUID
    has_pin: bool
    created_at: datetime


class AccountUpdate(ApiModel):
    display_name: DisplayName


class PinUpdate(ApiModel):
    pin: Pin
    current_pin: Pin | None = Field(default=None, description="Required once a PIN is set.")


class PinVerification(ApiModel):
    pin: Pin


class PinReset(ApiModel):
    """Carries `verificationCode`, or `provider` and `identityToken` when the account has no email address."""

    pin: Pin
    verification_code: TypedCode | None = None
    provider: ProviderName | None = None
    identity_token: ProviderToken | None = None
    nonce: ProviderToken | None = None
