"""Decides which city, country and time zone a position belongs to.

The nearest city is often a suburb or a village just outside the city limits, so cities compete
by population / (km + 1)² instead. docs/cafe-data.md has the whole rule.
"""

import math
from collections import defaultdict
from collections.abc import Iterable, Sequence
from typing import NamedTuple, TypedDict

from tzfpy import get_tz

from cupstamp.cafes.circle import Circle
from cupstamp.cafes.geometry import EARTH_RADIUS_METERS, Vector, to_vector
from cupstamp.cafes.grid import build_cell_filter, get_cell, list_cells
from cupstamp.cafes.models import City
from cupstamp.core.errors import ServiceUnavailableError

SEARCH_RADIUS_METERS = 60_000
INNER_RADIUS_METERS = 10_000
DISTANT_SEARCH_RADIUS_METERS = 500_000
OTHER_ADMIN_AREA_DIVISOR = 5


class CitiesNotLoadedError(ServiceUnavailableError):
    default_detail = "The server has no cities. Run `manage.py load_dataset` first."


class Locality(TypedDict):
    """The fields of `Cafe` that follow from its position."""

    city_id: int
    city_name: str
    country_code: str
    country_name: str
    time_zone: str


class CityRow(NamedTuple):
    """Fields of `City`. An import reads too many cities to construct a model for each."""

    id: int
    name: str
    lat: float
    lng: float
    population: int
    is_district: bool
    admin_codes: str
    country_code: str
    country_name: str
    time_zone: str


# The distance in metres, and the city.
Candidate = tuple[float, CityRow]


class CityLocator:
    """Holds cities in memory, to locate many positions with one query."""

    def __init__(self, cities: Iterable[CityRow]) -> None:
        self._cities_by_cell: dict[int, list[tuple[Vector, CityRow]]] = defaultdict(list)
        for city in cities:
            cell = get_cell(city.lat, city.lng)
            self._cities_by_cell[cell].append((to_vector(city.lat, city.lng), city))
        for entries in self._cities_by_cell.values():
            entries.sort(key=lambda entry: (-entry[1].population, entry[1].id))

    def find_locality(self, lat: float, lng: float) -> Locality:
        time_zone = get_tz(lng, lat)
        city = self.find_city(lat, lng, time_zone) or _find_distant_city(lat, lng, time_zone)
        return Locality(
            city_id=city.id,
            city_name=city.name,
            country_code=city.country_code,
            country_name=city.country_name,
            time_zone=time_zone or city.time_zone,
        )

    def find_city(self, lat: float, lng: float, time_zone: str) -> CityRow | None:
        # Zone boundaries follow national borders, which keeps a café in its own country.
        return self._choose_city(lat, lng, time_zone) or self._choose_city(lat, lng, time_zone=None)

    def _choose_city(self, lat: float, lng: float, time_zone: str | None) -> CityRow | None:
        candidates = self._list_candidates(Circle(lat, lng, INNER_RADIUS_METERS), time_zone)
        inner_score, inner_city = _find_highest_score(candidates)
        # Further out, only a city this large can score higher. That rules out hundreds of villages.
        min_population = inner_score * _compute_distance_divisor(INNER_RADIUS_METERS) - 1
        circle = Circle(lat, lng, SEARCH_RADIUS_METERS)
        large_candidates = self._list_candidates(circle, time_zone, min_population)
        if all(meters <= INNER_RADIUS_METERS for meters, _ in large_candidates):
            return inner_city
        _, city = _find_highest_score(candidates + large_candidates)
        return city

    def _list_candidates(
        self, circle: Circle, time_zone: str | None, min_population: float = 0
    ) -> list[Candidate]:
        origin = to_vector(circle.lat, circle.lng)
        # Over 60 km, a chord is under a metre shorter than its arc.
        max_chord_length = circle.radius_meters / EARTH_RADIUS_METERS
        candidates = []
        for cell in list_cells(circle):
            for vector, city in self._cities_by_cell.get(cell, ()):
                if city.population < min_population:
                    break
                chord_length = math.dist(origin, vector)
                if chord_length <= max_chord_length and time_zone in (city.time_zone, None):
                    candidates.append((chord_length * EARTH_RADIUS_METERS, city))
        return candidates


def find_locality(lat: float, lng: float) -> Locality:
    return find_localities([(lat, lng)])[0]


def find_localities(positions: Sequence[tuple[float, float]]) -> list[Locality]:
    circles = (Circle(lat, lng, SEARCH_RADIUS_METERS) for lat, lng in positions)
    rows = City.objects.filter(build_cell_filter(circles)).values_list(*CityRow._fields)
    locator = CityLocator(map(CityRow._make, rows))
    return [locator.find_locality(lat, lng) for lat, lng in positions]


def _find_highest_score(candidates: list[Candidate]) -> tuple[float, CityRow | None]:
    if not candidates:
        return 0, None
    _, nearest_city = min(candidates)
    best_score, best_city = 0.0, None
    for distance_meters, city in candidates:
        if city.is_district:
            continue
        # GeoNames gives an unknown population as 0.
        score = (city.population + 1) / _compute_distance_divisor(distance_meters)
        if score > best_score and not _share_admin_area(city, nearest_city):
            score /= OTHER_ADMIN_AREA_DIVISOR
        if score > best_score:
            best_score, best_city = score, city
    return best_score, best_city


def _compute_distance_divisor(distance_meters: float) -> float:
    return (distance_meters / 1000 + 1) ** 2


def _share_admin_area(first: CityRow, second: CityRow) -> bool:
    code_pairs = zip(first.admin_codes.split("."), second.admin_codes.split("."), strict=False)
    return all(left == right for left, right in code_pairs if left and right)


def _find_distant_city(lat: float, lng: float, time_zone: str) -> City:
    cities = City.objects.filter(is_district=False)
    cities_in_zone = cities.filter(time_zone=time_zone)
    city = (
        cities_in_zone.nearest(lat, lng, DISTANT_SEARCH_RADIUS_METERS).first()
        or cities.nearest(lat, lng).first()
    )
    if city is None:
        raise CitiesNotLoadedError
    return city
