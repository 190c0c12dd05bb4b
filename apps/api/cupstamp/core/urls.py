from django.urls import path

from cupstamp.core.views import HealthView

urlpatterns = [path("health", HealthView.as_view())]
