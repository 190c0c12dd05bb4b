from collections import Counter, defaultdict

from django.db import transaction
from django.db.models import F, QuerySet

from cupstamp.cafes.cafe_counts import refresh_cafe_counts_around
from cupstamp.cafes.models import Cafe
from cupstamp.cafes.osm.elements import Position, compute_bounds
from cupstamp.cafes.osm.reader import CafeExtract
from cupstamp.cafes.osm.tags import PLACE_ID_PREFIX


@transaction.atomic
def close_missing_cafes(extract: CafeExtract) -> int:
    """Close the imported cafés in the extract's area that it lacks, and return their count.

    The bounding box of a country includes parts of its neighbours. So a city is part of the area
    only if the extract has at least half of its stored cafés inside the box.
    """
    place_ids = {record.place_id for record in extract.records} | extract.place_ids_without_position
    present_counts: Counter[int] = Counter()
    missing_ids_by_city = defaultdict(list)
    rows = _list_closable_cafes(extract).values_list("id", "city_id", "provider_place_id")
    for cafe_id, city_id, place_id in rows.iterator():
        if place_id in place_ids:
            present_counts[city_id] += 1
        else:
            missing_ids_by_city[city_id].append(cafe_id)

    missing_cafes = Cafe.objects.filter(
        id__in=[
            cafe_id
            for city_id, missing_ids in missing_ids_by_city.items()
            if present_counts[city_id] >= len(missing_ids)
            for cafe_id in missing_ids
        ]
    ).exclude(corrected_fields__contains=["is_closed"])
    closed_count = missing_cafes.update(
        is_closed=True, last_fetched_at=extract.metadata.snapshot_at or F("last_fetched_at")
    )
    for cafe in missing_cafes.iterator():
        refresh_cafe_counts_around(cafe)
    return closed_count


def _list_closable_cafes(extract: CafeExtract) -> QuerySet[Cafe]:
    bounds = extract.metadata.bounds or compute_bounds(
        Position(record.lat, record.lng) for record in extract.records
    )
    if bounds is None:
        return Cafe.objects.none()
    cafes = Cafe.objects.listed().filter(
        provider_place_id__startswith=PLACE_ID_PREFIX,
        lat__range=(bounds.south, bounds.north),
        lng__range=(bounds.west, bounds.east),
    )
    if snapshot_at := extract.metadata.snapshot_at:
        return cafes.exclude(last_fetched_at__gt=snapshot_at)
    return cafes
