from uuid import uuid4

import pytest

from cupstamp.accounts.tests.factories import ProfileFactory
from cupstamp.cafes.models import Cafe
from cupstamp.cafes.tests.factories import CityFactory
from cupstamp.discovery.places.tests.helpers import ORIGIN, get_names, search_places


@pytest.fixture
def body(db):
    CityFactory()
    return {"id": str(uuid4()), "name": "Kahvila Uusi", **ORIGIN}


def test_added_cafe_gets_its_city_country_and_time_zone(api_client, body):
    response = api_client.post("/cafes", body)

    cafe = response.json()
    assert response.status_code == 201
    assert (cafe["city"], cafe["countryCode"]) == ("Helsinki", "FI")
    assert cafe["timeZone"] == "Europe/Helsinki"


def test_name_is_stored_on_one_line(api_client, body):
    response = api_client.post("/cafes", body | {"name": " Kahvila \n Uusi "})

    assert response.json()["name"] == "Kahvila Uusi"


def test_repeated_id_returns_the_stored_cafe(api_client, body):
    api_client.post("/cafes", body)

    response = api_client.post("/cafes", body | {"name": "Renamed"})

    assert (response.status_code, response.json()["name"]) == (200, "Kahvila Uusi")
    assert Cafe.objects.count() == 1


def test_id_of_another_profile_is_not_found(api_client, create_client, body):
    api_client.post("/cafes", body)

    assert create_client(ProfileFactory()).post("/cafes", body).status_code == 404


@pytest.mark.parametrize(
    ("visibility", "expected_names"), [("private", []), ("followers", ["Kahvila Uusi"])]
)
def test_others_find_the_cafe_after_a_visit_that_is_not_private(
    api_client, create_client, body, visibility, expected_names
):
    api_client.post("/cafes", body)
    visit = {"id": str(uuid4()), "cafeId": body["id"], "visitedOn": "2026-06-01"}
    judgement = {"cupScore": 4, "roomScore": 4, "wouldGoBack": True, "visibility": visibility}
    api_client.post("/visits", visit | judgement)

    assert get_names(search_places(create_client(ProfileFactory()))) == expected_names


@pytest.mark.parametrize(
    ("field", "value"),
    [("name", " "), ("name", "x" * 81), ("lat", 90.1), ("lng", None), ("id", "1")],
)
def test_invalid_field_is_named(api_client, body, field, value):
    response = api_client.post("/cafes", body | {field: value})

    assert (response.status_code, list(response.json()["fields"])) == (400, [field])
