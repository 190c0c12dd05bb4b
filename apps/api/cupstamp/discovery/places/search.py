from dataclasses import dataclass
from functools import partial
from uuid import UUID

from django.db.models import Q
from django.db.models.functions import Length
from django.utils import timezone

from cupstamp.cafes.circle import Circle
from cupstamp.cafes.geocoding import split_trailing_city
from cupstamp.cafes.hours import is_open_at
from cupstamp.cafes.models import Cafe
from cupstamp.core.pagination import PAGE_SIZE, Page
from cupstamp.core.text import fold_text
from cupstamp.discovery.places.name_filters import filter_area_by_name, filter_world_by_name
from cupstamp.discovery.places.pagination import narrow_area, paginate_by_distance
from cupstamp.discovery.places.recommendations import select_recommended_cafe_ids
from cupstamp.discovery.places.selectors import SEARCH_RADIUS_METERS, select_explorable_cafes

MAX_CANDIDATE_COUNT = 300
MAX_SEARCHED_CITY_COUNT = 3
RECOMMENDATION_MARGIN_METERS = 1000


@dataclass(frozen=True)
class SearchFilters:
    name: str
    is_open_now: bool
    is_recommended: bool


def search_area(
    viewer_id: UUID, area: Circle, filters: SearchFilters, cursor: str | None
) -> Page[Cafe]:
    """Return the cafés in `area`. A search by name alone fills its last page from elsewhere."""
    if filters.is_recommended:
        # The filter reads all the followees' visits in the area. Where they are many, a small
        # area fills the page.
        inner_area = narrow_area(area, cursor, RECOMMENDATION_MARGIN_METERS)
        page = _fetch_area_page(viewer_id, inner_area, filters, cursor)
        if page.next:
            return page
    return _fetch_area_page(viewer_id, area, filters, cursor)


def search_worldwide(viewer_id: UUID, name: str) -> Page[Cafe]:
    """Return one page of the cafés that match `name`, the closest matches first."""
    if not fold_text(name):
        return Page([], None)
    cafes = select_explorable_cafes(viewer_id)
    # A word such as "cafe" matches too many rows to sort, so each index gives limited candidates.
    matches = filter_world_by_name(cafes, name).values("id")
    prefix_matches = cafes.filter(search_text__startswith=fold_text(name)).values("id")
    candidate_ids = prefix_matches[:MAX_CANDIDATE_COUNT].union(matches[:MAX_CANDIDATE_COUNT])
    sorted_cafes = Cafe.objects.order_by(Length("name"), "name", "id")
    # The limit comes before the join, which would otherwise read the stats of every candidate.
    page_ids = sorted_cafes.filter(id__in=candidate_ids).values("id")[:PAGE_SIZE]
    rows = sorted_cafes.select_related("stats")
    results = list(rows.filter(id__in=page_ids))
    if not results:
        results = list(rows.filter(id__in=_list_cafe_ids_in_named_city(viewer_id, name)))
    return Page(results, None)


def _fetch_area_page(
    viewer_id: UUID, area: Circle, filters: SearchFilters, cursor: str | None
) -> Page[Cafe]:
    cafes = select_explorable_cafes(viewer_id).select_related("stats")
    if filters.name:
        cafes = filter_area_by_name(cafes, area, filters.name)
    if filters.is_recommended:
        cafes = cafes.filter(id__in=select_recommended_cafe_ids(viewer_id, area))
    if filters.is_open_now:
        is_open = partial(is_open_at, now=timezone.now())
        return paginate_by_distance(cafes.exclude(hours_text=""), area, cursor, is_open)

    page = paginate_by_distance(cafes, area, cursor)
    if not filters.name or filters.is_recommended or page.next:
        return page
    distant_cafes = _list_distant_cafes(viewer_id, area, filters.name)
    results = [*page.results, *distant_cafes][:PAGE_SIZE]
    if not results:
        matches = Cafe.objects.filter(id__in=_list_cafe_ids_in_named_city(viewer_id, filters.name))
        results = list(matches.nearest(area.lat, area.lng).select_related("stats"))
    return Page(results, None)


def _list_distant_cafes(viewer_id: UUID, area: Circle, name: str) -> list[Cafe]:
    """Return the nearest cafés outside `area` that match `name`."""
    matches = filter_world_by_name(select_explorable_cafes(viewer_id), name)
    # Scanning outwards finds a common name soon, but would read the whole table for a rare one.
    match_ids = list(matches.values_list("id", flat=True)[:MAX_CANDIDATE_COUNT])
    if len(match_ids) < MAX_CANDIDATE_COUNT:
        matches = Cafe.objects.filter(id__in=match_ids)
    cafes = matches.nearest(area.lat, area.lng).filter(Q(distance_meters__gt=area.radius_meters))
    return list(cafes.select_related("stats")[:PAGE_SIZE])


def _list_cafe_ids_in_named_city(viewer_id: UUID, query: str) -> list[UUID]:
    """Read `query` as a name and a city, and return the matches nearest to the city's centre."""
    for name, city in split_trailing_city(query)[:MAX_SEARCHED_CITY_COUNT]:
        area = Circle(city.lat, city.lng, SEARCH_RADIUS_METERS)
        matches = filter_area_by_name(select_explorable_cafes(viewer_id), area, name)
        if cafe_ids := list(matches.nearest(*area).values_list("id", flat=True)[:PAGE_SIZE]):
            return cafe_ids
    return []
