"""Matches café names in the forms that keep PostgreSQL on the right index."""

from django.db.models import TextField, Value
from django.db.models.functions import Concat, StrIndex
from django.db.models.lookups import GreaterThan

from cupstamp.cafes.circle import Circle
from cupstamp.cafes.models import Cafe, CafeQuerySet
from cupstamp.core.text import fold_text
from cupstamp.core.trigrams import build_trigram_filter, is_fully_indexed, is_word_start_only

NAME_SAMPLE_SIZE = 200
MIN_COMMON_NAME_MATCH_COUNT = 3


def filter_area_by_name(cafes: CafeQuerySet, area: Circle, name: str) -> CafeQuerySet:
    """Scanning outwards soon fills a page with a common name, but reads the city for a rare one."""
    words = fold_text(name).split()
    if _is_common_name(area, words):
        return _scan_for_words(cafes, words)
    index_filters = [build_trigram_filter(word) for word in words if is_fully_indexed(word)]
    return _scan_for_words(cafes.filter(*index_filters), words)


def filter_world_by_name(cafes: CafeQuerySet, name: str) -> CafeQuerySet:
    words = fold_text(name).split()
    # The repeated conditions also lower PostgreSQL's estimate. It would otherwise expect two common
    # words to fill a limit at once, and read the whole table when no name has both.
    return _scan_for_words(cafes.filter(*map(build_trigram_filter, words)), words)


def _is_common_name(area: Circle, words: list[str]) -> bool:
    substrings = [_build_substring(word) for word in words]
    texts = Cafe.objects.nearest(area.lat, area.lng).values_list("search_text", flat=True)
    match_count = sum(
        all(substring in f" {text}" for substring in substrings)
        for text in texts[:NAME_SAMPLE_SIZE]
    )
    return match_count >= MIN_COMMON_NAME_MATCH_COUNT


def _scan_for_words(cafes: CafeQuerySet, words: list[str]) -> CafeQuerySet:
    """Keep the names that contain every word, by a condition that no index can answer."""
    text = Concat(Value(" "), "search_text", output_field=TextField())
    conditions = [GreaterThan(StrIndex(text, Value(_build_substring(word))), 0) for word in words]
    return cafes.filter(*conditions) if words else cafes.none()


def _build_substring(word: str) -> str:
    return f" {word}" if is_word_start_only(word) else word
