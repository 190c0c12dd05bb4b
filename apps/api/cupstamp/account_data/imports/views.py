from uuid import UUID

from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.parsers import MultiPartParser
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from cupstamp.account_data.imports.selectors import get_review
from cupstamp.account_data.imports.serializers import (
    CreatedImportSerializer,
    ImportCitiesSerializer,
    ImportConfirmationSerializer,
    ImportSerializer,
    ImportUploadSerializer,
)
from cupstamp.account_data.imports.services import confirm_import, create_import, set_import_cities
from cupstamp.account_data.models import ImportJob
from cupstamp.accounts.authentication import get_request_profile
from cupstamp.core.serializers import parse_body


class ImportsView(APIView):
    parser_classes = (MultiPartParser,)

    @extend_schema(request=ImportUploadSerializer, responses={201: CreatedImportSerializer})
    def post(self, request: Request) -> Response:
        """Starts matching the file's rows, and replaces the previous import. Saves no café."""
        file = parse_body(ImportUploadSerializer, request)["file"]
        job = create_import(get_request_profile(request).id, file.name, file.read())
        return Response(CreatedImportSerializer(job).data, status=status.HTTP_201_CREATED)


class ImportView(APIView):
    @extend_schema(responses=ImportSerializer)
    def get(self, request: Request, import_id: UUID) -> Response:
        jobs = ImportJob.objects.visible_to(get_request_profile(request).id)
        return Response(ImportSerializer(get_review(get_object_or_404(jobs, id=import_id))).data)


class ImportCitiesView(APIView):
    @extend_schema(request=ImportCitiesSerializer, responses={204: None})
    def put(self, request: Request, import_id: UUID) -> Response:
        """Matches again, with the rows that have no position looked up in these cities."""
        body = parse_body(ImportCitiesSerializer, request)
        set_import_cities(get_request_profile(request).id, import_id, body["city_ids"])
        return Response(status=status.HTTP_204_NO_CONTENT)


class ImportConfirmationView(APIView):
    @extend_schema(request=ImportConfirmationSerializer, responses={204: None})
    def post(self, request: Request, import_id: UUID) -> Response:
        """Starts saving the chosen rows; the status becomes `saved`. Safe to repeat."""
        body = parse_body(ImportConfirmationSerializer, request)
        confirm_import(get_request_profile(request).id, import_id, body["choices"])
        return Response(status=status.HTTP_204_NO_CONTENT)
