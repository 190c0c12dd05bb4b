import factory

from cupstamp.accounts.tests.factories import ProfileFactory
from cupstamp.interactions.models import Comment, Like
from cupstamp.visits.tests.factories import VisitFactory


class LikeFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Like

    visit = factory.SubFactory(VisitFactory)
    profile = factory.SubFactory(ProfileFactory)


class CommentFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Comment

    visit = factory.SubFactory(VisitFactory)
    profile = factory.SubFactory(ProfileFactory)
    text = "Which beans were they?"
