"""Fixed-window rate limits in PostgreSQL. DRF's throttles admit too many concurrent requests."""

from dataclasses import dataclass
from datetime import timedelta
from ipaddress import AddressValueError, IPv6Address, IPv6Network

from django.db.models import F
from django.utils import timezone
from django.utils.crypto import salted_hmac
from rest_framework.request import Request
from rest_framework.throttling import BaseThrottle

from cupstamp.core.errors import RateLimitedError
from cupstamp.core.models import RateLimitCounter


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_count: int
    window: timedelta


def enforce_rate_limit(limit: RateLimit, identity: object) -> None:
    """Count one action of `identity`, or raise `RateLimitedError` if it is over `limit`.

    Inside a transaction, a rollback undoes the count.
    """
    now = timezone.now()
    key = _compute_key(limit, identity)
    counter = RateLimitCounter.objects.filter(key=key)
    counter_below_limit = counter.filter(expires_at__gt=now, count__lt=limit.max_count)
    if counter_below_limit.update(count=F("count") + 1):
        return

    counter.filter(expires_at__lte=now).delete()
    new_counter = RateLimitCounter(key=key, expires_at=now + limit.window)
    RateLimitCounter.objects.bulk_create([new_counter], ignore_conflicts=True)
    if not counter_below_limit.update(count=F("count") + 1):
        raise RateLimitedError(retry_after=(counter.first() or new_counter).expires_at - now)


def reset_rate_limit(limit: RateLimit, identity: object) -> None:
    RateLimitCounter.objects.filter(key=_compute_key(limit, identity)).delete()


def get_client_address(request: Request) -> str:
    """Return the IPv4 address, or the /64 network that a single IPv6 subscriber controls."""
    address = BaseThrottle().get_ident(request)
    try:
        ipv6_address = IPv6Address(address)
    except AddressValueError:
        return address
    return str(ipv6_address.ipv4_mapped or IPv6Network((ipv6_address, 64), strict=False))


def _compute_key(limit: RateLimit, identity: object) -> str:
    # A keyed hash, because identities include e-mail and IP addresses.
    return salted_hmac(limit.name, str(identity), algorithm="sha256").hexdigest()
