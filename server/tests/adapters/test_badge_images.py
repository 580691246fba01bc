import struct
from io import BytesIO

import pytest
from PIL import ExifTags, Image, ImageCms, ImageOps

from nibblecrate.badges.images import create_badge_image
from tests.adapters.images import (
    BLUE,
    GREEN,
    RED,
    UPRIGHT_COLORS,
    YELLOW,
    approximate_colors,
    build_quadrant_image,
    encode_image,
    get_quadrant_colors,
)

FORMATS = ["JPEG", "PNG", "WEBP"]

# How a camera stores UPRIGHT_COLORS under each EXIF orientation.
STORED_COLORS = {
    1: [RED, GREEN, BLUE, YELLOW],
    2: [GREEN, RED, YELLOW, BLUE],
    3: [YELLOW, BLUE, GREEN, RED],
    4: [BLUE, YELLOW, RED, GREEN],
    5: [RED, BLUE, GREEN, YELLOW],
    6: [GREEN, YELLOW, RED, BLUE],
    7: [YELLOW, GREEN, BLUE, RED],
    8: [BLUE, RED, YELLOW, GREEN],
}

# One directory entry: tag 274 (orientation), type 5 (rational), count 5, whose values run past the end.
EXIF_WITH_TRUNCATED_ORIENTATION = b"Exif\0\0II*\0" + struct.pack("<IHHHIII", 8, 1, 274, 5, 5, 8, 0)


def convert_image(image, image_format, **options):
    return Image.open(BytesIO(create_badge_image(encode_image(image, image_format, **options))))


def build_srgb_profile():
    return ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()


def build_red_blue_swapped_profile():
    return build_srgb_profile().replace(b"rXYZ", b"temp").replace(b"bXYZ", b"rXYZ").replace(b"temp", b"bXYZ")


@pytest.mark.parametrize("size", [(1, 1), (512, 512), (1200, 900), (901, 1199), (4000, 3)], ids=str)
def test_output_is_a_512_pixel_square_webp(size):
    badge = convert_image(build_quadrant_image(size=size), "JPEG")

    assert (badge.format, badge.size) == ("WEBP", (512, 512))


@pytest.mark.parametrize("border", [(100, 0), (0, 100)], ids=["landscape", "portrait"])
def test_picture_is_cropped_to_its_center(border):
    image = ImageOps.expand(build_quadrant_image(size=(100, 100)), border, fill="black")

    badge = convert_image(image, "PNG")

    assert get_quadrant_colors(badge) == approximate_colors(UPRIGHT_COLORS)


@pytest.mark.parametrize("image_format", FORMATS)
@pytest.mark.parametrize("orientation", STORED_COLORS)
def test_every_exif_orientation_comes_out_upright(image_format, orientation):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation

    badge = convert_image(build_quadrant_image(STORED_COLORS[orientation]), image_format, exif=exif)

    assert get_quadrant_colors(badge) == approximate_colors(UPRIGHT_COLORS)


@pytest.mark.parametrize("image_format", FORMATS)
def test_location_and_all_other_metadata_are_removed(image_format):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitudeRef: "N", ExifTags.GPS.GPSLatitude: (51.0, 30.0, 0.0)}
    metadata = {"exif": exif, "xmp": b"<home/>", "comment": "home", "icc_profile": build_srgb_profile()}

    webp = create_badge_image(encode_image(build_quadrant_image(), image_format, **metadata))

    # The 12-byte file header is followed by a single chunk, which holds the pixels.
    assert webp[12:16] == b"VP8 "
    assert int.from_bytes(webp[16:20], "little") == len(webp) - 20


@pytest.mark.parametrize("size", [(8064, 6048), (10_000, 5000)], ids=["48 megapixels", "50 megapixels"])
def test_full_resolution_photo_is_accepted(size):
    badge = convert_image(build_quadrant_image(size=size), "JPEG")

    assert get_quadrant_colors(badge) == approximate_colors(UPRIGHT_COLORS)


