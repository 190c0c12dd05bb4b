import uuid

from django.db import models
from django.db.models import Q

from cupstamp.accounts.models import Profile
from cupstamp.cafes.models import Cafe

MAX_CAFE_NOTE_LENGTH = 500


class SaveState(models.TextChoices):
    WANT_TO_TRY = "want_to_try"
    VISITED = "visited"
    GO_BACK = "go_back"


class SavedCafe(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    profile = models.ForeignKey(Profile, models.CASCADE, related_name="saved_cafes", db_index=False)
    cafe = models.ForeignKey(Cafe, models.RESTRICT, related_name="saved_cafes")
    state = models.TextField(choices=SaveState)
    note = models.CharField(max_length=MAX_CAFE_NOTE_LENGTH, null=True)
    revision = models.BigIntegerField(help_text="The profile's revision at the last change.")
    updated_at = models.DateTimeField(auto_now=True)

    class Meta:
        constraints = (
            models.UniqueConstraint(name="saved_cafe_unique_pair", fields=["profile", "cafe"]),
            models.CheckConstraint(
                name="saved_cafe_valid_state", condition=Q(state__in=SaveState.values)
            ),
        )
        indexes = (
            models.Index(name="saved_cafe_profile_revision", fields=["profile", "revision"]),
        )

    def __str__(self) -> str:
        return f"{self.profile_id} saved {self.cafe_id} as {self.state}"
