"""Reads Google Takeout's lists, spreadsheets, and the layers of My Maps and GIS tools."""

import csv
import io
from collections.abc import Iterator
from contextlib import suppress
from dataclasses import dataclass
from itertools import islice

from cupstamp.account_data.imports.csv_positions import POSITION_FIELDS, extract_coordinates
from cupstamp.account_data.imports.rows import InvalidFileError, RawRow, SkipReason
from cupstamp.core.text import fold_text

DELIMITERS = ",;\t|"
HEADER_SEARCH_ROW_COUNT = 50
HEADER_SEARCH_LENGTH = 20_000
MAX_CELL_LENGTH = 10_000_000
MAX_HEADING_LENGTH = 100
MAX_TAKEOUT_COLUMN_COUNT = 5
MY_MAPS_FIELDS = ["wkt", "name", "note"]

TITLE_HEADINGS = ("title", "titel", "titre", "titulo", "titolo")
# These may also head a column of cities, or be the name of a café.
GENERIC_HEADINGS = ("cafe", "coffee shop", "place")
NOTE_WORDS = frozenset(
    {"note", "notes", "nota", "notas", "notiz", "notizen", "memo", "remarks", "bemerkung"}
    | {"comment", "comments", "comentario", "commentaire", "kommentar", "description"}
    | {"beschreibung", "beschrijving", "beskrivelse", "beskrivning", "kuvaus", "opis", "popis"}
    | {"descricao", "descripcion", "descrizione", "описание", "説明", "说明", "說明", "설명"}
)
HEADINGS_BY_FIELD = {
    "name": (*TITLE_HEADINGS, "name", "cafe name", "place name", "navn", "nom", "nombre", "nome"),
    "address": ("address", "adresse", "street"),
    "city": ("city", "town", "stadt", "ville", "ciudad"),
    "state": ("state", "status"),
    "lat": ("lat", "latitude", "latitud", "breitengrad"),
    "lng": ("lng", "lon", "long", "longitude", "longitud", "langengrad"),
    "position": ("coordinates", "lat lng", "lat lon", "lat long"),
    "wkt": ("wkt", "wkt geom", "geometry", "geom", "the geom"),
    "x": ("x", "point x", "xcoord", "x coord", "x coordinate"),
    "y": ("y", "point y", "ycoord", "y coord", "y coordinate"),
    "url": ("url", "link", "google maps url", "google maps link"),
}
FIELDS_BY_HEADING = {
    heading: field for field, headings in HEADINGS_BY_FIELD.items() for heading in headings
}

# The WKT of one route can exceed the default of 131,072 characters. The limit is process-wide.
csv.field_size_limit(MAX_CELL_LENGTH)


@dataclass(frozen=True)
class Header:
    delimiter: str
    row_number: int
    cells: list[str]
    fields: list[str | None]


def read_csv_rows(text: str) -> Iterator[RawRow]:
    header = _find_header(text)
    is_my_maps = header.fields == MY_MAPS_FIELDS and text.startswith(",".join(header.cells))
    records = _read_records(text, header.delimiter, is_my_maps=is_my_maps)
    for number, cells in islice(records, header.row_number, None):
        if any(cells) and cells != header.cells:
            yield _build_row(number, cells, header)


def _read_records(
    text: str, delimiter: str, *, is_my_maps: bool = False
) -> Iterator[tuple[int, list[str]]]:
    file = io.StringIO(text, newline=None)
    # Without `strict`, an unclosed quote would consume every row after it.
    records = csv.reader(file, delimiter=delimiter, skipinitialspace=not is_my_maps, strict=True)
    number = 0
    try:
        for number, cells in enumerate(records, start=1):
            if is_my_maps:
                # My Maps may leave commas unquoted. One in the name cannot be told from the end of
                # the name, so the rest of that name starts the description.
                cells[2:] = [delimiter.join(cells[2:]).rstrip(delimiter)]
            yield number, [cell.strip() for cell in cells]
    except csv.Error as error:
        raise InvalidFileError(
            f"Row {number + 1} has a stray quotation mark. Fix it and try again."
        ) from error


