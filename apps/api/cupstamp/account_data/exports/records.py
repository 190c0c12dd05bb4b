"""Everything that a member stored, in the shapes of the API."""

from typing import Any

from django.db.models import Q
from rest_framework import serializers

from cupstamp.accounts.models import Profile
from cupstamp.accounts.serializers import MeSerializer, ProfileSummarySerializer
from cupstamp.cafes.models import Cafe
from cupstamp.cafes.serializers import CafeSerializer
from cupstamp.core.serializers import CamelCaseSerializer
from cupstamp.social.selectors import build_visible_profile_condition
from cupstamp.visits.saved_cafes.serializers import SavedCafeSerializer
from cupstamp.visits.selectors import select_own_visits
from cupstamp.visits.serializers import OwnVisitSerializer


class DatedRecordSerializer(CamelCaseSerializer):
    created_at = serializers.DateTimeField()


class ProfileRecordSerializer(MeSerializer, DatedRecordSerializer):
    pass


class FollowRecordSerializer(DatedRecordSerializer):
    follower = ProfileSummarySerializer()
    followee = ProfileSummarySerializer()
    is_pending = serializers.BooleanField()


class BlockRecordSerializer(DatedRecordSerializer):
    blocked = ProfileSummarySerializer()


class LikeRecordSerializer(DatedRecordSerializer):
    visit_id = serializers.UUIDField()


class CommentRecordSerializer(DatedRecordSerializer):
    id = serializers.UUIDField()
    visit_id = serializers.UUIDField()
    text = serializers.CharField()


class ReportRecordSerializer(DatedRecordSerializer):
    target_type = serializers.CharField()
    target_id = serializers.UUIDField()
    reason = serializers.CharField()
    details = serializers.CharField()


class AccountRecordsSerializer(CamelCaseSerializer):
    profile = ProfileRecordSerializer()
    saved_cafes = SavedCafeSerializer(many=True)
    visits = OwnVisitSerializer(many=True)
    cafes = CafeSerializer(many=True)
    added_cafe_ids = serializers.ListField(child=serializers.UUIDField())
    following = FollowRecordSerializer(many=True)
    followers = FollowRecordSerializer(many=True)
    blocks = BlockRecordSerializer(many=True)
    likes = LikeRecordSerializer(many=True)
    comments = CommentRecordSerializer(many=True)
    reports = ReportRecordSerializer(many=True)


def collect_records(profile: Profile) -> dict[str, Any]:
    saved_cafes = list(profile.saved_cafes.order_by("revision"))
    visits = list(select_own_visits(profile.id).order_by("visited_on", "sequence"))
    cafe_ids = {saved.cafe_id for saved in saved_cafes} | {visit.cafe_id for visit in visits}
    cafes = list(Cafe.objects.filter(Q(id__in=cafe_ids) | Q(added_by=profile)).order_by("name"))
    following = profile.outgoing_follows.filter(
        build_visible_profile_condition(profile.id, "followee")
    )
    followers = profile.incoming_follows.filter(
        build_visible_profile_condition(profile.id, "follower")
    )
    blocks = profile.outgoing_blocks.filter(blocked__suspended_at=None)
    records = {
        "profile": profile,
        "saved_cafes": saved_cafes,
        "visits": visits,
        "cafes": cafes,
        "added_cafe_ids": [cafe.id for cafe in cafes if cafe.added_by_id == profile.id],
        "following": following.select_related("followee").order_by("created_at"),
        "followers": followers.select_related("follower").order_by("created_at"),
        "blocks": blocks.select_related("blocked").order_by("created_at"),
        "likes": profile.likes.order_by("created_at"),
        "comments": profile.comments.order_by("created_at"),
        "reports": profile.filed_reports.order_by("created_at"),
    }
    return AccountRecordsSerializer(records).data
