"""Stores the rows that the member confirmed."""

from collections.abc import Callable, Sequence
from typing import TypedDict
from uuid import UUID, uuid5

from django.db import transaction
from django.utils import timezone

from cupstamp.account_data.imports.duplicates import find_first_row_numbers
from cupstamp.account_data.imports.rows import SourceRow
from cupstamp.account_data.imports.selectors import list_source_rows
from cupstamp.account_data.models import ImportJob
from cupstamp.cafes.services import NewCafe, add_cafes_in_bulk
from cupstamp.discovery.places.request_serializers import MAX_NAME_LENGTH
from cupstamp.visits.changes.revisions import advance_revision
from cupstamp.visits.locks import lock_profile
from cupstamp.visits.models import SavedCafe
from cupstamp.visits.saved_cafes.services import CafeToSave, save_cafes_in_bulk

BATCH_SIZE = 250


class Choice(TypedDict):
    """A null `cafe_id` adds the row as a new café."""

    row_number: int
    cafe_id: str | None


def resolve_choices(
    job: ImportJob, report_progress: Callable[[int, int], None]
) -> list[CafeToSave]:
    """Return what to save for each choice, after adding the new cafés. Safe to repeat."""
    rows_by_number = {row.number: row for row in list_source_rows(job)}
    choices: list[Choice] = job.choices
    first_numbers = find_first_row_numbers(
        rows_by_number[choice["row_number"]] for choice in choices if choice["cafe_id"] is None
    )
    entries, new_cafes = [], []
    for choice in choices:
        row = rows_by_number[choice["row_number"]]
        if choice["cafe_id"]:
            cafe_id = UUID(choice["cafe_id"])
        else:
            # A repeated row or a repeated task derives the same id, and so adds the café once.
            cafe_id = uuid5(job.id, str(first_numbers[row.number]))
            new_cafes.append(_build_new_cafe(cafe_id, row))
        entries.append(CafeToSave(cafe_id, row.state, row.note))

    for start in range(0, len(new_cafes), BATCH_SIZE):
        report_progress(start, len(new_cafes))
        add_cafes_in_bulk(job.profile_id, new_cafes[start : start + BATCH_SIZE])
    return entries


@transaction.atomic
def save_entries(profile_id: UUID, entries: Sequence[CafeToSave]) -> int:
    """Return how many cafés were saved or given a note. No state or note is overwritten."""
    return len(save_cafes_in_bulk(profile_id, entries) | _add_missing_notes(profile_id, entries))


def _build_new_cafe(cafe_id: UUID, row: SourceRow) -> NewCafe:
    if row.name is None or row.position is None:
        raise ValueError(f"Row {row.number} has no name or no position.")
    return NewCafe(cafe_id, row.name[:MAX_NAME_LENGTH], *row.position, row.address)


def _add_missing_notes(profile_id: UUID, entries: Sequence[CafeToSave]) -> set[UUID]:
    profile = lock_profile(profile_id)
    notes_by_cafe_id = {entry.cafe_id: entry.note for entry in reversed(entries) if entry.note}
    saved_cafes = list(profile.saved_cafes.filter(cafe_id__in=notes_by_cafe_id, note=None))
    if not saved_cafes:
        return set()

    for revision, saved_cafe in enumerate(saved_cafes, start=profile.revision + 1):
        saved_cafe.note = notes_by_cafe_id[saved_cafe.cafe_id]
        saved_cafe.revision = revision
        saved_cafe.updated_at = timezone.now()
    SavedCafe.objects.bulk_update(saved_cafes, ["note", "revision", "updated_at"], batch_size=500)
    advance_revision(profile, count=len(saved_cafes))
    return {saved_cafe.cafe_id for saved_cafe in saved_cafes}
