from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from cupstamp.accounts.authentication import get_request_profile
from cupstamp.core.pagination import PageQuerySerializer
from cupstamp.core.serializers import parse_query
from cupstamp.discovery.feeds.selectors import get_community_page, get_following_page
from cupstamp.discovery.feeds.serializers import FeedVisitPageSerializer


class FollowingFeedView(APIView):
    @extend_schema(parameters=[PageQuerySerializer], responses=FeedVisitPageSerializer)
    def get(self, request: Request) -> Response:
        """Lists the visits of the members whom the caller follows, last logged first."""
        cursor = parse_query(PageQuerySerializer, request)["cursor"]
        page = get_following_page(get_request_profile(request).id, cursor)
        return Response(FeedVisitPageSerializer(page).data)


class CommunityFeedView(APIView):
    @extend_schema(parameters=[PageQuerySerializer], responses=FeedVisitPageSerializer)
    def get(self, request: Request) -> Response:
        """Lists everyone's public visits, last logged first."""
        cursor = parse_query(PageQuerySerializer, request)["cursor"]
        page = get_community_page(get_request_profile(request).id, cursor)
        return Response(FeedVisitPageSerializer(page).data)
