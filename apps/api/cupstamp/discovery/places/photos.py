from typing import Any
from uuid import UUID

from django.db.models import F, OuterRef, QuerySet, Subquery
from django.db.models.functions import JSONObject

from cupstamp.cafes.models import Cafe
from cupstamp.core.pagination import Page, paginate_queryset
from cupstamp.core.querysets import build_once_per_viewer
from cupstamp.visits.models import Photo, Visibility, Visit, VisitQuerySet

PHOTO_FIELDS = ("id", "storage_key", "width", "height", "hidden")


def list_cafe_photos(viewer_id: UUID, cafe_id: UUID, cursor: str | None) -> Page[Photo]:
    photos = (
        Photo.objects.filter(
            visit__in=_select_shared_visits(viewer_id), visit__cafe_id=cafe_id, hidden=False
        )
        .annotate(visit_sequence=F("visit__sequence"))
        .select_related("visit__profile")
    )
    return paginate_queryset(photos, ["-visit_sequence", "id"], cursor)


def get_cover_photos(viewer_id: UUID, cafe_ids: list[UUID]) -> dict[UUID, dict[str, Any] | None]:
    """Return the fields of each café's first photo in `list_cafe_photos`, by café id."""
    if not cafe_ids:
        return {}
    cover_photo = Subquery(_select_photo_rows(viewer_id)[:1])
    return dict(Cafe.objects.filter(id__in=cafe_ids).values_list("id", cover_photo))


@build_once_per_viewer
def _select_photo_rows(viewer_id: UUID) -> QuerySet[Visit, Any]:
    """Return a subquery of the outer café's photos."""
    return (
        _select_shared_visits(viewer_id)
        .filter(cafe_id=OuterRef("id"), photos__hidden=False)
        .order_by("-sequence", "photos__id")
        .values(photo=JSONObject(**{name: f"photos__{name}" for name in PHOTO_FIELDS}))
    )


def _select_shared_visits(viewer_id: UUID) -> VisitQuerySet:
    """Leave out even the viewer's own visits if they are hidden or private."""
    visits = Visit.objects.visible_to(viewer_id)
    return visits.filter(hidden=False).exclude(visibility=Visibility.PRIVATE)
