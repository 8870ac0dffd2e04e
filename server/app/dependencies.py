from collections.abc import AsyncIterator
from contextlib import suppress
from typing import Annotated

from fastapi import Depends, Request
from fastapi.requests import HTTPConnection
from redis.exceptions import RedisError
from sqlmodel.ext.asyncio.session import AsyncSession

from app.rate_limit import enforce_rate_limit
from app.resources import Resources


async def get_resources(connection: HTTPConnection) -> Resources:
    resources: Resources = connection.state.resources
    return resources


ResourcesDep = Annotated[Resources, Depends(get_resources)]


async def get_session(resources: ResourcesDep) -> AsyncIterator[AsyncSession]:
    async with resources.open_session() as session:
        yield session


# The function scope returns the connection to the pool before background tasks run.
SessionDep = Annotated[AsyncSession, Depends(get_session, scope="function")]


async def get_client_ip(request: Request) -> str:
    return request.client.host if request.client else "unknown"


ClientIpDep = Annotated[str, Depends(get_client_ip)]


async def limit_lookups(resources: ResourcesDep, client_ip: ClientIpDep) -> None:
    """Rate-limit place search and routing. They need no Redis, so they survive its outage."""
    with suppress(RedisError):
        limit = resources.settings.lookup_limit_per_ip
        await enforce_rate_limit(resources, "lookup", client_ip, limit)
