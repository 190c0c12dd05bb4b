import re
import ssl
from datetime import timedelta
from smtplib import SMTPRecipientsRefused, SMTPServerDisconnected
from unittest.mock import patch

import pytest

from cupstamp.accounts.models import SignInCode
from cupstamp.accounts.tests.factories import ProfileFactory


def fail_mail_delivery(error):
    return patch("django.core.mail.backends.locmem.EmailBackend.send_messages", side_effect=error)


def test_mail_holds_a_six_digit_code(request_code, mailoutbox):
    request_code()

    assert re.search(r"\b\d{6}\b", mailoutbox[0].body)


@pytest.mark.parametrize(
    "email", ["  Mara@Example.COM ", "mara@ｅｘａｍｐｌｅ.com", "mara@example.com\u200b"]
)
def test_address_is_normalized(request_code, mailoutbox, email):
    request_code(email)

    assert mailoutbox[0].to == ["mara@example.com"]


@pytest.mark.parametrize(
    "email",
    [
        "",
        "mara",
        "mara@example.com\nBcc: x@example.com",
        f"{'a' * 250}@example.com",
        '"mara"@example.com',
        "=?x?q??=@example.com",
    ],
)
def test_invalid_address_is_rejected(request_code, email):
    response = request_code(email)

    assert response.json()["fields"] == {"email": ["Enter a valid e-mail address."]}


def test_neither_code_nor_address_is_stored_in_plain_text(receive_code):
    receive_code()

    stored_code = SignInCode.objects.get()
    assert re.fullmatch("[0-9a-f]{128}", stored_code.email_hash + stored_code.code_hash)


@pytest.mark.parametrize("email", ["new@example.com", "mara@example.com", "suspended@example.com"])
def test_response_does_not_show_whether_an_account_exists(request_code, email):
    ProfileFactory(auth_user__email="mara@example.com")
    ProfileFactory(auth_user__email="suspended@example.com", is_suspended=True)

    response = request_code(email)

    assert (response.status_code, response.content) == (204, b"")


def test_early_resend_is_rejected_with_retry_after(request_code, clock):
    request_code()
    clock.shift(timedelta(seconds=45))

    response = request_code()

    assert (response.json()["code"], response["Retry-After"]) == ("code_already_sent", "15")


def test_resend_is_allowed_after_60_seconds(request_code, clock):
    request_code()
    clock.shift(timedelta(seconds=60))

    assert request_code().status_code == 204


def test_eleventh_code_in_an_hour_is_rate_limited(request_code, clock):
    for _ in range(10):
        request_code()
        clock.shift(timedelta(minutes=1))

    assert request_code().json()["code"] == "rate_limited"


@pytest.mark.parametrize(
    ("ip_address", "expected_status"), [("192.0.2.1", 429), ("192.0.2.2", 204)]
)
def test_requests_are_limited_per_ip_address(request_code, ip_address, expected_status):
    for index in range(20):
        request_code(f"member{index}@example.com", REMOTE_ADDR="192.0.2.1")

    assert request_code(REMOTE_ADDR=ip_address).status_code == expected_status


def test_concurrent_requests_send_one_mail(request_code, run_concurrently, mailoutbox):
    run_concurrently([request_code] * 8)

    assert len(mailoutbox) == 1


@pytest.mark.parametrize(
    "error",
    [
        ConnectionRefusedError(),
        TimeoutError(),
        SMTPServerDisconnected(),
        ssl.SSLCertVerificationError(),
        SMTPRecipientsRefused({"mara@example.com": (451, b"Try again later")}),
    ],
)
def test_mail_server_failure_is_a_503(request_code, error):
    with fail_mail_delivery(error):
        response = request_code()

    assert (response.status_code, response.json()["code"]) == (503, "mail_unavailable")


@pytest.mark.parametrize(
    "error", [SMTPRecipientsRefused({"mara@example.com": (550, b"No such user")}), UnicodeError()]
)
def test_undeliverable_address_is_a_field_error(request_code, error):
    with fail_mail_delivery(error):
        response = request_code()

    assert response.json()["fields"] == {"email": ["We can’t send e-mail to this address."]}


def test_mail_server_failure_does_not_start_the_resend_delay(request_code):
    with fail_mail_delivery(ConnectionRefusedError()):
        request_code()

    assert request_code().status_code == 204


def test_failed_resend_keeps_the_previous_code(request_code, receive_code, verify_code, clock):
    code = receive_code()
    clock.shift(timedelta(minutes=1))
    with fail_mail_delivery(ConnectionRefusedError()):
        request_code()

    assert verify_code(code).status_code == 200
