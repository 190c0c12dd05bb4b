from cupstamp.interactions.tests.factories import LikeFactory
from cupstamp.social.tests.factories import BlockFactory
from cupstamp.visits.tests.factories import VisitFactory


def get_interactions(client, visit):
    return client.get(f"/visits/{visit.id}/interactions").json()


def test_like_is_counted_and_marked(api_client):
    visit = LikeFactory().visit

    api_client.put(f"/visits/{visit.id}/like")

    assert get_interactions(api_client, visit) == {
        "likeCount": 2,
        "commentCount": 0,
        "isLiked": True,
    }


def test_like_is_idempotent(api_client):
    visit = VisitFactory()
    api_client.put(f"/visits/{visit.id}/like")

    response = api_client.put(f"/visits/{visit.id}/like")

    assert response.status_code == 204
    assert (visit.likes.count(), visit.profile.notifications.count()) == (1, 1)


def test_unlike_removes_only_the_members_like(api_client, profile):
    visit = LikeFactory().visit
    LikeFactory(visit=visit, profile=profile)

    api_client.delete(f"/visits/{visit.id}/like")

    assert get_interactions(api_client, visit) == {
        "likeCount": 1,
        "commentCount": 0,
        "isLiked": False,
    }


def test_unlike_sent_twice_succeeds(api_client, profile):
    visit = LikeFactory(profile=profile).visit
    api_client.delete(f"/visits/{visit.id}/like")

    assert api_client.delete(f"/visits/{visit.id}/like").status_code == 204


def test_like_count_omits_blocked_and_suspended_members(api_client, profile):
    visit = LikeFactory().visit
    LikeFactory(visit=visit, profile=BlockFactory(blocker=profile).blocked)
    LikeFactory(visit=visit, profile=BlockFactory(blocked=profile).blocker)
    LikeFactory(visit=visit, profile__is_suspended=True)

    assert get_interactions(api_client, visit)["likeCount"] == 1
