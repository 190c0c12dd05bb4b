"""Log lines carry a request id, and no sign-in code, token, e-mail address or position."""

import logging
import re
from contextvars import ContextVar

request_id = ContextVar("request_id", default="-")

# Our own messages hold none of these. Messages and exceptions from libraries may quote them.
SENSITIVE_TEXT = re.compile(
    r"""
      (?<=DETAIL:\ \ ).*                          # the row values in a PostgreSQL error
    | (?<=\S\?)\w+=\S*                            # a query string
    | (?<![^\s<(\["'])[^\s<(\[@]+@\w[\w.-]*       # an e-mail address, or a URL's credentials
    | \beyJ[\w.-]+                                # a JSON Web Token
    | (?<![\w.])(?<!\d:)\d{1,3}\.\d{3,}(?!\.?\w)  # a coordinate, but no time or IP address
    | (?<![\w.-])\d{6}(?![\w-])                   # a sign-in code
    """,
    re.VERBOSE,
)


class RedactingFormatter(logging.Formatter):
    def format(self, record: logging.LogRecord) -> str:
        prefix = f"{self.formatTime(record)} {record.levelname} [{request_id.get()}] {record.name}"
        message_with_traceback = super().format(record)
        return f"{prefix}: {SENSITIVE_TEXT.sub('[redacted]', message_with_traceback)}"
