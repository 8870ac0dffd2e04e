"""Runs the background jobs: `python -m app.worker`.

Each job polls PostgreSQL for due rows, so a restart or a loss of Redis's data loses no work.
"""

import asyncio
import logging.config
import signal
from collections.abc import Awaitable, Callable
from contextlib import suppress
from typing import Any

from arq import ArqRedis, Worker, cron
from arq.cron import CronJob
from redis.exceptions import RedisError
from sqlmodel.ext.asyncio.session import AsyncSession

from app.cleanup import delete_expired_data
from app.config import Settings
from app.logs import LOG_CONFIG
from app.mail.jobs import send_due_emails
from app.realtime.publishing import recover_publications
from app.resources import REDIS_TIMEOUT_S, Resources, open_resources
from app.roll_call import jobs as roll_call

logger = logging.getLogger(__name__)

Job = Callable[[Resources, AsyncSession], Awaitable[None]]

EVERY_2_SECONDS = {"second": set(range(0, 60, 2))}
EVERY_MINUTE = {"second": 1}
EVERY_HOUR = {"minute": 0, "second": 1}

SCHEDULE: dict[Job, dict[str, Any]] = {
    send_due_emails: EVERY_2_SECONDS,
    recover_publications: EVERY_2_SECONDS,
    roll_call.announce_overdue_members: EVERY_2_SECONDS,
    roll_call.save_deadline_positions: EVERY_MINUTE,
    roll_call.expire_stands: EVERY_MINUTE,
    roll_call.expire_check_outs: EVERY_MINUTE,
    delete_expired_data: EVERY_HOUR,
}

JOB_TIMEOUT_S = 60
# Runs overlap when SMTP is slow; each ends at JOB_TIMEOUT_S, so they cannot fill every slot.
MAX_CONCURRENT_JOBS = 200
RESTART_DELAY_S = 1


def build_cron_job(resources: Resources, job: Job) -> CronJob:
    async def run_job(ctx: dict[Any, Any], *_args: Any, **_kwargs: Any) -> None:
        # Caught here, because arq would log the exception's message.
        try:
            async with resources.open_session() as session:
                await job(resources, session)
        except Exception:
            logger.exception("Job %s failed", job.__name__)

    name = resources.build_key(job.__name__)
    return cron(run_job, name=name, run_at_startup=True, **SCHEDULE[job])


async def run_arq(resources: Resources) -> None:
    async with ArqRedis.from_url(
        resources.settings.redis_url, socket_timeout=REDIS_TIMEOUT_S
    ) as redis:
        worker = Worker(
            cron_jobs=[build_cron_job(resources, job) for job in SCHEDULE],
            redis_pool=redis,
            queue_name=resources.build_key("jobs"),
            handle_signals=False,
            job_timeout=JOB_TIMEOUT_S,
            max_jobs=MAX_CONCURRENT_JOBS,
        )
        try:
            await worker.async_run()
        finally:
            # An email that is interrupted after the SMTP server took it would be sent twice.
            await asyncio.gather(*worker.tasks.values(), return_exceptions=True)


async def run_worker(settings: Settings) -> None:
    async with open_resources(settings) as resources:
        while True:
            try:
                await run_arq(resources)
            except RedisError as error:
                logger.warning("Restarting arq after %s", type(error).__name__)
                await asyncio.sleep(RESTART_DELAY_S)


if __name__ == "__main__":
    logging.config.dictConfig(LOG_CONFIG)
    # asyncio.run cancels its task on SIGINT only.
    signal.signal(signal.SIGTERM, lambda *_: signal.raise_signal(signal.SIGINT))
    with suppress(KeyboardInterrupt):
        asyncio.run(run_worker(Settings()))
