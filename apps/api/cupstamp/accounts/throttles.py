from datetime import timedelta

from rest_framework.permissions import SAFE_METHODS
from rest_framework.request import Request
from rest_framework.throttling import BaseThrottle

from cupstamp.accounts.authentication import get_request_profile
from cupstamp.core.rate_limits import RateLimit, enforce_rate_limit

# Sized for a queue replayed after weeks offline. The app retries a 429, so a longer one only waits.
WRITE_LIMIT = RateLimit("write", max_count=1000, window=timedelta(minutes=10))
UPLOAD_LIMIT = RateLimit("upload", max_count=400, window=timedelta(hours=1))


class WriteThrottle(BaseThrottle):
    """Limits each member's writes. Multipart requests count as uploads."""

    def allow_request(self, request: Request, view: object) -> bool:
        if request.method not in SAFE_METHODS and request.auth is not None:
            is_upload = request.content_type.lower().startswith("multipart/")
            limit = UPLOAD_LIMIT if is_upload else WRITE_LIMIT
            enforce_rate_limit(limit, get_request_profile(request).id)
        return True
