import asyncio
from unittest.mock import AsyncMock

import pytest

from dev.client import PIN, generate_id
from nibblecrate.auth.providers.errors import InvalidIdentityTokenError
from tests.helpers import advance_clock, get_details, get_emailed_code, get_error, get_invalid_fields, get_status_codes

NEW_PIN = "5678"
WRONG_PIN = "0000"


@pytest.fixture
async def account(parent):
    await parent.set_pin()
    return parent


@pytest.fixture
async def locked_account(account):
    for _ in range(5):
        await verify_pin(account, WRONG_PIN)
    return account


@pytest.fixture
async def account_without_email(sign_in):
    return await sign_in(identity_token=f"no-email-{generate_id()}")


async def verify_pin(account, pin):
    return await account.post("/account/pin/verify", {"pin": pin})


async def reset_by_provider(account, identity_token):
    return await account.post(
        "/account/pin/reset", {"pin": NEW_PIN, "provider": "apple", "identityToken": identity_token}
    )


async def test_sync_reports_that_a_pin_is_set(account):
    assert (await account.get_sync())["user"] == account.user | {"hasPin": True}


async def test_verifying_without_a_pin_is_refused(parent):
    assert get_error(await verify_pin(parent, PIN)) == (409, "pinNotSet")


@pytest.mark.parametrize("pin", ["123", "12345", "12a4", "١٢٣٤", "1234\n"])
async def test_pin_must_be_four_digits(parent, pin):
    assert get_invalid_fields(await parent.put("/account/pin", {"pin": pin})) == ["pin"]


async def test_change_replaces_the_pin(account):
    await account.put("/account/pin", {"pin": NEW_PIN, "currentPin": PIN})

    assert [(await verify_pin(account, pin)).status_code for pin in (PIN, NEW_PIN)] == [422, 204]


async def test_change_requires_the_current_pin(account):
    assert get_invalid_fields(await account.put("/account/pin", {"pin": NEW_PIN})) == ["currentPin"]


async def test_change_refuses_a_wrong_current_pin(account):
    response = await account.put("/account/pin", {"pin": NEW_PIN, "currentPin": WRONG_PIN})

    assert get_error(response) == (422, "wrongPin")


async def test_wrong_entries_count_down_to_a_lockout(account):
    details = [get_details(await verify_pin(account, WRONG_PIN)) for _ in range(5)]

    assert details == [
        {"attemptsRemaining": 4},
        {"attemptsRemaining": 3},
        {"attemptsRemaining": 2},
        {"attemptsRemaining": 1},
        {"attemptsRemaining": 0, "retryAfterSeconds": 60},
    ]


async def test_simultaneous_entries_get_only_five_attempts(account):
    responses = await asyncio.gather(*(verify_pin(account, WRONG_PIN) for _ in range(12)))

    assert get_status_codes(responses) == [422] * 5 + [429] * 7


async def test_lockout_refuses_the_right_pin(locked_account):
    assert get_error(await verify_pin(locked_account, PIN)) == (429, "pinLocked")


async def test_lockout_ends_after_a_minute(locked_account):
    with advance_clock(seconds=61):
        response = await verify_pin(locked_account, PIN)

    assert response.status_code == 204


async def test_next_wrong_entry_doubles_the_lockout(locked_account):
    with advance_clock(seconds=61):
        response = await verify_pin(locked_account, WRONG_PIN)

    assert get_details(response)["retryAfterSeconds"] == 120


async def test_right_pin_clears_the_failure_count(account):
    await verify_pin(account, WRONG_PIN)
    await verify_pin(account, PIN)

    assert get_details(await verify_pin(account, WRONG_PIN)) == {"attemptsRemaining": 4}


async def test_emailed_code_resets_a_locked_pin(locked_account, mailer):
    await locked_account.post("/account/pin/reset-code")
    code = get_emailed_code(mailer, locked_account.user["email"])

    await locked_account.post("/account/pin/reset", {"pin": NEW_PIN, "verificationCode": code})

    assert (await verify_pin(locked_account, NEW_PIN)).status_code == 204


async def test_sign_in_code_does_not_reset_the_pin(account, mailer):
    await account.post("/auth/email", {"email": account.user["email"]})
    code = get_emailed_code(mailer, account.user["email"])

    response = await account.post("/account/pin/reset", {"pin": NEW_PIN, "verificationCode": code})

    assert get_error(response) == (422, "invalidVerificationCode")


async def test_reset_code_needs_an_address(account_without_email):
    assert get_error(await account_without_email.post("/account/pin/reset-code")) == (409, "emailMissing")


async def test_provider_sign_in_resets_the_pin_of_an_account_without_an_address(account_without_email):
    await reset_by_provider(account_without_email, account_without_email.identity_token)

    assert (await verify_pin(account_without_email, NEW_PIN)).status_code == 204


async def test_provider_reset_is_refused_for_an_account_with_an_address(account):
    assert get_error(await reset_by_provider(account, account.identity_token)) == (403, "forbidden")


async def test_provider_reset_refuses_the_identity_of_another_account(account_without_email, stranger):
    response = await reset_by_provider(account_without_email, stranger.identity_token)

    assert get_error(response) == (422, "invalidIdentityToken")


async def test_invalid_token_on_reset_is_not_a_401(account_without_email, identity_verifier, monkeypatch):
    monkeypatch.setattr(
        identity_verifier, "verify_credential", AsyncMock(side_effect=InvalidIdentityTokenError("expired"))
    )

    assert get_error(await reset_by_provider(account_without_email, "token")) == (422, "invalidIdentityToken")
