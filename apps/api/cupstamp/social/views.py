from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from cupstamp.accounts.authentication import get_request_profile
from cupstamp.accounts.write_order import reject_stale_writes
from cupstamp.core.pagination import PageQuerySerializer, paginate_queryset
from cupstamp.core.serializers import parse_query
from cupstamp.social.selectors import list_blocked_profiles, list_followers
from cupstamp.social.serializers import ProfileSummaryPageSerializer
from cupstamp.social.services import (
    approve_follow,
    create_block,
    create_follow,
    delete_block,
    delete_follow,
)


class FollowView(APIView):
    @extend_schema(request=None, responses={204: None})
    @reject_stale_writes
    def put(self, request: Request, profile_id: UUID) -> Response:
        """Follows the member, or asks to if they approve new followers."""
        create_follow(follower_id=get_request_profile(request).id, followee_id=profile_id)
        return Response(status=status.HTTP_204_NO_CONTENT)

    @extend_schema(responses={204: None})
    @reject_stale_writes
    def delete(self, request: Request, profile_id: UUID) -> Response:
        """Unfollows the member, or withdraws the request."""
        delete_follow(follower_id=get_request_profile(request).id, followee_id=profile_id)
        return Response(status=status.HTTP_204_NO_CONTENT)


class FollowerView(APIView):
    @extend_schema(request=None, responses={204: None})
    @reject_stale_writes
    def put(self, request: Request, profile_id: UUID) -> Response:
        """Approves the member's request. Changes nothing if there is none."""
        approve_follow(follower_id=profile_id, followee_id=get_request_profile(request).id)
        return Response(status=status.HTTP_204_NO_CONTENT)

    @extend_schema(responses={204: None})
    @reject_stale_writes
    def delete(self, request: Request, profile_id: UUID) -> Response:
        """Removes the follower, or declines the request."""
        delete_follow(follower_id=profile_id, followee_id=get_request_profile(request).id)
        return Response(status=status.HTTP_204_NO_CONTENT)


class FollowRequestsView(APIView):
    @extend_schema(parameters=[PageQuerySerializer], responses=ProfileSummaryPageSerializer)
    def get(self, request: Request) -> Response:
        """Lists the members who wait for approval, newest request first."""
        cursor = parse_query(PageQuerySerializer, request)["cursor"]
        viewer_id = get_request_profile(request).id
        profiles = list_followers(viewer_id, followee_id=viewer_id, is_pending=True)
        page = paginate_queryset(profiles, ["-follow_id"], cursor)
        return Response(ProfileSummaryPageSerializer(page).data)


class BlocksView(APIView):
    @extend_schema(parameters=[PageQuerySerializer], responses=ProfileSummaryPageSerializer)
    def get(self, request: Request) -> Response:
        """Lists the members whom the caller blocked, newest block first."""
        cursor = parse_query(PageQuerySerializer, request)["cursor"]
        profiles = list_blocked_profiles(get_request_profile(request).id)
        page = paginate_queryset(profiles, ["-block_id"], cursor)
        return Response(ProfileSummaryPageSerializer(page).data)


class BlockView(APIView):
    @extend_schema(request=None, responses={204: None})
    @reject_stale_writes
    def put(self, request: Request, profile_id: UUID) -> Response:
        """Removes both follows and hides each member from the other."""
        create_block(blocker_id=get_request_profile(request).id, blocked_id=profile_id)
        return Response(status=status.HTTP_204_NO_CONTENT)

    @extend_schema(responses={204: None})
    @reject_stale_writes
    def delete(self, request: Request, profile_id: UUID) -> Response:
        """Unblocks the member. The follows are not restored."""
        delete_block(blocker_id=get_request_profile(request).id, blocked_id=profile_id)
        return Response(status=status.HTTP_204_NO_CONTENT)
