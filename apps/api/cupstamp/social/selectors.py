from uuid import UUID

from django.db.models import Case, Exists, F, OuterRef, Q, QuerySet, When
from django.shortcuts import get_object_or_404

from cupstamp.accounts.models import IS_LISTED, Profile
from cupstamp.core.querysets import build_once_per_viewer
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
    blocks = Block.objects.filter(Q(blocker_id=profile_id) | Q(blocked_id=profile_id))
    other_id = Case(When(blocker_id=profile_id, then="blocked_id"), default="blocker_id")
    return blocks.values_list(other_id, flat=True)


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


def list_followees(viewer_id: UUID, follower_id: UUID) -> QuerySet[Profile]:
    profiles = list_visible_profiles(viewer_id).filter(
        incoming_follows__follower_id=follower_id, incoming_follows__is_pending=False
    )
    return profiles.annotate(follow_id=F("incoming_follows__id"))


def count_followers(viewer_id: UUID, followee_id: UUID) -> int:
    """Count the approved rows of `list_followers`."""
    return _select_follows_by_visible_followers(viewer_id).filter(followee_id=followee_id).count()


def list_visible_follows(viewer_id: UUID, relation: str) -> QuerySet[Follow]:
    """Keep the approved follows whose profile in the field `relation` is visible to `viewer_id`.

    Unlike a join with `list_visible_profiles`, this does not read each profile.
    """
    unlisted_profile = Profile.objects.filter(~IS_LISTED, id=OuterRef(f"{relation}_id"))
    is_blocked = Q((f"{relation}_id__in", get_blocked_profile_ids(viewer_id)))
    return Follow.objects.filter(~Exists(unlisted_profile), ~is_blocked, is_pending=False)


@build_once_per_viewer
def _select_follows_by_visible_followers(viewer_id: UUID) -> QuerySet[Follow]:
    return list_visible_follows(viewer_id, "follower")
