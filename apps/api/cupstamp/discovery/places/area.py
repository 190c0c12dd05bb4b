import math
from typing import NamedTuple

from cupstamp.cafes.geometry import EARTH_RADIUS_METERS

SEARCH_RADIUS_METERS = 25_000


class SearchArea(NamedTuple):
    lat: float
    lng: float
    radius_meters: float = SEARCH_RADIUS_METERS

    @property
    def lat_range(self) -> tuple[float, float]:
        margin = math.degrees(self.radius_meters / EARTH_RADIUS_METERS)
        return max(self.lat - margin, -90), min(self.lat + margin, 90)

    @property
    def lng_range(self) -> tuple[float, float]:
        """Spans every longitude if the area contains a pole or crosses the antimeridian."""
        poleward_lat = max(abs(lat) for lat in self.lat_range)
        parallel_radius_meters = EARTH_RADIUS_METERS * math.cos(math.radians(poleward_lat))
        margin = math.degrees(self.radius_meters / parallel_radius_meters)
        if abs(self.lng) + margin > 180:
            return -180, 180
        return self.lng - margin, self.lng + margin
