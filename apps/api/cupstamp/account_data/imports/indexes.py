"""In-memory indexes of cafés, so that matching makes one query for many rows."""

from bisect import bisect_left, bisect_right
from collections import defaultdict
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from functools import cached_property, reduce
from operator import attrgetter, or_
from uuid import UUID

from django.db.models import Q

from cupstamp.account_data.imports.names import Name, parse_name
from cupstamp.cafes.circle import Circle
from cupstamp.cafes.geometry import (
    Vector,
    build_boxes_filter,
    build_point,
    build_radius_filter,
    measure_meters,
    to_vector,
)
from cupstamp.cafes.models import Cafe, CafeQuerySet, City
from cupstamp.core.text import fold_text

# A list for a city includes its suburbs, which GeoNames counts as cities of their own.
SUBURB_RADIUS_METERS = 20_000
# About 1 km of latitude.
TILE_DEGREES = 0.01
# Addresses often abbreviate these.
STREET_TYPES = frozenset({"avenue", "lane", "place", "road", "square", "street"})


@dataclass(eq=False)
class Candidate:
    id: UUID
    name_text: str
    search_text: str
    lat: float
    lng: float
    address: str
    city_name: str
    is_closed: bool

    @cached_property
    def name(self) -> Name:
        return parse_name(self.name_text)

    @cached_property
    def search_words(self) -> frozenset[str]:
        """The words of all its names, translations included."""
        return frozenset(self.search_text.split())

    @cached_property
    def vector(self) -> Vector:
        return to_vector(self.lat, self.lng)

    @cached_property
    def street_words(self) -> frozenset[str]:
        return frozenset(filter(str.isalpha, fold_text(self.address).split())) - STREET_TYPES

    @cached_property
    def folded_city_name(self) -> str:
        return fold_text(self.city_name)

    def contains_name(self, name: Name) -> bool:
        return self.search_words.issuperset(name.distinctive_words)

    def has_similar_name(self, name: Name) -> bool:
        """Whether either name contains the other's distinctive words, or `name` is a variant."""
        return (
            self.contains_name(name)
            or name.words.issuperset(self.name.distinctive_words)
            or name.is_variant_of(self.name)
        )


class PositionIndex:
    """The cafés within `radius_meters` of any of `positions`."""

    def __init__(
        self, profile_id: UUID, positions: Iterable[tuple[float, float]], radius_meters: float
    ) -> None:
        # In a city centre, a box for each position would read the same index pages many times.
        vectors_by_tile = defaultdict(list)
        for position in positions:
            vectors_by_tile[get_tile(*position)].append(to_vector(*position))
        boxes_filter = build_boxes_filter(vectors_by_tile.values(), radius_meters)
        cafes = Cafe.objects.visible_to(profile_id).filter(boxes_filter)
        candidates = _load_candidates(cafes) if vectors_by_tile else []
        self._candidates = sorted(candidates, key=attrgetter("lat"))
        self._radius_meters = radius_meters

    def measure_nearby(self, lat: float, lng: float) -> dict[Candidate, float]:
        """Return the distance in metres to each café within the radius, nearest first."""
        area = Circle(lat, lng, self._radius_meters)
        (south, north), (west, east) = area.lat_range, area.lng_range
        start = bisect_left(self._candidates, south, key=attrgetter("lat"))
        end = bisect_right(self._candidates, north, key=attrgetter("lat"))
        origin = to_vector(lat, lng)
        distances = [
            (candidate, meters)
            for candidate in self._candidates[start:end]
            if west <= candidate.lng <= east
            and (meters := measure_meters(origin, candidate.vector)) <= self._radius_meters
        ]
        return dict(sorted(distances, key=lambda entry: entry[1]))


class NameIndex:
    """The open cafés in and around `cities`, of which there is at least one."""

    def __init__(self, profile_id: UUID, cities: Iterable[City]) -> None:
        self._centers = {city.id: to_vector(city.lat, city.lng) for city in cities}
        areas = [
            Q(city_id=city_id) | build_radius_filter(build_point(center), SUBURB_RADIUS_METERS)
            for city_id, center in self._centers.items()
        ]
        cafes = Cafe.objects.visible_to(profile_id).filter(reduce(or_, areas), is_closed=False)
        self._candidates_by_key: dict[str, set[Candidate]] = defaultdict(set)
        self._candidates_by_word: dict[str, set[Candidate]] = defaultdict(set)
        for candidate in _load_candidates(cafes):
            self._candidates_by_key[candidate.name.key].add(candidate)
            for word in candidate.search_words:
                self._candidates_by_word[word].add(candidate)

    def find_branches(self, words: Sequence[str]) -> set[Candidate]:
        """Return the cafés whose name is `words` or contains them all."""
        containing = set.intersection(*(self._candidates_by_word[word] for word in words))
        return containing | self._candidates_by_key["".join(words)]

    def has_name(self, words: Sequence[str]) -> bool:
        return bool(self._candidates_by_key.get("".join(words)))

    def measure_to_center(self, cafe: Candidate) -> float:
        """Return the distance in metres from `cafe` to the centre of the nearest of the cities."""
        return min(measure_meters(center, cafe.vector) for center in self._centers.values())


def get_tile(lat: float, lng: float) -> tuple[float, float]:
    return lat // TILE_DEGREES, lng // TILE_DEGREES


def _load_candidates(cafes: CafeQuerySet) -> list[Candidate]:
    rows = cafes.values_list(
        "id", "name", "search_text", "lat", "lng", "address", "city_name", "is_closed"
    )
    return [Candidate(*row) for row in rows]
