import logging
from uuid import UUID

import pytest

from cupstamp.core.logs import RedactingFormatter

REQUEST_ID = "0b0e7a52-6c1d-4f0a-9d53-123456789012"

logger = logging.getLogger("example")


@pytest.fixture(autouse=True)
def use_redacting_formatter(caplog, monkeypatch):
    caplog.set_level(logging.INFO)
    monkeypatch.setattr(caplog.handler, "formatter", RedactingFormatter())


@pytest.mark.parametrize(
    ("message", "expected"),
    [
        ("550 <mara.o'neil+x@example.com> unknown", "550 <[redacted]> unknown"),
        ("Bearer eyJhbGciOiJIUzI1NiJ9.eyJzaWQiOjF9.c2ln-_", "Bearer [redacted]"),
        ("GET /realtime?ticket=abc failed", "GET /realtime?[redacted] failed"),
        ("near (52.52001, -13.4049)", "near ([redacted], -[redacted])"),
        ('{"lat":52.52001}', '{"lat":[redacted]}'),
        ("No city at 52.52001.", "No city at [redacted]."),
        ("Subject: 042117 is your code", "Subject: [redacted] is your code"),
        ("DETAIL:  Failing row contains (a note).", "DETAIL:  [redacted]"),
    ],
)
def test_sensitive_values_are_redacted(caplog, message, expected):
    logger.error(message)

    assert caplog.text.endswith(f"example: {expected}\n")


@pytest.mark.parametrize(
    "message", [REQUEST_ID, "192.168.0.1:6379", "08:15:30.125", "succeeded in 0.0123s"]
)
def test_diagnostic_values_are_kept(caplog, message):
    logger.error(message)

    assert caplog.text.endswith(f"example: {message}\n")


def test_exception_text_is_redacted(caplog):
    logger.error("Failed", exc_info=ValueError("Invalid address mara@example.com"))

    assert "ValueError: Invalid address [redacted]" in caplog.text


def test_request_line_has_the_proxys_request_id_and_no_query(anonymous_client, caplog):
    anonymous_client.get("/health?lat=52.5", headers={"X-Request-Id": REQUEST_ID})

    assert f"[{REQUEST_ID}] cupstamp.requests: GET /health 200 " in caplog.text


def test_malformed_request_id_is_replaced(anonymous_client):
    response = anonymous_client.get("/health", headers={"X-Request-Id": "mara@example.com"})

    assert UUID(response["X-Request-Id"]).version == 4
