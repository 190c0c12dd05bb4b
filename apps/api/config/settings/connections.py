"""Builds the settings for PostgreSQL and Redis from their URLs."""

from typing import Any

import environ

# Queries read a few rows through indexes, on solid-state storage. PostgreSQL's defaults spend
# longer compiling such a query, or starting parallel workers for it, than running it.
PLANNER_OPTIONS = "-c jit=off -c max_parallel_workers_per_gather=0 -c random_page_cost=1.1"


def build_database(url: str) -> dict[str, Any]:
    database = environ.Env.db_url_config(url)
    return {
        **database,
        "CONN_HEALTH_CHECKS": True,
        "OPTIONS": {
            "connect_timeout": 5,
            "options": PLANNER_OPTIONS,
            **database.get("OPTIONS", {}),
        },
    }


def build_channel_layers(redis_url: str, key_prefix: str) -> dict[str, Any]:
    # socket_timeout must exceed the 5 seconds for which channels-redis blocks on an idle channel.
    host = {"address": redis_url, "socket_timeout": 15, "socket_connect_timeout": 1}
    return {
        "default": {
            "BACKEND": "channels_redis.core.RedisChannelLayer",
            "CONFIG": {"hosts": [host], "prefix": f"{key_prefix}:channels"},
        }
    }
