"""Matches a folded word in a `search_text` column that has a trigram index."""

from anyascii import anyascii
from django.db.models import Q

from cupstamp.core.text import fold_text

TRIGRAM_LENGTH = 3


def is_word_start_only(word: str) -> bool:
    """One or two Latin letters match only the start of a word. Anything else matches anywhere."""
    return len(word) < TRIGRAM_LENGTH and word.isascii() and word.isalpha()


def is_fully_indexed(word: str) -> bool:
    """Return False if `build_trigram_filter` misses matches: "24" in "cafe24", "木" in "六本木"."""
    return is_word_start_only(word) or _find_trigram_spelling(word) is not None


def build_trigram_filter(word: str) -> Q:
    """Match `word` anywhere or, if it is too short for a trigram, at the start of a word."""
    if spelling := _find_trigram_spelling(word):
        return Q(search_text__contains=spelling)
    # The index pads the start of each word with spaces, which completes a trigram.
    return Q(search_text__startswith=word) | Q(search_text__contains=f" {word}")


def _find_trigram_spelling(word: str) -> str | None:
    # "珈琲" has no trigram, but a name that contains it is also stored with "jiabei".
    spellings = (word, fold_text(anyascii(word)))
    return next((spelling for spelling in spellings if len(spelling) >= TRIGRAM_LENGTH), None)
