import asyncio
from unittest.mock import AsyncMock

import pytest

from dev.client import generate_email
from nibblecrate.mail.mailer import MailUnavailableError
from tests.helpers import (
    advance_clock,
    get_error,
    get_membership,
    get_status_codes,
    get_values,
    revoke_member,
)


@pytest.fixture
async def invitation(parent, child):
    return await parent.create_invitation(child)


async def accept_code(account, invite_code):
    return await account.post("/memberships/accept", {"inviteCode": invite_code})


async def list_memberships(account):
    return (await account.get_sync())["memberships"]


async def test_invitation_email_holds_the_link_with_a_12_character_code(mailer, invitation):
    [email] = mailer.list_emails(invitation["email"])

    assert len(invitation["inviteCode"]) == 12
    assert f"https://nibblecrate.example/links/invitation?code={invitation['inviteCode']}" in email.text


async def test_sync_does_not_repeat_the_code(parent, invitation):
    response = await parent.get("/sync")

    assert get_values(response.json()["memberships"], "status") == ["active", "invited"]
    assert invitation["inviteCode"] not in response.text


@pytest.mark.parametrize("role", ["owner", "carer"])
async def test_any_holder_of_the_code_joins_with_the_invited_role(parent, child, stranger, role):
    await stranger.accept_invitation(await parent.create_invitation(child, role=role))

    shared_child = await stranger.get_child(child)

    assert (shared_child["role"], shared_child["familyOwnerName"]) == (role, "Alex")


async def test_owner_sees_who_accepted(parent, carer):
    membership = await get_membership(parent, carer)

    assert (membership["displayName"], membership["email"]) == ("Gran", carer.user["email"])


@pytest.mark.usefixtures("invitation")
async def test_carer_sees_neither_addresses_nor_invitations(carer):
    memberships = await list_memberships(carer)

    assert [(member["displayName"], member["email"]) for member in memberships] == [("Alex", None), ("Gran", None)]


async def test_code_works_once_among_simultaneous_holders(sign_in, invitation):
    holders = [await sign_in() for _ in range(4)]

    responses = await asyncio.gather(*(accept_code(holder, invitation["inviteCode"]) for holder in holders))

    assert get_status_codes(responses) == [200, 404, 404, 404]


@pytest.mark.parametrize(("days", "expected_status_code"), [(6, 200), (7, 404)])
async def test_code_expires_after_seven_days(stranger, invitation, days, expected_status_code):
    with advance_clock(days=days):
        response = await accept_code(stranger, invitation["inviteUrl"])

    assert response.status_code == expected_status_code


async def test_member_who_enters_the_code_does_not_consume_it(parent, stranger, invitation):
    await accept_code(parent, invitation["inviteCode"])

    assert (await accept_code(stranger, invitation["inviteCode"])).status_code == 200


async def test_resending_replaces_the_code(parent, stranger, invitation):
    new_invitation = (await parent.post(f"/memberships/{invitation['id']}/resend")).json()

    responses = [await accept_code(stranger, item["inviteCode"]) for item in (invitation, new_invitation)]

    assert [response.status_code for response in responses] == [404, 200]


async def test_inviting_an_address_again_updates_its_invitation(parent, child, invitation):
    new_invitation = await parent.create_invitation(child, email=invitation["email"].upper(), role="owner")

    assert (new_invitation["id"], new_invitation["role"]) == (invitation["id"], "owner")


async def test_inviting_a_member_is_a_conflict(parent, carer, child):
    body = {"childId": child["id"], "email": carer.user["email"], "role": "carer"}

    assert get_error(await parent.post("/memberships", body)) == (409, "alreadyMember")


async def test_failed_email_leaves_no_invitation(parent, child, mailer, monkeypatch):
    monkeypatch.setattr(mailer, "send_email", AsyncMock(side_effect=MailUnavailableError("connection refused")))

    response = await parent.post("/memberships", {"childId": child["id"], "email": generate_email(), "role": "carer"})

    assert get_error(response) == (503, "mailUnavailable")
    assert get_values(await list_memberships(parent), "status") == ["active"]


async def test_canceled_invitation_cannot_be_accepted(parent, stranger, invitation):
    await parent.delete(f"/memberships/{invitation['id']}")

    assert get_error(await accept_code(stranger, invitation["inviteCode"])) == (404, "codeNotFound")


async def test_revoked_carer_syncs_nothing_of_the_family(parent, carer, child):
    await parent.create_reward(child)
    await parent.create_badge()

    await revoke_member(parent, carer)

    sync = await carer.get_sync()
    assert (sync["children"], sync["rewards"], sync["memberships"], sync["customBadges"]) == ([], [], [], [])


async def test_revoked_member_is_still_named_for_their_awards(parent, carer):
    await revoke_member(parent, carer)

    membership = await get_membership(parent, carer)

    assert (membership["status"], membership["displayName"], membership["email"]) == ("revoked", "Gran", None)


async def test_revoking_cancels_the_invitations_that_the_member_sent(parent, co_parent, child, stranger):
    invitation = await co_parent.create_invitation(child)

    await revoke_member(parent, co_parent)

    assert get_error(await accept_code(stranger, invitation["inviteCode"])) == (404, "codeNotFound")


async def test_carer_leaves_a_shared_child(carer):
    await revoke_member(carer, carer)

    assert (await carer.get_sync())["children"] == []


async def test_nobody_ends_the_family_owners_membership(parent, co_parent):
    membership = await get_membership(parent, parent)

    responses = [await owner.delete(f"/memberships/{membership['id']}") for owner in (parent, co_parent)]

    assert get_status_codes(responses) == [403, 403]
