"""Events tell a member's devices what to refetch. They carry no content."""

import logging
from collections.abc import Iterable
from typing import Literal
from uuid import UUID

from asgiref.sync import async_to_sync
from channels.layers import DEFAULT_CHANNEL_LAYER, channel_layers
from django.db import transaction
from redis.exceptions import RedisError

logger = logging.getLogger(__name__)

Topic = Literal["changes", "activity", "feed", "people", "me", "imports", "exports"]


def get_group_name(profile_id: UUID) -> str:
    return f"profile.{profile_id}"


def publish_event(profile_id: UUID, topic: Topic) -> None:
    """Notify the profile's sockets when the current transaction commits. Never raises."""
    broadcast_event([profile_id], topic)


def broadcast_event(profile_ids: Iterable[UUID], topic: Topic) -> None:
    """Like `publish_event`, for many profiles over one Redis connection."""
    _send_on_commit(profile_ids, {"type": "forward.event", "topic": topic})


def _send_on_commit(profile_ids: Iterable[UUID], message: dict[str, str]) -> None:
    group_names = [get_group_name(profile_id) for profile_id in profile_ids]
    transaction.on_commit(lambda: async_to_sync(_send_to_groups)(group_names, message), robust=True)


async def _send_to_groups(group_names: list[str], message: dict[str, str]) -> None:
    try:
        for group_name in group_names:
            await channel_layers[DEFAULT_CHANNEL_LAYER].group_send(group_name, message)
    except RedisError as error:
        logger.warning("Message %s was not published: %s", message["type"], error)
