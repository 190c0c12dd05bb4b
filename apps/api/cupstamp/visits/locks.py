"""Row locks for writes to a member's own data.

Take them in this order to avoid deadlocks: the profile, then cafés, then any other row. They are
FOR NO KEY UPDATE locks, which do not block inserts that refer to the locked row.
"""

from collections.abc import Iterable
from uuid import UUID

from django.shortcuts import get_object_or_404

from cupstamp.accounts.models import Profile
from cupstamp.cafes.models import Cafe


def lock_profile(profile_id: UUID) -> Profile:
    """Serialize the member's writes, so that their revisions commit in order."""
    return get_object_or_404(Profile.objects.select_for_update(no_key=True), id=profile_id)


def lock_visible_cafe(profile_id: UUID, cafe_id: UUID) -> Cafe:
    """Serialize the writes that change the café's stats or copy its fields."""
    cafes = Cafe.objects.visible_to(profile_id).select_for_update(no_key=True)
    return get_object_or_404(cafes, id=cafe_id)


def lock_cafes(cafe_ids: Iterable[UUID]) -> list[UUID]:
    """Lock the cafés in id order and return their ids."""
    cafes = Cafe.objects.filter(id__in=cafe_ids).order_by("id").select_for_update(no_key=True)
    return list(cafes.values_list("id", flat=True))
