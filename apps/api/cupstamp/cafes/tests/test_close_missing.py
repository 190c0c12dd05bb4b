import pytest
from django.core.management import CommandError

from cupstamp.cafes.models import Cafe, City
from cupstamp.cafes.tests.factories import CafeFactory, CityFactory
from cupstamp.cafes.tests.helpers import build_node

CORNER_NODES = (build_node(1, lat=60.1, lng=24.9), build_node(2, lat=60.2, lng=25))
INNER_NODE = build_node(3, lat=60.15, lng=24.95)


def list_closed_names():
    return list(Cafe.objects.filter(is_closed=True).values_list("name", flat=True))


@pytest.mark.parametrize(("close_missing", "expected"), [(True, ["Café 3"]), (False, [])])
def test_missing_cafe_is_closed_only_on_request(import_elements, close_missing, expected):
    import_elements(*CORNER_NODES, INNER_NODE)

    import_elements(*CORNER_NODES, close_missing=close_missing)

    assert list_closed_names() == expected


def test_outermost_cafe_of_a_fully_covered_city_is_closed(import_elements):
    central_nodes = [build_node(node_id) for node_id in range(1, 51)]
    import_elements(*central_nodes, build_node(51, lat=60.2))

    import_elements(*central_nodes, close_missing=True)

    assert list_closed_names() == ["Café 51"]


def test_closed_cafe_leaves_its_citys_count(import_elements):
    import_elements(*CORNER_NODES, INNER_NODE)

    import_elements(*CORNER_NODES, close_missing=True)

    assert City.objects.get().cafe_count == 2


def test_closed_cafe_reopens_when_a_file_has_it_again(import_elements):
    import_elements(*CORNER_NODES, INNER_NODE)
    import_elements(*CORNER_NODES, close_missing=True)

    import_elements(INNER_NODE)

    assert list_closed_names() == []


@pytest.mark.parametrize(
    "cafe_fields",
    [
        pytest.param({"lat": 60.21}, id="outside the area"),
        pytest.param({"provider_place_id": "member:3"}, id="added by a member"),
        pytest.param({"corrected_fields": ["is_closed"]}, id="reopened by a moderator"),
        pytest.param({"last_fetched_at": "2026-01-01T00:00:00Z"}, id="from a newer file"),
    ],
)
def test_cafe_that_the_file_does_not_cover_stays_open(import_elements, cafe_fields):
    CafeFactory(**{"provider_place_id": "osm:node/3", **cafe_fields})

    import_elements(*CORNER_NODES, snapshot_at="2025-01-01T00:00:00Z", close_missing=True)

    assert list_closed_names() == []


def test_cafe_whose_position_the_file_lacks_stays_open(import_elements):
    import_elements(*CORNER_NODES, INNER_NODE)

    import_elements(*CORNER_NODES, build_node(3, lat=None), close_missing=True)

    assert list_closed_names() == []


def test_neighbouring_city_inside_the_bounding_box_stays_open(import_elements):
    CityFactory(name="Neighbour", lat=60.19, lng=24.91)
    neighbour_nodes = [build_node(node_id, lat=60.19, lng=24.91) for node_id in (3, 4, 5)]
    import_elements(*CORNER_NODES, *neighbour_nodes)

    import_elements(*CORNER_NODES, neighbour_nodes[0], close_missing=True)

    assert list_closed_names() == []


def test_incomplete_overpass_result_is_rejected(import_elements):
    with pytest.raises(CommandError, match=r"is incomplete.*Query timed out"):
        import_elements(*CORNER_NODES, remark="Query timed out", close_missing=True)
