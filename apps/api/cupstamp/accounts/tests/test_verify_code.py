from collections import Counter
from datetime import timedelta
from unittest.mock import patch

import pytest

from cupstamp.accounts.models import Profile, Session
from cupstamp.accounts.tests.factories import ProfileFactory


def get_wrong_code(code):
    return "111111" if code == "000000" else "000000"


def test_correct_code_returns_tokens(receive_code, verify_code):
    response = verify_code(receive_code())

    assert set(response.json()) == {"accessToken", "refreshToken"}


def test_first_sign_in_creates_a_profile_without_a_handle(receive_code, verify_code):
    verify_code(receive_code())

    assert Profile.objects.get(auth_user__email="mara@example.com").handle is None


def test_address_in_another_case_signs_in_to_the_same_profile(receive_code, verify_code):
    profile = ProfileFactory(auth_user__email="mara@example.com")

    verify_code(receive_code("MARA@example.com"), " Mara@Example.com")

    assert Session.objects.get().profile == profile


@pytest.mark.parametrize("space", [" ", "\u00a0", "\n"])
def test_spaces_in_a_pasted_code_are_ignored(receive_code, verify_code, space):
    code = receive_code()

    assert verify_code(f" {code[:3]}{space}{code[3:]} ").status_code == 200


@pytest.mark.parametrize("code", ["", "12345", "1234567", "abcdef", "١٢٣٤٥٦"])
def test_malformed_code_is_rejected(verify_code, code):
    assert verify_code(code).json()["fields"] == {"code": ["Enter the 6-digit code."]}


def test_wrong_code_is_a_field_error(receive_code, verify_code):
    response = verify_code(get_wrong_code(receive_code()))

    assert (response.status_code, list(response.json()["fields"])) == (400, ["code"])


def test_code_works_only_for_its_address(receive_code, verify_code):
    assert verify_code(receive_code(), "other@example.com").status_code == 400


def test_code_works_once(receive_code, verify_code):
    code = receive_code()
    verify_code(code)

    assert verify_code(code).json()["code"] == "expired_code"


@pytest.mark.parametrize(("age_seconds", "expected_status"), [(599, 200), (600, 400)])
def test_code_lasts_ten_minutes(receive_code, verify_code, clock, age_seconds, expected_status):
    code = receive_code()
    clock.shift(timedelta(seconds=age_seconds))

    assert verify_code(code).status_code == expected_status


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 400)])
def test_code_allows_five_attempts(receive_code, verify_code, failure_count, expected_status):
    code = receive_code()
    for _ in range(failure_count):
        verify_code(get_wrong_code(code))

    assert verify_code(code).status_code == expected_status


def test_resend_replaces_the_previous_code(request_code, verify_code, clock):
    with patch("cupstamp.accounts.sign_in.get_random_string", side_effect=["111111", "222222"]):
        request_code()
        clock.shift(timedelta(minutes=1))
        request_code()

    assert verify_code("111111").json()["code"] == "wrong_code"


def test_resent_code_has_its_own_attempts(receive_code, verify_code, clock):
    wrong_code = get_wrong_code(receive_code())
    for _ in range(5):
        verify_code(wrong_code)
    clock.shift(timedelta(minutes=1))

    assert verify_code(receive_code()).status_code == 200


def test_successful_sign_ins_do_not_count_against_the_address(receive_code, verify_code):
    statuses = {verify_code(receive_code()).status_code for _ in range(16)}

    assert statuses == {200}


def test_attempts_are_limited_per_address_across_ip_addresses(verify_code):
    for index in range(15):
        verify_code("000000", REMOTE_ADDR=f"192.0.2.{index}")

    assert verify_code("000000").status_code == 429


def test_attempts_are_limited_per_ip_address(verify_code):
    for index in range(40):
        verify_code("000000", f"member{index}@example.com")

    assert verify_code("000000").status_code == 429


def test_suspended_profile_cannot_sign_in(receive_code, verify_code):
    ProfileFactory(auth_user__email="mara@example.com", is_suspended=True)

    response = verify_code(receive_code())

    assert (response.status_code, response.json()["code"]) == (403, "account_suspended")


def test_concurrent_use_of_one_code_starts_one_session(receive_code, verify_code, run_concurrently):
    code = receive_code()

    run_concurrently([lambda: verify_code(code)] * 8)

    assert Session.objects.count() == 1


def test_only_five_concurrent_attempts_are_compared(receive_code, verify_code, run_concurrently):
    wrong_code = get_wrong_code(receive_code())

    error_codes = run_concurrently([lambda: verify_code(wrong_code).json()["code"]] * 12)

    assert Counter(error_codes) == {"wrong_code": 5, "expired_code": 7}
