from uuid import UUID

from django.contrib.postgres.expressions import ArraySubquery
from django.db.models import OuterRef, QuerySet
from django.db.models.functions import JSONObject
from django.shortcuts import get_object_or_404
from rest_framework.exceptions import NotFound

from cupstamp.core.querysets import build_once_per_viewer
from cupstamp.visits.changes.tombstones import reject_deleted_id
from cupstamp.visits.models import Photo, Tombstone, Visit, VisitQuerySet


@build_once_per_viewer
def select_visible_visits(viewer_id: UUID) -> VisitQuerySet:
    return Visit.objects.visible_to(viewer_id)


def get_visible_visit(viewer_id: UUID, visit_id: UUID) -> Visit:
    """Raise the same 404 whether the visit is missing or not visible to `viewer_id`."""
    return get_object_or_404(select_visible_visits(viewer_id), id=visit_id)


def find_own_visit(profile_id: UUID, visit_id: UUID) -> Visit | None:
    """Return None for an unused id. Raise a 410 for a deleted id, a 404 for another member's."""
    visit = _annotate_photos(Visit.objects.filter(id=visit_id), Photo.objects.all()).first()
    if visit is None:
        reject_deleted_id(profile_id, Tombstone.Kind.VISIT, visit_id)
    elif visit.profile_id != profile_id:
        raise NotFound
    return visit


def get_own_visit(profile_id: UUID, visit_id: UUID) -> Visit:
    """Return the visit, ready for `OwnVisitSerializer`."""
    visit = find_own_visit(profile_id, visit_id)
    if visit is None:
        raise NotFound
    return visit


def select_visit_details(visits: VisitQuerySet) -> VisitQuerySet:
    """Load all that `VisitSerializer` reads in the same query, without hidden photos."""
    return _annotate_photos(visits, Photo.objects.filter(hidden=False)).select_related(
        "cafe", "profile"
    )


def select_own_visits(profile_id: UUID) -> VisitQuerySet:
    """Load all that `OwnVisitSerializer` reads in the same query, hidden photos included."""
    return _annotate_photos(Visit.objects.filter(profile_id=profile_id), Photo.objects.all())


def build_photo_rows(photos: QuerySet[Photo]) -> ArraySubquery:
    """Return a subquery of what `PhotoSerializer` reads of each photo, oldest first."""
    photo_row = JSONObject(
        id="id", storage_key="storage_key", width="width", height="height", hidden="hidden"
    )
    return ArraySubquery(photos.order_by("created_at").values(row=photo_row))


def _annotate_photos(visits: VisitQuerySet, photos: QuerySet[Photo]) -> VisitQuerySet:
    return visits.annotate(photo_rows=build_photo_rows(photos.filter(visit=OuterRef("id"))))
