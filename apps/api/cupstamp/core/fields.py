from typing import Any

from rest_framework import serializers
from rest_framework.fields import empty


class OptionalTextField(serializers.CharField):
    """Text that is null when absent. Requests may send '' or null; both validate to None."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(allow_blank=True, allow_null=True, **kwargs)

    def run_validation(self, data: Any = empty) -> Any:
        return super().run_validation(data) or None

    def get_attribute(self, instance: Any) -> Any:
        return super().get_attribute(instance) or None


def round_coordinate(degrees: float) -> float:
    """Turn a value such as 5e-324 into 0: PostgreSQL's radians() underflows on it."""
    return round(degrees, 15)


class CoordinateField(serializers.FloatField):
    def to_internal_value(self, data: Any) -> float:
        return round_coordinate(super().to_internal_value(data))


class LatitudeField(CoordinateField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(min_value=-90, max_value=90, **kwargs)


class LongitudeField(CoordinateField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(min_value=-180, max_value=180, **kwargs)
