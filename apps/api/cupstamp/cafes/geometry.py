"""Positions as points on the unit sphere, which has no seam at the antimeridian or the poles."""

import math
from collections.abc import Iterable
from typing import Self, TypeVar

from django.db import models
from django.db.backends.base.base import BaseDatabaseWrapper
from django.db.models.functions import ASin, Cos, Least, Radians, Sin
from django.db.models.lookups import LessThanOrEqual

EARTH_RADIUS_METERS = 6_371_008.8

Vector = tuple[float, float, float]


def to_vector(lat: float, lng: float) -> Vector:
    lat_radians, lng_radians = math.radians(lat), math.radians(lng)
    return (
        math.cos(lat_radians) * math.cos(lng_radians),
        math.cos(lat_radians) * math.sin(lng_radians),
        math.sin(lat_radians),
    )


def measure_meters(start: Vector, end: Vector) -> float:
    """Return the great-circle distance between two unit vectors."""
    return 2 * EARTH_RADIUS_METERS * math.asin(min(1.0, math.dist(start, end) / 2))


def convert_to_degrees(distance_meters: float) -> float:
    return math.degrees(distance_meters / EARTH_RADIUS_METERS)


class CubeField(models.Field[str, str]):
    """A column of PostgreSQL's `cube` extension."""

    def db_type(self, connection: BaseDatabaseWrapper) -> str:
        return "cube"


class Cube(models.Func):
    template = "cube(ARRAY[%(expressions)s]::double precision[])"
    output_field = CubeField()


class EnlargedCube(models.Func):
    template = "cube_enlarge(%(expressions)s, 3)"
    output_field = CubeField()


class IsInsideCube(models.Func):
    template = "(%(expressions)s)"
    arg_joiner = " <@ "
    output_field = models.BooleanField()


class IsInsideAnyCube(models.Func):
    template = "(%(expressions)s::cube[]))"
    arg_joiner = " <@ ANY("
    output_field = models.BooleanField()


class ChordLength(models.Func):
    template = "(%(expressions)s)"
    arg_joiner = " <-> "
    output_field = models.FloatField()


class PositionedModel(models.Model):
    lat = models.FloatField()
    lng = models.FloatField()
    # An index on earthdistance's ll_to_earth() would be shorter, but fails to restore from a dump.
    position = models.GeneratedField(
        expression=Cube(
            Cos(Radians("lat")) * Cos(Radians("lng")),
            Cos(Radians("lat")) * Sin(Radians("lng")),
            Sin(Radians("lat")),
        ),
        output_field=CubeField(),
        db_persist=True,
    )

    class Meta:
        abstract = True


PositionedT = TypeVar("PositionedT", bound=PositionedModel)


class PositionedQuerySet(models.QuerySet[PositionedT]):
    def within(self, lat: float, lng: float, radius_meters: float) -> Self:
        return self.filter(build_radius_filter(build_point(to_vector(lat, lng)), radius_meters))

    def nearest(self, lat: float, lng: float, radius_meters: float | None = None) -> Self:
        """Order by distance from (lat, lng) and annotate `distance_meters`.

        Add no second sort key: PostgreSQL 15 then sorts every row instead of reading the index.
        """
        chord_length = ChordLength("position", build_point(to_vector(lat, lng)))
        rows = self if radius_meters is None else self.within(lat, lng, radius_meters)
        return rows.order_by(chord_length).annotate(
            distance_meters=ASin(Least(chord_length / 2, 1.0)) * (2 * EARTH_RADIUS_METERS)
        )


def build_point(vector: Vector) -> models.Value:
    """Return a `cube` literal, which has the form `(x, y, z)`."""
    return models.Value(str(vector), CubeField())


def build_radius_filter(origin: models.Value | models.F, radius_meters: float) -> models.Q:
    """Return a filter on `position`: a bounding box for the index, then the exact radius."""
    max_chord_length = 2 * math.sin(min(math.pi, radius_meters / EARTH_RADIUS_METERS) / 2)
    return models.Q(
        IsInsideCube("position", EnlargedCube(origin, max_chord_length)),
        LessThanOrEqual(ChordLength("position", origin), max_chord_length),
    )


def build_boxes_filter(groups: Iterable[list[Vector]], margin_meters: float) -> models.Func:
    """Return a filter on `position`: inside the bounding box of any group, plus the margin."""
    margin = margin_meters / EARTH_RADIUS_METERS
    boxes = []
    for vectors in groups:
        axes = list(zip(*vectors, strict=True))
        lower_corner = tuple(min(axis) - margin for axis in axes)
        upper_corner = tuple(max(axis) + margin for axis in axes)
        boxes.append(f"{lower_corner}, {upper_corner}")
    return IsInsideAnyCube("position", models.Value(boxes))
