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
from cupstamp.discovery.places.pagination import paginate_by_distance
from cupstamp.discovery.places.recommendations import select_recommended_cafe_ids
from cupstamp.discovery.places.selectors import select_explorable_cafes

TRIGRAM_LENGTH = 3
MAX_CANDIDATE_COUNT = 300


@dataclass(frozen=True)
class SearchFilters:
    name: str
    is_open_now: bool
    is_recommended: bool


def search_area(
    viewer_id: UUID, area: SearchArea, filters: SearchFilters, cursor: str | None
) -> Page[Cafe]:
    """Return the cafés in `area`. A search by name alone fills its last page from elsewhere."""
    cafes = select_explorable_cafes(viewer_id).select_related("stats")
    if filters.name:
        cafes = _scan_for_name(cafes, filters.name)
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


def search_worldwide(viewer_id: UUID, name: str) -> Page[Cafe]:
    """Return one page of the cafés that match `name`, the closest matches first."""
    matches = _select_worldwide_matches(viewer_id, name).order_by(Length("name"), "name", "id")
    return Page(list(matches[:PAGE_SIZE]), None)


def _select_worldwide_matches(viewer_id: UUID, name: str) -> CafeQuerySet:
    """Take limited candidates from each index, because a word such as "cafe" matches most rows.

    The trigram index cannot find short words, and the prefix index only the start of a name.
    """
    folded_name = fold_text(name)
    long_words = " ".join(word for word in folded_name.split() if len(word) >= TRIGRAM_LENGTH)
    prefix_ids = Cafe.objects.filter(search_text__startswith=folded_name).values("id")
    trigram_ids = Cafe.objects.matching_name(long_words).values("id")
    candidate_ids = prefix_ids[:MAX_CANDIDATE_COUNT].union(trigram_ids[:MAX_CANDIDATE_COUNT])
    cafes = select_explorable_cafes(viewer_id).select_related("stats")
    return _scan_for_name(cafes.filter(id__in=candidate_ids), name)


def _scan_for_name(cafes: CafeQuerySet, name: str) -> CafeQuerySet:
    """Match as `matching_name` does, in a form that the trigram index cannot answer.

    PostgreSQL would otherwise read every café in the world for a common word beside a rare one.
    """
    words = fold_text(name).split()
    conditions = [GreaterThan(StrIndex("search_text", Value(word)), 0) for word in words]
    return cafes.filter(*conditions) if words else cafes.none()
