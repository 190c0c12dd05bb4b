import logging
import time
import uuid
from collections.abc import Callable
from contextlib import suppress

from django.http import HttpRequest, HttpResponseBase, UnreadablePostError

from cupstamp.core.logs import request_id

logger = logging.getLogger("cupstamp.requests")

REQUEST_ID_HEADER = "X-Request-Id"
READ_CHUNK_BYTES = 64 * 1024


class RequestLogMiddleware:
    """Gives each request an id and one log line, which names the route instead of the URL."""

    def __init__(self, get_response: Callable[[HttpRequest], HttpResponseBase]) -> None:
        self.get_response = get_response

    def __call__(self, request: HttpRequest) -> HttpResponseBase:
        # Not reset afterwards: Django logs a 5xx response after the middleware has returned.
        request_id.set(_get_or_create_request_id(request))
        start_time = time.perf_counter()
        response = self.get_response(request)
        duration_ms = (time.perf_counter() - start_time) * 1000
        route = f"/{request.resolver_match.route}" if request.resolver_match else "(no route)"
        logger.info("%s %s %d %.0f ms", request.method, route, response.status_code, duration_ms)
        response[REQUEST_ID_HEADER] = request_id.get()
        return response


class DiscardUnreadBodyMiddleware:
    """Reads the rest of a rejected upload.

    gunicorn would otherwise close the connection while the proxy is still sending, and the app
    would see a network failure instead of the 401, 413 or 429.
    """

    def __init__(self, get_response: Callable[[HttpRequest], HttpResponseBase]) -> None:
        self.get_response = get_response

    def __call__(self, request: HttpRequest) -> HttpResponseBase:
        response = self.get_response(request)
        with suppress(UnreadablePostError):
            while request.read(READ_CHUNK_BYTES):
                continue
        return response


def _get_or_create_request_id(request: HttpRequest) -> str:
    try:
        return str(uuid.UUID(request.headers.get(REQUEST_ID_HEADER, "")))
    except ValueError:
        return str(uuid.uuid4())
