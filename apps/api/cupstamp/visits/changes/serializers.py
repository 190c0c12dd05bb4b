from rest_framework import serializers

from cupstamp.cafes.serializers import CafeWithHoursSerializer
from cupstamp.core.serializers import CamelCaseSerializer
from cupstamp.visits.saved_cafes.serializers import SavedCafeSerializer
from cupstamp.visits.serializers import OwnVisitSerializer


class ChangesQuerySerializer(CamelCaseSerializer):
    since_revision = serializers.IntegerField(min_value=0, default=0)


class ChangesSerializer(CamelCaseSerializer):
    revision = serializers.IntegerField(help_text="The next request's `sinceRevision`.")
    has_more = serializers.BooleanField()
    visits = OwnVisitSerializer(many=True)
    saved_cafes = SavedCafeSerializer(many=True)
    cafes = CafeWithHoursSerializer(many=True)
    deleted_visit_ids = serializers.ListField(child=serializers.UUIDField())
    deleted_saved_cafe_ids = serializers.ListField(
        child=serializers.UUIDField(), help_text="The ids of the cafés that are no longer saved."
    )
