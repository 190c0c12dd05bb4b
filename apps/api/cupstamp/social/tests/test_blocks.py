from functools import partial
from uuid import uuid4

import pytest

from cupstamp.accounts.tests.factories import ProfileFactory
from cupstamp.social.models import Block, Follow
from cupstamp.social.tests.factories import BlockFactory, FollowFactory


def test_block_removes_both_follows(api_client, profile):
    other = FollowFactory(follower=profile).followee
    FollowFactory(follower=other, followee=profile)

    api_client.put(f"/blocks/{other.id}")

    assert Follow.objects.count() == 0


def test_block_is_idempotent(api_client):
    other = ProfileFactory()
    api_client.put(f"/blocks/{other.id}")

    response = api_client.put(f"/blocks/{other.id}")

    assert response.status_code == 204
    assert Block.objects.count() == 1


@pytest.mark.parametrize(
    ("own_role", "other_role"), [("blocker", "blocked"), ("blocked", "blocker")]
)
def test_block_prevents_following_in_both_directions(api_client, profile, own_role, other_role):
    other = ProfileFactory()
    BlockFactory(**{own_role: profile, other_role: other})

    assert api_client.put(f"/follows/{other.id}").status_code == 404


def test_blocked_member_can_block_back(api_client, profile):
    blocker = BlockFactory(blocked=profile).blocker

    api_client.put(f"/blocks/{blocker.id}")

    assert Block.objects.count() == 2


def test_member_cannot_block_themselves(api_client, profile):
    response = api_client.put(f"/blocks/{profile.id}")

    assert response.json()["fields"] == {"profileId": ["You can’t block yourself."]}


def test_unknown_member_cannot_be_blocked(api_client):
    assert api_client.put(f"/blocks/{uuid4()}").status_code == 404


def test_blocked_follower_gets_a_refetch_event(api_client, profile, published_events):
    follower = FollowFactory(followee=profile).follower

    api_client.put(f"/blocks/{follower.id}")

    assert (follower.id, "people") in published_events


def test_blocked_stranger_gets_no_event(api_client, profile, published_events):
    api_client.put(f"/blocks/{ProfileFactory().id}")

    assert {profile_id for profile_id, _ in published_events} == {profile.id}


def test_unblock_leaves_the_other_members_block(api_client, profile):
    other = BlockFactory(blocker=profile).blocked
    BlockFactory(blocker=other, blocked=profile)

    api_client.delete(f"/blocks/{other.id}")

    assert Block.objects.get().blocker == other


def test_blocked_list_does_not_reveal_who_blocked_the_member(api_client, profile):
    BlockFactory(blocker=profile, blocked__handle="blocked_by_me")
    BlockFactory(blocked=profile)

    response = api_client.get("/blocks")

    assert [row["handle"] for row in response.json()["results"]] == ["blocked_by_me"]


def test_no_follow_survives_a_concurrent_block(run_concurrently, create_client, profile):
    other = ProfileFactory()
    blocker_client = create_client(profile)
    follower_clients = [create_client(other) for _ in range(4)]

    run_concurrently(
        [
            partial(blocker_client.put, f"/blocks/{other.id}"),
            *(partial(client.put, f"/follows/{profile.id}") for client in follower_clients),
        ]
    )

    assert (Block.objects.count(), Follow.objects.count()) == (1, 0)
