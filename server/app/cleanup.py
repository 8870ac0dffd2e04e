from datetime import timedelta
from uuid import UUID

from sqlmodel import col, delete, update
from sqlmodel.ext.asyncio.session import AsyncSession

from app.auth.models import AuthSession, MagicLink
from app.clock import get_now
from app.plans.storage import delete_unreferenced_files
from app.resources import Resources
from app.sos.models import SosAlert

# An alert's id outlives its coordinates, so that a late retry cannot raise it again.
RESOLVED_POSITION_RETENTION = timedelta(hours=24)
RESOLVED_ALERT_RETENTION = timedelta(days=30)
GROUP_DIRECTORY_PATTERN = "????????-????-????-????-????????????"


async def delete_expired_data(resources: Resources, session: AsyncSession) -> None:
    now = get_now()
    resolved_at = col(SosAlert.resolved_at)
    await session.exec(delete(AuthSession).where(col(AuthSession.expires_at) < now))
    await session.exec(delete(MagicLink).where(col(MagicLink.expires_at) < now))
    await session.exec(delete(SosAlert).where(resolved_at < now - RESOLVED_ALERT_RETENTION))
    await session.exec(
        update(SosAlert)
        .where(resolved_at < now - RESOLVED_POSITION_RETENTION, col(SosAlert.lat).is_not(None))
        .values(lat=None, lon=None, accuracy_m=None, fix_at=None)
    )
    await session.commit()
    for directory in list(resources.settings.plan_directory.glob(GROUP_DIRECTORY_PATTERN)):
        await delete_unreferenced_files(resources.settings, session, UUID(directory.name))
        await session.commit()
