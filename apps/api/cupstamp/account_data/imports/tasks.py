from uuid import UUID

from celery import shared_task
from django.db import transaction

from cupstamp.account_data.failures import record_failure
from cupstamp.account_data.imports.matching import match_rows
from cupstamp.account_data.imports.saving import resolve_choices, save_entries
from cupstamp.account_data.imports.selectors import list_source_rows
from cupstamp.account_data.models import ImportJob, ImportStatus
from cupstamp.realtime.events import publish_event


@shared_task
def match_import(import_id: UUID) -> None:
    jobs = ImportJob.objects.filter(id=import_id, status=ImportStatus.MATCHING)
    job = jobs.first()
    if job is None:
        return
    # If the cities change meanwhile, only the task of the newer request stores its result.
    jobs = jobs.filter(city_ids=job.city_ids)
    with record_failure(jobs, ImportStatus.FAILED):
        rows = list_source_rows(job)
        matches = match_rows(job.profile_id, rows, job.city_ids, jobs.record_progress)
        jobs.update(status=ImportStatus.READY, matches=[vars(match) for match in matches])
    publish_event(job.profile_id, "imports")


@shared_task
def save_import(import_id: UUID) -> None:
    jobs = ImportJob.objects.filter(id=import_id, status=ImportStatus.SAVING)
    job = jobs.first()
    if job is None:
        return
    with record_failure(jobs, ImportStatus.FAILED):
        entries = resolve_choices(job, jobs.record_progress)
        with transaction.atomic():
            saved_count = save_entries(job.profile_id, entries)
            jobs.update(status=ImportStatus.SAVED, saved_count=saved_count)
    publish_event(job.profile_id, "imports")
