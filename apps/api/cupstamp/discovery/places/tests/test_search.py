import pytest

from cupstamp.accounts.tests.factories import ProfileFactory
from cupstamp.cafes.tests.factories import CafeFactory
from cupstamp.discovery.places.tests.helpers import (
    ORIGIN,
    create_cafe_north,
    fetch_all_pages,
    get_names,
    search_places,
)
from cupstamp.social.tests.factories import FollowFactory
from cupstamp.visits.tests.factories import PhotoFactory, VisitFactory


def test_cafes_are_listed_nearest_first_with_their_distance(api_client):
    create_cafe_north(900, name="Far")
    create_cafe_north(120, name="Near")

    rows = search_places(api_client)["results"]

    assert [(row["name"], row["distanceMeters"]) for row in rows] == [("Near", 120), ("Far", 900)]


def test_search_ends_at_25_kilometers(api_client):
    create_cafe_north(24_900, name="Inside")
    create_cafe_north(25_100, name="Outside")

    assert get_names(search_places(api_client)) == ["Inside"]


def test_search_crosses_the_antimeridian(api_client):
    CafeFactory(name="Taveuni", lat=-16.8, lng=-179.99)

    assert get_names(search_places(api_client, lat=-16.8, lng=179.99)) == ["Taveuni"]


def test_closed_cafe_is_not_listed(api_client):
    CafeFactory(is_closed=True)

    assert search_places(api_client) == {"results": [], "next": None}


def test_added_cafe_is_listed_for_its_creator_only(api_client, profile):
    CafeFactory(name="Mine", private_to=profile)
    CafeFactory(name="Theirs", private_to=ProfileFactory())

    assert get_names(search_places(api_client)) == ["Mine"]


def test_row_has_the_community_stats(api_client):
    VisitFactory.create_batch(3, cafe=CafeFactory(), cup_score=5, room_score=4)

    stats = search_places(api_client)["results"][0]["stats"]

    assert stats == {"visitorCount": 3, "goBackPct": 100, "avgCup": 5.0, "avgRoom": 4.0}


def test_row_has_a_week_of_open_intervals(api_client):
    CafeFactory(hours_text="08:00-18:00")

    assert len(search_places(api_client)["results"][0]["openIntervals"]) == 7


@pytest.mark.parametrize(("cafe_count", "expected_sizes"), [(20, [20]), (41, [20, 20, 1])])
def test_pages_hold_20_rows(api_client, cafe_count, expected_sizes):
    for index in range(cafe_count):
        create_cafe_north(index * 10)

    pages = fetch_all_pages(api_client)

    assert [len(page["results"]) for page in pages] == expected_sizes


@pytest.mark.parametrize("tie_size", [3, 7, 50])
def test_paging_through_equal_distances_neither_skips_nor_repeats(api_client, tie_size):
    cafes = [create_cafe_north(index // tie_size * 10) for index in range(50)]

    names = get_names(*fetch_all_pages(api_client))

    assert sorted(names) == sorted(cafe.name for cafe in cafes)


def test_cafe_added_before_the_cursor_does_not_shift_the_next_page(api_client):
    for index in range(21):
        create_cafe_north(100 + index, name=f"Number {index}")
    cursor = search_places(api_client)["next"]
    create_cafe_north(5)

    assert get_names(search_places(api_client, cursor=cursor)) == ["Number 20"]


def test_cursor_of_another_position_is_rejected(api_client):
    CafeFactory.create_batch(21)
    cursor = search_places(api_client)["next"]

    error = search_places(api_client, lat=60.2, cursor=cursor)

    assert list(error["fields"]) == ["cursor"]


@pytest.mark.parametrize(
    ("params", "expected_fields"),
    [
        ({}, ["lat", "lng"]),
        ({"lat": 60, "q": "kahvila"}, ["lng"]),
        ({"q": "kahvila", "openNow": True}, ["lat", "lng"]),
        ({"lat": 91, "lng": "nan"}, ["lat", "lng"]),
        (ORIGIN | {"q": "x" * 81}, ["q"]),
        (ORIGIN | {"recommended": "sometimes"}, ["recommended"]),
    ],
)
def test_invalid_parameters_are_named(api_client, params, expected_fields):
    response = api_client.get("/places/search", params)

    assert (response.status_code, list(response.json()["fields"])) == (400, expected_fields)


@pytest.mark.parametrize("spacing_meters", [10, 45, 500])
def test_recommended_pages_hold_every_cafe_in_order(api_client, profile, spacing_meters):
    followee = FollowFactory(follower=profile).followee
    names = [f"Café {index}" for index in range(25)]
    for index, name in enumerate(names):
        VisitFactory(profile=followee, cafe=create_cafe_north(index * spacing_meters, name=name))

    pages = fetch_all_pages(api_client, recommended=True)

    assert [get_names(page) for page in pages] == [names[:20], names[20:]]


@pytest.mark.parametrize("cafe_count", [1, 25])
def test_query_count_is_bounded(api_client, profile, django_assert_max_num_queries, cafe_count):
    followee = FollowFactory(follower=profile).followee
    for index in range(cafe_count):
        PhotoFactory(visit__profile=followee, visit__cafe=create_cafe_north(index))

    with django_assert_max_num_queries(5):
        search_places(api_client, recommended=True)
