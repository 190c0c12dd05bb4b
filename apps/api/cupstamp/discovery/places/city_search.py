"""Reads a query as a café's name followed by a city's: "kaph dublin" or "kaph dub"."""

from collections.abc import Iterator
from uuid import UUID

from cupstamp.cafes.circle import Circle
from cupstamp.cafes.geocoding import (
    complete_city_name,
    complete_city_name_within,
    is_city_name_prefix,
    split_trailing_city,
)
from cupstamp.cafes.models import CafeQuerySet, City
from cupstamp.core.pagination import PAGE_SIZE
from cupstamp.core.text import fold_text
from cupstamp.discovery.places.name_filters import NameMatcher
from cupstamp.discovery.places.selectors import SEARCH_RADIUS_METERS

MAX_SEARCHED_CITY_COUNT = 3
MAX_PREFIX_WORD_COUNT = 4


def list_cafe_ids_in_named_city(cafes: CafeQuerySet, query: str) -> list[UUID]:
    """Return the matches nearest to the centre of the first city that has any."""
    for name, city in _iterate_splits(cafes, query):
        area = Circle(city.lat, city.lng, SEARCH_RADIUS_METERS)
        matches = NameMatcher(cafes, name).select_for_area(area).nearest(*area)
        if cafe_ids := list(matches.values_list("id", flat=True)[:PAGE_SIZE]):
            return cafe_ids
    return []


def _iterate_splits(cafes: CafeQuerySet, query: str) -> Iterator[tuple[str, City]]:
    """Yield pairs of a café name and a city: whole city names first, then the longest prefix."""
    yield from split_trailing_city(query)[:MAX_SEARCHED_CITY_COUNT]
    words = fold_text(query).split()
    for index in range(1, len(words))[-MAX_PREFIX_WORD_COUNT:]:
        name, prefix = " ".join(words[:index]), " ".join(words[index:])
        for city in _list_candidate_cities(cafes, name, prefix)[:MAX_SEARCHED_CITY_COUNT]:
            yield name, city


def _list_candidate_cities(cafes: CafeQuerySet, name: str, prefix: str) -> list[City]:
    if not is_city_name_prefix(prefix):
        return []
    # The largest cities probably contain a café with a common `name`, but not with a rare one.
    cafe_ids = NameMatcher(cafes, name).rare_match_ids
    if cafe_ids is None:
        return complete_city_name(prefix)
    positions = cafes.filter(id__in=cafe_ids).values_list("lat", "lng")
    areas = [Circle(lat, lng, SEARCH_RADIUS_METERS) for lat, lng in positions]
    return complete_city_name_within(prefix, areas)
