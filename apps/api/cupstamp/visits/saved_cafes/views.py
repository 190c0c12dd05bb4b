from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from cupstamp.accounts.authentication import get_request_profile
from cupstamp.accounts.write_order import reject_stale_writes
from cupstamp.core.serializers import parse_body
from cupstamp.visits.saved_cafes.serializers import (
    PrivateNoteSerializer,
    SavedCafeSerializer,
    SaveStateSerializer,
)
from cupstamp.visits.saved_cafes.services import set_cafe_note, set_save_state, unsave_cafe


class SavedCafeView(APIView):
    @extend_schema(request=SaveStateSerializer, responses=SavedCafeSerializer)
    @reject_stale_writes
    def put(self, request: Request, cafe_id: UUID) -> Response:
        """Saves the café or changes its state. An existing note stays."""
        body = parse_body(SaveStateSerializer, request)
        saved_cafe = set_save_state(get_request_profile(request).id, cafe_id, body["state"])
        return Response(SavedCafeSerializer(saved_cafe).data)

    @extend_schema(request=PrivateNoteSerializer, responses=SavedCafeSerializer)
    @reject_stale_writes
    def patch(self, request: Request, cafe_id: UUID) -> Response:
        """Sets the private note. Answers 410 `deleted` if the café is no longer saved."""
        body = parse_body(PrivateNoteSerializer, request)
        saved_cafe = set_cafe_note(get_request_profile(request).id, cafe_id, body["note"])
        return Response(SavedCafeSerializer(saved_cafe).data)

    @extend_schema(responses={204: None})
    @reject_stale_writes
    def delete(self, request: Request, cafe_id: UUID) -> Response:
        """Removes the café and its note from the member's map. Visits stay."""
        unsave_cafe(get_request_profile(request).id, cafe_id)
        return Response(status=status.HTTP_204_NO_CONTENT)
