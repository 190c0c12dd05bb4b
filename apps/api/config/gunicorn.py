"""Settings for `gunicorn --config python:config.gunicorn`."""

from config.settings.base import LOGGING, env

wsgi_app = "config.wsgi"
workers = env.int("WEB_CONCURRENCY", default=2)
# A slow upload or mail server occupies one thread, not a whole process.
threads = 8
# Longer than the proxy's idle timeout, so that the proxy never reuses a closing connection.
keepalive = 75
control_socket_disable = True

# gunicorn's access log holds query strings; RequestLogMiddleware replaces it.
logconfig_dict = {
    **LOGGING,
    "loggers": {"gunicorn.error": {"propagate": True}, "gunicorn.access": {"level": "WARNING"}},
}
