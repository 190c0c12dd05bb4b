"""Stores the rows that the member confirmed."""

from collections import defaultdict
from collections.abc import Callable, Sequence
from typing import TypedDict
from uuid import UUID, uuid5

from django.db import transaction
from django.utils import timezone
from rest_framework.exceptions import ValidationError

from cupstamp.account_data.imports.rows import SourceRow
from cupstamp.account_data.imports.selectors import get_new_cafe_keys, list_matched_rows
from cupstamp.account_data.models import ImportJob
from cupstamp.cafes.services import NewCafe, add_cafes_in_bulk
from cupstamp.discovery.places.request_serializers import MAX_NAME_LENGTH
from cupstamp.visits.changes.revisions import advance_revision
from cupstamp.visits.locks import lock_profile
from cupstamp.visits.models import SavedCafe
from cupstamp.visits.models.saved_cafes import MAX_CAFE_NOTE_LENGTH
from cupstamp.visits.saved_cafes.services import CafeToSave, save_cafes_in_bulk

BATCH_SIZE = 250


class Choice(TypedDict):
    """A null `cafe_id` adds the row as a new café."""

    row_number: int
    cafe_id: str | None


def validate_note_lengths(job: ImportJob, choices: Sequence[Choice]) -> None:
    """Reject `choices` that would give a café a joined note over `MAX_CAFE_NOTE_LENGTH`."""
    for rows in _group_rows_by_cafe(job, choices).values():
        if len(_join_notes(rows)) > MAX_CAFE_NOTE_LENGTH:
            label = f"“{rows[0].name}”" if rows[0].name else f"The café in row {rows[0].number}"
            message = (
                f"{label} is selected {len(rows)} times, and its notes come to more than "
                f"{MAX_CAFE_NOTE_LENGTH} characters. Leave one out, or shorten them in your file."
            )
            raise ValidationError({"choices": message})


def resolve_choices(
    job: ImportJob, report_progress: Callable[[int, int], None]
) -> list[CafeToSave]:
    """Return what to save for each chosen café, after adding the new ones. Safe to repeat."""
    existing_ids = {UUID(choice["cafe_id"]) for choice in job.choices if choice["cafe_id"]}
    entries, new_cafes = [], []
    for cafe_id, rows in _group_rows_by_cafe(job, job.choices).items():
        if cafe_id not in existing_ids:
            new_cafes.append(_build_new_cafe(cafe_id, rows[0]))
        entries.append(CafeToSave(cafe_id, rows[0].state, _join_notes(rows) or None))

    for start in range(0, len(new_cafes), BATCH_SIZE):
        report_progress(start, len(new_cafes))
        add_cafes_in_bulk(job.profile_id, new_cafes[start : start + BATCH_SIZE])
    return entries


@transaction.atomic
def save_entries(profile_id: UUID, entries: Sequence[CafeToSave]) -> int:
    """Return how many cafés were saved or given a note. No state or note is overwritten."""
    return len(save_cafes_in_bulk(profile_id, entries) | _add_missing_notes(profile_id, entries))


def _group_rows_by_cafe(job: ImportJob, choices: Sequence[Choice]) -> dict[UUID, list[SourceRow]]:
    """Map the id of each chosen café, existing or new, to its rows in file order."""
    matched_rows = list_matched_rows(job)
    rows_by_number = {row.number: row for row, _ in matched_rows}
    new_cafe_keys = get_new_cafe_keys(matched_rows)
    rows_by_cafe_id = defaultdict(list)
    for choice in sorted(choices, key=lambda choice: choice["row_number"]):
        row = rows_by_number[choice["row_number"]]
        if choice["cafe_id"]:
            cafe_id = UUID(choice["cafe_id"])
        else:
            # A repeated row or a repeated task derives the same id, and so adds the café once.
            cafe_id = uuid5(job.id, str(new_cafe_keys[row.number]))
        rows_by_cafe_id[cafe_id].append(row)
    return rows_by_cafe_id


def _join_notes(rows: Sequence[SourceRow]) -> str:
    distinct_notes = dict.fromkeys(row.note for row in rows if row.note)
    return "\n".join(distinct_notes)


def _build_new_cafe(cafe_id: UUID, row: SourceRow) -> NewCafe:
    if row.name is None or row.position is None:
        raise ValueError(f"Row {row.number} has no name or no position.")
    return NewCafe(cafe_id, row.name[:MAX_NAME_LENGTH], *row.position, row.address)


def _add_missing_notes(profile_id: UUID, entries: Sequence[CafeToSave]) -> set[UUID]:
    profile = lock_profile(profile_id)
    notes_by_cafe_id = {entry.cafe_id: entry.note for entry in entries if entry.note}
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
