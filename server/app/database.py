from typing import Any

from sqlalchemy import URL, Engine, create_engine, make_url
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine

from app.config import DatabaseSettings

CONNECT_TIMEOUT_S = 3
POOL_TIMEOUT_S = 8
TCP_USER_TIMEOUT_MS = 10_000


def build_database_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


def build_engine_options(settings: DatabaseSettings) -> dict[str, Any]:
    return {
        "pool_size": settings.database_pool_size,
        "max_overflow": 0,
        "pool_timeout": POOL_TIMEOUT_S,
        "pool_pre_ping": True,
        "hide_parameters": True,
        "connect_args": {
            "connect_timeout": CONNECT_TIMEOUT_S,
            "tcp_user_timeout": TCP_USER_TIMEOUT_MS,
        },
    }


def build_async_engine(settings: DatabaseSettings) -> AsyncEngine:
    url = build_database_url(settings.database_url)
    return create_async_engine(url, **build_engine_options(settings))


def build_sync_engine(settings: DatabaseSettings) -> Engine:
    url = build_database_url(settings.database_url)
    return create_engine(url, **build_engine_options(settings))
