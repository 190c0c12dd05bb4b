from uuid import UUID

from cupstamp.realtime.events import publish_event
from cupstamp.social.models import Notification


def mark_notifications_read(recipient_id: UUID, latest_id: int) -> None:
    """Notifications newer than `latest_id` stay unread, since the member has not seen them."""
    notifications = Notification.objects.filter(
        recipient_id=recipient_id, is_read=False, id__lte=latest_id
    )
    if notifications.update(is_read=True):
        publish_event(recipient_id, "activity")
