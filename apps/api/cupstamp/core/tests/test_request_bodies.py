import pytest


@pytest.mark.parametrize(
    ("body", "expected"),
    [
        pytest.param(b"{", (400, "parse_error"), id="truncated"),
        pytest.param(b'"\xff"', (400, "parse_error"), id="not UTF-8"),
        pytest.param(b"[" * 100_000, (400, "parse_error"), id="deeply nested"),
        pytest.param(b"9" * 5000, (400, "parse_error"), id="huge number"),
        pytest.param(b"[]", (400, "invalid"), id="array"),
        pytest.param(b"null", (400, "invalid"), id="null"),
        pytest.param(b" " * 3_000_000, (413, "too_large"), id="too large"),
    ],
)
def test_malformed_body_is_rejected(anonymous_client, body, expected):
    response = anonymous_client.generic("POST", "/auth/refresh", body, "application/json")

    assert (response.status_code, response.json()["code"]) == expected


def test_other_content_type_is_a_415(anonymous_client):
    response = anonymous_client.generic("POST", "/auth/refresh", "text", "text/plain")

    assert (response.status_code, response.json()["code"]) == (415, "unsupported_media_type")


def test_body_of_a_rejected_request_is_read_to_its_end(anonymous_client):
    response = anonymous_client.generic("PUT", "/health", b"x" * 200_000)

    assert response.wsgi_request.read() == b""


def test_lone_surrogate_in_a_choice_is_a_field_error(api_client):
    response = api_client.generic(
        "POST", "/visits", r'{"visibility": "\ud800"}', "application/json"
    )

    assert response.json()["fields"]["visibility"] == ['"?" is not a valid choice.']


def test_chunked_body_is_a_411(api_client):
    response = api_client.patch(
        "/me", {"displayName": "Mara"}, CONTENT_LENGTH="", HTTP_TRANSFER_ENCODING="chunked"
    )

    assert (response.status_code, response.json()["code"]) == (411, "length_required")
