from uuid import UUID

from django.core.files.storage import default_storage
from django.http import FileResponse
from django.shortcuts import get_object_or_404
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.exceptions import NotFound
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from cupstamp.account_data.exports.serializers import ExportPageSerializer, ExportSerializer
from cupstamp.account_data.exports.services import create_export
from cupstamp.account_data.exports.storage import get_archive_path
from cupstamp.account_data.models import ExportJob, ExportStatus
from cupstamp.accounts.authentication import get_request_profile
from cupstamp.core.pagination import Page


class ExportsView(APIView):
    @extend_schema(responses=ExportPageSerializer)
    def get(self, request: Request) -> Response:
        """Lists the member's unexpired exports. There is at most one."""
        jobs = ExportJob.objects.visible_to(get_request_profile(request).id)
        return Response(ExportPageSerializer(Page(list(jobs), None)).data)

    @extend_schema(request=None, responses={202: ExportSerializer})
    def post(self, request: Request) -> Response:
        """Starts an export that replaces the previous one, unless one is being built."""
        job = create_export(get_request_profile(request).id)
        return Response(ExportSerializer(job).data, status=status.HTTP_202_ACCEPTED)


class ExportArchiveView(APIView):
    @extend_schema(responses={(200, "application/zip"): OpenApiTypes.BINARY})
    def get(self, request: Request, export_id: UUID) -> FileResponse:
        jobs = ExportJob.objects.visible_to(get_request_profile(request).id)
        job = get_object_or_404(jobs, id=export_id, status=ExportStatus.READY)
        try:
            archive_file = default_storage.open(get_archive_path(job.id))
        except FileNotFoundError as error:
            raise NotFound from error
        return FileResponse(
            archive_file,
            as_attachment=True,
            filename=job.file_name,
            content_type="application/zip",
            headers={"Cache-Control": "no-store"},
        )
