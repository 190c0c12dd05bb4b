"""What every file format is read into."""

from collections.abc import Iterable, Mapping
from dataclasses import dataclass
from datetime import UTC, datetime
from typing import NamedTuple

Tags = Mapping[str, str]

ELEMENT_TYPES = ("node", "way", "relation")
# Editors give negative ids to objects that were never uploaded.
VALID_IDS = range(1, 2**40)
COORDINATE_DECIMAL_PLACES = 7


class OsmFileError(Exception):
    """The message states the cause in one line, without the file name."""


class Position(NamedTuple):
    lat: float
    lng: float


class Bounds(NamedTuple):
    south: float
    west: float
    north: float
    east: float


class OsmElement(NamedTuple):
    type: str
    id: int
    tags: Tags
    position: Position | None


@dataclass(frozen=True)
class FileMetadata:
    snapshot_at: datetime | None = None
    bounds: Bounds | None = None
    # Overpass sends what it has found so far when a query fails, with the error as a remark.
    query_error: str = ""

    def is_older_than(self, fetched_at: datetime | None) -> bool:
        """Return False when either time is unknown."""
        return bool(self.snapshot_at and fetched_at and self.snapshot_at < fetched_at)


def compute_bounds(positions: Iterable[Position]) -> Bounds | None:
    """Ignore positions that are out of range or NaN."""
    valid_positions = [row for row in positions if abs(row.lat) <= 90 and abs(row.lng) <= 180]
    if not valid_positions:
        return None
    lats, lngs = zip(*valid_positions, strict=True)
    return Bounds(min(lats), min(lngs), max(lats), max(lngs))


def compute_center(positions: Iterable[Position]) -> Position | None:
    """Return the centre of the bounding box, as Overpass does, so that all formats agree."""
    bounds = compute_bounds(positions)
    if bounds is None:
        return None
    return Position(
        round((bounds.south + bounds.north) / 2, COORDINATE_DECIMAL_PLACES),
        round((bounds.west + bounds.east) / 2, COORDINATE_DECIMAL_PLACES),
    )


def parse_timestamp(value: object) -> datetime | None:
    """Return None for anything but ISO 8601: some Overpass servers send a sequence number."""
    try:
        timestamp = datetime.fromisoformat(str(value)).astimezone(UTC)
    except ValueError:
        return None
    # A future time would make every later file count as outdated.
    return timestamp if timestamp <= datetime.now(UTC) else None
