import asyncio

from app.resources import open_resources


def run_jobs(settings, *jobs):
    """Run each worker job once, with new connections, as a restarted worker would."""

    async def run_in_order():
        async with open_resources(settings) as resources:
            for job in jobs:
                async with resources.open_session() as session:
                    await job(resources, session)

    asyncio.run(run_in_order())
