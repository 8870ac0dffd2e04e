from typing import Literal

from fastapi import APIRouter
from sqlmodel import select

from app.dependencies import ResourcesDep, SessionDep
from app.schemas import Schema

router = APIRouter(tags=["health"])


class Health(Schema):
    status: Literal["ok"]


@router.get("/health")
async def get_health(resources: ResourcesDep, session: SessionDep) -> Health:
    await session.exec(select(1))
    await resources.redis.ping()
    return Health(status="ok")
