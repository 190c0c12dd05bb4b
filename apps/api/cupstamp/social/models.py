from django.db import models
from django.db.models import F, Q

from cupstamp.accounts.models import Profile


class Follow(models.Model):
    """A pending follow is a request: it grants no access until the followee approves it."""

    follower = models.ForeignKey(
        Profile, models.CASCADE, related_name="outgoing_follows", db_index=False
    )
    followee = models.ForeignKey(
        Profile, models.CASCADE, related_name="incoming_follows", db_index=False
    )
    is_pending = models.BooleanField(default=False)
    created_at = models.DateTimeField(auto_now_add=True)

    class Meta:
        constraints = (
            # Without `is_pending`, PostgreSQL finds one follow by scanning the covering index
            # below through all of the followee's followers.
            models.UniqueConstraint(
                name="follow_unique_pair", fields=["follower", "followee"], include=["is_pending"]
            ),
            models.CheckConstraint(name="follow_not_self", condition=~Q(follower=F("followee"))),
        )
        indexes = (
            # Covers the list and the count of a member's followers.
            models.Index(
                name="follow_followee_id",
                fields=["followee", "-id"],
                include=["follower", "is_pending"],
            ),
        )


class Block(models.Model):
    blocker = models.ForeignKey(
        Profile, models.CASCADE, related_name="outgoing_blocks", db_index=False
    )
    blocked = models.ForeignKey(Profile, models.CASCADE, related_name="incoming_blocks")
    created_at = models.DateTimeField(auto_now_add=True)

    class Meta:
        constraints = (
            models.UniqueConstraint(name="block_unique_pair", fields=["blocker", "blocked"]),
            models.CheckConstraint(name="block_not_self", condition=~Q(blocker=F("blocked"))),
        )


class NotificationKind(models.TextChoices):
    FOLLOW = "follow"
    FOLLOW_REQUEST = "follow_request"
    FOLLOW_APPROVAL = "follow_approval"
    LIKE = "like"
    COMMENT = "comment"


class Notification(models.Model):
    """One row of the recipient's activity. It is deleted with the record that caused it."""

    recipient = models.ForeignKey(
        Profile, models.CASCADE, related_name="notifications", db_index=False
    )
    actor = models.ForeignKey(Profile, models.CASCADE, related_name="sent_notifications")
    kind = models.TextField(choices=NotificationKind)
    follow = models.ForeignKey(Follow, models.CASCADE, null=True, related_name="notifications")
    # Referenced by label because the interactions app imports this one.
    like = models.OneToOneField("interactions.Like", models.CASCADE, null=True)
    comment = models.OneToOneField("interactions.Comment", models.CASCADE, null=True)
    is_read = models.BooleanField(default=False)
    created_at = models.DateTimeField(auto_now_add=True)

    class Meta:
        indexes = (
            models.Index(name="notification_recipient_id", fields=["recipient", "-id"]),
            models.Index(
                name="notification_unread", fields=["recipient"], condition=Q(is_read=False)
            ),
        )