def _find_header(text: str) -> Header:
    """Return the first row that names the most columns, so that a title above it is ignored."""
    headers = _list_possible_headers(text[:HEADER_SEARCH_LENGTH])
    if not headers:
        raise InvalidFileError(
            "This file has no “Name” column. Add a first row with headings such as "
            "Name, Latitude, Longitude and Note."
        )
    header = max(headers, key=_count_columns)
    if ("lat" in header.fields) != ("lng" in header.fields):
        raise InvalidFileError("This file needs both a “Latitude” and a “Longitude” column.")
    return header


def _count_columns(header: Header) -> tuple[int, int]:
    """Return the number of known fields and, to break a tie, the number of headings."""
    return len(set(header.fields) - {None}), len(list(filter(None, header.cells)))


def _list_possible_headers(text: str) -> list[Header]:
    headers = []
    for delimiter in DELIMITERS:
        # With the wrong delimiter, valid quoting reads as an error.
        with suppress(InvalidFileError):
            for number, cells in islice(_read_records(text, delimiter), HEADER_SEARCH_ROW_COUNT):
                fields = _get_fields(cells)
                may_be_cafe = number > 1 and _fold_heading("".join(cells)) in GENERIC_HEADINGS
                if "name" in fields and not may_be_cafe:
                    headers.append(Header(delimiter, number, cells, fields))
    return headers


def _get_fields(cells: list[str]) -> list[str | None]:
    # A heading may end in a unit, as in "Latitude (deg)".
    headings = [_fold_heading(cell.partition("(")[0]) for cell in cells]
    fields = [_get_field(heading) for heading in headings]
    # Without its counterpart, "X" or "Y" is no coordinate, but a check mark or a social network.
    if not {"x", "y"} <= set(fields):
        fields = [None if field in {"x", "y"} else field for field in fields]
    for heading in GENERIC_HEADINGS:
        if heading in headings and "name" not in fields:
            fields[headings.index(heading)] = "name"
    # In every language, Takeout writes title, note and "URL", then optionally tags and comment.
    if headings[2:3] == ["url"] and (headings[0] in TITLE_HEADINGS or "name" not in fields):
        fields[:2] = [fields[0] or "name", fields[1] or "note"]
        if len(fields) <= MAX_TAKEOUT_COLUMN_COUNT and headings[-1] != "tags":
            fields[-1] = fields[-1] or "note"
    # My Maps writes "WKT", then name and description in the account's language.
    if fields[:3] == ["wkt", None, "note"] and "name" not in fields:
        fields[1] = "name"
    return fields


def _fold_heading(text: str) -> str:
    return fold_text(text[:MAX_HEADING_LENGTH])


def _get_field(heading: str) -> str | None:
    return "note" if NOTE_WORDS.intersection(heading.split()) else FIELDS_BY_HEADING.get(heading)


def _build_row(number: int, cells: list[str], header: Header) -> RawRow:
    filled_cells = [
        (field, cell) for field, cell in zip(header.fields, cells, strict=False) if field and cell
    ]
    cells_by_field = dict(reversed(filled_cells))
    values = {field: cell for field, cell in cells_by_field.items() if field not in POSITION_FIELDS}
    values["note"] = "\n".join(cell for field, cell in filled_cells if field == "note")
    # An unquoted delimiter, such as a decimal comma, shifts values into the wrong columns.
    if any(cells[len(header.cells) :]):
        return RawRow(number=number, skip_reason=SkipReason.EXTRA_CELLS, **values)
    coordinates = extract_coordinates(cells_by_field)
    lat, lng = coordinates or ("", "")
    skip_reason = None if coordinates else SkipReason.INVALID_POSITION
    return RawRow(number=number, lat=lat, lng=lng, skip_reason=skip_reason, **values)
