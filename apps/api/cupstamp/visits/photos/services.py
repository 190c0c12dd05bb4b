from typing import IO
from uuid import UUID

from django.db import transaction
from rest_framework.exceptions import NotFound, ValidationError

from cupstamp.core.errors import ConflictError, DeletedError
from cupstamp.visits.changes.revisions import advance_revision
from cupstamp.visits.changes.tombstones import create_tombstone, reject_deleted_id
from cupstamp.visits.locks import lock_profile
from cupstamp.visits.models import Photo, Tombstone, Visit
from cupstamp.visits.photos.encoding import InvalidPhotoError, encode_photo
from cupstamp.visits.photos.storage import (
    delete_files_on_commit,
    delete_unreferenced_files,
    save_photo_files,
)
from cupstamp.visits.selectors import get_own_visit

MAX_PHOTO_COUNT = 4


class PhotoLimitError(ConflictError):
    default_code = "photo_limit"
    default_detail = f"A visit can have up to {MAX_PHOTO_COUNT} photos."


def add_photo(
    profile_id: UUID, visit_id: UUID, photo_id: UUID, upload: IO[bytes]
) -> tuple[Photo, bool]:
    """Return the photo and whether it was created. A stored `photo_id` changes nothing."""
    try:
        encoded = encode_photo(upload)
    except InvalidPhotoError as error:
        raise ValidationError({"file": str(error)}) from error

    photo = Photo(id=photo_id, visit_id=visit_id, width=encoded.width, height=encoded.height)
    # The files are written first, so that no committed row ever lacks them.
    try:
        save_photo_files(photo.storage_key, encoded)
        return _insert_photo(profile_id, photo)
    finally:
        delete_unreferenced_files([photo.storage_key])


@transaction.atomic
def delete_photo(profile_id: UUID, visit_id: UUID, photo_id: UUID) -> None:
    """An unused `photo_id` gets a tombstone too, because its upload may still be in transit."""
    profile = lock_profile(profile_id)
    try:
        _find_own_photo(profile_id, visit_id, photo_id)
    except DeletedError:
        return
    tombstone = create_tombstone(profile, Tombstone.Kind.PHOTO, photo_id)
    Visit.objects.filter(id=visit_id).update(revision=tombstone.revision)
    photos = Photo.objects.filter(visit_id=visit_id, id=photo_id)
    delete_files_on_commit(photos)
    photos.delete()


@transaction.atomic
def hide_photo(photo: Photo) -> None:
    """Hide the photo from other members. Its owner keeps it."""
    profile = lock_profile(photo.visit.profile_id)
    Visit.objects.filter(id=photo.visit_id).update(revision=advance_revision(profile))
    Photo.objects.filter(id=photo.id).update(hidden=True)


@transaction.atomic
def _insert_photo(profile_id: UUID, photo: Photo) -> tuple[Photo, bool]:
    profile = lock_profile(profile_id)
    stored_photo = _find_own_photo(profile_id, photo.visit_id, photo.id)
    if stored_photo is not None:
        return stored_photo, False
    if Photo.objects.filter(visit_id=photo.visit_id).count() >= MAX_PHOTO_COUNT:
        raise PhotoLimitError
    Visit.objects.filter(id=photo.visit_id).update(revision=advance_revision(profile))
    photo.save()
    return photo, True


def _find_own_photo(profile_id: UUID, visit_id: UUID, photo_id: UUID) -> Photo | None:
    """Return None for an unused id. Raise a 410 if the visit or the photo was deleted."""
    visit = get_own_visit(profile_id, visit_id)
    photo = Photo.objects.filter(id=photo_id).first()
    if photo is None:
        reject_deleted_id(profile_id, Tombstone.Kind.PHOTO, photo_id)
    elif photo.visit_id != visit.id:
        raise NotFound
    return photo
