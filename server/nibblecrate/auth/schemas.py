from typing import Annotated

from nibblecrate.accounts.schemas import ProviderToken, UserRead
from nibblecrate.schemas import NO_NUL, ApiModel, Email, TypedCode, limit_text


class ProviderSignIn(ApiModel):
    identity_token: ProviderToken
    nonce: ProviderToken | None = None
    authorization_code: ProviderToken | None = None
    # The provider supplies this name, so a blank or long one is adjusted instead of failing the sign-in.
    display_name: Annotated[str, limit_text(min_length=0, max_length=1000), NO_NUL] | None = None


class EmailSignInRequest(ApiModel):
    email: Email


class EmailSignIn(ApiModel):
    email: Email
    verification_code: TypedCode


class SessionRead(ApiModel):
    session_token: str
    user: UserRead
