from unittest.mock import AsyncMock
from uuid import uuid4

import pytest
from channels.layers import get_channel_layer
from django.db import transaction
from redis.exceptions import RedisError

from cupstamp.realtime.events import broadcast_event, publish_event

pytestmark = pytest.mark.django_db


def test_broadcast_reaches_each_profile(published_events, django_capture_on_commit_callbacks):
    first_id, second_id = uuid4(), uuid4()

    with django_capture_on_commit_callbacks(execute=True):
        broadcast_event([first_id, second_id], "feed")

    assert published_events == [(first_id, "feed"), (second_id, "feed")]


def test_rollback_publishes_nothing(published_events, django_capture_on_commit_callbacks):
    with django_capture_on_commit_callbacks(execute=True), transaction.atomic():
        publish_event(uuid4(), "changes")
        transaction.set_rollback(True)

    assert published_events == []


@pytest.mark.parametrize("error", [RedisError, RuntimeError])
def test_write_succeeds_when_publishing_fails(api_client, monkeypatch, error):
    monkeypatch.setattr(get_channel_layer(), "group_send", AsyncMock(side_effect=error))

    assert api_client.patch("/me", {"displayName": "Mara"}).status_code == 200
