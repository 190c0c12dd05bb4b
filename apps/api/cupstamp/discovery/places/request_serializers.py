from typing import Any
from uuid import UUID

from rest_framework import serializers

from cupstamp.core.fields import LatitudeField, LongitudeField
from cupstamp.core.pagination import PageQuerySerializer
from cupstamp.core.serializers import CamelCaseSerializer

MAX_NAME_LENGTH = 80
MAX_CAFE_ID_COUNT = 50


class PositionSerializer(CamelCaseSerializer):
    lat = LatitudeField()
    lng = LongitudeField()


class SimilarCafesQuerySerializer(PositionSerializer):
    name = serializers.CharField(max_length=MAX_NAME_LENGTH)


class NewCafeSerializer(SimilarCafesQuerySerializer):
    id = serializers.UUIDField(source="cafe_id")

    def validate_name(self, name: str) -> str:
        return " ".join(name.split())


class PlaceSearchQuerySerializer(PageQuerySerializer):
    lat = LatitudeField(required=False, help_text="Optional in a search by `q` alone.")
    lng = LongitudeField(required=False, help_text="Optional in a search by `q` alone.")
    q = serializers.CharField(
        default="", allow_blank=True, max_length=MAX_NAME_LENGTH, help_text="Words of the name."
    )
    open_now = serializers.BooleanField(default=False, help_text="Only cafés known to be open.")
    recommended = serializers.BooleanField(
        default=False, help_text="Only cafés that a followee would go back to."
    )

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        missing_names = [name for name in ("lat", "lng") if name not in attrs]
        is_by_name_alone = attrs["q"] and not attrs["open_now"] and not attrs["recommended"]
        if len(missing_names) == 1 or (missing_names and not is_by_name_alone):
            raise serializers.ValidationError(
                dict.fromkeys(missing_names, "This field is required.")
            )
        return attrs


class CafeListQuerySerializer(CamelCaseSerializer):
    ids = serializers.CharField(help_text=f"At most {MAX_CAFE_ID_COUNT} comma-separated ids.")

    def validate_ids(self, ids: str) -> list[UUID]:
        values = ids.split(",")
        if len(values) > MAX_CAFE_ID_COUNT:
            raise serializers.ValidationError(f"Send at most {MAX_CAFE_ID_COUNT} ids.")
        id_field = serializers.UUIDField()
        return [id_field.to_internal_value(value) for value in values]
