from collections.abc import AsyncIterator
from datetime import timedelta

from sqlalchemy import ColumnElement, DateTime, cast
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.clock import get_now
from app.groups.access import lock_group
from app.groups.models import Membership
from app.groups.presence import commit_group_change, publish_presence
from app.mail.queueing import queue_alert_emails
from app.realtime.publishing import build_group_channel, commit_before_publishing, publish_event
from app.resources import Resources
from app.roll_call.overdue import build_overdue_event, save_last_position

CHECK_OUT_LIFETIME = timedelta(hours=12)


async def lock_each_membership(
    session: AsyncSession, condition: ColumnElement[bool]
) -> AsyncIterator[Membership]:
    """Yield each matching membership in its own transaction, rechecked under the group lock."""
    key_query = select(Membership.group_id, Membership.user_id).where(condition)
    for group_id, user_id in (await session.exec(key_query)).all():
        await lock_group(session, group_id)
        query = select(Membership).where(condition).filter_by(group_id=group_id, user_id=user_id)
        if membership := (await session.exec(query)).first():
            yield membership
        await session.commit()


async def announce_overdue_members(resources: Resources, session: AsyncSession) -> None:
    is_due = (col(Membership.return_deadline) <= get_now()) & ~col(Membership.overdue)
    async for membership in lock_each_membership(session, is_due):
        group_id, user_id = membership.group_id, membership.user_id
        membership.overdue = True
        await save_last_position(resources, membership)
        await queue_alert_emails(session, group_id, user_id, get_now())
        async with commit_before_publishing(session, [build_group_channel(resources, group_id)]):
            await publish_presence(resources, session, group_id)
            # Read again under the lock: the member may have hidden or checked out since.
            current = await session.get(Membership, (group_id, user_id), populate_existing=True)
            if current and (event := await build_overdue_event(session, current)):
                await publish_event(resources, group_id, "return_overdue", event)


async def save_deadline_positions(resources: Resources, session: AsyncSession) -> None:
    is_tracked = col(Membership.return_deadline).is_not(None) & ~col(Membership.hidden)
    async for membership in lock_each_membership(session, is_tracked):
        await save_last_position(resources, membership)


async def expire_stands(resources: Resources, session: AsyncSession) -> None:
    expires_at = cast(col(Membership.stand)["expiresAt"].as_string(), DateTime(timezone=True))
    async for membership in lock_each_membership(session, expires_at <= get_now()):
        membership.stand = None
        await commit_group_change(resources, session, membership.group_id)


async def expire_check_outs(resources: Resources, session: AsyncSession) -> None:
    is_expired = col(Membership.checked_out_at) <= get_now() - CHECK_OUT_LIFETIME
    async for membership in lock_each_membership(session, is_expired):
        membership.checked_out_at = None
        await commit_group_change(resources, session, membership.group_id)
