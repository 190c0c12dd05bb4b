"""Matches a folded word in a `search_text` column that has a trigram index."""

from anyascii import anyascii
from django.db.models import Q

from cupstamp.core.text import fold_text

TRIGRAM_LENGTH = 3


def find_trigram_spelling(word: str) -> str | None:
    """Return `word` or its transliteration, whichever is first long enough for a trigram."""
    # "珈琲" has no trigram, but a name that contains it is also stored with "jiabei".
    spellings = (word, fold_text(anyascii(word)))
    return next((spelling for spelling in spellings if len(spelling) >= TRIGRAM_LENGTH), None)


def build_trigram_filter(word: str) -> Q:
    """Match `word` anywhere or, if it is too short for a trigram, at the start of a word."""
    if spelling := find_trigram_spelling(word):
        return Q(search_text__contains=spelling)
    # The index pads the start of each word with spaces, which completes a trigram.
    return Q(search_text__startswith=word) | Q(search_text__contains=f" {word}")
