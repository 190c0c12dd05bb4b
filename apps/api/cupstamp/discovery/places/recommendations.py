"""A followee recommends a café if their latest visit that the viewer may see says "go back"."""

from collections import defaultdict
from dataclasses import dataclass
from uuid import UUID

from django.db.models import QuerySet

from cupstamp.discovery.places.area import SearchArea
from cupstamp.social.selectors import get_followee_ids
from cupstamp.visits.models import Visit, VisitQuerySet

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
    latest_visits = (
        _select_latest_followee_visits(viewer_id)
        .filter(cafe_id__in=cafe_ids)
        .values_list(
            "sequence",
            "would_go_back",
            "cafe_id",
            "profile_id",
            "profile__display_name",
            "profile__handle",
        )
    )
    followees_by_cafe_id = defaultdict(list)
    for _, would_go_back, cafe_id, profile_id, name, handle in sorted(latest_visits, reverse=True):
        if would_go_back:
            followees_by_cafe_id[cafe_id].append(Followee(profile_id, name, handle))
    return {
        cafe_id: Recommendation(len(followees), followees[:MAX_NAMED_FOLLOWEE_COUNT])
        for cafe_id, followees in followees_by_cafe_id.items()
    }


def select_recommended_cafe_ids(viewer_id: UUID, area: SearchArea) -> QuerySet[Visit, UUID]:
    """Return a subquery of the recommended cafés in the bounding box of `area`."""
    latest_visits = _select_latest_followee_visits(viewer_id).filter(
        cafe_lat__range=area.lat_range, cafe_lng__range=area.lng_range
    )
    recommending_visits = Visit.objects.filter(
        id__in=latest_visits.values("id"), would_go_back=True
    )
    return recommending_visits.values_list("cafe_id", flat=True)


def _select_latest_followee_visits(viewer_id: UUID) -> VisitQuerySet:
    return (
        Visit.objects.visible_to(viewer_id)
        .filter(profile_id__in=get_followee_ids(viewer_id))
        .order_by("cafe_id", "profile_id", "-visited_on")
        .distinct("cafe_id", "profile_id")
    )
