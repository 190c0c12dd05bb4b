from datetime import date

import pytest

from cupstamp.cafes.tests.factories import CafeFactory
from cupstamp.discovery.places.tests.helpers import get_names, search_places
from cupstamp.social.tests.factories import FollowFactory
from cupstamp.visits.tests.factories import VisitFactory

EARLIER = date(2026, 5, 1)
LATER = date(2026, 6, 1)


@pytest.fixture
def followee(profile):
    return FollowFactory(follower=profile).followee


@pytest.fixture
def cafe(db):
    return CafeFactory()


@pytest.fixture(params=["detail", "row", "filter"])
def is_recommended(request, api_client, cafe):
    """Return a function that asks one of the three calls that reveal a recommendation."""
    return {
        "detail": lambda: bool(api_client.get(f"/cafes/{cafe.id}").json()["recommendation"]),
        "row": lambda: bool(search_places(api_client)["results"][0]["recommendation"]),
        "filter": lambda: bool(search_places(api_client, recommended=True)["results"]),
    }[request.param]


@pytest.mark.parametrize(
    ("visit_fields", "expected"),
    [
        ({"visibility": "public"}, True),
        ({"visibility": "followers"}, True),
        ({"visibility": "private"}, False),
        ({"hidden": True}, False),
        ({"would_go_back": False}, False),
    ],
)
def test_only_a_visible_yes_recommends(is_recommended, cafe, followee, visit_fields, expected):
    VisitFactory(profile=followee, cafe=cafe, **visit_fields)

    assert is_recommended() is expected


@pytest.mark.parametrize("answer", [True, False])
def test_visit_with_the_latest_date_decides(is_recommended, cafe, followee, answer):
    VisitFactory(profile=followee, cafe=cafe, visited_on=LATER, would_go_back=answer)
    VisitFactory(profile=followee, cafe=cafe, visited_on=EARLIER, would_go_back=not answer)

    assert is_recommended() is answer


def test_later_private_visit_changes_nothing(is_recommended, cafe, followee):
    VisitFactory(profile=followee, cafe=cafe, visited_on=EARLIER)
    VisitFactory(
        profile=followee, cafe=cafe, visited_on=LATER, would_go_back=False, visibility="private"
    )

    assert is_recommended() is True


@pytest.mark.parametrize("follow_fields", [{"is_pending": True}, {"followee__is_suspended": True}])
def test_inactive_follow_does_not_recommend(is_recommended, cafe, profile, follow_fields):
    VisitFactory(profile=FollowFactory(follower=profile, **follow_fields).followee, cafe=cafe)

    assert is_recommended() is False


def test_visits_of_strangers_and_the_viewer_do_not_recommend(is_recommended, cafe, profile):
    VisitFactory(cafe=cafe)
    VisitFactory(cafe=cafe, profile=profile)

    assert is_recommended() is False


def test_recommendation_counts_all_followees_and_names_the_latest_three(api_client, cafe, profile):
    for name in ["Aino", "Ben", "Chen", "Dara"]:
        follow = FollowFactory(follower=profile, followee__display_name=name)
        VisitFactory.create_batch(2, profile=follow.followee, cafe=cafe)

    recommendation = api_client.get(f"/cafes/{cafe.id}").json()["recommendation"]

    assert recommendation["followeeCount"] == 4
    assert [row["displayName"] for row in recommendation["followees"]] == ["Dara", "Chen", "Ben"]


@pytest.mark.parametrize(
    ("cafe_position", "search_position"),
    [
        ({"lat": 35.68, "lng": 139.77}, {"lat": 35.68, "lng": 139.5}),
        ({"lat": -16.8, "lng": -179.99}, {"lat": -16.8, "lng": 179.99}),
        ({"lat": -89.99, "lng": 120}, {"lat": -90, "lng": 0}),
    ],
    ids=["Tokyo", "antimeridian", "pole"],
)
def test_filter_works_at_any_position(api_client, followee, cafe_position, search_position):
    VisitFactory(profile=followee, cafe=CafeFactory(name="Remote", **cafe_position))

    assert get_names(search_places(api_client, recommended=True, **search_position)) == ["Remote"]
