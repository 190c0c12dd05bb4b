from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from cupstamp.accounts.authentication import get_request_profile
from cupstamp.cafes.circle import Circle
from cupstamp.core.pagination import Page
from cupstamp.core.serializers import parse_query
from cupstamp.discovery.places.photos import get_cover_photos
from cupstamp.discovery.places.recommendations import get_recommendations
from cupstamp.discovery.places.request_serializers import (
    PlaceSearchQuerySerializer,
    PositionSerializer,
    SimilarCafesQuerySerializer,
)
from cupstamp.discovery.places.search import SearchFilters, search_area, search_worldwide
from cupstamp.discovery.places.selectors import (
    SEARCH_RADIUS_METERS,
    list_nearest_cities,
    list_similar_cafes,
)
from cupstamp.discovery.places.serializers import (
    CafePageSerializer,
    NearbyCityPageSerializer,
    PlacePageSerializer,
)


class PlaceSearchView(APIView):
    @extend_schema(parameters=[PlaceSearchQuerySerializer], responses=PlacePageSerializer)
    def get(self, request: Request) -> Response:
        """Lists the cafés within 25 km, nearest first. `q` alone also finds cafés further away.

        With `openNow`, a page can be short or empty although `next` is not null.
        """
        viewer_id = get_request_profile(request).id
        query = parse_query(PlaceSearchQuerySerializer, request)
        if "lat" in query:
            area = Circle(query["lat"], query["lng"], SEARCH_RADIUS_METERS)
            filters = SearchFilters(query["q"], query["open_now"], query["recommended"])
            page = search_area(viewer_id, area, filters, query["cursor"])
        else:
            page = search_worldwide(viewer_id, query["q"])

        cafe_ids = [cafe.id for cafe in page.results]
        context = {
            "recommendations": get_recommendations(viewer_id, cafe_ids),
            "cover_photos": get_cover_photos(viewer_id, cafe_ids),
        }
        return Response(PlacePageSerializer(page, context=context).data)


class SimilarCafesView(APIView):
    @extend_schema(parameters=[SimilarCafesQuerySerializer], responses=CafePageSerializer)
    def get(self, request: Request) -> Response:
        """Lists up to three cafés with a similar name within 300 m, or any name within 25 m."""
        query = parse_query(SimilarCafesQuerySerializer, request)
        cafes = list_similar_cafes(get_request_profile(request).id, **query)
        return Response(CafePageSerializer(Page(cafes, None)).data)


class NearestCitiesView(APIView):
    @extend_schema(parameters=[PositionSerializer], responses=NearbyCityPageSerializer)
    def get(self, request: Request) -> Response:
        """Lists the three nearest cities that have cafés."""
        cities = list_nearest_cities(**parse_query(PositionSerializer, request))
        return Response(NearbyCityPageSerializer(Page(cities, None)).data)
