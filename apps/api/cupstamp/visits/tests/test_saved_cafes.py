from unittest.mock import ANY

import pytest

from cupstamp.accounts.tests.factories import ProfileFactory
from cupstamp.cafes.tests.factories import CafeFactory
from cupstamp.visits.models import SavedCafe, Visit
from cupstamp.visits.saved_cafes.services import CafeToSave, save_cafes_in_bulk
from cupstamp.visits.tests.factories import SavedCafeFactory


@pytest.fixture
def saved_cafe(profile, cafe):
    return SavedCafeFactory(profile=profile, cafe=cafe, state="want_to_try", note="Back room")


@pytest.mark.parametrize("state", ["want_to_try", "visited", "go_back"])
def test_put_saves_the_cafe(api_client, cafe, state):
    body = api_client.put(f"/saved-cafes/{cafe.id}", {"state": state}).json()

    assert body == {"cafeId": str(cafe.id), "state": state, "note": None, "updatedAt": ANY}


def test_new_state_keeps_the_note(api_client, cafe, saved_cafe):
    body = api_client.put(f"/saved-cafes/{cafe.id}", {"state": "visited"}).json()

    assert (body["state"], body["note"]) == ("visited", "Back room")


@pytest.mark.parametrize(("note", "expected_note"), [("Window seat", "Window seat"), ("", None)])
def test_new_note_keeps_the_state(api_client, cafe, saved_cafe, note, expected_note):
    body = api_client.patch(f"/saved-cafes/{cafe.id}", {"note": note}).json()

    assert (body["state"], body["note"]) == ("want_to_try", expected_note)


@pytest.mark.parametrize(
    ("method", "field", "value"), [("put", "state", "none"), ("patch", "note", "x" * 501)]
)
def test_invalid_value_names_its_field(api_client, cafe, saved_cafe, method, field, value):
    response = getattr(api_client, method)(f"/saved-cafes/{cafe.id}", {field: value})

    assert (response.status_code, list(response.json()["fields"])) == (400, [field])


def test_another_members_private_cafe_cannot_be_saved(api_client):
    cafe = CafeFactory(private_to=ProfileFactory())

    assert api_client.put(f"/saved-cafes/{cafe.id}", {"state": "visited"}).status_code == 404


def test_note_needs_a_saved_cafe(api_client, cafe):
    assert api_client.patch(f"/saved-cafes/{cafe.id}", {"note": "Window"}).status_code == 404


def test_deletion_wins_over_a_later_note(api_client, cafe, saved_cafe):
    api_client.delete(f"/saved-cafes/{cafe.id}")

    assert api_client.patch(f"/saved-cafes/{cafe.id}", {"note": "Window"}).status_code == 410


def test_delete_removes_only_the_members_own_row(api_client, cafe, saved_cafe):
    other_saved_cafe = SavedCafeFactory(cafe=cafe)

    api_client.delete(f"/saved-cafes/{cafe.id}")

    assert list(SavedCafe.objects.all()) == [other_saved_cafe]


def test_delete_leaves_the_visits(api_client, cafe, saved_cafe, visit):
    api_client.delete(f"/saved-cafes/{cafe.id}")

    assert list(Visit.objects.all()) == [visit]


def test_bulk_save_overwrites_no_state_or_note(profile, cafe, saved_cafe):
    saved_ids = save_cafes_in_bulk(profile.id, [CafeToSave(cafe.id, "go_back", "Imported")])

    assert saved_ids == set()
    assert SavedCafe.objects.values_list("state", "note").get() == ("want_to_try", "Back room")


def test_bulk_save_takes_the_first_entry_of_a_repeated_cafe(profile, cafe):
    entries = [CafeToSave(cafe.id, "go_back", "First"), CafeToSave(cafe.id, "visited", "Second")]

    save_cafes_in_bulk(profile.id, entries)

    assert SavedCafe.objects.values_list("state", "note").get() == ("go_back", "First")


def test_bulk_save_skips_another_members_private_cafe(profile, cafe):
    private_cafe = CafeFactory(private_to=ProfileFactory())
    entries = [CafeToSave(private_cafe.id, "visited"), CafeToSave(cafe.id, "visited")]

    assert save_cafes_in_bulk(profile.id, entries) == {cafe.id}
