from datetime import timedelta
from io import BytesIO
from unittest.mock import Mock

import pytest
from django.db import OperationalError
from django.utils import timezone
from PIL import Image

from cupstamp.visits.models import Photo
from cupstamp.visits.services import delete_own_data
from cupstamp.visits.tasks import delete_orphaned_photo_files
from cupstamp.visits.tests.factories import PhotoFactory
from cupstamp.visits.tests.helpers import encode_image, post_photo

parametrize_sizes = pytest.mark.parametrize("suffix", ["", "/thumbnail"])


@pytest.fixture
def count_files(media_root):
    return lambda: len(list(media_root.rglob("*.jpg")))


@pytest.mark.parametrize(("suffix", "expected_width"), [("", 1600), ("/thumbnail", 1024)])
def test_uploaded_photo_is_served_as_jpeg(api_client, visit, suffix, expected_width):
    photo = post_photo(api_client, visit, encode_image(Image.new("RGB", (1600, 1200)))).json()

    response = api_client.get(
        f"/photos/{photo['storageKey']}{suffix}", headers={"Accept": "image/*"}
    )

    assert response["Content-Type"] == "image/jpeg"
    assert Image.open(BytesIO(response.content)).width == expected_width


@parametrize_sizes
@pytest.mark.parametrize(
    ("fields", "expected_status"),
    [({}, 200), ({"hidden": True}, 404), ({"visit__visibility": "private"}, 404)],
)
def test_stranger_gets_only_visible_bytes(api_client, suffix, fields, expected_status):
    photo = PhotoFactory(**fields)

    assert api_client.get(f"/photos/{photo.storage_key}{suffix}").status_code == expected_status


@parametrize_sizes
def test_owner_gets_the_bytes_of_a_hidden_photo(api_client, visit, suffix):
    photo = PhotoFactory(visit=visit, hidden=True)

    assert api_client.get(f"/photos/{photo.storage_key}{suffix}").status_code == 200


def test_public_photo_needs_a_session(anonymous_client):
    assert anonymous_client.get(f"/photos/{PhotoFactory().storage_key}").status_code == 401


def test_deleting_a_photo_deletes_only_its_files(api_client, visit, count_files):
    photo, _ = PhotoFactory.create_batch(2, visit=visit)

    api_client.delete(f"/visits/{visit.id}/photos/{photo.id}")

    assert count_files() == 2


def test_deleting_a_visit_deletes_its_files(api_client, visit, count_files):
    PhotoFactory.create_batch(2, visit=visit)

    api_client.delete(f"/visits/{visit.id}")

    assert count_files() == 0


def test_deleting_own_data_deletes_its_files(
    profile, visit, count_files, django_capture_on_commit_callbacks
):
    PhotoFactory(visit=visit)

    with django_capture_on_commit_callbacks(execute=True):
        delete_own_data(profile.id)

    assert count_files() == 0


def test_repeated_upload_stores_no_more_files(api_client, visit, count_files):
    post_photo(api_client, visit, photo_id=PhotoFactory(visit=visit).id)

    assert count_files() == 2


def test_failed_transaction_leaves_no_files(api_client, visit, count_files, monkeypatch):
    monkeypatch.setattr(Photo, "save", Mock(side_effect=OperationalError))

    response = post_photo(api_client, visit)

    assert (response.status_code, count_files()) == (503, 0)


@pytest.mark.parametrize(("age_minutes", "expected_count"), [(5, 4), (65, 2)])
def test_clean_up_deletes_only_old_files_without_a_row(
    visit, count_files, time_machine, age_minutes, expected_count
):
    orphaned_photo, _ = PhotoFactory.create_batch(2, visit=visit)
    orphaned_photo.delete()
    time_machine.move_to(timezone.now() + timedelta(minutes=age_minutes))

    delete_orphaned_photo_files()

    assert count_files() == expected_count
