from collections.abc import Collection, Sequence
from dataclasses import asdict, dataclass
from uuid import UUID

from django.db import transaction
from django.db.models import QuerySet
from django.shortcuts import get_object_or_404
from rest_framework.exceptions import NotFound

from cupstamp.cafes.models import Cafe
from cupstamp.core.errors import DeletedError
from cupstamp.visits.changes.revisions import advance_revision
from cupstamp.visits.changes.tombstones import create_tombstone
from cupstamp.visits.locks import lock_profile
from cupstamp.visits.models import SavedCafe, SaveState, Tombstone


@dataclass(frozen=True)
class CafeToSave:
    cafe_id: UUID
    state: SaveState
    note: str | None = None


@transaction.atomic
def set_save_state(profile_id: UUID, cafe_id: UUID, state: SaveState) -> SavedCafe:
    """Save the café or change its state. An existing note stays."""
    profile = lock_profile(profile_id)
    cafe = get_object_or_404(Cafe.objects.visible_to(profile_id), id=cafe_id)
    saved_cafes = SavedCafe.objects.filter(profile=profile, cafe=cafe)
    if not saved_cafes.filter(state=state).exists():
        store_save_state(profile_id, cafe_id, state, advance_revision(profile))
    return saved_cafes.get()


def store_save_state(profile_id: UUID, cafe_id: UUID, state: SaveState, revision: int) -> None:
    """The caller holds the profile's lock and has reserved `revision`."""
    SavedCafe.objects.bulk_create(
        [SavedCafe(profile_id=profile_id, cafe_id=cafe_id, state=state, revision=revision)],
        update_conflicts=True,
        unique_fields=["profile", "cafe"],
        update_fields=["state", "revision", "updated_at"],
    )
    _select_tombstones(profile_id, [cafe_id]).delete()


@transaction.atomic
def set_cafe_note(profile_id: UUID, cafe_id: UUID, note: str | None) -> SavedCafe:
    profile = lock_profile(profile_id)
    saved_cafe = SavedCafe.objects.filter(profile=profile, cafe_id=cafe_id).first()
    if saved_cafe is None:
        raise DeletedError if _select_tombstones(profile_id, [cafe_id]).exists() else NotFound
    if saved_cafe.note != note:
        saved_cafe.note = note
        saved_cafe.revision = advance_revision(profile)
        saved_cafe.save()
    return saved_cafe


@transaction.atomic
def unsave_cafe(profile_id: UUID, cafe_id: UUID) -> None:
    profile = lock_profile(profile_id)
    deleted_count, _ = SavedCafe.objects.filter(profile=profile, cafe_id=cafe_id).delete()
    if deleted_count:
        create_tombstone(profile, Tombstone.Kind.SAVED_CAFE, cafe_id)


@transaction.atomic
def save_cafes_in_bulk(profile_id: UUID, entries: Sequence[CafeToSave]) -> set[UUID]:
    """Save each visible café that is not saved yet, from its first entry. Return those ids."""
    profile = lock_profile(profile_id)
    entries_by_cafe_id = {entry.cafe_id: entry for entry in reversed(entries)}
    unsaved_cafes = (
        Cafe.objects.visible_to(profile_id)
        .filter(id__in=entries_by_cafe_id)
        .exclude(saved_cafes__profile=profile)
    )
    cafe_ids = set(unsaved_cafes.values_list("id", flat=True))
    if not cafe_ids:
        return cafe_ids

    # One revision for each row keeps every page of /me/changes small.
    SavedCafe.objects.bulk_create(
        SavedCafe(profile=profile, revision=revision, **asdict(entries_by_cafe_id[cafe_id]))
        for revision, cafe_id in enumerate(cafe_ids, start=profile.revision + 1)
    )
    advance_revision(profile, count=len(cafe_ids))
    _select_tombstones(profile_id, cafe_ids).delete()
    return cafe_ids


def _select_tombstones(profile_id: UUID, cafe_ids: Collection[UUID]) -> QuerySet[Tombstone]:
    return Tombstone.objects.filter(
        profile_id=profile_id, kind=Tombstone.Kind.SAVED_CAFE, object_id__in=cafe_ids
    )
