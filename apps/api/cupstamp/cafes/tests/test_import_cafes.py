import pytest
from django.core.management import CommandError, call_command

from cupstamp.cafes.models import Cafe, City
from cupstamp.cafes.services import correct_cafe
from cupstamp.cafes.tests.factories import CafeFactory, CityFactory
from cupstamp.cafes.tests.helpers import build_node
from cupstamp.visits.models import Visit
from cupstamp.visits.tests.factories import VisitFactory


def test_import_stores_details_and_locality(import_elements):
    import_elements(
        build_node(addr__street="Bulevardi", opening_hours="24/7", website="example.com")
    )

    assert Cafe.objects.values_list(
        "address", "hours_text", "website", "city_name", "country_code", "time_zone"
    ).get() == ("Bulevardi", "24/7", "https://example.com", "Helsinki", "FI", "Europe/Helsinki")


def test_import_updates_the_citys_cafe_count(import_elements):
    import_elements(build_node(1, lat=60.2), build_node(2, lat=60.3))

    assert City.objects.get().cafe_count == 2


def test_each_cafe_gets_its_own_city_across_batches(import_elements, monkeypatch):
    monkeypatch.setattr("cupstamp.cafes.osm.importer.BATCH_SIZE", 2)
    CityFactory(name="Oulu", lat=65.01)

    import_elements(build_node(1, lat=65.01), build_node(2, lat=60.17), build_node(3, lat=65.02))

    assert dict(Cafe.objects.values_list("name", "city_name")) == {
        "Café 1": "Oulu",
        "Café 2": "Helsinki",
        "Café 3": "Oulu",
    }


@pytest.mark.parametrize("city_count", [1, 8])
def test_query_count_does_not_grow_with_the_cities(
    import_elements, django_assert_num_queries, city_count
):
    cities = [CityFactory(name=f"City {index}", lat=61 + index) for index in range(city_count)]

    with django_assert_num_queries(9):
        import_elements(*(build_node(city.id, city.lat, city.lng) for city in cities))


def test_summary_counts_every_outcome_and_skip_reason(import_elements):
    import_elements(build_node(1), build_node(2))

    summary = import_elements(
        build_node(1),
        build_node(2, name="Renamed"),
        build_node(3),
        build_node(4, name="Café 3"),
        build_node(5, name=None),
        build_node(6, name=None),
    )

    assert summary == "1 created, 1 updated, 1 unchanged, 3 skipped (no name: 2, duplicate: 1)"


def test_other_amenities_in_a_query_result_are_counted_as_skipped(import_elements):
    summary = import_elements(build_node(1), build_node(2, amenity="restaurant"))

    assert summary == "1 created, 0 updated, 0 unchanged, 1 skipped (not a café: 1)"


def test_repeated_import_changes_no_row(import_elements):
    import_elements(build_node(), snapshot_at="2025-01-01T00:00:00Z")
    expected_row = Cafe.objects.values().get()

    import_elements(build_node(), snapshot_at="2025-01-01T00:00:00Z")

    assert Cafe.objects.values().get() == expected_row


def test_renamed_cafe_keeps_its_visits(import_elements):
    import_elements(build_node(name="Old name"))
    VisitFactory(cafe=Cafe.objects.get())

    import_elements(build_node(name="New name"))

    assert Visit.objects.get().cafe.name == "New name"


def test_older_file_does_not_overwrite_newer_data(import_elements):
    import_elements(build_node(name="Name"), snapshot_at="2023-01-01T00:00:00Z")
    import_elements(build_node(name="Name"), snapshot_at="2025-01-01T00:00:00Z")

    import_elements(build_node(name="Interim name"), snapshot_at="2024-01-01T00:00:00Z")

    assert Cafe.objects.get().name == "Name"


def test_file_dated_in_the_future_does_not_block_later_files(import_elements):
    import_elements(build_node(name="Old name"), snapshot_at="2999-01-01T00:00:00Z")

    import_elements(build_node(name="New name"), snapshot_at="2025-01-01T00:00:00Z")

    assert Cafe.objects.get().name == "New name"


def test_import_updates_only_the_fields_that_no_moderator_corrected(import_elements):
    import_elements(build_node(name="Misspelt"))
    correct_cafe(Cafe.objects.get().id, {"name": "Correct", "is_closed": True})

    import_elements(build_node(name="Misspelt", opening_hours="24/7"))

    row = Cafe.objects.values_list("name", "search_text", "is_closed", "hours_text").get()
    assert row == ("Correct", "correct", True, "24/7")


@pytest.mark.parametrize("stored_place_id", ["osm:way/9", "member:9"])
def test_cafe_stored_under_another_id_is_updated_in_place(import_elements, stored_place_id):
    cafe = CafeFactory(provider_place_id=stored_place_id, name="Kaffa", lat=60.1701, lng=24.94)

    import_elements(build_node(1, lat=60.17, lng=24.94, name="Kaffa"))

    assert Cafe.objects.values_list("id", "provider_place_id").get() == (cafe.id, "osm:node/1")


def test_private_cafe_does_not_replace_an_imported_one(import_elements, profile):
    CafeFactory(name="Kaffa", lat=60.17, lng=24.94, private_to=profile)

    import_elements(build_node(1, lat=60.17, lng=24.94, name="Kaffa"))

    assert Cafe.objects.listed().get().provider_place_id == "osm:node/1"


def test_malformed_element_prevents_the_whole_import(import_elements):
    with pytest.raises(CommandError):
        import_elements(build_node(1), build_node(2, lat="north"))

    assert Cafe.objects.count() == 0


def test_error_names_the_absolute_path_and_the_cause(helsinki):
    with pytest.raises(CommandError, match=r"^/.*/absent\.osm\.pbf does not exist$"):
        call_command("import_cafes", "absent.osm.pbf")


def test_import_without_cities_names_the_command_that_loads_them(db):
    with pytest.raises(CommandError, match="load_dataset"):
        call_command("import_cafes", "city.osm.pbf")
