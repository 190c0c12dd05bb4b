from uuid import uuid4

import pytest

from cupstamp.accounts.tests.factories import ProfileFactory
from cupstamp.social.tests.factories import BlockFactory, NotificationFactory
from cupstamp.visits.tests.factories import VisitFactory


@pytest.fixture
def actor_client(create_client):
    return create_client(ProfileFactory(handle="actor"))


def list_activity(client):
    return client.get("/activity").json()["results"]


def list_kinds(client):
    return [row["kind"] for row in list_activity(client)]


def get_unread_count(client):
    return client.get("/activity/unread").json()["unreadCount"]


def test_activity_lists_newest_first(api_client, actor_client, profile):
    visit = VisitFactory(profile=profile)
    actor_client.put(f"/follows/{profile.id}")
    actor_client.put(f"/visits/{visit.id}/like")
    actor_client.post(f"/visits/{visit.id}/comments", {"id": uuid4(), "text": "Lovely"})

    assert list_kinds(api_client) == ["comment", "like", "follow"]


def test_comment_notification_names_the_actor_cafe_and_text(api_client, actor_client, profile):
    visit = VisitFactory(profile=profile, cafe__name="Regatta")

    actor_client.post(f"/visits/{visit.id}/comments", {"id": uuid4(), "text": "Lovely"})

    [row] = list_activity(api_client)
    assert (row["actor"]["handle"], row["cafeName"], row["commentText"]) == (
        "actor",
        "Regatta",
        "Lovely",
    )


def test_like_notification_leads_to_the_visit(api_client, actor_client, profile):
    visit = VisitFactory(profile=profile)

    actor_client.put(f"/visits/{visit.id}/like")

    assert [row["visitId"] for row in list_activity(api_client)] == [str(visit.id)]


def test_own_like_makes_no_notification(api_client, profile):
    api_client.put(f"/visits/{VisitFactory(profile=profile).id}/like")

    assert list_activity(api_client) == []


def test_request_notifies_the_member_who_approves_followers(api_client, create_client):
    followee = ProfileFactory(approves_followers=True)

    api_client.put(f"/follows/{followee.id}")

    assert list_kinds(create_client(followee)) == ["follow_request"]


def test_approval_updates_the_activity_of_both_members(api_client, create_client, profile):
    followee = ProfileFactory(approves_followers=True)
    followee_client = create_client(followee)
    api_client.put(f"/follows/{followee.id}")

    followee_client.put(f"/followers/{profile.id}")

    assert list_kinds(followee_client) == ["follow"]
    assert list_kinds(api_client) == ["follow_approval"]


@pytest.mark.parametrize(
    "path_template", ["/follows/{visit.profile_id}", "/visits/{visit.id}/like"]
)
def test_undoing_an_action_removes_its_notification(
    api_client, actor_client, profile, path_template
):
    path = path_template.format(visit=VisitFactory(profile=profile))
    actor_client.put(path)

    actor_client.delete(path)

    assert list_activity(api_client) == []


def test_deleting_a_visit_removes_its_notifications(api_client, actor_client, profile):
    visit = VisitFactory(profile=profile)
    actor_client.post(f"/visits/{visit.id}/comments", {"id": uuid4(), "text": "Lovely"})

    api_client.delete(f"/visits/{visit.id}")

    assert list_activity(api_client) == []


def test_blocked_and_suspended_actors_are_neither_listed_nor_counted(api_client, profile):
    NotificationFactory(recipient=profile, actor=BlockFactory(blocker=profile).blocked)
    NotificationFactory(recipient=profile, actor=BlockFactory(blocked=profile).blocker)
    NotificationFactory(recipient=profile, actor__is_suspended=True)

    assert list_activity(api_client) == []
    assert get_unread_count(api_client) == 0


def test_reading_leaves_newer_notifications_unread(api_client, profile):
    _, last_seen, _ = NotificationFactory.create_batch(3, recipient=profile)

    api_client.post("/activity/read", {"latestId": last_seen.id})

    assert get_unread_count(api_client) == 1


def test_reading_leaves_other_members_notifications_unread(api_client, actor_client, profile):
    notification = NotificationFactory(recipient=profile)

    actor_client.post("/activity/read", {"latestId": notification.id})

    assert get_unread_count(api_client) == 1


def test_like_publishes_an_event_to_the_owner_alone(actor_client, profile, published_events):
    actor_client.put(f"/visits/{VisitFactory(profile=profile).id}/like")

    assert published_events == [(profile.id, "activity")]
