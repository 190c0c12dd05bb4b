from unittest.mock import patch

import pytest
from django.db import OperationalError

from cupstamp.accounts.models import Session


def fail_queries(error):
    return patch("django.db.backends.utils.CursorWrapper.execute", side_effect=error)


def get_status_and_code(response):
    return response.status_code, response.json()["code"]


def test_validation_error_names_the_field_in_camel_case(anonymous_client):
    response = anonymous_client.post("/auth/refresh", {})

    assert response.json() == {
        "code": "invalid",
        "message": "This field is required.",
        "fields": {"refreshToken": ["This field is required."]},
    }


@pytest.mark.parametrize("url", ["/unknown", "/health/"])
def test_unknown_url_is_a_404(anonymous_client, url):
    assert get_status_and_code(anonymous_client.get(url)) == (404, "not_found")


def test_unknown_method_is_a_405(anonymous_client):
    assert get_status_and_code(anonymous_client.put("/health")) == (405, "method_not_allowed")


def test_unknown_host_is_a_400(anonymous_client, settings):
    settings.ALLOWED_HOSTS = ["api.example.com"]

    assert get_status_and_code(anonymous_client.get("/health")) == (400, "parse_error")


@pytest.mark.parametrize(
    ("body", "expected"),
    [
        pytest.param(b"{", (400, "parse_error"), id="truncated"),
        pytest.param(b'"\xff"', (400, "parse_error"), id="not UTF-8"),
        pytest.param(b"[" * 100_000, (400, "parse_error"), id="deeply nested"),
        pytest.param(b"[]", (400, "invalid"), id="array"),
        pytest.param(b"null", (400, "invalid"), id="null"),
        pytest.param(b" " * 3_000_000, (413, "too_large"), id="too large"),
    ],
)
def test_unusable_body_is_rejected(anonymous_client, body, expected):
    response = anonymous_client.generic("POST", "/auth/refresh", body, "application/json")

    assert get_status_and_code(response) == expected


def test_other_content_type_is_a_415(anonymous_client):
    response = anonymous_client.generic("POST", "/auth/refresh", "text", "text/plain")

    assert get_status_and_code(response) == (415, "unsupported_media_type")


def test_body_of_a_refused_request_is_read_to_its_end(anonymous_client):
    response = anonymous_client.generic("PUT", "/health", b"x" * 200_000)

    assert response.wsgi_request.read() == b""


@pytest.mark.django_db(transaction=True)
def test_write_that_refers_to_a_concurrently_deleted_row_is_a_404(api_client):
    deleted_session = Session()

    with patch("cupstamp.realtime.views.get_request_session", return_value=deleted_session):
        response = api_client.post("/realtime/tickets")

    assert get_status_and_code(response) == (404, "not_found")


def test_database_outage_is_a_503(api_client):
    with fail_queries(OperationalError("connection refused")):
        response = api_client.get("/me")

    assert get_status_and_code(response) == (503, "unavailable")


def test_unexpected_exception_is_a_500_without_details(api_client):
    api_client.raise_request_exception = False

    with fail_queries(RuntimeError("internal detail")):
        response = api_client.get("/me")

    assert get_status_and_code(response) == (500, "server_error")
    assert b"internal detail" not in response.content
