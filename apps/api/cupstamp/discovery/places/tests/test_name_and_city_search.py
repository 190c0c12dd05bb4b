import pytest

from cupstamp.accounts.tests.factories import ProfileFactory
from cupstamp.cafes.geocoding import build_search_key
from cupstamp.cafes.tests.factories import CafeFactory, CityFactory
from cupstamp.discovery.places.tests.helpers import get_names, search_places


def create_searchable_city(name, **fields):
    city = CityFactory(name=name, **fields)
    city.names.create(search_key=build_search_key(name), rank=city.population)
    return city


@pytest.fixture
def dublin(db):
    return create_searchable_city("Dublin", lat=53.33, lng=-6.25, area_search_text=" ireland")


@pytest.mark.parametrize("query", ["kaph dublin", "Kaph, Dublin", "Kaph, Dublin, Ireland"])
def test_name_followed_by_a_city_finds_the_cafe_in_that_city(api_client, dublin, query):
    CafeFactory(name="Kaph", city=dublin)
    CafeFactory(name="Other", city=dublin)
    CafeFactory(name="Kaph Kallio")

    assert get_names(search_places(api_client, q=query)) == ["Kaph"]


def test_name_and_city_can_have_several_words(api_client):
    CafeFactory(name="Blue Bottle", city=create_searchable_city("New York", lat=40.7, lng=-74))
    create_searchable_city("York", lat=53.96, lng=-1.08)

    assert get_names(search_places(api_client, q="blue bottle new york")) == ["Blue Bottle"]


def test_smaller_city_is_searched_if_the_larger_one_has_no_match(api_client, dublin):
    city = create_searchable_city(dublin.name, region="Ohio", population=49_000, lat=40, lng=-83)
    CafeFactory(name="Kaph", city=city)

    assert get_names(search_places(api_client, q="kaph dublin")) == ["Kaph"]


def test_city_in_another_country_does_not_match(api_client, dublin):
    CafeFactory(name="Kaph", city=dublin)

    assert get_names(search_places(api_client, q="kaph dublin usa")) == []


def test_distance_is_from_the_position_of_the_search(api_client, dublin):
    CafeFactory(name="Kaph", city=dublin)

    [row] = search_places(api_client, q="kaph dublin")["results"]

    assert row["distanceMeters"] == pytest.approx(2_025_000, rel=0.01)


def test_search_without_a_position_accepts_a_city(api_client, dublin):
    CafeFactory(name="Kaph", city=dublin)

    assert get_names(api_client.get("/places/search", {"q": "kaph dublin"}).json()) == ["Kaph"]


def test_private_and_closed_cafes_in_the_city_do_not_match(api_client, dublin):
    CafeFactory(name="Kaph", city=dublin, private_to=ProfileFactory())
    CafeFactory(name="Kaph", city=dublin, is_closed=True)

    assert get_names(search_places(api_client, q="kaph dublin")) == []
