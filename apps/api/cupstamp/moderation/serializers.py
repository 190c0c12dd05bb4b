from typing import Any

from rest_framework import serializers

from cupstamp.accounts.serializers import ProfileSummarySerializer
from cupstamp.cafes.serializers import CafeSerializer
from cupstamp.core.fields import OptionalTextField
from cupstamp.core.pagination import PageSerializer
from cupstamp.core.serializers import CamelCaseSerializer
from cupstamp.moderation.models import MAX_DETAILS_LENGTH, ReportReason, TargetType
from cupstamp.moderation.targets import REASONS_BY_TARGET_TYPE
from cupstamp.visits.photos.serializers import PhotoSerializer


class NewReportSerializer(CamelCaseSerializer):
    target_type = serializers.ChoiceField(TargetType.choices)
    target_id = serializers.UUIDField()
    reason = serializers.ChoiceField(ReportReason.choices)
    details = OptionalTextField(max_length=MAX_DETAILS_LENGTH, default=None)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if attrs["reason"] not in REASONS_BY_TARGET_TYPE[attrs["target_type"]]:
            message = f"This reason does not apply to a {attrs['target_type']}."
            raise serializers.ValidationError({"reason": message})
        return attrs


class ReportSerializer(NewReportSerializer):
    id = serializers.UUIDField()


class ReasonCountSerializer(CamelCaseSerializer):
    reason = serializers.ChoiceField(ReportReason.choices)
    report_count = serializers.IntegerField()


class ReportGroupSerializer(CamelCaseSerializer):
    """The open reports on one target. It does not name the reporters."""

    id = serializers.UUIDField(source="oldest_report.id", help_text="The oldest report's id.")
    target_type = serializers.ChoiceField(TargetType.choices, source="oldest_report.target_type")
    target_id = serializers.UUIDField(source="oldest_report.target_id")
    reason = serializers.ChoiceField(ReportReason.choices, source="oldest_report.reason")
    created_at = serializers.DateTimeField(source="oldest_report.created_at")
    author = ProfileSummarySerializer(source="oldest_report.author", allow_null=True)
    cafe = CafeSerializer(source="oldest_report.cafe", allow_null=True)
    photos = PhotoSerializer(source="oldest_report.photo_rows", many=True)
    reported_texts = serializers.ListField(
        child=serializers.CharField(), help_text="Each version of the text that was reported."
    )
    reasons = ReasonCountSerializer(many=True)
    details = serializers.ListField(
        child=serializers.CharField(), help_text="What the reporters added."
    )


class ReportGroupPageSerializer(PageSerializer):
    results = ReportGroupSerializer(many=True)
