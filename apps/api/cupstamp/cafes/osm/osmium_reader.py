"""Reads PBF and XML in up to three passes: the cafés, their member ways, then their nodes."""

from collections.abc import Iterator
from itertools import islice

import osmium
from osmium.filter import EmptyTagFilter, InvertFilter, KeyFilter, TagFilter
from osmium.osm import Node, Relation, Way

from cupstamp.cafes.osm.elements import (
    FileMetadata,
    OsmElement,
    OsmFileError,
    Position,
    compute_bounds,
    parse_timestamp,
)
from cupstamp.cafes.osm.outlines import Outline, build_outline, locate_outlines, to_position
from cupstamp.cafes.osm.packed_rows import PackedRows
from cupstamp.cafes.osm.tags import CAFE_TAGS, has_cafe_tags


def read_osmium_file(file: osmium.io.File) -> tuple[FileMetadata, Iterator[OsmElement]]:
    with osmium.io.Reader(file, osmium.osm.NOTHING) as reader:
        header = reader.header()
    if header.has_multiple_object_versions:
        raise OsmFileError("is a history or change file; expected a snapshot")
    box = header.box()
    corners = (box.bottom_left, box.top_right) if box.valid() else ()
    metadata = FileMetadata(
        snapshot_at=parse_timestamp(header.get("osmosis_replication_timestamp")),
        bounds=compute_bounds(Position(corner.lat, corner.lon) for corner in corners),
    )
    return metadata, _read_elements(file)


def _read_elements(file: osmium.io.File) -> Iterator[OsmElement]:
    outlines = PackedRows(Outline)
    for index, entity in enumerate(_read_cafe_entities(file)):
        # Iterating past the last tag throws a C++ exception, which costs as much as all the tags.
        tags = dict(islice(entity.tags, len(entity.tags)))
        if isinstance(entity, Node):
            yield OsmElement("node", entity.id, tags, to_position(entity.location))
        else:
            # Keyed by `index`, so that a repeated id is still counted as a duplicate.
            outlines[str(index)] = build_outline(entity, tags)
    yield from locate_outlines(file, outlines.values())


def _read_cafe_entities(file: osmium.io.File) -> Iterator[Node | Way | Relation]:
    # Chained filters mean "and", so "or" is written as "not (not a and not b)". TagFilter alone
    # would miss `cuisine=coffee_shop;cake`.
    tag_or_key_filter = InvertFilter(
        InvertFilter(TagFilter(*CAFE_TAGS)), InvertFilter(KeyFilter("cuisine"))
    )
    entities = osmium.FileProcessor(file).with_filter(EmptyTagFilter())
    for entity in entities.with_filter(tag_or_key_filter):
        if (
            isinstance(entity, Node | Way | Relation)
            and entity.visible
            and has_cafe_tags(entity.tags)
        ):
            yield entity
