"""Matches café names in the forms that keep PostgreSQL on the right index."""

from anyascii import anyascii
from django.contrib.postgres.expressions import ArraySubquery
from django.db.models import Q, Value
from django.db.models.functions import StrIndex
from django.db.models.lookups import GreaterThan

from cupstamp.cafes.circle import Circle
from cupstamp.cafes.models import Cafe, CafeQuerySet
from cupstamp.core.expressions import IsInArray
from cupstamp.core.text import fold_text

TRIGRAM_LENGTH = 3
NAME_SAMPLE_SIZE = 200
MIN_COMMON_NAME_MATCH_COUNT = 3


def filter_area_by_name(cafes: CafeQuerySet, area: Circle, name: str) -> CafeQuerySet:
    """Scanning outwards soon fills a page with a common name, but reads the city for a rare one."""
    words = fold_text(name).split()
    if _is_common_name(area, words):
        return _scan_for_words(cafes, words)
    if all(len(word) >= TRIGRAM_LENGTH for word in words):
        return filter_world_by_name(cafes, name)
    # A short word has no trigram. This subquery reads the area's names from the position index.
    matches = _scan_for_words(Cafe.objects.all(), words).within(*area)
    return cafes.filter(IsInArray("id", ArraySubquery(matches.values("id"))))


def filter_world_by_name(cafes: CafeQuerySet, name: str) -> CafeQuerySet:
    """A word that is too short for a trigram matches only the start of a word."""
    words = fold_text(name).split()
    # The repeated conditions also lower PostgreSQL's estimate. It would otherwise expect two common
    # words to fill a limit at once, and read the whole table when no name has both.
    return _scan_for_words(cafes.filter(*map(_build_trigram_filter, words)), words)


def _is_common_name(area: Circle, words: list[str]) -> bool:
    texts = Cafe.objects.nearest(area.lat, area.lng).values_list("search_text", flat=True)
    match_count = sum(all(word in text for word in words) for text in texts[:NAME_SAMPLE_SIZE])
    return match_count >= MIN_COMMON_NAME_MATCH_COUNT


def _build_trigram_filter(word: str) -> Q:
    # "珈琲" has no trigram, but a name that contains it is also stored with "jiabei".
    for spelling in (word, fold_text(anyascii(word))):
        if len(spelling) >= TRIGRAM_LENGTH:
            return Q(search_text__contains=spelling)
    # The index pads the start of each word with spaces, which completes a trigram.
    return Q(search_text__startswith=word) | Q(search_text__contains=f" {word}")


def _scan_for_words(cafes: CafeQuerySet, words: list[str]) -> CafeQuerySet:
    """Keep the names that contain every word, by a condition that no index can answer."""
    conditions = [GreaterThan(StrIndex("search_text", Value(word)), 0) for word in words]
    return cafes.filter(*conditions) if words else cafes.none()
