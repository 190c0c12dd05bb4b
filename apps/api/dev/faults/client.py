"""An API client that retries as the app's queue does, and records every attempt."""

import time
from dataclasses import dataclass
from http import HTTPStatus
from itertools import count
from typing import Any
from uuid import uuid4

import requests

from dev.faults.stack import Stack

REQUEST_TIMEOUT_SECONDS = 15
RETRY_DELAY_SECONDS = 2
MAX_ATTEMPT_COUNT = 60

OK = "ok"
UNAVAILABLE = "unavailable"


@dataclass(frozen=True)
class Attempt:
    outcome: str
    """OK, UNAVAILABLE for a 503 in the API's error shape, or a description of anything else."""
    duration_seconds: float


class ApiClient:
    def __init__(self, stack: Stack, attempts: list[Attempt]) -> None:
        self.stack = stack
        self.attempts = attempts
        self.refresh_token = ""
        self.sequence_numbers = count()
        self.session = requests.Session()
        self.session.trust_env = False
        self.session.verify = str(stack.certificate_path)

    def send_request(self, method: str, path: str, **options: Any) -> requests.Response:
        """Repeat the request until the server acknowledges it. A 4xx raises `HTTPError`."""
        for _ in range(MAX_ATTEMPT_COUNT):
            response = self._attempt_request(method, path, **options)
            if response is not None and response.status_code < HTTPStatus.INTERNAL_SERVER_ERROR:
                response.raise_for_status()
                return response
            time.sleep(RETRY_DELAY_SECONDS)
        raise TimeoutError(f"{method} {path} failed {MAX_ATTEMPT_COUNT} times.")

    def sign_up(self) -> str:
        """Create and onboard a member, and return the profile's id."""
        handle = uuid4().hex[:20]
        address = {"email": f"{handle}@example.com"}
        self.send_request("POST", "/auth/email/request", json=address)
        codes = self.session.get(f"{self.stack.inbox_url}/codes", params=address).json()
        self._store_tokens(self.send_request("POST", "/auth/email/verify", json=codes[0]))
        response = self.send_request("PATCH", "/me", json={"displayName": handle, "handle": handle})
        return str(response.json()["id"])

    def request_code(self) -> None:
        """Try once, as the app does: a repeat would meet the resend delay."""
        self._attempt_request(
            "POST", "/auth/email/request", json={"email": f"{uuid4()}@example.com"}
        )

    def refresh_session(self) -> None:
        body = {"refreshToken": self.refresh_token}
        self._store_tokens(self.send_request("POST", "/auth/refresh", json=body))

    def _store_tokens(self, response: requests.Response) -> None:
        self.refresh_token = response.json()["refreshToken"]
        self.session.headers["Authorization"] = f"Bearer {response.json()['accessToken']}"

    def _attempt_request(self, method: str, path: str, **options: Any) -> requests.Response | None:
        url = self.stack.api_url + path
        self.session.headers["X-Write-Sequence"] = str(next(self.sequence_numbers))
        start_time = time.perf_counter()
        try:
            response = self.session.request(method, url, timeout=REQUEST_TIMEOUT_SECONDS, **options)
            outcome = _classify_response(response)
        except requests.RequestException as error:
            response, outcome = None, type(error).__name__
        self.attempts.append(Attempt(outcome, time.perf_counter() - start_time))
        return response


def _classify_response(response: requests.Response) -> str:
    if response.ok:
        return OK
    is_unavailable = response.status_code == HTTPStatus.SERVICE_UNAVAILABLE
    if is_unavailable and set(response.json()) == {"code", "message", "fields"}:
        return UNAVAILABLE
    return f"HTTP {response.status_code}"
