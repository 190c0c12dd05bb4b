"""Settings for the server's tests, which need PostgreSQL but no Redis."""

import secrets

from dev.settings import *  # noqa: F403 (a settings module extends another this way)
from dev.settings import DATABASES

# A random name keeps concurrent runs on one PostgreSQL server apart.
DATABASES["default"]["TEST"] = {"NAME": f"test_cupstamp_{secrets.token_hex(4)}"}
# Concurrency tests give each of their threads its own connection.
del DATABASES["default"]["OPTIONS"]["pool"]

HOURLY_SIGN_INS_PER_IP = 20

CHANNEL_LAYERS = {"default": {"BACKEND": "channels.layers.InMemoryChannelLayer"}}
CELERY_BROKER_URL = "memory://"
CELERY_TASK_ALWAYS_EAGER = True
CELERY_TASK_EAGER_PROPAGATES = True
