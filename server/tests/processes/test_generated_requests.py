"""Requests that Schemathesis generates from the OpenAPI document, both valid and invalid."""

import pytest
import schemathesis
from hypothesis import HealthCheck
from hypothesis import settings as hypothesis_settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import response_schema_conformance

from nibblecrate.api import create_api

schema = schemathesis.openapi.from_dict(create_api().openapi())


@pytest.fixture
async def stored_ids(parent, child):
    """Ids of the caller's own data, by the collection in a path or the field in a body."""
    await parent.set_pin()
    award = await parent.create_opened_award(child, baseAmount=100)
    reward = await parent.create_reward(child)
    badge = await parent.create_badge()
    return {
        "children": child["id"],
        "awards": award["id"],
        "rewards": reward["id"],
        "redemptions": (await parent.redeem_reward(reward))["id"],
        "memberships": (await parent.create_invitation(child))["id"],
        "badges": badge["id"],
        "childId": child["id"],
        "awardId": award["id"],
        "rewardId": reward["id"],
        "badgeId": badge["id"],
        "foodId": "carrot",
    }


def insert_stored_ids(case, stored_ids):
    """Replace generated ids, which end at a 404, so that the other values reach the services and the database."""
    if "id" in case.path_parameters:
        case.path_parameters["id"] = stored_ids[case.path.split("/")[1]]
    if isinstance(case.body, dict):
        case.body = {field: stored_ids.get(field, value) for field, value in case.body.items()}
        if isinstance(case.body.get("createdAt"), str):
            case.body["tastingDate"] = case.body["createdAt"][:10]


@schema.parametrize()
@hypothesis_settings(
    max_examples=15, derandomize=True, database=None, deadline=None, suppress_health_check=list(HealthCheck)
)
def test_response_is_documented_and_not_a_server_error(case, server, parent, stored_ids):
    insert_stored_ids(case, stored_ids)

    case.call_and_validate(
        base_url=str(server.http.base_url),
        # The forwarded address keeps these requests from using up the other tests' email limit.
        headers={"Authorization": f"Bearer {parent.session_token}", "X-Forwarded-For": "192.0.2.1"},
        checks=[not_a_server_error, response_schema_conformance],
    )
