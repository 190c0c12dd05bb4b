"""Reads Overpass JSON and overpass turbo's GeoJSON."""

import re
from collections.abc import Iterator
from typing import Any

from cupstamp.cafes.osm.elements import (
    FileMetadata,
    OsmElement,
    OsmFileError,
    Position,
    Tags,
    compute_center,
    parse_timestamp,
)
from cupstamp.cafes.osm.tags import has_cafe_tags

JsonObject = dict[str, Any]

FEATURE_ID_PATTERN = re.compile(r"(node|way|relation)/(\d+)")


def read_json_document(document: object) -> tuple[FileMetadata, list[OsmElement]]:
    try:
        if isinstance(document, dict) and "elements" in document:
            return _read_overpass_result(document)
        if isinstance(document, dict) and "features" in document:
            return _read_feature_collection(document)
    except KeyError as error:
        raise OsmFileError(f"has an element without the key {error}") from error
    except (AttributeError, IndexError, OverflowError, TypeError, ValueError) as error:
        raise OsmFileError(f"has a malformed element: {error}") from error
    raise OsmFileError('has neither "elements" (Overpass JSON) nor "features" (GeoJSON)')


def _read_overpass_result(result: JsonObject) -> tuple[FileMetadata, list[OsmElement]]:
    rows: dict[tuple[str, int], JsonObject] = {}
    for row in result["elements"]:
        # `out; >; out skel;` repeats a tagged node without its tags.
        rows.setdefault((row["type"], row["id"]), {}).update(row)
    elements = [
        OsmElement(row["type"], int(row["id"]), tags, compute_center(_list_positions(row, rows)))
        for row in rows.values()
        if _is_candidate(tags := _parse_tags(row.get("tags")))
    ]
    metadata = FileMetadata(
        snapshot_at=parse_timestamp(result.get("osm3s", {}).get("timestamp_osm_base")),
        query_error=" ".join((result.get("remark") or "").split()),
    )
    return metadata, elements


def _list_positions(row: JsonObject, rows: dict[tuple[str, int], JsonObject]) -> Iterator[Position]:
    """Use the output of `out center`, `out geom` or `out bb`, or else the referenced elements."""
    point = row.get("center", row)
    if point.get("lat") is not None and point.get("lon") is not None:
        yield Position(float(point["lat"]), float(point["lon"]))
    elif bounds := row.get("bounds"):
        yield Position(bounds["minlat"], bounds["minlon"])
        yield Position(bounds["maxlat"], bounds["maxlon"])
    else:
        keys = [("node", node_id) for node_id in row.get("nodes", ())]
        keys += [(member["type"], member["ref"]) for member in row.get("members", ())]
        for element_type, element_id in keys:
            # Relations can contain each other, so they are not followed.
            if element_type != "relation":
                yield from _list_positions(rows.get((element_type, element_id), {}), rows)


def _read_feature_collection(collection: JsonObject) -> tuple[FileMetadata, list[OsmElement]]:
    elements = [
        _parse_feature(feature, tags)
        for feature in collection["features"]
        if _is_candidate(tags := _parse_tags(feature.get("properties")))
    ]
    return FileMetadata(snapshot_at=parse_timestamp(collection.get("timestamp"))), elements


def _parse_feature(feature: JsonObject, tags: Tags) -> OsmElement:
    id_match = FEATURE_ID_PATTERN.fullmatch(tags.get("@id") or str(feature.get("id")))
    element_type, element_id = id_match.groups() if id_match else ("", "0")
    coordinates = (feature.get("geometry") or {}).get("coordinates", [])
    position = compute_center(_flatten_coordinates(coordinates))
    return OsmElement(element_type, int(element_id), tags, position)


def _flatten_coordinates(coordinates: list[Any]) -> Iterator[Position]:
    if coordinates and not isinstance(coordinates[0], list):
        yield Position(lat=float(coordinates[1]), lng=float(coordinates[0]))
    else:
        for part in coordinates:
            yield from _flatten_coordinates(part)


def _is_candidate(tags: Tags) -> bool:
    # A query selected these elements, so other amenities are counted as skipped, not ignored.
    return "amenity" in tags or has_cafe_tags(tags)


def _parse_tags(properties: JsonObject | None) -> Tags:
    # GIS tools save an absent tag as null and a house number as a number.
    return {key: str(value) for key, value in (properties or {}).items() if value is not None}
