"""Divides the map into cells, so that one query finds the rows around many positions."""

from collections.abc import Iterable
from math import floor

from django.db.models import F, IntegerField
from django.db.models.functions import Cast, Floor
from django.db.models.lookups import In

from cupstamp.cafes.circle import Circle

CELLS_PER_DEGREE = 2
ROW_STRIDE = 1000

# The same number as `get_cell`, for queries and indexes.
CELL = Cast(
    Floor(F("lat") * CELLS_PER_DEGREE) * ROW_STRIDE + Floor(F("lng") * CELLS_PER_DEGREE),
    IntegerField(),
)


def get_cell(lat: float, lng: float) -> int:
    return floor(lat * CELLS_PER_DEGREE) * ROW_STRIDE + floor(lng * CELLS_PER_DEGREE)


def list_cells(circle: Circle) -> list[int]:
    """Return the cells that overlap the bounding box of `circle`."""
    rows, columns = _list_indexes(*circle.lat_range), _list_indexes(*circle.lng_range)
    return [row * ROW_STRIDE + column for row in rows for column in columns]


def build_cell_filter(circles: Iterable[Circle]) -> In:
    """Return a filter that keeps every row in `circles`, and others in the same cells."""
    return In(CELL, sorted({cell for circle in circles for cell in list_cells(circle)}))


def _list_indexes(min_degrees: float, max_degrees: float) -> range:
    return range(floor(min_degrees * CELLS_PER_DEGREE), floor(max_degrees * CELLS_PER_DEGREE) + 1)
