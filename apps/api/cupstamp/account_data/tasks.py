from celery import shared_task

from cupstamp.account_data.exports.storage import delete_orphaned_archives
from cupstamp.account_data.exports.tasks import build_export
from cupstamp.account_data.imports.tasks import match_import, save_import
from cupstamp.account_data.models import ExportJob, ExportStatus, ImportJob, ImportStatus
from cupstamp.core.task_queue import enqueue_task


@shared_task
def resume_stalled_jobs() -> None:
    """Enqueue the jobs whose task was lost with the broker or a worker."""
    for task, jobs in (
        (match_import, ImportJob.objects.stalled(ImportStatus.MATCHING)),
        (save_import, ImportJob.objects.stalled(ImportStatus.SAVING)),
        (build_export, ExportJob.objects.stalled(ExportStatus.BUILDING)),
    ):
        for job_id in jobs.values_list("id", flat=True):
            enqueue_task(task, job_id)


@shared_task
def delete_expired_jobs() -> None:
    ImportJob.objects.expired().delete()
    ExportJob.objects.expired().delete()
    delete_orphaned_archives()
