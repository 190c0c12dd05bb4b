from collections import Counter
from datetime import timedelta
from heapq import nlargest
from typing import Any
from uuid import UUID

from django.db.models import (
    Case,
    Count,
    Exists,
    F,
    OuterRef,
    Q,
    QuerySet,
    Subquery,
    TextChoices,
    Value,
    When,
)
from django.db.models.functions import Coalesce
from django.http import Http404
from django.utils import timezone

from cupstamp.accounts.models import Profile
from cupstamp.core.expressions import SubqueryCount
from cupstamp.core.pagination import PAGE_SIZE, Page, paginate_queryset
from cupstamp.core.querysets import build_once_per_viewer
from cupstamp.core.text import fold_text
from cupstamp.core.trigrams import build_trigram_filter, is_word_start_only
from cupstamp.social.models import Follow
from cupstamp.social.selectors import (
    count_followers,
    get_follower_ids,
    list_visible_follows,
    list_visible_profiles,
)
from cupstamp.visits.models import Visit

EMPTY_PASSPORT = {"stamp_count": 0, "cafe_count": 0, "city_count": 0, "country_count": 0}
SEARCH_ORDERING = ["rank", "handle"]
SUGGESTION_VISIT_COUNT = 200
# A new followee stays listed this long, so that the rows do not move between two taps on Follow.
SUGGESTION_RETENTION = timedelta(minutes=10)


class FollowState(TextChoices):
    NONE = "none"
    REQUESTED = "requested"
    FOLLOWING = "following"


def get_profile_detail(viewer_id: UUID, profile_id: UUID) -> dict[str, Any]:
    """Load all that `ProfileDetailSerializer` reads. The counts cover what `viewer_id` may see."""
    row = _select_profile_details(viewer_id).filter(id=profile_id).first()
    if row is None:
        raise Http404
    # These counts can cover thousands of rows. As subqueries, PostgreSQL would plan them for the
    # average member instead of for `profile_id`.
    follower_count = count_followers(viewer_id, profile_id)
    passport = _select_passport_counts(viewer_id).filter(profile_id=profile_id).first()
    return {**row, "follower_count": follower_count, "passport": passport or EMPTY_PASSPORT}


def search_profiles(viewer_id: UUID, query: str, cursor: str | None) -> Page[Profile]:
    """Find each word of `query` in names and handles.

    Handles that start with `query` come first, led by an exact one, then names that start with it.
    """
    folded_query = fold_text(query)
    if not folded_query:
        return Page([], None)
    profiles = _select_profile_rows(viewer_id)
    has_handle_prefix = Q(handle__startswith=query.lower().removeprefix("@"))

    # For a common name the first rank fills the page from an index, with no sort of all matches.
    handle_matches = profiles.filter(has_handle_prefix).annotate(rank=Value(0))
    page: Page[Profile] = paginate_queryset(handle_matches, SEARCH_ORDERING, cursor)
    if page.next is not None:
        return page

    rank = Case(
        When(has_handle_prefix, then=0),
        When(search_text__startswith=folded_query, then=1),
        default=2,
    )
    has_words = [
        build_trigram_filter(word) if is_word_start_only(word) else Q(search_text__contains=word)
        for word in folded_query.split()
    ]
    matches = profiles.filter(*has_words).annotate(rank=rank)
    return paginate_queryset(matches, SEARCH_ORDERING, cursor)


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


@build_once_per_viewer
def _select_profile_details(viewer_id: UUID) -> QuerySet[Profile, Any]:
    follows = list_visible_follows(viewer_id, "followee").filter(follower=OuterRef("id"))
    follow_of_viewer = get_follower_ids(viewer_id).filter(follower=OuterRef("id"))
    profiles = _select_profile_rows(viewer_id).annotate(
        following_count=SubqueryCount(follows.values("followee_id")),
        follows_viewer=Exists(follow_of_viewer),
    )
    return profiles.values()


@build_once_per_viewer
def _select_passport_counts(viewer_id: UUID) -> QuerySet[Visit, Any]:
    """Return one row for each member with a visit that `viewer_id` may see."""
    # The condition always holds. It lets PostgreSQL read a member's stamps as one index range.
    visits = Visit.objects.visible_to(viewer_id).filter(stamp__profile_id=F("profile_id"))
    return (
        visits.values("profile_id")
        .annotate(
            stamp_count=Count("id"),
            cafe_count=Count("cafe_id", distinct=True),
            city_count=Count("stamp__city_id", distinct=True),
            country_count=Count("stamp__country_code", distinct=True),
        )
        .order_by("profile_id")
    )
