import pytest

from cupstamp.account_data.tests.helpers import (
    LAT,
    LNG,
    confirm_choices,
    create_cafe,
    import_file,
    list_saved_cafes,
    start_import,
)
from cupstamp.visits.tests.factories import SavedCafeFactory


@pytest.fixture(autouse=True)
def cafe(db):
    return create_cafe("Norr", meters_north=60)


def build_repeated_csv(name, *notes):
    return "\n".join(["name,lat,lng,note", *(f"{name},{LAT},{LNG},{note}" for note in notes)])


def list_skip_reasons(review):
    return [row["skipReason"] for row in review["rows"]]


def test_repeated_row_is_skipped_unless_it_has_another_note(api_client):
    review = start_import(api_client, build_repeated_csv("Norr", "Oat", "Buns", "Oat", ""))

    assert list_skip_reasons(review) == [None, None, "duplicate", "duplicate"]


@pytest.mark.parametrize(
    ("names", "expected_keys"),
    [(["Bica", "Kaffa", "BICA"], [2, 3, 2]), (["Norr East"] * 2, [2, 2]), (["Norr"], [None])],
    ids=["new", "ambiguous", "matched"],
)
def test_rows_that_would_add_one_cafe_share_a_key(api_client, names, expected_keys):
    lines = [f"{name},{LAT},{LNG},Note {index}" for index, name in enumerate(names)]

    review = start_import(api_client, "\n".join(["name,lat,lng,note", *lines]))

    assert [row["newCafeKey"] for row in review["rows"]] == expected_keys


@pytest.mark.parametrize("name", ["Norr", "Bica"], ids=["matched", "new"])
def test_notes_of_one_cafe_are_joined(api_client, profile, name):
    import_file(api_client, build_repeated_csv(name, "", "Oat", "Buns", "Oat"))

    assert list_saved_cafes(profile) == [(name, "want_to_try", "Oat\nBuns")]


def test_notes_are_joined_in_file_order(api_client, profile, cafe):
    review = start_import(api_client, build_repeated_csv("Norr", "Oat", "Buns"))

    confirm_choices(api_client, review, {3: cafe.id, 2: cafe.id})

    assert list_saved_cafes(profile) == [("Norr", "want_to_try", "Oat\nBuns")]


def test_branch_chosen_for_several_rows_gets_each_note_once(api_client, profile):
    branch = create_cafe("Norr Coffee", meters_north=80)
    review = start_import(api_client, build_repeated_csv("Norr", "Oat", "Oat", "Buns"))

    confirm_choices(api_client, review, {2: branch.id, 3: branch.id, 4: branch.id})

    assert list_saved_cafes(profile) == [("Norr Coffee", "want_to_try", "Oat\nBuns")]


def test_note_of_a_deselected_row_is_not_saved(api_client, profile, cafe):
    review = start_import(api_client, build_repeated_csv("Norr", "Oat", "Buns"))

    confirm_choices(api_client, review, {3: cafe.id})

    assert list_saved_cafes(profile) == [("Norr", "want_to_try", "Buns")]


def test_first_row_decides_the_state(api_client, profile):
    content = "name,lat,lng,note,state\nNorr,60.17,24.94,Oat,Go back\nNorr,60.17,24.94,Buns,Visited"

    import_file(api_client, content)

    assert list_saved_cafes(profile) == [("Norr", "go_back", "Oat\nBuns")]


def test_saved_cafe_without_a_note_gets_the_joined_notes(api_client, profile, cafe):
    SavedCafeFactory(profile=profile, cafe=cafe, state="go_back")

    import_file(api_client, build_repeated_csv("Norr", "Oat", "Buns"))

    assert list_saved_cafes(profile) == [("Norr", "go_back", "Oat\nBuns")]


@pytest.mark.parametrize("name", ["Norr", "Bica"], ids=["matched", "new"])
def test_second_import_of_repeated_rows_has_nothing_to_save(api_client, name):
    content = build_repeated_csv(name, "Oat", "Buns")
    import_file(api_client, content)

    review = start_import(api_client, content)

    assert list_skip_reasons(review) == ["already_saved", "already_saved"]


def test_joined_notes_of_500_characters_are_saved_whole(api_client, profile):
    import_file(api_client, build_repeated_csv("Norr", "a" * 250, "b" * 249))

    assert profile.saved_cafes.get().note == "a" * 250 + "\n" + "b" * 249


@pytest.mark.parametrize(
    ("name", "expected_label"), [("Norr", "“Norr”"), ("", "The café in row 2")]
)
def test_joined_notes_over_500_characters_are_a_400(api_client, name, expected_label):
    branch = create_cafe("Norr")
    review = start_import(api_client, build_repeated_csv(name, "a" * 250, "b" * 250))

    response = confirm_choices(api_client, review, {2: branch.id, 3: branch.id})

    assert response.status_code == 400
    assert response.json()["message"] == (
        f"{expected_label} is selected 2 times, and its notes come to more than 500 characters. "
        "Leave one out, or shorten them in your file."
    )


def test_joined_notes_are_limited_even_if_the_cafe_has_a_note(api_client, profile, cafe):
    """The member can delete that note before the task runs."""
    review = start_import(api_client, build_repeated_csv("Norr", "a" * 300, "b" * 300))
    SavedCafeFactory(profile=profile, cafe=cafe, note="Mine")

    response = confirm_choices(api_client, review, {2: cafe.id, 3: cafe.id})

    assert response.status_code == 400


def test_rows_with_one_key_add_one_cafe_without_the_row_between_them(api_client, profile):
    lines = ["Bica,60.17,24.94,", "Bica,60.1702,24.94,", "Bica,60.1704,24.94,Oat"]
    review = start_import(api_client, "\n".join(["name,lat,lng,note", *lines]))

    confirm_choices(api_client, review, {2: None, 4: None})

    assert list_saved_cafes(profile) == [("Bica", "want_to_try", "Oat")]


def test_matched_row_cannot_be_added_as_a_new_cafe(api_client):
    review = start_import(api_client, build_repeated_csv("Norr", "Oat"))

    assert confirm_choices(api_client, review, {2: None}).status_code == 400
