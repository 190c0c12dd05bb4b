import factory

from cupstamp.accounts.tests.factories import ProfileFactory
from cupstamp.social.models import Block, Follow


class FollowFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Follow

    follower = factory.SubFactory(ProfileFactory)
    followee = factory.SubFactory(ProfileFactory)


class BlockFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Block

    blocker = factory.SubFactory(ProfileFactory)
    blocked = factory.SubFactory(ProfileFactory)
