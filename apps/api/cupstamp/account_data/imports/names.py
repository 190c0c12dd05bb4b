"""Compares the name in a file with a café's name."""

from difflib import SequenceMatcher
from typing import NamedTuple

from cupstamp.core.text import fold_text

STOP_WORDS = frozenset({"and", "co", "inc", "ltd", "the"})
# Sources add and drop these freely: "Two Pups" is "Two Pups Coffee".
GENERIC_WORDS = frozenset(
    {"bar", "cafe", "caffe", "coffee", "company", "espresso", "kaffe", "kaffee"}
    | {"roasters", "roastery", "shop"}
)
MIN_SPELLING_SIMILARITY = 0.8


class Name(NamedTuple):
    words: frozenset[str]
    distinctive_words: tuple[str, ...]
    key: str

    def is_same(self, other: "Name") -> bool:
        """Whether the names differ only in case, accents, spacing or generic words."""
        return self.key == other.key

    def is_interchangeable(self, other: "Name") -> bool:
        """Whether they are the same with no conflict such as "Central Bar" and "Café Central"."""
        own_words, other_words = self.words & GENERIC_WORDS, other.words & GENERIC_WORDS
        return self.is_same(other) and (own_words <= other_words or other_words <= own_words)

    def is_variant_of(self, other: "Name") -> bool:
        """Whether this is `other` followed by more words, or is spelled almost like it."""
        # The first letter rules out most pairs before the slow comparison.
        if self.key[0] != other.key[0]:
            return False
        if self.key.startswith(other.key) and self.words >= other.words:
            return True
        return SequenceMatcher(None, self.key, other.key).ratio() >= MIN_SPELLING_SIMILARITY


def parse_name(text: str) -> Name:
    words = [word for word in fold_text(text).split() if word not in STOP_WORDS] or [text.lower()]
    distinctive_words = [word for word in words if word not in GENERIC_WORDS] or words
    return Name(frozenset(words), tuple(distinctive_words), key="".join(distinctive_words))
