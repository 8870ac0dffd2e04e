from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from app.clock import compute_event_time, get_now
from app.errors import InvalidRequestError
from app.groups.access import lock_membership
from app.groups.errors import MemberHiddenError
from app.groups.models import Membership
from app.groups.presence import commit_group_change
from app.mail.queueing import cancel_overdue_emails
from app.resources import Resources
from app.roll_call.overdue import save_last_position
from app.roll_call.schemas import Stand, StandRequest

STAND_LIFETIME = timedelta(hours=12)
MAX_DEADLINE_OFFSET = timedelta(days=30)


async def check_in(
    resources: Resources,
    session: AsyncSession,
    group_id: UUID,
    user_id: UUID,
    request: StandRequest,
) -> None:
    membership = await lock_membership(session, group_id, user_id)
    if membership.hidden:
        raise MemberHiddenError
    now = get_now()
    at = compute_event_time(now, request.age_ms)
    stand = Stand(
        name=request.name, lat=request.lat, lon=request.lon, at=at, expires_at=at + STAND_LIFETIME
    )
    if stand.expires_at > now:
        membership.stand = stand.model_dump(mode="json")
        membership.checked_out_at = None
        await commit_group_change(resources, session, group_id)


async def clear_stand(
    resources: Resources, session: AsyncSession, group_id: UUID, user_id: UUID
) -> None:
    membership = await lock_membership(session, group_id, user_id)
    membership.stand = None
    await commit_group_change(resources, session, group_id)


async def reset_deadline(session: AsyncSession, membership: Membership) -> None:
    membership.return_deadline = None
    membership.overdue = False
    await cancel_overdue_emails(session, membership.group_id, membership.user_id)


async def set_return_deadline(
    resources: Resources, session: AsyncSession, group_id: UUID, user_id: UUID, deadline: datetime
) -> None:
    membership = await lock_membership(session, group_id, user_id)
    # A past deadline is valid: it was queued offline, and the hunter has not checked out.
    if abs(deadline - get_now()) > MAX_DEADLINE_OFFSET:
        raise InvalidRequestError("returnDeadline must be within 30 days of the current time.")
    if membership.return_deadline == deadline:
        return
    await reset_deadline(session, membership)
    membership.return_deadline = deadline.astimezone(UTC)
    membership.checked_out_at = None
    await save_last_position(resources, membership)
    await commit_group_change(resources, session, group_id)


async def clear_return_deadline(
    resources: Resources, session: AsyncSession, group_id: UUID, user_id: UUID
) -> None:
    membership = await lock_membership(session, group_id, user_id)
    await reset_deadline(session, membership)
    membership.saved_position = None
    await commit_group_change(resources, session, group_id)


async def check_out(
    resources: Resources, session: AsyncSession, group_id: UUID, user_id: UUID
) -> None:
    membership = await lock_membership(session, group_id, user_id)
    membership.stand = None
    membership.checked_out_at = get_now()
    await clear_return_deadline(resources, session, group_id, user_id)
