import pytest
from pydantic import ValidationError

from nibblecrate.auth.providers.errors import InvalidIdentityTokenError
from nibblecrate.auth.providers.identity import ProviderCredential
from nibblecrate.auth.providers.verifier import create_identity_verifier
from nibblecrate.enums import Provider
from tests.adapters.certificates import serialize_private_key
from tests.adapters.providers.tokens import PROVIDER_KEY, build_settings


@pytest.mark.parametrize("private_key", ["change-me", serialize_private_key(PROVIDER_KEY)], ids=["placeholder", "RSA"])
def test_apple_key_that_cannot_sign_es256_is_refused(private_key):
    with pytest.raises(ValidationError, match="apple_private_key"):
        build_settings(apple_private_key=private_key)


def test_validation_error_does_not_quote_the_secret():
    with pytest.raises(ValidationError) as raised:
        build_settings(apple_private_key="secret-without-pem-header")

    assert "secret-without-pem-header" not in str(raised.value)


def test_google_needs_at_least_one_client_id():
    with pytest.raises(ValidationError, match="google_client_ids"):
        build_settings(google_client_ids=[])


async def test_email_is_not_configured_as_a_token_provider():
    verifier = create_identity_verifier(build_settings())

    with pytest.raises(InvalidIdentityTokenError, match="provider 'email'"):
        await verifier.verify_credential(Provider.EMAIL, ProviderCredential(identity_token="token"))
