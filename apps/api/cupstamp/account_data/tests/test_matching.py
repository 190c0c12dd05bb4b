from uuid import uuid4

import pytest

from cupstamp.account_data.tests.helpers import build_csv, build_geojson, create_cafe, start_import
from cupstamp.accounts.tests.factories import ProfileFactory
from cupstamp.cafes.tests.factories import CafeFactory, CityFactory
from cupstamp.visits.tests.factories import SavedCafeFactory


def describe_first_row(review, cafes):
    """Return the outcome or skip reason, with the indexes in `cafes` of the row's cafés."""
    row = review["rows"][0]
    cafe_ids = [row["cafe"]["id"]] if row["cafe"] else row["candidateIds"]
    indexes_by_id = {str(cafe.id): index for index, cafe in enumerate(cafes)}
    return row["skipReason"] or row["outcome"], [indexes_by_id[cafe_id] for cafe_id in cafe_ids]


@pytest.mark.parametrize(
    ("name", "names_and_meters", "expected"),
    [
        ("Salt and Light", [("Salt & Light", 20), ("Salt and Light", 1700)], ("matched", [0])),
        ("Norr Coffee Bar", [("Norr Coffee", 60), ("Bica", 5)], ("matched", [0])),
        ("Norr Esplanadi", [("Norr", 20)], ("matched", [0])),
        ("Kaffa Rostery", [("Kaffa Roostery", 20)], ("matched", [0])),
        ("Norr", [("Norr", 3), ("Norr", 70)], ("matched", [0])),
        ("Norr", [("Norr", 30), ("Norr", 70)], ("ambiguous", [0, 1])),
        ("Norr Esplanadi", [("Norr", 35), ("Norr", 45)], ("ambiguous", [0, 1])),
        ("Norr Mill Street", [("Mill Café", 30), ("Norr", 60)], ("ambiguous", [0, 1])),
        ("Norr Mill Street", [("Mill", 30)], ("ambiguous", [0])),
        ("Mill Hotel", [("Mill Café", 30)], ("ambiguous", [0])),
        ("Café Norr", [("Café", 30)], ("ambiguous", [0])),
        ("Central Bar", [("Café Central", 90)], ("ambiguous", [0])),
        ("Norr", [("Norr", 200)], ("ambiguous", [0])),
        ("Norr", [("Bica", 20)], ("ambiguous", [0])),
        ("", [("Bica", 20)], ("ambiguous", [0])),
        ("Norr", [("Norr", 300), ("Bica", 60)], ("new", [])),
        ("", [("Bica", 60)], ("no_cafe_at_position", [])),
    ],
)
def test_row_with_a_position(api_client, name, names_and_meters, expected):
    cafes = [create_cafe(*arguments) for arguments in names_and_meters]

    review = start_import(api_client, build_csv(name))

    assert describe_first_row(review, cafes) == expected


@pytest.mark.parametrize(
    ("name", "cafe_names", "expected"),
    [
        ("Two Owls", ["Two Owls Coffee", "Two Cats"], ("matched", [0])),
        ("HJORNE", ["Café Hjørne"], ("matched", [0])),
        ("Milllane", ["Mill Lane"], ("matched", [0])),
        ("喫茶つばめ", ["喫茶つばめ"], ("matched", [0])),
        ("The Coffee Shop", ["Coffee Shop", "Norr Coffee"], ("matched", [0])),
        ("Norr", ["Norr", "Norr"], ("ambiguous", [0, 1])),
        ("Norr", ["Norr Kallio", "Norr"], ("ambiguous", [1, 0])),
        ("Ada’s Mill Street", ["Ada's", "Ada's Café"], ("ambiguous", [0, 1])),
        ("Central Bar", ["Café Central"], ("ambiguous", [0])),
        ("Example Hardware Store", ["Store Street Coffee"], ("not_in_city", [])),
    ],
)
def test_row_without_a_position(api_client, name, cafe_names, expected):
    cafes = [create_cafe(name, 500 * index) for index, name in enumerate(cafe_names)]

    review = start_import(api_client, f"name\n{name}", cities=[CityFactory()])

    assert describe_first_row(review, cafes) == expected


@pytest.mark.parametrize(
    "positions",
    [
        pytest.param([(60.1701, 24.9401), (60.1799, 24.9499)], id="corners of one tile"),
        pytest.param([(60.17, 24.94), (-34.9, -56.16)], id="two continents"),
    ],
)
def test_each_row_matches_the_branch_at_its_own_position(api_client, positions):
    cafes = [CafeFactory(name="Norr", lat=lat, lng=lng) for lat, lng in positions]
    lines = ["name,lat,lng", *(f"Norr,{lat},{lng}" for lat, lng in positions)]

    review = start_import(api_client, "\n".join(lines))

    assert [row["cafe"]["id"] for row in review["rows"]] == [str(cafe.id) for cafe in cafes]


