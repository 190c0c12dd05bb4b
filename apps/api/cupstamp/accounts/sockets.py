"""Sends messages to a profile's sockets through its channel-layer group."""

import logging
from collections.abc import Iterable
from uuid import UUID

from asgiref.sync import async_to_sync
from channels import DEFAULT_CHANNEL_LAYER
from channels.layers import channel_layers
from django.db import transaction
from redis.exceptions import RedisError

logger = logging.getLogger(__name__)


def get_group_name(profile_id: UUID) -> str:
    return f"profile.{profile_id}"


def publish_account_change(profile_id: UUID) -> None:
    """Close the profile's sockets whose session is gone, and tell the others to refetch `/me`."""
    send_to_sockets([profile_id], {"type": "handle.account_change"})


def send_to_sockets(profile_ids: Iterable[UUID], message: dict[str, str]) -> None:
    """Send `message` when the current transaction commits. A failure is logged, never raised."""
    group_names = [get_group_name(profile_id) for profile_id in profile_ids]
    transaction.on_commit(lambda: async_to_sync(_send_to_groups)(group_names, message), robust=True)


async def _send_to_groups(group_names: list[str], message: dict[str, str]) -> None:
    try:
        for group_name in group_names:
            await channel_layers[DEFAULT_CHANNEL_LAYER].group_send(group_name, message)
    except RedisError as error:
        logger.warning("Message %s was not published: %s", message["type"], error)
