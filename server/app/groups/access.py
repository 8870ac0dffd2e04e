"""Locks and permission checks. Lock order: the user, groups by ascending id, other rows."""

from uuid import UUID

from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.groups.errors import GroupNotFoundError, LeaderRequiredError, SenderOrLeaderRequiredError
from app.groups.models import Group, Membership


async def lock_group(session: AsyncSession, group_id: UUID) -> None:
    """Serialize changes to the group, and their broadcasts, until the transaction ends."""
    lock_key = int.from_bytes(group_id.bytes[:8], signed=True)
    await session.exec(select(func.pg_advisory_xact_lock(lock_key)))


async def list_group_ids(session: AsyncSession, user_id: UUID) -> list[UUID]:
    query = select(Membership.group_id).where(Membership.user_id == user_id)
    return list(await session.exec(query.order_by(col(Membership.group_id))))


async def list_memberships(session: AsyncSession, group_id: UUID) -> list[Membership]:
    query = select(Membership).where(Membership.group_id == group_id)
    return list(await session.exec(query.order_by(col(Membership.joined_at))))


async def require_membership(session: AsyncSession, group_id: UUID, user_id: UUID) -> Membership:
    membership = await session.get(Membership, (group_id, user_id), populate_existing=True)
    if membership is None:
        raise GroupNotFoundError
    return membership


async def lock_membership(session: AsyncSession, group_id: UUID, user_id: UUID) -> Membership:
    await lock_group(session, group_id)
    return await require_membership(session, group_id, user_id)


async def lock_group_as_leader(session: AsyncSession, group_id: UUID, user_id: UUID) -> Group:
    await lock_membership(session, group_id, user_id)
    group = await session.get_one(Group, group_id)
    if group.owner_id != user_id:
        raise LeaderRequiredError
    return group


async def require_sender_or_leader(
    session: AsyncSession, membership: Membership, sender_id: UUID
) -> None:
    group = await session.get_one(Group, membership.group_id)
    if membership.user_id not in (sender_id, group.owner_id):
        raise SenderOrLeaderRequiredError
