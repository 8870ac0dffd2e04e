from contextlib import suppress
from datetime import timedelta
from uuid import UUID, uuid4

from redis.exceptions import RedisError
from sqlmodel.ext.asyncio.session import AsyncSession

from app.clock import compute_event_time, get_now
from app.groups.access import lock_group, lock_membership, require_sender_or_leader
from app.mail.queueing import queue_alert_emails
from app.rate_limit import enforce_rate_limit
from app.realtime.publishing import build_group_channel, commit_before_publishing, publish_event
from app.resources import Resources
from app.sos.errors import AlertIdTakenError
from app.sos.models import SosAlert, SosReceipt
from app.sos.queries import load_alert
from app.sos.schemas import Alert, SosRequest

# The same as in the app.
FIX_STALE_AFTER = timedelta(seconds=30)


def build_alert(group_id: UUID, user_id: UUID, request: SosRequest) -> SosAlert:
    now = get_now()
    fix_at = compute_event_time(now, request.fix_age_ms, request.at)
    return SosAlert(
        group_id=group_id,
        id=request.id or uuid4(),
        user_id=user_id,
        lat=request.lat,
        lon=request.lon,
        accuracy_m=request.accuracy_m,
        at=fix_at if request.age_ms is None else compute_event_time(now, request.age_ms),
        fix_at=None if request.lat is None else fix_at,
    )


def has_current_position(alert: SosAlert) -> bool:
    return alert.fix_at is not None and alert.at - alert.fix_at < FIX_STALE_AFTER


def has_gained_position(stored: SosAlert, repeated: SosAlert) -> bool:
    if stored.lat is None:
        return repeated.lat is not None
    return not has_current_position(stored) and has_current_position(repeated)


async def commit_alert(
    resources: Resources, session: AsyncSession, group_id: UUID, alert_id: UUID, event: str
) -> Alert:
    # Once stored, an alert reaches the group after a Redis outage, so the caller gets success.
    with suppress(RedisError):
        async with commit_before_publishing(session, [build_group_channel(resources, group_id)]):
            await lock_group(session, group_id)
            alert = await load_alert(session, group_id, alert_id)
            await publish_event(resources, group_id, event, alert)
    return alert


async def raise_alert(
    resources: Resources, session: AsyncSession, group_id: UUID, user_id: UUID, request: SosRequest
) -> Alert:
    settings = resources.settings
    await lock_membership(session, group_id, user_id)
    alert = build_alert(group_id, user_id, request)
    if existing := await session.get(SosAlert, (group_id, alert.id)):
        if existing.user_id != user_id:
            raise AlertIdTakenError
        if existing.resolved_at or not has_gained_position(existing, alert):
            return await load_alert(session, group_id, alert.id)
        existing.sqlmodel_update(alert.model_dump(include={"lat", "lon", "accuracy_m", "fix_at"}))
        return await commit_alert(resources, session, group_id, alert.id, "sos_updated")

    with suppress(RedisError):
        await enforce_rate_limit(resources, "sos", user_id, settings.write_limit_per_user)
    session.add(alert)
    due_at = get_now() + timedelta(seconds=settings.sos_email_delay_s)
    await queue_alert_emails(session, group_id, user_id, due_at, alert.id)
    return await commit_alert(resources, session, group_id, alert.id, "sos")


async def record_receipt(
    resources: Resources,
    session: AsyncSession,
    group_id: UUID,
    user_id: UUID,
    alert_id: UUID,
    on_the_way: bool | None,
) -> Alert:
    await lock_membership(session, group_id, user_id)
    alert = await load_alert(session, group_id, alert_id)
    if alert.user_id == user_id:
        return alert
    receipt = await session.get(SosReceipt, (group_id, alert_id, user_id))
    if receipt and on_the_way in (None, receipt.on_the_way):
        return alert
    await session.merge(
        SosReceipt(
            group_id=group_id, alert_id=alert_id, user_id=user_id, on_the_way=bool(on_the_way)
        )
    )
    return await commit_alert(resources, session, group_id, alert_id, "sos_updated")


async def resolve_alert(
    resources: Resources, session: AsyncSession, group_id: UUID, user_id: UUID, alert_id: UUID
) -> Alert:
    membership = await lock_membership(session, group_id, user_id)
    alert = await load_alert(session, group_id, alert_id)
    await require_sender_or_leader(session, membership, alert.user_id)
    if alert.resolved:
        return alert
    (await session.get_one(SosAlert, (group_id, alert_id))).resolved_at = get_now()
    return await commit_alert(resources, session, group_id, alert_id, "sos_updated")
