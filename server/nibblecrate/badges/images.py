"""Conversion of an uploaded picture to a badge image."""

import logging
import re
import struct
import warnings
from http import HTTPStatus
from io import BytesIO

from PIL import ExifTags, Image, ImageCms, ImageOps

from nibblecrate.errors import ApiError, ErrorCode

MAX_IMAGE_BYTES = 10 * 1024 * 1024
MAX_IMAGE_PIXELS = 50_000_000
BADGE_IMAGE_SIZE = (512, 512)
BADGE_IMAGE_MEDIA_TYPE = "image/webp"
WEBP_QUALITY = 85

# Pillow reports a truncated header and a file of another type with one error. The signature tells them apart.
FORMAT_SIGNATURES = {
    "JPEG": re.compile(rb"\xff\xd8\xff"),
    "PNG": re.compile(rb"\x89PNG\r\n\x1a\n"),
    "WEBP": re.compile(rb"RIFF.{4}WEBP", re.DOTALL),
}

logger = logging.getLogger(__name__)

# Pillow warns above a pixel count of its own, which is higher than MAX_IMAGE_PIXELS.
warnings.simplefilter("error", Image.DecompressionBombWarning)


class InvalidImageError(ApiError):
    status_code = HTTPStatus.UNPROCESSABLE_ENTITY
    error_code = ErrorCode.INVALID_IMAGE


class TruncatedImageError(ApiError):
    status_code = HTTPStatus.UNPROCESSABLE_ENTITY
    error_code = ErrorCode.TRUNCATED_IMAGE


class ImageFileTooLargeError(ApiError):
    status_code = HTTPStatus.REQUEST_ENTITY_TOO_LARGE
    error_code = ErrorCode.IMAGE_TOO_LARGE

    def __init__(self) -> None:
        super().__init__(
            f"image is limited to {MAX_IMAGE_BYTES} bytes",
            details={"limit_name": "imageBytes", "limit": MAX_IMAGE_BYTES},
        )


class ImagePixelCountError(ApiError):
    status_code = HTTPStatus.UNPROCESSABLE_ENTITY
    error_code = ErrorCode.IMAGE_TOO_LARGE

    def __init__(self) -> None:
        super().__init__(
            f"image is limited to {MAX_IMAGE_PIXELS} pixels",
            details={"limit_name": "imagePixels", "limit": MAX_IMAGE_PIXELS},
        )


def create_badge_image(upload: bytes) -> bytes:
    """Return the central square of `upload` as an upright sRGB WebP without metadata.

    This function is CPU-bound: call it in a worker thread.
    """
    if len(upload) > MAX_IMAGE_BYTES:
        raise ImageFileTooLargeError
    source = _decode_image(upload)
    # A centered crop commutes with every EXIF orientation, so the later steps run on the small square.
    square = ImageOps.fit(_normalize_mode(source), BADGE_IMAGE_SIZE)
    square = _convert_to_srgb(square, icc_profile=source.info.get("icc_profile"))
    square.info.clear()
    square.getexif()[ExifTags.Base.Orientation] = _read_orientation(source)
    output = BytesIO()
    ImageOps.exif_transpose(square).save(output, "WEBP", quality=WEBP_QUALITY)
    return output.getvalue()


def _detect_format(upload: bytes) -> str:
    for image_format, signature in FORMAT_SIGNATURES.items():
        if signature.match(upload):
            return image_format
    raise InvalidImageError("image is not a JPEG, PNG or WebP file")


def _decode_image(upload: bytes) -> Image.Image:
    image_format = _detect_format(upload)
    try:
        image = Image.open(BytesIO(upload), formats=[image_format])
        if image.width * image.height > MAX_IMAGE_PIXELS:
            raise ImagePixelCountError
        # A JPEG is decoded at the smallest scale, down to 1/8, that still covers BADGE_IMAGE_SIZE.
        image.draft(None, BADGE_IMAGE_SIZE)
        image.load()
    except (Image.DecompressionBombError, Image.DecompressionBombWarning) as error:
        raise ImagePixelCountError from error
    except (OSError, SyntaxError, ValueError) as error:
        raise TruncatedImageError(f"image is a truncated or corrupt {image_format} file") from error
    return image


def _read_orientation(image: Image.Image) -> object:
    """Return the EXIF orientation. Corrupt EXIF data counts as none, as it does in a photo viewer."""
    try:
        return image.getexif().get(ExifTags.Base.Orientation)
    except (IndexError, SyntaxError, ValueError, struct.error) as error:
        logger.info("Ignoring EXIF data that raised %s", type(error).__name__)
        return None


def _normalize_mode(image: Image.Image) -> Image.Image:
    """Return `image` in a mode that Pillow can resample and that still matches its ICC profile."""
    if image.mode == "I;16":
        # convert() clips 16-bit values instead of scaling them.
        return image.point(lambda value: value / 257).convert("L")
    if image.mode in {"1", "P"} or "transparency" in image.info:
        return image.convert("RGBA" if image.has_transparency_data else "RGB")
    return image


def _convert_to_srgb(image: Image.Image, *, icc_profile: bytes | None) -> Image.Image:
    """Apply `icc_profile`. An image without a usable profile is taken to be in sRGB already."""
    output_mode = "RGBA" if image.has_transparency_data else "RGB"
    if icc_profile:
        try:
            transform = ImageCms.buildTransform(
                BytesIO(icc_profile), ImageCms.createProfile("sRGB"), image.mode, output_mode
            )
            return transform.apply(image)
        except ImageCms.PyCMSError as error:
            logger.info("Ignoring an unusable ICC profile: %s", error)
    return image.convert(output_mode)
