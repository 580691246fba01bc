import asyncio

import pytest

from dev.client import generate_email
from tests.helpers import advance_clock, get_details, get_status_codes


async def request_emails(http, addresses):
    return await asyncio.gather(*(http.post("/auth/email", json={"email": address}) for address in addresses))


async def test_address_receives_at_most_five_codes(http, mailer):
    email = generate_email()

    responses = await request_emails(http, [email, email.upper()] * 4)

    assert (get_status_codes(responses), len(mailer.list_emails(email))) == ([204] * 5 + [429] * 3, 5)


async def test_refusal_names_the_limit_and_the_delay(http):
    email = generate_email()
    await request_emails(http, [email] * 5)

    [response] = await request_emails(http, [email])

    assert get_details(response) == {
        "limitName": "codeEmailsPerAddress",
        "limit": 5,
        "retryAfterSeconds": int(response.headers["Retry-After"]),
    }


async def test_limit_starts_again_after_its_window(http):
    email = generate_email()
    await request_emails(http, [email] * 6)

    with advance_clock(minutes=15):
        responses = await request_emails(http, [email] * 6)

    assert get_status_codes(responses) == [204] * 5 + [429]


async def test_client_requests_at_most_60_codes(http):
    responses = await request_emails(http, [generate_email() for _ in range(61)])

    assert get_status_codes(responses) == [204] * 60 + [429]


async def test_address_receives_at_most_30_invitations(parent, child):
    body = {"childId": child["id"], "email": generate_email(), "role": "carer"}

    responses = await asyncio.gather(*(parent.post("/memberships", body) for _ in range(31)))

    assert get_status_codes(responses) == [201] * 30 + [429]


async def test_account_sends_at_most_60_invitations(parent, child):
    addresses = [generate_email() for _ in range(3)] * 21

    responses = await asyncio.gather(
        *(parent.post("/memberships", {"childId": child["id"], "email": email, "role": "carer"}) for email in addresses)
    )

    assert get_status_codes(responses) == [201] * 60 + [429] * 3


@pytest.mark.parametrize(
    ("path", "body"),
    [
        ("/badges/preview", {"shareCode": "ZZZZZZZZ"}),
        ("/badges/redeem", {"shareCode": "ZZZZZZZZ"}),
        ("/memberships/accept", {"inviteCode": "ZZZZZZZZZZZZ"}),
    ],
)
async def test_account_enters_at_most_20_wrong_codes(parent, path, body):
    responses = await asyncio.gather(*(parent.post(path, body) for _ in range(21)))

    assert get_status_codes(responses) == [404] * 20 + [429]


async def test_right_codes_do_not_count(parent, stranger):
    body = {"shareCode": (await stranger.create_badge())["shareCode"]}

    responses = [await parent.post("/badges/preview", body) for _ in range(21)]

    assert get_status_codes(responses) == [200] * 21
