"""One valid request for each route, and the status code that each of `ROLES` gets for it."""

from collections.abc import Callable
from dataclasses import dataclass
from typing import NamedTuple

from dev.client import PIN, Account, build_award_body, build_child_body, build_redemption_body, generate_email
from tests.helpers import get_emailed_code

ROLES = ("familyOwner", "coParent", "carer", "revokedCarer", "stranger", "anonymous")


@dataclass
class Scenario:
    """`caller` sends the request under test. `account` is the same user, with a session even when `caller` has none."""

    owner: Account
    child: dict
    caller: Account
    account: Account
    mailer: object


class AccessCase(NamedTuple):
    send_request: Callable
    expected_status_codes: tuple


ACCESS_TABLE = {}


def expect_statuses(route, *status_codes):
    """Add a row to `ACCESS_TABLE`, with one status code for each of `ROLES`."""

    def register_case(send_request):
        ACCESS_TABLE[route] = AccessCase(send_request, status_codes)

    return register_case


@expect_statuses("GET /health", 200, 200, 200, 200, 200, 200)
async def get_health(scenario):
    return await scenario.caller.get("/health")


@expect_statuses("POST /auth/{provider}", 200, 200, 200, 200, 200, 200)
async def sign_in_with_provider(scenario):
    return await scenario.caller.post("/auth/google", {"identityToken": scenario.account.identity_token})


@expect_statuses("POST /auth/email", 204, 204, 204, 204, 204, 204)
async def request_sign_in_email(scenario):
    return await scenario.caller.post("/auth/email", {"email": generate_email()})


@expect_statuses("POST /auth/email/verify", 200, 200, 200, 200, 200, 200)
async def sign_in_with_email(scenario):
    email = generate_email()
    await scenario.caller.post("/auth/email", {"email": email})
    code = get_emailed_code(scenario.mailer, email)
    return await scenario.caller.post("/auth/email/verify", {"email": email, "verificationCode": code})


@expect_statuses("POST /auth/sign-out", 204, 204, 204, 204, 204, 401)
async def sign_out(scenario):
    return await scenario.caller.post("/auth/sign-out")


@expect_statuses("PATCH /account", 200, 200, 200, 200, 200, 401)
async def update_account(scenario):
    return await scenario.caller.patch("/account", {"displayName": "Kim"})


@expect_statuses("DELETE /account", 204, 204, 204, 204, 204, 401)
async def delete_account(scenario):
    return await scenario.caller.delete("/account")


@expect_statuses("PUT /account/pin", 204, 204, 204, 204, 204, 401)
async def set_pin(scenario):
    return await scenario.caller.put("/account/pin", {"pin": PIN})


@expect_statuses("POST /account/pin/verify", 204, 204, 204, 204, 204, 401)
async def verify_pin(scenario):
    await scenario.account.set_pin()
    return await scenario.caller.post("/account/pin/verify", {"pin": PIN})


@expect_statuses("POST /account/pin/reset-code", 204, 204, 204, 204, 204, 401)
async def request_pin_reset_code(scenario):
    return await scenario.caller.post("/account/pin/reset-code")


@expect_statuses("POST /account/pin/reset", 204, 204, 204, 204, 204, 401)
async def reset_pin(scenario):
    await scenario.account.post("/account/pin/reset-code")
    code = get_emailed_code(scenario.mailer, scenario.account.user["email"])
    return await scenario.caller.post("/account/pin/reset", {"pin": PIN, "verificationCode": code})


@expect_statuses("GET /catalog", 200, 200, 200, 200, 200, 401)
async def get_catalog(scenario):
    return await scenario.caller.get("/catalog")


@expect_statuses("GET /sync", 200, 200, 200, 200, 200, 401)
async def get_sync(scenario):
    return await scenario.caller.get("/sync")


@expect_statuses("GET /children/{id}/history", 200, 200, 200, 404, 404, 401)
async def get_history(scenario):
    return await scenario.caller.get(f"/children/{scenario.child['id']}/history")


@expect_statuses("POST /children", 201, 201, 201, 201, 201, 401)
async def create_child(scenario):
    return await scenario.caller.post("/children", build_child_body())


@expect_statuses("PATCH /children/{id}", 200, 200, 403, 404, 404, 401)
async def update_child(scenario):
    return await scenario.caller.patch(f"/children/{scenario.child['id']}", {"name": "Amelia"})


@expect_statuses("DELETE /children/{id}", 204, 403, 403, 404, 404, 401)
async def delete_child(scenario):
    return await scenario.caller.delete(f"/children/{scenario.child['id']}")


@expect_statuses("POST /children/{id}/exclusions/preview", 200, 200, 200, 404, 404, 401)
async def preview_exclusions(scenario):
    return await scenario.caller.post(f"/children/{scenario.child['id']}/exclusions/preview", {})


@expect_statuses("POST /awards", 201, 201, 201, 404, 404, 401)
async def create_award(scenario):
    return await scenario.caller.post("/awards", build_award_body(scenario.child))


