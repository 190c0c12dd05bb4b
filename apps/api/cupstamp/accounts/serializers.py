from rest_framework import serializers

from cupstamp.core.serializers import CamelCaseSerializer


class ProfileSummarySerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    display_name = serializers.CharField()
    handle = serializers.CharField()
