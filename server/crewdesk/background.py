"""The services that run beside the HTTP routes for the lifetime of a server process."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import UTC, timedelta

from apscheduler.schedulers.asyncio import AsyncIOScheduler
from fastapi import FastAPI

from crewdesk.core.clock import get_current_time
from crewdesk.core.jobs import Job, run_job

JOB_INTERVALS: dict[Job, timedelta] = {}


@asynccontextmanager
async def run_background_services(app: FastAPI) -> AsyncIterator[None]:
    scheduler = AsyncIOScheduler(timezone=UTC)
    for job, interval in JOB_INTERVALS.items():
        scheduler.add_job(
            run_job,
            "interval",
            args=[app.state.resources, job],
            name=job.__name__,
            seconds=interval.total_seconds(),
            # The run at start-up catches up after downtime; a late run is never skipped.
            next_run_time=get_current_time(),
            misfire_grace_time=None,
            coalesce=True,
        )
    scheduler.start()
    yield
    scheduler.shutdown()
