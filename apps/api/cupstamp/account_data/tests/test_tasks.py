from datetime import timedelta
from unittest.mock import patch

import pytest
from kombu.exceptions import OperationalError

from cupstamp.account_data.models import ExportJob, ImportJob
from cupstamp.account_data.tasks import delete_expired_jobs, resume_stalled_jobs
from cupstamp.account_data.tests.helpers import (
    build_csv,
    confirm_choices,
    create_cafe,
    list_stored_files,
    start_import,
)


def disconnect_broker():
    return patch("celery.app.task.Task.apply_async", side_effect=OperationalError)


@pytest.fixture
def resume_jobs(clock, django_capture_on_commit_callbacks):
    def resume_after_stall_timeout():
        clock.shift(timedelta(minutes=1))
        with django_capture_on_commit_callbacks(execute=True):
            resume_stalled_jobs()

    return resume_after_stall_timeout


def test_matching_resumes_after_a_broker_outage(api_client, resume_jobs):
    with disconnect_broker():
        review = start_import(api_client, build_csv("Norr"))

    resume_jobs()

    assert (review["status"], ImportJob.objects.get().status) == ("matching", "ready")


def test_saving_resumes_after_a_broker_outage(api_client, profile, resume_jobs):
    cafe = create_cafe("Norr")
    review = start_import(api_client, build_csv("Norr"))
    with disconnect_broker():
        confirm_choices(api_client, review, {2: cafe.id})

    resume_jobs()

    assert profile.saved_cafes.get().cafe == cafe


def test_export_resumes_after_a_broker_outage(api_client, resume_jobs):
    with disconnect_broker():
        api_client.post("/exports")

    resume_jobs()

    assert ExportJob.objects.get().status == "ready"


def test_repeated_request_returns_the_export_that_is_being_built(api_client):
    with disconnect_broker():
        export_ids = {api_client.post("/exports").json()["id"] for _ in range(2)}

    assert len(export_ids) == 1


def test_expired_archive_is_a_404(api_client, profile, create_client, clock):
    export_id = api_client.post("/exports").json()["id"]

    clock.shift(timedelta(hours=24))

    assert create_client(profile).get(f"/exports/{export_id}/archive").status_code == 404


@pytest.mark.parametrize(("age_hours", "expected_count"), [(23, 1), (24, 0)])
def test_jobs_are_deleted_after_a_day(api_client, clock, media_root, age_hours, expected_count):
    start_import(api_client, build_csv("Norr"))
    api_client.post("/exports")
    clock.shift(timedelta(hours=age_hours))

    delete_expired_jobs()

    assert ImportJob.objects.count() == expected_count
    assert len(list_stored_files(media_root)) == expected_count
