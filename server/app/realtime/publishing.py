"""A Redis message is either a `Control` word, or an excluded user id, a space and a frame."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import timedelta
from enum import StrEnum
from uuid import UUID

from sqlmodel import col, delete
from sqlmodel.ext.asyncio.session import AsyncSession

from app.clock import get_now
from app.realtime.frames import encode_event
from app.realtime.models import PendingPublication
from app.resources import Resources
from app.schemas import Schema

PUBLICATION_TIMEOUT = timedelta(seconds=5)


class Control(StrEnum):
    EVICT = "evict"
    RECONNECT = "reconnect"
    REVOKE = "revoke"


def build_group_channel(resources: Resources, group_id: UUID) -> str:
    return resources.build_key("group", group_id)


def build_member_channel(resources: Resources, group_id: UUID, user_id: UUID) -> str:
    return resources.build_key("member", group_id, user_id)


def build_session_channel(resources: Resources, auth_session_id: UUID) -> str:
    return resources.build_key("session", auth_session_id)


async def publish_event(resources: Resources, group_id: UUID, event: str, payload: Schema) -> None:
    frame = encode_event(group_id, event, payload.model_dump_json())
    await resources.redis.publish(build_group_channel(resources, group_id), f" {frame}")


@asynccontextmanager
async def commit_before_publishing(
    session: AsyncSession, channels: list[str]
) -> AsyncIterator[None]:
    """Commit, then run a block that publishes the change to `channels`.

    If the block fails or the process dies, `recover_publications` finds the markers.
    """
    markers = [PendingPublication(channel=channel) for channel in channels]
    session.add_all(markers)
    await session.commit()
    yield
    marker_ids = [marker.id for marker in markers]
    await session.exec(delete(PendingPublication).where(col(PendingPublication.id).in_(marker_ids)))
    await session.commit()


async def recover_publications(resources: Resources, session: AsyncSession) -> None:
    """Make the sockets that may have missed a change reconnect, and so reload everything."""
    is_late = col(PendingPublication.created_at) < get_now() - PUBLICATION_TIMEOUT
    statement = delete(PendingPublication).where(is_late).returning(col(PendingPublication.channel))
    for channel in set((await session.exec(statement)).scalars()):
        await resources.redis.publish(channel, Control.RECONNECT)
    await session.commit()
