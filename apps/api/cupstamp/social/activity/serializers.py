from rest_framework import serializers

from cupstamp.accounts.serializers import ProfileSummarySerializer
from cupstamp.core.pagination import PageSerializer
from cupstamp.core.serializers import CamelCaseSerializer
from cupstamp.social.models import NotificationKind


class NotificationSerializer(CamelCaseSerializer):
    id = serializers.IntegerField()
    kind = serializers.ChoiceField(NotificationKind.choices)
    actor = ProfileSummarySerializer()
    visit_id = serializers.UUIDField(allow_null=True, help_text="Set for likes and comments.")
    cafe_name = serializers.CharField(allow_null=True, help_text="Set for likes and comments.")
    comment_text = serializers.CharField(allow_null=True)
    is_read = serializers.BooleanField()
    created_at = serializers.DateTimeField()


class NotificationPageSerializer(PageSerializer):
    results = NotificationSerializer(many=True)


class UnreadActivitySerializer(CamelCaseSerializer):
    unread_count = serializers.IntegerField()


class ReadActivitySerializer(CamelCaseSerializer):
    latest_id = serializers.IntegerField(
        min_value=1, help_text="The id of the newest notification that the member has seen."
    )
