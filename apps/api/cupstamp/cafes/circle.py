import math
from typing import NamedTuple

from cupstamp.cafes.geometry import convert_to_degrees, measure_meters, to_vector


class Circle(NamedTuple):
    lat: float
    lng: float
    radius_meters: float

    @property
    def lat_range(self) -> tuple[float, float]:
        margin = convert_to_degrees(self.radius_meters)
        return max(self.lat - margin, -90), min(self.lat + margin, 90)

    @property
    def lng_range(self) -> tuple[float, float]:
        """Spans every longitude if the circle contains a pole or crosses the antimeridian."""
        poleward_lat = max(map(abs, self.lat_range))
        margin = convert_to_degrees(self.radius_meters) / math.cos(math.radians(poleward_lat))
        if abs(self.lng) + margin > 180:
            return -180, 180
        return self.lng - margin, self.lng + margin

    def contains_position(self, lat: float, lng: float) -> bool:
        distance_meters = measure_meters(to_vector(self.lat, self.lng), to_vector(lat, lng))
        return distance_meters <= self.radius_meters
