"""Decides which city, country and time zone a position belongs to."""

from typing import NamedTuple, TypedDict

from tzfpy import get_tz

from cupstamp.cafes.geometry import Vector, measure_meters, to_vector
from cupstamp.cafes.models import City

SEARCH_RADIUS_METERS = 60_000
OTHER_ADMIN_AREA_DIVISOR = 5
# Positions are grouped into cells of 0.1 degrees, whose corners are under 8 km from the centre.
CELL_DECIMAL_PLACES = 1
CELL_RADIUS_METERS = 8_000


class CitiesNotLoadedError(Exception):
    def __init__(self) -> None:
        super().__init__("The city table is empty. Run `manage.py load_dataset` first.")


class Locality(TypedDict):
    """The fields of `Cafe` that follow from its position."""

    city_id: int
    city_name: str
    country_code: str
    country_name: str
    time_zone: str


class Candidate(NamedTuple):
    distance_meters: float
    city: City


class CityLocator:
    """Keeps the cities of the last cell, so positions sorted by `get_cell` need few queries."""

    def __init__(self) -> None:
        self._cell: tuple[float, float] | None = None
        self._cities: list[tuple[Vector, City]] = []

    def find_locality(self, lat: float, lng: float) -> Locality:
        time_zone = get_tz(lng, lat)
        city = _choose_city(self._list_candidates(lat, lng), time_zone)
        city = city or _find_distant_city(lat, lng, time_zone)
        return Locality(
            city_id=city.id,
            city_name=city.name,
            country_code=city.country_code,
            country_name=city.country_name,
            time_zone=time_zone or city.time_zone,
        )

    def _list_candidates(self, lat: float, lng: float) -> list[Candidate]:
        cell = get_cell(lat, lng)
        if cell != self._cell:
            cities = City.objects.nearest(*cell, SEARCH_RADIUS_METERS + CELL_RADIUS_METERS)
            self._cell = cell
            self._cities = [(to_vector(city.lat, city.lng), city) for city in cities]
        origin = to_vector(lat, lng)
        return [
            Candidate(distance_meters, city)
            for vector, city in self._cities
            if (distance_meters := measure_meters(origin, vector)) <= SEARCH_RADIUS_METERS
        ]


def get_cell(lat: float, lng: float) -> tuple[float, float]:
    return round(lat, CELL_DECIMAL_PLACES), round(lng, CELL_DECIMAL_PLACES)


def _choose_city(candidates: list[Candidate], time_zone: str) -> City | None:
    candidates = [row for row in candidates if row.city.time_zone == time_zone] or candidates
    if not candidates:
        return None
    nearest = min(candidates, key=lambda row: row.distance_meters).city

    def compute_score(row: Candidate) -> float:
        score = (row.city.population + 1) / (row.distance_meters / 1000 + 1) ** 2
        return score if _share_admin_area(row.city, nearest) else score / OTHER_ADMIN_AREA_DIVISOR

    best = max(
        (row for row in candidates if not row.city.is_district), key=compute_score, default=None
    )
    return best.city if best else None


def _share_admin_area(first: City, second: City) -> bool:
    code_pairs = zip(first.admin_codes.split("."), second.admin_codes.split("."), strict=False)
    return all(left == right for left, right in code_pairs if left and right)


def _find_distant_city(lat: float, lng: float, time_zone: str) -> City:
    cities = City.objects.filter(is_district=False).nearest(lat, lng)
    city = cities.filter(time_zone=time_zone).first() or cities.first()
    if city is None:
        raise CitiesNotLoadedError
    return city
