"""Keyset pagination by (distance, id), over an index that orders by distance alone."""

from collections.abc import Callable, Iterator
from typing import NamedTuple

from django.db.models import BooleanField, Case, F, Q, When

from cupstamp.cafes.circle import Circle
from cupstamp.cafes.models import Cafe, CafeQuerySet
from cupstamp.core.pagination import PAGE_SIZE, Page, decode_cursor, encode_cursor

FILTERED_BATCH_SIZE = 100
MAX_SCANNED_ROW_COUNT = 450


class SortKey(NamedTuple):
    distance_meters: float
    cafe_id: str


def paginate_by_distance(
    cafes: CafeQuerySet,
    area: Circle,
    cursor: str | None,
    predicate: Callable[[Cafe], bool] | None = None,
) -> Page[Cafe]:
    """Return the page after `cursor`, of the cafés in `area` that satisfy `predicate`.

    One call tests at most MAX_SCANNED_ROW_COUNT cafés, so a page before the last can be short.
    """
    last_key = _decode_sort_key(area, cursor) if cursor else None
    batch_size = FILTERED_BATCH_SIZE if predicate else PAGE_SIZE + 1

    results: list[Cafe] = []
    for scanned_count, cafe in enumerate(_iterate_cafes(cafes, area, last_key, batch_size)):
        if last_key and (len(results) == PAGE_SIZE or scanned_count == MAX_SCANNED_ROW_COUNT):
            return Page(results, encode_cursor(_get_scope(area), list(last_key)))
        last_key = _get_sort_key(cafe)
        if predicate is None or predicate(cafe):
            results.append(cafe)
    return Page(results, None)


def narrow_area(area: Circle, cursor: str | None, margin_meters: float) -> Circle:
    """Return the part of `area` that ends `margin_meters` beyond the café at `cursor`."""
    cursor_meters = _decode_sort_key(area, cursor).distance_meters if cursor else 0
    return area._replace(radius_meters=min(cursor_meters + margin_meters, area.radius_meters))


def _get_scope(area: Circle) -> str:
    return f"places:{area.lat},{area.lng}"


def _decode_sort_key(area: Circle, cursor: str) -> SortKey:
    return SortKey(*decode_cursor(_get_scope(area), cursor))


def _iterate_cafes(
    cafes: CafeQuerySet, area: Circle, last_key: SortKey | None, batch_size: int
) -> Iterator[Cafe]:
    while True:
        batch = _fetch_batch(cafes, area, last_key, batch_size)
        yield from batch
        if len(batch) < batch_size:
            return
        last_key = _get_sort_key(batch[-1])


def _fetch_batch(
    cafes: CafeQuerySet, area: Circle, last_key: SortKey | None, size: int
) -> list[Cafe]:
    is_unread = _build_keyset_condition(last_key)
    rows = list(cafes.nearest(*area).filter(is_unread)[: size + 1])

    distances = [_get_sort_key(cafe).distance_meters for cafe in rows[size - 1 :]]
    if len(distances) == 2 and distances[0] == distances[1]:
        # The limit split a tie at an arbitrary row. Sorting by id is slow, so it is done only
        # here, and only out to the tie; the extra metre absorbs rounding.
        cafes_up_to_tie = cafes.nearest(area.lat, area.lng, distances[0] + 1)
        rows = list(cafes_up_to_tie.filter(is_unread).order_by(F("distance_meters"), "id")[:size])
    return sorted(rows, key=_get_sort_key)[:size]


def _build_keyset_condition(last_key: SortKey | None) -> Q:
    if last_key is None:
        return Q()
    distance, cafe_id = last_key
    # One condition, because with three PostgreSQL expects few rows and sorts the whole area.
    tie = When(distance_meters=distance, then=Q(id__gt=cafe_id))
    return Q(Case(tie, default=Q(distance_meters__gt=distance), output_field=BooleanField()))


def _get_sort_key(cafe: Cafe) -> SortKey:
    # django-stubs does not know the annotation that `nearest` adds.
    return SortKey(cafe.distance_meters, str(cafe.id))  # type: ignore[attr-defined]
