from uuid import UUID

from django.db import transaction
from django.db.models import Q
from django.shortcuts import get_object_or_404
from rest_framework.exceptions import ValidationError

from cupstamp.accounts.models import Profile
from cupstamp.realtime.events import broadcast_event
from cupstamp.social.models import Block, Follow, NotificationKind
from cupstamp.social.selectors import get_visible_profile


@transaction.atomic
def create_follow(*, follower_id: UUID, followee_id: UUID) -> None:
    if follower_id == followee_id:
        raise ValidationError({"profile_id": "You can’t follow yourself."})
    _lock_profiles(follower_id, followee_id)
    followee = get_visible_profile(follower_id, followee_id)
    follow, is_created = Follow.objects.get_or_create(
        follower_id=follower_id,
        followee=followee,
        defaults={"is_pending": followee.approves_followers},
    )
    if is_created:
        kind = NotificationKind.FOLLOW_REQUEST if follow.is_pending else NotificationKind.FOLLOW
        follow.notifications.create(recipient=followee, actor_id=follower_id, kind=kind)
        _publish_relation_change(follower_id, followee_id)
    elif follow.is_pending and not followee.approves_followers:
        approve_follow(follower_id=follower_id, followee_id=followee_id)


@transaction.atomic
def approve_follow(*, follower_id: UUID, followee_id: UUID) -> None:
    """Do nothing if the request is already approved or was withdrawn."""
    _lock_profiles(follower_id, followee_id)
    follow = Follow.objects.filter(
        follower_id=follower_id, followee_id=followee_id, is_pending=True
    ).first()
    if follow is None:
        return
    follow.is_pending = False
    follow.save(update_fields=["is_pending"])
    follow.notifications.update(kind=NotificationKind.FOLLOW, is_read=True)
    follow.notifications.create(
        recipient_id=follower_id, actor_id=followee_id, kind=NotificationKind.FOLLOW_APPROVAL
    )
    _publish_relation_change(follower_id, followee_id)


@transaction.atomic
def delete_follow(*, follower_id: UUID, followee_id: UUID) -> None:
    """Unfollow, remove a follower, or withdraw or decline a request."""
    _lock_profiles(follower_id, followee_id)
    follows = Follow.objects.filter(follower_id=follower_id, followee_id=followee_id)
    deleted_count, _ = follows.delete()
    if deleted_count:
        _publish_relation_change(follower_id, followee_id)


@transaction.atomic
def create_block(*, blocker_id: UUID, blocked_id: UUID) -> None:
    if blocker_id == blocked_id:
        raise ValidationError({"profile_id": "You can’t block yourself."})
    _lock_profiles(blocker_id, blocked_id)
    # Not get_visible_profile: a queued block must apply even if the other member blocked first.
    blocked = get_object_or_404(Profile, id=blocked_id, handle__isnull=False)
    _, is_created = Block.objects.get_or_create(blocker_id=blocker_id, blocked=blocked)
    if not is_created:
        return
    deleted_count, _ = Follow.objects.filter(
        Q(follower_id=blocker_id, followee_id=blocked_id)
        | Q(follower_id=blocked_id, followee_id=blocker_id)
    ).delete()
    _publish_relation_change(blocker_id)
    # The blocked member gets the event of an ended follow, and none that only a block explains.
    if deleted_count:
        _publish_relation_change(blocked_id)


def delete_block(*, blocker_id: UUID, blocked_id: UUID) -> None:
    deleted_count, _ = Block.objects.filter(blocker_id=blocker_id, blocked_id=blocked_id).delete()
    if deleted_count:
        _publish_relation_change(blocker_id)


def _lock_profiles(*profile_ids: UUID) -> None:
    """Serialize the writes between two members, so that no follow commits beside a block."""
    profiles = Profile.objects.filter(id__in=profile_ids).order_by("id")
    list(profiles.select_for_update(no_key=True).values_list("id"))


def _publish_relation_change(*profile_ids: UUID) -> None:
    broadcast_event(profile_ids, "people")
    broadcast_event(profile_ids, "activity")
