import asyncio
import os
from pathlib import Path
from uuid import UUID

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.config import Settings
from app.groups.access import lock_group
from app.plans.models import SharedPlan


def build_file_path(settings: Settings, plan: SharedPlan) -> Path:
    return settings.plan_directory / str(plan.group_id) / f"{plan.id}-{plan.version}.gpx"


def write_file(path: Path, content: bytes) -> None:
    path.parent.mkdir(parents=True, exist_ok=True)
    with path.open("wb") as file:
        file.write(content)
        file.flush()
        os.fsync(file.fileno())


def prune_directory(directory: Path, kept_paths: set[Path]) -> None:
    if not directory.is_dir():
        return
    for path in set(directory.iterdir()) - kept_paths:
        path.unlink()
    if not kept_paths:
        directory.rmdir()


async def delete_unreferenced_files(
    settings: Settings, session: AsyncSession, group_id: UUID
) -> None:
    await lock_group(session, group_id)
    query = select(SharedPlan).where(SharedPlan.group_id == group_id)
    plans = await session.exec(query.execution_options(populate_existing=True))
    kept_paths = {build_file_path(settings, plan) for plan in plans}
    await asyncio.to_thread(prune_directory, settings.plan_directory / str(group_id), kept_paths)
