from rest_framework import serializers

from cupstamp.core.serializers import CamelCaseSerializer


class CafeStatsSerializer(CamelCaseSerializer):
    """Everything but the count is null below three visitors."""

    visitor_count = serializers.IntegerField()
    go_back_pct = serializers.IntegerField(allow_null=True)
    avg_cup = serializers.FloatField(allow_null=True)
    avg_room = serializers.FloatField(allow_null=True)
