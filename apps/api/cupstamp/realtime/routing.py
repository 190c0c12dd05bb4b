from channels.routing import URLRouter
from channels.security.websocket import WebsocketDenier
from django.urls import path, re_path

from cupstamp.realtime.consumers import EventConsumer

# django-stubs types `path` for HTTP views only; Channels documents it for consumers.
socket_router = URLRouter(
    [
        path("realtime", EventConsumer.as_asgi()),  # type: ignore[arg-type, list-item]
        re_path("", WebsocketDenier.as_asgi()),  # type: ignore[arg-type, list-item]
    ]
)
