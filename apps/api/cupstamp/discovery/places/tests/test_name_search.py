import pytest

from cupstamp.accounts.tests.factories import ProfileFactory
from cupstamp.cafes.tests.factories import CafeFactory
from cupstamp.discovery.places.name_filters import MAX_RARE_MATCH_COUNT
from cupstamp.discovery.places.tests.helpers import (
    create_cafe_north,
    create_cafes,
    fetch_all_pages,
    get_names,
    search_places,
)


@pytest.mark.parametrize(
    ("query", "name"),
    [
        ("bewleys", "Bewley's"),
        ("CAFE REG", "Café Regatta"),
        ("regatta café", "Café Regatta"),
        ("kofe", "Кофе Хауз"),
        ("珈琲", "猿田彦珈琲 本店"),
        ("木", "六本木珈琲"),
        ("bar no 9", "Cafe Bar No9"),
    ],
)
def test_name_matches_without_case_accents_or_word_order(api_client, query, name):
    CafeFactory(name=name)
    CafeFactory(name="Other")

    assert get_names(search_places(api_client, q=query)) == [name]


@pytest.mark.parametrize("query", ["%", "_", "☕"])
def test_query_without_letters_matches_nothing(api_client, query):
    CafeFactory()

    assert get_names(search_places(api_client, q=query)) == []


@pytest.mark.parametrize("names", [["Kaph A"], ["Kaph A", "Kaph B", "Kaph C"]])
def test_rare_and_common_names_are_listed_nearest_first(api_client, names):
    create_cafe_north(0, name="Other")
    for index, name in enumerate(names):
        create_cafe_north(100 * index, name=name)

    assert get_names(search_places(api_client, q="kaph")) == names


def test_short_word_matches_the_start_of_any_word(api_client):
    create_cafe_north(200, name="Apex Coffee")
    create_cafe_north(100, name="Coffee April")
    create_cafe_north(0, name="Other Coffee")

    assert get_names(search_places(api_client, q="coffee ap")) == ["Coffee April", "Apex Coffee"]


@pytest.mark.parametrize("cafe_count", [1, 3])
def test_short_word_does_not_match_inside_a_word(api_client, cafe_count):
    CafeFactory.create_batch(cafe_count, name="Kaph")

    assert get_names(search_places(api_client, q="ap")) == []


def test_short_word_does_not_match_private_or_closed_cafes(api_client):
    CafeFactory(name="Kaph", private_to=ProfileFactory())
    CafeFactory(name="Kaph", is_closed=True)

    assert get_names(search_places(api_client, q="ka")) == []


def test_matches_in_other_cities_follow_the_nearby_ones(api_client):
    create_cafe_north(900_000, name="Kaph Lapland")
    create_cafe_north(160_000, name="Kaph Tampere")
    create_cafe_north(500, name="Kaph Helsinki")

    names = get_names(search_places(api_client, q="kaph"))

    assert names == ["Kaph Helsinki", "Kaph Tampere", "Kaph Lapland"]


def test_matches_in_other_cities_fill_the_last_page(api_client):
    CafeFactory.create_batch(21, name="Kaph")
    create_cafe_north(160_000, name="Kaph Tampere")

    last_page = fetch_all_pages(api_client, q="kaph")[-1]

    assert get_names(last_page) == ["Kaph", "Kaph Tampere"]


@pytest.mark.parametrize(
    ("query", "name"), [("珈琲", "宮越屋珈琲店"), ("커피", "이디야커피점"), ("ka", "The Kaph")]
)
def test_two_characters_match_a_name_in_another_city(api_client, query, name):
    create_cafe_north(900_000, name=name)

    assert get_names(search_places(api_client, q=query)) == [name]


def test_same_transliteration_is_not_a_match(api_client):
    create_cafe_north(900_000, name="Jiabei")

    assert get_names(search_places(api_client, q="珈琲")) == []


def test_nearest_distant_branch_of_a_large_chain_comes_first(api_client):
    create_cafes(MAX_RARE_MATCH_COUNT + 1, name="Kaph", lat=68)
    create_cafe_north(160_000, name="Kaph Tampere")

    assert get_names(search_places(api_client, q="kaph"))[0] == "Kaph Tampere"


def test_private_and_closed_cafes_in_other_cities_do_not_match(api_client):
    create_cafe_north(900_000, name="Kaph", private_to=ProfileFactory())
    create_cafe_north(900_000, name="Kaph", is_closed=True)

    assert get_names(search_places(api_client, q="kaph")) == []


def test_short_word_narrows_the_matches_in_another_city(api_client):
    create_cafe_north(900_000, name="Shoe Lane Coffee")
    create_cafe_north(900_000, name="Penny Lane")

    assert get_names(search_places(api_client, q="lane co")) == ["Shoe Lane Coffee"]
