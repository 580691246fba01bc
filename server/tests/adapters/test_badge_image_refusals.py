import struct
import zlib

import pytest

from nibblecrate.badges.images import create_badge_image
from nibblecrate.errors import ApiError
from tests.adapters.images import build_quadrant_image, encode_image


def capture_error(upload):
    with pytest.raises(ApiError) as raised:
        create_badge_image(upload)
    return raised.value


def build_png_with_declared_size(width, height):
    """Return a PNG whose header declares more pixels than it holds, so that decoding it would fail."""
    png = encode_image(build_quadrant_image(), "PNG")
    header_chunk = b"IHDR" + struct.pack(">II", width, height) + png[24:29]
    return png[:12] + header_chunk + struct.pack(">I", zlib.crc32(header_chunk)) + png[33:]


@pytest.mark.parametrize("upload", [b"", b"carrots, peas, milk\n", b"<svg></svg>", b"RIFF\x04\0\0\0WAVE"])
def test_file_that_is_no_picture_is_invalid(upload):
    error = capture_error(upload)

    assert (error.status_code, error.error_code) == (422, "invalidImage")


@pytest.mark.parametrize("image_format", ["GIF", "BMP", "TIFF", "ICO"])
def test_other_format_is_invalid(image_format):
    error = capture_error(encode_image(build_quadrant_image(), image_format))

    assert (error.error_code, error.message) == ("invalidImage", "image is not a JPEG, PNG or WebP file")


@pytest.mark.parametrize(
    ("image_format", "options"), [("JPEG", {}), ("JPEG", {"progressive": True}), ("PNG", {}), ("WEBP", {})], ids=str
)
@pytest.mark.parametrize("retained_fraction", [0.05, 0.5, 0.9])
def test_partial_file_is_truncated(image_format, options, retained_fraction):
    upload = encode_image(build_quadrant_image(), image_format, **options)

    error = capture_error(upload[: int(len(upload) * retained_fraction)])

    assert (error.status_code, error.error_code) == (422, "truncatedImage")


def test_file_of_exactly_10_megabytes_is_accepted():
    upload = encode_image(build_quadrant_image(), "JPEG").ljust(10_485_760, b"\0")

    assert create_badge_image(upload)[8:12] == b"WEBP"


def test_file_above_10_megabytes_names_the_byte_limit():
    error = capture_error(encode_image(build_quadrant_image(), "JPEG").ljust(10_485_761, b"\0"))

    assert (error.status_code, error.error_code) == (413, "imageTooLarge")
    assert error.details == {"limit_name": "imageBytes", "limit": 10_485_760}


@pytest.mark.parametrize("size", [(10_000, 5001), (9000, 9000), (10_000, 10_000), (60_000, 60_000)], ids=str)
def test_image_above_50_megapixels_is_refused_before_decoding(size):
    error = capture_error(build_png_with_declared_size(*size))

    assert (error.status_code, error.error_code) == (422, "imageTooLarge")
    assert error.details == {"limit_name": "imagePixels", "limit": 50_000_000}
