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

    assert response.status_code == 500
    assert response.json() == {
        "code": "server_error",
        "message": "Something went wrong on our side. Try again.",
        "fields": {},
    }
