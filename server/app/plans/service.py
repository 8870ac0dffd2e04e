import asyncio
from pathlib import Path
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.auth.models import User
from app.clock import get_now
from app.errors import PayloadTooLargeError
from app.groups.access import lock_membership, require_membership, require_sender_or_leader
from app.plans.errors import PlanNotFoundError, TooManyPlansError
from app.plans.gpx import validate_gpx
from app.plans.models import SharedPlan
from app.plans.schemas import Plan, PlansEvent
from app.plans.storage import build_file_path, delete_unreferenced_files, write_file
from app.realtime.publishing import build_group_channel, commit_before_publishing, publish_event
from app.resources import Resources

MAX_FILE_BYTES = 5 * 1024 * 1024
MAX_PLANS_PER_GROUP = 50


async def list_plans(session: AsyncSession, group_id: UUID) -> list[Plan]:
    query = select(SharedPlan, User.display_name).join(User).where(SharedPlan.group_id == group_id)
    rows = await session.exec(query.order_by(col(SharedPlan.updated_at).desc()))
    return [Plan(**plan.model_dump(), display_name=name) for plan, name in rows]


async def load_plan(session: AsyncSession, group_id: UUID, plan_id: UUID) -> SharedPlan:
    plan = await session.get(SharedPlan, plan_id)
    if plan is None or plan.group_id != group_id:
        raise PlanNotFoundError
    return plan


async def commit_plans(resources: Resources, session: AsyncSession, group_id: UUID) -> None:
    async with commit_before_publishing(session, [build_group_channel(resources, group_id)]):
        await delete_unreferenced_files(resources.settings, session, group_id)
        event = PlansEvent(plans=await list_plans(session, group_id))
        await publish_event(resources, group_id, "plans", event)


async def share_plan(
    resources: Resources,
    session: AsyncSession,
    group_id: UUID,
    user_id: UUID,
    name: str,
    content: bytes,
) -> Plan:
    await require_membership(session, group_id, user_id)
    if len(content) > MAX_FILE_BYTES:
        raise PayloadTooLargeError
    await asyncio.to_thread(validate_gpx, content)

    await lock_membership(session, group_id, user_id)
    plans = (await session.exec(select(SharedPlan).where(SharedPlan.group_id == group_id))).all()
    plan = next((plan for plan in plans if (plan.user_id, plan.name) == (user_id, name)), None)
    if plan:
        plan.version += 1
        plan.size_bytes = len(content)
        plan.updated_at = get_now()
    elif len(plans) >= MAX_PLANS_PER_GROUP:
        raise TooManyPlansError
    else:
        plan = SharedPlan(group_id=group_id, user_id=user_id, name=name, size_bytes=len(content))
        session.add(plan)
    await asyncio.to_thread(write_file, build_file_path(resources.settings, plan), content)

    sender = await session.get_one(User, user_id)
    result = Plan(**plan.model_dump(), display_name=sender.display_name)
    await commit_plans(resources, session, group_id)
    return result


async def locate_plan_file(
    resources: Resources, session: AsyncSession, group_id: UUID, user_id: UUID, plan_id: UUID
) -> Path:
    await require_membership(session, group_id, user_id)
    return build_file_path(resources.settings, await load_plan(session, group_id, plan_id))


async def delete_plan(
    resources: Resources, session: AsyncSession, group_id: UUID, user_id: UUID, plan_id: UUID
) -> None:
    membership = await lock_membership(session, group_id, user_id)
    plan = await load_plan(session, group_id, plan_id)
    await require_sender_or_leader(session, membership, plan.user_id)
    await session.delete(plan)
    await commit_plans(resources, session, group_id)
