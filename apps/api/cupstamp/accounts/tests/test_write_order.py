from io import BytesIO
from threading import Event

import pytest

from cupstamp.accounts.models import Session, WriteSequence
from cupstamp.accounts.services import revoke_all_sessions
from cupstamp.interactions.models import Like
from cupstamp.interactions.services import create_like
from cupstamp.visits.tests.factories import VisitFactory

UNUSED_ID = "00000000-0000-4000-8000-000000000000"


@pytest.fixture
def visit_url(profile):
    return f"/visits/{VisitFactory(profile=profile, visibility='followers').id}"


def build_headers(sequence_number):
    return {"X-Write-Sequence": str(sequence_number)}


def send_stalled_edit(client, url, on_stall):
    """Send write number 1, and call `on_stall` while the server waits for its body."""

    class StalledBody(BytesIO):
        def read(self, size):
            on_stall()
            return super().read(size)

    body = b'{"cupScore": 1}'
    environ = {"wsgi.input": StalledBody(body)}
    return client.generic(
        "PATCH", url, body, "application/json", headers=build_headers(1), **environ
    )


def test_late_edit_leaves_the_visit_private(api_client, visit_url):
    api_client.patch(visit_url, {"visibility": "public"}, headers=build_headers(2))
    api_client.patch(visit_url, {"visibility": "private"}, headers=build_headers(3))

    api_client.patch(visit_url, {"visibility": "public"}, headers=build_headers(1))

    assert api_client.get(visit_url).json()["visibility"] == "private"


@pytest.mark.parametrize(
    "operation",
    [
        "POST /visits",
        "PATCH /visits/{id}",
        "DELETE /visits/{id}",
        "DELETE /visits/{id}/photos/{id}",
        "PUT /saved-cafes/{id}",
        "PATCH /saved-cafes/{id}",
        "DELETE /saved-cafes/{id}",
        "PUT /follows/{id}",
        "DELETE /follows/{id}",
        "PUT /followers/{id}",
        "DELETE /followers/{id}",
        "PUT /blocks/{id}",
        "DELETE /blocks/{id}",
        "PUT /visits/{id}/like",
        "DELETE /visits/{id}/like",
        "POST /visits/{id}/comments",
        "DELETE /comments/{id}",
        "POST /reports",
    ],
)
def test_lower_number_is_a_409(api_client, visit_url, operation):
    method, path = operation.format(id=UNUSED_ID).split()
    api_client.patch(visit_url, {"cupScore": 5}, headers=build_headers(2))

    response = api_client.generic(method, path, headers=build_headers(1))

    assert (response.status_code, response.json()["code"]) == (409, "stale_write")


@pytest.mark.parametrize(
    "headers",
    [
        pytest.param(build_headers(2), id="equal"),
        pytest.param(build_headers(2**63 - 1), id="highest"),
        pytest.param({}, id="omitted"),
    ],
)
def test_write_without_a_lower_number_is_applied(api_client, visit_url, headers):
    api_client.patch(visit_url, {"cupScore": 5}, headers=build_headers(2))

    response = api_client.patch(visit_url, {"cupScore": 1}, headers=headers)

    assert response.json()["cupScore"] == 1


def test_each_session_has_its_own_sequence(api_client, create_client, profile, visit_url):
    create_client(profile).patch(visit_url, {"cupScore": 5}, headers=build_headers(2))

    response = api_client.patch(visit_url, {"cupScore": 1}, headers=build_headers(1))

    assert response.json()["cupScore"] == 1


def test_rejected_write_supersedes_earlier_ones(api_client, visit_url):
    api_client.patch(visit_url, {"cupScore": 99}, headers=build_headers(2))

    response = api_client.patch(visit_url, {"cupScore": 1}, headers=build_headers(1))

    assert response.status_code == 409


def test_write_superseded_while_its_body_is_in_transit_is_a_409(api_client, visit_url):
    response = send_stalled_edit(
        api_client,
        visit_url,
        on_stall=lambda: api_client.patch(visit_url, {"cupScore": 5}, headers=build_headers(2)),
    )

    assert response.status_code == 409


@pytest.mark.django_db(transaction=True)
def test_session_revoked_while_the_body_is_in_transit_is_a_401(api_client, profile, visit_url):
    response = send_stalled_edit(
        api_client, visit_url, on_stall=lambda: revoke_all_sessions(profile.id)
    )

    assert (response.status_code, response.json()["code"]) == (401, "session_expired")


def test_newer_write_waits_for_one_in_progress(
    run_concurrently, api_client, visit_url, monkeypatch
):
    like_started, unlike_finished = Event(), Event()

    def create_delayed_like(*args):
        like_started.set()
        unlike_finished.wait(timeout=0.5)
        create_like(*args)

    def send_like():
        return api_client.put(f"{visit_url}/like", headers=build_headers(1))

    def send_unlike():
        like_started.wait(timeout=5)
        response = api_client.delete(f"{visit_url}/like", headers=build_headers(2))
        unlike_finished.set()
        return response

    monkeypatch.setattr("cupstamp.interactions.views.create_like", create_delayed_like)

    responses = run_concurrently([send_like, send_unlike])

    assert [response.status_code for response in responses] == [204, 204]
    assert Like.objects.count() == 0


@pytest.mark.parametrize("header_value", ["", "one", "1.5", -1, 2**63])
def test_malformed_number_is_a_400(api_client, visit_url, header_value):
    response = api_client.delete(visit_url, headers=build_headers(header_value))

    assert (response.status_code, response.json()["code"]) == (400, "invalid")


def test_sequence_is_deleted_with_its_session(api_client, profile):
    WriteSequence.objects.create(session=Session.objects.get(profile=profile), number=1)

    revoke_all_sessions(profile.id)

    assert WriteSequence.objects.count() == 0
