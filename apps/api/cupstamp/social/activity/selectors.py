from uuid import UUID

from django.db.models import F, QuerySet
from django.db.models.functions import Coalesce

from cupstamp.social.models import Notification
from cupstamp.social.selectors import build_visible_profile_condition


def list_notifications(recipient_id: UUID) -> QuerySet[Notification]:
    """Load all that `NotificationSerializer` reads in the same query."""
    return (
        _filter_visible_notifications(recipient_id)
        .select_related("actor")
        .annotate(
            visit_id=Coalesce("like__visit_id", "comment__visit_id"),
            cafe_name=Coalesce("like__visit__cafe__name", "comment__visit__cafe__name"),
            comment_text=F("comment__text"),
        )
    )


def count_unread_notifications(recipient_id: UUID) -> int:
    return _filter_visible_notifications(recipient_id).filter(is_read=False).count()


def _filter_visible_notifications(recipient_id: UUID) -> QuerySet[Notification]:
    is_actor_visible = build_visible_profile_condition(recipient_id, "actor")
    return Notification.objects.filter(is_actor_visible, recipient_id=recipient_id)
