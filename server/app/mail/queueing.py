from datetime import datetime
from uuid import UUID

from sqlmodel import delete
from sqlmodel.ext.asyncio.session import AsyncSession

from app.groups.access import list_memberships
from app.mail.models import AlertEmail


async def queue_alert_emails(
    session: AsyncSession,
    group_id: UUID,
    sender_id: UUID,
    due_at: datetime,
    alert_id: UUID | None = None,
) -> None:
    memberships = await list_memberships(session, group_id)
    session.add_all(
        AlertEmail(
            group_id=group_id,
            recipient_id=membership.user_id,
            sender_id=sender_id,
            alert_id=alert_id,
            due_at=due_at,
        )
        for membership in memberships
        if membership.user_id != sender_id
    )


async def cancel_overdue_emails(session: AsyncSession, group_id: UUID, sender_id: UUID) -> None:
    await session.exec(
        delete(AlertEmail).filter_by(group_id=group_id, sender_id=sender_id, alert_id=None)
    )
