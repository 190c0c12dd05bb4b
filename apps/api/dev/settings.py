"""Settings for development: nothing but PostgreSQL is required."""

from corsheaders.defaults import default_headers

from config.settings import base
from config.settings.base import *  # noqa: F403 (a settings module extends another this way)
from config.settings.base import env
from config.settings.connections import build_channel_layers, build_database

# DEBUG stays off: phones on the network reach this server, and errors keep their JSON shape.
SECRET_KEY = env.str("SECRET_KEY", default="development-only-key-that-protects-no-real-data")
ALLOWED_HOSTS = ["*"]

# With daphne installed, `runserver` serves HTTP and the socket from one process.
INSTALLED_APPS = ["daphne", *base.INSTALLED_APPS, "corsheaders", "dev"]
MIDDLEWARE = ["corsheaders.middleware.CorsMiddleware", *base.MIDDLEWARE]

PREVIEW_PORT = env.int("PREVIEW_PORT", default=8082)
CORS_ALLOWED_ORIGINS = [f"http://localhost:{PREVIEW_PORT}", f"http://127.0.0.1:{PREVIEW_PORT}"]
CORS_ALLOW_HEADERS = [*default_headers, "x-write-sequence"]
CORS_EXPOSE_HEADERS = ["Retry-After"]

DATABASES = {"default": build_database(env.str("DATABASE_URL", default="postgres:///cupstamp"))}
# ASGI runs each request in a new thread, so only a pool can reuse connections.
DATABASES["default"]["OPTIONS"]["pool"] = {"min_size": 1, "max_size": 10, "timeout": 10}

REST_FRAMEWORK = {**base.REST_FRAMEWORK, "NUM_PROXIES": 0}
# End-to-end runs sign every member in from one address.
HOURLY_SIGN_INS_PER_IP = env.int("HOURLY_SIGN_INS_PER_IP", default=2000)

vars().update(env.email_url("EMAIL_URL", default="smtp://127.0.0.1:1025"))
OPERATOR_NAME = "Example Ltd"
SUPPORT_EMAIL = "hello@cupstamp.example"
DEFAULT_FROM_EMAIL = f"Cupstamp <{SUPPORT_EMAIL}>"

# The demo data alone would log the success of over a hundred tasks.
LOGGING = {
    **base.LOGGING,
    "loggers": {**base.LOGGING["loggers"], "celery.app.trace": {"level": "WARNING"}},
}

if REDIS_URL := env.str("REDIS_URL", default=""):
    CHANNEL_LAYERS = build_channel_layers(REDIS_URL, base.REDIS_KEY_PREFIX)
    CELERY_BROKER_URL = REDIS_URL
else:
    CHANNEL_LAYERS = {"default": {"BACKEND": "channels.layers.InMemoryChannelLayer"}}
    CELERY_BROKER_URL = "memory://localhost"
    CELERY_TASK_ALWAYS_EAGER = True
