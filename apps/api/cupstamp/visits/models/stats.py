from django.db import models

from cupstamp.cafes.models import Cafe


class CafeStats(models.Model):
    """Derived from each member's latest public visit. A café without a row has no visitors."""

    cafe = models.OneToOneField(Cafe, models.CASCADE, primary_key=True, related_name="stats")
    visitor_count = models.PositiveIntegerField(default=0)
    go_back_pct = models.PositiveSmallIntegerField(null=True)
    avg_cup = models.DecimalField(max_digits=2, decimal_places=1, null=True)
    avg_room = models.DecimalField(max_digits=2, decimal_places=1, null=True)

    class Meta:
        verbose_name_plural = "cafe stats"

    def __str__(self) -> str:
        return f"Stats of café {self.cafe_id}"
