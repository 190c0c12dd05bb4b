"""Fixed-window rate limits in PostgreSQL. DRF's throttles admit too many concurrent requests."""

from dataclasses import dataclass
from datetime import timedelta

from django.db.models import F
from django.utils import timezone
from django.utils.crypto import salted_hmac

from cupstamp.core.errors import RateLimitedError
from cupstamp.core.models import RateLimitCounter


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_count: int
    window: timedelta


def enforce_rate_limit(limit: RateLimit, identity: object) -> None:
    """Count one action of `identity`, or raise `RateLimitedError` if it is over `limit`.

    Call it outside a transaction, where a rollback would undo the count.
    """
    now = timezone.now()
    # The key is a hash because identities include e-mail and IP addresses.
    key = salted_hmac(limit.name, str(identity), algorithm="sha256").hexdigest()
    counter = RateLimitCounter.objects.filter(key=key)
    counter_below_limit = counter.filter(expires_at__gt=now, count__lt=limit.max_count)
    if counter_below_limit.update(count=F("count") + 1):
        return

    counter.filter(expires_at__lte=now).delete()
    new_counter = RateLimitCounter(key=key, expires_at=now + limit.window)
    RateLimitCounter.objects.bulk_create([new_counter], ignore_conflicts=True)
    if not counter_below_limit.update(count=F("count") + 1):
        raise RateLimitedError(retry_after=(counter.first() or new_counter).expires_at - now)
