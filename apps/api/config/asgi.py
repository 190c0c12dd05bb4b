import os

from channels.routing import ProtocolTypeRouter
from django.core.asgi import get_asgi_application

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings.production")
# Django cannot reuse persistent connections under ASGI.
os.environ["DATABASE_CONN_MAX_AGE"] = "0"

http_application = get_asgi_application()

from cupstamp.realtime.routing import socket_router  # noqa: E402 (models need Django set up)

application = ProtocolTypeRouter({"http": http_application, "websocket": socket_router})
