"""Finds cities and districts by the start of any of their names."""

import re
from itertools import combinations
from typing import NamedTuple

from django.db.models import OuterRef, Q, QuerySet
from django.db.models.functions import Coalesce, NullIf

from cupstamp.cafes.cafe_counts import count_listed_cafes
from cupstamp.cafes.circle import Circle
from cupstamp.cafes.geometry import build_radius_filter
from cupstamp.cafes.grid import build_cell_filter
from cupstamp.cafes.models import City, CityName
from cupstamp.core.text import fold_text

MAX_RESULT_COUNT = 8
# One city can match under many spellings, so more names are read than cities returned.
CANDIDATE_NAME_COUNT = 30
MAX_AREA_WORD_COUNT = 2
MAX_TRAILING_WORD_COUNT = 5
MIN_ALTERNATE_NAME_PREFIX_LENGTH = 4
MAIN_NAME_WEIGHT = 10
EXACT_MATCH_WEIGHT = 20
HAS_CAFES_WEIGHT = 5
# GeoNames gives many districts a population of 0.
MIN_RANKED_POPULATION = 1000
DISTRICT_RADIUS_METERS = 2_000
COMMA_PATTERN = re.compile("[,\N{FULLWIDTH COMMA}\N{IDEOGRAPHIC COMMA}\N{ARABIC COMMA}]")


class CityMatch(NamedTuple):
    city: City
    score: int
    is_exact: bool


def build_search_key(name: str) -> str:
    """The bundled dataset stores these keys, so rebuild it after changing how they are made."""
    return fold_text(name).replace(" ", "")


def compute_name_rank(population: int, *, is_main_name: bool) -> int:
    return max(population, MIN_RANKED_POPULATION) * (MAIN_NAME_WEIGHT if is_main_name else 1)


def search_cities(query: str) -> list[City]:
    """Accept a name alone, or followed by a region or country: "Paris, France", "portland or"."""
    name, *areas = COMMA_PATTERN.split(query)
    if areas:
        matches = _find_matches(name, " ".join(areas))
        if not matches:
            # Areas are stored in English only, so "Roma, Italia" falls back to the exact name.
            matches = [match for match in _find_matches(name, area="") if match.is_exact]
    else:
        matches = _find_matches_of_words(query.split())
    return _rank_cities(matches)[:MAX_RESULT_COUNT]


def split_trailing_city(query: str) -> list[tuple[str, City]]:
    """Return each way to read `query` as a text followed by a whole city name, the best first.

    "kaph dublin" and "Kaph, Dublin, Ireland" both give ("kaph", Dublin).
    """
    words = fold_text(query).split()
    indexes = range(max(1, len(words) - MAX_TRAILING_WORD_COUNT), len(words) + 1)
    spans = {"".join(words[start:end]): (start, end) for start, end in combinations(indexes, 2)}
    names = CityName.objects.filter(search_key__in=spans).select_related("city")
    splits = []
    for name in sorted(names, key=lambda name: -_build_match(name, name.search_key).score):
        start, end = spans[name.search_key]
        if all(f" {word}" in name.city.area_search_text for word in words[end:]):
            splits.append((" ".join(words[:start]), name.city))
    return splits


def is_city_name_prefix(prefix: str) -> bool:
    return CityName.objects.filter(search_key__startswith=build_search_key(prefix)).exists()


def complete_city_name(prefix: str) -> list[City]:
    """Return the best cities and districts that have a name starting with `prefix`."""
    return _complete_name(CityName.objects.all(), prefix)


def complete_city_name_within(prefix: str, areas: list[Circle]) -> list[City]:
    """Like `complete_city_name`, among those whose centre is in one of `areas`."""
    names = CityName.objects.filter(city__in=City.objects.filter(build_cell_filter(areas)))
    cities = _complete_name(names, prefix)
    return [
        city for city in cities if any(area.contains_position(city.lat, city.lng) for area in areas)
    ]


def _complete_name(names: QuerySet[CityName], prefix: str) -> list[City]:
    key = build_search_key(prefix)
    rows = names.filter(search_key__startswith=key).select_related("city").order_by("-rank", "pk")
    plausible_names = [row for row in rows[:CANDIDATE_NAME_COUNT] if _is_plausible_match(row, key)]
    return _rank_cities([_build_match(name, key) for name in plausible_names])


def _rank_cities(matches: list[CityMatch]) -> list[City]:
    sorted_matches = sorted(matches, key=lambda match: (-match.score, match.city.id))
    return list(dict.fromkeys(match.city for match in sorted_matches))


def _find_matches_of_words(words: list[str]) -> list[CityMatch]:
    """The last words can be an area or not: "san francisco ca" also starts a village's name."""
    matches = _find_matches(" ".join(words), area="")
    for area_word_count in range(1, min(len(words), MAX_AREA_WORD_COUNT + 1)):
        name, area = " ".join(words[:-area_word_count]), " ".join(words[-area_word_count:])
        matches += [match for match in _find_matches(name, area) if match.is_exact or not matches]
    return matches


def _find_matches(name: str, area: str) -> list[CityMatch]:
    key = build_search_key(name)
    if not key:
        return []
    in_area = [Q(city__area_search_text__contains=f" {word}") for word in fold_text(area).split()]
    names = CityName.objects.filter(*in_area).select_related("city").order_by("-rank")
    candidates = _fetch_names(names.filter(search_key__startswith=key), CANDIDATE_NAME_COUNT)
    if len(candidates) == CANDIDATE_NAME_COUNT:
        # Larger cities that start with the key must not hide a small one with exactly that name.
        candidates += _fetch_names(names.filter(search_key=key), MAX_RESULT_COUNT)
    plausible_names = [candidate for candidate in candidates if _is_plausible_match(candidate, key)]
    return [_build_match(candidate, key) for candidate in plausible_names or candidates]


def _fetch_names(names: QuerySet[CityName], limit: int) -> list[CityName]:
    """Give a place that owns no cafés, such as a district, the count of those around its centre."""
    is_nearby = build_radius_filter(OuterRef("city__position"), DISTRICT_RADIUS_METERS)
    cafe_count = Coalesce(NullIf("city__cafe_count", 0), count_listed_cafes(is_nearby))
    rows = names.annotate(cafe_count=cafe_count)[:limit]
    for row in rows:
        row.city.cafe_count = row.cafe_count
    return list(rows)


def _is_plausible_match(name: CityName, key: str) -> bool:
    """Require most of an alternate name, or "paris" would find Bandung, "Paris van Java"."""
    if name.search_key in (key, build_search_key(name.city.name)):
        return True
    is_distinctive = len(key) >= MIN_ALTERNATE_NAME_PREFIX_LENGTH or not key.isascii()
    return is_distinctive and 2 * len(key) >= len(name.search_key)


def _build_match(name: CityName, key: str) -> CityMatch:
    is_exact = name.search_key == key
    exact_weight = EXACT_MATCH_WEIGHT if is_exact else 1
    cafe_weight = HAS_CAFES_WEIGHT if name.city.cafe_count else 1
    return CityMatch(name.city, name.rank * exact_weight * cafe_weight, is_exact)
