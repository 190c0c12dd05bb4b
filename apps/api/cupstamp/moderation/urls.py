from django.urls import path

from cupstamp.moderation.views import (
    CafeCorrectionView,
    DismissReportView,
    HideReportedContentView,
    ReportedPhotoView,
    ReportsView,
    SuspendReportedAuthorView,
)

urlpatterns = [
    path("reports", ReportsView.as_view()),
    path("reports/<uuid:report_id>/hide", HideReportedContentView.as_view()),
    path("reports/<uuid:report_id>/dismiss", DismissReportView.as_view()),
    path("reports/<uuid:report_id>/suspend", SuspendReportedAuthorView.as_view()),
    path("moderation/cafes/<uuid:cafe_id>", CafeCorrectionView.as_view()),
    path("moderation/photos/<uuid:storage_key>", ReportedPhotoView.as_view()),
]
