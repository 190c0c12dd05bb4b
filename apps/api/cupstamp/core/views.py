from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from cupstamp.core.models import RateLimitCounter
from cupstamp.core.serializers import CamelCaseSerializer


class PublicView(APIView):
    authentication_classes = ()
    permission_classes = ()

    def get_authenticate_header(self, request: Request) -> str:
        # DRF turns a 401 into a 403 unless the view names an authentication scheme.
        return "Bearer"


class HealthSerializer(CamelCaseSerializer):
    status = serializers.CharField()


class HealthView(PublicView):
    @extend_schema(responses=HealthSerializer)
    def get(self, request: Request) -> Response:
        """Answers 200 while the server can query its database, otherwise 503."""
        RateLimitCounter.objects.exists()
        return Response(HealthSerializer({"status": "ok"}).data)
