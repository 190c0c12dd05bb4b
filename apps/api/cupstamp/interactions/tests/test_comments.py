from uuid import uuid4

import pytest

from cupstamp.interactions.models import Comment
from cupstamp.interactions.tests.factories import CommentFactory
from cupstamp.social.tests.factories import BlockFactory
from cupstamp.visits.tests.factories import VisitFactory


def post_comment(client, visit, *, comment_id=None, text="Lovely"):
    return client.post(f"/visits/{visit.id}/comments", {"id": comment_id or uuid4(), "text": text})


def list_comments(client, visit):
    return client.get(f"/visits/{visit.id}/comments").json()["results"]


def test_comments_are_listed_oldest_first(api_client):
    visit = CommentFactory(text="First").visit

    post_comment(api_client, visit, text="Second")

    assert [row["text"] for row in list_comments(api_client, visit)] == ["First", "Second"]


def test_comment_may_have_300_characters(api_client):
    assert post_comment(api_client, VisitFactory(), text="🥐" * 300).status_code == 201


@pytest.mark.parametrize("text", ["", " \n", "a" * 301, "null\x00byte", None])
def test_invalid_text_is_rejected(api_client, text):
    response = post_comment(api_client, VisitFactory(), text=text)

    assert response.status_code == 400
    assert list(response.json()["fields"]) == ["text"]


def test_comment_is_idempotent(api_client):
    visit = VisitFactory()
    comment_id = uuid4()
    post_comment(api_client, visit, comment_id=comment_id)

    response = post_comment(api_client, visit, comment_id=comment_id)

    assert response.status_code == 200
    assert (visit.comments.count(), visit.profile.notifications.count()) == (1, 1)


def test_id_of_another_members_comment_is_not_found(api_client):
    comment = CommentFactory()

    assert post_comment(api_client, comment.visit, comment_id=comment.id).status_code == 404


def test_comment_deleted_by_the_visits_owner_stays_deleted(api_client, create_client, profile):
    comment = CommentFactory(profile=profile)
    create_client(comment.visit.profile).delete(f"/comments/{comment.id}")

    assert post_comment(api_client, comment.visit, comment_id=comment.id).status_code == 410


def test_deletion_that_arrives_before_the_comment_wins(api_client):
    comment_id = uuid4()
    api_client.delete(f"/comments/{comment_id}")

    assert post_comment(api_client, VisitFactory(), comment_id=comment_id).status_code == 410


@pytest.mark.parametrize("own_field", ["profile", "visit__profile"])
def test_author_or_visit_owner_can_delete_a_comment(api_client, profile, own_field):
    comment = CommentFactory(**{own_field: profile})

    api_client.delete(f"/comments/{comment.id}")

    assert Comment.objects.count() == 0


def test_other_member_cannot_delete_a_comment(api_client):
    response = api_client.delete(f"/comments/{CommentFactory().id}")

    assert response.status_code == 404
    assert Comment.objects.count() == 1


def test_deletion_sent_twice_succeeds(api_client, profile):
    comment = CommentFactory(profile=profile)
    api_client.delete(f"/comments/{comment.id}")

    assert api_client.delete(f"/comments/{comment.id}").status_code == 204


def test_invisible_comments_are_neither_listed_nor_counted(api_client, profile):
    visit = CommentFactory(text="Visible").visit
    CommentFactory(visit=visit, hidden=True)
    CommentFactory(visit=visit, profile__is_suspended=True)
    CommentFactory(visit=visit, profile=BlockFactory(blocker=profile).blocked)
    CommentFactory(visit=visit, profile=BlockFactory(blocked=profile).blocker)

    assert [row["text"] for row in list_comments(api_client, visit)] == ["Visible"]
    assert api_client.get(f"/visits/{visit.id}/interactions").json()["commentCount"] == 1


@pytest.mark.parametrize(
    ("owner_role", "author_role"), [("blocker", "blocked"), ("blocked", "blocker")]
)
def test_block_between_owner_and_author_hides_the_comment_from_others(
    api_client, owner_role, author_role
):
    comment = CommentFactory()
    BlockFactory(**{owner_role: comment.visit.profile, author_role: comment.profile})

    assert list_comments(api_client, comment.visit) == []


def test_hidden_comment_stays_with_its_author(api_client, profile):
    comment = CommentFactory(profile=profile, hidden=True)

    assert [row["hidden"] for row in list_comments(api_client, comment.visit)] == [True]
