import pytest

from cupstamp.cafes.tests.factories import CafeFactory
from cupstamp.discovery.places.tests.helpers import create_cafe_north, search_places
from cupstamp.social.tests.factories import BlockFactory
from cupstamp.visits.tests.factories import PhotoFactory, VisitFactory


@pytest.fixture
def cafe(db):
    return CafeFactory()


@pytest.fixture(params=["strip", "cover"])
def has_photo(request, api_client, cafe):
    """Return a function that asks one of the two calls that list a café's photos."""
    return {
        "strip": lambda: bool(api_client.get(f"/cafes/{cafe.id}/photos").json()["results"]),
        "cover": lambda: bool(search_places(api_client)["results"][0]["coverPhoto"]),
    }[request.param]


@pytest.mark.parametrize(
    ("visibility", "expected"), [("public", True), ("followers", False), ("private", False)]
)
def test_photo_of_a_stranger_follows_the_visibility(has_photo, cafe, visibility, expected):
    PhotoFactory(visit__cafe=cafe, visit__visibility=visibility)

    assert has_photo() is expected


@pytest.mark.parametrize(
    "fields", [{"hidden": True}, {"visit__hidden": True}, {"visit__visibility": "private"}]
)
def test_own_hidden_or_private_photo_is_left_out(has_photo, cafe, profile, fields):
    PhotoFactory(visit__cafe=cafe, visit__profile=profile, **fields)

    assert has_photo() is False


def test_photo_of_a_blocked_profile_is_excluded(has_photo, cafe, profile):
    PhotoFactory(visit__cafe=cafe, visit__profile=BlockFactory(blocker=profile).blocked)

    assert has_photo() is False


def test_cover_of_each_cafe_is_from_its_latest_visit_with_a_photo(api_client, cafe):
    photos = PhotoFactory.create_batch(2, visit__cafe=cafe)
    VisitFactory(cafe=cafe)
    other_photo = PhotoFactory(visit__cafe=create_cafe_north(100))

    rows = search_places(api_client)["results"]

    assert [row["coverPhoto"]["id"] for row in rows] == [str(photos[1].id), str(other_photo.id)]


def test_photo_has_its_profile_and_date(api_client, cafe):
    PhotoFactory(visit__cafe=cafe, visit__visited_on="2027-01-06", visit__profile__handle="ines")

    row = api_client.get(f"/cafes/{cafe.id}/photos").json()["results"][0]

    assert (row["profile"]["handle"], row["visitedOn"]) == ("ines", "2027-01-06")


def test_page_can_end_between_the_photos_of_one_visit(api_client, cafe):
    for visit in VisitFactory.create_batch(7, cafe=cafe):
        PhotoFactory.create_batch(3, visit=visit)

    first_page = api_client.get(f"/cafes/{cafe.id}/photos").json()
    second_page = api_client.get(f"/cafes/{cafe.id}/photos", {"cursor": first_page["next"]}).json()

    assert len({row["id"] for row in first_page["results"] + second_page["results"]}) == 21


@pytest.mark.parametrize("photo_count", [1, 20])
def test_query_count_is_constant(api_client, cafe, django_assert_num_queries, photo_count):
    PhotoFactory.create_batch(photo_count, visit__cafe=cafe)

    with django_assert_num_queries(3):
        api_client.get(f"/cafes/{cafe.id}/photos")
