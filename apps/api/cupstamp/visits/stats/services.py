from collections.abc import Collection
from uuid import UUID

from django.db import transaction
from django.db.models import Avg, Case, Count, Exists, OuterRef, When
from django.db.models.functions import Round

from cupstamp.visits.locks import lock_cafes
from cupstamp.visits.models import CafeStats, Visit
from cupstamp.visits.models.visits import IS_PUBLIC

MIN_VISITOR_COUNT = 3


@transaction.atomic
def recompute_visited_cafe_stats(profile_id: UUID) -> None:
    """Call after suspending or reinstating `profile_id`, in the same transaction."""
    visits = Visit.objects.filter(IS_PUBLIC, profile_id=profile_id)
    store_cafe_stats(lock_cafes(visits.values_list("cafe_id", flat=True)))


def store_cafe_stats(locked_cafe_ids: Collection[UUID]) -> None:
    """Without the cafés' locks, concurrent transactions would each miss the other's visit."""
    stats_by_cafe_id = {stats.cafe_id: stats for stats in _compute_stats(locked_cafe_ids)}
    CafeStats.objects.bulk_create(
        [stats_by_cafe_id.get(cafe_id, CafeStats(cafe_id=cafe_id)) for cafe_id in locked_cafe_ids],
        update_conflicts=True,
        unique_fields=["cafe"],
        update_fields=["visitor_count", "go_back_pct", "avg_cup", "avg_room"],
    )


def _compute_stats(cafe_ids: Collection[UUID]) -> list[CafeStats]:
    later_visits = Visit.objects.filter(
        IS_PUBLIC,
        cafe_id=OuterRef("cafe_id"),
        profile_id=OuterRef("profile_id"),
        visited_on__gt=OuterRef("visited_on"),
    )
    latest_visits = Visit.objects.public().filter(~Exists(later_visits), cafe_id__in=cafe_ids)
    # PostgreSQL averages integers as exact numerics, and rounds those half up.
    rows = latest_visits.values("cafe_id").annotate(
        visitor_count=Count("*"),
        go_back_pct=Round(Avg(Case(When(would_go_back=True, then=100), default=0))),
        avg_cup=Round(Avg("cup_score"), 1),
        avg_room=Round(Avg("room_score"), 1),
    )
    return [
        CafeStats(**row)
        if row["visitor_count"] >= MIN_VISITOR_COUNT
        else CafeStats(cafe_id=row["cafe_id"], visitor_count=row["visitor_count"])
        for row in rows
    ]
