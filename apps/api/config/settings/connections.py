"""Builds the settings for PostgreSQL and Redis from their URLs."""

from typing import Any

import environ


def build_databases(url: str, pool_size: int) -> dict[str, Any]:
    database = environ.Env.db_url_config(url)
    database["CONN_HEALTH_CHECKS"] = True
    database["OPTIONS"] = {
        "connect_timeout": 5,
        "pool": {"min_size": 1, "max_size": pool_size, "timeout": 5},
        **database.get("OPTIONS", {}),
    }
    return {"default": database}


def build_channel_layers(redis_url: str, key_prefix: str) -> dict[str, Any]:
    # socket_timeout must exceed the 5 seconds for which channels-redis blocks on an idle channel.
    host = {"address": redis_url, "socket_timeout": 15, "socket_connect_timeout": 1}
    return {
        "default": {
            "BACKEND": "channels_redis.core.RedisChannelLayer",
            "CONFIG": {"hosts": [host], "prefix": f"{key_prefix}:channels"},
        }
    }
