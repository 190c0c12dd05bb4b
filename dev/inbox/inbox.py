"""A mail inbox for development: prints each sign-in code and serves the latest to the preview."""

import argparse
import json
import re
import sys
from collections import deque
from contextlib import suppress
from email.message import Message
from http import HTTPStatus
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from urllib.parse import parse_qs, urlsplit

from aiosmtpd.controller import Controller
from aiosmtpd.handlers import Message as MessageHandler

LOOPBACK_ADDRESS = "127.0.0.1"
LOOPBACK_HOSTS = (LOOPBACK_ADDRESS, "localhost")
MAX_STORED_CODE_COUNT = 500


class CodeCollector(MessageHandler):
    def __init__(self) -> None:
        super().__init__()
        self.codes: deque[dict[str, str]] = deque(maxlen=MAX_STORED_CODE_COUNT)

    def handle_message(self, message: Message) -> None:
        if match := re.search(r"\b\d{6}\b", message.get("Subject", "")):
            email = message["X-RcptTo"]
            self.codes.appendleft({"email": email, "code": match[0]})
            print(f"Sign-in code for {email}: {match[0]}", flush=True)


class CodeServer(ThreadingHTTPServer):
    def __init__(self, port: int, preview_port: int, collector: CodeCollector) -> None:
        super().__init__((LOOPBACK_ADDRESS, port), CodeRequestHandler)
        self.allowed_origins = [f"http://{host}:{preview_port}" for host in LOOPBACK_HOSTS]
        self.collector = collector


class CodeRequestHandler(BaseHTTPRequestHandler):
    """`GET /codes`, with an optional `?email=`, gives `[{email, code}]`, newest first."""

    server: CodeServer

    def do_GET(self) -> None:
        url = urlsplit(self.path)
        if not self._is_allowed():
            self.send_error(HTTPStatus.FORBIDDEN)
        elif url.path != "/codes":
            self.send_error(HTTPStatus.NOT_FOUND)
        else:
            emails = parse_qs(url.query.lower()).get("email")
            codes = list(self.server.collector.codes)
            self._send_json([code for code in codes if not emails or code["email"] in emails])

    def log_request(self, code: int | str = "-", size: int | str = "-") -> None:
        """Log nothing: the preview polls, and its requests would outnumber the printed codes."""

    def _is_allowed(self) -> bool:
        # The Host check stops a web page that points its own domain at the loopback address.
        host = self.headers.get("Host", "").partition(":")[0]
        origin = self.headers.get("Origin")
        return host in LOOPBACK_HOSTS and (origin is None or origin in self.server.allowed_origins)

    def _send_json(self, value: object) -> None:
        self.send_response(HTTPStatus.OK)
        self.send_header("Content-Type", "application/json")
        self.send_header("Cache-Control", "no-store")
        if origin := self.headers.get("Origin"):
            self.send_header("Access-Control-Allow-Origin", origin)
        self.end_headers()
        self.wfile.write(json.dumps(value).encode())


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--smtp-port", type=int, default=1025)
    parser.add_argument("--http-port", type=int, default=8025)
    parser.add_argument("--preview-port", type=int, default=8082)
    options = parser.parse_args()

    collector = CodeCollector()
    try:
        Controller(collector, hostname=LOOPBACK_ADDRESS, port=options.smtp_port).start()
        server = CodeServer(options.http_port, options.preview_port, collector)
    except OSError as error:
        sys.exit(f"Cannot listen on ports {options.smtp_port} and {options.http_port}: {error}")
    print("Sign-in codes will appear here.", flush=True)
    with server, suppress(KeyboardInterrupt):
        server.serve_forever()


if __name__ == "__main__":
    main()
