"""Creates the demo members' visits and saved cafés."""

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
PREVIEW_POSITION = (60.1694, 24.9445)
DAYS_BETWEEN_TRIPS = 95
HOME_VISIT_COUNT = 14
TRIP_VISIT_COUNT = 3
VISITS_WITH_PHOTOS = 22
VISIBILITIES = (Visibility.PUBLIC,) * 10 + (Visibility.FOLLOWERS, Visibility.PRIVATE)


class PlannedVisit(NamedTuple):
    profile: Profile
    cafe: Cafe
    visited_on: date


def list_central_cafes(country_code: str, count: int) -> list[Cafe]:
    city = City.objects.filter(country_code=country_code).with_cafes().latest("cafe_count")
    lat, lng = PREVIEW_POSITION if country_code == "FI" else (city.lat, city.lng)
    return list(Cafe.objects.listed().nearest(lat, lng)[:count])


def plan_visits(
    profile: Profile, country_codes: tuple[str, ...], today: date, random: Random
) -> list[PlannedVisit]:
    visits = []
    for index, country_code in enumerate(country_codes):
        if index == 0:
            central_cafes = list_central_cafes(country_code, 60)
            cafes = random.choices(central_cafes[:5], k=HOME_VISIT_COUNT - 6)
            cafes += random.sample(central_cafes[5:], k=6)
            ages = random.sample(range(6), k=2) + random.sample(range(6, 420), k=len(cafes) - 2)
        else:
            cafes = random.sample(list_central_cafes(country_code, 5), k=TRIP_VISIT_COUNT)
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
        _create_visit(visit, random.choice((0, 1, 1, 1, 2)) if is_recent else 0, random)


def save_wishlist(profile: Profile, country_code: str, random: Random) -> None:
    cafes = random.sample(list_central_cafes(country_code, 60), k=8)
    notes = ["Ask for the back room", "Go before nine", *[None] * 6]
    entries = [
        CafeToSave(cafe.id, SaveState.WANT_TO_TRY, note)
        for cafe, note in zip(cafes, notes, strict=True)
    ]
    save_cafes_in_bulk(profile.id, entries)


def _create_visit(visit: PlannedVisit, photo_count: int, random: Random) -> None:
    visit_id = uuid4()
    would_go_back = random.random() < 0.72
    create_visit(
        visit.profile.id,
        visit_id=visit_id,
        cafe_id=visit.cafe.id,
        visited_on=visit.visited_on,
        drink=random.choice(content.DRINKS),
        cup_score=random.randint(4, 5) if would_go_back else random.randint(2, 3),
        room_score=random.randint(3, 5),
        would_go_back=would_go_back,
        note=random.choice(content.POSITIVE_NOTES if would_go_back else content.NEGATIVE_NOTES),
        visibility=random.choice(VISIBILITIES),
    )
    for _ in range(photo_count):
        add_photo(visit.profile.id, visit_id, uuid4(), draw_photo(random))
