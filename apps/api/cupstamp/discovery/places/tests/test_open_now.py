import pytest

from cupstamp.cafes.models import Cafe
from cupstamp.cafes.tests.factories import CafeFactory, CityFactory
from cupstamp.discovery.places.pagination import MAX_SCANNED_ROW_COUNT
from cupstamp.discovery.places.tests.helpers import (
    create_cafe_north,
    fetch_all_pages,
    get_names,
    search_places,
)
from cupstamp.social.tests.factories import FollowFactory
from cupstamp.visits.tests.factories import VisitFactory


@pytest.fixture(autouse=True)
def saturday_at_one_in_helsinki(time_machine):
    time_machine.move_to("2027-01-09T01:00:00+02:00")


@pytest.mark.parametrize(
    ("hours_text", "expected_count"),
    [
        ("24/7", 1),
        ("Fr 10:00-02:00", 1),
        ("Fr 10:00-23:30", 0),
        ("Sa 08:00-18:00", 0),
        ("when the sun is out", 0),
        ("", 0),
    ],
)
def test_open_now_follows_the_local_time_of_the_cafe(api_client, hours_text, expected_count):
    CafeFactory(hours_text=hours_text)

    assert len(search_places(api_client, openNow=True)["results"]) == expected_count


def test_paging_lists_every_open_cafe_once(api_client):
    for index in range(50):
        create_cafe_north(index, name=str(index), hours_text="08:00-18:00" if index % 2 else "24/7")

    names = get_names(*fetch_all_pages(api_client, openNow=True))

    assert names == [str(index) for index in range(0, 50, 2)]


def test_request_stops_at_the_scan_limit_and_the_next_one_continues(api_client):
    closed_cafes = CafeFactory.build_batch(
        MAX_SCANNED_ROW_COUNT, city=CityFactory(), hours_text="08:00-18:00"
    )
    Cafe.objects.bulk_create(closed_cafes)
    create_cafe_north(5000, name="Night Owl", hours_text="24/7")

    pages = fetch_all_pages(api_client, openNow=True)

    assert [get_names(page) for page in pages] == [[], ["Night Owl"]]


def test_open_now_combines_with_recommended(api_client, profile):
    followee = FollowFactory(follower=profile).followee
    VisitFactory(profile=followee, cafe__name="Both", cafe__hours_text="24/7")
    VisitFactory(profile=followee, cafe__name="Recommended", cafe__hours_text="08:00-18:00")
    CafeFactory(name="Open", hours_text="24/7")

    assert get_names(search_places(api_client, openNow=True, recommended=True)) == ["Both"]
