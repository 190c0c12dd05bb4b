from uuid import UUID

from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from cupstamp.accounts.authentication import get_request_profile
from cupstamp.cafes.models import Cafe
from cupstamp.visits.stats.selectors import get_cafe_stats
from cupstamp.visits.stats.serializers import CafeStatsSerializer


class CafeStatsView(APIView):
    @extend_schema(responses=CafeStatsSerializer)
    def get(self, request: Request, cafe_id: UUID) -> Response:
        """Counts each member's latest public visit. The same for every viewer."""
        cafes = Cafe.objects.visible_to(get_request_profile(request).id).select_related("stats")
        cafe = get_object_or_404(cafes, id=cafe_id)
        return Response(CafeStatsSerializer(get_cafe_stats(cafe)).data)
