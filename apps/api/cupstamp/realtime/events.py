"""Events tell a member's devices what to refetch. They carry no content."""

from collections.abc import Iterable
from typing import Literal
from uuid import UUID

from cupstamp.accounts.sockets import send_to_sockets

Topic = Literal["changes", "activity", "feed", "people", "me", "imports", "exports"]


def publish_event(profile_id: UUID, topic: Topic) -> None:
    """Notify the profile's sockets when the current transaction commits. Never raises."""
    broadcast_event([profile_id], topic)


def broadcast_event(profile_ids: Iterable[UUID], topic: Topic) -> None:
    """Like `publish_event`, for many profiles over one Redis connection."""
    send_to_sockets(profile_ids, {"type": "forward.event", "topic": topic})
