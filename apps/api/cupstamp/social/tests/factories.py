import factory

from cupstamp.accounts.tests.factories import ProfileFactory
from cupstamp.social.models import Block, Follow, Notification, NotificationKind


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


class NotificationFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Notification

    recipient = factory.SubFactory(ProfileFactory)
    actor = factory.SubFactory(ProfileFactory)
    kind = NotificationKind.FOLLOW
