from datetime import date
from uuid import uuid4

import pytest

from cupstamp.cafes.tests.factories import CafeFactory
from cupstamp.visits.models import SavedCafe, Stamp
from cupstamp.visits.tests.factories import SavedCafeFactory, VisitFactory


def test_changes_only_the_fields_sent(api_client, profile):
    visit = VisitFactory(profile=profile, drink="Cortado", note="Busy", cup_score=4)

    body = api_client.patch(f"/visits/{visit.id}", {"cupScore": 5, "note": ""}).json()

    assert (body["cupScore"], body["note"], body["drink"]) == (5, None, "Cortado")


def test_ignores_fields_that_the_owner_may_not_change(api_client, profile, cafe):
    visit = VisitFactory(profile=profile, cafe=cafe, hidden=True)
    changes = {"note": "Edited", "hidden": False, "cafeId": str(CafeFactory().id)}

    body = api_client.patch(f"/visits/{visit.id}", changes).json()

    assert (body["hidden"], body["cafeId"]) == (True, str(cafe.id))


def test_new_date_moves_the_stamp(api_client, visit):
    api_client.patch(f"/visits/{visit.id}", {"visitedOn": "2026-04-02"})

    assert Stamp.objects.get().stamped_on == date(2026, 4, 2)


def test_date_of_another_visit_to_the_cafe_is_rejected(api_client, profile, cafe, visit):
    earlier_visit = VisitFactory(profile=profile, cafe=cafe, visited_on=date(2026, 4, 1))

    response = api_client.patch(f"/visits/{earlier_visit.id}", {"visitedOn": "2026-05-01"})

    assert (response.status_code, response.json()["code"]) == (409, "duplicate_visit")


def test_future_date_is_rejected(api_client, visit):
    response = api_client.patch(f"/visits/{visit.id}", {"visitedOn": "2999-01-01"})

    assert response.json()["fields"] == {"visitedOn": ["A visit can’t be in the future."]}


@pytest.mark.parametrize(
    ("changes", "expected_state"),
    [
        ({"wouldGoBack": False}, "visited"),
        ({"wouldGoBack": True, "note": "Same answer"}, "want_to_try"),
        ({"cupScore": 1}, "want_to_try"),
    ],
)
def test_only_a_changed_answer_sets_the_save_state(
    api_client, profile, cafe, visit, changes, expected_state
):
    SavedCafeFactory(profile=profile, cafe=cafe, state="want_to_try")

    api_client.patch(f"/visits/{visit.id}", changes)

    assert SavedCafe.objects.get().state == expected_state


def test_answer_of_an_earlier_visit_leaves_the_save_state(api_client, profile, cafe, visit):
    earlier_visit = VisitFactory(profile=profile, cafe=cafe, visited_on=date(2026, 4, 1))
    SavedCafeFactory(profile=profile, cafe=cafe, state="go_back")

    api_client.patch(f"/visits/{earlier_visit.id}", {"wouldGoBack": False})

    assert SavedCafe.objects.get().state == "go_back"


def test_sharing_a_private_visit_publishes_an_added_cafe(api_client, profile):
    visit = VisitFactory(profile=profile, cafe__private_to=profile, visibility="private")

    api_client.patch(f"/visits/{visit.id}", {"visibility": "followers"})

    visit.cafe.refresh_from_db()
    assert visit.cafe.private_to is None


def test_another_members_visit_is_not_found(api_client):
    assert api_client.patch(f"/visits/{VisitFactory().id}", {"cupScore": 1}).status_code == 404


def test_unknown_visit_is_not_found(api_client):
    assert api_client.patch(f"/visits/{uuid4()}", {"cupScore": 1}).status_code == 404
