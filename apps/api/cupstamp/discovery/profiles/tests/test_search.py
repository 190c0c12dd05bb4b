from datetime import timedelta

import pytest

from cupstamp.accounts.tests.factories import ProfileFactory
from cupstamp.discovery.tests.helpers import list_all_ids
from cupstamp.social.tests.factories import BlockFactory, FollowFactory
from cupstamp.visits.tests.factories import VisitFactory


def list_handles(client, path, **query):
    return [row["handle"] for row in client.get(path, query).json()["results"]]


@pytest.mark.parametrize(
    ("display_name", "query"),
    [
        ("Inês Costa", "INES"),
        ("Ines Costa", "inês"),
        ("Inês Costa", "costa in"),
        ("Inês Costa", "@flat_white"),
        ("Łukasz", "lukasz"),
        ("新井 智", "新井"),
    ],
)
def test_search_ignores_case_accents_and_word_order(api_client, display_name, query):
    ProfileFactory(display_name=display_name, handle="flat_white")

    assert list_handles(api_client, "/profiles", q=query) == ["flat_white"]


def test_search_ranks_the_exact_handle_then_handle_prefixes_then_name_prefixes(api_client):
    ProfileFactory(display_name="Tamara", handle="a_contains")
    ProfileFactory(display_name="Mara Lindqvist", handle="b_prefix")
    ProfileFactory(display_name="Someone", handle="marathon")
    ProfileFactory(display_name="Someone", handle="mara")

    handles = list_handles(api_client, "/profiles", q="Mara")

    assert handles == ["mara", "marathon", "b_prefix", "a_contains"]


@pytest.mark.parametrize("handle_count", [19, 20, 21, 40])
def test_search_pages_continue_from_handle_prefixes_to_names(api_client, handle_count):
    profiles = [ProfileFactory(handle=f"mara{index:02}") for index in range(handle_count)]
    profiles += [ProfileFactory(display_name="Mara", handle=handle) for handle in ("abe", "zoe")]

    row_ids = list_all_ids(api_client, "/profiles?q=mara")

    assert row_ids == [str(profile.id) for profile in profiles]


def test_page_of_handle_prefixes_is_one_query_after_authentication(
    api_client, django_assert_num_queries
):
    for index in range(21):
        ProfileFactory(handle=f"mara{index}")

    with django_assert_num_queries(2):
        api_client.get("/profiles?q=mara")


@pytest.mark.parametrize(("display_name", "query"), [("李娜", "娜"), ("Mara92", "mara 92")])
def test_other_short_words_match_inside_a_word(api_client, display_name, query):
    ProfileFactory(display_name=display_name, handle="flat_white")

    assert list_handles(api_client, "/profiles", q=query) == ["flat_white"]


def test_two_letters_match_the_start_of_any_word(api_client):
    ProfileFactory(display_name="Zoe", handle="first_word")
    ProfileFactory(display_name="Emile Zola", handle="last_word")
    ProfileFactory(display_name="Enzo", handle="inside")

    assert list_handles(api_client, "/profiles", q="zo") == ["first_word", "last_word"]


@pytest.mark.parametrize("query", ["%", "_", "@"])
def test_search_for_punctuation_finds_nobody(api_client, query):
    assert list_handles(api_client, "/profiles", q=query) == []


def test_search_omits_blocked_and_suspended_members(api_client, profile):
    BlockFactory(blocker=profile, blocked__display_name="Barista")
    BlockFactory(blocked=profile, blocker__display_name="Barista")
    ProfileFactory(display_name="Barista", is_suspended=True)

    assert list_handles(api_client, "/profiles", q="barista") == []


def test_page_of_handle_prefixes_omits_blocked_and_suspended_members(api_client, profile):
    BlockFactory(blocker=profile, blocked__handle="mara_blocked")
    BlockFactory(blocked=profile, blocker__handle="mara_blocker")
    ProfileFactory(handle="mara_suspended", is_suspended=True)
    handles = [ProfileFactory(handle=f"mara_visible{index:02}").handle for index in range(21)]

    assert list_handles(api_client, "/profiles", q="mara") == handles[:20]


def test_suggestions_put_the_most_active_member_first(api_client):
    VisitFactory.create_batch(2, profile=ProfileFactory(handle="regular"))
    VisitFactory(profile__handle="occasional")

    assert list_handles(api_client, "/profiles/suggestions") == ["regular", "occasional"]


def test_suggestions_omit_the_viewer_and_members_related_to_them(create_client, profile, clock):
    VisitFactory(profile=profile)
    VisitFactory(profile=FollowFactory(follower=profile).followee)
    VisitFactory(profile=FollowFactory(follower=profile, is_pending=True).followee)
    VisitFactory(profile=BlockFactory(blocked=profile).blocker)

    clock.shift(timedelta(minutes=11))

    assert list_handles(create_client(profile), "/profiles/suggestions") == []


def test_suggestion_stays_listed_right_after_a_follow(api_client):
    api_client.put(f"/follows/{VisitFactory().profile_id}")

    rows = api_client.get("/profiles/suggestions").json()["results"]

    assert [row["followState"] for row in rows] == ["following"]


@pytest.mark.parametrize("visibility", ["followers", "private"])
def test_suggestions_reveal_no_restricted_visit(api_client, visibility):
    VisitFactory(visibility=visibility)

    assert list_handles(api_client, "/profiles/suggestions") == []
