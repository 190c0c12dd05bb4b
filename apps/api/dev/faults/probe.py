import json
import ssl
from contextlib import suppress

from websockets.exceptions import WebSocketException
from websockets.sync.client import ClientConnection, connect

from dev.faults.client import ApiClient
from dev.faults.members import Member
from dev.faults.stack import Stack

EVENT_TIMEOUT_SECONDS = 2


class Probe:
    """Checks the path through every process, from a sign-in mail to a follower's socket."""

    def __init__(self, stack: Stack) -> None:
        self.stack = stack
        self.follower = Member(ApiClient(stack, attempts=[]), seed=0)
        self.socket: ClientConnection | None = None

    def is_stack_working(self) -> bool:
        if not self.stack.is_listening():
            return False
        author = Member(ApiClient(self.stack, attempts=[]), seed=0)
        self.follower.client.refresh_session()
        self.follower.follow_member(author)
        try:
            # Like the app, reconnect only after a close, so that a silent socket fails the run.
            self.socket = self.socket or self._open_socket()
            _discard_events(self.socket)
            author.log_visit()
            _wait_for_event(self.socket, "feed")
        except TimeoutError:
            return False
        except WebSocketException:
            self.socket = None
            return False
        return True

    def _open_socket(self) -> ClientConnection:
        ticket = self.follower.client.send_request("POST", "/realtime/tickets").json()["ticket"]
        url = f"{self.stack.api_url.replace('https', 'wss')}/realtime?ticket={ticket}"
        tls_context = ssl.create_default_context(cafile=self.stack.certificate_path)
        return connect(url, ssl=tls_context, proxy=None)


def _discard_events(socket: ClientConnection) -> None:
    with suppress(TimeoutError):
        while True:
            socket.recv(timeout=0)


def _wait_for_event(socket: ClientConnection, topic: str) -> None:
    while json.loads(socket.recv(EVENT_TIMEOUT_SECONDS))["topic"] != topic:
        continue
