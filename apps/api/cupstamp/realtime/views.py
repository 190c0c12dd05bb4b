from drf_spectacular.utils import extend_schema
from rest_framework import serializers, status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from cupstamp.accounts.authentication import get_request_session
from cupstamp.accounts.permissions import IsSignedIn
from cupstamp.accounts.socket_tickets import issue_ticket
from cupstamp.core.serializers import CamelCaseSerializer


class SocketTicketSerializer(CamelCaseSerializer):
    ticket = serializers.UUIDField(source="id")


class SocketTicketView(APIView):
    permission_classes = (IsSignedIn,)

    @extend_schema(request=None, responses={201: SocketTicketSerializer})
    def post(self, request: Request) -> Response:
        """Issues a ticket that opens `/realtime?ticket=` once, within 30 seconds."""
        ticket = issue_ticket(get_request_session(request))
        return Response(SocketTicketSerializer(ticket).data, status=status.HTTP_201_CREATED)
