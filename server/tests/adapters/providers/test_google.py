import pytest

from nibblecrate.enums import Provider
from tests.adapters.providers.tokens import build_credential


async def verify_claims(verifier, claims):
    return await verifier.verify_credential(Provider.GOOGLE, build_credential(Provider.GOOGLE, claims=claims))


async def test_name_and_email_come_from_the_token(verifier):
    identity = await verify_claims(verifier, {"name": "Zoë Park", "email": "zoe@gmail.com"})

    assert (identity.display_name, identity.email) == ("Zoë Park", "zoe@gmail.com")


@pytest.mark.parametrize(
    "claims", [{"iss": "accounts.google.com"}, {"aud": "ios-client"}, {"nonce": "generated-by-the-sdk"}], ids=str
)
async def test_token_variant_is_accepted(verifier, claims):
    identity = await verify_claims(verifier, claims)

    assert identity.subject == "user-1"


@pytest.mark.parametrize(
    ("claims", "expected_is_proved"),
    [
        ({"email": "Zoe@Gmail.com", "email_verified": True}, True),
        ({"email": "zoe@example.com", "email_verified": True, "hd": "example.com"}, True),
        ({"email": "zoe@example.com", "email_verified": False, "hd": "example.com"}, False),
        ({"email": "zoe@example.com", "email_verified": True}, False),
        ({"email": "zoe@gmail.com.example.com", "email_verified": True}, False),
    ],
)
async def test_email_is_proved_only_when_google_hosts_it(verifier, claims, expected_is_proved):
    identity = await verify_claims(verifier, claims)

    assert identity.is_email_proved is expected_is_proved
