from uuid import uuid4

from cupstamp.accounts.tests.factories import ProfileFactory
from cupstamp.cafes.models import Cafe
from cupstamp.cafes.services import NewCafe, add_cafes_in_bulk
from cupstamp.cafes.tests.factories import CafeFactory, CityFactory

POSITION = {"lat": 5e-324, "lng": 5e-324}


def test_added_cafe_is_stored_at_zero(api_client):
    CityFactory(lat=0, lng=0)

    response = api_client.post("/cafes", {"id": uuid4(), "name": "Kaffa", **POSITION})

    assert response.json()["lat"] == 0


def test_imported_cafe_is_stored_at_zero(profile):
    CityFactory(lat=0, lng=0)

    add_cafes_in_bulk(profile.id, [NewCafe(cafe_id=uuid4(), name="Kaffa", **POSITION)])

    assert Cafe.objects.get().lat == 0


def test_corrected_cafe_is_stored_at_zero(create_client):
    client = create_client(ProfileFactory(is_moderator=True))

    client.patch(f"/moderation/cafes/{CafeFactory().id}", POSITION)

    assert Cafe.objects.get().lat == 0
