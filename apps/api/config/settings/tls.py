"""Refuses addresses whose connections would leave the machine without verified TLS."""

from collections.abc import Collection, Mapping
from typing import Any
from urllib.parse import urlsplit

from django.core.exceptions import ImproperlyConfigured

LOOPBACK_HOSTS = ("localhost", "127.0.0.1", "::1")
SMTP_BACKEND = "django.core.mail.backends.smtp.EmailBackend"


def require_database_tls(database: Mapping[str, Any], local_hosts: Collection[str]) -> None:
    options = database["OPTIONS"]
    host = database["HOST"] or options.get("host")
    if _is_remote(host, local_hosts) and options.get("sslmode") not in ("verify-ca", "verify-full"):
        raise ImproperlyConfigured(f"DATABASE_URL needs ?sslmode=verify-full for the host {host}.")


def require_redis_tls(redis_url: str, local_hosts: Collection[str]) -> None:
    url = urlsplit(redis_url)
    if _is_remote(url.hostname, local_hosts) and url.scheme != "rediss":
        raise ImproperlyConfigured(f"REDIS_URL needs rediss:// for the host {url.hostname}.")


def require_smtp_tls(email: Mapping[str, Any], local_hosts: Collection[str]) -> None:
    if email["EMAIL_BACKEND"] != SMTP_BACKEND:
        raise ImproperlyConfigured("EMAIL_URL must name an SMTP server.")
    host = email["EMAIL_HOST"]
    uses_tls = email.get("EMAIL_USE_TLS") or email.get("EMAIL_USE_SSL")
    if _is_remote(host, local_hosts) and not uses_tls:
        raise ImproperlyConfigured(
            f"EMAIL_URL needs smtp+tls:// or smtp+ssl:// for the host {host}."
        )


def _is_remote(host: str | None, local_hosts: Collection[str]) -> bool:
    is_unix_socket = not host or host.startswith("/")
    return not is_unix_socket and host not in (*LOOPBACK_HOSTS, *local_hosts)
