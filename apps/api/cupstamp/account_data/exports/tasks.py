from tempfile import TemporaryFile
from typing import IO
from uuid import UUID

from celery import shared_task
from django.core.files import File
from django.core.files.storage import default_storage
from django.db import transaction
from django.db.models import QuerySet

from cupstamp.account_data.exports.archive import write_archive
from cupstamp.account_data.exports.storage import get_archive_path
from cupstamp.account_data.failures import record_failure
from cupstamp.account_data.models import ExportJob, ExportStatus
from cupstamp.realtime.events import publish_event


@shared_task
def build_export(export_id: UUID) -> None:
    jobs = ExportJob.objects.filter(id=export_id, status=ExportStatus.BUILDING)
    job = jobs.select_related("profile__auth_user").first()
    if job is None:
        return
    with record_failure(jobs, ExportStatus.FAILED), TemporaryFile() as archive_file:
        write_archive(job.profile, archive_file, jobs.record_progress)
        _store_archive(jobs, archive_file)
    publish_event(job.profile_id, "exports")


@transaction.atomic
def _store_archive(jobs: QuerySet[ExportJob], archive_file: IO[bytes]) -> None:
    """The row lock makes a concurrent deletion either prevent the file or find it."""
    job = jobs.select_for_update().first()
    if job is None:
        return
    path = get_archive_path(job.id)
    # An interrupted attempt may have left part of a file.
    default_storage.delete(path)
    default_storage.save(path, File(archive_file))
    jobs.update(status=ExportStatus.READY, size_bytes=default_storage.size(path))
