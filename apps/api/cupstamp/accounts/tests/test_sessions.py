from datetime import timedelta

import pytest

from cupstamp.accounts.services import revoke_all_sessions, suspend_profile
from cupstamp.accounts.sessions import create_session, get_session_by_access_token, issue_tokens
from cupstamp.accounts.tasks import delete_expired_credentials

REVOCATIONS = [
    pytest.param(lambda profile: revoke_all_sessions(profile.id), id="revocation"),
    pytest.param(lambda profile: suspend_profile(profile.id), id="suspension"),
    pytest.param(lambda profile: profile.auth_user.delete(), id="deletion"),
]


@pytest.fixture
def tokens(profile, clock):
    return issue_tokens(create_session(profile))


@pytest.fixture
def get_me(anonymous_client):
    return lambda token: anonymous_client.get("/me", headers={"Authorization": f"Bearer {token}"})


@pytest.fixture
def refresh_session(anonymous_client):
    return lambda token: anonymous_client.post("/auth/refresh", {"refreshToken": token})


@pytest.fixture
def sign_out(anonymous_client):
    return lambda token: anonymous_client.post("/auth/sign-out", {"refreshToken": token})


def test_request_without_a_token_is_a_401(anonymous_client):
    assert anonymous_client.get("/me").status_code == 401


@pytest.mark.parametrize("token", ["", "not-a-token", "a.b.c", "é ü"])
def test_malformed_token_is_a_401(get_me, token):
    assert get_me(token).status_code == 401


def test_authentication_loads_the_profile_in_one_query(tokens, profile, django_assert_num_queries):
    with django_assert_num_queries(1):
        assert get_session_by_access_token(tokens.access_token).profile == profile


@pytest.mark.parametrize(("age_minutes", "expected_status"), [(14, 200), (15, 401)])
def test_access_token_lasts_15_minutes(tokens, get_me, clock, age_minutes, expected_status):
    clock.shift(timedelta(minutes=age_minutes))

    assert get_me(tokens.access_token).status_code == expected_status


def test_refresh_token_is_not_an_access_token(tokens, get_me):
    assert get_me(tokens.refresh_token).status_code == 401


def test_access_token_is_not_a_refresh_token(tokens, refresh_session):
    assert refresh_session(tokens.access_token).status_code == 401


def test_refresh_issues_a_working_access_token(tokens, refresh_session, get_me, clock):
    clock.shift(timedelta(days=1))

    access_token = refresh_session(tokens.refresh_token).json()["accessToken"]

    assert get_me(access_token).status_code == 200


def test_refresh_can_be_repeated_after_a_lost_response(tokens, refresh_session):
    refresh_session(tokens.refresh_token)

    assert refresh_session(tokens.refresh_token).status_code == 200


def test_session_expires_after_90_idle_days(tokens, refresh_session, clock):
    clock.shift(timedelta(days=90))

    response = refresh_session(tokens.refresh_token)

    assert (response.status_code, response.json()["code"]) == (401, "session_expired")


def test_use_extends_the_session_by_90_days(tokens, refresh_session, clock):
    clock.shift(timedelta(days=89))
    refresh_token = refresh_session(tokens.refresh_token).json()["refreshToken"]
    clock.shift(timedelta(days=89))
    delete_expired_credentials()

    assert refresh_session(refresh_token).status_code == 200


def test_sign_out_revokes_the_access_token(tokens, sign_out, get_me):
    sign_out(tokens.refresh_token)

    assert get_me(tokens.access_token).status_code == 401


def test_sign_out_revokes_the_refresh_token(tokens, sign_out, refresh_session):
    sign_out(tokens.refresh_token)

    assert refresh_session(tokens.refresh_token).status_code == 401


def test_sign_out_can_be_repeated(tokens, sign_out):
    sign_out(tokens.refresh_token)

    assert sign_out(tokens.refresh_token).status_code == 204


def test_sign_out_keeps_other_devices_signed_in(tokens, sign_out, api_client):
    sign_out(tokens.refresh_token)

    assert api_client.get("/me").status_code == 200


@pytest.mark.parametrize("revoke_access", REVOCATIONS)
def test_access_token_stops_working_at_once(tokens, profile, get_me, revoke_access):
    revoke_access(profile)

    assert get_me(tokens.access_token).status_code == 401


@pytest.mark.parametrize("revoke_access", REVOCATIONS)
def test_refresh_token_stops_working_at_once(tokens, profile, refresh_session, revoke_access):
    revoke_access(profile)

    assert refresh_session(tokens.refresh_token).status_code == 401
