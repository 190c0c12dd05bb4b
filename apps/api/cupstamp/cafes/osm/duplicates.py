"""One café is often mapped twice: as a point, and as its building."""

from collections.abc import Iterable
from itertools import groupby

from cupstamp.cafes.geometry import convert_to_degrees, measure_meters, to_vector
from cupstamp.cafes.osm.tags import CafeRecord
from cupstamp.core.text import fold_text

DUPLICATE_RADIUS_METERS = 30
DUPLICATE_RADIUS_DEGREES = convert_to_degrees(DUPLICATE_RADIUS_METERS)


def build_name_key(name: str) -> str:
    return fold_text(name).replace(" ", "") or name


def is_same_site(record: CafeRecord, lat: float, lng: float) -> bool:
    distance_meters = measure_meters(to_vector(record.lat, record.lng), to_vector(lat, lng))
    return distance_meters <= DUPLICATE_RADIUS_METERS


def merge_duplicates(records: Iterable[CafeRecord]) -> list[CafeRecord]:
    """Merge records with the same name and site. The order of `records` has no effect."""
    keyed_records = sorted((build_name_key(record.name), record.lat, record) for record in records)
    merged_records = []
    for _name_key, rows in groupby(keyed_records, key=lambda row: row[0]):
        branches: list[CafeRecord] = []
        for *_, record in rows:
            _add_branch(branches, record)
        merged_records += branches
    return merged_records


def _add_branch(branches: list[CafeRecord], record: CafeRecord) -> None:
    """Append `record` to `branches`, which run south to north, or merge it into its duplicate."""
    for index in reversed(range(len(branches))):
        branch = branches[index]
        if record.lat - branch.lat > DUPLICATE_RADIUS_DEGREES:
            break
        if is_same_site(record, branch.lat, branch.lng):
            branches[index] = _fill_missing_details(branch, record)
            return
    branches.append(record)


def _fill_missing_details(record: CafeRecord, duplicate: CafeRecord) -> CafeRecord:
    address_source = record if record.street else duplicate
    return record._replace(
        street=address_source.street,
        house_number=address_source.house_number,
        hours_text=record.hours_text or duplicate.hours_text,
        website=record.website or duplicate.website,
    )
