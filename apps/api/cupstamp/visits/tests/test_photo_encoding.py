import random
import re
from io import BytesIO
from unittest.mock import patch

import pytest
from PIL import ExifTags, Image, ImageCms

from cupstamp.visits.photos.encoding import encode_photo
from cupstamp.visits.tests.helpers import encode_image


def encode_upload(image=None, **options):
    return encode_photo(BytesIO(encode_image(image, **options)))


@pytest.mark.parametrize(
    ("size", "expected_size"),
    [((4000, 3000), (1600, 1200)), ((1500, 2000), (1200, 1600)), ((800, 600), (800, 600))],
)
def test_long_edge_is_at_most_1600_pixels(size, expected_size):
    encoded = encode_upload(Image.new("RGB", size))

    assert Image.open(BytesIO(encoded.full)).size == expected_size


def test_large_photo_is_not_decoded_at_full_size():
    content = encode_image(Image.new("L", (6400, 1600)))

    with patch.object(Image.core, "new", wraps=Image.core.new) as allocate_bitmap:
        encode_photo(BytesIO(content))

    assert max(call.args[1] for call in allocate_bitmap.mock_calls) == (1600, 400)


def test_photo_is_turned_upright():
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    encoded = encode_upload(Image.new("RGB", (80, 60)), exif=exif)

    assert (encoded.width, encoded.height) == (60, 80)


@pytest.mark.parametrize("size", ["full", "thumbnail"])
def test_metadata_is_stripped(size):
    exif = Image.Exif()
    exif[ExifTags.Base.Artist] = "secret"

    encoded = encode_upload(exif=exif, comment="secret", xmp=b"secret", icc_profile=b"secret")

    assert b"secret" not in getattr(encoded, size)


@pytest.mark.parametrize("mode", ["L", "CMYK"])
def test_other_color_modes_become_rgb(mode):
    encoded = encode_upload(Image.new(mode, (80, 60)))

    assert Image.open(BytesIO(encoded.full)).mode == "RGB"


def test_color_profile_is_applied_before_it_is_stripped():
    srgb_profile = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()
    swapped_tags = {b"rXYZ": b"bXYZ", b"bXYZ": b"rXYZ"}
    bgr_profile = re.sub(b"[rb]XYZ", lambda match: swapped_tags[match[0]], srgb_profile)

    encoded = encode_upload(Image.new("RGB", (80, 60), (255, 0, 0)), icc_profile=bgr_profile)

    assert Image.open(BytesIO(encoded.full)).getpixel((0, 0)) == pytest.approx((0, 0, 255), abs=5)


def test_thumbnail_of_a_smooth_photo_fills_a_feed_card():
    encoded = encode_upload(Image.radial_gradient("L").resize((1600, 1200)))

    assert Image.open(BytesIO(encoded.thumbnail)).size == (1024, 768)


@pytest.mark.parametrize("edge", [480, 1600])
def test_thumbnail_of_noise_is_at_most_60_kilobytes(edge):
    noise = Image.frombytes("RGB", (edge, edge), random.Random(1).randbytes(edge * edge * 3))

    assert len(encode_upload(noise, quality=95).thumbnail) <= 60_000
