"""Keyset pagination. Cursors are signed, not encrypted: a client can read their values."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any, Generic, TypeVar

from django.core import signing
from django.db.models import Model, Q, QuerySet
from rest_framework import serializers

from cupstamp.core.serializers import CamelCaseSerializer

PAGE_SIZE = 20

RowT = TypeVar("RowT")
ModelT = TypeVar("ModelT", bound=Model)


@dataclass(frozen=True)
class Page(Generic[RowT]):
    results: list[RowT]
    next: str | None


class PageQuerySerializer(CamelCaseSerializer):
    cursor = serializers.CharField(
        default=None, max_length=500, help_text="The `next` value of the previous page."
    )


class PageSerializer(CamelCaseSerializer):
    """One page of a list."""

    next = serializers.CharField(allow_null=True, help_text="Null on the last page.")


def paginate_queryset(
    queryset: QuerySet[ModelT, RowT], ordering: Sequence[str], cursor: str | None
) -> Page[RowT]:
    """Return the page after `cursor`.

    `ordering` names non-null columns or annotations of the rows that together are unique.
    """
    rows = list(
        filter_after_cursor(queryset, ordering, cursor).order_by(*ordering)[: PAGE_SIZE + 1]
    )
    if len(rows) <= PAGE_SIZE:
        return Page(rows, None)
    results = rows[:PAGE_SIZE]
    values = [str(_get_value(results[-1], key.removeprefix("-"))) for key in ordering]
    return Page(results, encode_cursor(_get_scope(queryset.model, ordering), values))


def filter_after_cursor(
    queryset: QuerySet[ModelT, RowT], ordering: Sequence[str], cursor: str | None
) -> QuerySet[ModelT, RowT]:
    if cursor is None:
        return queryset
    values = decode_cursor(_get_scope(queryset.model, ordering), cursor)
    return queryset.filter(_build_keyset_condition(ordering, values))


def encode_cursor(scope: str, values: list[Any]) -> str:
    """Sign JSON `values`. `scope` names the list, so that no other list accepts the cursor."""
    return signing.Signer(salt=scope, sep=".").sign_object(values)


def decode_cursor(scope: str, cursor: str) -> list[Any]:
    try:
        return list(signing.Signer(salt=scope, sep=".").unsign_object(cursor))
    except signing.BadSignature as error:
        raise serializers.ValidationError({"cursor": "This cursor is not valid."}) from error


def _build_keyset_condition(ordering: Sequence[str], values: Sequence[str]) -> Q:
    name = ordering[0].removeprefix("-")
    lookup = f"{name}__lt" if ordering[0].startswith("-") else f"{name}__gt"
    is_after = Q((lookup, values[0]))
    if len(ordering) == 1:
        return is_after
    # The inclusive bound stands outside the OR so that PostgreSQL can use it as an index range.
    is_at_or_after = Q((f"{lookup}e", values[0]))
    return is_at_or_after & (is_after | _build_keyset_condition(ordering[1:], values[1:]))


def _get_scope(model: type[Model], ordering: Sequence[str]) -> str:
    return f"{model.__name__}:{','.join(ordering)}"


def _get_value(row: object, name: str) -> object:
    return row[name] if isinstance(row, dict) else getattr(row, name)
