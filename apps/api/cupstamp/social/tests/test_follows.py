from uuid import uuid4

import pytest

from cupstamp.accounts.tests.factories import ProfileFactory
from cupstamp.social.models import Follow, Notification
from cupstamp.social.tests.factories import FollowFactory


def get_follow_state(client, profile):
    return client.get(f"/profiles/{profile.id}").json()["followState"]


@pytest.mark.parametrize(
    ("approves_followers", "expected_state"), [(False, "following"), (True, "requested")]
)
def test_follow_waits_only_if_the_member_approves_followers(
    api_client, approves_followers, expected_state
):
    followee = ProfileFactory(approves_followers=approves_followers)

    api_client.put(f"/follows/{followee.id}")

    assert get_follow_state(api_client, followee) == expected_state


def test_follow_is_idempotent(api_client):
    followee = ProfileFactory()
    api_client.put(f"/follows/{followee.id}")

    response = api_client.put(f"/follows/{followee.id}")

    assert response.status_code == 204
    assert (Follow.objects.count(), Notification.objects.count()) == (1, 1)


def test_repeated_follow_keeps_its_approval(api_client, profile):
    followee = FollowFactory(follower=profile, followee__approves_followers=True).followee

    api_client.put(f"/follows/{followee.id}")

    assert get_follow_state(api_client, followee) == "following"


@pytest.mark.parametrize(
    ("approves_followers", "expected_state"), [(False, "following"), (True, "requested")]
)
def test_repeated_request_waits_only_if_the_member_still_approves_followers(
    api_client, profile, approves_followers, expected_state
):
    followee = ProfileFactory(approves_followers=approves_followers)
    FollowFactory(follower=profile, followee=followee, is_pending=True)

    api_client.put(f"/follows/{followee.id}")

    assert get_follow_state(api_client, followee) == expected_state


def test_member_cannot_follow_themselves(api_client, profile):
    response = api_client.put(f"/follows/{profile.id}")

    assert response.json()["fields"] == {"profileId": ["You can’t follow yourself."]}


@pytest.mark.parametrize("traits", [{"is_suspended": True}, {"is_new": True}])
def test_suspended_or_new_member_cannot_be_followed(api_client, traits):
    response = api_client.put(f"/follows/{ProfileFactory(**traits).id}")

    assert response.status_code == 404


@pytest.mark.parametrize("is_pending", [False, True])
def test_follower_can_end_a_follow_or_request(api_client, profile, is_pending):
    followee = FollowFactory(follower=profile, is_pending=is_pending).followee

    api_client.delete(f"/follows/{followee.id}")

    assert get_follow_state(api_client, followee) == "none"


@pytest.mark.parametrize("is_pending", [False, True])
def test_followee_can_end_a_follow_or_request(api_client, create_client, profile, is_pending):
    follower = FollowFactory(followee=profile, is_pending=is_pending).follower

    api_client.delete(f"/followers/{follower.id}")

    assert get_follow_state(create_client(follower), profile) == "none"


def test_removing_a_follower_keeps_the_opposite_follow(api_client, profile):
    follower = FollowFactory(followee=profile).follower
    FollowFactory(follower=profile, followee=follower)

    api_client.delete(f"/followers/{follower.id}")

    assert get_follow_state(api_client, follower) == "following"


@pytest.mark.parametrize("resource", ["follows", "followers", "blocks"])
def test_deleting_a_missing_relation_succeeds(api_client, resource):
    assert api_client.delete(f"/{resource}/{uuid4()}").status_code == 204


def test_approval_turns_a_request_into_a_follow(api_client, create_client, profile):
    follower = FollowFactory(followee=profile, is_pending=True).follower

    api_client.put(f"/followers/{follower.id}")

    assert get_follow_state(create_client(follower), profile) == "following"


def test_approval_sent_twice_notifies_once(api_client, profile):
    follower = FollowFactory(followee=profile, is_pending=True).follower
    api_client.put(f"/followers/{follower.id}")

    response = api_client.put(f"/followers/{follower.id}")

    assert response.status_code == 204
    assert follower.notifications.count() == 1


def test_approval_without_a_request_creates_no_follow(api_client):
    api_client.put(f"/followers/{ProfileFactory().id}")

    assert Follow.objects.count() == 0


def test_member_cannot_approve_their_own_request(api_client, profile):
    followee = FollowFactory(follower=profile, is_pending=True).followee

    api_client.put(f"/followers/{followee.id}")

    assert get_follow_state(api_client, followee) == "requested"


def test_request_list_holds_only_pending_requests_to_the_member(api_client, profile):
    FollowFactory(followee=profile, is_pending=True, follower__handle="waiting")
    approved_follower = FollowFactory(followee=profile).follower
    FollowFactory(follower=approved_follower, is_pending=True)

    response = api_client.get("/follow-requests")

    assert [row["handle"] for row in response.json()["results"]] == ["waiting"]
