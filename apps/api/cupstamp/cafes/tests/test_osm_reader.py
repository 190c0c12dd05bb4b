import gzip

import osmium
import pytest

from cupstamp.cafes.osm.elements import OsmFileError
from cupstamp.cafes.osm.reader import read_extract
from cupstamp.cafes.tests.helpers import build_node, write_json

XML_NODES = [
    '<node id="1" lat="60.1" lon="24.1"><tag k="amenity" v="cafe"/><tag k="name" v="A"/></node>',
    '<node id="2" lat="60.2" lon="24.2"><tag k="cuisine" v="pizza"/><tag k="name" v="X"/></node>',
    '<node id="6000000000" lat="60.4" lon="24.4"/>',
    '<node id="13000000000" lat="60.8" lon="24.8"/>',
]
XML_WAYS_AND_RELATIONS = """
    <way id="1"><nd ref="2"/><nd ref="6000000000"/>
      <tag k="cuisine" v="coffee_shop;cake"/><tag k="name" v="B"/></way>
    <way id="2"><nd ref="6000000000"/><nd ref="13000000000"/></way>
    <relation id="1"><member type="way" ref="2" role="outer"/>
      <tag k="shop" v="coffee"/><tag k="name" v="C"/></relation>
"""
EXPECTED_CAFES = [
    ("osm:node/1", "A", 60.1, 24.1),
    ("osm:way/1", "B", 60.3, 24.3),
    ("osm:relation/1", "C", 60.6, 24.6),
]


def write_xml(directory, nodes=XML_NODES):
    path = directory / "source.osm"
    path.write_text(f'<osm version="0.6">{"".join(nodes)}{XML_WAYS_AND_RELATIONS}</osm>')
    return path


def convert_file(source_path, output_path):
    with osmium.SimpleWriter(output_path) as writer:
        osmium.apply(source_path, writer)
    return output_path


def build_feature(feature_id, name, geometry_type, coordinates):
    return {
        "id": feature_id,
        "properties": {"amenity": "cafe", "name": name, "website": None},
        "geometry": {"type": geometry_type, "coordinates": coordinates},
    }


def read_cafes(path):
    records = read_extract(path).records.values()
    return [(row.place_id, row.name, row.lat, row.lng) for row in records]


@pytest.mark.parametrize("suffix", [".osm", ".osm.gz", ".osm.bz2", ".osm.pbf"])
def test_osmium_formats_give_nodes_ways_and_relations(tmp_path, suffix):
    path = convert_file(write_xml(tmp_path), tmp_path / f"city{suffix}")

    assert read_cafes(path) == EXPECTED_CAFES


def test_unsorted_nodes_give_the_same_positions(tmp_path):
    assert read_cafes(write_xml(tmp_path, reversed(XML_NODES))) == EXPECTED_CAFES


def test_way_cut_by_the_extracts_edge_uses_its_remaining_nodes(tmp_path):
    path = write_xml(tmp_path, [XML_NODES[1], XML_NODES[3]])

    assert read_cafes(path) == [("osm:way/1", "B", 60.2, 24.2), ("osm:relation/1", "C", 60.8, 24.8)]


def test_repeated_way_is_counted_as_a_duplicate(tmp_path):
    way = '<way id="1"><nd ref="2"/><tag k="amenity" v="cafe"/><tag k="name" v="B"/></way>'

    extract = read_extract(write_xml(tmp_path, [*XML_NODES, way]))

    assert extract.skip_counts == {"duplicate": 1}


def test_way_without_nodes_is_skipped(tmp_path):
    assert read_extract(write_xml(tmp_path, XML_NODES[:1])).skip_counts == {"no position": 2}


@pytest.mark.parametrize(
    "way_geometry",
    [
        {"center": {"lat": 60.3, "lon": 24.3}},
        {"bounds": {"minlat": 60.2, "minlon": 24.2, "maxlat": 60.4, "maxlon": 24.4}},
        {"nodes": [2, 3]},
    ],
)
def test_overpass_json_gives_nodes_ways_and_relations(tmp_path, way_geometry):
    members = [{"type": "way", "ref": 2}, {"type": "relation", "ref": 1}]
    elements = [
        build_node(1, 60.1, 24.1, name="A"),
        {"type": "way", "id": 1, "tags": {"amenity": "cafe", "name": "B"}, **way_geometry},
        {"type": "relation", "id": 1, "tags": {"amenity": "cafe", "name": "C"}, "members": members},
        {"type": "way", "id": 2, "nodes": [3, 4]},
        {"type": "node", "id": 1, "lat": 60.1, "lon": 24.1},
        {"type": "node", "id": 2, "lat": 60.2, "lon": 24.2},
        {"type": "node", "id": 3, "lat": 60.4, "lon": 24.4},
        {"type": "node", "id": 4, "lat": 60.8, "lon": 24.8},
    ]

    assert read_cafes(write_json(tmp_path / "city.json", {"elements": elements})) == EXPECTED_CAFES


