"""The services that run beside the HTTP routes for the lifetime of a server process."""

import asyncio
from collections.abc import AsyncIterator, Mapping
from contextlib import asynccontextmanager, suppress
from datetime import UTC, timedelta

import structlog
from apscheduler.schedulers.asyncio import AsyncIOScheduler
from fastapi import FastAPI

from crewdesk.auth.jobs import delete_expired_auth_records
from crewdesk.core.clock import get_current_time
from crewdesk.core.jobs import Job, run_job
from crewdesk.core.resources import Resources
from crewdesk.documents.jobs import delete_abandoned_uploads, notify_expiring_documents
from crewdesk.events.listener import run_event_hub
from crewdesk.invitations.jobs import send_queued_invitations
from crewdesk.mail.jobs import deliver_outbox_mails
from crewdesk.notifications.jobs import enqueue_daily_digests, send_timesheet_reminders
from crewdesk.vacation.jobs import grant_yearly_entitlements

JOB_INTERVALS: dict[Job, timedelta] = {
    send_queued_invitations: timedelta(seconds=5),
    deliver_outbox_mails: timedelta(seconds=10),
    grant_yearly_entitlements: timedelta(minutes=5),
    enqueue_daily_digests: timedelta(minutes=15),
    send_timesheet_reminders: timedelta(minutes=15),
    notify_expiring_documents: timedelta(hours=1),
    delete_abandoned_uploads: timedelta(hours=1),
    delete_expired_auth_records: timedelta(hours=1),
}

# A job takes two pooled connections. The two mail jobs can run long, and leave one slot free.
MAX_CONCURRENT_JOB_COUNT = 3
SHUTDOWN_TIMEOUT_SECONDS = 5

logger = structlog.get_logger()


class JobRunner:
    """Owns the tasks of running jobs, because APScheduler cannot await them at shutdown."""

    def __init__(self, resources: Resources) -> None:
        self.resources = resources
        self.tasks: dict[Job, asyncio.Task[None]] = {}
        self.semaphore = asyncio.Semaphore(MAX_CONCURRENT_JOB_COUNT)

    async def start_job(self, job: Job) -> None:
        if job not in self.tasks:
            self.tasks[job] = asyncio.create_task(self.execute_job(job))

    async def execute_job(self, job: Job) -> None:
        try:
            async with self.semaphore:
                await run_job(self.resources, job)
        except Exception:
            logger.exception("job_failed", job=job.__name__)
        finally:
            del self.tasks[job]

    async def stop_jobs(self) -> None:
        """Wait for the running jobs, and cancel those that exceed SHUTDOWN_TIMEOUT_SECONDS."""
        with suppress(TimeoutError):
            async with asyncio.timeout(SHUTDOWN_TIMEOUT_SECONDS):
                await asyncio.gather(*self.tasks.values(), return_exceptions=True)


@asynccontextmanager
async def run_scheduler(
    resources: Resources, job_intervals: Mapping[Job, timedelta]
) -> AsyncIterator[None]:
    runner = JobRunner(resources)
    scheduler = AsyncIOScheduler(timezone=UTC)
    for job, interval in job_intervals.items():
        scheduler.add_job(
            runner.start_job,
            "interval",
            args=[job],
            name=job.__name__,
            seconds=interval.total_seconds(),
            # The run at start-up catches up after downtime; a late run is never skipped.
            next_run_time=get_current_time(),
            misfire_grace_time=None,
            coalesce=True,
        )
    scheduler.start()
    try:
        yield
    finally:
        scheduler.pause()
        # Yields to the event loop, so a start_job that is already scheduled registers its task.
        await asyncio.sleep(0)
        scheduler.shutdown()
        await runner.stop_jobs()


@asynccontextmanager
async def run_background_services(app: FastAPI) -> AsyncIterator[None]:
    resources = app.state.resources
    async with run_event_hub(resources) as event_hub, run_scheduler(resources, JOB_INTERVALS):
        app.state.event_hub = event_hub
        yield
