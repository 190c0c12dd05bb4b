from dataclasses import dataclass
from functools import partial
from uuid import UUID

from django.db.models import Q, Value
from django.db.models.functions import Length, StrIndex
from django.db.models.lookups import GreaterThan
from django.utils import timezone

from cupstamp.cafes.hours import is_open_at
from cupstamp.cafes.models import Cafe, CafeQuerySet
from cupstamp.core.pagination import PAGE_SIZE, Page
from cupstamp.core.text import fold_text
from cupstamp.discovery.places.area import SearchArea
from cupstamp.discovery.places.pagination import narrow_area, paginate_by_distance
from cupstamp.discovery.places.recommendations import select_recommended_cafe_ids
from cupstamp.discovery.places.selectors import select_explorable_cafes

TRIGRAM_LENGTH = 3
MAX_CANDIDATE_COUNT = 300
NAME_SAMPLE_SIZE = 200
MIN_COMMON_NAME_MATCH_COUNT = 3
RECOMMENDATION_MARGIN_METERS = 1000


@dataclass(frozen=True)
class SearchFilters:
    name: str
    is_open_now: bool
    is_recommended: bool


def search_area(
    viewer_id: UUID, area: SearchArea, filters: SearchFilters, cursor: str | None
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
    matches = _select_worldwide_matches(viewer_id, name).order_by(Length("name"), "name", "id")
    return Page(list(matches[:PAGE_SIZE]), None)


def _fetch_area_page(
    viewer_id: UUID, area: SearchArea, filters: SearchFilters, cursor: str | None
) -> Page[Cafe]:
    cafes = select_explorable_cafes(viewer_id).select_related("stats")
    if filters.name:
        cafes = _filter_area_by_name(cafes, area, filters.name)
    if filters.is_recommended:
        cafes = cafes.filter(id__in=select_recommended_cafe_ids(viewer_id, area))
    if filters.is_open_now:
        is_open = partial(is_open_at, now=timezone.now())
        return paginate_by_distance(cafes.exclude(hours_text=""), area, cursor, is_open)

    page = paginate_by_distance(cafes, area, cursor)
    if not filters.name or filters.is_recommended or page.next:
        return page
    matches = _select_worldwide_matches(viewer_id, filters.name).nearest(area.lat, area.lng)
    distant_matches = matches.filter(Q(distance_meters__gt=area.radius_meters))
    return Page([*page.results, *distant_matches[: PAGE_SIZE - len(page.results)]], None)


def _filter_area_by_name(cafes: CafeQuerySet, area: SearchArea, name: str) -> CafeQuerySet:
    """Scanning outwards soon fills a page with a common name, but reads the city for a rare one."""
    long_words = _drop_short_words(name)
    if long_words and not _is_common_name(area, name):
        cafes = cafes.matching_name(long_words)
    return _scan_for_name(cafes, name)


def _is_common_name(area: SearchArea, name: str) -> bool:
    words = fold_text(name).split()
    texts = Cafe.objects.nearest(area.lat, area.lng).values_list("search_text", flat=True)
    match_count = sum(all(word in text for word in words) for text in texts[:NAME_SAMPLE_SIZE])
    return match_count >= MIN_COMMON_NAME_MATCH_COUNT


def _drop_short_words(name: str) -> str:
    return " ".join(word for word in fold_text(name).split() if len(word) >= TRIGRAM_LENGTH)


def _select_worldwide_matches(viewer_id: UUID, name: str) -> CafeQuerySet:
    """Take limited candidates from each index, because a word such as "cafe" matches most rows.

    The trigram index cannot find short words, and the prefix index only the start of a name.
    """
    long_words = _drop_short_words(name)
    prefix_ids = Cafe.objects.filter(search_text__startswith=fold_text(name)).values("id")
    # The repeated condition lowers PostgreSQL's estimate. It would otherwise expect two common
    # words to fill the limit at once, and read the whole table when no name has both.
    trigram_ids = _scan_for_name(Cafe.objects.matching_name(long_words), long_words).values("id")
    candidate_ids = prefix_ids[:MAX_CANDIDATE_COUNT].union(trigram_ids[:MAX_CANDIDATE_COUNT])
    cafes = select_explorable_cafes(viewer_id).select_related("stats")
    return _scan_for_name(cafes.filter(id__in=candidate_ids), name)


def _scan_for_name(cafes: CafeQuerySet, name: str) -> CafeQuerySet:
    """Match as `matching_name` does, in a form that the trigram index cannot answer."""
    words = fold_text(name).split()
    conditions = [GreaterThan(StrIndex("search_text", Value(word)), 0) for word in words]
    return cafes.filter(*conditions) if words else cafes.none()
