from typing import Any
from uuid import UUID

from django.db import IntegrityError, transaction

from cupstamp.cafes.models import Cafe
from cupstamp.cafes.services import publish_cafe
from cupstamp.core.errors import ConflictError, DeletedError
from cupstamp.core.task_queue import enqueue_task
from cupstamp.visits.changes.revisions import advance_revision
from cupstamp.visits.changes.tombstones import create_tombstone
from cupstamp.visits.locks import lock_cafes, lock_profile, lock_visible_cafe
from cupstamp.visits.models import (
    Photo,
    SavedCafe,
    SaveState,
    Stamp,
    Tombstone,
    Visibility,
    Visit,
    VisitQuerySet,
)
from cupstamp.visits.photos.storage import delete_files_on_commit
from cupstamp.visits.saved_cafes.services import store_save_state
from cupstamp.visits.selectors import find_own_visit, get_own_visit
from cupstamp.visits.stats.services import store_cafe_stats
from cupstamp.visits.tasks import notify_followers


class DuplicateVisitError(ConflictError):
    default_code = "duplicate_visit"
    default_detail = "You already logged this café today"


@transaction.atomic
def create_visit(profile_id: UUID, *, visit_id: UUID, cafe_id: UUID, **fields: Any) -> bool:
    """Store the visit with its stamp. Return False, and change nothing, for a stored `visit_id`."""
    profile = lock_profile(profile_id)
    if find_own_visit(profile_id, visit_id) is not None:
        return False

    cafe = lock_visible_cafe(profile_id, cafe_id)
    visit = Visit(
        id=visit_id,
        profile=profile,
        cafe=cafe,
        cafe_lat=cafe.lat,
        cafe_lng=cafe.lng,
        revision=advance_revision(profile),
        **fields,
    )
    _save_visit(visit, cafe)
    Stamp.objects.create(
        visit=visit,
        profile=profile,
        cafe=cafe,
        city_id=cafe.city_id,
        country_code=cafe.country_code,
        stamped_on=visit.visited_on,
    )
    _store_save_state_from_answer(visit)
    enqueue_task(notify_followers, profile_id, visit_id)
    return True


@transaction.atomic
def update_visit(profile_id: UUID, visit_id: UUID, **fields: Any) -> None:
    profile = lock_profile(profile_id)
    visit = get_own_visit(profile_id, visit_id)
    changes = {name: value for name, value in fields.items() if getattr(visit, name) != value}
    if not changes:
        return

    cafe = lock_visible_cafe(profile_id, visit.cafe_id)
    for name, value in changes.items():
        setattr(visit, name, value)
    visit.revision = advance_revision(profile)
    _save_visit(visit, cafe, update_fields=[*changes, "revision", "updated_at"])
    if "visited_on" in changes:
        Stamp.objects.filter(visit=visit).update(stamped_on=visit.visited_on)
    if "would_go_back" in changes and _is_latest_at_cafe(visit):
        _store_save_state_from_answer(visit)
    if "visibility" in changes:
        enqueue_task(notify_followers, profile_id, visit_id)


@transaction.atomic
def delete_visit(profile_id: UUID, visit_id: UUID) -> None:
    """An unused `visit_id` gets a tombstone too, because its creation may still be in transit."""
    profile = lock_profile(profile_id)
    try:
        find_own_visit(profile_id, visit_id)
    except DeletedError:
        return
    create_tombstone(profile, Tombstone.Kind.VISIT, visit_id)
    _delete_visits(Visit.objects.filter(profile=profile, id=visit_id))


@transaction.atomic
def hide_visit(visit: Visit) -> None:
    """Hide the visit from other members and from stats. Its owner keeps it and its stamp."""
    profile = lock_profile(visit.profile_id)
    cafe_ids = lock_cafes([visit.cafe_id])
    Visit.objects.filter(id=visit.id).update(hidden=True, revision=advance_revision(profile))
    store_cafe_stats(cafe_ids)


@transaction.atomic
def delete_own_data(profile_id: UUID) -> None:
    """Call before deleting the profile: its cascade would leave photo files and stale stats."""
    profile = lock_profile(profile_id)
    _delete_visits(Visit.objects.filter(profile=profile))
    SavedCafe.objects.filter(profile=profile).delete()


def _save_visit(visit: Visit, locked_cafe: Cafe, update_fields: list[str] | None = None) -> None:
    try:
        visit.save(update_fields=update_fields)
    except IntegrityError as error:
        if "visit_once_per_day" in str(error):
            raise DuplicateVisitError from error
        raise
    if visit.visibility != Visibility.PRIVATE:
        publish_cafe(locked_cafe)
    store_cafe_stats([locked_cafe.id])


def _delete_visits(visits: VisitQuerySet) -> None:
    cafe_ids = lock_cafes(visits.values_list("cafe_id", flat=True))
    # A like or comment inserted after the cascade has collected its rows would fail the commit.
    list(visits.select_for_update().values_list("id"))
    delete_files_on_commit(Photo.objects.filter(visit__in=visits))
    visits.delete()
    store_cafe_stats(cafe_ids)


def _is_latest_at_cafe(visit: Visit) -> bool:
    return not Visit.objects.filter(
        profile_id=visit.profile_id, cafe_id=visit.cafe_id, visited_on__gt=visit.visited_on
    ).exists()


def _store_save_state_from_answer(visit: Visit) -> None:
    state = SaveState.GO_BACK if visit.would_go_back else SaveState.VISITED
    store_save_state(visit.profile_id, visit.cafe_id, state, visit.revision)
