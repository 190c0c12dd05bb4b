from collections.abc import Iterable
from wsgiref.types import StartResponse, WSGIApplication, WSGIEnvironment

from django.utils.http import parse_header_parameters
from rest_framework.exceptions import UnsupportedMediaType

from cupstamp.core.error_handlers import build_error_response

# Some HTTP libraries label a body as ASCII or ISO-8859-1 by default.
SUPPORTED_CHARSETS = {"utf-8", "utf8", "us-ascii", "iso-8859-1"}


class ContentTypeMiddleware:
    """Answers 415 to a Content-Type that is malformed or names an unsupported charset.

    Django parses the header, and decodes the query string with its charset, while it constructs
    the request. No Django middleware or error handler sees an exception that is raised there.
    """

    def __init__(self, application: WSGIApplication) -> None:
        self.application = application

    def __call__(self, environ: WSGIEnvironment, start_response: StartResponse) -> Iterable[bytes]:
        content_type = environ.get("CONTENT_TYPE", "")
        if _is_supported_content_type(content_type):
            return self.application(environ, start_response)

        error = UnsupportedMediaType(content_type, "Send a valid Content-Type with charset=utf-8.")
        response = build_error_response(error)
        start_response(f"{response.status_code} {response.reason_phrase}", list(response.items()))
        return [response.content]


def _is_supported_content_type(content_type: str) -> bool:
    try:
        _, parameters = parse_header_parameters(content_type)
    except (TypeError, ValueError):  # A malformed RFC 2231 parameter raises either.
        return False
    return parameters.get("charset", "utf-8").lower() in SUPPORTED_CHARSETS
