"""The default settings. A missing secret or an unencrypted address stops the process at start."""

import ssl

from django.core.exceptions import ImproperlyConfigured

from config.settings import base, tls
from config.settings.base import *  # noqa: F403 (a settings module extends another this way)
from config.settings.base import env
from config.settings.connections import build_channel_layers, build_database

MIN_SECRET_KEY_LENGTH = 50


def get_required_variable(name: str) -> str:
    value: str = env.str(name, default="")
    if not value:
        raise ImproperlyConfigured(
            f"Set the {name} environment variable. For development, use `npm run manage`."
        )
    return value


SECRET_KEY = get_required_variable("SECRET_KEY")
if len(SECRET_KEY) < MIN_SECRET_KEY_LENGTH:
    raise ImproperlyConfigured(f"SECRET_KEY needs at least {MIN_SECRET_KEY_LENGTH} characters.")

ALLOWED_HOSTS = [get_required_variable("DOMAIN")]
OPERATOR_NAME = get_required_variable("OPERATOR_NAME")
SUPPORT_EMAIL = get_required_variable("SUPPORT_EMAIL")
DEFAULT_FROM_EMAIL = f"Cupstamp <{SUPPORT_EMAIL}>"

local_hosts = env.list("LOCAL_HOSTS", default=[])

DATABASES = {"default": build_database(get_required_variable("DATABASE_URL"))}
# Each gunicorn thread keeps its connection. A pool would go on failing requests after PostgreSQL
# restarts, because it backs off between the dead connections that it discards.
DATABASES["default"]["CONN_MAX_AGE"] = env.int("DATABASE_CONN_MAX_AGE", default=600)
tls.require_database_tls(DATABASES["default"], local_hosts)

redis_url = get_required_variable("REDIS_URL")
tls.require_redis_tls(redis_url, local_hosts)
CHANNEL_LAYERS = build_channel_layers(redis_url, base.REDIS_KEY_PREFIX)
CELERY_BROKER_URL = redis_url
if redis_url.startswith("rediss:"):
    # Celery verifies no certificate unless it is told to.
    CELERY_BROKER_USE_SSL = {"ssl_cert_reqs": ssl.CERT_REQUIRED}

email_settings = env.email_url_config(get_required_variable("EMAIL_URL"))
tls.require_smtp_tls(email_settings, local_hosts)
vars().update(email_settings)

STORAGES = {"default": {"BACKEND": "cupstamp.core.storage.DurableFileSystemStorage"}}

MIDDLEWARE = [
    *base.MIDDLEWARE,
    "django.middleware.csrf.CsrfViewMiddleware",
    "django.middleware.clickjacking.XFrameOptionsMiddleware",
]
CSRF_COOKIE_SECURE = True
# Only the proxy can reach these processes, and it overwrites this header.
SECURE_PROXY_SSL_HEADER = ("HTTP_X_FORWARDED_PROTO", "https")
SECURE_SSL_REDIRECT = True
SECURE_HSTS_SECONDS = 365 * 24 * 60 * 60
SECURE_HSTS_INCLUDE_SUBDOMAINS = True
SECURE_HSTS_PRELOAD = True
