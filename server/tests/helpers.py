import asyncio
import json
from datetime import UTC, datetime, timedelta

import time_machine

from dev.client import extract_code

TIMEOUT_SECONDS = 60


def get_error(response):
    return response.status_code, response.json()["errorCode"]


def get_details(response):
    return response.json()["details"]


def get_invalid_fields(response):
    assert response.status_code == 422, response.text
    return [field["field"] for field in get_details(response)["fields"]]


def get_status_codes(responses):
    return sorted(response.status_code for response in responses)


def get_values(items, key):
    return [item[key] for item in items]


def find_by_id(items, item_id):
    return {item["id"]: item for item in items}[item_id]


def get_emailed_code(mailer, address):
    return extract_code(mailer.list_emails(address)[-1].text)


async def get_membership(viewer, member):
    memberships = (await viewer.get_sync())["memberships"]
    return {membership["userId"]: membership for membership in memberships}[member.user["id"]]


async def revoke_member(owner, member):
    membership = await get_membership(owner, member)
    (await owner.delete(f"/memberships/{membership['id']}")).raise_for_status()


def advance_clock(**duration):
    return time_machine.travel(datetime.now(UTC) + timedelta(**duration))


async def read_all_pages(account, child):
    pages = [await account.get_history(child)]
    while pages[-1]["hasMore"]:
        pages.append(await account.get_history(child, after_revision=pages[-1]["revision"]))
    return pages


def assert_totals_match_ledger(history):
    earned = sum(award["amount"] for award in history["awards"] if award["state"] == "opened")
    spent = sum(redemption["cost"] for redemption in history["redemptions"] if redemption["state"] == "redeemed")
    assert (history["child"]["balance"], history["child"]["lifetimeTotal"]) == (earned - spent, earned)
    assert history["child"]["balance"] >= 0


async def wait_until(is_satisfied):
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while True:
            if await is_satisfied():
                return
            await asyncio.sleep(0.01)


async def receive_event(websocket):
    return json.loads(await asyncio.wait_for(websocket.recv(), TIMEOUT_SECONDS))


async def wait_for_close_code(websocket):
    await asyncio.wait_for(websocket.wait_closed(), TIMEOUT_SECONDS)
    return websocket.close_code
