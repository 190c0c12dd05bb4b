from uuid import UUID

from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from cupstamp.accounts.authentication import get_request_profile
from cupstamp.accounts.write_order import reject_stale_writes
from cupstamp.core.serializers import parse_body
from cupstamp.visits.selectors import get_own_visit, select_visible_visits, select_visit_details
from cupstamp.visits.serializers import (
    NewVisitSerializer,
    OwnVisitSerializer,
    VisitFieldsSerializer,
    VisitSerializer,
)
from cupstamp.visits.services import create_visit, delete_visit, update_visit


class VisitsView(APIView):
    @extend_schema(
        request=NewVisitSerializer, responses={200: OwnVisitSerializer, 201: OwnVisitSerializer}
    )
    @reject_stale_writes
    def post(self, request: Request) -> Response:
        """Logs a visit with its stamp, and sets the café's save state from `wouldGoBack`.

        A repeated `id` answers 200 with the stored visit, and a deleted one 410 `deleted`.
        A second visit to one café on one date answers 409 `duplicate_visit`.
        """
        profile_id = get_request_profile(request).id
        body = parse_body(NewVisitSerializer, request)
        is_created = create_visit(profile_id, **body)
        return Response(
            OwnVisitSerializer(get_own_visit(profile_id, body["visit_id"])).data,
            status=status.HTTP_201_CREATED if is_created else status.HTTP_200_OK,
        )


class VisitView(APIView):
    @extend_schema(responses=VisitSerializer)
    def get(self, request: Request, visit_id: UUID) -> Response:
        visits = select_visible_visits(get_request_profile(request).id)
        visit = get_object_or_404(select_visit_details(visits), id=visit_id)
        return Response(VisitSerializer(visit).data)

    @extend_schema(request=VisitFieldsSerializer, responses=OwnVisitSerializer)
    @reject_stale_writes
    def patch(self, request: Request, visit_id: UUID) -> Response:
        """Changes only the fields sent. Answers 409 `duplicate_visit` or 410 `deleted`."""
        profile_id = get_request_profile(request).id
        body = parse_body(VisitFieldsSerializer, request, partial=True)
        update_visit(profile_id, visit_id, **body)
        return Response(OwnVisitSerializer(get_own_visit(profile_id, visit_id)).data)

    @extend_schema(responses={204: None})
    @reject_stale_writes
    def delete(self, request: Request, visit_id: UUID) -> Response:
        """Deletes the visit with its stamp and photos. The café's save state stays."""
        delete_visit(get_request_profile(request).id, visit_id)
        return Response(status=status.HTTP_204_NO_CONTENT)
