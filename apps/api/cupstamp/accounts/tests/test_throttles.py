from datetime import timedelta

import pytest

from cupstamp.accounts import throttles
from cupstamp.accounts.tests.factories import ProfileFactory
from cupstamp.core.rate_limits import RateLimit

pytestmark = pytest.mark.urls("cupstamp.accounts.tests.urls")


@pytest.fixture(autouse=True)
def allow_one_write_and_one_upload(monkeypatch):
    monkeypatch.setattr(throttles, "WRITE_LIMIT", RateLimit("write", 1, timedelta(minutes=1)))
    monkeypatch.setattr(throttles, "UPLOAD_LIMIT", RateLimit("upload", 1, timedelta(minutes=1)))


@pytest.mark.parametrize("body_format", ["json", "multipart"])
def test_write_over_the_limit_is_a_429(api_client, body_format):
    api_client.post("/default", {"id": 1}, format=body_format)

    assert api_client.post("/default", {"id": 2}, format=body_format).status_code == 429


def test_uploads_do_not_count_as_writes(api_client):
    api_client.post("/default", {"id": 1}, format="multipart")

    assert api_client.post("/default").status_code == 200


def test_reads_are_not_limited(api_client):
    api_client.post("/default")

    assert api_client.get("/default").status_code == 200


def test_write_limit_is_per_profile(api_client, create_client):
    api_client.post("/default")

    assert create_client(ProfileFactory()).post("/default").status_code == 200
