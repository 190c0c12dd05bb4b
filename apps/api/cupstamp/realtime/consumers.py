import logging
from typing import Any
from uuid import UUID

from channels.db import database_sync_to_async
from channels.generic.websocket import AsyncJsonWebsocketConsumer
from django.core.exceptions import TooManyFieldsSent
from django.db import InterfaceError, OperationalError
from django.http import QueryDict
from redis.exceptions import RedisError

from cupstamp.accounts.models import Session
from cupstamp.accounts.socket_tickets import redeem_ticket
from cupstamp.accounts.sockets import get_group_name

logger = logging.getLogger(__name__)

SESSION_REVOKED_CLOSE_CODE = 4401
UNAVAILABLE_CLOSE_CODE = 4503


class EventConsumer(AsyncJsonWebsocketConsumer):
    """Sends `{topic}` events to one signed-in device for as long as its session exists."""

    session: Session

    async def __call__(self, *args: Any, **kwargs: Any) -> None:
        try:
            await super().__call__(*args, **kwargs)
        except (RedisError, OperationalError, InterfaceError) as error:
            # Events may be lost from here on. Closing makes the app reconnect and refetch.
            logger.warning("Closing a socket: %s", error)
            await self.close(UNAVAILABLE_CLOSE_CODE)

    async def connect(self) -> None:
        session = await database_sync_to_async(self._authenticate_ticket)()
        if session is None:
            await self.close()
            return
        self.session = session
        group_name = get_group_name(session.profile_id)
        self.groups = [group_name]  # Channels leaves these groups on disconnect.
        await self.channel_layer.group_add(group_name, self.channel_name)
        # A revocation between redeeming the ticket and joining the group sent no message here.
        if await self._has_session():
            await self.accept()
        else:
            await self.close()

    async def receive(self, *args: Any, **kwargs: Any) -> None:
        """Ignore frames from the client: the socket is one-way."""

    async def forward_event(self, message: dict[str, str]) -> None:
        await self.send_json({"topic": message["topic"]})

    async def handle_account_change(self, message: dict[str, str]) -> None:
        if await self._has_session():
            await self.send_json({"topic": "me"})
        else:
            await self.close(SESSION_REVOKED_CLOSE_CODE)

    def _authenticate_ticket(self) -> Session | None:
        try:
            ticket_id = UUID(QueryDict(self.scope["query_string"]).get("ticket", ""))
        except (ValueError, TooManyFieldsSent):
            return None
        return redeem_ticket(ticket_id)

    async def _has_session(self) -> bool:
        return await database_sync_to_async(Session.objects.filter(id=self.session.id).exists)()
