from datetime import date, timedelta

import factory

from cupstamp.accounts.tests.factories import ProfileFactory
from cupstamp.cafes.tests.factories import CafeFactory
from cupstamp.visits.models import Photo, SavedCafe, SaveState, Stamp, Visibility, Visit
from cupstamp.visits.photos.encoding import EncodedPhoto
from cupstamp.visits.photos.storage import save_photo_files
from cupstamp.visits.stats.services import store_cafe_stats


class StampFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Stamp

    profile = factory.SelfAttribute("visit.profile")
    cafe = factory.SelfAttribute("visit.cafe")
    city_id = factory.SelfAttribute("cafe.city_id")
    country_code = factory.SelfAttribute("cafe.country_code")
    stamped_on = factory.SelfAttribute("visit.visited_on")


class VisitFactory(factory.django.DjangoModelFactory):
    """A public visit with its stamp, counted in the stats. Each is a day after the previous one."""

    class Meta:
        model = Visit
        skip_postgeneration_save = True

    profile = factory.SubFactory(ProfileFactory)
    cafe = factory.SubFactory(CafeFactory)
    cafe_lat = factory.SelfAttribute("cafe.lat")
    cafe_lng = factory.SelfAttribute("cafe.lng")
    visited_on = factory.Sequence(lambda index: date(2000, 1, 1) + timedelta(days=index))
    cup_score = 4
    room_score = 3
    would_go_back = True
    visibility = Visibility.PUBLIC
    revision = 0
    stamp = factory.RelatedFactory(StampFactory, factory_related_name="visit")

    @factory.post_generation
    def update_stats(self, create, extracted):
        store_cafe_stats([self.cafe_id])


class PhotoFactory(factory.django.DjangoModelFactory):
    """A photo whose stored files hold the bytes b"full" and b"thumbnail"."""

    class Meta:
        model = Photo
        skip_postgeneration_save = True

    visit = factory.SubFactory(VisitFactory)
    width = 1600
    height = 1200

    @factory.post_generation
    def store_files(self, create, extracted):
        encoded = EncodedPhoto(self.width, self.height, full=b"full", thumbnail=b"thumbnail")
        save_photo_files(self.storage_key, encoded)


class SavedCafeFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = SavedCafe

    profile = factory.SubFactory(ProfileFactory)
    cafe = factory.SubFactory(CafeFactory)
    state = SaveState.WANT_TO_TRY
    revision = 0
