from django.urls import path

from cupstamp.discovery.places.cafe_views import CafePhotosView, CafesView, CafeView, CafeVisitsView
from cupstamp.discovery.places.search_views import (
    NearestCitiesView,
    PlaceSearchView,
    SimilarCafesView,
)

urlpatterns = [
    path("places/search", PlaceSearchView.as_view()),
    path("places/similar", SimilarCafesView.as_view()),
    path("places/nearest-cities", NearestCitiesView.as_view()),
    path("cafes", CafesView.as_view()),
    path("cafes/<uuid:cafe_id>", CafeView.as_view()),
    path("cafes/<uuid:cafe_id>/visits", CafeVisitsView.as_view()),
    path("cafes/<uuid:cafe_id>/photos", CafePhotosView.as_view()),
]
