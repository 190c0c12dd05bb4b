from django.urls import path

from cupstamp.cafes.views import GeocodeView

urlpatterns = [path("geocode", GeocodeView.as_view())]
