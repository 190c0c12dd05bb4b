from uuid import UUID

from django.db.models import Exists, OuterRef, Q, QuerySet

from cupstamp.core.expressions import SubqueryCount
from cupstamp.core.querysets import build_once_per_viewer
from cupstamp.interactions.models import Comment, Like
from cupstamp.social.models import Block
from cupstamp.social.selectors import build_visible_profile_condition
from cupstamp.visits.models import Visit, VisitQuerySet
from cupstamp.visits.selectors import get_visible_visit


def list_visible_comments(viewer_id: UUID) -> QuerySet[Comment]:
    return _filter_comments(viewer_id).filter(visit__in=Visit.objects.visible_to(viewer_id))


def list_visit_comments(viewer_id: UUID, visit_id: UUID) -> QuerySet[Comment]:
    visit = get_visible_visit(viewer_id, visit_id)
    return _filter_comments(viewer_id).filter(visit=visit).select_related("profile")


@build_once_per_viewer
def select_visits_with_interactions(viewer_id: UUID) -> VisitQuerySet:
    """Load what `InteractionsSerializer` reads. Rows and counts cover what `viewer_id` may see."""
    likes = Like.objects.filter(visit=OuterRef("id"))
    visible_likes = likes.filter(build_visible_profile_condition(viewer_id, "profile"))
    visible_comments = _filter_comments(viewer_id).filter(visit=OuterRef("id"))
    return Visit.objects.visible_to(viewer_id).annotate(
        like_count=SubqueryCount(visible_likes.values("id")),
        comment_count=SubqueryCount(visible_comments.values("id")),
        is_liked=Exists(likes.filter(profile_id=viewer_id)),
    )


def _filter_comments(viewer_id: UUID) -> QuerySet[Comment]:
    """Keep the comments that `viewer_id` may see, provided that they may see the visit."""
    # The visit's owner can neither see nor delete such a comment, so nobody sees it.
    is_blocked_by_owner = Q(blocker=OuterRef("visit__profile_id"), blocked=OuterRef("profile_id"))
    is_blocking_owner = Q(blocker=OuterRef("profile_id"), blocked=OuterRef("visit__profile_id"))
    return Comment.objects.filter(
        Q(hidden=False) | Q(profile_id=viewer_id),
        build_visible_profile_condition(viewer_id, "profile"),
        ~Exists(Block.objects.filter(is_blocked_by_owner | is_blocking_owner)),
    )
