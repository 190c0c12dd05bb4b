"""Matches café names in the forms that keep PostgreSQL on the right index."""

import math
from functools import cached_property
from uuid import UUID

from django.db.models import Q, TextField, Value
from django.db.models.functions import Concat, StrIndex
from django.db.models.lookups import GreaterThan

from cupstamp.cafes.circle import Circle
from cupstamp.cafes.grid import build_cell_filter
from cupstamp.cafes.models import Cafe, CafeQuerySet
from cupstamp.core.text import fold_text
from cupstamp.core.trigrams import build_trigram_filter, is_fully_indexed, is_word_start_only

NAME_SAMPLE_SIZE = 300
# At this frequency, a scan reads about 3,000 cafés to fill a page.
MIN_COMMON_NAME_FREQUENCY = 0.007
MAX_RARE_MATCH_COUNT = 300


class NameMatcher:
    """Selects those of `cafes` whose names contain every word of `name`."""

    def __init__(self, cafes: CafeQuerySet, name: str) -> None:
        self.cafes = cafes
        self.words = fold_text(name).split()

    @cached_property
    def rare_match_ids(self) -> list[UUID] | None:
        """The ids of all the matches in the world, or None if they exceed MAX_RARE_MATCH_COUNT."""
        ids = list(self.select_by_index().values_list("id", flat=True)[: MAX_RARE_MATCH_COUNT + 1])
        return ids if len(ids) <= MAX_RARE_MATCH_COUNT else None

    def select_by_scan(self) -> CafeQuerySet:
        """Match by conditions that no index can answer, so that other filters choose the index."""
        text = Concat(Value(" "), "search_text", output_field=TextField())
        substrings = map(_build_substring, self.words)
        conditions = [GreaterThan(StrIndex(text, Value(substring)), 0) for substring in substrings]
        return self.cafes.filter(*conditions) if conditions else self.cafes.none()

    def select_by_index(self) -> CafeQuerySet:
        # The scan's conditions lower PostgreSQL's estimate. It would otherwise expect two common
        # words to fill a limit at once, and read the whole table when no name has both.
        return self.select_by_scan().filter(*map(_build_index_filter, self.words))

    def select_for_area(self, area: Circle) -> CafeQuerySet:
        """Return the matches in the form that is fastest once the caller limits them to `area`.

        Scanning outwards soon fills a page with a common name, but reads the city for a rare one.
        """
        sample = _sample_search_texts(area)
        indexed_words = [word for word in self.words if is_fully_indexed(word)]
        if len(sample) < NAME_SAMPLE_SIZE or not indexed_words:
            return self.select_by_scan()
        frequencies = {word: _compute_frequency(word, sample) for word in self.words}
        if math.prod(frequencies.values()) >= MIN_COMMON_NAME_FREQUENCY:
            return self.select_by_scan()

        # A list of ids saves reading the position index's entry for every café in the area.
        has_unsampled_word = 0 in frequencies.values()
        index_finds_all_matches = indexed_words == self.words
        if has_unsampled_word and index_finds_all_matches and self.rare_match_ids is not None:
            return Cafe.objects.filter(id__in=self.rare_match_ids)
        # For each word, the trigram index reads an entry for every café in the world that has it.
        rarest_word = min(indexed_words, key=lambda word: (frequencies[word], -len(word)))
        return self.select_by_scan().filter(_build_index_filter(rarest_word))


def _build_index_filter(word: str) -> Q:
    if is_word_start_only(word):
        # One index scan, where the two LIKE patterns of `build_trigram_filter` take one each.
        # Latin letters only: for a word such as "木", this pattern reads the whole table.
        return Q(search_text__regex=f"(^| ){word}")
    return build_trigram_filter(word)


def _sample_search_texts(area: Circle) -> list[str]:
    # With `within`, PostgreSQL can read the position index for the whole area before the first row.
    cafes = Cafe.objects.filter(build_cell_filter([area]))
    return list(cafes.values_list("search_text", flat=True)[:NAME_SAMPLE_SIZE])


def _compute_frequency(word: str, search_texts: list[str]) -> float:
    substring = _build_substring(word)
    return sum(substring in f" {text}" for text in search_texts) / len(search_texts)


def _build_substring(word: str) -> str:
    return f" {word}" if is_word_start_only(word) else word
