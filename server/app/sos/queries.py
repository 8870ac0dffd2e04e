from collections import defaultdict
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.auth.models import User
from app.sos.errors import AlertNotFoundError
from app.sos.models import SosAlert, SosReceipt
from app.sos.schemas import Alert, Receipt


async def list_alerts(
    session: AsyncSession, group_id: UUID, condition: ColumnElement[bool]
) -> list[Alert]:
    alert_query = (
        select(SosAlert, User.display_name)
        .join(User)
        .where(SosAlert.group_id == group_id, condition)
        .order_by(col(SosAlert.at))
        .execution_options(populate_existing=True)
    )
    rows = (await session.exec(alert_query)).all()
    if not rows:
        return []

    receipt_query = (
        select(SosReceipt.alert_id, SosReceipt.user_id, SosReceipt.on_the_way, User.display_name)
        .join(User, col(User.id) == SosReceipt.user_id)
        .join(SosAlert, col(SosAlert.id) == SosReceipt.alert_id)
        .where(SosReceipt.group_id == group_id, SosAlert.group_id == group_id, condition)
        .order_by(User.display_name)
    )
    receipts: defaultdict[UUID, list[Receipt]] = defaultdict(list)
    for alert_id, user_id, on_the_way, name in await session.exec(receipt_query):
        receipts[alert_id].append(
            Receipt(user_id=user_id, display_name=name, on_the_way=on_the_way)
        )
    return [
        Alert(
            **alert.model_dump(exclude={"resolved_at"}),
            display_name=name,
            resolved=alert.resolved_at is not None,
            receipts=receipts[alert.id],
        )
        for alert, name in rows
    ]


async def list_open_alerts(session: AsyncSession, group_id: UUID) -> list[Alert]:
    return await list_alerts(session, group_id, col(SosAlert.resolved_at).is_(None))


async def load_alert(session: AsyncSession, group_id: UUID, alert_id: UUID) -> Alert:
    alerts = await list_alerts(session, group_id, col(SosAlert.id) == alert_id)
    if not alerts:
        raise AlertNotFoundError
    return alerts[0]
