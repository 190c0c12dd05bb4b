from datetime import timedelta
from uuid import UUID

from django.core.files.storage import default_storage
from django.db import transaction

from cupstamp.account_data.exports.storage import get_archive_path
from cupstamp.account_data.exports.tasks import build_export
from cupstamp.account_data.models import ExportJob, ExportStatus
from cupstamp.core.rate_limits import RateLimit, enforce_rate_limit
from cupstamp.core.task_queue import enqueue_task
from cupstamp.visits.locks import lock_profile

EXPORT_LIMIT = RateLimit("export", max_count=10, window=timedelta(hours=1))


def create_export(profile_id: UUID) -> ExportJob:
    """Start an export that replaces the previous one, or return the one that is being built."""
    enforce_rate_limit(EXPORT_LIMIT, profile_id)
    with transaction.atomic():
        profile = lock_profile(profile_id)
        job = ExportJob.objects.visible_to(profile_id).filter(status=ExportStatus.BUILDING).first()
        if job is None:
            delete_export(profile_id)
            job = ExportJob.objects.create(profile=profile)
            enqueue_task(build_export, job.id)
    return job


def delete_export(profile_id: UUID) -> None:
    """Delete the member's export. If the storage fails, the clean-up task deletes the archive."""
    if job := ExportJob.objects.filter(profile_id=profile_id).first():
        path = get_archive_path(job.id)
        job.delete()
        transaction.on_commit(lambda: default_storage.delete(path), robust=True)
