"""Re-encodes an upload, so that no byte of the member's file is ever served."""

from contextlib import suppress
from dataclasses import dataclass
from io import BytesIO
from math import ceil, sqrt
from typing import IO

from PIL import Image, ImageCms, ImageOps, UnidentifiedImageError

MAX_PIXEL_COUNT = 50_000_000
# The decoder buffers a whole progressive JPEG, at up to 8 bytes a pixel, even to scale it down.
MAX_PROGRESSIVE_PIXEL_COUNT = 16_000_000
FULL_EDGE = 1600
FULL_QUALITY = 80
MAX_THUMBNAIL_BYTES = 60_000
THUMBNAIL_QUALITY = 60
# Fills a feed card on a 3x screen.
THUMBNAIL_EDGE = 1024

TOO_MANY_PIXELS_MESSAGE = "This photo is larger than 50 megapixels."


class InvalidPhotoError(Exception):
    """The message is written for the member."""


@dataclass(frozen=True)
class EncodedPhoto:
    width: int
    height: int
    full: bytes
    thumbnail: bytes


def encode_photo(upload: IO[bytes]) -> EncodedPhoto:
    """Return upright JPEGs without metadata, or raise `InvalidPhotoError`."""
    try:
        image = _decode_jpeg(upload)
    except UnidentifiedImageError as error:
        raise InvalidPhotoError("This file isn’t a JPEG photo.") from error
    except Image.DecompressionBombError as error:
        raise InvalidPhotoError(TOO_MANY_PIXELS_MESSAGE) from error
    except (OSError, SyntaxError, ValueError) as error:
        raise InvalidPhotoError("This photo is damaged or cut short.") from error
    return EncodedPhoto(
        width=image.width,
        height=image.height,
        full=_encode_jpeg(image, FULL_QUALITY),
        thumbnail=_encode_thumbnail(image),
    )


def _decode_jpeg(upload: IO[bytes]) -> Image.Image:
    # open() reads the header only, and draft() makes the decoder scale down by up to 8.
    with Image.open(upload, formats=["JPEG"]) as source:
        _validate_pixel_count(source)
        scale = FULL_EDGE / max(source.size)
        source.draft(None, (ceil(source.width * scale), ceil(source.height * scale)))
        source.thumbnail((FULL_EDGE, FULL_EDGE))
        ImageOps.exif_transpose(source, in_place=True)
        image = _convert_to_srgb(source)
    # Pillow would write the comment in `info` to the new file.
    image.info.clear()
    return image


def _validate_pixel_count(source: Image.Image) -> None:
    pixel_count = source.width * source.height
    if pixel_count > MAX_PIXEL_COUNT:
        raise InvalidPhotoError(TOO_MANY_PIXELS_MESSAGE)
    if pixel_count > MAX_PROGRESSIVE_PIXEL_COUNT and "progressive" in source.info:
        raise InvalidPhotoError("This photo is a progressive JPEG larger than 16 megapixels.")


def _convert_to_srgb(source: Image.Image) -> Image.Image:
    """Phones shoot in Display P3, which looks dull once its ICC profile is stripped."""
    image = source.convert("RGB")
    if icc_profile := source.info.get("icc_profile"):
        # Viewers ignore a profile that is damaged or not for RGB, too.
        with suppress(ImageCms.PyCMSError):
            srgb_profile = ImageCms.createProfile("sRGB")
            ImageCms.profileToProfile(image, BytesIO(icc_profile), srgb_profile, inPlace=True)
    return image


def _encode_thumbnail(image: Image.Image, max_edge: int = THUMBNAIL_EDGE) -> bytes:
    thumbnail = _shrink_image(image, max_edge)
    content = _encode_jpeg(thumbnail, THUMBNAIL_QUALITY)
    if len(content) <= MAX_THUMBNAIL_BYTES:
        return content
    # The byte count is about proportional to the area; the margin usually saves a third attempt.
    scale = 0.95 * sqrt(MAX_THUMBNAIL_BYTES / len(content))
    return _encode_thumbnail(thumbnail, int(max(thumbnail.size) * scale))


def _shrink_image(image: Image.Image, max_edge: int) -> Image.Image:
    scale = max_edge / max(image.size)
    if scale >= 1:
        return image
    width, height = (max(1, round(edge * scale)) for edge in image.size)
    # For shrinking, Hamming is about as sharp as the default, bicubic, and faster.
    return image.resize((width, height), Image.Resampling.HAMMING)


def _encode_jpeg(image: Image.Image, quality: int) -> bytes:
    output = BytesIO()
    image.save(output, "JPEG", quality=quality, optimize=True)
    return output.getvalue()
