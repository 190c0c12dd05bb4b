"""Closes the cafés that are gone from a file's area, which is decided city by city."""

from collections import defaultdict
from dataclasses import dataclass, field
from uuid import UUID

from django.db import transaction
from django.db.models import F, QuerySet

from cupstamp.cafes.cafe_counts import refresh_cafe_counts
from cupstamp.cafes.models import Cafe
from cupstamp.cafes.osm.elements import Position, compute_bounds
from cupstamp.cafes.osm.reader import CafeExtract
from cupstamp.cafes.osm.tags import PLACE_ID_PREFIX

MAX_OUTLIER_RATIO = 0.02


@dataclass
class CityCoverage:
    """Compares a city's stored cafés with a file and its bounding box."""

    present_count: int = 0
    missing_ids_inside: list[UUID] = field(default_factory=list)
    missing_ids_outside: list[UUID] = field(default_factory=list)

    def list_removed_ids(self, *, has_declared_bounds: bool) -> list[UUID]:
        # The box of a country includes parts of its neighbours, whose cafés the file lacks.
        if len(self.missing_ids_inside) > self.present_count:
            return []
        # A box drawn around the file's cafés shrinks when the outermost café is removed.
        has_few_outliers = len(self.missing_ids_outside) <= MAX_OUTLIER_RATIO * self.present_count
        if has_few_outliers and not has_declared_bounds:
            return self.missing_ids_inside + self.missing_ids_outside
        return self.missing_ids_inside


@transaction.atomic
def close_missing_cafes(extract: CafeExtract) -> int:
    """Return the count of closed cafés."""
    has_declared_bounds = extract.metadata.bounds is not None
    removed_ids = [
        cafe_id
        for coverage in _measure_coverage(extract)
        for cafe_id in coverage.list_removed_ids(has_declared_bounds=has_declared_bounds)
    ]
    cafes = Cafe.objects.filter(id__in=removed_ids)
    closed_count = cafes.update(
        is_closed=True, last_fetched_at=extract.metadata.snapshot_at or F("last_fetched_at")
    )
    refresh_cafe_counts(cafes.values_list("city_id", flat=True))
    return closed_count


def _measure_coverage(extract: CafeExtract) -> list[CityCoverage]:
    bounds = extract.metadata.bounds or compute_bounds(
        Position(record.lat, record.lng) for record in extract.records.values()
    )
    place_ids = extract.records.keys() | extract.place_ids_without_position
    coverage_by_city: dict[int, CityCoverage] = defaultdict(CityCoverage)
    rows = _list_closable_cafes(extract).values_list(
        "id", "city_id", "provider_place_id", "lat", "lng"
    )
    for cafe_id, city_id, place_id, lat, lng in rows.iterator():
        coverage = coverage_by_city[city_id]
        if place_id in place_ids:
            coverage.present_count += 1
        elif bounds and bounds.south <= lat <= bounds.north and bounds.west <= lng <= bounds.east:
            coverage.missing_ids_inside.append(cafe_id)
        else:
            coverage.missing_ids_outside.append(cafe_id)
    return list(coverage_by_city.values())


def _list_closable_cafes(extract: CafeExtract) -> QuerySet[Cafe]:
    cafes = (
        Cafe.objects.listed()
        .filter(provider_place_id__startswith=PLACE_ID_PREFIX)
        .exclude(corrected_fields__contains=["is_closed"])
    )
    if snapshot_at := extract.metadata.snapshot_at:
        return cafes.exclude(last_fetched_at__gt=snapshot_at)
    return cafes
