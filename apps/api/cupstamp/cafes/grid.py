"""Groups positions into cells, so that many of them need one query for each area."""

from collections import defaultdict
from collections.abc import Iterable
from typing import Protocol, TypeVar

CELL_SIZE_DEGREES = 0.5
# From a cell's centre to its corner at the equator, plus the radius of a district.
CELL_RADIUS_METERS = 42_000

CellCenter = tuple[float, float]


class HasPosition(Protocol):
    @property
    def lat(self) -> float: ...

    @property
    def lng(self) -> float: ...


RowT = TypeVar("RowT", bound=HasPosition)


def group_by_cell(rows: Iterable[RowT]) -> dict[CellCenter, list[RowT]]:
    rows_by_cell = defaultdict(list)
    for row in rows:
        rows_by_cell[_round_to_cell(row.lat), _round_to_cell(row.lng)].append(row)
    return rows_by_cell


def _round_to_cell(degrees: float) -> float:
    return round(degrees / CELL_SIZE_DEGREES) * CELL_SIZE_DEGREES
