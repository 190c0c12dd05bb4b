from cupstamp.accounts.serializers import ProfileSummarySerializer
from cupstamp.core.pagination import PageSerializer


class ProfileSummaryPageSerializer(PageSerializer):
    results = ProfileSummarySerializer(many=True)
