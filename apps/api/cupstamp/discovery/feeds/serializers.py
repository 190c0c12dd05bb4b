from cupstamp.core.pagination import PageSerializer
from cupstamp.interactions.serializers import InteractionsSerializer
from cupstamp.visits.serializers import VisitSerializer


class FeedVisitSerializer(VisitSerializer, InteractionsSerializer):
    """A visit with the counts of its likes and comments."""


class FeedVisitPageSerializer(PageSerializer):
    results = FeedVisitSerializer(many=True)
