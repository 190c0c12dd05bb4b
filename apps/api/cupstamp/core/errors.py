"""Errors that DRF lacks. Each takes an optional message for the member and a stable `code`."""

import math
from datetime import timedelta

from rest_framework import status
from rest_framework.exceptions import APIException


class ConflictError(APIException):
    status_code = status.HTTP_409_CONFLICT
    default_code = "conflict"
    default_detail = "This conflicts with something that is already saved."


class DeletedError(APIException):
    status_code = status.HTTP_410_GONE
    default_code = "deleted"
    default_detail = "This was deleted."


class LengthRequiredError(APIException):
    status_code = status.HTTP_411_LENGTH_REQUIRED
    default_code = "length_required"
    default_detail = "Send the body with a Content-Length header."


class PayloadTooLargeError(APIException):
    status_code = status.HTTP_413_REQUEST_ENTITY_TOO_LARGE
    default_code = "too_large"
    default_detail = "This is too large to send."


class RateLimitedError(APIException):
    status_code = status.HTTP_429_TOO_MANY_REQUESTS
    default_code = "rate_limited"
    default_detail = "That was too many tries. Try again later."

    def __init__(
        self, detail: str | None = None, code: str | None = None, *, retry_after: timedelta
    ) -> None:
        super().__init__(detail, code)
        # DRF's exception handler sends `wait` as the Retry-After header.
        self.wait = math.ceil(retry_after.total_seconds())


class ServerError(APIException):
    default_code = "server_error"
    default_detail = "Something went wrong on our side. Try again."


class ServiceUnavailableError(APIException):
    status_code = status.HTTP_503_SERVICE_UNAVAILABLE
    default_code = "unavailable"
    default_detail = "Cupstamp is unavailable right now. Try again in a moment."
