from uuid import UUID

from django.db.models import Exists, F, OuterRef, Q, QuerySet
from django.shortcuts import get_object_or_404

from cupstamp.accounts.models import IS_LISTED, Profile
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


def build_visible_profile_condition(viewer_id: UUID, relation: str) -> Q:
    """Match the rows whose profile in the field `relation` is neither suspended nor blocked."""
    is_blocked = Q((f"{relation}_id__in", get_blocked_profile_ids(viewer_id)))
    return Q((f"{relation}__suspended_at", None)) & ~is_blocked


def list_visible_profiles(viewer_id: UUID) -> QuerySet[Profile]:
    return Profile.objects.filter(IS_LISTED).exclude(id__in=get_blocked_profile_ids(viewer_id))


def get_visible_profile(viewer_id: UUID, profile_id: UUID) -> Profile:
    """Raise the same 404 whether the profile is missing or not visible to `viewer_id`."""
    return get_object_or_404(list_visible_profiles(viewer_id), id=profile_id)


def list_blocked_profiles(blocker_id: UUID) -> QuerySet[Profile]:
    profiles = Profile.objects.filter(incoming_blocks__blocker_id=blocker_id, suspended_at=None)
    return profiles.annotate(block_id=F("incoming_blocks__id"))


def list_followers(viewer_id: UUID, followee_id: UUID, *, is_pending: bool) -> QuerySet[Profile]:
    profiles = list_visible_profiles(viewer_id).filter(
        outgoing_follows__followee_id=followee_id, outgoing_follows__is_pending=is_pending
    )
    return profiles.annotate(follow_id=F("outgoing_follows__id"))


def count_followers(viewer_id: UUID, followee_id: UUID) -> int:
    """Count the approved rows of `list_followers` without reading each follower's profile."""
    unlisted_follower = Profile.objects.filter(~IS_LISTED, id=OuterRef("follower_id"))
    is_blocked = Q(follower_id__in=get_blocked_profile_ids(viewer_id))
    return get_follower_ids(followee_id).filter(~Exists(unlisted_follower), ~is_blocked).count()


def list_followees(viewer_id: UUID, follower_id: UUID) -> QuerySet[Profile]:
    profiles = list_visible_profiles(viewer_id).filter(
        incoming_follows__follower_id=follower_id, incoming_follows__is_pending=False
    )
    return profiles.annotate(follow_id=F("incoming_follows__id"))
