import struct
from unittest.mock import ANY
from uuid import uuid4

import pytest
from PIL import Image

from cupstamp.visits.models import Photo
from cupstamp.visits.tests.factories import PhotoFactory, VisitFactory
from cupstamp.visits.tests.helpers import encode_image, post_photo


def build_jpeg_declaring_size(width, height, **options):
    """Change the size in the header only, which saves encoding so many pixels."""
    content = encode_image(Image.new("RGB", (80, 60)), **options)
    return content.replace(struct.pack(">HH", 60, 80), struct.pack(">HH", height, width), 1)


def test_returns_the_stored_photo(api_client, visit):
    photo_id = uuid4()

    response = post_photo(api_client, visit, photo_id=photo_id)

    assert response.status_code == 201
    assert response.json() == {
        "id": str(photo_id),
        "storageKey": ANY,
        "width": 80,
        "height": 60,
        "hidden": False,
    }


def test_fifth_photo_is_rejected(api_client, visit):
    PhotoFactory.create_batch(4, visit=visit)

    response = post_photo(api_client, visit)

    assert (response.status_code, response.json()["code"]) == (409, "photo_limit")


def test_repeated_fourth_photo_returns_the_stored_one(api_client, visit):
    photo = PhotoFactory.create_batch(4, visit=visit)[-1]

    response = post_photo(api_client, visit, photo_id=photo.id)

    assert (response.status_code, response.json()["storageKey"]) == (200, str(photo.storage_key))


def test_deleted_photo_stays_deleted(api_client, visit):
    photo = PhotoFactory(visit=visit)
    api_client.delete(f"/visits/{visit.id}/photos/{photo.id}")

    assert post_photo(api_client, visit, photo_id=photo.id).status_code == 410


def test_another_members_visit_is_not_found(api_client):
    assert post_photo(api_client, VisitFactory()).status_code == 404


def test_another_members_photo_id_is_not_found(api_client, visit):
    assert post_photo(api_client, visit, photo_id=PhotoFactory().id).status_code == 404


def test_another_members_photo_cannot_be_deleted_through_an_own_visit(api_client, visit):
    response = api_client.delete(f"/visits/{visit.id}/photos/{PhotoFactory().id}")

    assert (response.status_code, Photo.objects.count()) == (404, 1)


@pytest.mark.parametrize(
    ("content", "expected_message"),
    [
        (b"", "The submitted file is empty."),
        (b"<html>Log in to the Wi-Fi</html>", "This file isn’t a JPEG photo."),
        (encode_image(image_format="GIF"), "This file isn’t a JPEG photo."),
        (encode_image(Image.radial_gradient("L"))[:-500], "This photo is damaged or cut short."),
        (encode_image()[:100], "This photo is damaged or cut short."),
        (build_jpeg_declaring_size(10_000, 5_001), "This photo is larger than 50 megapixels."),
        (build_jpeg_declaring_size(60_000, 60_000), "This photo is larger than 50 megapixels."),
    ],
    ids=["empty", "text", "gif", "truncated", "truncated header", "50 MP", "3600 MP"],
)
def test_invalid_file_is_rejected_with_its_cause(api_client, visit, content, expected_message):
    response = post_photo(api_client, visit, content)

    assert (response.status_code, response.json()["fields"]) == (400, {"file": [expected_message]})


def test_progressive_jpeg_is_accepted(api_client, visit):
    assert post_photo(api_client, visit, encode_image(progressive=True)).status_code == 201


def test_progressive_jpeg_over_16_megapixels_is_rejected(api_client, visit):
    content = build_jpeg_declaring_size(4_000, 4_001, progressive=True)

    response = post_photo(api_client, visit, content)

    assert response.json()["fields"] == {
        "file": ["This photo is a progressive JPEG larger than 16 megapixels."]
    }


@pytest.mark.parametrize(
    ("byte_count", "expected_status"), [(10_000_000, 201), (10_000_001, 413), (11_000_000, 413)]
)
def test_limit_is_10_megabytes(api_client, visit, byte_count, expected_status):
    content = encode_image().ljust(byte_count, b"\0")

    assert post_photo(api_client, visit, content).status_code == expected_status
