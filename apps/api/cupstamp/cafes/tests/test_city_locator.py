from zoneinfo import available_timezones

import pytest
from tzfpy import timezonenames

from cupstamp.cafes.city_locator import CitiesNotLoadedError, find_locality
from cupstamp.cafes.tests.factories import CityFactory

pytestmark = pytest.mark.django_db

# 7 km north of the centre of Helsinki.
SUBURB_POSITION = {"lat": 60.2325, "lng": 24.93545}
GERMANY = {"country_code": "DE", "time_zone": "Europe/Berlin"}
FRANCE = {"country_code": "FR", "time_zone": "Europe/Paris"}


def test_large_city_outranks_a_nearer_village(helsinki):
    CityFactory(name="Village", population=5_000, **SUBURB_POSITION)

    assert find_locality(**SUBURB_POSITION)["city_name"] == "Helsinki"


def test_village_in_another_admin_area_keeps_its_cafes():
    CityFactory(admin_codes="01.091")
    CityFactory(name="Village", population=5_000, admin_codes="01.092", **SUBURB_POSITION)

    assert find_locality(**SUBURB_POSITION)["city_name"] == "Village"


def test_district_counts_as_its_city(helsinki):
    CityFactory(name="District", population=300_000, is_district=True, **SUBURB_POSITION)

    assert find_locality(**SUBURB_POSITION)["city_name"] == "Helsinki"


def test_large_city_across_a_border_is_not_chosen():
    CityFactory(name="Strasbourg", lat=48.584, lng=7.746, population=9_000_000, **FRANCE)
    CityFactory(name="Kehl", lat=48.573, lng=7.815, population=35_000, **GERMANY)

    assert find_locality(48.573, 7.811)["country_code"] == "DE"


def test_large_city_outranks_a_village_from_over_10_km(helsinki):
    CityFactory(name="Village", population=500, lat=60.35)

    assert find_locality(60.35, helsinki.lng)["city_name"] == "Helsinki"


def test_city_across_the_antimeridian_is_a_candidate():
    fiji = {"lat": -16.8, "time_zone": "Pacific/Fiji"}
    CityFactory(name="Village", lng=179.98, population=500, **fiji)
    CityFactory(name="Town", lng=-179.97, population=20_000, **fiji)

    assert find_locality(-16.8, 179.99)["city_name"] == "Town"


def test_remote_position_gets_the_nearest_city_in_its_time_zone():
    CityFactory(name="Oulu", lat=65.01, lng=25.47)
    CityFactory(name="Kiruna", lat=67.86, lng=20.23, time_zone="Europe/Stockholm")

    assert find_locality(67.8, 24.8)["city_name"] == "Oulu"


def test_mid_ocean_position_gets_the_nearest_city_and_a_nautical_time_zone(helsinki):
    locality = find_locality(30, -40)

    assert (locality["city_name"], locality["time_zone"]) == ("Helsinki", "Etc/GMT+3")


def test_empty_city_table_names_the_command_that_fills_it():
    with pytest.raises(CitiesNotLoadedError, match="load_dataset"):
        find_locality(60, 25)


def test_every_time_zone_boundary_has_time_zone_rules():
    assert set(timezonenames()) - available_timezones() == set()
