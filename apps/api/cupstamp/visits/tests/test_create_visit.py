from datetime import date
from unittest.mock import ANY
from uuid import uuid4

import pytest

from cupstamp.accounts.tests.factories import ProfileFactory
from cupstamp.cafes.tests.factories import CafeFactory
from cupstamp.visits.models import SavedCafe, Stamp, Visit
from cupstamp.visits.tests.factories import SavedCafeFactory, VisitFactory
from cupstamp.visits.tests.helpers import build_visit_body, post_visit


def test_returns_the_stored_visit(api_client, cafe):
    body = build_visit_body(cafe, drink="Flat white", note="Quiet upstairs.")

    response = api_client.post("/visits", body)

    assert response.status_code == 201
    assert response.json() == {**body, "hidden": False, "photos": [], "createdAt": ANY}


@pytest.mark.parametrize("fields", [{}, {"note": None}, {"note": ""}, {"note": " \n"}])
def test_absent_text_is_null(api_client, cafe, fields):
    assert post_visit(api_client, cafe, **fields).json()["note"] is None


def test_creates_one_stamp_for_the_cafes_city(api_client, cafe):
    post_visit(api_client, cafe)

    stamp = Stamp.objects.values_list("city__name", "country_code", "stamped_on").get()
    assert stamp == ("Helsinki", "FI", date(2026, 5, 1))


@pytest.mark.parametrize(("answer", "expected_state"), [(True, "go_back"), (False, "visited")])
def test_answer_sets_the_save_state(api_client, cafe, answer, expected_state):
    post_visit(api_client, cafe, wouldGoBack=answer)

    assert SavedCafe.objects.get().state == expected_state


def test_replaces_want_to_try_and_keeps_the_private_note(api_client, profile, cafe):
    SavedCafeFactory(profile=profile, cafe=cafe, state="want_to_try", note="Back room")

    post_visit(api_client, cafe)

    assert SavedCafe.objects.values_list("state", "note").get() == ("go_back", "Back room")


def test_second_visit_on_one_date_is_rejected_without_a_stamp(api_client, cafe, visit):
    response = post_visit(api_client, cafe)

    assert response.status_code == 409
    assert response.json() == {
        "code": "duplicate_visit",
        "message": "You already logged this café today",
        "fields": {},
    }
    assert Stamp.objects.count() == 1


def test_repeated_id_returns_the_stored_visit(api_client, cafe, visit):
    response = post_visit(api_client, cafe, id=str(visit.id), cupScore=1)

    assert (response.status_code, response.json()["cupScore"]) == (200, 4)


def test_repeated_id_leaves_a_save_state_chosen_since(api_client, profile, cafe, visit):
    SavedCafeFactory(profile=profile, cafe=cafe, state="want_to_try")

    post_visit(api_client, cafe, id=str(visit.id))

    assert SavedCafe.objects.get().state == "want_to_try"


def test_another_members_id_is_not_found(api_client, cafe):
    assert post_visit(api_client, cafe, id=str(VisitFactory().id)).status_code == 404


def test_unknown_cafe_is_not_found(api_client, cafe):
    assert post_visit(api_client, cafe, cafeId=str(uuid4())).status_code == 404


def test_another_members_private_cafe_is_not_found(api_client):
    assert post_visit(api_client, CafeFactory(private_to=ProfileFactory())).status_code == 404


@pytest.mark.parametrize(
    ("visibility", "is_published"), [("public", True), ("followers", True), ("private", False)]
)
def test_shared_visit_publishes_an_added_cafe(api_client, profile, visibility, is_published):
    cafe = CafeFactory(private_to=profile)

    post_visit(api_client, cafe, visibility=visibility)

    cafe.refresh_from_db()
    assert (cafe.private_to is None) == is_published


@pytest.mark.parametrize(
    ("now", "expected_status"), [("2026-04-30T09:59:00Z", 400), ("2026-04-30T10:00:00Z", 201)]
)
def test_latest_date_is_today_at_utc_plus_14(
    create_client, profile, cafe, time_machine, now, expected_status
):
    time_machine.move_to(now)

    response = post_visit(create_client(profile), cafe, visitedOn="2026-05-01")

    assert response.status_code == expected_status


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("id", "not-a-uuid"),
        ("cafeId", None),
        ("visitedOn", "2026-02-30"),
        ("visitedOn", "2026-05-01T10:00:00Z"),
        ("visitedOn", "2999-01-01"),
        ("visitedOn", "0026-05-01"),
        ("drink", "x" * 41),
        ("cupScore", 0),
        ("cupScore", 4.5),
        ("roomScore", 6),
        ("roomScore", None),
        ("wouldGoBack", None),
        ("note", "x" * 501),
        ("note", "null \x00 byte"),
        ("visibility", "friends"),
    ],
)
def test_invalid_value_names_its_field(api_client, cafe, field, value):
    response = post_visit(api_client, cafe, **{field: value})

    assert (response.status_code, list(response.json()["fields"])) == (400, [field])
    assert not Visit.objects.exists()
