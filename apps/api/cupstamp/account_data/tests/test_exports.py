import csv
import io
import json
from pathlib import Path
from unittest.mock import patch

import pytest
from django.core.files.storage import default_storage

from cupstamp.account_data.tests.helpers import (
    create_cafe,
    download_export,
    import_file,
    list_saved_cafes,
    list_stored_files,
)
from cupstamp.accounts.tests.factories import ProfileFactory
from cupstamp.cafes.tests.factories import CityFactory
from cupstamp.social.tests.factories import BlockFactory, FollowFactory
from cupstamp.visits.tests.factories import PhotoFactory, SavedCafeFactory, VisitFactory

VERSION_1_PATH = Path(__file__).parent / "fixtures" / "saved-cafes-v1.geojson"


def read_visit_row(archive):
    [row] = csv.DictReader(io.StringIO(archive.read("visits.csv").decode("utf-8-sig")))
    return row


def test_account_json_holds_only_the_members_own_records(api_client, full_profile):
    account = json.loads(download_export(api_client).read("account.json"))

    assert (account["formatVersion"], account["profile"]["handle"]) == (1, full_profile.handle)
    assert {key: len(value) for key, value in account.items() if isinstance(value, list)} == {
        "savedCafes": 1,
        "visits": 1,
        "cafes": 2,
        "addedCafeIds": 2,
        "following": 1,
        "followers": 1,
        "blocks": 1,
        "likes": 1,
        "comments": 1,
        "reports": 1,
    }


def test_account_json_holds_no_other_email_address(api_client, full_profile):
    assert download_export(api_client).read("account.json").count(b"@") == 1


def test_account_json_names_no_suspended_member(api_client, profile):
    suspended_profile = ProfileFactory(handle="spammer", is_suspended=True)
    FollowFactory(follower=profile, followee=suspended_profile)
    FollowFactory(follower=suspended_profile, followee=profile)
    BlockFactory(blocker=profile, blocked=ProfileFactory(handle="spammer_2", is_suspended=True))

    assert b"spammer" not in download_export(api_client).read("account.json")


def test_visit_row_names_its_photo_in_the_archive(api_client, profile):
    PhotoFactory(visit__profile=profile, hidden=True)

    archive = download_export(api_client)

    assert archive.read(read_visit_row(archive)["Photos"]) == b"full"


@pytest.mark.parametrize(
    ("note", "expected_cell"),
    [
        ("=1+1", "'=1+1"),
        ("+1", "'+1"),
        ("-1", "'-1"),
        ("@mara", "'@mara"),
        ("\t=1", "'\t=1"),
        ("Oat;=1+1;milk", "Oat;'=1+1;milk"),
        ('Two, "quoted"\nlines 珈琲', 'Two, "quoted"\nlines 珈琲'),
    ],
)
def test_csv_keeps_text_as_text(api_client, profile, note, expected_cell):
    VisitFactory(profile=profile, note=note)

    assert read_visit_row(download_export(api_client))["Note"] == expected_cell


def test_csv_keeps_a_negative_number_as_a_number(api_client, profile):
    VisitFactory(profile=profile, cafe__lng=-6.25)

    assert read_visit_row(download_export(api_client))["Longitude"] == "-6.25"


def test_geojson_gives_a_new_account_the_same_map(api_client, profile, create_client):
    SavedCafeFactory(profile=profile, cafe=create_cafe("Norr"), state="go_back", note="Two\nlines")
    SavedCafeFactory(profile=profile, cafe=create_cafe("Norr", is_closed=True), state="visited")
    SavedCafeFactory(profile=profile, cafe=create_cafe("Norr Kiosk", private_to=profile), note="=1")
    geojson = download_export(api_client).read("saved-cafes.geojson")
    new_profile = ProfileFactory()

    import_file(create_client(new_profile), geojson)

    assert list_saved_cafes(new_profile) == [
        ("Norr", "go_back", "Two\nlines"),
        ("Norr", "visited", None),
        ("Norr Kiosk", "want_to_try", "=1"),
    ]


def test_added_cafes_with_one_name_and_position_stay_apart(api_client, profile, create_client):
    for note in ("Downstairs", "Upstairs"):
        SavedCafeFactory(profile=profile, cafe=create_cafe("Norr", private_to=profile), note=note)
    geojson = download_export(api_client).read("saved-cafes.geojson")
    new_profile = ProfileFactory()

    import_file(create_client(new_profile), geojson)

    assert [note for *_, note in list_saved_cafes(new_profile)] == ["Downstairs", "Upstairs"]


def test_format_version_1_still_imports(api_client, profile):
    CityFactory()

    import_file(api_client, VERSION_1_PATH.read_bytes())

    assert list_saved_cafes(profile) == [("Kahvila Pöllö", "go_back", "Ask for the back room")]


def test_new_export_replaces_the_previous_archive(api_client, media_root):
    api_client.post("/exports")

    export_id = api_client.post("/exports").json()["id"]

    assert [path.name for path in list_stored_files(media_root)] == [f"{export_id}.zip"]


def test_lost_photo_file_is_listed_in_the_archive(api_client, profile, media_root):
    PhotoFactory(visit__profile=profile)
    next(media_root.rglob("*.full.jpg")).unlink()

    archive = download_export(api_client)

    assert archive.read("missing-photos.txt").decode() == read_visit_row(archive)["Photos"]


def test_storage_error_fails_the_export(api_client):
    with (
        patch.object(default_storage, "save", side_effect=PermissionError),
        pytest.raises(PermissionError),
    ):
        api_client.post("/exports")

    assert api_client.get("/exports").json()["results"][0]["status"] == "failed"


def test_another_members_archive_is_a_404(api_client, create_client):
    export_id = create_client(ProfileFactory()).post("/exports").json()["id"]

    assert api_client.get(f"/exports/{export_id}/archive").status_code == 404
