from django.db import models

from cupstamp.accounts.models import Profile


class Tombstone(models.Model):
    """Records a deletion, so that other devices apply it and a replayed write cannot undo it."""

    class Kind(models.TextChoices):
        VISIT = "visit"
        PHOTO = "photo"
        SAVED_CAFE = "saved_cafe"

    profile = models.ForeignKey(Profile, models.CASCADE, related_name="tombstones", db_index=False)
    kind = models.TextField(choices=Kind)
    object_id = models.UUIDField(help_text="For a saved café, the id of the café.")
    revision = models.BigIntegerField(help_text="The profile's revision at the deletion.")

    class Meta:
        constraints = (
            models.UniqueConstraint(
                name="tombstone_unique_object", fields=["object_id", "kind", "profile"]
            ),
        )
        indexes = (models.Index(name="tombstone_profile_revision", fields=["profile", "revision"]),)

    def __str__(self) -> str:
        return f"Deleted {self.kind} {self.object_id}"
