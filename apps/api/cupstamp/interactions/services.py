from uuid import UUID

from django.db import transaction
from rest_framework.exceptions import NotFound

from cupstamp.accounts.models import Profile
from cupstamp.core.errors import DeletedError
from cupstamp.interactions.models import Comment, CommentTombstone, Like
from cupstamp.realtime.events import publish_event
from cupstamp.social.models import Notification, NotificationKind
from cupstamp.visits.models import Visit
from cupstamp.visits.selectors import get_visible_visit


@transaction.atomic
def create_like(profile_id: UUID, visit_id: UUID) -> None:
    visit = _lock_visible_visit(profile_id, visit_id)
    like, is_created = Like.objects.get_or_create(visit=visit, profile_id=profile_id)
    if is_created:
        _notify_owner(
            visit, Notification(actor_id=profile_id, kind=NotificationKind.LIKE, like=like)
        )


def delete_like(profile_id: UUID, visit_id: UUID) -> None:
    likes = Like.objects.filter(visit_id=visit_id, profile_id=profile_id)
    like = likes.select_related("visit").first()
    if like is not None:
        like.delete()
        publish_event(like.visit.profile_id, "activity")


@transaction.atomic
def create_comment(
    *, profile_id: UUID, visit_id: UUID, comment_id: UUID, text: str
) -> tuple[Comment, bool]:
    """Return the comment and whether it was created."""
    visit = _lock_visible_visit(profile_id, visit_id)
    if CommentTombstone.objects.filter(profile_id=profile_id, comment_id=comment_id).exists():
        raise DeletedError("This comment was deleted.")
    comment, is_created = Comment.objects.get_or_create(
        id=comment_id, defaults={"visit": visit, "profile_id": profile_id, "text": text}
    )
    if comment.profile_id != profile_id or comment.visit_id != visit_id:
        raise NotFound
    if is_created:
        _notify_owner(
            visit, Notification(actor_id=profile_id, kind=NotificationKind.COMMENT, comment=comment)
        )
    return comment, is_created


@transaction.atomic
def delete_comment(profile_id: UUID, comment_id: UUID) -> None:
    """Only the comment's author and the visit's owner may delete it."""
    comment = Comment.objects.filter(id=comment_id).select_related("visit").first()
    if comment is None:
        # The request that creates the comment may still be in transit.
        CommentTombstone.objects.get_or_create(profile_id=profile_id, comment_id=comment_id)
        return
    if profile_id not in (comment.profile_id, comment.visit.profile_id):
        raise NotFound
    CommentTombstone.objects.get_or_create(profile_id=comment.profile_id, comment_id=comment_id)
    comment.delete()
    publish_event(comment.visit.profile_id, "activity")


@transaction.atomic
def hide_comment(comment: Comment) -> None:
    Comment.objects.filter(id=comment.id).update(hidden=True)
    Notification.objects.filter(comment=comment).delete()
    publish_event(comment.visit.profile_id, "activity")


def _lock_visible_visit(viewer_id: UUID, visit_id: UUID) -> Visit:
    """Lock the visit's owner, as edits, deletions and blocks do, and then check visibility."""
    Profile.objects.filter(visits=visit_id).select_for_update(no_key=True, of=["self"]).first()
    return get_visible_visit(viewer_id, visit_id)


def _notify_owner(visit: Visit, notification: Notification) -> None:
    if notification.actor_id == visit.profile_id:
        return
    notification.recipient_id = visit.profile_id
    notification.save()
    publish_event(visit.profile_id, "activity")
