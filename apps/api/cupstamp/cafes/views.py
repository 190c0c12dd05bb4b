from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from cupstamp.cafes.geocoding import search_cities
from cupstamp.cafes.serializers import CityPageSerializer, GeocodeQuerySerializer
from cupstamp.core.pagination import Page
from cupstamp.core.serializers import parse_query


class GeocodeView(APIView):
    @extend_schema(parameters=[GeocodeQuerySerializer], responses=CityPageSerializer)
    def get(self, request: Request) -> Response:
        """Lists the best-matching cities and districts whose name starts with `q`."""
        query = parse_query(GeocodeQuerySerializer, request)
        return Response(CityPageSerializer(Page(search_cities(query["q"]), next=None)).data)
