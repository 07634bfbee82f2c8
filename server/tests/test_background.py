import asyncio
from datetime import timedelta
from importlib import import_module
from inspect import getmembers, iscoroutinefunction, signature
from pkgutil import walk_packages

import crewdesk
from crewdesk.background import JOB_INTERVALS, JobRunner, run_scheduler

JOB_INTERVAL = timedelta(hours=1)


def find_declared_jobs():
    """Return each coroutine function of a jobs.py whose only parameter is `resources`."""
    return {
        function
        for module in walk_packages(crewdesk.__path__, "crewdesk.")
        if module.name.endswith(".jobs")
        for _, function in getmembers(import_module(module.name), iscoroutinefunction)
        if list(signature(function).parameters) == ["resources"]
    }


def test_every_declared_job_is_scheduled():
    assert set(JOB_INTERVALS) == find_declared_jobs()


async def test_immediate_shutdown_logs_nothing(resources, caplog):
    async def run_empty_job(_resources):
        pass

    async with run_scheduler(resources, {run_empty_job: JOB_INTERVAL}):
        pass

    assert caplog.messages == []


async def test_jobs_at_start_up_leave_most_of_the_pool_to_the_routes(resources, statement_listener):
    connection_counts = []
    pool = resources.engine.pool
    statement_listener.side_effect = lambda *_: connection_counts.append(pool.checkedout())
    runner = JobRunner(resources)

    await asyncio.gather(*map(runner.start_job, JOB_INTERVALS))
    await runner.stop_jobs()

    assert max(connection_counts) <= 6


async def test_failed_job_runs_again(resources):
    attempts = asyncio.Queue()

    async def run_failing_job(_resources):
        attempts.put_nowait("attempt")
        raise RuntimeError("job failed")

    async with run_scheduler(resources, {run_failing_job: timedelta(milliseconds=10)}):
        results = await asyncio.wait_for(asyncio.gather(attempts.get(), attempts.get()), 10)

    assert results == ["attempt", "attempt"]


async def test_shutdown_releases_connection_of_blocked_job(resources, monkeypatch):
    monkeypatch.setattr("crewdesk.background.SHUTDOWN_TIMEOUT_SECONDS", 0)
    job_started = asyncio.Event()

    async def run_blocked_job(_resources):
        job_started.set()
        await asyncio.Event().wait()

    async with run_scheduler(resources, {run_blocked_job: JOB_INTERVAL}):
        await asyncio.wait_for(job_started.wait(), 10)

    assert resources.engine.pool.checkedout() == 0
