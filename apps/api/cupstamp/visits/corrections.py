"""Keeps the copies of a café's fields current: on visits, on stamps and on members' devices."""

from contextlib import suppress
from uuid import UUID

from celery import shared_task
from django.db import transaction
from django.db.models import F
from django.http import Http404

from cupstamp.cafes.models import Cafe
from cupstamp.core.task_queue import enqueue_task
from cupstamp.visits.changes.revisions import advance_revision
from cupstamp.visits.locks import lock_profile
from cupstamp.visits.models import SavedCafe, Stamp, Visit


def propagate_cafe_correction(locked_cafe: Cafe) -> None:
    """Call in the transaction that changed the café."""
    position = {"cafe_lat": locked_cafe.lat, "cafe_lng": locked_cafe.lng}
    locality = {"city_id": locked_cafe.city_id, "country_code": locked_cafe.country_code}
    locked_cafe.visits.exclude(**position).update(**position)
    locked_cafe.stamps.exclude(**locality).update(**locality)
    enqueue_task(resend_cafe, locked_cafe.id)


def propagate_moved_cafes() -> None:
    """Update the copies of the cafés whose position or city an import changed."""
    stale_visits = Visit.objects.exclude(cafe_lat=F("cafe__lat"), cafe_lng=F("cafe__lng"))
    stale_stamps = Stamp.objects.exclude(city_id=F("cafe__city_id"))
    cafe_ids = {
        *stale_visits.values_list("cafe_id", flat=True),
        *stale_stamps.values_list("cafe_id", flat=True),
    }
    for cafe_id in cafe_ids:
        with transaction.atomic():
            propagate_cafe_correction(Cafe.objects.select_for_update(no_key=True).get(id=cafe_id))


@shared_task
def resend_cafe(cafe_id: UUID) -> None:
    """Put the café in its members' next sync. If this task is lost, their weekly refresh does."""
    profile_ids = {
        *Visit.objects.filter(cafe_id=cafe_id).values_list("profile_id", flat=True),
        *SavedCafe.objects.filter(cafe_id=cafe_id).values_list("profile_id", flat=True),
    }
    for profile_id in profile_ids:
        # The member may have deleted their account since the query above.
        with suppress(Http404):
            _mark_cafe_changed(profile_id, cafe_id)


@transaction.atomic
def _mark_cafe_changed(profile_id: UUID, cafe_id: UUID) -> None:
    """/me/changes sends a café along with any changed row that refers to it."""
    profile = lock_profile(profile_id)
    revision = advance_revision(profile)
    profile.saved_cafes.filter(cafe_id=cafe_id).update(revision=revision)
    one_visit = profile.visits.filter(cafe_id=cafe_id).values("id")[:1]
    Visit.objects.filter(id__in=one_visit).update(revision=revision)
