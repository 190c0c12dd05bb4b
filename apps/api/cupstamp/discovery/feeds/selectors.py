from uuid import UUID

from django.db.models import F, OuterRef, Subquery

from cupstamp.core.pagination import PAGE_SIZE, Page, filter_after_cursor, paginate_queryset
from cupstamp.interactions.selectors import annotate_interactions
from cupstamp.social.models import Follow
from cupstamp.visits.models import Visit, VisitQuerySet
from cupstamp.visits.selectors import select_visit_details

NEWEST_FIRST = ["-sequence"]


def get_community_page(viewer_id: UUID, cursor: str | None) -> Page[Visit]:
    return paginate_visible_visits(Visit.objects.public(), viewer_id, cursor)


def get_following_page(viewer_id: UUID, cursor: str | None) -> Page[Visit]:
    """Read only the followees who can appear on the page.

    Given all followees at once, PostgreSQL scans every member's visits from the newest until it
    has a page, which takes seconds when the followees are inactive.
    """
    latest_sequences = _get_latest_sequences(viewer_id, cursor, limit=PAGE_SIZE + 1)
    visits = Visit.objects.filter(profile_id__in=latest_sequences)
    if len(latest_sequences) > PAGE_SIZE:
        # Their latest visits alone fill the page, so no older visit is on it.
        visits = visits.filter(sequence__gte=min(latest_sequences.values()))
    return paginate_visible_visits(visits, viewer_id, cursor)


def paginate_visible_visits(
    visits: VisitQuerySet, viewer_id: UUID, cursor: str | None
) -> Page[Visit]:
    """Load all that `FeedVisitSerializer` reads in one query."""
    visible_visits = select_visit_details(visits.visible_to(viewer_id))
    return paginate_queryset(annotate_interactions(visible_visits, viewer_id), NEWEST_FIRST, cursor)


def _get_latest_sequences(viewer_id: UUID, cursor: str | None, limit: int) -> dict[UUID, int]:
    """Map the `limit` most recently active followees to their next visit after `cursor`."""
    visits = Visit.objects.visible_to(viewer_id).filter(profile_id=OuterRef("followee_id"))
    next_visits = filter_after_cursor(visits, NEWEST_FIRST, cursor).order_by(*NEWEST_FIRST)
    rows = (
        Follow.objects.filter(follower_id=viewer_id, is_pending=False)
        .annotate(latest_sequence=Subquery(next_visits.values("sequence")[:1]))
        .order_by(F("latest_sequence").desc(nulls_last=True))
        .values_list("followee_id", "latest_sequence")
    )
    return {followee_id: sequence for followee_id, sequence in rows[:limit] if sequence is not None}
