from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from cupstamp.accounts.authentication import get_request_profile
from cupstamp.core.pagination import PageQuerySerializer, paginate_queryset
from cupstamp.core.serializers import parse_body, parse_query
from cupstamp.social.activity.selectors import count_unread_notifications, list_notifications
from cupstamp.social.activity.serializers import (
    NotificationPageSerializer,
    ReadActivitySerializer,
    UnreadActivitySerializer,
)
from cupstamp.social.activity.services import mark_notifications_read


class ActivityView(APIView):
    @extend_schema(parameters=[PageQuerySerializer], responses=NotificationPageSerializer)
    def get(self, request: Request) -> Response:
        """Lists the follows, requests, likes and comments that the caller got, newest first."""
        cursor = parse_query(PageQuerySerializer, request)["cursor"]
        notifications = list_notifications(get_request_profile(request).id)
        page = paginate_queryset(notifications, ["-id"], cursor)
        return Response(NotificationPageSerializer(page).data)


class UnreadActivityView(APIView):
    @extend_schema(responses=UnreadActivitySerializer)
    def get(self, request: Request) -> Response:
        unread_count = count_unread_notifications(get_request_profile(request).id)
        return Response(UnreadActivitySerializer({"unread_count": unread_count}).data)


class ReadActivityView(APIView):
    @extend_schema(request=ReadActivitySerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        """Marks the notifications up to `latestId` as read."""
        latest_id = parse_body(ReadActivitySerializer, request)["latest_id"]
        mark_notifications_read(get_request_profile(request).id, latest_id)
        return Response(status=status.HTTP_204_NO_CONTENT)
