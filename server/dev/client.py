"""A client of the HTTP API, with which the tests and the benchmarks set up their data."""

import re
from dataclasses import dataclass
from datetime import UTC, datetime
from io import BytesIO
from typing import Any
from uuid import uuid4

import httpx
from PIL import Image

from nibblecrate.api import create_api

Json = dict[str, Any]

PIN = "1234"
# The last 8 hex digits of an award id decide its rarity.
RARITY_SUFFIXES = {"common": "00000032", "rare": "00000005", "superRare": "00000000"}


def list_routes() -> set[str]:
    """Return every route of the OpenAPI document, in the form `GET /sync`."""
    paths = create_api().openapi()["paths"]
    return {f"{method.upper()} {path}" for path, operations in paths.items() for method in operations}


def generate_id() -> str:
    return str(uuid4())


def generate_email() -> str:
    return f"{uuid4().hex}@example.com"


def generate_award_id(rarity: str = "common") -> str:
    return generate_id()[:-8] + RARITY_SUFFIXES[rarity]


def build_child_body(**fields: object) -> Json:
    return {"name": "Mia", "birthYear": 2018, "currency": "points", "avatarColor": "#FFD3A8"} | fields


def build_award_body(child: Json, **fields: object) -> Json:
    created_at = str(fields.get("createdAt", datetime.now(UTC).isoformat()))
    return {
        "id": generate_award_id(),
        "childId": child["id"],
        "badgeId": "carrot",
        "baseAmount": 5,
        "currency": child["currency"],
        "createdAt": created_at,
        "tastingDate": created_at[:10],
    } | fields


def build_redemption_body(reward: Json, **fields: object) -> Json:
    return {"id": generate_id(), "rewardId": reward["id"], "expectedCost": reward["cost"], "pin": PIN} | fields


def encode_png() -> bytes:
    buffer = BytesIO()
    Image.new("RGB", (40, 30), "orange").save(buffer, "PNG")
    return buffer.getvalue()


def extract_code(email_text: str) -> str:
    codes: list[str] = re.findall(r"^([0-9A-Z]{8})\s*$", email_text, re.MULTILINE)
    return codes[0]


def parse_success(response: httpx.Response) -> Json:
    if not response.is_success:
        raise RuntimeError(f"{response.request.url.path} answered {response.status_code}: {response.text}")
    body: Json = response.json() if response.content else {}
    return body


@dataclass(frozen=True)
class Account:
    """A signed-in user. The methods that return JSON raise unless their request succeeds."""

    http: httpx.AsyncClient
    identity_token: str
    session_token: str
    user: Json

    async def request(self, method: str, path: str, body: Json | None = None, **options: Any) -> httpx.Response:
        headers = {"Authorization": f"Bearer {self.session_token}"} | options.pop("headers", {})
        return await self.http.request(method, path, json=body, headers=headers, **options)

    async def get(self, path: str, **options: Any) -> httpx.Response:
        return await self.request("GET", path, **options)

    async def post(self, path: str, body: Json | None = None, **options: Any) -> httpx.Response:
        return await self.request("POST", path, body, **options)

    async def put(self, path: str, body: Json) -> httpx.Response:
        return await self.request("PUT", path, body)

    async def patch(self, path: str, body: Json) -> httpx.Response:
        return await self.request("PATCH", path, body)

    async def delete(self, path: str) -> httpx.Response:
        return await self.request("DELETE", path)

    async def upload_badge(self, *, image: bytes | None = None, **fields: object) -> httpx.Response:
        form = {"name": "Gran's carrots", "foodId": "carrot", "trivia": ["Gran grew these."]} | fields
        image_part = ("photo.jpg", encode_png() if image is None else image, "image/jpeg")
        return await self.post("/badges", data=form, files={"image": image_part})

    async def get_sync(self) -> Json:
        return parse_success(await self.get("/sync"))

    async def get_catalog(self) -> Json:
        return parse_success(await self.get("/catalog"))

    async def get_history(self, child: Json, *, after_revision: int = 0) -> Json:
        return parse_success(await self.get(f"/children/{child['id']}/history?afterRevision={after_revision}"))

    async def get_child(self, child: Json) -> Json:
        children: list[Json] = (await self.get_sync())["children"]
        return {item["id"]: item for item in children}[child["id"]]

    async def create_child(self, **fields: object) -> Json:
        return parse_success(await self.post("/children", build_child_body(**fields)))

    async def update_child(self, child: Json, **fields: object) -> Json:
        return parse_success(await self.patch(f"/children/{child['id']}", fields))

    async def create_award(self, child: Json, **fields: object) -> Json:
        return parse_success(await self.post("/awards", build_award_body(child, **fields)))

    async def update_award(self, award: Json, **fields: object) -> Json:
        return parse_success(await self.patch(f"/awards/{award['id']}", fields))

    async def create_opened_award(self, child: Json, **fields: object) -> Json:
        return await self.update_award(await self.create_award(child, **fields), state="opened")

    async def create_reward(self, child: Json, **fields: object) -> Json:
        body = {"childId": child["id"], "title": "Park trip", "cost": 25} | fields
        return parse_success(await self.post("/rewards", body))

    async def set_pin(self) -> Json:
        return parse_success(await self.put("/account/pin", {"pin": PIN}))

    async def redeem_reward(self, reward: Json) -> Json:
        return parse_success(await self.post("/redemptions", build_redemption_body(reward)))

    async def create_food(self, **fields: object) -> Json:
        body = {"name": "Satay", "category": "dishes", "allergens": []} | fields
        return parse_success(await self.post("/foods", body))

    async def create_badge(self, **fields: Any) -> Json:
        return parse_success(await self.upload_badge(**fields))

    async def redeem_badge(self, badge: Json) -> Json:
        return parse_success(await self.post("/badges/redeem", {"shareCode": badge["shareCode"]}))

    async def create_invitation(self, child: Json, **fields: object) -> Json:
        body = {"childId": child["id"], "email": generate_email(), "role": "carer"} | fields
        return parse_success(await self.post("/memberships", body))

    async def accept_invitation(self, invitation: Json) -> Json:
        return parse_success(await self.post("/memberships/accept", {"inviteCode": invitation["inviteCode"]}))

    async def share_child(self, child: Json, invitee: "Account", *, role: str = "carer") -> Json:
        return await invitee.accept_invitation(await self.create_invitation(child, role=role))


async def sign_in(http: httpx.AsyncClient, *, identity_token: str | None = None, **fields: object) -> Account:
    """Sign in through `FakeIdentityVerifier`. Without `identity_token`, this creates a new account."""
    identity_token = identity_token or generate_id()
    session = parse_success(await http.post("/auth/apple", json={"identityToken": identity_token} | fields))
    return Account(http, identity_token, session["sessionToken"], session["user"])
