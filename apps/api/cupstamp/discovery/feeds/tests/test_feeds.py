import re

import pytest

from cupstamp.discovery.tests.helpers import list_all_ids
from cupstamp.interactions.tests.factories import CommentFactory, LikeFactory
from cupstamp.social.tests.factories import FollowFactory
from cupstamp.visits.tests.factories import PhotoFactory, VisitFactory

FEED_PATHS = ["/feeds/following", "/feeds/community"]


@pytest.fixture
def followee(profile):
    return FollowFactory(follower=profile).followee


def test_following_holds_only_the_visits_of_followees(api_client, profile, followee):
    visit = VisitFactory(profile=followee)
    VisitFactory(profile=profile)
    VisitFactory(profile=FollowFactory(followee=profile).follower)

    assert list_all_ids(api_client, "/feeds/following") == [str(visit.id)]


@pytest.mark.parametrize("path", FEED_PATHS)
def test_last_logged_visit_comes_first_whatever_its_date(api_client, followee, path):
    first = VisitFactory(profile=followee, visited_on="2026-06-01")
    second = VisitFactory(profile=followee, visited_on="2025-06-01")

    assert list_all_ids(api_client, path) == [str(second.id), str(first.id)]


@pytest.mark.parametrize("path", FEED_PATHS)
def test_suspended_members_visits_leave_the_feed(api_client, profile, path):
    VisitFactory(profile=FollowFactory(follower=profile, followee__is_suspended=True).followee)

    assert list_all_ids(api_client, path) == []


@pytest.mark.parametrize("path", FEED_PATHS)
def test_row_counts_likes_and_comments(api_client, profile, followee, path):
    visit = VisitFactory(profile=followee)
    LikeFactory(visit=visit, profile=profile)
    LikeFactory(visit=visit)
    CommentFactory.create_batch(3, visit=visit)

    [row] = api_client.get(path).json()["results"]

    assert (row["likeCount"], row["commentCount"], row["isLiked"]) == (2, 3, True)


@pytest.mark.parametrize("path", FEED_PATHS)
def test_row_has_no_time_of_day_and_no_email_address(api_client, followee, path):
    PhotoFactory(visit__profile=followee)

    [row] = api_client.get(path).json()["results"]

    assert re.findall(r"\d\d:\d\d|@", str(row)) == []


@pytest.mark.parametrize(
    "author_indexes",
    [
        pytest.param([*range(25), *range(25)], id="more followees than a page"),
        pytest.param([*range(25), *[0] * 25], id="one followee fills a page"),
        pytest.param([*[0] * 25, *range(25)], id="one followee has older visits"),
        pytest.param([*range(21)], id="one row more than a page"),
    ],
)
def test_following_pages_through_every_visit_in_order(api_client, profile, author_indexes):
    follows = FollowFactory.create_batch(25, follower=profile)
    visits = [VisitFactory(profile=follows[index].followee) for index in author_indexes]

    visit_ids = list_all_ids(api_client, "/feeds/following")

    assert visit_ids == [str(visit.id) for visit in reversed(visits)]


def test_newer_private_visits_displace_no_followee_from_the_page(api_client, profile, followee):
    visit = VisitFactory(profile=followee)
    for follow in FollowFactory.create_batch(22, follower=profile):
        VisitFactory(profile=follow.followee, visibility="private")

    assert list_all_ids(api_client, "/feeds/following") == [str(visit.id)]


@pytest.mark.parametrize("path", FEED_PATHS)
def test_invalid_cursor_is_rejected(api_client, path):
    response = api_client.get(path, {"cursor": "garbage"})

    assert response.json()["fields"] == {"cursor": ["This cursor is not valid."]}
