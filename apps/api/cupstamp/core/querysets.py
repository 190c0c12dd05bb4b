import pickle
from collections.abc import Callable
from functools import lru_cache, wraps
from typing import Any, TypeVar
from uuid import UUID

from django.db.models import QuerySet

CACHED_VIEWER_COUNT = 128

QuerySetT = TypeVar("QuerySetT", bound=QuerySet[Any, Any])


def build_once_per_viewer(build: Callable[[UUID], QuerySetT]) -> Callable[[UUID], QuerySetT]:
    """Cache the query that `build` returns for a viewer id, but never its rows.

    The ORM takes longer to build a visibility rule than PostgreSQL takes to run it. `build` must
    read neither the database nor the clock. The result yields dicts if `build` selects fields by
    name, and models otherwise: `values_list` and `prefetch_related` belong in the caller.
    """

    # Pickled, because the copies that `all()` makes share state that Django changes in place.
    @lru_cache(maxsize=CACHED_VIEWER_COUNT)
    def get_pickled_query(viewer_id: UUID) -> bytes:
        return pickle.dumps(build(viewer_id).query)

    @wraps(build)
    def restore_queryset(viewer_id: UUID) -> QuerySetT:
        query = pickle.loads(get_pickled_query(viewer_id))  # noqa: S301 (pickled above)
        queryset: QuerySetT = query.model.objects.all()
        queryset.query = query
        return queryset

    return restore_queryset
