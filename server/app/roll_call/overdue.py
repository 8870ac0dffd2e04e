from sqlmodel.ext.asyncio.session import AsyncSession

from app.auth.models import User
from app.groups.models import Membership
from app.realtime.position_schemas import PositionEvent
from app.realtime.positions import read_positions, update_fix_age
from app.resources import Resources
from app.roll_call.schemas import ReturnOverdueEvent


async def save_last_position(resources: Resources, membership: Membership) -> None:
    """Copy the last position to PostgreSQL, where it survives a loss of Redis's data."""
    if membership.hidden:
        return
    positions = await read_positions(resources, membership.group_id, [membership.user_id])
    if position := positions.get(membership.user_id):
        membership.saved_position = position.model_dump(mode="json")


async def build_overdue_event(
    session: AsyncSession, membership: Membership
) -> ReturnOverdueEvent | None:
    if not membership.overdue or membership.return_deadline is None:
        return None
    user = await session.get_one(User, membership.user_id)
    saved = membership.saved_position
    return ReturnOverdueEvent(
        user_id=user.id,
        display_name=user.display_name,
        return_deadline=membership.return_deadline,
        position=update_fix_age(PositionEvent.model_validate(saved)) if saved else None,
    )
