from datetime import timedelta

import pytest

from cupstamp.accounts.models import Session, SignInCode, SocketTicket
from cupstamp.accounts.sessions import create_session
from cupstamp.accounts.socket_tickets import issue_ticket
from cupstamp.accounts.tasks import delete_expired_credentials


@pytest.mark.parametrize(
    ("model", "age", "expected_count"),
    [
        (SocketTicket, timedelta(seconds=29), 1),
        (SocketTicket, timedelta(seconds=30), 0),
        (SignInCode, timedelta(minutes=9), 1),
        (SignInCode, timedelta(minutes=10), 0),
        (Session, timedelta(days=89), 1),
        (Session, timedelta(days=90), 0),
    ],
)
def test_only_expired_rows_are_deleted(profile, request_code, clock, model, age, expected_count):
    request_code()
    issue_ticket(create_session(profile))
    clock.shift(age)

    delete_expired_credentials()

    assert model.objects.count() == expected_count
