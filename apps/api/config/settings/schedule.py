"""The periodic tasks that `celery beat` starts. Times are UTC."""

from celery.schedules import crontab

SCHEDULES_BY_TASK = {
    "cupstamp.core.tasks.delete_expired_rate_limit_counters": crontab(minute=5),
    "cupstamp.accounts.tasks.delete_expired_credentials": crontab(minute=10),
    "cupstamp.visits.tasks.delete_orphaned_photo_files": crontab(minute=20, hour=3),
    "cupstamp.visits.tasks.refresh_cafe_copies": crontab(minute=40, hour=3),
    "cupstamp.account_data.tasks.resume_stalled_jobs": crontab(),
    "cupstamp.account_data.tasks.delete_expired_jobs": crontab(minute=15),
}
