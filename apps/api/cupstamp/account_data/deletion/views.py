from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.exceptions import ValidationError
from rest_framework.request import Request
from rest_framework.response import Response

from cupstamp.account_data.deletion.services import delete_account
from cupstamp.accounts.authentication import get_request_profile
from cupstamp.accounts.models import HANDLE_PATTERN
from cupstamp.accounts.serializers import HandleField
from cupstamp.accounts.views import MeView
from cupstamp.core.serializers import CamelCaseSerializer, parse_query


class DeletionQuerySerializer(CamelCaseSerializer):
    handle = HandleField(
        HANDLE_PATTERN,
        required=False,
        help_text="The member's own handle, as confirmation. Omitted before onboarding.",
    )


class DeletableMeView(MeView):
    @extend_schema(
        operation_id="deleteMe", parameters=[DeletionQuerySerializer], responses={204: None}
    )
    def delete(self, request: Request) -> Response:
        """Deletes the account at once, with all its records, files and sessions."""
        profile = get_request_profile(request)
        if parse_query(DeletionQuerySerializer, request).get("handle") != profile.handle:
            raise ValidationError({"handle": "Type your own handle to confirm."})
        delete_account(profile.id)
        return Response(status=status.HTTP_204_NO_CONTENT)
