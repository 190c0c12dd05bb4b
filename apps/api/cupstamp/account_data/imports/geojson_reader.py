"""Reads Google Takeout's Saved Places, in its current and its 2019 form, and Cupstamp's export."""

import json
from collections.abc import Iterator
from uuid import UUID

from cupstamp.account_data.exports.formats import FORMAT_VERSION
from cupstamp.account_data.imports.rows import InvalidFileError, RawRow, SkipReason


def read_geojson_rows(text: str) -> Iterator[RawRow]:
    document = _parse_json(text)
    features = _get_value(document, "features")
    if not isinstance(features, list):
        raise InvalidFileError(
            "This JSON file isn’t a list of places. Choose “Saved Places.json” from Google "
            "Takeout or “saved-cafes.geojson” from a Cupstamp export."
        )
    format_version = _get_value(document, "formatversion")
    if isinstance(format_version, int) and format_version > FORMAT_VERSION:
        raise InvalidFileError("This file comes from a newer version of Cupstamp.")
    for number, feature in enumerate(features, start=1):
        yield _build_row(number, feature)


def _parse_json(text: str) -> object:
    try:
        return json.loads(text)
    except json.JSONDecodeError as error:
        raise InvalidFileError(
            f"This JSON file is damaged or cut short at line {error.lineno}. Export it again."
        ) from error
    except (RecursionError, ValueError) as error:
        raise InvalidFileError("This JSON file holds a value that is too large.") from error


def _build_row(number: int, feature: object) -> RawRow:
    properties = _get_value(feature, "properties")
    name = _get_text(properties, "name", "location.name", "location.business name", "title")
    note = _get_text(properties, "note", "notes", "description")
    # For a place without a name, Takeout writes its own message as the comment.
    comment = _get_text(properties, "comment") if name else ""
    coordinates = _get_coordinates(feature)
    lat, lng = coordinates or ("", "")
    return RawRow(
        number=number,
        name=name,
        note=note or comment,
        address=_get_text(properties, "address", "location.address"),
        state=_get_text(properties, "state"),
        lat=lat,
        lng=lng,
        url=_get_text(properties, "google_maps_url", "google maps url"),
        cafe_id=_parse_uuid(_get_text(properties, "cafeid")),
        skip_reason=None if coordinates else SkipReason.INVALID_POSITION,
    )


def _get_coordinates(feature: object) -> tuple[str, str] | None:
    """Return the latitude and longitude, empty if absent, or None if the geometry is no point."""
    match _get_value(feature, "geometry.coordinates"):
        case None | []:
            return "", ""
        case [int() | float() | str() as lng, int() | float() | str() as lat, *_]:
            return str(lat), str(lng)
        case [[int() | float() as lng, int() | float() as lat, *_]]:  # A MultiPoint of one point.
            return str(lat), str(lng)
        case _:
            return None


def _get_value(value: object, path: str) -> object:
    """Follow the lower-case, dot-separated `path`, ignoring the case of keys."""
    for key in path.split("."):
        if not isinstance(value, dict):
            return None
        value = next((child for name, child in value.items() if name.lower() == key), None)
    return value


def _get_text(properties: object, *paths: str) -> str:
    values = (_get_value(properties, path) for path in paths)
    return next((str(value) for value in values if value and isinstance(value, str | int)), "")


def _parse_uuid(text: str) -> str | None:
    try:
        return str(UUID(text))
    except ValueError:
        return None
