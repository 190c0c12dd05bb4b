from datetime import timedelta

import pytest

from cupstamp.core.errors import RateLimitedError
from cupstamp.core.models import RateLimitCounter
from cupstamp.core.rate_limits import RateLimit, enforce_rate_limit, get_client_address
from cupstamp.core.tasks import delete_expired_rate_limit_counters

LIMIT = RateLimit("example", max_count=3, window=timedelta(minutes=1))


def attempt_action(identity="mara"):
    try:
        enforce_rate_limit(LIMIT, identity)
    except RateLimitedError:
        return False
    return True


def test_actions_over_the_limit_are_rejected(db):
    assert [attempt_action() for _ in range(4)] == [True, True, True, False]


@pytest.mark.parametrize(("elapsed_seconds", "expected"), [(59, False), (60, True)])
def test_limit_resets_when_the_window_ends(db, clock, elapsed_seconds, expected):
    for _ in range(3):
        attempt_action()
    clock.shift(timedelta(seconds=elapsed_seconds))

    assert attempt_action() is expected


def test_limit_holds_under_concurrent_actions(run_concurrently):
    assert sum(run_concurrently([attempt_action] * 12)) == 3


def test_limit_holds_when_concurrent_actions_start_a_new_window(run_concurrently, clock):
    attempt_action()
    clock.shift(timedelta(minutes=1))

    assert sum(run_concurrently([attempt_action] * 12)) == 3


def test_cleanup_deletes_only_expired_counters(db, clock):
    attempt_action("earlier")
    clock.shift(timedelta(minutes=1))
    attempt_action("later")

    delete_expired_rate_limit_counters()

    assert RateLimitCounter.objects.count() == 1


@pytest.mark.parametrize(
    ("forwarded_for", "expected"),
    [
        ("192.0.2.1", "192.0.2.1"),
        ("198.51.100.7, 192.0.2.1", "192.0.2.1"),
        ("::ffff:192.0.2.1", "192.0.2.1"),
        ("2001:db8:0:1:2:3:4:5", "2001:db8:0:1::/64"),
    ],
)
def test_client_address_is_the_one_that_the_proxy_saw(rf, settings, forwarded_for, expected):
    settings.REST_FRAMEWORK = {**settings.REST_FRAMEWORK, "NUM_PROXIES": 1}

    assert get_client_address(rf.get("/", headers={"X-Forwarded-For": forwarded_for})) == expected
