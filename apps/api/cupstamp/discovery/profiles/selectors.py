from collections import Counter
from datetime import timedelta
from heapq import nlargest
from typing import Any
from uuid import UUID

from django.contrib.postgres.aggregates import BoolOr
from django.db.models import Case, Count, OuterRef, Q, QuerySet, Subquery, TextChoices, Value, When
from django.db.models.functions import Coalesce
from django.http import Http404
from django.utils import timezone

from cupstamp.accounts.models import Profile
from cupstamp.core.pagination import PAGE_SIZE, Page, paginate_queryset
from cupstamp.core.querysets import build_once_per_viewer
from cupstamp.core.text import fold_text
from cupstamp.core.trigrams import build_trigram_filter, is_word_start_only
from cupstamp.social.models import Follow
from cupstamp.social.selectors import count_followers, get_followee_ids, list_visible_profiles
from cupstamp.visits.models import Visit
from cupstamp.visits.selectors import select_visible_visits

SUGGESTION_VISIT_COUNT = 200
# A new followee stays listed this long, so that the rows do not move between two taps on Follow.
SUGGESTION_RETENTION = timedelta(minutes=10)


class FollowState(TextChoices):
    NONE = "none"
    REQUESTED = "requested"
    FOLLOWING = "following"


def get_profile_detail(viewer_id: UUID, profile_id: UUID) -> dict[str, Any]:
    """Load all that `ProfileDetailSerializer` reads. The counts cover what `viewer_id` may see."""
    row = _select_profile_rows(viewer_id).filter(id=profile_id).values().first()
    if row is None:
        raise Http404
    followees = list_visible_profiles(viewer_id).filter(id__in=get_followee_ids(profile_id))
    # The ORM builds separate queries faster than one query with a subquery for each count.
    return {
        **row,
        **followees.aggregate(
            following_count=Count("id"), follows_viewer=BoolOr(Q(id=viewer_id), default=False)
        ),
        "follower_count": count_followers(viewer_id, profile_id),
        "passport": _count_passport(viewer_id, profile_id),
    }


def search_profiles(viewer_id: UUID, query: str, cursor: str | None) -> Page[Profile]:
    """Find each word of `query` in names and handles. An exact handle comes first."""
    folded_query = fold_text(query)
    if not folded_query:
        return Page([], None)
    handle = query.lower().removeprefix("@")
    rank = Case(
        When(handle=handle, then=0),
        When(Q(handle__startswith=handle) | Q(search_text__startswith=folded_query), then=1),
        default=2,
    )
    has_words = [
        build_trigram_filter(word) if is_word_start_only(word) else Q(search_text__contains=word)
        for word in folded_query.split()
    ]
    profiles = list_visible_profiles(viewer_id).filter(*has_words).annotate(rank=rank)
    return paginate_profiles(profiles, viewer_id, ["rank", "handle"], cursor)


def list_suggested_profiles(viewer_id: UUID) -> list[Profile]:
    """Rank the members whom `viewer_id` does not follow by their share of the latest visits."""
    latest_visits = Visit.objects.public().order_by("-sequence")[:SUGGESTION_VISIT_COUNT]
    visit_counts = Counter(latest_visits.values_list("profile_id", flat=True))
    earlier_follows = Follow.objects.filter(
        follower_id=viewer_id, created_at__lt=timezone.now() - SUGGESTION_RETENTION
    )
    profiles = (
        _select_profile_rows(viewer_id)
        .filter(id__in=visit_counts.keys() - {viewer_id})
        .exclude(id__in=earlier_follows.values("followee_id"))
        .order_by("handle")
    )
    return nlargest(PAGE_SIZE, profiles, key=lambda profile: visit_counts[profile.id])


def paginate_profiles(
    profiles: QuerySet[Profile], viewer_id: UUID, ordering: list[str], cursor: str | None
) -> Page[Profile]:
    """Load all that `ProfileRowSerializer` reads in one query."""
    return paginate_queryset(_annotate_follow_state(profiles, viewer_id), ordering, cursor)


@build_once_per_viewer
def _select_profile_rows(viewer_id: UUID) -> QuerySet[Profile]:
    return _annotate_follow_state(list_visible_profiles(viewer_id), viewer_id)


def _annotate_follow_state(profiles: QuerySet[Profile], viewer_id: UUID) -> QuerySet[Profile]:
    state = Case(
        When(is_pending=True, then=Value(FollowState.REQUESTED)),
        default=Value(FollowState.FOLLOWING),
    )
    follows = Follow.objects.filter(follower_id=viewer_id, followee=OuterRef("id"))
    return profiles.annotate(
        follow_state=Coalesce(Subquery(follows.values(state=state)), Value(FollowState.NONE))
    )


def _count_passport(viewer_id: UUID, profile_id: UUID) -> dict[str, int]:
    visits = select_visible_visits(viewer_id).filter(profile_id=profile_id)
    return visits.aggregate(
        stamp_count=Count("id"),
        cafe_count=Count("cafe_id", distinct=True),
        city_count=Count("stamp__city_id", distinct=True),
        country_count=Count("stamp__country_code", distinct=True),
    )
