"""Finds cities and districts by the start of any of their names."""

from django.db.models import Q

from cupstamp.cafes.models import City, CityName
from cupstamp.core.text import fold_text

MAX_RESULT_COUNT = 8
# One city can match under many spellings, so more names are read than cities returned.
CANDIDATE_NAME_COUNT = 30
MAX_AREA_WORD_COUNT = 2
MIN_ALTERNATE_NAME_PREFIX_LENGTH = 4
MAIN_NAME_WEIGHT = 10
EXACT_MATCH_WEIGHT = 20
HAS_CAFES_WEIGHT = 5
# GeoNames gives many districts a population of 0.
MIN_RANKED_POPULATION = 1000


def build_search_key(name: str) -> str:
    """The bundled dataset stores these keys, so rebuild it after changing how they are made."""
    return fold_text(name).replace(" ", "")


def compute_name_rank(population: int, *, is_main_name: bool) -> int:
    return max(population, MIN_RANKED_POPULATION) * (MAIN_NAME_WEIGHT if is_main_name else 1)


def search_cities(query: str) -> list[City]:
    """Accept a name alone, or followed by a region or country: "Paris, France", "portland or"."""
    name, comma, area = query.partition(",")
    if comma:
        return _find_cities(name, area)
    words = query.split()
    for name_word_count in range(len(words), 0, -1)[: MAX_AREA_WORD_COUNT + 1]:
        name, area = " ".join(words[:name_word_count]), " ".join(words[name_word_count:])
        if cities := _find_cities(name, area):
            return cities
    return []


def _find_cities(name: str, area: str) -> list[City]:
    key = build_search_key(name)
    if not key:
        return []
    in_area = [Q(city__area_search_text__contains=f" {word}") for word in fold_text(area).split()]
    names = CityName.objects.filter(*in_area).select_related("city").order_by("-rank")
    candidates = list(names.filter(search_key__startswith=key)[:CANDIDATE_NAME_COUNT])
    if len(candidates) == CANDIDATE_NAME_COUNT:
        # Larger cities that start with the key must not hide a small one with exactly that name.
        candidates += names.filter(search_key=key)[:MAX_RESULT_COUNT]
    matches = [candidate for candidate in candidates if _is_plausible_match(candidate, key)]
    matches.sort(key=lambda match: (-_compute_score(match, key), match.city_id))
    return list(dict.fromkeys(match.city for match in matches or candidates))[:MAX_RESULT_COUNT]


def _is_plausible_match(name: CityName, key: str) -> bool:
    """Require most of an alternate name, or "paris" would find Bandung, "Paris van Java"."""
    if name.search_key in (key, build_search_key(name.city.name)):
        return True
    is_distinctive = len(key) >= MIN_ALTERNATE_NAME_PREFIX_LENGTH or not key.isascii()
    return is_distinctive and 2 * len(key) >= len(name.search_key)


def _compute_score(name: CityName, key: str) -> int:
    exact_weight = EXACT_MATCH_WEIGHT if name.search_key == key else 1
    return name.rank * exact_weight * (HAS_CAFES_WEIGHT if name.city.cafe_count else 1)
