import pytest

from cupstamp.accounts.tests.factories import ProfileFactory
from cupstamp.cafes.cafe_counts import refresh_cafe_counts
from cupstamp.cafes.models import Cafe, City
from cupstamp.cafes.tests.factories import CafeFactory, CityFactory

pytestmark = pytest.mark.django_db


def test_nearest_orders_by_distance_in_meters():
    CafeFactory(lat=60.02, lng=25)
    CafeFactory(lat=60, lng=25.01)

    cafes = Cafe.objects.nearest(60, 25)

    assert [round(cafe.distance_meters) for cafe in cafes] == [556, 2224]


def test_nearest_excludes_the_corners_of_the_radius_bounding_box():
    CafeFactory(lat=0.008, lng=0.008)

    assert list(Cafe.objects.nearest(0, 0, radius_meters=1000)) == []


def test_nearest_crosses_the_antimeridian():
    cafe = CafeFactory(lat=-16.8, lng=-179.999)

    assert list(Cafe.objects.nearest(-16.8, 179.999, radius_meters=1000)) == [cafe]


@pytest.mark.parametrize(
    ("name", "query"),
    [
        ("Bewley’s", "bewleys"),
        ("Café Regatta", "regatta CAFE"),
        ("宮越屋珈琲店", "珈琲"),
        ("Кофе Хауз", "кофе"),
        ("Кофе Хауз", "kofe"),
    ],
)
def test_name_match_ignores_case_accents_and_word_order(name, query):
    cafe = CafeFactory(name=name)
    CafeFactory(name="Other")

    assert list(Cafe.objects.matching_name(query)) == [cafe]


def test_query_without_letters_matches_no_name():
    CafeFactory()

    assert list(Cafe.objects.matching_name("%_")) == []


def test_private_cafe_is_visible_only_to_its_creator(profile):
    own_cafe = CafeFactory(private_to=profile)
    CafeFactory(private_to=ProfileFactory())

    assert list(Cafe.objects.visible_to(profile.id)) == [own_cafe]


def test_cafe_count_excludes_closed_and_private_cafes(profile):
    CafeFactory()
    CafeFactory(is_closed=True)
    CafeFactory(private_to=profile)

    refresh_cafe_counts(City.objects.all())

    assert City.objects.get().cafe_count == 1


def test_district_counts_the_cafes_around_its_centre():
    CityFactory(name="Kallio", is_district=True, lat=60.2, lng=24.95)
    CafeFactory(lat=60.21, lng=24.95)
    CafeFactory(lat=60.23, lng=24.95)

    refresh_cafe_counts(City.objects.all())

    assert City.objects.get(name="Kallio").cafe_count == 1


def test_cities_with_cafes_exclude_districts():
    helsinki = CityFactory(cafe_count=1)
    CityFactory(name="Kallio", is_district=True, cafe_count=1)
    CafeFactory(city=helsinki)

    assert list(City.objects.with_cafes()) == [helsinki]
