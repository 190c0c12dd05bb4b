"""Creates the demo members' visits and saved cafés."""

from collections.abc import Iterable
from datetime import date, timedelta
from random import Random
from typing import NamedTuple
from uuid import uuid4

from cupstamp.accounts.models import Profile
from cupstamp.cafes.models import Cafe, City
from cupstamp.visits.models import SaveState, Visibility
from cupstamp.visits.photos.services import add_photo
from cupstamp.visits.saved_cafes.services import CafeToSave, save_cafes_in_bulk
from cupstamp.visits.services import create_visit
from dev.demo import content
from dev.demo.photos import draw_photo

# Finland's cafés are those around the preview's position, so that Explore opens on them.
PREVIEW_POSITION = (60.168, 24.9442)
DAYS_BETWEEN_TRIPS = 95
CENTRAL_CAFE_COUNT = 30
POPULAR_CAFE_COUNT = 4
TRIP_VISIT_COUNT = 3
VISITS_WITH_PHOTOS = 24
PHOTO_COUNTS = (1, 1, 2)
VISIBILITIES = (Visibility.PUBLIC,) * 10 + (Visibility.FOLLOWERS, Visibility.PRIVATE)


class PlannedVisit(NamedTuple):
    profile: Profile
    cafe: Cafe
    visited_on: date


def list_central_cafes(country_code: str) -> list[Cafe]:
    if country_code == "FI":
        return _list_helsinki_cafes(content.VISITED_CAFE_NAMES)
    city = City.objects.filter(country_code=country_code).with_cafes().latest("cafe_count")
    return list(Cafe.objects.listed().nearest(city.lat, city.lng)[:CENTRAL_CAFE_COUNT])


def plan_visits(
    profile: Profile, country_codes: tuple[str, ...], today: date, random: Random
) -> list[PlannedVisit]:
    visits = []
    for index, country_code in enumerate(country_codes):
        central_cafes = list_central_cafes(country_code)
        # Everybody visits the same few cafés, so that those have enough visitors for stats.
        cafes = random.sample(central_cafes[:POPULAR_CAFE_COUNT], k=TRIP_VISIT_COUNT)
        if index == 0:
            other_cafes = random.sample(central_cafes[POPULAR_CAFE_COUNT:], k=8)
            repeated_cafes = random.choices(cafes, k=4)
            ages = random.sample(range(6), k=len(cafes))
            ages += random.sample(range(6, 220), k=len(other_cafes))
            ages += random.sample(range(220, 420), k=len(repeated_cafes))
            cafes += other_cafes + repeated_cafes
        else:
            first_age = (index - 1) * DAYS_BETWEEN_TRIPS + random.randint(7, 30)
            ages = list(range(first_age, first_age + TRIP_VISIT_COUNT))
        visits += [
            PlannedVisit(profile, cafe, today - timedelta(days=age))
            for cafe, age in zip(cafes, ages, strict=True)
        ]
    return visits


def create_visits(planned_visits: list[PlannedVisit], random: Random) -> None:
    """Create them oldest first, as the feeds expect, and add photos to the latest."""
    visits = sorted(planned_visits, key=lambda visit: visit.visited_on)
    for index, visit in enumerate(visits):
        is_recent = index >= len(visits) - VISITS_WITH_PHOTOS
        photo_count = PHOTO_COUNTS[index % len(PHOTO_COUNTS)] if is_recent else 0
        _create_visit(visit, index, photo_count, random)


def save_wishlist(profile: Profile) -> None:
    notes_by_name = content.WISHLIST_NOTES_BY_CAFE_NAME
    entries = [
        CafeToSave(cafe.id, SaveState.WANT_TO_TRY, notes_by_name[cafe.name])
        for cafe in _list_helsinki_cafes(notes_by_name)
    ]
    save_cafes_in_bulk(profile.id, entries)


def _list_helsinki_cafes(names: Iterable[str]) -> list[Cafe]:
    cafes = Cafe.objects.filter(city__name="Helsinki", name__in=list(names))
    return list(cafes.nearest(*PREVIEW_POSITION))


def _create_visit(visit: PlannedVisit, index: int, photo_count: int, random: Random) -> None:
    visit_id = uuid4()
    would_go_back = index % 6 != 0
    drink = random.choice(content.DRINKS)
    notes = content.POSITIVE_NOTES if would_go_back else content.NEGATIVE_NOTES
    create_visit(
        visit.profile.id,
        visit_id=visit_id,
        cafe_id=visit.cafe.id,
        visited_on=visit.visited_on,
        drink=drink,
        cup_score=random.randint(4, 5) if would_go_back else random.randint(2, 3),
        room_score=random.choice((3, 4, 4, 5, 5)),
        would_go_back=would_go_back,
        note=notes[index % len(notes)],
        visibility=random.choice(VISIBILITIES),
    )
    for _ in range(photo_count):
        photo = draw_photo(random, has_milk=drink not in content.BLACK_DRINKS)
        add_photo(visit.profile.id, visit_id, uuid4(), photo)
