"""Turns the tags of an OpenStreetMap element into a café."""

import re
from enum import StrEnum
from typing import NamedTuple

from django.core.exceptions import ValidationError
from osmium.osm import TagList

from cupstamp.cafes.models import MAX_TEXT_LENGTH, build_cafe_search_text, validate_website
from cupstamp.cafes.osm.elements import ELEMENT_TYPES, VALID_IDS, OsmElement, Tags

PLACE_ID_PREFIX = "osm:"
CAFE_TAGS = (("amenity", "cafe"), ("shop", "coffee"))
WEBSITE_KEYS = ("website", "contact:website")
# Matches name:ja and name:zh-Hant, but not name:etymology.
LOCAL_NAME_KEY_PATTERN = re.compile(r"name:[a-z]{2,3}([-_]\w+)?")
CONTROL_OR_SURROGATE_PATTERN = re.compile(r"[\x00-\x1f\ud800-\udfff]")


class SkipReason(StrEnum):
    CANNABIS_SHOP = "cannabis shop"
    DISUSED = "disused"
    DUPLICATE = "duplicate"
    NO_ID = "no OpenStreetMap id"
    NO_NAME = "no name"
    NO_POSITION = "no position"
    NOT_A_CAFE = "not a café"
    OUTDATED = "older than the stored data"


class CafeRecord(NamedTuple):
    place_id: str
    name: str
    search_text: str
    lat: float
    lng: float
    street: str
    house_number: str
    hours_text: str
    website: str


def has_cafe_tags(tags: Tags | TagList) -> bool:
    if any(tags.get(key) == value for key, value in CAFE_TAGS):
        return True
    return "coffee_shop" in _split_values(tags.get("cuisine") or "")


def build_place_id(element: OsmElement) -> str:
    return f"{PLACE_ID_PREFIX}{element.type}/{element.id}"


def parse_cafe(element: OsmElement) -> CafeRecord | SkipReason:
    tags = element.tags
    names = _list_names(tags)
    if not has_cafe_tags(tags):
        return SkipReason.NOT_A_CAFE
    if _is_cannabis_shop(tags):
        return SkipReason.CANNABIS_SHOP
    if _is_disused(tags):
        return SkipReason.DISUSED
    if not names:
        return SkipReason.NO_NAME
    if element.type not in ELEMENT_TYPES or element.id not in VALID_IDS:
        return SkipReason.NO_ID
    if element.position is None:
        return SkipReason.NO_POSITION
    street, house_number = _parse_address(tags)
    return CafeRecord(
        place_id=build_place_id(element),
        name=names[0],
        search_text=build_cafe_search_text(*names, _get_text(tags, "alt_name")),
        lat=element.position.lat,
        lng=element.position.lng,
        street=street,
        house_number=house_number,
        hours_text=_get_text(tags, "opening_hours"),
        website=_parse_website(tags),
    )


def _split_values(value: str) -> list[str]:
    return [part.strip() for part in re.split("[;,]", value.lower())]


def _get_text(tags: Tags, key: str) -> str:
    if key not in tags:
        return ""
    return " ".join(CONTROL_OR_SURROGATE_PATTERN.sub(" ", tags[key]).split())[:MAX_TEXT_LENGTH]


def _list_names(tags: Tags) -> list[str]:
    """Return the distinct names, starting with the one to display."""
    keys = ["name", "name:en", *sorted(filter(LOCAL_NAME_KEY_PATTERN.fullmatch, tags)), "brand"]
    return list(dict.fromkeys(name for key in keys if (name := _get_text(tags, key))))


def _is_cannabis_shop(tags: Tags) -> bool:
    return any("cannabis" in tags.get(key, "") for key in ("shop", "cuisine")) or any(
        tags.get(key, "no") != "no" for key in ("cannabis", "cannabis:recreational")
    )


def _is_disused(tags: Tags) -> bool:
    # A `disused:` or `was:` tag beside a live `amenity` describes a former tenant.
    if "yes" in (tags.get("disused"), tags.get("abandoned")):
        return True
    if "amenity" in tags or tags.get("shop", "vacant") != "vacant":
        return False
    return "shop" in tags or any(key.startswith(("disused:", "was:", "abandoned:")) for key in tags)


def _parse_address(tags: Tags) -> tuple[str, str]:
    """Return the street and house number, or a complete address and no number."""
    house_number = _get_text(tags, "addr:housenumber")
    if full_address := _get_text(tags, "addr:full"):
        return full_address, ""
    if street := _get_text(tags, "addr:street") or _get_text(tags, "addr:place"):
        return street, house_number
    # Japanese addresses number the blocks of a neighbourhood instead of naming streets.
    if block_number := _get_text(tags, "addr:block_number"):
        area = _get_text(tags, "addr:quarter") + _get_text(tags, "addr:neighbourhood")
        return f"{area}{block_number}-{house_number}".rstrip("-"), ""
    return _get_text(tags, "addr:housename"), ""


def _parse_website(tags: Tags) -> str:
    for key in WEBSITE_KEYS:
        value = _get_text(tags, key).partition(";")[0].strip()
        is_email_address = "@" in value.partition("/")[0]
        if not value or is_email_address:
            continue
        url = value if "://" in value else f"https://{value}"
        try:
            validate_website(url)
        except ValidationError:
            continue
        if len(url) <= MAX_TEXT_LENGTH:
            return url
    return ""
