from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from cupstamp.accounts.authentication import get_request_profile
from cupstamp.core.serializers import parse_query
from cupstamp.visits.changes.selectors import get_changes
from cupstamp.visits.changes.serializers import ChangesQuerySerializer, ChangesSerializer


class ChangesView(APIView):
    @extend_schema(parameters=[ChangesQuerySerializer], responses=ChangesSerializer)
    def get(self, request: Request) -> Response:
        """Lists the member's visits and saved cafés that changed after `sinceRevision`.

        Repeat with the returned `revision` while `hasMore` is true. A revision that the server
        has not reached, as after restoring a backup, answers 409 `revision_ahead`: restart from 0.
        """
        query = parse_query(ChangesQuerySerializer, request)
        changes = get_changes(get_request_profile(request), query["since_revision"])
        return Response(ChangesSerializer(changes).data)
