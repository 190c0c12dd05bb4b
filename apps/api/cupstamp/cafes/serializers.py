from functools import lru_cache

from django.utils import timezone
from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from cupstamp.cafes.hours import DEFAULT_DAY_COUNT, Schedule, get_schedule
from cupstamp.cafes.models import MAX_TEXT_LENGTH, Cafe, validate_website
from cupstamp.core.fields import LatitudeField, LongitudeField, OptionalTextField
from cupstamp.core.pagination import PageSerializer
from cupstamp.core.serializers import CamelCaseSerializer


class CafeSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    name = serializers.CharField()
    address = OptionalTextField()
    city = serializers.CharField(source="city_name")
    city_id = serializers.IntegerField()
    country_code = serializers.CharField()
    country_name = serializers.CharField()
    time_zone = serializers.CharField()
    lat = serializers.FloatField()
    lng = serializers.FloatField()
    hours_text = OptionalTextField()
    website = OptionalTextField()
    is_closed = serializers.BooleanField()


class OpenIntervalSerializer(CamelCaseSerializer):
    opens_at = serializers.DateTimeField(help_text="Has the café's UTC offset.")
    closes_at = serializers.DateTimeField(help_text="Has the café's UTC offset.")


class CafeWithHoursSerializer(CafeSerializer):
    hours_day_count = DEFAULT_DAY_COUNT

    open_intervals = serializers.SerializerMethodField()
    hours_valid_until = serializers.SerializerMethodField()

    @extend_schema_field(OpenIntervalSerializer(many=True, allow_null=True))
    def get_open_intervals(self, cafe: Cafe) -> list[dict[str, str]] | None:
        return _serialize_intervals(self._get_schedule(cafe))

    @extend_schema_field(serializers.DateTimeField())
    def get_hours_valid_until(self, cafe: Cafe) -> str:
        return self._get_schedule(cafe).valid_until.isoformat()

    def _get_schedule(self, cafe: Cafe) -> Schedule:
        return get_schedule(cafe, timezone.now(), self.hours_day_count)


# DateTimeField would convert to UTC, and would take most of the time that a list of cafés takes.
@lru_cache(maxsize=1024)
def _serialize_intervals(schedule: Schedule) -> list[dict[str, str]] | None:
    if schedule.open_intervals is None:
        return None
    return [
        {"opensAt": opens_at.isoformat(), "closesAt": closes_at.isoformat()}
        for opens_at, closes_at in schedule.open_intervals
    ]


class CafeCorrectionSerializer(CamelCaseSerializer):
    name = serializers.CharField(max_length=MAX_TEXT_LENGTH, required=False)
    address = OptionalTextField(max_length=MAX_TEXT_LENGTH, required=False)
    hours_text = OptionalTextField(max_length=MAX_TEXT_LENGTH, required=False)
    website = OptionalTextField(
        max_length=MAX_TEXT_LENGTH, required=False, validators=[validate_website]
    )
    lat = LatitudeField(required=False)
    lng = LongitudeField(required=False)
    is_closed = serializers.BooleanField(required=False)


class CitySerializer(CamelCaseSerializer):
    id = serializers.IntegerField()
    name = serializers.CharField()
    city = serializers.CharField(source="city_name", help_text="For a district, its city.")
    region = OptionalTextField()
    country_code = serializers.CharField()
    country_name = serializers.CharField()
    lat = serializers.FloatField()
    lng = serializers.FloatField()
    cafe_count = serializers.IntegerField()
    address = serializers.CharField(allow_null=True, help_text="Always null for a city.")
    hours_text = serializers.CharField(allow_null=True, help_text="Always null for a city.")


class CityPageSerializer(PageSerializer):
    results = CitySerializer(many=True)


class GeocodeQuerySerializer(CamelCaseSerializer):
    q = serializers.CharField(max_length=100, help_text='Such as "lodz" or "Paris, France".')
