import logging
from datetime import timedelta
from smtplib import SMTPRecipientsRefused

from django.core.mail import send_mail
from django.template.loader import render_to_string
from rest_framework.exceptions import ValidationError

from cupstamp.core.errors import ServiceUnavailableError

logger = logging.getLogger(__name__)

MIN_PERMANENT_SMTP_STATUS = 500


def send_code_email(email: str, code: str, lifetime: timedelta) -> None:
    context = {"code": code, "lifetime_minutes": lifetime // timedelta(minutes=1)}
    body = render_to_string("accounts/sign_in_code.txt", context)
    try:
        send_mail(f"{code} is your Cupstamp code", body, from_email=None, recipient_list=[email])
    except (OSError, ValueError) as error:
        logger.error("Sign-in code was not sent: %r", error)
        if _is_address_error(error):
            raise ValidationError({"email": "We can’t send e-mail to this address."}) from error
        raise ServiceUnavailableError(
            "We couldn’t send your code. Try again in a moment.", code="mail_unavailable"
        ) from error


def _is_address_error(error: Exception) -> bool:
    if isinstance(error, SMTPRecipientsRefused):
        return all(status >= MIN_PERMANENT_SMTP_STATUS for status, _ in error.recipients.values())
    # SMTP, TLS and socket errors are OSErrors; an address that cannot be encoded is not.
    return not isinstance(error, OSError)
