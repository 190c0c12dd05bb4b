from datetime import timedelta
from uuid import UUID

from celery import shared_task
from django.utils import timezone

from cupstamp.realtime.events import broadcast_event
from cupstamp.social.selectors import get_follower_ids
from cupstamp.visits.corrections import propagate_moved_cafes
from cupstamp.visits.models import Visit
from cupstamp.visits.photos.storage import delete_unreferenced_files, find_orphaned_keys

# Far longer than an upload takes between writing its files and committing its row.
MIN_ORPHAN_AGE = timedelta(hours=1)


@shared_task
def notify_followers(profile_id: UUID, visit_id: UUID) -> None:
    follower_ids = list(get_follower_ids(profile_id))
    # A block removes the follow, so all approved followers have the same access.
    if follower_ids and Visit.objects.visible_to(follower_ids[0]).filter(id=visit_id).exists():
        broadcast_event(follower_ids, "feed")


@shared_task
def delete_orphaned_photo_files() -> None:
    """Delete the files that a crash or a storage failure left without a Photo row."""
    delete_unreferenced_files(list(find_orphaned_keys(timezone.now() - MIN_ORPHAN_AGE)))


@shared_task
def refresh_cafe_copies() -> None:
    propagate_moved_cafes()
