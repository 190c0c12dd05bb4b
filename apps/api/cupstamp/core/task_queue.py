import logging
from typing import TYPE_CHECKING, Any

from django.db import transaction
from kombu.exceptions import OperationalError

if TYPE_CHECKING:
    from celery import Task

logger = logging.getLogger(__name__)


def enqueue_task(task: "Task[Any, Any]", *args: object) -> None:
    """Send `task` to the workers when the current transaction commits.

    With the broker down the task is dropped and the request still succeeds, so the caller needs
    a scheduled task that finds and finishes such work.
    """

    def send_task() -> None:
        try:
            task.apply_async(args, retry=False)
        except OperationalError as error:
            logger.warning("Task %s was not enqueued: %s", task.name, error)

    transaction.on_commit(send_task)
