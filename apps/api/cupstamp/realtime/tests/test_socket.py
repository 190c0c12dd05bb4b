from datetime import timedelta
from unittest.mock import AsyncMock
from uuid import uuid4

import pytest
from channels.db import database_sync_to_async
from channels.layers import get_channel_layer
from channels.testing import WebsocketCommunicator
from django.db import connections
from redis.exceptions import RedisError

from cupstamp.accounts.services import revoke_all_sessions, suspend_profile, update_profile
from cupstamp.accounts.sessions import create_session, issue_tokens, revoke_session
from cupstamp.realtime.events import publish_event
from cupstamp.realtime.routing import socket_router

pytestmark = pytest.mark.django_db(transaction=True)

TIMEOUT_SECONDS = 10


async def attempt_connection(url):
    communicator = WebsocketCommunicator(socket_router, url)
    is_connected, _ = await communicator.connect(TIMEOUT_SECONDS)
    await communicator.disconnect()
    return is_connected


@pytest.fixture(autouse=True)
async def close_consumer_connections():
    """The test communicator leaves them open, and the test database could then not be dropped."""
    yield
    await database_sync_to_async(connections.close_all)()


@pytest.fixture
def socket_url(api_client):
    return f"/realtime?ticket={api_client.post('/realtime/tickets').json()['ticket']}"


@pytest.fixture
async def socket(socket_url):
    communicator = WebsocketCommunicator(socket_router, socket_url)
    await communicator.connect(TIMEOUT_SECONDS)
    yield communicator
    await communicator.disconnect()


async def test_ticket_opens_one_socket(socket_url):
    results = [await attempt_connection(socket_url), await attempt_connection(socket_url)]

    assert results == [True, False]


async def test_expired_ticket_is_rejected(socket_url, clock):
    clock.shift(timedelta(seconds=31))

    assert not await attempt_connection(socket_url)


async def test_ticket_of_a_revoked_session_is_rejected(socket_url, profile):
    await database_sync_to_async(revoke_all_sessions)(profile.id)

    assert not await attempt_connection(socket_url)


@pytest.mark.parametrize(
    "url",
    [
        "/realtime",
        "/realtime?ticket=x",
        f"/realtime?ticket={'0' * 32}",
        "/other",
        pytest.param(f"/realtime?{'a=1&' * 1001}", id="too many parameters"),
    ],
)
async def test_url_without_a_valid_ticket_is_rejected(url):
    assert not await attempt_connection(url)


async def test_connection_is_rejected_while_redis_is_down(socket_url, monkeypatch):
    monkeypatch.setattr(get_channel_layer(), "group_add", AsyncMock(side_effect=RedisError))

    assert not await attempt_connection(socket_url)


async def test_socket_receives_only_its_own_profiles_events(socket, profile):
    await database_sync_to_async(publish_event)(uuid4(), "activity")
    await database_sync_to_async(publish_event)(profile.id, "changes")

    assert await socket.receive_json_from(TIMEOUT_SECONDS) == {"topic": "changes"}


async def test_frames_from_the_client_are_ignored(socket, profile):
    await socket.send_to("not JSON")
    await database_sync_to_async(publish_event)(profile.id, "feed")

    assert await socket.receive_json_from(TIMEOUT_SECONDS) == {"topic": "feed"}


async def test_profile_edit_sends_the_me_topic(socket, profile):
    await database_sync_to_async(update_profile)(profile.id, display_name="Mara")

    assert await socket.receive_json_from(TIMEOUT_SECONDS) == {"topic": "me"}


async def test_sign_out_closes_the_socket(socket, profile):
    session = await database_sync_to_async(profile.sessions.get)()

    await database_sync_to_async(revoke_session)(issue_tokens(session).refresh_token)

    assert await socket.receive_output(TIMEOUT_SECONDS) == {"type": "websocket.close", "code": 4401}


async def test_sign_out_of_another_device_keeps_the_socket_open(socket, profile):
    other_session = await database_sync_to_async(create_session)(profile)

    await database_sync_to_async(revoke_session)(issue_tokens(other_session).refresh_token)

    assert (await socket.receive_output(TIMEOUT_SECONDS))["type"] == "websocket.send"


@pytest.mark.parametrize("revoke_access", [suspend_profile, revoke_all_sessions])
async def test_revoking_all_access_closes_the_socket(socket, profile, revoke_access):
    await database_sync_to_async(revoke_access)(profile.id)

    assert await socket.receive_output(TIMEOUT_SECONDS) == {"type": "websocket.close", "code": 4401}
