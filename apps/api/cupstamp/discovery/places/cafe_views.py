from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from cupstamp.accounts.authentication import get_request_profile
from cupstamp.cafes.serializers import CafeWithHoursSerializer
from cupstamp.cafes.services import NewCafe, add_cafe
from cupstamp.core.pagination import Page, PageQuerySerializer
from cupstamp.core.serializers import parse_body, parse_query
from cupstamp.discovery.places.photos import list_cafe_photos
from cupstamp.discovery.places.recommendations import get_recommendations
from cupstamp.discovery.places.request_serializers import CafeListQuerySerializer, NewCafeSerializer
from cupstamp.discovery.places.selectors import get_visible_cafe, list_cafe_visits, list_cafes_by_id
from cupstamp.discovery.places.serializers import (
    CafeDetailSerializer,
    CafePhotoPageSerializer,
    CafeWithHoursPageSerializer,
    VisitPageSerializer,
)


class CafesView(APIView):
    @extend_schema(parameters=[CafeListQuerySerializer], responses=CafeWithHoursPageSerializer)
    def get(self, request: Request) -> Response:
        """Lists the given cafés in one page, in any order, without those that are not found."""
        query = parse_query(CafeListQuerySerializer, request)
        cafes = list_cafes_by_id(get_request_profile(request).id, query["ids"])
        return Response(CafeWithHoursPageSerializer(Page(cafes, None)).data)

    @extend_schema(
        request=NewCafeSerializer,
        responses={200: CafeWithHoursSerializer, 201: CafeWithHoursSerializer},
    )
    def post(self, request: Request) -> Response:
        """Adds a café that only its creator sees until they log a visit that others may see.

        A repeated id returns the stored café.
        """
        body = parse_body(NewCafeSerializer, request)
        cafe, is_created = add_cafe(get_request_profile(request).id, NewCafe(**body))
        status_code = status.HTTP_201_CREATED if is_created else status.HTTP_200_OK
        return Response(CafeWithHoursSerializer(cafe).data, status_code)


class CafeView(APIView):
    @extend_schema(responses=CafeDetailSerializer)
    def get(self, request: Request, cafe_id: UUID) -> Response:
        """Returns a café with its stats and its open intervals for 14 days."""
        viewer_id = get_request_profile(request).id
        cafe = get_visible_cafe(viewer_id, cafe_id)
        context = {"recommendations": get_recommendations(viewer_id, [cafe.id])}
        return Response(CafeDetailSerializer(cafe, context=context).data)


class CafeVisitsView(APIView):
    @extend_schema(parameters=[PageQuerySerializer], responses=VisitPageSerializer)
    def get(self, request: Request, cafe_id: UUID) -> Response:
        """Lists the visits to a café, most recently logged first."""
        viewer_id = get_request_profile(request).id
        cursor = parse_query(PageQuerySerializer, request)["cursor"]
        cafe = get_visible_cafe(viewer_id, cafe_id)
        return Response(VisitPageSerializer(list_cafe_visits(viewer_id, cafe.id, cursor)).data)


class CafePhotosView(APIView):
    @extend_schema(parameters=[PageQuerySerializer], responses=CafePhotoPageSerializer)
    def get(self, request: Request, cafe_id: UUID) -> Response:
        """Lists the photos of the visits to a café that are not private, latest visit first."""
        viewer_id = get_request_profile(request).id
        cursor = parse_query(PageQuerySerializer, request)["cursor"]
        cafe = get_visible_cafe(viewer_id, cafe_id)
        return Response(CafePhotoPageSerializer(list_cafe_photos(viewer_id, cafe.id, cursor)).data)
