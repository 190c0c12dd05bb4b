from datetime import timedelta

import pytest
from django.urls import path
from rest_framework.response import Response
from rest_framework.views import APIView

from cupstamp.accounts import throttles
from cupstamp.accounts.permissions import IsModerator
from cupstamp.accounts.tests.factories import ProfileFactory
from cupstamp.core.rate_limits import RateLimit


class EmptyView(APIView):
    def get(self, request):
        return Response()

    def post(self, request):
        return Response()


urlpatterns = [
    path("default", EmptyView.as_view()),
    path("moderated", EmptyView.as_view(permission_classes=[IsModerator])),
]

pytestmark = pytest.mark.urls(__name__)


@pytest.fixture(autouse=True)
def allow_one_write_and_one_upload(monkeypatch):
    monkeypatch.setattr(throttles, "WRITE_LIMIT", RateLimit("write", 1, timedelta(minutes=1)))
    monkeypatch.setattr(throttles, "UPLOAD_LIMIT", RateLimit("upload", 1, timedelta(minutes=1)))


@pytest.mark.parametrize("url", ["/default", "/moderated"])
def test_views_require_a_session(anonymous_client, url):
    assert anonymous_client.get(url).status_code == 401


def test_read_is_allowed_before_onboarding(create_client):
    assert create_client(ProfileFactory(is_new=True)).get("/default").status_code == 200


def test_write_requires_onboarding(create_client):
    response = create_client(ProfileFactory(is_new=True)).post("/default")

    assert (response.status_code, response.json()["code"]) == (403, "onboarding_required")


@pytest.mark.parametrize(("is_moderator", "expected_status"), [(True, 200), (False, 403)])
def test_moderator_views_require_the_flag(create_client, is_moderator, expected_status):
    client = create_client(ProfileFactory(is_moderator=is_moderator))

    assert client.get("/moderated").status_code == expected_status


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
