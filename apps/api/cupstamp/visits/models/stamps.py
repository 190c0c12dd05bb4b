import uuid

from django.db import models

from cupstamp.accounts.models import Profile
from cupstamp.cafes.models import Cafe, City
from cupstamp.visits.models.visits import Visit


class Stamp(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    visit = models.OneToOneField(Visit, models.CASCADE, related_name="stamp")
    profile = models.ForeignKey(Profile, models.CASCADE, related_name="stamps", db_index=False)
    cafe = models.ForeignKey(Cafe, models.RESTRICT, related_name="stamps")
    city = models.ForeignKey(City, models.PROTECT, related_name="stamps", db_index=False)
    country_code = models.CharField(max_length=2)
    stamped_on = models.DateField()

    class Meta:
        indexes = (
            # Covers a member's passport counts.
            models.Index(
                name="stamp_profile", fields=["profile"], include=["visit", "city", "country_code"]
            ),
        )

    def __str__(self) -> str:
        return f"Stamp of visit {self.visit_id}"
