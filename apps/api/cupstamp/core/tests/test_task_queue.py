import socket
from unittest.mock import Mock

import pytest
from celery import Celery
from django.db import transaction

from cupstamp.core.task_queue import enqueue_task

pytestmark = pytest.mark.django_db


@pytest.mark.parametrize(("is_rolled_back", "expected_count"), [(False, 1), (True, 0)])
def test_task_is_sent_on_commit(django_capture_on_commit_callbacks, is_rolled_back, expected_count):
    task = Mock()

    with django_capture_on_commit_callbacks(execute=True), transaction.atomic():
        enqueue_task(task)
        transaction.set_rollback(is_rolled_back)

    assert task.apply_async.call_count == expected_count


@pytest.fixture
def task_without_broker(settings):
    # A port that is bound but not listening refuses connections.
    with socket.socket() as closed_socket:
        closed_socket.bind(("127.0.0.1", 0))
        app = Celery(
            broker=f"redis://127.0.0.1:{closed_socket.getsockname()[1]}",
            broker_transport_options=settings.CELERY_BROKER_TRANSPORT_OPTIONS,
            set_as_current=False,
            fixups=[],
        )

        @app.task(name="example", shared=False)
        def do_nothing():
            pass

        yield do_nothing


def test_broker_outage_is_logged_instead_of_raised(
    task_without_broker, django_capture_on_commit_callbacks, caplog
):
    with django_capture_on_commit_callbacks(execute=True):
        enqueue_task(task_without_broker)

    assert "Task example was not enqueued" in caplog.text


def test_broker_outage_does_not_make_the_request_wait(
    task_without_broker, django_capture_on_commit_callbacks, monkeypatch
):
    retry_delays = []
    monkeypatch.setattr("kombu.utils.functional.sleep", retry_delays.append)

    with django_capture_on_commit_callbacks(execute=True):
        enqueue_task(task_without_broker)

    assert retry_delays == []
