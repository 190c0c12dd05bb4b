"""Stores the cafés of an extract, one batch and one transaction at a time."""

from collections import Counter, defaultdict
from collections.abc import Callable, Iterable
from dataclasses import dataclass, field
from random import Random
from uuid import UUID

from django.db import transaction

from cupstamp.cafes.cafe_counts import refresh_cafe_counts
from cupstamp.cafes.circle import Circle
from cupstamp.cafes.city_locator import Locality, find_localities
from cupstamp.cafes.grid import build_cell_filter, get_cell
from cupstamp.cafes.models import Cafe
from cupstamp.cafes.osm.addresses import format_address
from cupstamp.cafes.osm.duplicates import DUPLICATE_RADIUS_METERS, build_name_key, is_same_site
from cupstamp.cafes.osm.reader import CafeExtract
from cupstamp.cafes.osm.tags import CafeRecord, SkipReason

BATCH_SIZE = 2000


@dataclass
class ImportCounts:
    created: int = 0
    updated: int = 0
    unchanged: int = 0
    skipped: Counter[SkipReason] = field(default_factory=Counter)


class CafeImporter:
    def __init__(self, extract: CafeExtract, *, update_existing: bool = True) -> None:
        self._records = extract.records
        self._metadata = extract.metadata
        self._update_existing = update_existing
        self._counts = ImportCounts(skipped=extract.skip_counts.copy())

    def import_cafes(self, on_progress: Callable[[int], None] | None = None) -> ImportCounts:
        """`on_progress` receives the number of records processed so far."""
        processed_count = 0
        for place_ids in _list_batches(self._records.values()):
            batch = [self._records[place_id] for place_id in place_ids]
            self._store_batch(batch, find_localities([(row.lat, row.lng) for row in batch]))
            processed_count += len(batch)
            if on_progress:
                on_progress(processed_count)
        return self._counts

    @transaction.atomic
    def _store_batch(self, records: list[CafeRecord], localities: list[Locality]) -> None:
        stored_cafes = self._lock_stored_cafes(records)
        previous_city_ids = {cafe.city_id for cafe in stored_cafes.values()}
        created, updated, unchanged = [], [], []
        updated_fields: set[str] = set()
        for record, locality in zip(records, localities, strict=True):
            values = _build_field_values(record, locality)
            cafe = stored_cafes.get(record.place_id)
            if cafe is None:
                created.append(Cafe(**values, last_fetched_at=self._metadata.snapshot_at))
            elif not self._update_existing or self._metadata.is_older_than(cafe.last_fetched_at):
                self._counts.skipped[SkipReason.OUTDATED] += 1
            elif changed_fields := _assign_uncorrected_fields(cafe, values):
                updated.append(cafe)
                updated_fields |= changed_fields
            else:
                unchanged.append(cafe)

        Cafe.objects.bulk_create(created)
        _save_fields(updated, updated_fields)
        self._record_snapshot_time(updated + unchanged)
        if created or updated:
            refresh_cafe_counts(previous_city_ids | {cafe.city_id for cafe in created + updated})
        self._counts.created += len(created)
        self._counts.updated += len(updated)
        self._counts.unchanged += len(unchanged)

    def _lock_stored_cafes(self, records: list[CafeRecord]) -> dict[str, Cafe]:
        """Return the stored café of each record that has one, by the record's place id."""
        cafes = Cafe.objects.select_for_update(no_key=True).order_by("id")
        stored_cafes = cafes.in_bulk(
            [record.place_id for record in records], field_name="provider_place_id"
        )
        new_records = [record for record in records if record.place_id not in stored_cafes]
        place_ids_by_cafe_id = self._match_remapped_cafes(new_records)
        for cafe in cafes.filter(id__in=place_ids_by_cafe_id):
            stored_cafes[place_ids_by_cafe_id[cafe.id]] = cafe
        return stored_cafes

    def _match_remapped_cafes(self, records: list[CafeRecord]) -> dict[UUID, str]:
        """Find records stored under another id: redrawn by a mapper, or first added by a member."""
        if not records:
            return {}
        circles = [Circle(record.lat, record.lng, DUPLICATE_RADIUS_METERS) for record in records]
        # One cell can hold many batches, each of which would otherwise read all the earlier ones.
        lats = [lat for circle in circles for lat in circle.lat_range]
        cafes = Cafe.objects.filter(
            build_cell_filter(circles), lat__range=(min(lats), max(lats)), private_to=None
        )
        rows_by_name = defaultdict(list)
        for row in cafes.values_list("id", "provider_place_id", "name", "lat", "lng", named=True):
            if row.provider_place_id not in self._records:
                rows_by_name[build_name_key(row.name)].append(row)
        return {
            row.id: record.place_id
            for record in records
            for row in rows_by_name.get(build_name_key(record.name), ())
            if is_same_site(record, row.lat, row.lng)
        }

    def _record_snapshot_time(self, cafes: list[Cafe]) -> None:
        if snapshot_at := self._metadata.snapshot_at:
            cafe_ids = [cafe.id for cafe in cafes if cafe.last_fetched_at != snapshot_at]
            Cafe.objects.filter(id__in=cafe_ids).update(last_fetched_at=snapshot_at)


def _list_batches(records: Iterable[CafeRecord]) -> list[list[str]]:
    """Group the place ids of nearby cafés, which need the same cities."""
    keys = sorted((get_cell(row.lat, row.lng), row.lat, row.place_id) for row in records)
    place_ids = [place_id for *_, place_id in keys]
    batches = [place_ids[start : start + BATCH_SIZE] for start in range(0, len(keys), BATCH_SIZE)]
    # Inserting in sorted order doubles both the size of the position index and the time to fill it.
    random = Random(0)  # noqa: S311 (the order is no secret)
    random.shuffle(batches)
    for batch in batches:
        random.shuffle(batch)
    return batches


def _build_field_values(record: CafeRecord, locality: Locality) -> dict[str, object]:
    return {
        "provider_place_id": record.place_id,
        "name": record.name,
        "search_text": record.search_text,
        "address": format_address(record.street, record.house_number, locality["country_code"]),
        "hours_text": record.hours_text,
        "website": record.website,
        "lat": record.lat,
        "lng": record.lng,
        "is_closed": False,
        **locality,
    }


def _assign_uncorrected_fields(cafe: Cafe, values: dict[str, object]) -> set[str]:
    return cafe.assign_fields(
        {name: value for name, value in values.items() if name not in cafe.corrected_fields}
    )


def _save_fields(cafes: list[Cafe], field_names: set[str]) -> None:
    # An upsert is many times faster than bulk_update(), which builds a CASE for each field.
    Cafe.objects.bulk_create(
        cafes, update_conflicts=True, unique_fields=["id"], update_fields=field_names
    )
