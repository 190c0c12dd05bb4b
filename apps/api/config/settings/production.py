"""The default settings. A missing secret or address stops the process at start-up."""

from config.settings.base import *  # noqa: F403 (a settings module extends another this way)
from config.settings.base import DATABASE_POOL_SIZE, REDIS_KEY_PREFIX, env
from config.settings.connections import build_channel_layers, build_databases

SECRET_KEY = env.str("SECRET_KEY")
ALLOWED_HOSTS = env.list("ALLOWED_HOSTS")

DATABASES = build_databases(env.str("DATABASE_URL"), DATABASE_POOL_SIZE)

CELERY_BROKER_URL = env.str("REDIS_URL")
CHANNEL_LAYERS = build_channel_layers(CELERY_BROKER_URL, REDIS_KEY_PREFIX)

vars().update(env.email_url("EMAIL_URL"))
DEFAULT_FROM_EMAIL = env.str("EMAIL_FROM")
