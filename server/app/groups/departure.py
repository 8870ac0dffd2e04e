from uuid import UUID

from sqlmodel import col, delete
from sqlmodel.ext.asyncio.session import AsyncSession

from app.groups.access import list_memberships, lock_group_as_leader, lock_membership
from app.groups.join_codes import generate_join_code
from app.groups.models import Group, Membership
from app.groups.presence import publish_presence
from app.plans.storage import delete_unreferenced_files
from app.realtime.positions import build_position_key
from app.realtime.publishing import (
    Control,
    build_group_channel,
    build_member_channel,
    commit_before_publishing,
)
from app.resources import Resources


async def delete_membership(session: AsyncSession, group_id: UUID, user_id: UUID) -> None:
    """The longest-standing member succeeds a leader; the last member takes the group along."""
    await session.exec(
        delete(Membership).where(
            col(Membership.group_id) == group_id, col(Membership.user_id) == user_id
        )
    )
    group = await session.get_one(Group, group_id)
    remaining = await list_memberships(session, group_id)
    if not remaining:
        await session.delete(group)
    elif group.owner_id == user_id:
        group.owner_id = remaining[0].user_id
    await session.flush()


async def publish_departure(
    resources: Resources, session: AsyncSession, group_id: UUID, user_id: UUID
) -> None:
    # The eviction goes first, because the presence event carries the join code.
    await resources.redis.publish(build_member_channel(resources, group_id, user_id), Control.EVICT)
    await publish_presence(resources, session, group_id)
    await resources.redis.delete(build_position_key(resources, group_id, user_id))
    await delete_unreferenced_files(resources.settings, session, group_id)


async def commit_departure(
    resources: Resources, session: AsyncSession, group_id: UUID, user_id: UUID
) -> None:
    await delete_membership(session, group_id, user_id)
    async with commit_before_publishing(session, [build_group_channel(resources, group_id)]):
        await publish_departure(resources, session, group_id, user_id)


async def leave_group(
    resources: Resources, session: AsyncSession, group_id: UUID, user_id: UUID
) -> None:
    await lock_membership(session, group_id, user_id)
    await commit_departure(resources, session, group_id, user_id)


async def remove_member(
    resources: Resources, session: AsyncSession, group_id: UUID, leader_id: UUID, user_id: UUID
) -> None:
    group = await lock_group_as_leader(session, group_id, leader_id)
    group.join_code = await generate_join_code(session)
    await commit_departure(resources, session, group_id, user_id)
