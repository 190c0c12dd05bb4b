from django.urls import path

from cupstamp.visits.changes.views import ChangesView
from cupstamp.visits.photos.views import (
    PhotoThumbnailView,
    PhotoView,
    VisitPhotosView,
    VisitPhotoView,
)
from cupstamp.visits.saved_cafes.views import SavedCafeView
from cupstamp.visits.stats.views import CafeStatsView
from cupstamp.visits.views import VisitsView, VisitView

urlpatterns = [
    path("visits", VisitsView.as_view()),
    path("visits/<uuid:visit_id>", VisitView.as_view()),
    path("visits/<uuid:visit_id>/photos", VisitPhotosView.as_view()),
    path("visits/<uuid:visit_id>/photos/<uuid:photo_id>", VisitPhotoView.as_view()),
    path("photos/<uuid:storage_key>", PhotoView.as_view()),
    path("photos/<uuid:storage_key>/thumbnail", PhotoThumbnailView.as_view()),
    path("saved-cafes/<uuid:cafe_id>", SavedCafeView.as_view()),
    path("cafes/<uuid:cafe_id>/stats", CafeStatsView.as_view()),
    path("me/changes", ChangesView.as_view()),
]
