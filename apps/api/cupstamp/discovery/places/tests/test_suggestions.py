import pytest

from cupstamp.accounts.tests.factories import ProfileFactory
from cupstamp.cafes.tests.factories import CafeFactory, CityFactory
from cupstamp.discovery.places.tests.helpers import ORIGIN, create_cafe_north, get_names


def get_similar_names(client, name):
    return get_names(client.get("/places/similar", ORIGIN | {"name": name}).json())


@pytest.mark.parametrize(
    ("name", "meters", "expected_names"),
    [
        ("regatta", 250, ["Café Regatta"]),
        ("Cafe Regata", 250, ["Café Regatta"]),
        ("Cafe Regatta Bakery and Summer Terrace", 250, ["Café Regatta"]),
        ("Regatta", 350, []),
        ("Moomin Bar", 20, ["Café Regatta"]),
        ("Moomin Bar", 30, []),
    ],
)
def test_similar_cafe_has_a_similar_name_or_position(api_client, name, meters, expected_names):
    create_cafe_north(meters, name="Café Regatta")

    assert get_similar_names(api_client, name) == expected_names


def test_similar_name_comes_before_a_nearer_neighbour(api_client):
    create_cafe_north(5, name="Moomin Bar")
    create_cafe_north(200, name="Regatta")

    assert get_similar_names(api_client, "Regatta") == ["Regatta", "Moomin Bar"]


def test_private_cafe_of_another_profile_is_not_similar(api_client):
    CafeFactory(name="Regatta", private_to=ProfileFactory())

    assert get_similar_names(api_client, "Regatta") == []


def test_nearest_cities_are_the_three_nearest_that_have_cafes(api_client):
    CityFactory(name="Empty", lat=60.5)
    for name, lat in [("Oulu", 65.0), ("Lahti", 61.0), ("Inari", 68.9), ("Kuopio", 62.9)]:
        CafeFactory(city=CityFactory(name=name, lat=lat, cafe_count=1))

    response = api_client.get("/places/nearest-cities", ORIGIN)

    assert get_names(response.json()) == ["Lahti", "Kuopio", "Oulu"]


def test_city_whose_cafes_are_outside_the_search_radius_is_not_offered(api_client):
    create_cafe_north(40_000, city=CityFactory(cafe_count=1))

    assert get_names(api_client.get("/places/nearest-cities", ORIGIN).json()) == []
