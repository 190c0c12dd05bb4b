import json
from unittest.mock import Mock

import pytest

from config.wsgi import application


def send_request(request_factory, content_type):
    """Return the status line and the error code. Django's test client bypasses `application`."""
    environ = request_factory.generic("POST", "/auth/refresh?q=%41", "{}").environ
    environ["CONTENT_TYPE"] = content_type
    start_response = Mock()
    body = b"".join(application(environ, start_response))
    return start_response.call_args.args[0], json.loads(body)["code"]


@pytest.mark.parametrize(
    "parameters",
    [
        "charset=rot13",
        "charset=zlib",
        "charset=idna",
        "charset=punycode",
        "charset=undefined",
        "charset*=unknown''utf-8",
        "name*0=a; name*=b",
    ],
)
def test_unsupported_content_type_parameters_are_a_415(rf, parameters):
    result = send_request(rf, f"application/json; {parameters}")

    assert result == ("415 Unsupported Media Type", "unsupported_media_type")


# Django closes a connection that is inside a transaction when a request starts.
@pytest.mark.django_db(transaction=True)
@pytest.mark.parametrize("suffix", ["", '; charset="UTF-8"', "; charset=ISO-8859-1"])
def test_supported_charset_reaches_the_view(rf, suffix):
    assert send_request(rf, f"application/json{suffix}") == ("400 Bad Request", "invalid")
