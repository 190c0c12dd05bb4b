"""Keeps a request that timed out on a device from overwriting that device's later writes."""

from collections.abc import Callable
from functools import wraps
from typing import Any

from django.db import IntegrityError, connection, models, transaction
from drf_spectacular.utils import OpenApiParameter, extend_schema
from rest_framework import serializers
from rest_framework.exceptions import ValidationError
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from cupstamp.accounts.authentication import get_request_session
from cupstamp.accounts.models import Session, WriteSequence
from cupstamp.accounts.sessions import SessionExpiredError
from cupstamp.core.errors import ConflictError

SEQUENCE_HEADER = "X-Write-Sequence"
MAX_SEQUENCE_NUMBER = models.BigIntegerField.MAX_BIGINT

SEQUENCE_PARAMETER = OpenApiParameter(
    SEQUENCE_HEADER,
    int,
    OpenApiParameter.HEADER,
    description="A number below the session's highest answers 409 `stale_write`.",
)


class StaleWriteError(ConflictError):
    default_code = "stale_write"
    default_detail = "A newer change from this phone reached us first."


def reject_stale_writes(view_method: Callable[..., Response]) -> Callable[..., Response]:
    """Make `view_method` honour `SEQUENCE_HEADER`. A request without it is not checked."""

    @extend_schema(parameters=[SEQUENCE_PARAMETER])
    @wraps(view_method)
    def handle_request(view: APIView, request: Request, **path_values: Any) -> Response:
        if SEQUENCE_HEADER not in request.headers:
            return view_method(view, request, **path_values)

        session = get_request_session(request)
        sequence_number = _parse_sequence_number(request.headers[SEQUENCE_HEADER])
        # Read before locking: a body that stalls in transit would block its own retry.
        _ = request.data
        # Outside the transaction, so that a write that fails still supersedes the earlier ones.
        _advance_sequence(session, sequence_number)
        with transaction.atomic():
            _lock_writes(session)
            if WriteSequence.objects.filter(session=session, number__gt=sequence_number).exists():
                raise StaleWriteError
            return view_method(view, request, **path_values)

    return handle_request


def _parse_sequence_number(header_value: str) -> int:
    field = serializers.IntegerField(min_value=0, max_value=MAX_SEQUENCE_NUMBER)
    try:
        return int(field.run_validation(header_value))
    except ValidationError as error:
        message = f"{SEQUENCE_HEADER} must be an integer from 0 to {MAX_SEQUENCE_NUMBER}."
        raise ValidationError(message) from error


def _advance_sequence(session: Session, number: int) -> None:
    try:
        WriteSequence.objects.get_or_create(session=session, defaults={"number": number})
    except IntegrityError as error:  # The session was revoked after the request was authenticated.
        raise SessionExpiredError from error
    WriteSequence.objects.filter(session=session, number__lt=number).update(number=number)


def _lock_writes(session: Session) -> None:
    """Serialize the session's numbered writes until the transaction ends.

    A row lock would deadlock with suspension and account deletion, which lock the profile first.
    """
    lock_key = int.from_bytes(session.id.bytes[:8], signed=True)
    with connection.cursor() as cursor:
        cursor.execute("SELECT pg_advisory_xact_lock(%s)", [lock_key])
