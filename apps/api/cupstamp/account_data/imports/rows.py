"""The row that both file readers produce, and the parsing of its values."""

import re
import unicodedata
from dataclasses import dataclass
from urllib.parse import unquote_plus

from django.db import models
from rest_framework.exceptions import ValidationError

from cupstamp.cafes.models import MAX_TEXT_LENGTH
from cupstamp.core.text import fold_text
from cupstamp.visits.models import SaveState
from cupstamp.visits.models.saved_cafes import MAX_CAFE_NOTE_LENGTH

DEGREES = r"(-?\d{1,3}\.\d+)"
# A URL's "@lat,lng" is left out: it is the centre of the map view, not the position of the place.
URL_POSITION_PATTERNS = (
    re.compile(f"!3d{DEGREES}!4d{DEGREES}"),
    re.compile(rf"(?:[?&](?:q|query)=|/search/|/place/){DEGREES}, ?{DEGREES}"),
)
COORDINATE_PATTERN = re.compile(
    r"(?P<sign>[-+−]?)(?P<degrees>\d{0,3}[.,]?\d+(?:e[-+]?\d+)?) ?°? ?(?P<hemisphere>[nsew]?)"
)
PROJECTED_COORDINATE_PATTERN = re.compile(r"-?\d{4,}(?:[.,]\d+)?")


class InvalidFileError(ValidationError):
    def __init__(self, message: str) -> None:
        super().__init__({"file": message})


class SkipReason(models.TextChoices):
    NO_NAME_OR_POSITION = "no_name_or_position"
    INVALID_POSITION = "invalid_position"
    EXTRA_CELLS = "extra_cells"
    NEEDS_CITY = "needs_city"
    NOT_IN_CITY = "not_in_city"
    NO_CAFE_AT_POSITION = "no_cafe_at_position"
    DUPLICATE = "duplicate"
    ALREADY_SAVED = "already_saved"


@dataclass(frozen=True)
class RawRow:
    """A row's values as the file spells them."""

    number: int
    name: str = ""
    note: str = ""
    address: str = ""
    city: str = ""
    state: str = ""
    lat: str = ""
    lng: str = ""
    url: str = ""
    cafe_id: str | None = None
    skip_reason: SkipReason | None = None


@dataclass(frozen=True)
class SourceRow:
    number: int
    name: str | None
    note: str | None
    is_note_truncated: bool
    address: str | None
    city: str | None
    state: SaveState
    lat: float | None
    lng: float | None
    cafe_id: str | None
    skip_reason: SkipReason | None

    @property
    def position(self) -> tuple[float, float] | None:
        return None if self.lat is None or self.lng is None else (self.lat, self.lng)

    @property
    def full_address(self) -> str | None:
        return ", ".join(filter(None, (self.address, self.city))) or None

    @property
    def is_from_export(self) -> bool:
        return self.cafe_id is not None

    @property
    def can_be_added(self) -> bool:
        return self.name is not None and self.position is not None


def parse_row(raw_row: RawRow) -> SourceRow:
    name = _clean_line(raw_row.name)
    note = _clean_text(raw_row.note)
    position, skip_reason = None, raw_row.skip_reason
    if skip_reason is None:
        try:
            position = _parse_position(raw_row.lat, raw_row.lng) or _parse_url(raw_row.url)
        except ValueError:
            skip_reason = SkipReason.INVALID_POSITION
    if not (name or position or skip_reason):
        skip_reason = SkipReason.NO_NAME_OR_POSITION
    lat, lng = position or (None, None)
    return SourceRow(
        number=raw_row.number,
        name=name,
        note=note[:MAX_CAFE_NOTE_LENGTH] or None,
        is_note_truncated=len(note) > MAX_CAFE_NOTE_LENGTH,
        address=_clean_line(raw_row.address),
        city=_clean_line(raw_row.city),
        state=_parse_state(raw_row.state),
        lat=lat,
        lng=lng,
        cafe_id=raw_row.cafe_id,
        skip_reason=skip_reason,
    )


def is_projected(lat_text: str, lng_text: str) -> bool:
    return all(map(PROJECTED_COORDINATE_PATTERN.fullmatch, (lat_text, lng_text)))


def _clean_text(text: str) -> str:
    # PostgreSQL stores neither NUL nor the lone surrogates that JSON escapes can hold.
    return text.replace("\0", "").encode(errors="replace").decode().strip()


def _clean_line(text: str) -> str | None:
    return " ".join(_clean_text(text).split())[:MAX_TEXT_LENGTH] or None


def _parse_state(text: str) -> SaveState:
    value = fold_text(text[:MAX_TEXT_LENGTH]).replace(" ", "_")
    return SaveState(value) if value in SaveState.values else SaveState.WANT_TO_TRY


def _parse_position(lat_text: str, lng_text: str) -> tuple[float, float] | None:
    if not lat_text and not lng_text:
        return None
    position = _parse_coordinate(lat_text, 90), _parse_coordinate(lng_text, 180)
    # Takeout writes an unknown position as 0, 0.
    return None if position == (0, 0) else position


def _parse_coordinate(text: str, max_degrees: int) -> float:
    # Normalization takes quadratic time in a run of combining marks.
    if len(text) > MAX_TEXT_LENGTH:
        raise ValueError(f"text has {len(text)} characters; expected at most {MAX_TEXT_LENGTH}.")
    match = COORDINATE_PATTERN.fullmatch(unicodedata.normalize("NFKC", text).lower())
    if not match or (degrees := float(match["degrees"].replace(",", "."))) > max_degrees:
        raise ValueError(f"text is not a decimal coordinate within ±{max_degrees} degrees.")
    is_negative = match["sign"] in {"-", "−"} or match["hemisphere"] in {"s", "w"}
    return -degrees if is_negative else degrees


def _parse_url(url: str) -> tuple[float, float] | None:
    """Return the position in the text of a Google Maps URL. The URL is never requested."""
    for pattern in URL_POSITION_PATTERNS:
        if match := pattern.search(unquote_plus(url)):
            return _parse_position(*match.groups())
    return None
