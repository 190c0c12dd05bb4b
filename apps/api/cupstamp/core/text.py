"""Text search: store `build_search_text(name)` and look for `fold_text(query)` in it."""

import re
import unicodedata
from functools import lru_cache

from anyascii import anyascii

APOSTROPHES = re.compile("['`´‘’ʻʼ]")
ACCENTS_AND_VARIATION_SELECTORS = re.compile("[\u0300-\u036f\ufe00-\ufe0f]")


def fold_text(text: str) -> str:
    """Drop case, accents and punctuation: "Łódź" is "lodz". Non-Latin letters keep their script."""
    decomposed = unicodedata.normalize("NFKD", APOSTROPHES.sub("", text)).casefold()
    unaccented = unicodedata.normalize("NFC", ACCENTS_AND_VARIATION_SELECTORS.sub("", decomposed))
    return " ".join("".join(map(_fold_character, unaccented)).split())


def build_search_text(*names: str) -> str:
    """Join the folded `names` with their Latin transliterations: "Кофе" is "кофе kofe"."""
    folded_names = [fold_text(name) for name in names]
    transliterations = [fold_text(anyascii(name)) for name in folded_names if not name.isascii()]
    return " ".join(dict.fromkeys(filter(None, folded_names + transliterations)))


@lru_cache(maxsize=4096)
def _fold_character(character: str) -> str:
    is_letter_mark_or_number = unicodedata.category(character)[0] in "LMN"
    if not is_letter_mark_or_number:
        return " "
    if not character.isascii() and unicodedata.name(character, "").startswith("LATIN"):
        return anyascii(character).lower()
    return character
