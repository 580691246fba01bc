"""Generated pictures whose four quadrants have different colors, so that any flip or rotation shows."""

from io import BytesIO

import pytest
from PIL import Image

RED, GREEN, BLUE, YELLOW = (255, 0, 0), (0, 255, 0), (0, 0, 255), (255, 255, 0)
UPRIGHT_COLORS = [RED, GREEN, BLUE, YELLOW]
COMPRESSION_TOLERANCE = 8


def build_quadrant_image(colors=UPRIGHT_COLORS, *, size=(160, 120), mode="RGB"):
    """`colors` is in reading order: top left, top right, bottom left, bottom right."""
    image = Image.new(mode, (2, 2))
    for index, color in enumerate(colors):
        image.putpixel((index % 2, index // 2), color)
    return image.resize(size, Image.Resampling.NEAREST)


def encode_image(image, image_format, **options):
    output = BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


def get_quadrant_colors(image):
    return [image.getpixel(point) for point in [(128, 128), (384, 128), (128, 384), (384, 384)]]


def approximate_colors(colors):
    return [pytest.approx(color, abs=COMPRESSION_TOLERANCE) for color in colors]
