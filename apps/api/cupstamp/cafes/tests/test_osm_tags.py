import pytest

from cupstamp.cafes.osm.addresses import format_address
from cupstamp.cafes.osm.elements import OsmElement, Position
from cupstamp.cafes.osm.tags import has_cafe_tags, parse_cafe
from cupstamp.cafes.tests.helpers import build_node


def parse_tags(**tags):
    return parse_cafe(OsmElement("node", 1, build_node(**tags)["tags"], Position(60, 25)))


@pytest.mark.parametrize(
    ("tags", "expected"),
    [
        ({"amenity": "cafe"}, True),
        ({"shop": "coffee"}, True),
        ({"amenity": "fast_food", "cuisine": "cake; coffee_shop"}, True),
        ({"amenity": "internet_cafe"}, False),
        ({"disused:amenity": "cafe"}, False),
    ],
)
def test_cafes_and_coffee_shops_are_selected(tags, expected):
    assert has_cafe_tags(tags) is expected


@pytest.mark.parametrize(
    ("tags", "expected_reason"),
    [
        ({"name": None}, "no name"),
        ({"name": " ", "name__etymology": "A poet"}, "no name"),
        ({"shop": "cannabis"}, "cannabis shop"),
        ({"cuisine": "coffee_shop;cannabis"}, "cannabis shop"),
        ({"cannabis__recreational": "yes"}, "cannabis shop"),
        ({"disused": "yes"}, "disused"),
        ({"amenity": None, "disused__amenity": "cafe", "cuisine": "coffee_shop"}, "disused"),
    ],
)
def test_unusable_element_is_skipped_with_its_reason(tags, expected_reason):
    assert parse_tags(**tags) == expected_reason


@pytest.mark.parametrize(
    "tags",
    [
        {"name": "Kaffa", "disused__amenity": "bank", "was__name": "Old Bank"},
        {"name": " Kaffa\x00\n"},
        {"name": None, "name__ar": "كافا", "name__en": "Kaffa"},
        {"name": None, "name__fi": "Kaffa"},
        {"name": None, "brand": "Kaffa"},
    ],
)
def test_name_comes_from_the_best_available_tag(tags):
    assert parse_tags(**tags).name == "Kaffa"


def test_search_text_has_names_in_other_languages():
    assert "starbucks" in parse_tags(name="スターバックス", name__en="Starbucks").search_text


@pytest.mark.parametrize(
    ("tags", "country_code", "expected_address"),
    [
        ({"addr__street": "Bulevardi", "addr__housenumber": "9"}, "FI", "Bulevardi 9"),
        ({"addr__street": "Drury Street", "addr__housenumber": "31"}, "IE", "31 Drury Street"),
        ({"addr__street": "Drury Street"}, "IE", "Drury Street"),
        ({"addr__housenumber": "31"}, "IE", ""),
        ({"addr__full": "安德街173號", "addr__street": "安德街"}, "TW", "安德街173號"),
        (
            {"addr__neighbourhood": "神南", "addr__block_number": "2", "addr__housenumber": "6"},
            "JP",
            "神南2-6",
        ),
    ],
)
def test_address_follows_the_countrys_format(tags, country_code, expected_address):
    record = parse_tags(**tags)

    assert format_address(record.street, record.house_number, country_code) == expected_address


@pytest.mark.parametrize(
    ("tags", "expected_website"),
    [
        ({"website": "www.example.com"}, "https://www.example.com"),
        ({"website": "http://example.com;http://example.org"}, "http://example.com"),
        ({"website": "-", "contact__website": "https://example.com"}, "https://example.com"),
        ({"website": "javascript:alert(1)"}, ""),
        ({"website": "hello@example.com"}, ""),
    ],
)
def test_website_is_an_http_url_or_empty(tags, expected_website):
    assert parse_tags(**tags).website == expected_website
