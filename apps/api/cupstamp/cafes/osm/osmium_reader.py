"""Reads PBF and XML in up to three passes: the cafés, their member ways, then their nodes."""

from collections import deque
from collections.abc import Collection, Iterable, Iterator
from itertools import chain, groupby, islice
from typing import NamedTuple, cast

import osmium
from osmium.filter import EmptyTagFilter, IdFilter, InvertFilter, KeyFilter, TagFilter
from osmium.osm import Location, Node, Relation, Way

from cupstamp.cafes.osm.elements import (
    VALID_IDS,
    FileMetadata,
    OsmElement,
    OsmFileError,
    Position,
    Tags,
    compute_bounds,
    compute_center,
    parse_timestamp,
)
from cupstamp.cafes.osm.packed_rows import PackedRows
from cupstamp.cafes.osm.tags import CAFE_TAGS, build_place_id, has_cafe_tags

# An id filter is a bitmap over the id range: 1.7 GB for all of today's nodes, 125 MB for a batch.
NODE_ID_BATCH_RANGE = 1_000_000_000


class Outline(NamedTuple):
    """A way or relation, whose position follows from the objects that it refers to."""

    element: OsmElement
    node_ids: list[int]
    way_ids: list[int]

    def list_node_ids(self, node_ids_by_way: dict[int, list[int]]) -> list[int]:
        """Return its own nodes and those of its member ways."""
        return list(chain(self.node_ids, *filter(None, map(node_ids_by_way.get, self.way_ids))))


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
    for entity in _read_cafe_entities(file):
        # Iterating past the last tag throws a C++ exception, which costs as much as all the tags.
        tags = dict(islice(entity.tags, len(entity.tags)))
        if isinstance(entity, Node):
            yield OsmElement("node", entity.id, tags, _to_position(entity.location))
        else:
            outline = _build_outline(entity, tags)
            outlines[build_place_id(outline.element)] = outline
    yield from _locate_outlines(file, outlines.values())


def _build_outline(entity: Way | Relation, tags: Tags) -> Outline:
    if isinstance(entity, Way):
        node_ids = [node.ref for node in entity.nodes]
        return Outline(OsmElement("way", entity.id, tags, None), node_ids, [])
    node_ids = [member.ref for member in entity.members if member.type == "n"]
    way_ids = [member.ref for member in entity.members if member.type == "w"]
    return Outline(OsmElement("relation", entity.id, tags, None), node_ids, way_ids)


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


def _locate_outlines(file: osmium.io.File, outlines: Collection[Outline]) -> Iterator[OsmElement]:
    node_ids_by_way = _read_way_node_ids(file, _collect_ids(row.way_ids for row in outlines))
    node_ids = _collect_ids(row.list_node_ids(node_ids_by_way) for row in outlines)
    positions = _read_node_positions(file, node_ids)
    for outline in outlines:
        corners = filter(None, map(positions.get, outline.list_node_ids(node_ids_by_way)))
        yield outline.element._replace(position=compute_center(corners))


def _collect_ids(id_lists: Iterator[list[int]]) -> list[int]:
    return sorted(osm_id for osm_id in chain.from_iterable(id_lists) if osm_id in VALID_IDS)


def _read_way_node_ids(file: osmium.io.File, way_ids: list[int]) -> dict[int, list[int]]:
    if not way_ids:
        return {}
    ways = osmium.FileProcessor(file, osmium.osm.WAY).with_filter(IdFilter(way_ids))
    return {way.id: [node.ref for node in way.nodes] for way in ways if isinstance(way, Way)}


def _read_node_positions(
    file: osmium.io.File, sorted_node_ids: list[int]
) -> dict[int, Position | None]:
    """Filter by one batch of ids at a time, moving to the next as soon as one is complete.

    A sorted file that has all the nodes takes one pass, and any other at most one for each batch.
    """
    groups = groupby(sorted_node_ids, key=lambda node_id: node_id // NODE_ID_BATCH_RANGE)
    batches = deque(set(node_ids) for _, node_ids in groups)
    tracker = osmium.IdTracker()
    nodes = osmium.FileProcessor(file, osmium.osm.NODE).with_filter(tracker.id_filter())
    positions = {}
    while batches:
        first_batch = batches[0]
        _track_nodes(tracker, first_batch)
        for node in cast("Iterable[Node]", nodes):
            positions[node.id] = _to_position(node.location)
            batches[0].discard(node.id)
            if not batches[0]:
                batches.popleft()
                if not batches:
                    return positions
                _track_nodes(tracker, batches[0])
        if batches[0] is first_batch:
            # The whole file was searched for this batch, so its remaining nodes are absent.
            batches.popleft()
    return positions


def _track_nodes(tracker: osmium.IdTracker, node_ids: set[int]) -> None:
    tracker.node_ids().clear()
    for node_id in node_ids:
        tracker.add_node(node_id)


def _to_position(location: Location) -> Position | None:
    return Position(location.lat, location.lon) if location.valid() else None
