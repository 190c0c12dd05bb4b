from rest_framework import serializers

from cupstamp.accounts.serializers import ProfileSummarySerializer
from cupstamp.core.pagination import PageQuerySerializer, PageSerializer
from cupstamp.core.serializers import CamelCaseSerializer
from cupstamp.discovery.profiles.selectors import FollowState


class ProfileSearchQuerySerializer(PageQuerySerializer):
    q = serializers.CharField(max_length=100, help_text="Part of a name or handle.")


class ProfileRowSerializer(ProfileSummarySerializer):
    follow_state = serializers.ChoiceField(FollowState.choices)
    approves_followers = serializers.BooleanField()


class ProfileRowPageSerializer(PageSerializer):
    results = ProfileRowSerializer(many=True)


class PassportCountsSerializer(CamelCaseSerializer):
    stamp_count = serializers.IntegerField()
    cafe_count = serializers.IntegerField()
    city_count = serializers.IntegerField()
    country_count = serializers.IntegerField()


class ProfileDetailSerializer(ProfileRowSerializer):
    follows_viewer = serializers.BooleanField()
    follower_count = serializers.IntegerField()
    following_count = serializers.IntegerField()
    passport = PassportCountsSerializer()
