"""Gives every failure the shape of `ApiErrorSerializer`."""

import logging
from collections.abc import Iterator
from typing import Any

from django.core.exceptions import RequestDataTooBig
from django.db import InterfaceError, OperationalError
from django.http import Http404, HttpRequest, JsonResponse
from psycopg.errors import ForeignKeyViolation
from rest_framework.exceptions import (
    APIException,
    ErrorDetail,
    NotFound,
    ParseError,
    ValidationError,
)
from rest_framework.response import Response
from rest_framework.settings import api_settings
from rest_framework.views import exception_handler

from cupstamp.core.errors import PayloadTooLargeError, ServerError, ServiceUnavailableError
from cupstamp.core.serializers import ApiErrorSerializer, convert_to_camel_case

logger = logging.getLogger(__name__)


def handle_api_exception(exception: Exception, context: dict[str, Any]) -> Response | None:
    """Return None for an unexpected exception, which Django logs and answers with a 500."""
    if isinstance(exception, Http404):
        exception = NotFound()
    elif isinstance(exception.__cause__, ForeignKeyViolation):
        logger.warning("A write refers to a row that was deleted concurrently: %s", exception)
        exception = NotFound()
    elif isinstance(exception, RequestDataTooBig):
        exception = PayloadTooLargeError()
    elif isinstance(exception, OperationalError | InterfaceError):
        logger.error("Database operation failed: %s", exception)
        exception = ServiceUnavailableError()

    response = exception_handler(exception, context)
    if response is not None and isinstance(exception, APIException):
        response.data = _serialize_error(exception)
    return response


def handle_bad_request(request: HttpRequest, exception: Exception) -> JsonResponse:
    return build_error_response(ParseError())


def handle_not_found(request: HttpRequest, exception: Exception) -> JsonResponse:
    return build_error_response(NotFound())


def handle_server_error(request: HttpRequest) -> JsonResponse:
    return build_error_response(ServerError())


def build_error_response(error: APIException) -> JsonResponse:
    return JsonResponse(_serialize_error(error), status=error.status_code)


def _serialize_error(error: APIException) -> dict[str, Any]:
    message = next(_flatten_messages(error.detail))
    details_by_field = error.detail if isinstance(error.detail, dict) else {}
    fields = {
        convert_to_camel_case(str(name)): list(_flatten_messages(detail))
        for name, detail in details_by_field.items()
        if name != api_settings.NON_FIELD_ERRORS_KEY
    }
    code = error.default_code if isinstance(error, ValidationError) else message.code
    return ApiErrorSerializer({"code": code, "message": message, "fields": fields}).data


def _flatten_messages(detail: Any) -> Iterator[ErrorDetail]:
    if isinstance(detail, dict):
        yield from _flatten_messages(list(detail.values()))
    elif isinstance(detail, list):
        for item in detail:
            yield from _flatten_messages(item)
    else:
        # A message can quote input with a lone surrogate, which UTF-8 cannot encode.
        yield ErrorDetail(detail.encode(errors="replace").decode(), detail.code)
