from uuid import UUID

from django.contrib.postgres.search import TrigramWordSimilarity
from django.db.models import F, FloatField, Func, OuterRef, Q, Subquery, Value
from django.db.models.functions import Greatest
from django.db.models.lookups import IsNull
from django.shortcuts import get_object_or_404

from cupstamp.cafes.geometry import build_radius_filter
from cupstamp.cafes.models import Cafe, CafeQuerySet, City
from cupstamp.core.pagination import Page, paginate_queryset
from cupstamp.core.text import fold_text
from cupstamp.visits.models import Visit
from cupstamp.visits.selectors import select_visible_visits, select_visit_details

SEARCH_RADIUS_METERS = 25_000
SUGGESTION_COUNT = 3
SIMILAR_NAME_RADIUS_METERS = 300
SAME_BUILDING_RADIUS_METERS = 25
MIN_NAME_SIMILARITY = 0.5


def get_visible_cafe(viewer_id: UUID, cafe_id: UUID) -> Cafe:
    """Raise the same 404 whether the café is missing or private to another member."""
    return get_object_or_404(Cafe.objects.visible_to(viewer_id).select_related("stats"), id=cafe_id)


def select_explorable_cafes(viewer_id: UUID) -> CafeQuerySet:
    return Cafe.objects.visible_to(viewer_id).filter(is_closed=False)


def list_cafes_by_id(viewer_id: UUID, cafe_ids: list[UUID]) -> list[Cafe]:
    return list(Cafe.objects.visible_to(viewer_id).filter(id__in=cafe_ids))


def list_cafe_visits(viewer_id: UUID, cafe_id: UUID, cursor: str | None) -> Page[Visit]:
    visits = select_visible_visits(viewer_id).filter(cafe_id=cafe_id, hidden=False)
    return paginate_queryset(select_visit_details(visits), ["-sequence"], cursor)


def list_similar_cafes(viewer_id: UUID, name: str, lat: float, lng: float) -> list[Cafe]:
    """Return the cafés that a new one with this name and position may duplicate, best first."""
    folded_name = fold_text(name)
    # Either name can be the longer one: "Kaph" for "Kaph Coffee", or "Kaph Coffee" for "Kaph".
    similarity = Greatest(
        TrigramWordSimilarity(folded_name, "search_text"),
        Func("search_text", Value(folded_name), function="WORD_SIMILARITY"),
        output_field=FloatField(),
    )
    is_similar = Q(similarity__gte=MIN_NAME_SIMILARITY) | Q(
        distance_meters__lte=SAME_BUILDING_RADIUS_METERS
    )
    cafes = (
        select_explorable_cafes(viewer_id)
        .nearest(lat, lng, SIMILAR_NAME_RADIUS_METERS)
        .annotate(similarity=similarity)
        .filter(is_similar)
        .order_by(F("similarity").desc(), F("distance_meters"))
    )
    return list(cafes[:SUGGESTION_COUNT])


def list_nearest_cities(lat: float, lng: float) -> list[City]:
    """Leave out a city whose cafés are all too remote for a search from its centre to find."""
    is_in_range = build_radius_filter(OuterRef("position"), SEARCH_RADIUS_METERS)
    # Unlike Exists(), a subquery with a limit is never planned as a join of all cities and cafés.
    cafe_id = Subquery(Cafe.objects.listed().filter(is_in_range).values("id")[:1])
    cities = City.objects.with_cafes().filter(IsNull(cafe_id, False))
    return list(cities.nearest(lat, lng)[:SUGGESTION_COUNT])
