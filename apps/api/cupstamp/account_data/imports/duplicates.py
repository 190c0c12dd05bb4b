"""Finds the rows that repeat a saved café or an earlier row."""

from collections.abc import Iterable, Iterator, Sequence
from itertools import product
from uuid import UUID

from cupstamp.account_data.imports.match_rules import Match, Outcome, build_skip
from cupstamp.account_data.imports.names import parse_name
from cupstamp.account_data.imports.rows import SkipReason, SourceRow
from cupstamp.visits.models import SavedCafe

# About 20 m of latitude.
CELL_DEGREES = 0.0002

# A café's id or, for a new café, the number of its first row.
CafeKey = str | int


def skip_duplicates(
    profile_id: UUID, matched_rows: Sequence[tuple[SourceRow, Match]]
) -> Iterator[Match]:
    """Skip a row whose café is saved or in an earlier row, unless the row adds a note to it."""
    saved_cafes = SavedCafe.objects.filter(profile_id=profile_id).values_list("cafe_id", "note")
    saved_notes: dict[CafeKey, str | None] = {str(cafe_id): note for cafe_id, note in saved_cafes}
    first_numbers = find_first_row_numbers(
        row for row, match in matched_rows if match.outcome == Outcome.NEW
    )
    seen_keys = set(saved_notes)
    seen_notes: set[tuple[CafeKey, str | None]] = set()

    for row, match in matched_rows:
        key = match.cafe_id or first_numbers.get(row.number)
        if key is None:
            yield match
            continue
        adds_note = row.note and (key, row.note) not in seen_notes and not saved_notes.get(key)
        if key not in seen_keys or adds_note:
            seen_keys.add(key)
            seen_notes.add((key, row.note))
            yield match
        elif key in saved_notes:
            yield build_skip(SkipReason.ALREADY_SAVED, match.cafe_id)
        else:
            yield build_skip(SkipReason.DUPLICATE, match.cafe_id)


def find_first_row_numbers(rows: Iterable[SourceRow]) -> dict[int, int]:
    """Map each row's number to that of the first row with its name in its or an adjacent cell."""
    first_numbers = {}
    numbers_by_cell: dict[tuple[str, int, int], int] = {}
    for row in rows:
        if row.name is None or row.position is None:
            continue
        # An export may hold two cafés with the same name and position.
        identity = row.cafe_id or parse_name(row.name).key
        lat_index, lng_index = (round(degrees / CELL_DEGREES) for degrees in row.position)
        first_numbers[row.number] = min(
            numbers_by_cell.get((identity, lat_index + north, lng_index + east), row.number)
            for north, east in product((-1, 0, 1), repeat=2)
        )
        numbers_by_cell[identity, lat_index, lng_index] = first_numbers[row.number]
    return first_numbers
