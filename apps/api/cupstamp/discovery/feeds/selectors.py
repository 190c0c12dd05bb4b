from heapq import nlargest
from itertools import chain
from uuid import UUID

from django.contrib.postgres.expressions import ArraySubquery
from django.db.models import OuterRef, Subquery

from cupstamp.core.pagination import PAGE_SIZE, Page, filter_after_cursor, paginate_queryset
from cupstamp.interactions.selectors import select_visits_with_interactions
from cupstamp.social.models import Follow
from cupstamp.visits.models import Visit, VisitQuerySet
from cupstamp.visits.selectors import select_visible_visits, select_visit_details

NEWEST_FIRST = ["-sequence"]


def get_community_page(viewer_id: UUID, cursor: str | None) -> Page[Visit]:
    return _paginate_visits(select_visits_with_interactions(viewer_id).public(), cursor)


def get_following_page(viewer_id: UUID, cursor: str | None) -> Page[Visit]:
    sequences = _list_next_sequences(viewer_id, cursor, limit=PAGE_SIZE + 1)
    visits = select_visits_with_interactions(viewer_id).filter(sequence__in=sequences)
    return _paginate_visits(visits, cursor)


def get_profile_visit_page(viewer_id: UUID, profile_id: UUID, cursor: str | None) -> Page[Visit]:
    visits = select_visits_with_interactions(viewer_id).filter(profile_id=profile_id)
    return _paginate_visits(visits, cursor)


def _paginate_visits(visits: VisitQuerySet, cursor: str | None) -> Page[Visit]:
    """Load all that `FeedVisitSerializer` reads in one query."""
    return paginate_queryset(select_visit_details(visits), NEWEST_FIRST, cursor)


def _list_next_sequences(viewer_id: UUID, cursor: str | None, limit: int) -> list[int]:
    """Merge the next `limit` visits of each of the `limit` most recently active followees.

    Given several followees in one condition, PostgreSQL scans every member's visits from the
    newest until it has a page, which takes seconds when the followees are inactive.
    """
    visits = select_visible_visits(viewer_id).filter(profile_id=OuterRef("followee_id"))
    next_visits = filter_after_cursor(visits, NEWEST_FIRST, cursor).order_by(*NEWEST_FIRST)
    sequences = next_visits.values("sequence")
    sequence_lists = (
        Follow.objects.filter(follower_id=viewer_id, is_pending=False)
        .order_by(Subquery(sequences[:1]).desc(nulls_last=True))
        .values_list(ArraySubquery(sequences[:limit]), flat=True)
    )
    return nlargest(limit, chain.from_iterable(sequence_lists[:limit]))
