from uuid import UUID

import factory
import pytest

from cupstamp.accounts.tests.factories import ProfileFactory
from cupstamp.cafes.models import build_cafe_search_text
from cupstamp.cafes.tests.factories import CafeFactory
from cupstamp.discovery.places.search import SAMPLE_END_ID
from cupstamp.discovery.places.tests.helpers import create_cafes, get_names

SAMPLED_IDS = [UUID(int=index) for index in range(400)]
UNSAMPLED_IDS = [UUID(int=SAMPLE_END_ID.int + index) for index in range(400)]


def search_without_position(client, query):
    return client.get("/places/search", {"q": query}).json()


def create_cafes_with_ids(cafe_ids, **fields):
    create_cafes(len(cafe_ids), id=factory.Iterator(cafe_ids), **fields)


def test_shortest_name_is_listed_first_with_no_distance(api_client):
    CafeFactory(name="A Kaph of Coffee")
    CafeFactory(name="The Kaph")

    rows = search_without_position(api_client, "kaph")["results"]

    assert [(row["name"], row["distanceMeters"]) for row in rows] == [
        ("The Kaph", None),
        ("A Kaph of Coffee", None),
    ]


def test_name_that_starts_with_the_query_precedes_a_shorter_translated_one(api_client):
    CafeFactory(name="半路", search_text=build_cafe_search_text("半路", "Halfway Coffee"))
    CafeFactory(name="Coffee Angel")

    assert get_names(search_without_position(api_client, "coffee")) == ["Coffee Angel", "半路"]


@pytest.mark.parametrize("query", ["kaph", "%"])
def test_only_visible_matches_are_listed(api_client, query):
    create_cafes_with_ids(SAMPLED_IDS[:20], name="Kaph", private_to=ProfileFactory())
    CafeFactory(name="Other")

    assert get_names(search_without_position(api_client, query)) == []


@pytest.mark.parametrize(("query", "name"), [("cafe", "Café"), ("кофе", "Кофе")])
def test_exact_name_is_first_for_a_very_common_word(api_client, query, name):
    create_cafes_with_ids(SAMPLED_IDS, name=f"{name} 24")
    CafeFactory(id=UNSAMPLED_IDS[0], name=name)

    assert get_names(search_without_position(api_client, query))[0] == name


def test_exact_name_precedes_a_shorter_name_that_matches_by_its_translation(api_client):
    CafeFactory(name="星巴克", search_text=build_cafe_search_text("星巴克", "Starbucks"))
    CafeFactory(name="Starbucks")

    assert get_names(search_without_position(api_client, "starbucks")) == ["Starbucks", "星巴克"]


def test_every_match_is_ranked_if_the_sample_does_not_fill_the_page(api_client):
    create_cafes_with_ids(SAMPLED_IDS[:19] + UNSAMPLED_IDS[:-1], name="The Kaph Espresso Bar")
    CafeFactory(id=UNSAMPLED_IDS[-1], name="The Kaph")

    assert get_names(search_without_position(api_client, "kaph"))[0] == "The Kaph"


@pytest.mark.parametrize("cafe_ids", [SAMPLED_IDS, UNSAMPLED_IDS])
def test_results_do_not_depend_on_the_order_of_insertion(api_client, cafe_ids):
    create_cafes_with_ids(cafe_ids[::-1], name="The Kaph")

    rows = search_without_position(api_client, "kaph")["results"]

    assert [UUID(row["id"]) for row in rows] == cafe_ids[:20]
