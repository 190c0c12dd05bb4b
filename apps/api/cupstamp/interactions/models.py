import uuid

from django.db import models

from cupstamp.accounts.models import Profile
from cupstamp.visits.models import Visit

MAX_COMMENT_LENGTH = 300


class Like(models.Model):
    visit = models.ForeignKey(Visit, models.CASCADE, related_name="likes", db_index=False)
    profile = models.ForeignKey(Profile, models.CASCADE, related_name="likes")
    created_at = models.DateTimeField(auto_now_add=True)

    class Meta:
        constraints = (
            models.UniqueConstraint(name="like_once_per_visit", fields=["visit", "profile"]),
        )


class Comment(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    visit = models.ForeignKey(Visit, models.CASCADE, related_name="comments", db_index=False)
    profile = models.ForeignKey(Profile, models.CASCADE, related_name="comments")
    text = models.CharField(max_length=MAX_COMMENT_LENGTH)
    hidden = models.BooleanField(default=False)
    created_at = models.DateTimeField(auto_now_add=True)

    class Meta:
        indexes = (models.Index(name="comment_visit_created_at", fields=["visit", "created_at"]),)


class CommentTombstone(models.Model):
    """Records a deletion, so that a replayed write cannot undo it."""

    profile = models.ForeignKey(
        Profile, models.CASCADE, related_name="comment_tombstones", db_index=False
    )
    comment_id = models.UUIDField()

    class Meta:
        constraints = (
            models.UniqueConstraint(
                name="comment_tombstone_unique_comment", fields=["profile", "comment_id"]
            ),
        )
