from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass

from redis.asyncio import BlockingConnectionPool, Redis
from redis.asyncio.retry import Retry
from redis.backoff import NoBackoff
from redis.exceptions import ConnectionError as RedisConnectionError
from sqlalchemy.ext.asyncio import AsyncEngine
from sqlmodel.ext.asyncio.session import AsyncSession

from app.config import Settings
from app.database import build_async_engine

# An SOS waits for Redis twice at most, and must be answered within the app's 10 s.
REDIS_TIMEOUT_S = 3
REDIS_POOL_SIZE = 32


@dataclass(frozen=True)
class Resources:
    """The connections of one API or worker process."""

    settings: Settings
    engine: AsyncEngine
    # A separate pool, so that slow searches and routes cannot make an SOS wait.
    lookup_engine: AsyncEngine
    redis: Redis

    def open_session(self) -> AsyncSession:
        return AsyncSession(self.engine, expire_on_commit=False)

    def build_key(self, *parts: object) -> str:
        return ":".join(map(str, (self.settings.redis_key_prefix, *parts)))


def build_redis(settings: Settings) -> Redis:
    pool = BlockingConnectionPool.from_url(
        settings.redis_url,
        max_connections=REDIS_POOL_SIZE,
        timeout=REDIS_TIMEOUT_S,
        socket_timeout=REDIS_TIMEOUT_S,
        decode_responses=True,
        # One retry replaces a pooled connection that a Redis restart has closed.
        retry=Retry(NoBackoff(), retries=1, supported_errors=(RedisConnectionError,)),
        retry_on_error=[RedisConnectionError],
    )
    return Redis.from_pool(pool)


@asynccontextmanager
async def open_resources(settings: Settings) -> AsyncIterator[Resources]:
    resources = Resources(
        settings, build_async_engine(settings), build_async_engine(settings), build_redis(settings)
    )
    try:
        yield resources
    finally:
        await resources.redis.aclose()
        await resources.engine.dispose()
        await resources.lookup_engine.dispose()
