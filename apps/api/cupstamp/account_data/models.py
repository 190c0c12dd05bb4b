import uuid
from datetime import datetime, timedelta
from typing import Self, TypeVar

from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.utils import timezone

from cupstamp.accounts.models import Profile

JOB_LIFETIME = timedelta(hours=24)
# A running job reports its progress far more often than this.
STALL_TIMEOUT = timedelta(minutes=1)

JobT = TypeVar("JobT", bound="Job")


class JobQuerySet(models.QuerySet[JobT]):
    def expired(self) -> Self:
        return self.filter(created_at__lte=timezone.now() - JOB_LIFETIME)

    def visible_to(self, profile_id: uuid.UUID) -> Self:
        return self.filter(profile_id=profile_id, created_at__gt=timezone.now() - JOB_LIFETIME)

    def stalled(self, status: str) -> Self:
        return self.filter(status=status, updated_at__lte=timezone.now() - STALL_TIMEOUT)

    def record_progress(self, processed_count: int, total_count: int) -> None:
        self.update(
            processed_count=processed_count, total_count=total_count, updated_at=timezone.now()
        )


class Job(models.Model):
    """Work for a Celery task. A member has one job of each kind; a new one replaces it."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    profile = models.OneToOneField(Profile, models.CASCADE, related_name="%(class)s")
    processed_count = models.PositiveIntegerField(default=0)
    total_count = models.PositiveIntegerField(default=0)
    created_at = models.DateTimeField(auto_now_add=True)
    updated_at = models.DateTimeField(auto_now=True)

    class Meta:
        abstract = True

    @property
    def expires_at(self) -> datetime:
        return self.created_at + JOB_LIFETIME


class ImportStatus(models.TextChoices):
    MATCHING = "matching"
    READY = "ready"
    SAVING = "saving"
    SAVED = "saved"
    FAILED = "failed"


class ImportJob(Job):
    """The rows of an uploaded file. The file itself is not stored."""

    status = models.TextField(choices=ImportStatus, default=ImportStatus.MATCHING)
    file_name = models.TextField()
    rows = models.JSONField(help_text="Each `SourceRow`, as an object.")
    city_ids = ArrayField(
        models.IntegerField(), default=list, help_text="Where rows without a position are matched."
    )
    matches = models.JSONField(default=list, help_text="Each row's `Match`, as an object.")
    choices = models.JSONField(default=list, help_text="Each `Choice` that was confirmed.")
    saved_count = models.PositiveIntegerField(default=0)

    objects = JobQuerySet.as_manager()


class ExportStatus(models.TextChoices):
    BUILDING = "building"
    READY = "ready"
    FAILED = "failed"


class ExportJob(Job):
    status = models.TextField(choices=ExportStatus, default=ExportStatus.BUILDING)
    size_bytes = models.PositiveBigIntegerField(default=0)

    objects = JobQuerySet.as_manager()

    @property
    def file_name(self) -> str:
        return f"cupstamp-{self.created_at:%Y-%m-%d}.zip"
