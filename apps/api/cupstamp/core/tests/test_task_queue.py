from unittest.mock import Mock

import pytest
from django.db import transaction
from kombu.exceptions import OperationalError

from cupstamp.core.task_queue import enqueue_task

pytestmark = pytest.mark.django_db


@pytest.mark.parametrize(("is_rolled_back", "expected_count"), [(False, 1), (True, 0)])
def test_task_is_sent_on_commit(django_capture_on_commit_callbacks, is_rolled_back, expected_count):
    task = Mock()

    with django_capture_on_commit_callbacks(execute=True), transaction.atomic():
        enqueue_task(task)
        transaction.set_rollback(is_rolled_back)

    assert task.apply_async.call_count == expected_count


def test_broker_outage_is_logged_instead_of_raised(django_capture_on_commit_callbacks, caplog):
    task = Mock(apply_async=Mock(side_effect=OperationalError("Connection refused")))

    with django_capture_on_commit_callbacks(execute=True):
        enqueue_task(task)

    assert "was not enqueued: Connection refused" in caplog.text
