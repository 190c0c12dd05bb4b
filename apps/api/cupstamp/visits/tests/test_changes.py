import pytest

from cupstamp.accounts.tests.factories import ProfileFactory
from cupstamp.cafes.tests.factories import CafeFactory
from cupstamp.visits.photos.services import hide_photo
from cupstamp.visits.saved_cafes.services import CafeToSave, save_cafes_in_bulk
from cupstamp.visits.services import hide_visit
from cupstamp.visits.tests.api_requests import post_photo, post_visit
from cupstamp.visits.tests.factories import PhotoFactory


@pytest.fixture
def get_changes(api_client):
    return lambda revision=0: api_client.get("/me/changes", {"sinceRevision": revision}).json()


def test_new_visit_comes_with_its_save_state_and_cafe(api_client, cafe, get_changes):
    visit = post_visit(api_client, cafe).json()

    changes = get_changes()

    assert changes["visits"] == [visit]
    assert [saved_cafe["state"] for saved_cafe in changes["savedCafes"]] == ["go_back"]
    assert [row["id"] for row in changes["cafes"]] == [str(cafe.id)]


def test_current_revision_gives_no_rows(api_client, cafe, get_changes):
    post_visit(api_client, cafe)

    assert get_changes(1) == {
        "revision": 1,
        "hasMore": False,
        "visits": [],
        "savedCafes": [],
        "cafes": [],
        "deletedVisitIds": [],
        "deletedSavedCafeIds": [],
    }


def test_lists_only_rows_changed_after_the_revision(api_client, cafe, get_changes):
    post_visit(api_client, cafe, visitedOn="2026-05-01")
    post_visit(api_client, cafe, visitedOn="2026-05-02")

    assert [visit["visitedOn"] for visit in get_changes(1)["visits"]] == ["2026-05-02"]


def test_lists_no_other_members_rows(api_client, create_client, cafe, get_changes):
    post_visit(create_client(ProfileFactory()), CafeFactory())
    api_client.put(f"/saved-cafes/{cafe.id}", {"state": "visited"})

    changes = get_changes()

    assert (len(changes["visits"]), len(changes["savedCafes"])) == (0, 1)


def test_lists_a_deleted_visit(api_client, visit, get_changes):
    api_client.delete(f"/visits/{visit.id}")

    assert get_changes()["deletedVisitIds"] == [str(visit.id)]


def test_lists_an_unsaved_cafe(api_client, cafe, get_changes):
    api_client.put(f"/saved-cafes/{cafe.id}", {"state": "visited"})
    api_client.delete(f"/saved-cafes/{cafe.id}")

    assert get_changes()["deletedSavedCafeIds"] == [str(cafe.id)]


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
    api_client, profile, cafe, get_changes, save_again
):
    api_client.put(f"/saved-cafes/{cafe.id}", {"state": "visited"})
    api_client.delete(f"/saved-cafes/{cafe.id}")

    save_again(api_client, profile, cafe)

    assert get_changes()["deletedSavedCafeIds"] == []


def test_upload_resends_the_visit(api_client, visit, get_changes):
    photo = post_photo(api_client, visit).json()

    assert get_changes()["visits"][0]["photos"] == [photo]


def test_photo_deletion_resends_the_visit(api_client, visit, get_changes):
    api_client.delete(f"/visits/{visit.id}/photos/{PhotoFactory(visit=visit).id}")

    assert get_changes()["visits"][0]["photos"] == []


def test_owner_receives_a_hidden_visit_marked(visit, get_changes):
    hide_visit(visit)

    assert get_changes()["visits"][0]["hidden"] is True


def test_owner_receives_a_hidden_photo_marked(visit, get_changes):
    hide_photo(PhotoFactory(visit=visit))

    assert get_changes()["visits"][0]["photos"][0]["hidden"] is True


def test_bulk_save_is_split_into_pages(profile, get_changes, monkeypatch):
    monkeypatch.setattr("cupstamp.visits.changes.selectors.REVISIONS_PER_PAGE", 2)
    cafes = CafeFactory.create_batch(3)
    save_cafes_in_bulk(profile.id, [CafeToSave(cafe.id, "visited") for cafe in cafes])

    first_page = get_changes()
    second_page = get_changes(first_page["revision"])

    assert (len(first_page["savedCafes"]), first_page["hasMore"]) == (2, True)
    assert (len(second_page["savedCafes"]), second_page["hasMore"]) == (1, False)


@pytest.mark.parametrize("visit_count", [1, 5])
def test_query_count_is_constant(api_client, get_changes, django_assert_num_queries, visit_count):
    for cafe in CafeFactory.create_batch(visit_count):
        post_visit(api_client, cafe)

    with django_assert_num_queries(5):
        get_changes()


def test_revision_ahead_of_the_server_asks_for_a_restart(get_changes):
    assert get_changes(1)["code"] == "revision_ahead"


@pytest.mark.parametrize("revision", [-1, "latest"])
def test_invalid_revision_names_its_field(get_changes, revision):
    assert list(get_changes(revision)["fields"]) == ["sinceRevision"]
