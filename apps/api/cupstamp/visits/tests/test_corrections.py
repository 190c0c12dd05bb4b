import pytest

from cupstamp.cafes.tests.factories import CityFactory
from cupstamp.visits.corrections import propagate_cafe_correction
from cupstamp.visits.models import Stamp, Visit
from cupstamp.visits.tasks import refresh_cafe_copies
from cupstamp.visits.tests.factories import SavedCafeFactory, VisitFactory

parametrize_propagation = pytest.mark.parametrize(
    "propagate",
    [propagate_cafe_correction, lambda cafe: refresh_cafe_copies()],
    ids=["correction", "scheduled task"],
)


@parametrize_propagation
def test_new_position_reaches_the_visits(cafe, visit, propagate):
    cafe.lat = 60.2
    cafe.save()

    propagate(cafe)

    assert Visit.objects.get().cafe_lat == 60.2


@parametrize_propagation
def test_new_city_reaches_the_stamps(cafe, visit, propagate):
    cafe.city = CityFactory(name="Tallinn", country_code="EE")
    cafe.country_code = "EE"
    cafe.save()

    propagate(cafe)

    assert Stamp.objects.values_list("city__name", "country_code").get() == ("Tallinn", "EE")


@pytest.mark.parametrize("own_row_factory", [VisitFactory, SavedCafeFactory])
def test_corrected_cafe_is_in_the_members_next_sync(
    api_client, profile, cafe, django_capture_on_commit_callbacks, own_row_factory
):
    own_row_factory(profile=profile, cafe=cafe)

    with django_capture_on_commit_callbacks(execute=True):
        propagate_cafe_correction(cafe)

    assert [row["id"] for row in api_client.get("/me/changes").json()["cafes"]] == [str(cafe.id)]
