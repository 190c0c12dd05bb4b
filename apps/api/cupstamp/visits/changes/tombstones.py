from uuid import UUID

from rest_framework.exceptions import NotFound

from cupstamp.core.errors import DeletedError
from cupstamp.visits.models import Tombstone


def reject_deleted_id(profile_id: UUID, kind: Tombstone.Kind, object_id: UUID) -> None:
    """Raise a 410 if `profile_id` deleted `object_id`, and a 404 if another member did."""
    tombstone = Tombstone.objects.filter(kind=kind, object_id=object_id).first()
    if tombstone is not None:
        raise DeletedError if tombstone.profile_id == profile_id else NotFound
