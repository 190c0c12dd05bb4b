from uuid import UUID

from django.db.models import QuerySet

from cupstamp.social.models import Block, Follow


def get_followee_ids(profile_id: UUID) -> QuerySet[Follow, UUID]:
    """Return a subquery of the profiles that `profile_id` follows, without pending requests."""
    follows = Follow.objects.filter(follower_id=profile_id, is_pending=False)
    return follows.values_list("followee_id", flat=True)


def get_follower_ids(profile_id: UUID) -> QuerySet[Follow, UUID]:
    """Return a subquery of the profiles that follow `profile_id`, without pending requests."""
    follows = Follow.objects.filter(followee_id=profile_id, is_pending=False)
    return follows.values_list("follower_id", flat=True)


def get_blocked_profile_ids(profile_id: UUID) -> QuerySet[Block, UUID]:
    """Return a subquery of the profiles that block `profile_id` or are blocked by it."""
    blocked_ids = Block.objects.filter(blocker_id=profile_id).values_list("blocked_id", flat=True)
    blocker_ids = Block.objects.filter(blocked_id=profile_id).values_list("blocker_id", flat=True)
    return blocked_ids.union(blocker_ids, all=True)
