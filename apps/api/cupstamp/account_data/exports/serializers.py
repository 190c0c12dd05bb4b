from rest_framework import serializers

from cupstamp.account_data.models import ExportStatus
from cupstamp.account_data.serializers import JobSerializer
from cupstamp.core.pagination import PageSerializer


class ExportSerializer(JobSerializer):
    status = serializers.ChoiceField(ExportStatus.choices)
    size_bytes = serializers.IntegerField(help_text="0 until the status is `ready`.")
    created_at = serializers.DateTimeField()
    expires_at = serializers.DateTimeField()


class ExportPageSerializer(PageSerializer):
    results = ExportSerializer(many=True)
