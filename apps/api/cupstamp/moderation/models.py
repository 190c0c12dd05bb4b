import uuid

from django.db import models
from django.db.models import Q

from cupstamp.accounts.models import Profile
from cupstamp.cafes.models import Cafe
from cupstamp.interactions.models import Comment
from cupstamp.visits.models import Photo, Visit

MAX_DETAILS_LENGTH = 500


class TargetType(models.TextChoices):
    VISIT = "visit"
    PHOTO = "photo"
    COMMENT = "comment"
    PROFILE = "profile"
    CAFE = "cafe"


class ReportReason(models.TextChoices):
    SPAM = "spam"
    OFFENSIVE = "offensive"
    NOT_A_VISIT = "not_a_visit"
    CLOSED = "closed"
    DUPLICATE = "duplicate"
    WRONG = "wrong"
    OTHER = "other"


class ReportStatus(models.TextChoices):
    OPEN = "open"
    HIDDEN = "hidden"
    DISMISSED = "dismissed"
    SUSPENDED = "suspended"
    CORRECTED = "corrected"


IS_OPEN = Q(status=ReportStatus.OPEN)


class Report(models.Model):
    """One member's report on one target. It is deleted with the target, by its foreign key."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    reporter = models.ForeignKey(Profile, models.CASCADE, related_name="filed_reports")
    target_type = models.TextField(choices=TargetType)
    target_id = models.UUIDField()
    reason = models.TextField(choices=ReportReason)
    details = models.CharField(max_length=MAX_DETAILS_LENGTH, null=True)
    status = models.TextField(choices=ReportStatus, default=ReportStatus.OPEN)
    created_at = models.DateTimeField(auto_now_add=True)

    # A copy, so that a later edit neither escapes the report nor shows a moderator private text.
    reported_text = models.TextField(blank=True)
    author = models.ForeignKey(Profile, models.CASCADE, null=True, related_name="received_reports")
    visit = models.ForeignKey(Visit, models.CASCADE, null=True, related_name="reports")
    photo = models.ForeignKey(Photo, models.CASCADE, null=True, related_name="reports")
    comment = models.ForeignKey(Comment, models.CASCADE, null=True, related_name="reports")
    cafe = models.ForeignKey(Cafe, models.CASCADE, null=True, related_name="reports")

    class Meta:
        constraints = (
            models.UniqueConstraint(
                name="report_one_open_per_reporter",
                fields=["target_id", "target_type", "reporter"],
                condition=IS_OPEN,
            ),
        )
        indexes = (
            models.Index(name="report_open_created_at", fields=["created_at"], condition=IS_OPEN),
        )


class ModerationAction(models.Model):
    """Who decided what. Unlike a report, it outlives the reporter's account."""

    moderator = models.ForeignKey(
        Profile, models.SET_NULL, null=True, related_name="moderation_actions"
    )
    outcome = models.TextField(choices=ReportStatus)
    target_type = models.TextField(choices=TargetType)
    target_id = models.UUIDField()
    author = models.ForeignKey(
        Profile, models.CASCADE, null=True, related_name="received_moderation_actions"
    )
    created_at = models.DateTimeField(auto_now_add=True)
