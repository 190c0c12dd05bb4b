from uuid import UUID

from rest_framework.exceptions import NotFound

from cupstamp.accounts.models import Profile
from cupstamp.core.errors import DeletedError
from cupstamp.visits.changes.revisions import advance_revision
from cupstamp.visits.models import Tombstone


def create_tombstone(locked_profile: Profile, kind: Tombstone.Kind, object_id: UUID) -> Tombstone:
    return Tombstone.objects.create(
        profile=locked_profile,
        kind=kind,
        object_id=object_id,
        revision=advance_revision(locked_profile),
    )


def reject_deleted_id(profile_id: UUID, kind: Tombstone.Kind, object_id: UUID) -> None:
    """Raise a 410 if `profile_id` deleted `object_id`, and a 404 if another member did."""
    tombstone = Tombstone.objects.filter(kind=kind, object_id=object_id).first()
    if tombstone is not None:
        raise DeletedError if tombstone.profile_id == profile_id else NotFound
