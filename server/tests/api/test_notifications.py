import pytest

from tests.helpers import revoke_member


@pytest.fixture
async def award(parent, child):
    return await parent.create_award(child)


async def send_notifications(sender, award, *recipients):
    body = {"awardId": award["id"], "userIds": [recipient.user["id"] for recipient in recipients]}
    (await sender.post("/notifications", body)).raise_for_status()


async def list_notifications(account):
    return (await account.get("/notifications")).json()


async def test_text_names_sender_and_child_and_keeps_the_surprise(parent, carer, award):
    await send_notifications(parent, award, carer)

    [notification] = await list_notifications(carer)

    assert (notification["title"], notification["body"]) == ("A crate for Mia", "Alex sealed a new crate for Mia.")


async def test_only_other_current_members_are_alerted(parent, co_parent, carer, stranger, award):
    await revoke_member(parent, carer)
    recipients = [parent, co_parent, carer, stranger]

    await send_notifications(parent, award, *recipients)

    assert [len(await list_notifications(recipient)) for recipient in recipients] == [0, 1, 0, 0]


async def test_repeated_send_does_not_bring_back_an_acknowledged_alert(parent, carer, award):
    await send_notifications(parent, award, carer)
    [notification] = await list_notifications(carer)
    await carer.post("/notifications/acknowledge", {"ids": [notification["id"]]})

    await send_notifications(parent, award, carer)

    assert await list_notifications(carer) == []


async def test_only_the_recipient_acknowledges_an_alert(parent, carer, award):
    await send_notifications(parent, award, carer)
    [notification] = await list_notifications(carer)

    await parent.post("/notifications/acknowledge", {"ids": [notification["id"]]})

    assert await list_notifications(carer) == [notification]


async def test_voiding_withdraws_the_alert(parent, carer, award):
    await send_notifications(parent, award, carer)

    await parent.update_award(award, state="voided")

    assert await list_notifications(carer) == []


async def test_revoking_withdraws_the_members_alerts(parent, carer, award):
    await send_notifications(parent, award, carer)

    await revoke_member(parent, carer)

    assert await list_notifications(carer) == []
