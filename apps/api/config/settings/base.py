"""Settings that every environment shares. Secrets and addresses are in `production`."""

from datetime import timedelta
from pathlib import Path
from typing import Any

import django_stubs_ext
import environ

from config.settings.schedule import SCHEDULES_BY_TASK

# Lets annotations subscript the Django classes that are generic only in django-stubs.
django_stubs_ext.monkeypatch()

BASE_DIR = Path(__file__).resolve().parents[2]

env = environ.Env()
env.read_env(BASE_DIR / ".env")

INSTALLED_APPS = [
    "django.contrib.auth",
    "django.contrib.contenttypes",
    "django.contrib.postgres",
    "rest_framework",
    "drf_spectacular",
    "cupstamp.core",
    "cupstamp.accounts",
    "cupstamp.cafes",
    "cupstamp.realtime",
    "cupstamp.social",
    "cupstamp.visits",
    "cupstamp.interactions",
    "cupstamp.moderation",
    "cupstamp.discovery",
    "cupstamp.account_data",
    "cupstamp.pages",
]

MIDDLEWARE = [
    "cupstamp.core.middleware.RequestLogMiddleware",
    "cupstamp.core.middleware.DiscardUnreadBodyMiddleware",
    "django.middleware.security.SecurityMiddleware",
    "django.middleware.common.CommonMiddleware",
]

ROOT_URLCONF = "config.urls"
APPEND_SLASH = False
WSGI_APPLICATION = "config.wsgi.application"
ASGI_APPLICATION = "config.asgi.application"

TEMPLATES = [{"BACKEND": "django.template.backends.django.DjangoTemplates", "APP_DIRS": True}]

AUTH_USER_MODEL = "accounts.User"
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"

TIME_ZONE = "UTC"
USE_I18N = False

MEDIA_ROOT = env.str("MEDIA_ROOT", default=str(BASE_DIR / "media"))

EMAIL_TIMEOUT = 10

# A café's Wi-Fi or a mobile carrier puts many members behind one address.
HOURLY_SIGN_INS_PER_IP = env.int("HOURLY_SIGN_INS_PER_IP", default=60)

LOGGING: dict[str, Any] = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {"redacting": {"class": "cupstamp.core.logs.RedactingFormatter"}},
    "handlers": {"stderr": {"class": "logging.StreamHandler", "formatter": "redacting"}},
    "root": {"handlers": ["stderr"], "level": env.str("LOG_LEVEL", default="INFO")},
    "loggers": {
        # RequestLogMiddleware replaces these loggers' lines for each request, which hold the URL.
        "django.request": {"level": "ERROR"},
        "django.channels.server": {"level": "CRITICAL"},
    },
}

REST_FRAMEWORK = {
    "DEFAULT_AUTHENTICATION_CLASSES": ["cupstamp.accounts.authentication.BearerAuthentication"],
    "DEFAULT_PERMISSION_CLASSES": ["cupstamp.accounts.permissions.IsOnboardedOrReadOnly"],
    "DEFAULT_THROTTLE_CLASSES": ["cupstamp.accounts.throttles.WriteThrottle"],
    "DEFAULT_PARSER_CLASSES": ["cupstamp.core.parsers.DepthLimitedJsonParser"],
    "DEFAULT_RENDERER_CLASSES": ["rest_framework.renderers.JSONRenderer"],
    "DEFAULT_CONTENT_NEGOTIATION_CLASS": "cupstamp.core.negotiation.FirstRendererNegotiation",
    "DEFAULT_METADATA_CLASS": None,
    "DEFAULT_SCHEMA_CLASS": "cupstamp.core.openapi.ApiSchema",
    "EXCEPTION_HANDLER": "cupstamp.core.error_handlers.handle_api_exception",
    "COERCE_DECIMAL_TO_STRING": False,
    "NUM_PROXIES": env.int("PROXY_COUNT", default=1),
    "UNAUTHENTICATED_USER": None,
}

SESSION_LIFETIME = timedelta(days=90)
SIMPLE_JWT = {
    "ACCESS_TOKEN_LIFETIME": timedelta(minutes=15),
    "REFRESH_TOKEN_LIFETIME": SESSION_LIFETIME,
}

SPECTACULAR_SETTINGS = {
    "TITLE": "Cupstamp API",
    "VERSION": "1.0.0",
    "COMPONENT_SPLIT_REQUEST": True,
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
    "ENUM_NAME_OVERRIDES": {
        "ExportStatusEnum": "cupstamp.account_data.models.ExportStatus",
        "ImportStatusEnum": "cupstamp.account_data.models.ImportStatus",
    },
}

REDIS_KEY_PREFIX = env.str("REDIS_KEY_PREFIX", default="cupstamp")

CELERY_BROKER_TRANSPORT_OPTIONS = {
    "global_keyprefix": f"{REDIS_KEY_PREFIX}:celery:",
    # Kombu would retry for 6 seconds inside the request. Workers reconnect by the next setting.
    "max_retries": 0,
    "socket_connect_timeout": 1,
    "visibility_timeout": 15 * 60,
}
CELERY_BROKER_CONNECTION_MAX_RETRIES = None
CELERY_TASK_IGNORE_RESULT = True
# Tasks are idempotent, so one whose worker died is delivered again after `visibility_timeout`.
CELERY_TASK_ACKS_LATE = True
CELERY_WORKER_PREFETCH_MULTIPLIER = 1
CELERY_BEAT_SCHEDULE = {
    task: {"task": task, "schedule": schedule} for task, schedule in SCHEDULES_BY_TASK.items()
}
