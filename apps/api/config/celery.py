import os
from typing import Any

from celery import Celery, signals

from cupstamp.core.garbage_collection import tune_garbage_collector_for_jobs
from cupstamp.core.logs import request_id

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings.production")

app = Celery("cupstamp")
app.config_from_object("django.conf:settings", namespace="CELERY")
app.autodiscover_tasks()


@signals.setup_logging.connect
def disable_celery_logging_setup(**kwargs: Any) -> None:
    """Celery replaces the handlers of `LOGGING` unless this signal has a receiver."""


@signals.worker_init.connect
def configure_worker(**kwargs: Any) -> None:
    tune_garbage_collector_for_jobs()


@signals.before_task_publish.connect
def attach_request_id(headers: dict[str, Any], **kwargs: Any) -> None:
    headers["request_id"] = request_id.get()


@signals.task_prerun.connect
def restore_request_id(task: Any, **kwargs: Any) -> None:
    request_id.set(task.request.get("request_id", request_id.get()))
