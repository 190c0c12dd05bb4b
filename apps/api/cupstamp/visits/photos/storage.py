"""Photo files, stored as photos/<first two characters of the key>/<key>.<size>.jpg."""

from collections.abc import Collection, Iterator
from datetime import datetime
from typing import Literal
from uuid import UUID

from django.core.files.base import ContentFile
from django.core.files.storage import default_storage
from django.db import transaction
from django.db.models import QuerySet

from cupstamp.visits.models import Photo
from cupstamp.visits.photos.encoding import EncodedPhoto

PHOTO_DIRECTORY = "photos"

PhotoSize = Literal["full", "thumbnail"]


def get_photo_path(storage_key: UUID, size: PhotoSize) -> str:
    return f"{PHOTO_DIRECTORY}/{storage_key.hex[:2]}/{storage_key}.{size}.jpg"


def save_photo_files(storage_key: UUID, encoded: EncodedPhoto) -> None:
    default_storage.save(get_photo_path(storage_key, "full"), ContentFile(encoded.full))
    default_storage.save(get_photo_path(storage_key, "thumbnail"), ContentFile(encoded.thumbnail))


def read_photo_file(storage_key: UUID, size: PhotoSize) -> bytes:
    with default_storage.open(get_photo_path(storage_key, size)) as file:
        content: bytes = file.read()
    return content


def delete_files_on_commit(photos: QuerySet[Photo]) -> None:
    """Call before deleting `photos`. If the storage fails, the orphan clean-up task retries."""
    storage_keys = list(photos.values_list("storage_key", flat=True))
    transaction.on_commit(lambda: delete_unreferenced_files(storage_keys), robust=True)


def delete_unreferenced_files(storage_keys: Collection[UUID]) -> None:
    for storage_key in _exclude_referenced_keys(storage_keys):
        # The full file goes last because `find_orphaned_keys` looks for it.
        default_storage.delete(get_photo_path(storage_key, "thumbnail"))
        default_storage.delete(get_photo_path(storage_key, "full"))


def find_orphaned_keys(modified_before: datetime) -> Iterator[UUID]:
    """Yield the keys of files that are older than `modified_before` and have no Photo row."""
    if not default_storage.exists(PHOTO_DIRECTORY):
        return
    directory_names, _ = default_storage.listdir(PHOTO_DIRECTORY)
    for directory_name in directory_names:
        _, file_names = default_storage.listdir(f"{PHOTO_DIRECTORY}/{directory_name}")
        storage_keys = [
            UUID(name.removesuffix(".full.jpg"))
            for name in file_names
            if name.endswith(".full.jpg")
        ]
        for storage_key in _exclude_referenced_keys(storage_keys):
            path = get_photo_path(storage_key, "full")
            if default_storage.get_modified_time(path) < modified_before:
                yield storage_key


def _exclude_referenced_keys(storage_keys: Collection[UUID]) -> set[UUID]:
    photos = Photo.objects.filter(storage_key__in=storage_keys)
    return set(storage_keys) - set(photos.values_list("storage_key", flat=True))
