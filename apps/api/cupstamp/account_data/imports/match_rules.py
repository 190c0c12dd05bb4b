"""Decides one row. A café is matched only if no other could be meant; otherwise it is offered."""

from collections.abc import Sequence
from dataclasses import dataclass

from django.db import models

from cupstamp.account_data.imports.indexes import Candidate, NameIndex
from cupstamp.account_data.imports.names import Name, parse_name
from cupstamp.account_data.imports.rows import SkipReason, SourceRow
from cupstamp.core.text import fold_text

EXPORTED_POINT_METERS = 1
SAME_POINT_METERS = 10
SAME_BUILDING_METERS = 40
SAME_NAME_METERS = 100
SEARCH_RADIUS_METERS = 250
MAX_CANDIDATE_COUNT = 50

# The metres to each café within `SEARCH_RADIUS_METERS`, nearest first.
Distances = dict[Candidate, float]


class Outcome(models.TextChoices):
    MATCHED = "matched"
    AMBIGUOUS = "ambiguous"
    NEW = "new"
    SKIPPED = "skipped"


@dataclass(frozen=True)
class Match:
    outcome: Outcome
    cafe_id: str | None = None
    candidate_ids: Sequence[str] = ()
    skip_reason: SkipReason | None = None


def build_skip(reason: SkipReason, cafe_id: str | None = None) -> Match:
    return Match(Outcome.SKIPPED, cafe_id, skip_reason=reason)


def match_by_position(row: SourceRow, distances: Distances) -> Match:
    in_building = _list_within(distances, SAME_BUILDING_METERS)
    if row.name is None:
        return _offer_candidates(in_building) or build_skip(SkipReason.NO_CAFE_AT_POSITION)
    if row.is_from_export:
        return _match_exported_row(row.name, distances)

    name = parse_name(row.name)
    match _list_best_candidates(name, distances):
        case [cafe] if not cafe.is_closed and _is_certain(name, cafe, distances[cafe]):
            return Match(Outcome.MATCHED, str(cafe.id))
    similar = [cafe for cafe in distances if cafe.has_similar_name(name)]
    return _offer_candidates(list(dict.fromkeys(similar + in_building))) or Match(Outcome.NEW)


def match_by_name(name_text: str, row: SourceRow, index: NameIndex) -> Match:
    name = parse_name(name_text)
    branches = index.find_branches(name.distinctive_words) or _find_chain_branches(name, index)
    elsewhere = _find_branches_elsewhere(row, branches)
    match list(branches):
        case [cafe] if name.is_interchangeable(cafe.name) and not elsewhere:
            return Match(Outcome.MATCHED, str(cafe.id))

    candidates = sorted(
        branches,
        key=lambda cafe: (
            cafe in elsewhere,
            not name.is_same(cafe.name),
            row.address is not None and not cafe.street_words,
            index.measure_to_center(cafe),
        ),
    )
    return _offer_candidates(candidates) or build_skip(SkipReason.NOT_IN_CITY)


def _list_within(distances: Distances, max_meters: float) -> list[Candidate]:
    return [cafe for cafe, meters in distances.items() if meters <= max_meters]


def _list_same_name(name: Name, distances: Distances, max_meters: float) -> list[Candidate]:
    return [cafe for cafe in _list_within(distances, max_meters) if name.is_same(cafe.name)]


def _match_exported_row(name_text: str, distances: Distances) -> Match:
    """An export's names and positions are exact, so any difference may mean another café."""
    at_point = _list_within(distances, EXPORTED_POINT_METERS)
    identical = [cafe for cafe in at_point if cafe.name_text == name_text]
    if len(identical) == 1:
        return Match(Outcome.MATCHED, str(identical[0].id))
    same_name = _list_same_name(parse_name(name_text), distances, SAME_NAME_METERS)
    return _offer_candidates(same_name) or Match(Outcome.NEW)


def _list_best_candidates(name: Name, distances: Distances) -> list[Candidate]:
    if at_point := _list_same_name(name, distances, SAME_POINT_METERS):
        return at_point
    if same_name := _list_same_name(name, distances, SAME_NAME_METERS):
        in_building = _list_within(distances, SAME_BUILDING_METERS)
        return list({*same_name, *(cafe for cafe in in_building if cafe.has_similar_name(name))})
    return [cafe for cafe in distances if cafe.has_similar_name(name)]


def _is_certain(name: Name, cafe: Candidate, meters: float) -> bool:
    if meters <= SAME_BUILDING_METERS:
        return cafe.contains_name(name) or name.is_variant_of(cafe.name)
    return meters <= SAME_NAME_METERS and name.is_interchangeable(cafe.name)


def _find_chain_branches(name: Name, index: NameIndex) -> set[Candidate]:
    """Drop words from the end of a name such as "Bewley's Grafton Street" until a café has it."""
    for word_count in reversed(range(1, len(name.distinctive_words))):
        chain_words = name.distinctive_words[:word_count]
        if index.has_name(chain_words):
            return index.find_branches(chain_words)
    return set()


def _find_branches_elsewhere(row: SourceRow, branches: set[Candidate]) -> set[Candidate]:
    """Return the `branches` whose city or street differs from the one that `row` states."""
    city = fold_text(row.city or "")
    address_words = set(fold_text(row.address or "").split())
    return {
        cafe
        for cafe in branches
        if (city and cafe.folded_city_name not in city)
        or (address_words and not cafe.street_words <= address_words)
    }


def _offer_candidates(candidates: list[Candidate]) -> Match | None:
    candidate_ids = [str(cafe.id) for cafe in candidates[:MAX_CANDIDATE_COUNT]]
    return Match(Outcome.AMBIGUOUS, candidate_ids=candidate_ids) if candidate_ids else None
