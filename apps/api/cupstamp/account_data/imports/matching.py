"""Matches the rows of a file in batches."""

from collections.abc import Callable, Iterator, Sequence
from uuid import UUID

from cupstamp.account_data.imports.duplicates import skip_duplicates
from cupstamp.account_data.imports.indexes import NameIndex, PositionIndex, get_tile
from cupstamp.account_data.imports.match_rules import (
    SEARCH_RADIUS_METERS,
    Match,
    Outcome,
    build_skip,
    match_by_name,
    match_by_position,
)
from cupstamp.account_data.imports.rows import SkipReason, SourceRow
from cupstamp.cafes.models import Cafe, City

BATCH_SIZE = 250


def match_rows(
    profile_id: UUID,
    rows: Sequence[SourceRow],
    city_ids: Sequence[int],
    report_progress: Callable[[int, int], None],
) -> list[Match]:
    cities = City.objects.filter(id__in=city_ids)
    name_index = NameIndex(profile_id, cities) if cities else None
    # Nearby rows share a batch, which then loads the cafés around them once.
    sorted_rows = sorted(rows, key=lambda row: get_tile(*row.position) if row.position else ())
    matches: list[Match] = []
    for start in range(0, len(rows), BATCH_SIZE):
        matches += _match_batch(profile_id, sorted_rows[start : start + BATCH_SIZE], name_index)
        report_progress(len(matches), len(rows))
    matched_rows = sorted(zip(sorted_rows, matches, strict=True), key=lambda pair: pair[0].number)
    return list(skip_duplicates(profile_id, matched_rows))


def _match_batch(
    profile_id: UUID, rows: Sequence[SourceRow], name_index: NameIndex | None
) -> Iterator[Match]:
    exported_ids = [row.cafe_id for row in rows if row.cafe_id]
    known_cafes = Cafe.objects.visible_to(profile_id).filter(id__in=exported_ids)
    known_ids = {str(cafe_id) for cafe_id in known_cafes.values_list("id", flat=True)}
    positions = {row.position for row in rows if row.position and row.cafe_id not in known_ids}
    position_index = PositionIndex(profile_id, positions, SEARCH_RADIUS_METERS)

    for row in rows:
        if row.skip_reason:
            yield build_skip(row.skip_reason)
        elif row.cafe_id in known_ids:
            yield Match(Outcome.MATCHED, row.cafe_id)
        elif row.position:
            yield match_by_position(row, position_index.measure_nearby(*row.position))
        elif row.name and name_index:
            yield match_by_name(row.name, row, name_index)
        else:
            yield build_skip(SkipReason.NEEDS_CITY)
