"""Matches the rows of a file in batches."""

from collections.abc import Callable, Iterator, Sequence
from uuid import UUID

from cupstamp.account_data.imports.indexes import NameIndex, PositionIndex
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
from cupstamp.visits.models import SavedCafe

BATCH_SIZE = 100


def match_rows(
    profile_id: UUID,
    rows: Sequence[SourceRow],
    city_ids: Sequence[int],
    report_progress: Callable[[int, int], None],
) -> list[Match]:
    name_index = NameIndex(profile_id, City.objects.filter(id__in=city_ids)) if city_ids else None
    matches: list[Match] = []
    for start in range(0, len(rows), BATCH_SIZE):
        matches += _match_batch(profile_id, rows[start : start + BATCH_SIZE], name_index)
        report_progress(len(matches), len(rows))
    return list(_skip_redundant_matches(profile_id, rows, matches))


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
            yield match_by_name(row.name, name_index)
        else:
            yield build_skip(SkipReason.NEEDS_CITY)


def _skip_redundant_matches(
    profile_id: UUID, rows: Sequence[SourceRow], matches: Sequence[Match]
) -> Iterator[Match]:
    """Skip a row whose café is saved or matched earlier, unless it gives the café a first note."""
    saved_notes = SavedCafe.objects.filter(profile_id=profile_id).values_list("cafe_id", "note")
    notes_by_cafe_id = {str(cafe_id): note for cafe_id, note in saved_notes}
    saved_cafe_ids = set(notes_by_cafe_id)

    for row, match in zip(rows, matches, strict=True):
        cafe_id = match.cafe_id
        if cafe_id is None:
            yield match
        elif cafe_id not in notes_by_cafe_id or (row.note and not notes_by_cafe_id[cafe_id]):
            notes_by_cafe_id[cafe_id] = row.note
            yield match
        elif cafe_id in saved_cafe_ids:
            yield build_skip(SkipReason.ALREADY_SAVED, cafe_id)
        else:
            yield build_skip(SkipReason.DUPLICATE, cafe_id)
