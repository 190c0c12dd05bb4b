from datetime import timedelta
from uuid import UUID

from django.db import transaction
from django.shortcuts import get_object_or_404
from rest_framework.exceptions import ValidationError

from cupstamp.account_data.imports.coordinate_order import validate_coordinate_order
from cupstamp.account_data.imports.reader import read_rows
from cupstamp.account_data.imports.saving import Choice, validate_note_lengths
from cupstamp.account_data.imports.selectors import list_matched_rows
from cupstamp.account_data.imports.tasks import match_import, save_import
from cupstamp.account_data.models import ImportJob, ImportStatus
from cupstamp.core.errors import ConflictError
from cupstamp.core.rate_limits import RateLimit, enforce_rate_limit
from cupstamp.core.task_queue import enqueue_task
from cupstamp.visits.locks import lock_profile

MATCH_LIMIT = RateLimit("import_match", max_count=120, window=timedelta(hours=1))


def create_import(profile_id: UUID, file_name: str, content: bytes) -> ImportJob:
    """Read the file and start matching it. This replaces the member's previous import."""
    enforce_rate_limit(MATCH_LIMIT, profile_id)
    rows = read_rows(content)
    validate_coordinate_order(profile_id, rows)
    with transaction.atomic():
        profile = lock_profile(profile_id)
        ImportJob.objects.filter(profile=profile).delete()
        job = ImportJob.objects.create(
            profile=profile, file_name=file_name, rows=[vars(row) for row in rows]
        )
        enqueue_task(match_import, job.id)
    return job


def set_import_cities(profile_id: UUID, import_id: UUID, city_ids: list[int]) -> None:
    enforce_rate_limit(MATCH_LIMIT, profile_id)
    with transaction.atomic():
        job = _lock_import(profile_id, import_id)
        if job.choices:
            raise ConflictError("This import is already confirmed.", code="import_confirmed")
        job.city_ids = city_ids
        _start_step(job, ImportStatus.MATCHING)
        enqueue_task(match_import, job.id)


@transaction.atomic
def confirm_import(profile_id: UUID, import_id: UUID, choices: list[Choice]) -> None:
    """Start saving `choices`. Repeating the same choices changes nothing."""
    job = _lock_import(profile_id, import_id)
    if job.choices == choices:
        return
    if job.status != ImportStatus.READY:
        raise ConflictError("This import can’t be confirmed now.", code="import_not_ready")
    _validate_choices(job, choices)
    validate_note_lengths(job, choices)
    job.choices = choices
    _start_step(job, ImportStatus.SAVING)
    enqueue_task(save_import, job.id)


def _lock_import(profile_id: UUID, import_id: UUID) -> ImportJob:
    jobs = ImportJob.objects.visible_to(profile_id).select_for_update()
    return get_object_or_404(jobs, id=import_id)


def _start_step(job: ImportJob, status: ImportStatus) -> None:
    job.status = status
    job.processed_count = job.total_count = 0
    job.save()


def _validate_choices(job: ImportJob, choices: list[Choice]) -> None:
    offered_ids_by_number: dict[int, set[str | None]] = {}
    for row, match in list_matched_rows(job):
        offered_ids = {match.cafe_id, *match.candidate_ids} - {None}
        can_be_added = row.can_be_added and match.cafe_id is None
        offered_ids_by_number[row.number] = offered_ids | ({None} if can_be_added else set())
    for choice in choices:
        if choice["cafe_id"] not in offered_ids_by_number.get(choice["row_number"], ()):
            message = f"That choice isn’t offered for row {choice['row_number']}."
            raise ValidationError({"choices": message})
