from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends
from sqlalchemy.ext.asyncio import AsyncConnection

from app.dependencies import ResourcesDep


async def get_lookup_connection(resources: ResourcesDep) -> AsyncIterator[AsyncConnection]:
    engine = resources.lookup_engine.execution_options(isolation_level="REPEATABLE READ")
    async with engine.connect() as connection:
        yield connection


LookupConnectionDep = Annotated[AsyncConnection, Depends(get_lookup_connection, scope="function")]
