"""Rejects addresses whose connections would leave the machine without verified TLS."""

from collections.abc import Collection, Mapping
from typing import Any
from urllib.parse import parse_qsl, urlsplit

from django.core.exceptions import ImproperlyConfigured

LOOPBACK_HOSTS = ("localhost", "127.0.0.1", "::1")
SMTP_BACKEND = "django.core.mail.backends.smtp.EmailBackend"


def require_database_tls(database: Mapping[str, Any], local_hosts: Collection[str]) -> None:
    options = database["OPTIONS"]
    host = options.get("hostaddr") or database["HOST"] or options.get("host")
    # verify-ca would accept a certificate that the authority issued for any other host.
    if _is_remote(host, local_hosts) and options.get("sslmode") != "verify-full":
        raise ImproperlyConfigured(f"DATABASE_URL needs ?sslmode=verify-full for the host {host}.")


def require_redis_tls(redis_url: str, local_hosts: Collection[str]) -> None:
    url = urlsplit(redis_url)
    if not _is_remote(url.hostname, local_hosts):
        return
    if url.scheme != "rediss":
        raise ImproperlyConfigured(f"REDIS_URL needs rediss:// for the host {url.hostname}.")
    if dict(parse_qsl(url.query)).get("ssl_cert_reqs", "required") != "required":
        raise ImproperlyConfigured("REDIS_URL must not turn off ssl_cert_reqs.")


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
