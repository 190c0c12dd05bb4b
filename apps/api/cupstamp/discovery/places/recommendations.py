"""A followee recommends a café if their latest visit that the viewer may see says "go back"."""

from collections import defaultdict
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from django.contrib.postgres.expressions import ArraySubquery
from django.db.models import F, Max, Q, QuerySet

from cupstamp.cafes.circle import Circle
from cupstamp.core.expressions import IsInArray
from cupstamp.core.querysets import build_once_per_viewer
from cupstamp.social.selectors import get_followee_ids
from cupstamp.visits.models import Visit

MAX_NAMED_FOLLOWEE_COUNT = 3


@dataclass(frozen=True)
class Followee:
    id: UUID
    display_name: str | None
    handle: str | None


@dataclass(frozen=True)
class Recommendation:
    followee_count: int
    followees: list[Followee]


def get_recommendations(viewer_id: UUID, cafe_ids: list[UUID]) -> dict[UUID, Recommendation]:
    """Key by café id, without the cafés that no followee recommends. Recent visitors come first."""
    if not cafe_ids:
        return {}
    rows = (
        _select_recommendations(viewer_id)
        .filter(cafe_id__in=cafe_ids)
        .order_by(F("last_visited_on").desc(), "profile_id")
        .values_list("cafe_id", "profile_id", "profile__display_name", "profile__handle")
    )
    followees_by_cafe_id = defaultdict(list)
    for cafe_id, profile_id, display_name, handle in rows:
        followees_by_cafe_id[cafe_id].append(Followee(profile_id, display_name, handle))
    return {
        cafe_id: Recommendation(len(followees), followees[:MAX_NAMED_FOLLOWEE_COUNT])
        for cafe_id, followees in followees_by_cafe_id.items()
    }


def select_recommended_cafe_ids(viewer_id: UUID, area: Circle) -> QuerySet[Visit, UUID]:
    """Return a subquery of the recommended cafés in the bounding box of `area`."""
    is_in_area = Q(cafe_lat__range=area.lat_range, cafe_lng__range=area.lng_range)
    return _select_recommendations(viewer_id).filter(is_in_area).values_list("cafe_id", flat=True)


@build_once_per_viewer
def _select_recommendations(viewer_id: UUID) -> QuerySet[Visit, Any]:
    """Return one row for each pair of a café and a followee who recommends it."""
    # With `IN (subquery)`, PostgreSQL may read every visit in a busy city and then join the
    # followees. With `= ANY(array)`, it searches the index once for each followee.
    followee_ids = ArraySubquery(get_followee_ids(viewer_id))
    return (
        Visit.objects.visible_to(viewer_id)
        .filter(IsInArray("profile_id", followee_ids))
        .values("cafe_id", "profile_id")
        .annotate(last_visited_on=Max("visited_on"))
        .filter(last_visited_on=Max("visited_on", filter=Q(would_go_back=True)))
    )
