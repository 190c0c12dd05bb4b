from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from django.db.models import Q

from cupstamp.accounts.models import Profile
from cupstamp.cafes.models import Cafe
from cupstamp.core.errors import ConflictError
from cupstamp.visits.models import SavedCafe, Tombstone, Visit
from cupstamp.visits.selectors import select_own_visits

# One revision changes at most one visit and one saved café.
REVISIONS_PER_PAGE = 250


class RevisionAheadError(ConflictError):
    default_code = "revision_ahead"
    default_detail = "This phone needs to download your data again."


@dataclass(frozen=True)
class Changes:
    revision: int
    has_more: bool = False
    visits: Sequence[Visit] = ()
    saved_cafes: Sequence[SavedCafe] = ()
    cafes: Sequence[Cafe] = ()
    deleted_visit_ids: Sequence[UUID] = ()
    deleted_saved_cafe_ids: Sequence[UUID] = ()


def get_changes(profile: Profile, since_revision: int) -> Changes:
    """Return one page of the rows whose last change came after `since_revision`."""
    if since_revision > profile.revision:
        raise RevisionAheadError
    if since_revision == profile.revision:
        return Changes(revision=since_revision)

    last_revision = min(profile.revision, since_revision + REVISIONS_PER_PAGE)
    has_more = last_revision < profile.revision
    is_in_page = Q(revision__gt=since_revision)
    # The last page has no upper bound: a concurrent write can move a row past `profile.revision`.
    if has_more:
        is_in_page &= Q(revision__lte=last_revision)
    visits = list(select_own_visits(profile.id).filter(is_in_page))
    saved_cafes = list(profile.saved_cafes.filter(is_in_page))
    tombstones = list(profile.tombstones.filter(is_in_page))
    cafe_ids = {visit.cafe_id for visit in visits} | {saved.cafe_id for saved in saved_cafes}
    return Changes(
        revision=last_revision,
        has_more=has_more,
        visits=visits,
        saved_cafes=saved_cafes,
        cafes=list(Cafe.objects.filter(id__in=cafe_ids)),
        deleted_visit_ids=_get_deleted_ids(tombstones, Tombstone.Kind.VISIT),
        deleted_saved_cafe_ids=_get_deleted_ids(tombstones, Tombstone.Kind.SAVED_CAFE),
    )


def _get_deleted_ids(tombstones: list[Tombstone], kind: Tombstone.Kind) -> list[UUID]:
    return [tombstone.object_id for tombstone in tombstones if tombstone.kind == kind]
