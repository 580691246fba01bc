"""Every route, tried by every kind of caller."""

import pytest

from dev.client import Account, list_routes
from tests.api.access_table import ACCESS_TABLE, ROLES, Scenario
from tests.helpers import revoke_member


class AnonymousAccount(Account):
    async def request(self, method, path, body=None, **options):
        return await self.http.request(method, path, json=body, **options)


@pytest.fixture
async def scenarios(sign_in, parent, co_parent, carer, stranger, child, mailer):
    revoked_carer = await sign_in()
    await parent.share_child(child, revoked_carer)
    await revoke_member(parent, revoked_carer)
    accounts = [parent, co_parent, carer, revoked_carer, stranger, await sign_in()]
    return {
        role: Scenario(
            owner=parent,
            child=child,
            caller=AnonymousAccount(**vars(account)) if role == "anonymous" else account,
            account=account,
            mailer=mailer,
        )
        for role, account in zip(ROLES, accounts, strict=True)
    }


def test_table_has_every_route():
    assert set(ACCESS_TABLE) == list_routes()


@pytest.mark.parametrize("route", ACCESS_TABLE)
async def test_each_role_gets_its_status_code(scenarios, route):
    send_request, expected_status_codes = ACCESS_TABLE[route]

    # The family owner is last, because their request may delete the child.
    status_codes = {role: (await send_request(scenarios[role])).status_code for role in reversed(ROLES)}

    assert status_codes == dict(zip(ROLES, expected_status_codes, strict=True))


@pytest.mark.parametrize("route", ACCESS_TABLE)
async def test_ended_session_is_treated_as_anonymous(sign_in, parent, child, mailer, route):
    send_request, (*_, anonymous_status_code) = ACCESS_TABLE[route]
    other_device = await sign_in(identity_token=parent.identity_token)
    await other_device.post("/auth/sign-out")

    response = await send_request(
        Scenario(owner=parent, child=child, caller=other_device, account=parent, mailer=mailer)
    )

    assert response.status_code == anonymous_status_code
