from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.auth.service import lock_user
from app.groups.access import list_group_ids, list_memberships, lock_group, lock_group_as_leader
from app.groups.errors import GroupFullError, JoinCodeNotFoundError, TooManyGroupsError
from app.groups.join_codes import find_group_by_code, generate_join_code
from app.groups.models import Group, Membership
from app.groups.presence import commit_group_change
from app.groups.schemas import GroupInfo
from app.resources import Resources

MAX_MEMBER_COUNT = 25
MAX_GROUPS_PER_USER = 20


async def list_groups(session: AsyncSession, user_id: UUID) -> list[GroupInfo]:
    query = select(Group).join(Membership).where(Membership.user_id == user_id)
    groups = await session.exec(query.order_by(col(Membership.joined_at)))
    return [GroupInfo.model_validate(group) for group in groups]


async def add_membership(session: AsyncSession, group_id: UUID, user_id: UUID) -> None:
    group_count = len(await list_group_ids(session, user_id))
    if group_count >= MAX_GROUPS_PER_USER:
        raise TooManyGroupsError
    # A member of other groups is either hidden or sharing with one of them.
    session.add(Membership(group_id=group_id, user_id=user_id, hidden=group_count > 0))


async def create_group(session: AsyncSession, user_id: UUID, name: str) -> GroupInfo:
    await lock_user(session, user_id)
    group = Group(name=name, join_code=await generate_join_code(session), owner_id=user_id)
    session.add(group)
    await add_membership(session, group.id, user_id)
    await session.commit()
    return GroupInfo.model_validate(group)


async def join_group(
    resources: Resources, session: AsyncSession, user_id: UUID, join_code: str
) -> GroupInfo:
    await lock_user(session, user_id)
    group = await find_group_by_code(session, join_code)
    if group is None:
        raise JoinCodeNotFoundError
    await lock_group(session, group.id)
    # The code may have been replaced while this transaction waited for the lock.
    if await find_group_by_code(session, join_code) is not group:
        raise JoinCodeNotFoundError

    member_ids = [membership.user_id for membership in await list_memberships(session, group.id)]
    if user_id not in member_ids:
        if len(member_ids) >= MAX_MEMBER_COUNT:
            raise GroupFullError
        await add_membership(session, group.id, user_id)
        await commit_group_change(resources, session, group.id)
    return GroupInfo.model_validate(group)


async def rename_group(
    resources: Resources, session: AsyncSession, group_id: UUID, user_id: UUID, name: str
) -> GroupInfo:
    group = await lock_group_as_leader(session, group_id, user_id)
    group.name = name
    await commit_group_change(resources, session, group_id)
    return GroupInfo.model_validate(group)


async def replace_join_code(
    resources: Resources, session: AsyncSession, group_id: UUID, user_id: UUID
) -> GroupInfo:
    group = await lock_group_as_leader(session, group_id, user_id)
    group.join_code = await generate_join_code(session)
    await commit_group_change(resources, session, group_id)
    return GroupInfo.model_validate(group)
