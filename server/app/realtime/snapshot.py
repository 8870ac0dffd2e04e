from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from app.clock import get_now
from app.groups.access import require_membership
from app.groups.errors import GroupNotFoundError
from app.groups.models import Membership
from app.groups.presence import publish_presence
from app.plans.service import list_plans
from app.realtime.positions import read_positions
from app.realtime.schemas import JoinReply, MemberSnapshot
from app.resources import Resources
from app.roll_call.overdue import build_overdue_event, save_last_position
from app.roll_call.schemas import ReturnOverdueEvent
from app.sos.queries import list_open_alerts


async def build_join_reply(
    resources: Resources, session: AsyncSession, group_id: UUID, user_id: UUID
) -> JoinReply:
    await require_membership(session, group_id, user_id)
    presence = await publish_presence(resources, session, group_id)
    # Checked again, because only the presence is read under the group lock.
    if presence is None or all(member.user_id != user_id for member in presence.members):
        raise GroupNotFoundError
    visible_ids = [member.user_id for member in presence.members if not member.hidden]
    positions = await read_positions(resources, group_id, visible_ids)
    return JoinReply(
        group=presence.group,
        members=[
            MemberSnapshot(**dict(member), position=positions.get(member.user_id))
            for member in presence.members
        ],
        alerts=await list_open_alerts(session, group_id),
        plans=await list_plans(session, group_id),
        server_time=get_now(),
    )


async def list_overdue_events(
    resources: Resources, session: AsyncSession, reply: JoinReply
) -> list[ReturnOverdueEvent]:
    events = []
    for member in reply.members:
        if member.overdue:
            membership = await session.get_one(Membership, (reply.group.id, member.user_id))
            await save_last_position(resources, membership)
            events.append(await build_overdue_event(session, membership))
    return [event for event in events if event]
