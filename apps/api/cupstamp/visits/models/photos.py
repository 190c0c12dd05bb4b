import uuid
from typing import Self

from django.db import models
from django.db.models import Q

from cupstamp.visits.models.visits import Visit


class PhotoQuerySet(models.QuerySet["Photo"]):
    def visible_to(self, viewer_id: uuid.UUID) -> Self:
        """Keep the photos of visible visits. Only its owner may see a hidden photo."""
        return self.filter(
            Q(hidden=False) | Q(visit__profile_id=viewer_id),
            visit__in=Visit.objects.visible_to(viewer_id),
        )


class Photo(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    visit = models.ForeignKey(Visit, models.CASCADE, related_name="photos")
    storage_key = models.UUIDField(unique=True, default=uuid.uuid4)
    width = models.PositiveSmallIntegerField()
    height = models.PositiveSmallIntegerField()
    hidden = models.BooleanField(default=False)
    created_at = models.DateTimeField(auto_now_add=True)

    objects = PhotoQuerySet.as_manager()

    def __str__(self) -> str:
        return str(self.storage_key)
