from collections.abc import Mapping, Sequence
from typing import NamedTuple
from uuid import UUID

from django.db import transaction
from rest_framework.exceptions import NotFound

from cupstamp.cafes.cafe_counts import refresh_cafe_counts
from cupstamp.cafes.city_locator import Locality, find_localities, find_locality
from cupstamp.cafes.models import Cafe, build_cafe_search_text
from cupstamp.core.fields import round_coordinate


class NewCafe(NamedTuple):
    cafe_id: UUID
    name: str
    lat: float
    lng: float
    address: str | None = None


def add_cafe(profile_id: UUID, new_cafe: NewCafe) -> tuple[Cafe, bool]:
    """Return the café and whether it was created. Only profile_id sees it until `publish_cafe`."""
    values = _build_field_values(profile_id, new_cafe, find_locality(new_cafe.lat, new_cafe.lng))
    cafe, is_created = Cafe.objects.get_or_create(id=new_cafe.cafe_id, defaults=values)
    if cafe.added_by_id != profile_id:
        raise NotFound
    return cafe, is_created


def add_cafes_in_bulk(profile_id: UUID, new_cafes: Sequence[NewCafe]) -> None:
    """Add cafés as `add_cafe` does, ignoring the ids that are already stored."""
    localities = find_localities([(row.lat, row.lng) for row in new_cafes])
    cafes = [
        Cafe(**_build_field_values(profile_id, row, locality))
        for row, locality in zip(new_cafes, localities, strict=True)
    ]
    Cafe.objects.bulk_create(cafes, ignore_conflicts=True)


def publish_cafe(cafe: Cafe) -> None:
    """Make a member's café visible to everyone. Makes no query for one that already is."""
    if cafe.private_to_id is None:
        return
    cafe.private_to = None
    cafe.save(update_fields=["private_to"])
    _refresh_counts_on_commit([cafe.city_id])


@transaction.atomic
def correct_cafe(cafe_id: UUID, corrections: Mapping[str, object]) -> Cafe:
    """Apply data validated by `CafeCorrectionSerializer`, and protect what changed from imports."""
    cafe = Cafe.objects.select_for_update(no_key=True).get(id=cafe_id)
    previous_city_id = cafe.city_id

    changed_fields = cafe.assign_fields(
        {field: "" if value is None else value for field, value in corrections.items()}
    )
    if "name" in changed_fields:
        cafe.search_text = build_cafe_search_text(cafe.name)
        changed_fields.add("search_text")
    if changed_fields & {"lat", "lng"}:
        locality = find_locality(cafe.lat, cafe.lng)
        cafe.assign_fields(locality)
        changed_fields |= {"lat", "lng", *locality}
    cafe.corrected_fields = sorted({*cafe.corrected_fields, *changed_fields})
    cafe.save()

    if changed_fields & {"is_closed", "city_id"}:
        _refresh_counts_on_commit([previous_city_id, cafe.city_id])
    return cafe


def _build_field_values(profile_id: UUID, cafe: NewCafe, locality: Locality) -> dict[str, object]:
    return {
        "id": cafe.cafe_id,
        "provider_place_id": f"member:{cafe.cafe_id}",
        "name": cafe.name,
        "search_text": build_cafe_search_text(cafe.name),
        "address": cafe.address or "",
        "lat": round_coordinate(cafe.lat),
        "lng": round_coordinate(cafe.lng),
        "added_by_id": profile_id,
        "private_to_id": profile_id,
        **locality,
    }


def _refresh_counts_on_commit(city_ids: list[int]) -> None:
    transaction.on_commit(lambda: refresh_cafe_counts(city_ids), robust=True)
