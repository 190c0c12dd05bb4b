from uuid import UUID

from django.db.models import F, OuterRef, QuerySet, Subquery

from cupstamp.cafes.models import Cafe
from cupstamp.core.pagination import Page, paginate_queryset
from cupstamp.visits.models import Photo, Visibility

PHOTO_ORDERING = ("-visit_sequence", "id")


def list_cafe_photos(viewer_id: UUID, cafe_id: UUID, cursor: str | None) -> Page[Photo]:
    photos = _select_community_photos(viewer_id).filter(visit__cafe_id=cafe_id)
    return paginate_queryset(photos.select_related("visit__profile"), PHOTO_ORDERING, cursor)


def get_cover_photos(viewer_id: UUID, cafe_ids: list[UUID]) -> dict[UUID, Photo]:
    """Return the first photo of each café that has one, by café id."""
    photos = _select_community_photos(viewer_id).filter(visit__cafe_id=OuterRef("id"))
    first_photo_id = Subquery(photos.order_by(*PHOTO_ORDERING).values("id")[:1])
    cover_photo_ids = Cafe.objects.filter(id__in=cafe_ids).values(photo_id=first_photo_id)
    cover_photos = Photo.objects.filter(id__in=cover_photo_ids).annotate(cafe_id=F("visit__cafe"))
    return {photo.cafe_id: photo for photo in cover_photos}


def _select_community_photos(viewer_id: UUID) -> QuerySet[Photo]:
    """Leave out even the viewer's own photos if they are hidden or private."""
    return (
        Photo.objects.visible_to(viewer_id)
        .filter(hidden=False, visit__hidden=False)
        .exclude(visit__visibility=Visibility.PRIVATE)
        .annotate(visit_sequence=F("visit__sequence"))
    )
