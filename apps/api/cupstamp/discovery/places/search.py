from dataclasses import dataclass
from functools import partial
from uuid import UUID

from django.db.models import Case, Q, When
from django.db.models.functions import Length
from django.utils import timezone

from cupstamp.cafes.circle import Circle
from cupstamp.cafes.hours import is_open_at
from cupstamp.cafes.models import Cafe, CafeQuerySet, build_cafe_search_text
from cupstamp.core.pagination import PAGE_SIZE, Page
from cupstamp.core.text import fold_text
from cupstamp.discovery.places.city_search import list_cafe_ids_in_named_city
from cupstamp.discovery.places.name_filters import NameMatcher
from cupstamp.discovery.places.pagination import narrow_area, paginate_by_distance
from cupstamp.discovery.places.recommendations import select_recommended_cafe_ids
from cupstamp.discovery.places.selectors import select_explorable_cafes

RECOMMENDATION_MARGIN_METERS = 1000
# Ids are random, so those below this one are a fixed sample of 1 in 512 cafés.
SAMPLE_END_ID = UUID(int=2**128 // 512)


@dataclass(frozen=True)
class SearchFilters:
    name: str
    is_open_now: bool
    is_recommended: bool


def search_area(
    viewer_id: UUID, area: Circle, filters: SearchFilters, cursor: str | None
) -> Page[Cafe]:
    """Return the cafés in `area`. A search by name alone fills its last page from elsewhere."""
    if filters.name and not filters.is_open_now and not filters.is_recommended:
        return _fetch_name_page(viewer_id, area, filters.name, cursor)
    if filters.is_recommended:
        # The filter reads all the followees' visits in the area. Where they are many, a small
        # area fills the page.
        inner_area = narrow_area(area, cursor, RECOMMENDATION_MARGIN_METERS)
        page = _fetch_area_page(viewer_id, inner_area, filters, cursor)
        if page.next:
            return page
    return _fetch_area_page(viewer_id, area, filters, cursor)


def search_worldwide(viewer_id: UUID, name: str) -> Page[Cafe]:
    """Return one page of the cafés that match `name`."""
    cafes = select_explorable_cafes(viewer_id)
    matcher = NameMatcher(cafes, name)
    # A word such as "cafe" has too many matches to sort. Its exact and sampled ones fill the page.
    candidates = matcher.select_by_scan().filter(
        _build_exact_filter(name) | Q(id__lt=SAMPLE_END_ID)
    )
    cafe_ids = list(_select_best_matches(candidates, name).values_list("id", flat=True))
    if len(cafe_ids) < PAGE_SIZE:
        matches = matcher.select_by_index()
        cafe_ids = list(_select_best_matches(matches, name).values_list("id", flat=True))
    if not cafe_ids:
        cafe_ids = list_cafe_ids_in_named_city(cafes, name)
    results = Cafe.objects.filter(id__in=cafe_ids).select_related("stats")
    return Page(sorted(results, key=lambda cafe: cafe_ids.index(cafe.id)), None)


def _build_exact_filter(name: str) -> Q:
    return Q(search_text=build_cafe_search_text(name))


def _select_best_matches(cafes: CafeQuerySet, name: str) -> CafeQuerySet:
    """Order exact names first, then those that start with `name`, and each group by length."""
    rank = Case(
        When(_build_exact_filter(name), then=0),
        When(search_text__startswith=fold_text(name), then=1),
        default=2,
    )
    return cafes.order_by(rank, Length("name"), "name", "id")[:PAGE_SIZE]


def _fetch_area_page(
    viewer_id: UUID, area: Circle, filters: SearchFilters, cursor: str | None
) -> Page[Cafe]:
    cafes = select_explorable_cafes(viewer_id)
    if filters.name:
        cafes = NameMatcher(cafes, filters.name).select_for_area(area)
    cafes = cafes.select_related("stats")
    if filters.is_recommended:
        cafes = cafes.filter(id__in=select_recommended_cafe_ids(viewer_id, area))
    if filters.is_open_now:
        is_open = partial(is_open_at, now=timezone.now())
        return paginate_by_distance(cafes.exclude(hours_text=""), area, cursor, is_open)
    return paginate_by_distance(cafes, area, cursor)


def _fetch_name_page(viewer_id: UUID, area: Circle, name: str, cursor: str | None) -> Page[Cafe]:
    cafes = select_explorable_cafes(viewer_id)
    matcher = NameMatcher(cafes, name)
    page = paginate_by_distance(matcher.select_for_area(area).select_related("stats"), area, cursor)
    if page.next:
        return page
    results = [*page.results, *_list_distant_cafes(matcher, area)][:PAGE_SIZE]
    if not results:
        matches = Cafe.objects.filter(id__in=list_cafe_ids_in_named_city(cafes, name))
        results = list(matches.nearest(area.lat, area.lng).select_related("stats"))
    return Page(results, None)


def _list_distant_cafes(matcher: NameMatcher, area: Circle) -> list[Cafe]:
    cafe_ids = matcher.rare_match_ids
    if cafe_ids is None:
        # Scanning outwards finds a common name soon, but would read the whole table for a rare one.
        matches = _select_nearest_outside(matcher.select_by_index(), area)
        cafe_ids = list(matches.values_list("id", flat=True))
    cafes = Cafe.objects.filter(id__in=cafe_ids).select_related("stats")
    return list(_select_nearest_outside(cafes, area))


def _select_nearest_outside(cafes: CafeQuerySet, area: Circle) -> CafeQuerySet:
    is_outside = Q(distance_meters__gt=area.radius_meters)
    return cafes.nearest(area.lat, area.lng).filter(is_outside)[:PAGE_SIZE]
