import pytest

from cupstamp.cafes.models import City, CityName
from cupstamp.cafes.tests.factories import CafeFactory, CityFactory

pytestmark = pytest.mark.usefixtures("sample_cities")


def fetch_cities(api_client, query):
    return api_client.get("/geocode", {"q": query}).json()["results"]


@pytest.mark.parametrize(
    ("query", "expected_name"),
    [
        ("lodz", "Łódź"),
        ("munchen", "Munich"),
        ("München", "Munich"),
        ("Munich", "Munich"),
        ("東京", "Tokyo"),
        ("new yo", "New York City"),
        ("München, Deutschland", "Munich"),
        ("東京、日本", "Tokyo"),
        ("NYC", "New York City"),
        ("h", "Helsinki"),
    ],
)
def test_city_is_found_by_the_start_of_any_spelling(api_client, query, expected_name):
    assert fetch_cities(api_client, query)[0]["name"] == expected_name


def test_start_of_a_name_before_an_unknown_area_finds_no_city(api_client):
    assert fetch_cities(api_client, "Port, Dublin") == []


def test_cities_with_the_same_name_are_listed_with_their_regions(api_client):
    places = fetch_cities(api_client, "Portland")

    assert [place["region"] for place in places[:2]] == ["Oregon", "Maine"]


@pytest.mark.parametrize(
    ("query", "expected_region"),
    [
        ("Paris, France", "Île-de-France"),
        ("paris france", "Île-de-France"),
        ("Paris, TX", "Texas"),
        ("Portland, Maine, USA", "Maine"),
    ],
)
def test_region_or_country_narrows_the_results(api_client, query, expected_region):
    assert [place["region"] for place in fetch_cities(api_client, query)] == [expected_region]


@pytest.mark.parametrize(("query", "expected_city"), [("Kallio", "Helsinki"), ("shibuya", "Tokyo")])
def test_district_is_listed_with_its_city(api_client, query, expected_city):
    assert fetch_cities(api_client, query)[0]["city"] == expected_city


def test_district_counts_the_cafes_within_2_km_of_its_centre(api_client):
    kallio = City.objects.get(name="Kallio")
    CafeFactory(lat=kallio.lat + 0.01, lng=kallio.lng)
    CafeFactory(lat=kallio.lat + 0.03, lng=kallio.lng)

    assert fetch_cities(api_client, "Kallio")[0]["cafeCount"] == 1


def test_region_code_is_recognized_although_the_query_starts_another_name(api_client):
    village = CityFactory(name="Portland Meadows")
    CityName.objects.create(search_key="portlandmeadows", city=village, rank=1)

    cities = fetch_cities(api_client, "portland me")

    assert [city["name"] for city in cities] == ["Portland", "Portland Meadows"]


def test_start_of_a_long_nickname_is_not_a_match(api_client):
    assert {place["name"] for place in fetch_cities(api_client, "paris")} == {"Paris"}


def test_city_with_cafes_outranks_a_somewhat_larger_one(api_client):
    City.objects.filter(name="Portland", region="Texas").update(cafe_count=3)

    assert fetch_cities(api_client, "Portland")[1]["region"] == "Texas"


def test_exact_name_is_found_among_many_larger_prefix_matches(api_client):
    CityName.objects.create(search_key="zug", city=CityFactory(name="Zug"), rank=1)
    for index in range(40):
        city = CityFactory(name=f"Zug {index}")
        CityName.objects.create(search_key=f"zug{index}", city=city, rank=2)

    assert fetch_cities(api_client, "zug")[0]["name"] == "Zug"


def test_place_has_its_position_and_cafe_count(api_client):
    City.objects.filter(name="Helsinki").update(cafe_count=87)

    assert fetch_cities(api_client, "Helsinki")[0] == {
        "id": 658225,
        "name": "Helsinki",
        "city": "Helsinki",
        "region": "Uusimaa",
        "countryCode": "FI",
        "countryName": "Finland",
        "lat": 60.16952,
        "lng": 24.93545,
        "cafeCount": 87,
        "address": None,
        "hoursText": None,
    }


@pytest.mark.parametrize("query", ["%", ", France", "Atlantis"])
def test_query_that_names_no_city_has_no_results(api_client, query):
    assert fetch_cities(api_client, query) == []


@pytest.mark.parametrize("query", ["", "a\x00b", "a" * 101])
def test_invalid_query_names_the_parameter(api_client, query):
    response = api_client.get("/geocode", {"q": query})

    assert (response.status_code, list(response.json()["fields"])) == (400, ["q"])


def test_search_makes_one_query_after_authentication(api_client, django_assert_num_queries):
    with django_assert_num_queries(2):
        fetch_cities(api_client, "Portland")
