import logging
from datetime import timedelta

from sqlmodel import col, delete, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from app.auth.models import User
from app.clock import get_now
from app.groups.models import Group, Membership
from app.mail.models import AlertEmail
from app.mail.smtp import SMTP_ERRORS, SMTP_TIMEOUT_S, EmailContent, send_email
from app.mail.templates import compose_overdue_email, compose_sos_email
from app.resources import Resources
from app.roll_call.overdue import build_overdue_event
from app.sos.queries import load_alert

logger = logging.getLogger(__name__)

# An email whose worker died is sent again after the lease.
LEASE = timedelta(seconds=SMTP_TIMEOUT_S + 5)
MAX_RETRY_DELAY_S = 120
# About 24 hours at the maximum delay.
MAX_ATTEMPT_COUNT = 720


async def lease_due_email(session: AsyncSession) -> AlertEmail | None:
    query = select(AlertEmail).where(AlertEmail.due_at <= get_now())
    query = query.order_by(col(AlertEmail.due_at)).limit(1).with_for_update(skip_locked=True)
    email = (await session.exec(query)).first()
    if email:
        email.due_at = get_now() + LEASE
        email.attempt_count += 1
        # Committed at once, so that an email that cannot be composed does not block the rest.
        await session.commit()
    return email


async def compose_email(session: AsyncSession, email: AlertEmail) -> EmailContent | None:
    """None if the alert is closed, the recipient has seen it, or the retries are used up."""
    if email.attempt_count > MAX_ATTEMPT_COUNT:
        return None
    group = await session.get_one(Group, email.group_id)
    if email.alert_id:
        alert = await load_alert(session, group.id, email.alert_id)
        is_seen = any(receipt.user_id == email.recipient_id for receipt in alert.receipts)
        return None if alert.resolved or is_seen else compose_sos_email(group.name, alert)
    membership = await session.get(Membership, (group.id, email.sender_id))
    event = await build_overdue_event(session, membership) if membership else None
    return compose_overdue_email(group.name, event) if event else None


async def send_due_emails(resources: Resources, session: AsyncSession) -> None:
    while email := await lease_due_email(session):
        recipient = await session.get_one(User, email.recipient_id)
        content = await compose_email(session, email) if recipient.email_confirmed else None
        await session.commit()
        session.expunge_all()
        try:
            if content:
                await send_email(resources.settings, recipient.email, content)
        except SMTP_ERRORS as error:
            logger.warning("Alert email %s was not sent: %s", email.id, type(error).__name__)
            delay = timedelta(seconds=min(2**email.attempt_count, MAX_RETRY_DELAY_S))
            await session.exec(
                update(AlertEmail).filter_by(id=email.id).values(due_at=get_now() + delay)
            )
        else:
            await session.exec(delete(AlertEmail).filter_by(id=email.id))
        await session.commit()
