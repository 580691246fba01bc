import asyncio
from unittest.mock import AsyncMock

import pytest

from dev.client import generate_email, generate_id
from nibblecrate.auth.providers.errors import InvalidIdentityTokenError, ProviderUnavailableError
from nibblecrate.auth.providers.identity import VerifiedIdentity
from nibblecrate.enums import Provider
from nibblecrate.mail.mailer import MailUnavailableError
from tests.helpers import advance_clock, get_details, get_emailed_code, get_error, get_status_codes


@pytest.fixture
def email():
    return generate_email()


@pytest.fixture
def request_code(http, mailer):
    async def request_code(email):
        (await http.post("/auth/email", json={"email": email})).raise_for_status()
        return get_emailed_code(mailer, email)

    return request_code


@pytest.fixture
def verify_code(http):
    return lambda email, code: http.post("/auth/email/verify", json={"email": email, "verificationCode": code})


@pytest.fixture
def sign_in_by_email(request_code, verify_code):
    async def sign_in_by_email(email):
        return (await verify_code(email, await request_code(email))).json()["user"]

    return sign_in_by_email


@pytest.fixture
def sign_in_by_provider(http, identity_verifier, monkeypatch):
    async def sign_in_by_provider(*, email, is_email_proved=True, subject=None):
        identity = VerifiedIdentity(
            provider=Provider.GOOGLE,
            subject=subject or generate_id(),
            email=email,
            is_email_proved=is_email_proved,
            display_name=None,
        )
        monkeypatch.setattr(identity_verifier, "verify_credential", AsyncMock(return_value=identity))
        return (await http.post("/auth/google", json={"identityToken": "token"})).json()["user"]

    return sign_in_by_provider


async def test_emailed_code_is_exchanged_for_a_session(http, email, request_code, verify_code):
    session = (await verify_code(email, await request_code(email))).json()

    response = await http.get("/sync", headers={"Authorization": f"Bearer {session['sessionToken']}"})

    user = response.json()["user"]
    assert (user["email"], user["provider"], user["hasPin"]) == (email, "email", False)


async def test_addresses_that_differ_in_case_and_spaces_are_one_account(sign_in_by_email):
    first_user = await sign_in_by_email(" Gran@Example.com ")

    second_user = await sign_in_by_email("gran@example.com")

    assert (second_user["id"], second_user["displayName"]) == (first_user["id"], "Gran")


async def test_code_is_accepted_as_people_type_it(email, request_code, verify_code):
    code = await request_code(email)

    response = await verify_code(email, f" {code[:4].lower()}-{code[4:]} ")

    assert response.status_code == 200


async def test_fetching_the_link_does_not_consume_the_code(http, email, request_code, verify_code):
    code = await request_code(email)

    page = await http.get("/links/sign-in", params={"email": email, "code": code})

    assert (page.status_code, (await verify_code(email, code)).status_code) == (200, 200)


async def test_code_works_once_among_simultaneous_requests(email, request_code, verify_code):
    code = await request_code(email)

    responses = await asyncio.gather(*(verify_code(email, code) for _ in range(3)))

    assert get_status_codes(responses) == [200, 422, 422]


@pytest.mark.parametrize(("minutes", "expected_status_code"), [(14, 200), (15, 422)])
async def test_code_expires_after_15_minutes(email, request_code, verify_code, minutes, expected_status_code):
    code = await request_code(email)

    with advance_clock(minutes=minutes):
        response = await verify_code(email, code)

    assert response.status_code == expected_status_code


@pytest.mark.parametrize(("wrong_attempt_count", "expected_status_code"), [(4, 200), (5, 422)])
async def test_code_allows_five_attempts(email, request_code, verify_code, wrong_attempt_count, expected_status_code):
    code = await request_code(email)
    await asyncio.gather(*(verify_code(email, "ZZZZZZZZ") for _ in range(wrong_attempt_count)))

    response = await verify_code(email, code)

    assert response.status_code == expected_status_code


async def test_wrong_code_reports_the_remaining_attempts(email, request_code, verify_code):
    await request_code(email)

    response = await verify_code(email, "ZZZZZZZZ")

    assert get_details(response) == {"attemptsRemaining": 4}


async def test_code_of_another_address_is_refused(email, request_code, verify_code):
    await request_code(email)

    response = await verify_code(email, await request_code(generate_email()))

    assert get_error(response) == (422, "invalidVerificationCode")


async def test_earlier_code_stays_valid_after_a_resend(email, request_code, verify_code):
    first_code = await request_code(email)
    await request_code(email)

    assert (await verify_code(email, first_code)).status_code == 200


async def test_unreachable_mail_server_is_a_retryable_error(http, email, mailer, monkeypatch):
    monkeypatch.setattr(mailer, "send_email", AsyncMock(side_effect=MailUnavailableError("connection refused")))

    response = await http.post("/auth/email", json={"email": email})

    assert get_error(response) == (503, "mailUnavailable")


@pytest.mark.parametrize(
    ("error", "expected_error"),
    [
        (InvalidIdentityTokenError("bad signature"), (401, "invalidIdentityToken")),
        (ProviderUnavailableError("timeout"), (503, "providerUnavailable")),
    ],
)
async def test_provider_failure_is_reported(http, identity_verifier, monkeypatch, error, expected_error):
    monkeypatch.setattr(identity_verifier, "verify_credential", AsyncMock(side_effect=error))

    response = await http.post("/auth/facebook", json={"identityToken": "token"})

    assert get_error(response) == expected_error


async def test_identities_that_prove_one_address_share_an_account(email, sign_in_by_email, sign_in_by_provider):
    email_user = await sign_in_by_email(email)

    provider_user = await sign_in_by_provider(email=email.upper())

    assert provider_user["id"] == email_user["id"]


async def test_unproved_address_does_not_join_an_account(email, sign_in_by_email, sign_in_by_provider):
    email_user = await sign_in_by_email(email)

    provider_user = await sign_in_by_provider(email=email, is_email_proved=False)

    assert provider_user["id"] != email_user["id"]


async def test_account_with_an_unproved_address_is_not_joined(email, sign_in_by_email, sign_in_by_provider):
    provider_user = await sign_in_by_provider(email=email, is_email_proved=False)

    email_user = await sign_in_by_email(email)

    assert email_user["id"] != provider_user["id"]


async def test_former_address_no_longer_joins_the_account(email, sign_in_by_email, sign_in_by_provider):
    subject = generate_id()
    await sign_in_by_provider(subject=subject, email=email)
    provider_user = await sign_in_by_provider(subject=subject, email=generate_email())

    email_user = await sign_in_by_email(email)

    assert email_user["id"] != provider_user["id"]


async def test_identities_without_an_address_are_separate_accounts(sign_in_by_provider):
    first_user = await sign_in_by_provider(email=None)

    second_user = await sign_in_by_provider(email=None)

    assert second_user["id"] != first_user["id"]


async def test_simultaneous_first_sign_ins_create_one_account(sign_in):
    identity_token = generate_id()

    accounts = await asyncio.gather(*(sign_in(identity_token=identity_token) for _ in range(5)))

    assert len({account.user["id"] for account in accounts}) == 1
