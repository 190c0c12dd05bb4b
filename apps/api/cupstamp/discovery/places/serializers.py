from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from cupstamp.accounts.serializers import ProfileSummarySerializer
from cupstamp.cafes.models import Cafe
from cupstamp.cafes.serializers import CafeSerializer, CafeWithHoursSerializer, CitySerializer
from cupstamp.core.pagination import PageSerializer
from cupstamp.core.serializers import CamelCaseSerializer
from cupstamp.visits.photos.serializers import PhotoSerializer
from cupstamp.visits.serializers import VisitSerializer
from cupstamp.visits.stats.selectors import get_cafe_stats
from cupstamp.visits.stats.serializers import CafeStatsSerializer


class RecommendationSerializer(CamelCaseSerializer):
    """The followees whose latest visit that the viewer may see says that they would go back."""

    followee_count = serializers.IntegerField()
    followees = ProfileSummarySerializer(many=True, help_text="The three most recent visitors.")


# Shared by all rows, because constructing a serializer costs more than running it.
STATS_SERIALIZER = CafeStatsSerializer()
RECOMMENDATION_SERIALIZER = RecommendationSerializer(allow_null=True)
PHOTO_SERIALIZER = PhotoSerializer(allow_null=True)


class CafeDetailSerializer(CafeWithHoursSerializer):
    stats = serializers.SerializerMethodField()
    recommendation = serializers.SerializerMethodField()

    @extend_schema_field(STATS_SERIALIZER)
    def get_stats(self, cafe: Cafe) -> dict[str, Any]:
        return STATS_SERIALIZER.to_representation(get_cafe_stats(cafe))

    @extend_schema_field(RECOMMENDATION_SERIALIZER)
    def get_recommendation(self, cafe: Cafe) -> dict[str, Any] | None:
        recommendation = self.context["recommendations"].get(cafe.id)
        if recommendation is None:
            return None
        return RECOMMENDATION_SERIALIZER.to_representation(recommendation)


class PlaceSerializer(CafeDetailSerializer):
    """A café in search results. Its open intervals cover 7 days."""

    hours_day_count = 7

    distance_meters = serializers.IntegerField(
        allow_null=True, help_text="Null in a search without a position."
    )
    cover_photo = serializers.SerializerMethodField()

    @extend_schema_field(PHOTO_SERIALIZER)
    def get_cover_photo(self, cafe: Cafe) -> dict[str, Any] | None:
        photo = self.context["cover_photos"].get(cafe.id)
        return PHOTO_SERIALIZER.to_representation(photo) if photo else None


class CafePhotoSerializer(PhotoSerializer):
    visit_id = serializers.UUIDField()
    visited_on = serializers.DateField(source="visit.visited_on")
    profile = ProfileSummarySerializer(source="visit.profile")


class NearbyCitySerializer(CitySerializer):
    distance_meters = serializers.IntegerField()


class NearbyCityPageSerializer(PageSerializer):
    results = NearbyCitySerializer(many=True)


class PlacePageSerializer(PageSerializer):
    results = PlaceSerializer(many=True)


class CafePageSerializer(PageSerializer):
    results = CafeSerializer(many=True)


class CafeWithHoursPageSerializer(PageSerializer):
    results = CafeWithHoursSerializer(many=True)


class CafePhotoPageSerializer(PageSerializer):
    results = CafePhotoSerializer(many=True)


class VisitPageSerializer(PageSerializer):
    results = VisitSerializer(many=True)
