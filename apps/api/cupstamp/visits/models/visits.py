import uuid
from typing import Self

from django.db import models
from django.db.models import Q

from cupstamp.accounts.models import Profile
from cupstamp.cafes.models import Cafe
from cupstamp.social.selectors import build_visible_profile_condition, get_followee_ids

MIN_SCORE = 1
MAX_SCORE = 5
MAX_DRINK_LENGTH = 40
MAX_NOTE_LENGTH = 500


class Visibility(models.TextChoices):
    PUBLIC = "public"
    FOLLOWERS = "followers"
    PRIVATE = "private"


IS_PUBLIC = Q(visibility=Visibility.PUBLIC, hidden=False)


class VisitQuerySet(models.QuerySet["Visit"]):
    def visible_to(self, viewer_id: uuid.UUID) -> Self:
        """Keep the visits that `viewer_id` may see. Every access to a visit derives from this."""
        is_for_viewer_as_follower = Q(
            visibility=Visibility.FOLLOWERS,
            hidden=False,
            profile_id__in=get_followee_ids(viewer_id),
        )
        # The profile's condition stays outside the OR, where PostgreSQL can join by index.
        return self.filter(
            Q(profile_id=viewer_id) | IS_PUBLIC | is_for_viewer_as_follower,
            build_visible_profile_condition(viewer_id, "profile"),
        )

    def public(self) -> Self:
        """Keep the public, non-hidden visits of members who are not suspended."""
        return self.filter(IS_PUBLIC, profile__suspended_at=None)


class Visit(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    sequence = models.BigIntegerField(
        unique=True,
        db_default=models.Func(models.Value("visit_sequence"), function="nextval"),
        help_text="The order of creation. Cursors use it because it reveals no time of day.",
    )
    profile = models.ForeignKey(Profile, models.CASCADE, related_name="visits", db_index=False)
    cafe = models.ForeignKey(Cafe, models.RESTRICT, related_name="visits", db_index=False)
    # Copied from the café, so that one index finds a member's visits in an area.
    cafe_lat = models.FloatField()
    cafe_lng = models.FloatField()
    visited_on = models.DateField()
    drink = models.CharField(max_length=MAX_DRINK_LENGTH, null=True)
    cup_score = models.SmallIntegerField()
    room_score = models.SmallIntegerField()
    would_go_back = models.BooleanField()
    note = models.CharField(max_length=MAX_NOTE_LENGTH, null=True)
    visibility = models.TextField(choices=Visibility)
    hidden = models.BooleanField(default=False)
    revision = models.BigIntegerField(help_text="The profile's revision at the last change.")
    created_at = models.DateTimeField(auto_now_add=True)
    updated_at = models.DateTimeField(auto_now=True)

    objects = VisitQuerySet.as_manager()

    class Meta:
        constraints = (
            models.UniqueConstraint(
                name="visit_once_per_day", fields=["profile", "cafe", "visited_on"]
            ),
            models.CheckConstraint(
                name="visit_valid_scores",
                condition=Q(
                    cup_score__range=(MIN_SCORE, MAX_SCORE),
                    room_score__range=(MIN_SCORE, MAX_SCORE),
                ),
            ),
            models.CheckConstraint(
                name="visit_valid_visibility", condition=Q(visibility__in=Visibility.values)
            ),
        )
        indexes = (
            models.Index(name="visit_profile_sequence", fields=["profile", "-sequence"]),
            models.Index(name="visit_cafe_sequence", fields=["cafe", "-sequence"]),
            models.Index(name="visit_public_sequence", fields=["-sequence"], condition=IS_PUBLIC),
            # Covers the followees' recommendations in an area, and a member's passport counts.
            models.Index(
                name="visit_profile_position",
                fields=["profile", "cafe_lat", "cafe_lng"],
                include=["id", "cafe", "visited_on", "would_go_back", "hidden", "visibility"],
            ),
            models.Index(name="visit_profile_revision", fields=["profile", "revision"]),
            models.Index(
                name="visit_cafe_stats",
                fields=["cafe", "profile", "-visited_on"],
                include=["cup_score", "room_score", "would_go_back"],
                condition=IS_PUBLIC,
            ),
        )

    def __str__(self) -> str:
        return f"{self.profile_id} at {self.cafe_id} on {self.visited_on}"
