from collections.abc import Sequence
from uuid import UUID

from django.http import HttpResponse
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.permissions import BasePermission
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from cupstamp.accounts.authentication import get_request_profile
from cupstamp.accounts.permissions import IsModerator, IsOnboardedOrReadOnly, IsSignedIn
from cupstamp.accounts.write_order import reject_stale_writes
from cupstamp.cafes.serializers import CafeCorrectionSerializer, CafeSerializer
from cupstamp.core.pagination import PageQuerySerializer
from cupstamp.core.serializers import parse_body, parse_query
from cupstamp.moderation.selectors import (
    get_correctable_cafe,
    get_report_group_page,
    get_reported_photo,
)
from cupstamp.moderation.serializers import (
    NewReportSerializer,
    ReportGroupPageSerializer,
    ReportSerializer,
)
from cupstamp.moderation.services import (
    apply_cafe_correction,
    create_report,
    dismiss_report,
    hide_reported_content,
    suspend_reported_author,
)
from cupstamp.visits.photos.views import build_photo_response


class ReportsView(APIView):
    def get_permissions(self) -> Sequence[BasePermission]:
        is_filing_report = self.request.method == "POST"
        return [IsSignedIn(), IsOnboardedOrReadOnly() if is_filing_report else IsModerator()]

    @extend_schema(parameters=[PageQuerySerializer], responses=ReportGroupPageSerializer)
    def get(self, request: Request) -> Response:
        """For moderators: lists the open reports, grouped by target, oldest first."""
        page = get_report_group_page(parse_query(PageQuerySerializer, request)["cursor"])
        return Response(ReportGroupPageSerializer(page).data)

    @extend_schema(
        request=NewReportSerializer, responses={200: ReportSerializer, 201: ReportSerializer}
    )
    @reject_stale_writes
    def post(self, request: Request) -> Response:
        """Hides nothing by itself. Reporting a target again answers 200 with the open report."""
        report, is_created = create_report(
            reporter_id=get_request_profile(request).id, **parse_body(NewReportSerializer, request)
        )
        status_code = status.HTTP_201_CREATED if is_created else status.HTTP_200_OK
        return Response(ReportSerializer(report).data, status=status_code)


class ModeratorView(APIView):
    permission_classes = (IsSignedIn, IsModerator)


class ReportedPhotoView(ModeratorView):
    @extend_schema(responses={(200, "image/jpeg"): OpenApiTypes.BINARY})
    def get(self, request: Request, storage_key: UUID) -> HttpResponse:
        """Serves a photo listed by an open report, whatever its visit's visibility."""
        return build_photo_response(get_reported_photo(storage_key).storage_key, "full")


class HideReportedContentView(ModeratorView):
    @extend_schema(request=None, responses={204: None})
    def post(self, request: Request, report_id: UUID) -> Response:
        """Hides the visit, photo or comment, and settles all open reports on it."""
        hide_reported_content(get_request_profile(request).id, report_id)
        return Response(status=status.HTTP_204_NO_CONTENT)


class DismissReportView(ModeratorView):
    @extend_schema(request=None, responses={204: None})
    def post(self, request: Request, report_id: UUID) -> Response:
        """Settles all open reports on the target and leaves it as it is."""
        dismiss_report(get_request_profile(request).id, report_id)
        return Response(status=status.HTTP_204_NO_CONTENT)


class SuspendReportedAuthorView(ModeratorView):
    @extend_schema(request=None, responses={204: None})
    def post(self, request: Request, report_id: UUID) -> Response:
        """Suspends the target's author, and settles all open reports on the target."""
        suspend_reported_author(get_request_profile(request).id, report_id)
        return Response(status=status.HTTP_204_NO_CONTENT)


class CafeCorrectionView(ModeratorView):
    @extend_schema(responses=CafeSerializer)
    def get(self, request: Request, cafe_id: UUID) -> Response:
        """Also returns a member's private café, while that member's report on it is open."""
        cafe = get_correctable_cafe(get_request_profile(request).id, cafe_id)
        return Response(CafeSerializer(cafe).data)

    @extend_schema(request=CafeCorrectionSerializer, responses=CafeSerializer)
    def patch(self, request: Request, cafe_id: UUID) -> Response:
        """Corrects or closes the café and settles its open reports. Visits and stamps stay."""
        corrections = parse_body(CafeCorrectionSerializer, request, partial=True)
        cafe = apply_cafe_correction(get_request_profile(request).id, cafe_id, corrections)
        return Response(CafeSerializer(cafe).data)
