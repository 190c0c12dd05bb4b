"""Decides which city, country and time zone a position belongs to.

The nearest city is often a suburb or a village just outside the city limits, so cities compete
by population / (km + 1)² instead. docs/cafe-data.md has the whole rule.
"""

import math
from collections import defaultdict
from collections.abc import Iterable
from typing import Self, TypedDict

from tzfpy import get_tz

from cupstamp.cafes.geometry import EARTH_RADIUS_METERS, Vector, to_vector
from cupstamp.cafes.models import City
from cupstamp.core.errors import ServiceUnavailableError

SEARCH_RADIUS_KM = 60
DISTANT_SEARCH_RADIUS_METERS = 500_000
EARTH_RADIUS_KM = EARTH_RADIUS_METERS / 1000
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


class CityLocator:
    """Holds the cities of an area, to locate many positions with one query."""

    def __init__(self, cities: Iterable[City]) -> None:
        self._candidates = [
            (to_vector(city.lat, city.lng), city)
            for city in sorted(cities, key=lambda city: (-city.population, city.id))
        ]
        self._candidates_by_zone = defaultdict(list)
        for vector, city in self._candidates:
            self._candidates_by_zone[city.time_zone].append((vector, city))

    @classmethod
    def load_area(cls, lat: float, lng: float, radius_meters: float) -> Self:
        return cls(City.objects.within(lat, lng, radius_meters + SEARCH_RADIUS_KM * 1000))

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

    def find_city(self, lat: float, lng: float, time_zone: str) -> City | None:
        origin = to_vector(lat, lng)
        # Zone boundaries follow national borders, which keeps a café in its own country.
        city_in_zone = _choose_city(origin, self._candidates_by_zone[time_zone])
        return city_in_zone or _choose_city(origin, self._candidates)


def find_locality(lat: float, lng: float) -> Locality:
    return CityLocator.load_area(lat, lng, radius_meters=0).find_locality(lat, lng)


def _choose_city(origin: Vector, candidates: list[tuple[Vector, City]]) -> City | None:
    """Return the highest-scoring city of `candidates`, which run from largest to smallest."""
    if not candidates:
        return None
    # Over 60 km, a chord is under a metre shorter than its arc.
    distances_km = [math.dist(origin, vector) * EARTH_RADIUS_KM for vector, _ in candidates]
    nearest_km = min(distances_km)
    _, nearest_city = candidates[distances_km.index(nearest_km)]

    best_city, best_score = None, 0.0
    for (_, city), distance_km in zip(candidates, distances_km, strict=True):
        if distance_km > SEARCH_RADIUS_KM or city.is_district:
            continue
        if _compute_score(city, nearest_km) <= best_score:
            break  # No smaller city can win, however near it is.
        score = _compute_score(city, distance_km)
        if score > best_score and not _share_admin_area(city, nearest_city):
            score /= OTHER_ADMIN_AREA_DIVISOR
        if score > best_score:
            best_city, best_score = city, score
    return best_city


def _compute_score(city: City, distance_km: float) -> float:
    # GeoNames gives an unknown population as 0.
    return (city.population + 1) / (distance_km + 1) ** 2


def _share_admin_area(first: City, second: City) -> bool:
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
