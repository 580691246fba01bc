import asyncio
import threading
from io import BytesIO

import pytest
from PIL import Image

from dev.client import encode_png
from tests.adapters.images import encode_image
from tests.helpers import get_details, get_error


async def test_upload_is_served_as_a_square_webp(parent, http):
    badge = await parent.create_badge()

    response = await http.get(badge["imageUrl"])

    assert (response.headers["Content-Type"], Image.open(BytesIO(response.content)).size) == ("image/webp", (512, 512))


@pytest.mark.parametrize(
    ("image", "expected_error_code"),
    [(b"This is text.", "invalidImage"), (b"", "invalidImage"), (encode_png()[:60], "truncatedImage")],
    ids=["text", "empty", "truncated"],
)
async def test_unreadable_image_gets_a_specific_refusal(parent, image, expected_error_code):
    assert get_error(await parent.upload_badge(image=image)) == (422, expected_error_code)


@pytest.mark.parametrize("excess_bytes", [1, 1024 * 1024])
async def test_image_above_10_megabytes_is_refused(parent, excess_bytes):
    response = await parent.upload_badge(image=bytes(10 * 1024 * 1024 + excess_bytes))

    assert get_error(response) == (413, "imageTooLarge")
    assert get_details(response) == {"limitName": "imageBytes", "limit": 10_485_760}


async def test_image_above_50_megapixels_is_refused(parent):
    response = await parent.upload_badge(image=encode_image(Image.new("1", (9000, 9000)), "PNG"))

    assert get_error(response) == (422, "imageTooLarge")
    assert get_details(response) == {"limitName": "imagePixels", "limit": 50_000_000}


async def test_other_requests_are_answered_while_an_image_is_processed(parent, monkeypatch):
    has_started, may_finish = threading.Event(), threading.Event()

    def process_image_when_released(upload):
        has_started.set()
        assert may_finish.wait(timeout=30)
        return upload

    monkeypatch.setattr("nibblecrate.badges.service.create_badge_image", process_image_when_released)
    upload = asyncio.create_task(parent.upload_badge())
    await asyncio.to_thread(has_started.wait, timeout=30)

    child = await parent.create_child(name="Leo")
    may_finish.set()

    assert (child["name"], (await upload).status_code) == ("Leo", 201)
