"""Finds the latitude and longitude among the cells of a CSV row."""

import re
from collections.abc import Mapping

from cupstamp.account_data.imports.rows import is_projected

POSITION_FIELDS = frozenset({"lat", "lng", "position", "wkt", "x", "y"})
POSITION_SEPARATOR = re.compile(r";\s*|,\s+|,(?=-?\d+\.)|\s(?=-?\d)")
NUMBER_START = re.compile(r"[-+−]?[.,]?\d")
WKT_START = re.compile(r"(?:SRID=\d+;)?[A-Z ]{5,}\(", re.IGNORECASE)
WKT_POINT = re.compile(
    r"""
    (?:SRID=4326;)? (?:MULTI)?POINT [\sZM]* \( [\s(]*
    (?P<lng>[^\s(),]+) \s+ (?P<lat>[^\s(),]+)
    (?:\s+ [^\s(),]+){0,2}  # The elevation and the measure.
    [\s)]* \)
    """,
    re.IGNORECASE | re.VERBOSE,
)


def extract_coordinates(cells_by_field: Mapping[str, str]) -> tuple[str, str] | None:
    """Return the latitude and longitude, empty if absent, or None if the geometry is no point."""
    lat, lng = _split_position(cells_by_field.get("position", ""))
    lat, lng = cells_by_field.get("lat", lat), cells_by_field.get("lng", lng)
    # These come first because WKT, X and Y may hold the same position in projected coordinates.
    if lat or lng:
        return lat, lng

    wkt = cells_by_field.get("wkt", "")
    point = WKT_POINT.fullmatch(wkt)
    if point and not is_projected(point["lat"], point["lng"]):
        return point["lat"], point["lng"]
    x, y = cells_by_field.get("x", ""), cells_by_field.get("y", "")
    if NUMBER_START.match(x) or NUMBER_START.match(y):
        return y, x
    if point:  # Projected, which the caller reports.
        return point["lat"], point["lng"]
    return None if WKT_START.match(wkt) else ("", "")


def _split_position(text: str) -> tuple[str, str]:
    lat, *lng = POSITION_SEPARATOR.split(text, maxsplit=1)
    return lat, "".join(lng)
