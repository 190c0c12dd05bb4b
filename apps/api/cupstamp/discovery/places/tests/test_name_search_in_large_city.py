"""In a city that fills the sample of names, the query depends on how common each word is."""

import pytest

from cupstamp.accounts.tests.factories import ProfileFactory
from cupstamp.cafes.tests.factories import CafeFactory
from cupstamp.discovery.places.name_filters import MAX_RARE_MATCH_COUNT, NAME_SAMPLE_SIZE
from cupstamp.discovery.places.tests.helpers import (
    create_cafe_north,
    create_cafes,
    fetch_all_pages,
    get_names,
    search_places,
)


@pytest.fixture(autouse=True)
def large_city(db):
    create_cafes(NAME_SAMPLE_SIZE, name="Other Coffee")


@pytest.mark.parametrize(
    ("query", "name"),
    [
        ("kaph", "Kaph"),
        ("coffee ap", "Apex Coffee"),
        ("coffee ap", "Coffee April"),
        ("珈琲", "猿田彦珈琲 本店"),
        ("木", "六本木珈琲"),
        ("bar no 9", "Cafe Bar No9"),
    ],
)
def test_rare_name_is_found(api_client, query, name):
    CafeFactory(name=name)

    assert get_names(search_places(api_client, q=query)) == [name]


def test_name_needs_the_common_word_as_well_as_the_rarest(api_client):
    create_cafes(MAX_RARE_MATCH_COUNT + 1, name="Kaph Coffee Lapland", lat=68)
    create_cafe_north(0, name="Kaph Tea")
    create_cafe_north(100, name="Kaph Coffee")

    names = get_names(search_places(api_client, q="coffee kaph"))

    assert names[:2] == ["Kaph Coffee", "Kaph Coffee Lapland"]


def test_rare_name_does_not_match_private_or_closed_cafes(api_client):
    CafeFactory(name="Kaph", private_to=ProfileFactory())
    CafeFactory(name="Kaph", is_closed=True)

    assert get_names(search_places(api_client, q="kaph")) == []


def test_pages_of_a_rare_name_end_with_other_cities(api_client):
    create_cafes(21, name="Kaph")
    create_cafe_north(160_000, name="Kaph Tampere")

    pages = fetch_all_pages(api_client, q="kaph")

    assert [get_names(page) for page in pages] == [["Kaph"] * 20, ["Kaph", "Kaph Tampere"]]
