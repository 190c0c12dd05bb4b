import pytest

from cupstamp.account_data.tests.helpers import (
    build_csv,
    confirm_choices,
    create_cafe,
    import_file,
    list_saved_cafes,
    start_import,
    upload_file,
)
from cupstamp.accounts.tests.factories import ProfileFactory
from cupstamp.cafes.models import Cafe
from cupstamp.visits.tests.factories import SavedCafeFactory


@pytest.fixture(autouse=True)
def cafe(db):
    return create_cafe("Norr", meters_north=60)


def test_nothing_is_saved_before_confirmation(api_client, profile):
    start_import(api_client, build_csv("Norr", "Bica"))

    assert (list_saved_cafes(profile), Cafe.objects.count()) == ([], 1)


def test_confirmation_saves_cafes_with_their_notes(api_client, profile):
    result = import_file(api_client, build_csv("Norr", "Bica", note="=1+1"))

    assert (result["status"], result["savedCount"]) == ("saved", 2)
    assert list_saved_cafes(profile) == [
        ("Bica", "want_to_try", "=1+1"),
        ("Norr", "want_to_try", "=1+1"),
    ]


def test_added_cafe_is_private(api_client, profile):
    import_file(api_client, build_csv("Bica"))

    assert [cafe.name for cafe in profile.private_cafes.all()] == ["Bica"]


def test_repeated_new_row_gives_the_added_cafe_its_note(api_client, profile):
    import_file(api_client, "name,lat,lng,note\nBica,60.17,24.94,\nBica Café,60.1701,24.94,Oat")

    assert list_saved_cafes(profile) == [("Bica", "want_to_try", "Oat")]


def test_swapped_coordinates_are_a_400(api_client):
    response = upload_file(api_client, "name,lat,lng\nBica,24.95,60.18\nNorr,24.94,60.17")

    assert response.status_code == 400
    assert "swapped in row 3 (“Norr”)" in response.json()["message"]


def test_only_the_chosen_branch_is_saved(api_client, profile):
    branch = create_cafe("Norr Coffee", meters_north=80)
    review = start_import(api_client, build_csv("Norr"))

    confirm_choices(api_client, review, {2: branch.id})

    assert list_saved_cafes(profile) == [("Norr Coffee", "want_to_try", None)]


def test_state_and_note_saved_during_the_review_are_kept(api_client, profile, cafe):
    review = start_import(api_client, build_csv("Norr", note="Imported"))
    SavedCafeFactory(profile=profile, cafe=cafe, state="go_back", note="Mine")

    confirm_choices(api_client, review, {2: cafe.id})

    assert list_saved_cafes(profile) == [("Norr", "go_back", "Mine")]


def test_missing_note_is_added_and_synced(api_client, profile, cafe):
    SavedCafeFactory(profile=profile, cafe=cafe, state="go_back")

    import_file(api_client, build_csv("Norr", note="Imported"))

    [saved_cafe] = api_client.get("/me/changes?sinceRevision=0").json()["savedCafes"]
    assert (saved_cafe["state"], saved_cafe["note"]) == ("go_back", "Imported")


def test_second_import_has_nothing_to_save(api_client):
    content = build_csv("Norr", "Bica", note="Oat")
    import_file(api_client, content)

    review = start_import(api_client, content)

    assert [row["skipReason"] for row in review["rows"]] == ["already_saved", "already_saved"]


def test_repeated_confirmation_keeps_its_result(api_client):
    review = start_import(api_client, build_csv("Bica"))
    confirm_choices(api_client, review, {2: None})

    response = confirm_choices(api_client, review, {2: None})

    assert response.status_code == 204
    assert api_client.get(f"/imports/{review['id']}").json()["savedCount"] == 1


def test_cafe_that_was_not_offered_is_a_400(api_client):
    review = start_import(api_client, build_csv("Norr"))

    assert confirm_choices(api_client, review, {2: create_cafe("Bica").id}).status_code == 400


@pytest.mark.parametrize("row_number", [2, 99])
def test_adding_needs_a_row_with_a_position(api_client, row_number):
    review = start_import(api_client, "name\nBica")

    assert confirm_choices(api_client, review, {row_number: None}).status_code == 400


def test_unknown_city_is_a_400(api_client):
    review = start_import(api_client, "name\nNorr")

    response = api_client.put(f"/imports/{review['id']}/cities", {"cityIds": [10**30]})

    assert response.json()["fields"] == {"cityIds": ["That city isn’t known."]}


def test_file_over_10_mb_is_a_413(api_client):
    assert upload_file(api_client, b"x" * 10_000_001).status_code == 413


def test_new_import_replaces_the_previous_one(api_client):
    review = start_import(api_client, build_csv("Norr"))

    upload_file(api_client, build_csv("Bica"))

    assert api_client.get(f"/imports/{review['id']}").status_code == 404


@pytest.mark.parametrize(
    ("method", "suffix", "body"),
    [
        ("get", "", None),
        ("put", "/cities", {"cityIds": []}),
        ("post", "/confirm", {"choices": [{"rowNumber": 2, "cafeId": None}]}),
    ],
)
def test_another_members_import_is_a_404(api_client, create_client, method, suffix, body):
    review = start_import(create_client(ProfileFactory()), build_csv("Bica"))

    response = getattr(api_client, method)(f"/imports/{review['id']}{suffix}", body)

    assert response.status_code == 404
