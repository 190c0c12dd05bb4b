import factory
from django.utils import timezone

from cupstamp.accounts.models import Profile, User
from cupstamp.core.text import build_search_text


class UserFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = User

    email = factory.Sequence(lambda index: f"member{index}@example.com")


class ProfileFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Profile

    class Params:
        is_new = factory.Trait(display_name=None, handle=None)
        is_suspended = factory.Trait(suspended_at=factory.LazyFunction(timezone.now))

    auth_user = factory.SubFactory(UserFactory)
    display_name = factory.Sequence(lambda index: f"Member {index}")
    handle = factory.Sequence(lambda index: f"member_{index}")
    search_text = factory.LazyAttribute(
        lambda profile: build_search_text(profile.display_name or "", profile.handle or "")
    )
