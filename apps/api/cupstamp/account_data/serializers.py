from rest_framework import serializers

from cupstamp.core.serializers import CamelCaseSerializer


class JobSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    file_name = serializers.CharField()
    processed_count = serializers.IntegerField(help_text="Progress of the running step.")
    total_count = serializers.IntegerField(help_text="0 until the step has started.")
