"""The stand-in's control routes, for loopback callers only."""

from datetime import datetime
from ipaddress import ip_address

import time_machine
from fastapi import APIRouter, Depends, Request

from crewdesk.background import JOB_INTERVALS
from crewdesk.core.errors import ForbiddenError
from crewdesk.core.jobs import run_job
from crewdesk.core.mail import Mail
from crewdesk.core.resources import AppResources, DatabaseSession
from crewdesk.core.schemas import ApiModel
from dev.server.faults import CONTROL_PREFIX, Fault
from dev.server.mailer import InMemoryMailer
from dev.server.test_contractor import Login, create_test_contractor


class ClockBody(ApiModel):
    time: datetime


async def require_loopback_caller(request: Request) -> None:
    if request.client is None or not ip_address(request.client.host).is_loopback:
        raise ForbiddenError(f"control routes refuse client={request.client}")


def create_control_router(faults: list[Fault], mailer: InMemoryMailer) -> APIRouter:
    router = APIRouter(prefix=CONTROL_PREFIX, dependencies=[Depends(require_loopback_caller)])

    @router.post("/faults")
    async def add_fault(fault: Fault) -> None:
        faults.append(fault)

    @router.delete("/faults")
    async def clear_faults() -> None:
        while faults:
            faults.pop().release_delayed_calls()

    @router.put("/clock")
    async def set_clock(body: ClockBody) -> None:
        time_machine.travel(body.time.timestamp()).start()

    @router.get("/mailbox")
    async def list_mails(recipient: str) -> list[Mail]:
        return mailer.list_mails(recipient)

    @router.post("/contractors")
    async def create_contractor(session: DatabaseSession) -> dict[str, Login]:
        return await create_test_contractor(session)

    @router.post("/jobs")
    async def run_all_jobs(resources: AppResources) -> None:
        for job in JOB_INTERVALS:
            await run_job(resources, job)

    return router
