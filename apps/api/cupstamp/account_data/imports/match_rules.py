"""Decides one row. A café is matched only if no other could be meant; otherwise it is offered."""

from collections.abc import Sequence
from dataclasses import dataclass

from django.db import models

from cupstamp.account_data.imports.indexes import Candidate, NameIndex
from cupstamp.account_data.imports.names import Name, parse_name
from cupstamp.account_data.imports.rows import SkipReason, SourceRow

SAME_POINT_METERS = 10
SAME_BUILDING_METERS = 40
SAME_NAME_METERS = 100
SEARCH_RADIUS_METERS = 250
MAX_CANDIDATE_COUNT = 50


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


def match_by_position(row: SourceRow, distances: dict[Candidate, float]) -> Match:
    """`distances` holds the metres to each café within `SEARCH_RADIUS_METERS`, nearest first."""
    in_building = [cafe for cafe, meters in distances.items() if meters <= SAME_BUILDING_METERS]
    if row.name is None:
        return _offer_candidates(in_building) or build_skip(SkipReason.NO_CAFE_AT_POSITION)

    name = parse_name(row.name)
    same_name = [
        cafe
        for cafe, meters in distances.items()
        if meters <= SAME_NAME_METERS and name.is_same(cafe.name)
    ]
    at_point = [cafe for cafe in same_name if distances[cafe] <= SAME_POINT_METERS]
    if len(at_point) == 1:
        return Match(Outcome.MATCHED, str(at_point[0].id))
    if row.is_from_export:
        # Its name and position are exact, so a neighbour with another name is another café.
        return _offer_candidates(same_name) or Match(Outcome.NEW)

    likely = {*same_name, *(cafe for cafe in in_building if _has_similar_name(cafe, name))}
    if len(likely) == 1:
        return Match(Outcome.MATCHED, str(likely.pop().id))
    similar = [cafe for cafe in distances if _has_similar_name(cafe, name)]
    return _offer_candidates(list(dict.fromkeys(similar + in_building))) or Match(Outcome.NEW)


def match_by_name(name_text: str, index: NameIndex) -> Match:
    name = parse_name(name_text)
    branches = index.find_branches(name.distinctive_words)
    if len(branches) == 1:
        [cafe] = branches
        if name.is_same(cafe.name) and not name.has_conflicting_generic_words(cafe.name):
            return Match(Outcome.MATCHED, str(cafe.id))

    candidates = sorted(
        branches or _find_chain_branches(name, index),
        key=lambda cafe: (not name.is_same(cafe.name), cafe.name_text, cafe.lat),
    )
    return _offer_candidates(candidates) or build_skip(SkipReason.NOT_IN_CITY)


def _has_similar_name(cafe: Candidate, name: Name) -> bool:
    return cafe.search_words.issuperset(name.distinctive_words) or name.is_similar(cafe.name)


def _find_chain_branches(name: Name, index: NameIndex) -> set[Candidate]:
    """Drop words from the end of a name such as "Bewley's Grafton Street" until a café has it."""
    for word_count in reversed(range(1, len(name.distinctive_words))):
        chain_words = name.distinctive_words[:word_count]
        if index.has_name(chain_words):
            return index.find_branches(chain_words)
    return set()


def _offer_candidates(candidates: list[Candidate]) -> Match | None:
    candidate_ids = [str(cafe.id) for cafe in candidates[:MAX_CANDIDATE_COUNT]]
    return Match(Outcome.AMBIGUOUS, candidate_ids=candidate_ids) if candidate_ids else None
