from uuid import UUID

from sqlalchemy import bindparam, inspect, select
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from app.auth.models import User
from app.groups.access import lock_group
from app.groups.models import Group, Membership
from app.groups.schemas import GroupInfo, Member, PresenceEvent
from app.realtime.positions import write_visibility
from app.realtime.publishing import (
    build_group_channel,
    build_member_channel,
    commit_before_publishing,
    publish_event,
)
from app.resources import Resources

# Columns, not entities: every join and leave runs this.
PRESENCE_QUERY = (
    select(*inspect(Group).columns, *inspect(Membership).columns, col(User.display_name))
    .join_from(Group, Membership)
    .join(User, col(User.id) == Membership.user_id)
    .where(col(Group.id) == bindparam("group_id"))
    .order_by(col(Membership.joined_at))
)


async def publish_presence(
    resources: Resources, session: AsyncSession, group_id: UUID
) -> PresenceEvent | None:
    """Copy the group's committed state to Redis and to its sockets. None if it is deleted.

    The group lock makes the order of these broadcasts the order of the states that they read.
    """
    await lock_group(session, group_id)
    connection = await session.connection()
    rows = (await connection.execute(PRESENCE_QUERY, {"group_id": group_id})).all()
    await write_visibility(resources, group_id, {row.user_id: row.hidden for row in rows})
    if not rows:
        return None

    # A member is online while any worker subscribes to the member's channel, which ends by
    # itself when that worker dies.
    subscriber_counts = await resources.redis.pubsub_numsub(
        *(build_member_channel(resources, group_id, row.user_id) for row in rows)
    )
    members = [
        Member(online=count > 0, **row._asdict())
        for row, (_, count) in zip(rows, subscriber_counts, strict=True)
    ]
    presence = PresenceEvent(group=GroupInfo.model_validate(rows[0]), members=members)
    await publish_event(resources, group_id, "presence", presence)
    return presence


async def commit_group_change(
    resources: Resources, session: AsyncSession, *group_ids: UUID
) -> None:
    channels = [build_group_channel(resources, group_id) for group_id in group_ids]
    async with commit_before_publishing(session, channels):
        for group_id in group_ids:
            await publish_presence(resources, session, group_id)
