import pytest

from cupstamp.social.tests.factories import FollowFactory
from cupstamp.visits.tests.factories import VisitFactory
from cupstamp.visits.tests.helpers import post_visit


@pytest.fixture
def follower(profile):
    return FollowFactory(followee=profile).follower


@pytest.mark.parametrize("visibility", ["public", "followers"])
def test_shared_visit_notifies_own_devices_and_approved_followers(
    api_client, profile, follower, cafe, published_events, visibility
):
    FollowFactory(followee=profile, is_pending=True)

    post_visit(api_client, cafe, visibility=visibility)

    assert published_events == [(profile.id, "changes"), (follower.id, "feed")]


def test_private_visit_notifies_own_devices_only(
    api_client, profile, follower, cafe, published_events
):
    post_visit(api_client, cafe, visibility="private")

    assert published_events == [(profile.id, "changes")]


@pytest.mark.parametrize(("hidden", "is_notified"), [(False, True), (True, False)])
def test_sharing_a_private_visit_notifies_followers_unless_it_is_hidden(
    api_client, profile, follower, published_events, hidden, is_notified
):
    visit = VisitFactory(profile=profile, visibility="private", hidden=hidden)

    api_client.patch(f"/visits/{visit.id}", {"visibility": "public"})

    assert ((follower.id, "feed") in published_events) == is_notified


def test_rejected_visit_notifies_nobody(api_client, follower, cafe, visit, published_events):
    post_visit(api_client, cafe)

    assert published_events == []