@expect_statuses("PATCH /awards/{id}", 200, 200, 200, 404, 404, 401)
async def update_award(scenario):
    award = await scenario.owner.create_award(scenario.child)
    return await scenario.caller.patch(f"/awards/{award['id']}", {"state": "opened", "note": "Roasted"})


@expect_statuses("POST /rewards", 201, 201, 403, 404, 404, 401)
async def create_reward(scenario):
    return await scenario.caller.post("/rewards", {"childId": scenario.child["id"], "title": "Zoo", "cost": 5})


@expect_statuses("PATCH /rewards/{id}", 200, 200, 403, 404, 404, 401)
async def update_reward(scenario):
    reward = await scenario.owner.create_reward(scenario.child)
    return await scenario.caller.patch(f"/rewards/{reward['id']}", {"archived": True})


async def create_affordable_reward(scenario):
    await scenario.owner.create_opened_award(scenario.child, baseAmount=25)
    return await scenario.owner.create_reward(scenario.child, cost=25)


@expect_statuses("POST /redemptions", 201, 201, 403, 404, 404, 401)
async def create_redemption(scenario):
    await scenario.account.set_pin()
    return await scenario.caller.post("/redemptions", build_redemption_body(await create_affordable_reward(scenario)))


@expect_statuses("PATCH /redemptions/{id}", 200, 200, 403, 404, 404, 401)
async def refund_redemption(scenario):
    await scenario.owner.put("/account/pin", {"pin": PIN, "currentPin": PIN})
    redemption = await scenario.owner.redeem_reward(await create_affordable_reward(scenario))
    return await scenario.caller.patch(f"/redemptions/{redemption['id']}", {"state": "refunded"})


@expect_statuses("POST /foods", 201, 201, 201, 201, 201, 401)
async def create_food(scenario):
    return await scenario.caller.post("/foods", {"name": "Jollof", "category": "dishes", "allergens": []})


@expect_statuses("POST /badges", 201, 201, 201, 201, 201, 401)
async def create_badge(scenario):
    return await scenario.caller.upload_badge()


@expect_statuses("POST /badges/preview", 409, 200, 200, 200, 200, 401)
async def preview_badge(scenario):
    badge = await scenario.owner.create_badge()
    return await scenario.caller.post("/badges/preview", {"shareCode": badge["shareCode"]})


@expect_statuses("POST /badges/redeem", 409, 200, 200, 200, 200, 401)
async def redeem_badge(scenario):
    badge = await scenario.owner.create_badge()
    return await scenario.caller.post("/badges/redeem", {"shareCode": badge["shareCode"]})


@expect_statuses("DELETE /badges/{id}", 204, 404, 404, 404, 404, 401)
async def remove_badge(scenario):
    badge = await scenario.owner.create_badge()
    return await scenario.caller.delete(f"/badges/{badge['id']}")


@expect_statuses("DELETE /badges/{id}/share-code", 204, 404, 404, 404, 404, 401)
async def stop_sharing_badge(scenario):
    badge = await scenario.owner.create_badge()
    return await scenario.caller.delete(f"/badges/{badge['id']}/share-code")


@expect_statuses("GET /badge-images/{token}", 200, 200, 200, 200, 200, 200)
async def get_badge_image(scenario):
    badge = await scenario.owner.create_badge()
    return await scenario.caller.get(badge["imageUrl"])


@expect_statuses("POST /memberships", 201, 201, 403, 404, 404, 401)
async def create_invitation(scenario):
    body = {"childId": scenario.child["id"], "email": generate_email(), "role": "carer"}
    return await scenario.caller.post("/memberships", body)


@expect_statuses("POST /memberships/accept", 409, 409, 409, 200, 200, 401)
async def accept_invitation(scenario):
    invitation = await scenario.owner.create_invitation(scenario.child)
    return await scenario.caller.post("/memberships/accept", {"inviteCode": invitation["inviteCode"]})


@expect_statuses("POST /memberships/{id}/resend", 200, 200, 403, 404, 404, 401)
async def resend_invitation(scenario):
    invitation = await scenario.owner.create_invitation(scenario.child)
    return await scenario.caller.post(f"/memberships/{invitation['id']}/resend")


@expect_statuses("DELETE /memberships/{id}", 204, 204, 403, 404, 404, 401)
async def end_membership(scenario):
    invitation = await scenario.owner.create_invitation(scenario.child)
    return await scenario.caller.delete(f"/memberships/{invitation['id']}")


@expect_statuses("POST /notifications", 204, 403, 403, 404, 404, 401)
async def send_notifications(scenario):
    award = await scenario.owner.create_award(scenario.child)
    return await scenario.caller.post("/notifications", {"awardId": award["id"], "userIds": []})


@expect_statuses("GET /notifications", 200, 200, 200, 200, 200, 401)
async def list_notifications(scenario):
    return await scenario.caller.get("/notifications")


@expect_statuses("POST /notifications/acknowledge", 204, 204, 204, 204, 204, 401)
async def acknowledge_notifications(scenario):
    return await scenario.caller.post("/notifications/acknowledge", {"ids": []})
