from collections.abc import Callable
from functools import lru_cache, wraps
from typing import Any, TypeVar
from uuid import UUID

from django.db.models import QuerySet

CACHED_VIEWER_COUNT = 128

QuerySetT = TypeVar("QuerySetT", bound=QuerySet[Any, Any])


def build_once_per_viewer(build: Callable[[UUID], QuerySetT]) -> Callable[[UUID], QuerySetT]:
    """Cache the queryset that `build` returns for a viewer id, but never its rows.

    The ORM takes longer to build a visibility rule than PostgreSQL takes to run it. `build` must
    read neither the database nor the clock. The copies share their nested subqueries and their
    list of joins, so a nested subquery must have no ordering, which Django resolves in place, and
    a caller must not join a table that the queryset already has a second time.
    """
    get_cached_queryset = lru_cache(maxsize=CACHED_VIEWER_COUNT)(build)

    @wraps(build)
    def copy_queryset(viewer_id: UUID) -> QuerySetT:
        return get_cached_queryset(viewer_id).all()

    return copy_queryset
