from dataclasses import replace

import jwt

from tests.helpers import advance_clock, get_error


async def test_sign_out_ends_the_session(parent):
    await parent.post("/auth/sign-out")

    assert get_error(await parent.get("/sync")) == (401, "unauthenticated")


async def test_sign_out_keeps_the_sessions_of_other_devices(parent, sign_in):
    other_device = await sign_in(identity_token=parent.identity_token)

    await parent.post("/auth/sign-out")

    assert (await other_device.get("/sync")).status_code == 200


async def test_session_expires_after_a_year(parent):
    with advance_clock(days=366):
        response = await parent.get("/sync")

    assert get_error(response) == (401, "unauthenticated")


async def test_token_signed_with_another_key_is_refused(parent):
    claims = jwt.decode(parent.session_token, options={"verify_signature": False})
    session_token = jwt.encode(claims, jwt.Key.from_secret("another-key-of-at-least-32-characters", "HS256"), "HS256")

    response = await replace(parent, session_token=session_token).get("/sync")

    assert get_error(response) == (401, "unauthenticated")


async def test_malformed_token_is_refused(parent):
    response = await replace(parent, session_token="not-a-token").get("/sync")

    assert get_error(response) == (401, "unauthenticated")
