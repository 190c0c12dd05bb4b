import pytest

from cupstamp.accounts.tests.factories import ProfileFactory
from cupstamp.cafes.tests.factories import CafeFactory
from cupstamp.visits.changes.selectors import get_changes
from cupstamp.visits.photos.services import hide_photo
from cupstamp.visits.saved_cafes.services import CafeToSave, save_cafes_in_bulk
from cupstamp.visits.services import hide_visit
from cupstamp.visits.tests.factories import PhotoFactory
from cupstamp.visits.tests.helpers import post_photo, post_visit


@pytest.fixture
def fetch_changes(api_client):
    return lambda revision=0: api_client.get("/me/changes", {"sinceRevision": revision}).json()


def test_new_visit_comes_with_its_save_state_and_cafe(api_client, cafe, fetch_changes):
    visit = post_visit(api_client, cafe).json()

    changes = fetch_changes()

    assert changes["visits"] == [visit]
    assert [saved_cafe["state"] for saved_cafe in changes["savedCafes"]] == ["go_back"]
    assert [row["id"] for row in changes["cafes"]] == [str(cafe.id)]


def test_current_revision_gives_no_rows(api_client, cafe, fetch_changes):
    post_visit(api_client, cafe)

    assert fetch_changes(1) == {
        "revision": 1,
        "hasMore": False,
        "visits": [],
        "savedCafes": [],
        "cafes": [],
        "deletedVisitIds": [],
        "deletedSavedCafeIds": [],
    }


def test_lists_only_rows_changed_after_the_revision(api_client, cafe, fetch_changes):
    post_visit(api_client, cafe, visitedOn="2026-05-01")
    post_visit(api_client, cafe, visitedOn="2026-05-02")

    assert [visit["visitedOn"] for visit in fetch_changes(1)["visits"]] == ["2026-05-02"]


def test_lists_no_other_profiles_rows(api_client, create_client, cafe, fetch_changes):
    post_visit(create_client(ProfileFactory()), CafeFactory())
    api_client.put(f"/saved-cafes/{cafe.id}", {"state": "visited"})

    changes = fetch_changes()

    assert (len(changes["visits"]), len(changes["savedCafes"])) == (0, 1)


def test_lists_a_deleted_visit(api_client, visit, fetch_changes):
    api_client.delete(f"/visits/{visit.id}")

    assert fetch_changes()["deletedVisitIds"] == [str(visit.id)]


def test_lists_an_unsaved_cafe(api_client, cafe, fetch_changes):
    api_client.put(f"/saved-cafes/{cafe.id}", {"state": "visited"})
    api_client.delete(f"/saved-cafes/{cafe.id}")

    assert fetch_changes()["deletedSavedCafeIds"] == [str(cafe.id)]


@pytest.mark.parametrize(
    "save_again",
    [
        lambda client, profile, cafe: post_visit(client, cafe),
        lambda client, profile, cafe: save_cafes_in_bulk(
            profile.id, [CafeToSave(cafe.id, "visited")]
        ),
    ],
    ids=["visit", "bulk"],
)
def test_cafe_saved_again_is_not_listed_as_deleted(
    api_client, profile, cafe, fetch_changes, save_again
):
    api_client.put(f"/saved-cafes/{cafe.id}", {"state": "visited"})
    api_client.delete(f"/saved-cafes/{cafe.id}")

    save_again(api_client, profile, cafe)

    assert fetch_changes()["deletedSavedCafeIds"] == []


def test_upload_resends_the_visit(api_client, visit, fetch_changes):
    photo = post_photo(api_client, visit).json()

    assert fetch_changes()["visits"][0]["photos"] == [photo]


def test_photo_deletion_resends_the_visit(api_client, visit, fetch_changes):
    api_client.delete(f"/visits/{visit.id}/photos/{PhotoFactory(visit=visit).id}")

    assert fetch_changes()["visits"][0]["photos"] == []


def test_owner_receives_a_hidden_visit_marked(visit, fetch_changes):
    hide_visit(visit)

    assert fetch_changes()["visits"][0]["hidden"] is True


def test_owner_receives_a_hidden_photo_marked(visit, fetch_changes):
    hide_photo(PhotoFactory(visit=visit))

    assert fetch_changes()["visits"][0]["photos"][0]["hidden"] is True


def test_bulk_save_is_split_into_pages(profile, fetch_changes, monkeypatch):
    monkeypatch.setattr("cupstamp.visits.changes.selectors.REVISIONS_PER_PAGE", 2)
    cafes = CafeFactory.create_batch(3)
    save_cafes_in_bulk(profile.id, [CafeToSave(cafe.id, "visited") for cafe in cafes])

    first_page = fetch_changes()
    second_page = fetch_changes(first_page["revision"])

    assert (len(first_page["savedCafes"]), first_page["hasMore"]) == (2, True)
    assert (len(second_page["savedCafes"]), second_page["hasMore"]) == (1, False)


def test_last_page_holds_a_visit_that_changed_during_the_request(api_client, profile, cafe):
    visit_id = post_visit(api_client, cafe).json()["id"]
    profile.refresh_from_db()
    api_client.patch(f"/visits/{visit_id}", {"note": "Edited"})

    changes = get_changes(profile, since_revision=0)

    assert (changes.revision, [visit.note for visit in changes.visits]) == (1, ["Edited"])


@pytest.mark.parametrize("visit_count", [1, 5])
def test_query_count_is_constant(api_client, fetch_changes, django_assert_num_queries, visit_count):
    for cafe in CafeFactory.create_batch(visit_count):
        post_visit(api_client, cafe)

    with django_assert_num_queries(5):
        fetch_changes()


def test_revision_ahead_of_the_server_asks_for_a_restart(fetch_changes):
    assert fetch_changes(1)["code"] == "revision_ahead"


@pytest.mark.parametrize("revision", [-1, "latest"])
def test_invalid_revision_names_its_field(fetch_changes, revision):
    assert list(fetch_changes(revision)["fields"]) == ["sinceRevision"]
