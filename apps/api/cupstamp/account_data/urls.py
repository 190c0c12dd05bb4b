from django.urls import path

from cupstamp.account_data.deletion.views import DeletableMeView
from cupstamp.account_data.exports import views as export_views
from cupstamp.account_data.imports import views as import_views

urlpatterns = [
    path("me", DeletableMeView.as_view()),
    path("imports", import_views.ImportsView.as_view()),
    path("imports/<uuid:import_id>", import_views.ImportView.as_view()),
    path("imports/<uuid:import_id>/cities", import_views.ImportCitiesView.as_view()),
    path("imports/<uuid:import_id>/confirm", import_views.ImportConfirmationView.as_view()),
    path("exports", export_views.ExportsView.as_view()),
    path("exports/<uuid:export_id>/archive", export_views.ExportArchiveView.as_view()),
]
