"""Sign-in with a code sent by e-mail.

Accounts are read only after a correct code, so no answer shows whether an address has one.
"""

import string
from datetime import timedelta

from django.conf import settings
from django.db import transaction
from django.db.models import F
from django.utils import timezone
from django.utils.crypto import get_random_string, salted_hmac
from rest_framework import status
from rest_framework.exceptions import APIException, PermissionDenied

from cupstamp.accounts.mail import send_code_email
from cupstamp.accounts.models import SignInCode
from cupstamp.accounts.services import get_or_create_profile
from cupstamp.accounts.sessions import TokenPair, create_session, issue_tokens
from cupstamp.core.errors import RateLimitedError
from cupstamp.core.rate_limits import RateLimit, enforce_rate_limit, reset_rate_limit

CODE_LENGTH = 6
CODE_LIFETIME = timedelta(minutes=10)
MAX_ATTEMPTS_PER_CODE = 5
RESEND_DELAY = timedelta(seconds=60)

HOUR = timedelta(hours=1)
REQUESTS_PER_EMAIL = RateLimit("code_requests_per_email", 10, HOUR)
ATTEMPTS_PER_EMAIL = RateLimit("code_attempts_per_email", 15, HOUR)
REQUESTS_PER_IP = RateLimit("code_requests_per_ip", settings.HOURLY_SIGN_INS_PER_IP, HOUR)
ATTEMPTS_PER_IP = RateLimit("code_attempts_per_ip", 2 * settings.HOURLY_SIGN_INS_PER_IP, HOUR)


class WrongCodeError(APIException):
    status_code = status.HTTP_400_BAD_REQUEST
    default_code = "wrong_code"
    default_detail = {"code": "That code isn’t right. Check the e-mail and try again."}


class ExpiredCodeError(APIException):
    status_code = status.HTTP_400_BAD_REQUEST
    default_code = "expired_code"
    default_detail = {"code": "That code no longer works. Ask for a new one."}


def request_code(email: str, client_address: str) -> None:
    enforce_rate_limit(REQUESTS_PER_IP, client_address)
    # The counter's row lock orders concurrent requests for one address. If the mail is not sent,
    # the rollback restores the previous code, the resend delay and the count.
    with transaction.atomic():
        enforce_rate_limit(REQUESTS_PER_EMAIL, email)
        _enforce_resend_delay(email)
        code = get_random_string(CODE_LENGTH, string.digits)
        SignInCode(
            email_hash=_compute_hash(email),
            code_hash=_compute_hash(email, code),
            sent_at=timezone.now(),
        ).save()
        send_code_email(email, code, CODE_LIFETIME)


def verify_code(email: str, code: str, client_address: str) -> TokenPair:
    enforce_rate_limit(ATTEMPTS_PER_IP, client_address)
    enforce_rate_limit(ATTEMPTS_PER_EMAIL, email)
    _consume_code(email, code)
    _reset_email_limits(email)

    profile = get_or_create_profile(email)
    if profile.suspended_at:
        raise PermissionDenied("This account has been suspended.", code="account_suspended")
    return issue_tokens(create_session(profile))


def delete_sign_in_records(email: str) -> None:
    _reset_email_limits(email)
    SignInCode.objects.filter(email_hash=_compute_hash(email)).delete()


def _reset_email_limits(email: str) -> None:
    reset_rate_limit(REQUESTS_PER_EMAIL, email)
    reset_rate_limit(ATTEMPTS_PER_EMAIL, email)


def _enforce_resend_delay(email: str) -> None:
    cutoff = timezone.now() - RESEND_DELAY
    recent_codes = SignInCode.objects.filter(email_hash=_compute_hash(email), sent_at__gt=cutoff)
    if recent_code := recent_codes.first():
        raise RateLimitedError(
            "We just sent you a code. You can ask for another in a minute.",
            code="code_already_sent",
            retry_after=recent_code.sent_at - cutoff,
        )


def _consume_code(email: str, code: str) -> None:
    """Each step is one conditional statement, so the limits hold under concurrent attempts."""
    unexpired_code = SignInCode.objects.filter(
        email_hash=_compute_hash(email), sent_at__gt=timezone.now() - CODE_LIFETIME
    )
    usable_code = unexpired_code.filter(attempt_count__lt=MAX_ATTEMPTS_PER_CODE)
    if not usable_code.update(attempt_count=F("attempt_count") + 1):
        raise ExpiredCodeError
    deleted_count, _ = unexpired_code.filter(code_hash=_compute_hash(email, code)).delete()
    if not deleted_count:
        raise WrongCodeError


def _compute_hash(*values: str) -> str:
    return salted_hmac("sign_in_code", " ".join(values), algorithm="sha256").hexdigest()
