from rest_framework import serializers

from cupstamp.accounts.serializers import ProfileSummarySerializer
from cupstamp.core.pagination import PageSerializer
from cupstamp.core.serializers import CamelCaseSerializer
from cupstamp.interactions.models import MAX_COMMENT_LENGTH


class InteractionsSerializer(CamelCaseSerializer):
    like_count = serializers.IntegerField()
    comment_count = serializers.IntegerField()
    is_liked = serializers.BooleanField()


class NewCommentSerializer(CamelCaseSerializer):
    id = serializers.UUIDField(source="comment_id")
    text = serializers.CharField(max_length=MAX_COMMENT_LENGTH)


class CommentSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    profile = ProfileSummarySerializer()
    text = serializers.CharField()
    hidden = serializers.BooleanField(help_text="Only its author sees a hidden comment.")
    created_at = serializers.DateTimeField()


class CommentPageSerializer(PageSerializer):
    results = CommentSerializer(many=True)
