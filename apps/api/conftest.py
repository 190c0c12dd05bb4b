from concurrent.futures import ThreadPoolExecutor
from threading import Barrier
from uuid import UUID

import pytest
from channels.layers import get_channel_layer
from django.db import connection
from django.test import TestCase
from django.utils import timezone
from rest_framework.test import APIClient

from cupstamp.accounts.sessions import create_session, issue_tokens
from cupstamp.accounts.tests.factories import ProfileFactory


class JsonClient(APIClient):
    """Sends JSON, and runs each request's on_commit callbacks although the test never commits."""

    default_format = "json"

    def request(self, **kwargs):
        with TestCase.captureOnCommitCallbacks(execute=True):
            return super().request(**kwargs)


@pytest.fixture(autouse=True)
def media_root(settings, tmp_path):
    settings.MEDIA_ROOT = tmp_path / "media"
    return settings.MEDIA_ROOT


@pytest.fixture
def clock(time_machine):
    """Stop the clock. `clock.shift(timedelta)` moves it."""
    time_machine.move_to(timezone.now().replace(microsecond=0), tick=False)
    return time_machine


@pytest.fixture
def profile(db):
    return ProfileFactory()


@pytest.fixture
def anonymous_client(db):
    return JsonClient()


@pytest.fixture
def create_client(db):
    """Return a function that signs a profile in on a new device."""

    def create_signed_in_client(profile):
        tokens = issue_tokens(create_session(profile))
        return JsonClient(headers={"Authorization": f"Bearer {tokens.access_token}"})

    return create_signed_in_client


@pytest.fixture
def api_client(create_client, profile):
    return create_client(profile)


@pytest.fixture
def published_events(monkeypatch):
    """Collect the live updates that were sent, as (profile id, topic)."""
    events = []

    async def record_event(group_name, message):
        if "topic" in message:
            events.append((UUID(group_name.removeprefix("profile.")), message["topic"]))

    monkeypatch.setattr(get_channel_layer(), "group_send", record_event)
    return events


@pytest.fixture
def run_concurrently(transactional_db):
    """Return a function that runs callables at once, one thread each, and lists the results."""

    def run_functions(functions):
        barrier = Barrier(len(functions))

        def run_function(function):
            barrier.wait()
            try:
                return function()
            finally:
                connection.close()

        with ThreadPoolExecutor(len(functions)) as executor:
            return list(executor.map(run_function, functions))

    return run_functions