def test_geojson_gives_nodes_ways_and_relations(tmp_path):
    features = [
        build_feature("node/1", "A", "Point", [24.1, 60.1, 12]),
        build_feature("way/1", "B", "Polygon", [[[24.2, 60.2], [24.4, 60.4]]]),
        build_feature("relation/1", "C", "MultiPolygon", [[[[24.4, 60.4], [24.8, 60.8]]]]),
    ]

    assert read_cafes(write_json(tmp_path / "A.GEOJSON", {"features": features})) == EXPECTED_CAFES


@pytest.mark.parametrize(
    ("feature_id", "coordinates", "expected_reason"),
    [
        ("7", [24.1, 60.1], "no OpenStreetMap id"),
        ("node/1", [2776000, 8437000], "no position"),
        ("node/1", [float("nan"), 60.1], "no position"),
    ],
)
def test_unusable_feature_is_skipped(tmp_path, feature_id, coordinates, expected_reason):
    features = [build_feature(feature_id, "A", "Point", coordinates)]

    extract = read_extract(write_json(tmp_path / "city.geojson", {"features": features}))

    assert extract.skip_counts == {expected_reason: 1}


def test_element_of_an_unknown_type_is_skipped(tmp_path):
    elements = [build_node() | {"type": "area"}]

    extract = read_extract(write_json(tmp_path / "city.json", {"elements": elements}))

    assert extract.skip_counts == {"no OpenStreetMap id": 1}


def test_duplicates_within_30_meters_merge_their_details(tmp_path):
    elements = [
        build_node(1, lat=60.17, name="Bewley's"),
        build_node(2, lat=60.1701, name="Bewleys", opening_hours="24/7"),
        build_node(3, lat=60.1702, name="BEWLEYS", website="https://example.com"),
    ]
    path = write_json(tmp_path / "city.json", {"elements": elements})

    [record] = read_extract(path).records.values()

    assert (record.hours_text, record.website) == ("24/7", "https://example.com")


def test_branches_over_30_meters_apart_stay_separate(tmp_path):
    elements = [build_node(1, lng=24.94, name="Kaffa"), build_node(2, lng=24.9406, name="Kaffa")]

    assert len(read_cafes(write_json(tmp_path / "city.json", {"elements": elements}))) == 2


@pytest.mark.parametrize(
    ("file_name", "content", "expected_cause"),
    [
        ("city.json", b"", "is empty"),
        ("city.csv", b"name,lat", "has the unsupported suffix '.csv'"),
        ("city.json", b'{"elements": [', "is not valid JSON"),
        ("city.json", b"<html>Too many requests</html>", "is not valid JSON"),
        ("city.json", b"[]", 'has neither "elements"'),
        ("city.json", b'{"elements": [{"id": 1}]}', "has an element without the key 'type'"),
        ("city.json", b'{"features": [1]}', "has a malformed element"),
        ("city.json", b'{"features": []}', "contains no OpenStreetMap cafés"),
        ("city.json", b'{"elements": [], "remark": "Query timed out"}', "Query timed out"),
        ("city.json.gz", gzip.compress(b'{"elements": []}', mtime=0)[:-9], "is truncated"),
        ("city.osm.gz", gzip.compress(b'<osm version="0.6"/>', mtime=0)[:-9], "is truncated"),
        ("city.json.gz", b"{}", "cannot be read: Not a gzipped file"),
        ("city.osm", b'<osm version="0.6"><node id="1"', "XML parsing error"),
        ("city.osm", b'<osm version="0.6"><node lat="x"/></osm>', "damaged"),
        ("city.osm.pbf", b"<html>Not found</html>", "in another format: PBF error"),
    ],
)
def test_broken_file_raises_an_error_with_the_cause(tmp_path, file_name, content, expected_cause):
    path = tmp_path / file_name
    path.write_bytes(content)

    with pytest.raises(OsmFileError, match=expected_cause):
        read_extract(path)


def test_truncated_pbf_is_rejected(tmp_path):
    path = convert_file(write_xml(tmp_path), tmp_path / "city.osm.pbf")
    path.write_bytes(path.read_bytes()[:-10])

    with pytest.raises(OsmFileError, match="PBF error"):
        read_extract(path)
