import re
from collections.abc import Sequence
from itertools import islice

from cupstamp.account_data.imports.csv_reader import read_csv_rows
from cupstamp.account_data.imports.geojson_reader import read_geojson_rows
from cupstamp.account_data.imports.rows import (
    InvalidFileError,
    RawRow,
    SourceRow,
    is_projected,
    parse_row,
)
from cupstamp.core.errors import PayloadTooLargeError

MAX_FILE_BYTES = 10_000_000
MAX_ROW_COUNT = 5000
ZIP_SIGNATURE = b"PK\x03\x04"
# JSON below a comment or a Markdown fence is invalid, but must get a JSON error, not a CSV error.
JSON_START = re.compile(r"(?:(?://|```).*\n)?[\s\[]*\{")


def validate_file_size(byte_count: int) -> None:
    if byte_count > MAX_FILE_BYTES:
        raise PayloadTooLargeError(
            {"file": "This file is larger than 10 MB. Split it and import each part."}
        )


def read_rows(content: bytes) -> list[SourceRow]:
    """Read CSV or GeoJSON, whatever the file's name, or raise an error that names the cause."""
    text = _decode_text(content)
    read_raw_rows = read_geojson_rows if JSON_START.match(text) else read_csv_rows
    raw_rows = list(islice(read_raw_rows(text), MAX_ROW_COUNT + 1))
    if not raw_rows:
        raise InvalidFileError("There are no places in this file.")
    if len(raw_rows) > MAX_ROW_COUNT:
        raise InvalidFileError(
            f"This file has more than {MAX_ROW_COUNT:,} rows. Split it and import each part."
        )
    _validate_coordinate_system(raw_rows)
    return [parse_row(raw_row) for raw_row in raw_rows]


def _validate_coordinate_system(raw_rows: Sequence[RawRow]) -> None:
    """Reject a file in projected coordinates: a point near its origin would parse as degrees."""
    rows = [row for row in raw_rows if row.skip_reason is None]
    projected_row_numbers = [row.number for row in rows if is_projected(row.lat, row.lng)]
    if projected_row_numbers and len(projected_row_numbers) >= len(rows) / 2:
        raise InvalidFileError(
            f"The position in row {projected_row_numbers[0]} looks like metres, not degrees. "
            "Export the file again with latitude and longitude (WGS 84, EPSG:4326)."
        )


def _decode_text(content: bytes) -> str:
    if content.startswith(ZIP_SIGNATURE):
        raise InvalidFileError(
            "This is a ZIP archive or an Excel workbook. Unzip the archive and choose a file "
            "inside it, or save the sheet as CSV."
        )
    try:
        return content.decode("utf-8-sig")
    except UnicodeDecodeError as error:
        raise InvalidFileError(
            "This file isn’t UTF-8 text. If it’s a spreadsheet, save it as “CSV UTF-8”."
        ) from error