@pytest.mark.parametrize(
    ("mode", "image_format", "options"),
    [
        pytest.param("RGB", "JPEG", {"progressive": True}, id="progressive JPEG"),
        pytest.param("CMYK", "JPEG", {}, id="CMYK JPEG"),
        pytest.param("P", "PNG", {}, id="palette PNG"),
        pytest.param("RGB", "WEBP", {}, id="lossy WebP"),
        pytest.param("RGB", "WEBP", {"lossless": True}, id="lossless WebP"),
    ],
)
def test_encoding_variant_keeps_its_colors(mode, image_format, options):
    badge = convert_image(build_quadrant_image().convert(mode), image_format, **options)

    assert get_quadrant_colors(badge) == approximate_colors(UPRIGHT_COLORS)


@pytest.mark.parametrize("image_format", ["MPO", "PNG", "WEBP"])
def test_file_with_several_frames_gives_its_first(image_format):
    second_frame = build_quadrant_image([BLUE] * 4)

    badge = convert_image(build_quadrant_image(), image_format, save_all=True, append_images=[second_frame])

    assert get_quadrant_colors(badge) == approximate_colors(UPRIGHT_COLORS)


@pytest.mark.parametrize(("mode", "value", "expected_gray"), [("1", 1, 255), ("L", 128, 128), ("I;16", 32896, 128)])
def test_grayscale_png_keeps_its_brightness(mode, value, expected_gray):
    badge = convert_image(Image.new(mode, (64, 64), value), "PNG")

    assert get_quadrant_colors(badge.convert("L")) == approximate_colors([expected_gray] * 4)


@pytest.mark.parametrize(("mode", "image_format"), [("RGBA", "PNG"), ("LA", "PNG"), ("P", "PNG"), ("RGBA", "WEBP")])
@pytest.mark.parametrize("icc_profile", [None, build_srgb_profile()], ids=["no profile", "sRGB profile"])
def test_transparency_is_kept(mode, image_format, icc_profile):
    image = build_quadrant_image([(*RED, 0), (*GREEN, 255), (*BLUE, 128), (*YELLOW, 255)], mode="RGBA").convert(mode)

    badge = convert_image(image, image_format, icc_profile=icc_profile)

    assert get_quadrant_colors(badge.getchannel("A")) == [0, 255, 128, 255]


def test_transparent_color_key_becomes_alpha():
    badge = convert_image(build_quadrant_image(), "PNG", transparency=RED)

    assert get_quadrant_colors(badge.getchannel("A")) == [0, 255, 255, 255]


@pytest.mark.parametrize(("mode", "image_format"), [("RGB", "JPEG"), ("RGBA", "PNG"), ("P", "PNG"), ("RGB", "WEBP")])
def test_embedded_profile_is_converted_to_srgb(mode, image_format):
    image = build_quadrant_image([RED, GREEN, BLUE, RED]).convert(mode)

    badge = convert_image(image, image_format, icc_profile=build_red_blue_swapped_profile())

    assert get_quadrant_colors(badge) == approximate_colors([BLUE, GREEN, RED, BLUE])


@pytest.mark.parametrize("image_format", FORMATS)
@pytest.mark.parametrize(
    "metadata",
    [
        pytest.param({"icc_profile": b"not a profile"}, id="ICC profile"),
        pytest.param({"exif": b"Exif\0\0not a TIFF header"}, id="EXIF header"),
        pytest.param({"exif": b"Exif\0\0II*\0\x08\0\0\0\x05\0"}, id="EXIF directory"),
        pytest.param({"exif": EXIF_WITH_TRUNCATED_ORIENTATION}, id="EXIF value"),
    ],
)
@pytest.mark.filterwarnings("ignore::UserWarning:PIL.TiffImagePlugin")  # Pillow warns about corrupt EXIF data.
def test_corrupt_metadata_is_ignored(image_format, metadata):
    badge = convert_image(build_quadrant_image(), image_format, **metadata)

    assert get_quadrant_colors(badge) == approximate_colors(UPRIGHT_COLORS)
