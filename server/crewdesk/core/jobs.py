from collections.abc import Awaitable, Callable

from sqlalchemy import func, select

from crewdesk.core.resources import Resources

Job = Callable[[Resources], Awaitable[None]]
"""An idempotent function that opens its own transactions and does whatever work is overdue."""


async def run_job(resources: Resources, job: Job) -> None:
    """Run `job` unless another server process holds its advisory lock."""
    async with resources.engine.begin() as connection:
        lock_key = func.hashtext(job.__name__)
        if await connection.scalar(select(func.pg_try_advisory_xact_lock(lock_key))):
            await job(resources)
