"""One café is often mapped twice: as a point, and as its building."""

from collections.abc import MutableMapping
from itertools import groupby
from operator import itemgetter

from cupstamp.cafes.circle import Circle
from cupstamp.cafes.geometry import convert_to_degrees
from cupstamp.cafes.osm.tags import CafeRecord
from cupstamp.core.text import fold_text

DUPLICATE_RADIUS_METERS = 30
DUPLICATE_RADIUS_DEGREES = convert_to_degrees(DUPLICATE_RADIUS_METERS)


def build_name_key(name: str) -> str:
    return fold_text(name).replace(" ", "") or name


def is_same_site(record: CafeRecord, lat: float, lng: float) -> bool:
    return Circle(record.lat, record.lng, DUPLICATE_RADIUS_METERS).contains_position(lat, lng)


def merge_duplicates(records: MutableMapping[str, CafeRecord]) -> None:
    """Merge, in place, the `records` with the same name and site. Their order has no effect."""
    keys = sorted(
        (build_name_key(row.name), row.lat, place_id) for place_id, row in records.items()
    )
    for _name_key, branch_keys in groupby(keys, key=itemgetter(0)):
        branches: list[CafeRecord] = []
        for *_, place_id in branch_keys:
            record = records[place_id]
            if kept_id := _find_duplicate_id(branches, record):
                records[kept_id] = _fill_missing_details(records[kept_id], record)
                del records[place_id]
            else:
                branches.append(record)


def _find_duplicate_id(branches: list[CafeRecord], record: CafeRecord) -> str | None:
    """`branches` run south to north, and `record` is north of them all."""
    for branch in reversed(branches):
        if record.lat - branch.lat > DUPLICATE_RADIUS_DEGREES:
            break
        if is_same_site(record, branch.lat, branch.lng):
            return branch.place_id
    return None


def _fill_missing_details(record: CafeRecord, duplicate: CafeRecord) -> CafeRecord:
    address_source = record if record.street else duplicate
    return record._replace(
        street=address_source.street,
        house_number=address_source.house_number,
        hours_text=record.hours_text or duplicate.hours_text,
        website=record.website or duplicate.website,
    )