def test_cafe_across_the_antimeridian_is_matched(api_client):
    cafes = [CafeFactory(name="Norr", lat=-16.8, lng=-179.9999)]

    review = start_import(api_client, "name,lat,lng\nNorr,-16.8,179.9999")

    assert describe_first_row(review, cafes) == ("matched", [0])


def test_closed_cafe_is_offered_instead_of_matched(api_client):
    cafes = [create_cafe("Norr", is_closed=True), create_cafe("Norr", 30)]

    review = start_import(api_client, build_csv("Norr"))

    assert describe_first_row(review, cafes) == ("ambiguous", [0, 1])


def test_exported_cafe_is_not_merged_into_a_neighbour(api_client):
    cafe = create_cafe("Norr Coffee", 5)

    review = start_import(api_client, build_geojson({"name": "Norr", "cafeId": str(uuid4())}))

    assert describe_first_row(review, [cafe]) == ("ambiguous", [0])


@pytest.mark.parametrize(
    ("address", "city", "expected_outcome"),
    [
        ("3 Mill St", "helsinki", "matched"),
        ("", "Turku", "ambiguous"),
        ("3 Harbour Street", "", "ambiguous"),
    ],
)
def test_only_branch_must_fit_the_rows_address(api_client, address, city, expected_outcome):
    cafe = create_cafe("Norr", address="3 Mill Street")
    content = f"name,address,city\nNorr,{address},{city}"

    review = start_import(api_client, content, cities=[CityFactory()])

    assert describe_first_row(review, [cafe]) == (expected_outcome, [0])


def test_central_branch_is_offered_first(api_client):
    cafes = [create_cafe("Norr", -9000), create_cafe("Norr")]

    review = start_import(api_client, "name\nNorr", cities=[CityFactory()])

    assert describe_first_row(review, cafes) == ("ambiguous", [1, 0])


def test_branch_in_the_rows_street_is_offered_first(api_client):
    cafes = [create_cafe("Norr", address=""), create_cafe("Norr", 900, address="Mill Street")]

    review = start_import(api_client, "name,address\nNorr,3 Mill St", cities=[CityFactory()])

    assert describe_first_row(review, cafes) == ("ambiguous", [1, 0])


def test_row_without_a_position_needs_a_city(api_client):
    cafe = create_cafe("Norr")

    review = start_import(api_client, "name\nNorr")

    assert describe_first_row(review, [cafe]) == ("needs_city", [])


def test_names_are_matched_only_in_the_chosen_cities(api_client):
    cities = [CityFactory(name=f"City {lat}", lat=lat) for lat in (10, 20, 30)]
    cafes = [CafeFactory(name="Norr", city=city) for city in cities]

    review = start_import(api_client, "name\nNorr", cities=cities[:2])

    assert set(review["rows"][0]["candidateIds"]) == {str(cafe.id) for cafe in cafes[:2]}


def test_branch_in_a_suburb_is_offered_too(api_client):
    cafes = [create_cafe("Norr"), create_cafe("Norr", 12_000, city=CityFactory(name="Vantaa"))]

    review = start_import(api_client, "name\nNorr", cities=[CityFactory()])

    assert describe_first_row(review, cafes) == ("ambiguous", [0, 1])


def test_another_members_private_cafe_is_never_offered(api_client):
    cafe = create_cafe("Norr", private_to=ProfileFactory())

    review = start_import(api_client, build_geojson({"name": "Norr", "cafeId": str(cafe.id)}))

    assert describe_first_row(review, [cafe]) == ("new", [])


def test_saved_cafe_is_skipped(api_client, profile):
    cafe = SavedCafeFactory(profile=profile, cafe=create_cafe("Norr")).cafe

    review = start_import(api_client, build_csv("Norr"))

    assert describe_first_row(review, [cafe]) == ("already_saved", [0])


def test_repeated_row_is_skipped(api_client):
    create_cafe("Norr")

    review = start_import(api_client, build_csv("Norr", "Norr Coffee"))

    assert [row["skipReason"] for row in review["rows"]] == [None, "duplicate"]


@pytest.mark.parametrize(("lat", "expected_reason"), [(60.17011, "duplicate"), (60.171, None)])
def test_new_row_is_skipped_next_to_an_earlier_one(api_client, lat, expected_reason):
    review = start_import(api_client, f"name,lat,lng\nBica,60.17,24.94\nBICA Café,{lat},24.94")

    assert [row["skipReason"] for row in review["rows"]] == [None, expected_reason]


def test_progress_counts_every_row(api_client):
    review = start_import(api_client, build_csv(*["Norr"] * 300))

    assert (review["status"], review["processedCount"], review["totalCount"]) == ("ready", 300, 300)
