from django.db import models
from django.db.models import F, Q

from cupstamp.accounts.models import Profile


class Follow(models.Model):
    """A pending follow is a request: it grants no access until the followee approves it."""

    follower = models.ForeignKey(
        Profile, on_delete=models.CASCADE, related_name="outgoing_follows", db_index=False
    )
    followee = models.ForeignKey(
        Profile, on_delete=models.CASCADE, related_name="incoming_follows", db_index=False
    )
    is_pending = models.BooleanField(default=False)
    created_at = models.DateTimeField(auto_now_add=True)

    class Meta:
        constraints = (
            models.UniqueConstraint(fields=["follower", "followee"], name="follow_unique_pair"),
            models.CheckConstraint(condition=~Q(follower=F("followee")), name="follow_not_self"),
        )
        indexes = (models.Index(fields=["followee", "-id"], name="follow_followee_index"),)

    def __str__(self) -> str:
        return f"{self.follower_id} follows {self.followee_id}"


class Block(models.Model):
    blocker = models.ForeignKey(
        Profile, on_delete=models.CASCADE, related_name="outgoing_blocks", db_index=False
    )
    blocked = models.ForeignKey(Profile, on_delete=models.CASCADE, related_name="incoming_blocks")
    created_at = models.DateTimeField(auto_now_add=True)

    class Meta:
        constraints = (
            models.UniqueConstraint(fields=["blocker", "blocked"], name="block_unique_pair"),
            models.CheckConstraint(condition=~Q(blocker=F("blocked")), name="block_not_self"),
        )

    def __str__(self) -> str:
        return f"{self.blocker_id} blocks {self.blocked_id}"
