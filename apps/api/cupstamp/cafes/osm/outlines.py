"""Locates ways and relations, by reading their member ways and then their nodes."""

from collections import deque
from collections.abc import Collection, Iterable, Iterator
from contextlib import suppress
from itertools import chain, groupby
from typing import NamedTuple, cast

import osmium
from osmium.filter import IdFilter
from osmium.index import LocationTable
from osmium.osm import Location, Node, NodeRef, Relation, RelationMember, Way

from cupstamp.cafes.osm.elements import (
    VALID_IDS,
    OsmElement,
    Position,
    Tags,
    compute_center,
)

# An id filter is a bitmap over the id range: 1.7 GB for all of today's nodes, 125 MB for a batch.
NODE_ID_BATCH_RANGE = 1_000_000_000


class Outline(NamedTuple):
    """A way or relation, whose position follows from the objects that it refers to."""

    element: OsmElement
    node_ids: list[int]
    way_ids: list[int]

    def list_node_ids(self, node_ids_by_way: dict[int, list[int]]) -> list[int]:
        """Return its own nodes and those of its member ways."""
        member_node_ids = (node_ids_by_way.get(way_id, []) for way_id in self.way_ids)
        return list(chain(self.node_ids, *member_node_ids))


def build_outline(entity: Way | Relation, tags: Tags) -> Outline:
    if isinstance(entity, Way):
        return Outline(OsmElement("way", entity.id, tags, None), _list_ids(entity.nodes), [])
    node_ids = _list_ids(member for member in entity.members if member.type == "n")
    way_ids = _list_ids(member for member in entity.members if member.type == "w")
    return Outline(OsmElement("relation", entity.id, tags, None), node_ids, way_ids)


def locate_outlines(file: osmium.io.File, outlines: Collection[Outline]) -> Iterator[OsmElement]:
    node_ids_by_way = _read_way_node_ids(file, _collect_ids(row.way_ids for row in outlines))
    node_ids = _collect_ids(row.list_node_ids(node_ids_by_way) for row in outlines)
    locations = _read_node_locations(file, node_ids)
    for outline in outlines:
        corners = _list_positions(locations, outline.list_node_ids(node_ids_by_way))
        yield outline.element._replace(position=compute_center(corners))


def to_position(location: Location) -> Position | None:
    return Position(location.lat, location.lon) if location.valid() else None


def _list_ids(references: Iterable[NodeRef | RelationMember]) -> list[int]:
    return [reference.ref for reference in references if reference.ref in VALID_IDS]


def _collect_ids(id_lists: Iterator[list[int]]) -> list[int]:
    return sorted(chain.from_iterable(id_lists))


def _read_way_node_ids(file: osmium.io.File, way_ids: list[int]) -> dict[int, list[int]]:
    if not way_ids:
        return {}
    ways = osmium.FileProcessor(file, osmium.osm.WAY).with_filter(IdFilter(way_ids))
    return {way.id: _list_ids(way.nodes) for way in ways if isinstance(way, Way)}


def _read_node_locations(file: osmium.io.File, sorted_node_ids: list[int]) -> LocationTable:
    """Filter by one batch of ids at a time, moving to the next as soon as one is complete.

    A sorted file that has all the nodes takes one pass, and any other at most one for each batch.
    """
    groups = groupby(sorted_node_ids, key=lambda node_id: node_id // NODE_ID_BATCH_RANGE)
    batches = deque(set(node_ids) for _, node_ids in groups)
    tracker = osmium.IdTracker()
    nodes = osmium.FileProcessor(file, osmium.osm.NODE).with_filter(tracker.id_filter())
    # A dict of positions would take three times the memory.
    locations = osmium.index.create_map("sparse_mem_map")
    while batches:
        first_batch = batches[0]
        _track_nodes(tracker, first_batch)
        for node in cast("Iterable[Node]", nodes):
            locations[node.id] = node.location
            batches[0].discard(node.id)
            if not batches[0]:
                batches.popleft()
                if not batches:
                    return locations
                _track_nodes(tracker, batches[0])
        if batches[0] is first_batch:
            # The whole file was searched for this batch, so its remaining nodes are absent.
            batches.popleft()
    return locations


def _list_positions(locations: LocationTable, node_ids: list[int]) -> list[Position]:
    """Leave out the nodes that the file lacks, or that have no valid location."""
    positions = []
    for node_id in node_ids:
        with suppress(KeyError):
            positions.append(to_position(locations[node_id]))
    return list(filter(None, positions))


def _track_nodes(tracker: osmium.IdTracker, node_ids: set[int]) -> None:
    tracker.node_ids().clear()
    for node_id in node_ids:
        tracker.add_node(node_id)
