import pytest

from cupstamp.accounts.tests.factories import ProfileFactory
from cupstamp.cafes.geocoding import CANDIDATE_NAME_COUNT, build_search_key
from cupstamp.cafes.tests.factories import CafeFactory, CityFactory
from cupstamp.discovery.places.name_filters import MAX_RARE_MATCH_COUNT
from cupstamp.discovery.places.tests.helpers import create_cafes, get_names, search_places


def create_searchable_city(name, **fields):
    city = CityFactory(name=name, **fields)
    city.names.create(search_key=build_search_key(name), rank=city.population)
    return city


@pytest.fixture
def dublin(db):
    return create_searchable_city("Dublin", lat=53.33, lng=-6.25, area_search_text=" ireland")


@pytest.fixture
def larger_cities(db):
    """More cities that start with "dub" than one query reads."""
    for index in range(CANDIDATE_NAME_COUNT):
        create_searchable_city(f"Dubai {index}", population=3_000_000, lat=25.1, lng=55.3)


@pytest.mark.parametrize("query", ["kaph dublin", "Kaph, Dublin", "Kaph, Dublin, Ireland"])
def test_name_followed_by_a_city_finds_the_cafe_in_that_city(api_client, dublin, query):
    CafeFactory(name="Kaph", city=dublin)
    CafeFactory(name="Other", city=dublin)
    CafeFactory(name="Kaph Kallio")

    assert get_names(search_places(api_client, q=query)) == ["Kaph"]


@pytest.mark.parametrize("query", ["kaph d", "kaph dub", "Kaph, Dubli", "kaph dublin ir"])
def test_start_of_a_city_finds_the_cafe_in_that_city(api_client, dublin, query):
    CafeFactory(name="Kaph", city=dublin)
    CafeFactory(name="Kaph Kallio")

    assert get_names(search_places(api_client, q=query)) == ["Kaph"]


@pytest.mark.usefixtures("larger_cities")
def test_larger_cities_without_a_match_do_not_hide_a_rare_name(api_client, dublin):
    CafeFactory(name="Kaph", city=dublin)

    assert get_names(search_places(api_client, q="kaph dub")) == ["Kaph"]


def test_alternate_names_of_a_larger_city_do_not_hide_a_rare_name(api_client, dublin):
    dubai = create_searchable_city("Dubai", population=3_000_000, lat=25.1, lng=55.3)
    for index in range(CANDIDATE_NAME_COUNT):
        dubai.names.create(search_key=f"dubayy{index}", rank=dubai.population)
    CafeFactory(name="Kaph", city=dublin)

    assert get_names(search_places(api_client, q="kaph dub")) == ["Kaph"]


def test_larger_cities_just_beyond_25_km_do_not_hide_a_rare_name(api_client, dublin):
    for name in ("Drogheda", "Duleek", "Dunleer"):
        create_searchable_city(name, population=3_000_000, lat=53.7, lng=-6.35)
    CafeFactory(name="Kaph", city=dublin)

    assert get_names(search_places(api_client, q="kaph d")) == ["Kaph"]


@pytest.mark.usefixtures("larger_cities")
def test_common_name_is_found_in_the_largest_city_with_that_start(api_client, dublin):
    create_cafes(MAX_RARE_MATCH_COUNT, name="Kaph", lat=dublin.lat, lng=dublin.lng)
    CafeFactory(name="Kaph Marina", lat=25.1, lng=55.3)

    assert get_names(search_places(api_client, q="kaph dub")) == ["Kaph Marina"]


def test_short_start_of_an_alternate_city_name_finds_nothing(api_client, dublin):
    dublin.names.create(search_key="baileathacliath", rank=dublin.population)
    CafeFactory(name="Kaph", city=dublin)

    assert get_names(search_places(api_client, q="kaph ba")) == []


def test_whole_city_name_precedes_the_start_of_a_larger_one(api_client, dublin):
    village = create_searchable_city("Dub", population=400, lat=49.1, lng=14)
    CafeFactory(name="Kaph Bohemia", city=village)
    CafeFactory(name="Kaph", city=dublin)

    assert get_names(search_places(api_client, q="kaph dub")) == ["Kaph Bohemia"]


@pytest.mark.usefixtures("larger_cities")
@pytest.mark.parametrize("query", ["kaph dub", "unknown dub"])
def test_start_of_a_city_without_a_match_finds_nothing(api_client, query):
    CafeFactory(name="Kaph")

    assert get_names(search_places(api_client, q=query)) == []


@pytest.mark.parametrize("query", ["blue bottle new york", "blue bottle new y", "blue bottle new"])
def test_name_and_city_can_have_several_words(api_client, query):
    CafeFactory(name="Blue Bottle", city=create_searchable_city("New York", lat=40.7, lng=-74))
    create_searchable_city("York", lat=53.96, lng=-1.08)

    assert get_names(search_places(api_client, q=query)) == ["Blue Bottle"]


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


@pytest.mark.parametrize("query", ["kaph dublin", "kaph dub"])
def test_search_without_a_position_accepts_a_city(api_client, dublin, query):
    CafeFactory(name="Kaph", city=dublin)

    assert get_names(api_client.get("/places/search", {"q": query}).json()) == ["Kaph"]


def test_private_and_closed_cafes_in_the_city_do_not_match(api_client, dublin):
    CafeFactory(name="Kaph", city=dublin, private_to=ProfileFactory())
    CafeFactory(name="Kaph", city=dublin, is_closed=True)

    assert get_names(search_places(api_client, q="kaph dublin")) == []
