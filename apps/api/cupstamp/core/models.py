from django.db import models


class RateLimitCounter(models.Model):
    """How often one identity performed one action in the window that ends at `expires_at`."""

    key = models.CharField(primary_key=True, max_length=64)
    count = models.PositiveIntegerField(default=0)
    expires_at = models.DateTimeField()
