from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from cupstamp.accounts.authentication import get_request_profile
from cupstamp.core.pagination import Page, PageQuerySerializer
from cupstamp.core.serializers import parse_query
from cupstamp.discovery.feeds.selectors import get_profile_visit_page
from cupstamp.discovery.feeds.serializers import FeedVisitPageSerializer
from cupstamp.discovery.profiles.selectors import (
    get_profile_detail,
    list_suggested_profiles,
    paginate_profiles,
    search_profiles,
)
from cupstamp.discovery.profiles.serializers import (
    ProfileDetailSerializer,
    ProfileRowPageSerializer,
    ProfileSearchQuerySerializer,
)
from cupstamp.social.selectors import get_visible_profile, list_followees, list_followers


class ProfileSearchView(APIView):
    @extend_schema(parameters=[ProfileSearchQuerySerializer], responses=ProfileRowPageSerializer)
    def get(self, request: Request) -> Response:
        """Finds members by name or handle, without case or accents."""
        query = parse_query(ProfileSearchQuerySerializer, request)
        page = search_profiles(get_request_profile(request).id, query["q"], query["cursor"])
        return Response(ProfileRowPageSerializer(page).data)


class ProfileSuggestionsView(APIView):
    @extend_schema(responses=ProfileRowPageSerializer)
    def get(self, request: Request) -> Response:
        """Lists active members whom the caller does not follow or has just followed."""
        profiles = list_suggested_profiles(get_request_profile(request).id)
        return Response(ProfileRowPageSerializer(Page(profiles, None)).data)


class ProfileView(APIView):
    @extend_schema(responses=ProfileDetailSerializer)
    def get(self, request: Request, profile_id: UUID) -> Response:
        """The counts cover only the visits and members that the caller may see."""
        profile = get_profile_detail(get_request_profile(request).id, profile_id)
        return Response(ProfileDetailSerializer(profile).data)


class ProfileVisitsView(APIView):
    @extend_schema(parameters=[PageQuerySerializer], responses=FeedVisitPageSerializer)
    def get(self, request: Request, profile_id: UUID) -> Response:
        cursor = parse_query(PageQuerySerializer, request)["cursor"]
        viewer_id = get_request_profile(request).id
        profile = get_visible_profile(viewer_id, profile_id)
        page = get_profile_visit_page(viewer_id, profile.id, cursor)
        return Response(FeedVisitPageSerializer(page).data)


class ProfileFollowersView(APIView):
    @extend_schema(parameters=[PageQuerySerializer], responses=ProfileRowPageSerializer)
    def get(self, request: Request, profile_id: UUID) -> Response:
        cursor = parse_query(PageQuerySerializer, request)["cursor"]
        viewer_id = get_request_profile(request).id
        profile = get_visible_profile(viewer_id, profile_id)
        followers = list_followers(viewer_id, profile.id, is_pending=False)
        page = paginate_profiles(followers, viewer_id, ["-follow_id"], cursor)
        return Response(ProfileRowPageSerializer(page).data)


class ProfileFollowingView(APIView):
    @extend_schema(parameters=[PageQuerySerializer], responses=ProfileRowPageSerializer)
    def get(self, request: Request, profile_id: UUID) -> Response:
        cursor = parse_query(PageQuerySerializer, request)["cursor"]
        viewer_id = get_request_profile(request).id
        profile = get_visible_profile(viewer_id, profile_id)
        followees = list_followees(viewer_id, profile.id)
        page = paginate_profiles(followees, viewer_id, ["-follow_id"], cursor)
        return Response(ProfileRowPageSerializer(page).data)
