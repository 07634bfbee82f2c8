"""Concurrent clients that write until they are stopped, and record what was acknowledged."""

import asyncio
from contextlib import asynccontextmanager
from datetime import date, timedelta
from itertools import count

from httpx2 import HTTPStatusError, TransportError
from sqlalchemy import exists, select

from crewdesk.requests.models import RequestStatus, ServiceRequest
from crewdesk.vacation.models import LedgerEntry
from tests.documents.api import PDF_CONTENT, create_document
from tests.requests.api import create_draft, post_action
from tests.waiting import wait_until

WRITER_COUNT = 6
FIRST_WORKING_DATE = date(2027, 2, 7)


class WriteLoad:
    def __init__(self, owner_client, approver_client):
        self.owner_client = owner_client
        self.approver_client = approver_client
        self.week_indexes = count()
        self.is_stopped = False
        self.versions_by_request_id = {}
        self.document_ids = []
        self.error_statuses = set()

    def record_version(self, response):
        service_request = response.raise_for_status().json()
        self.versions_by_request_id[service_request["id"]] = service_request["version"]
        return response

    async def write_records(self):
        day = str(FIRST_WORKING_DATE + timedelta(weeks=next(self.week_indexes)))
        payload = {"startDate": day, "endDate": day, "halfDay": True}
        draft = self.record_version(await create_draft(self.owner_client, "vacation", payload))
        submitted = self.record_version(await post_action(self.owner_client, draft, "submit"))
        self.record_version(await post_action(self.approver_client, submitted, "approve"))
        self.document_ids.append(await create_document(self.owner_client))

    async def run_writer(self):
        while not self.is_stopped:
            try:
                await self.write_records()
            except HTTPStatusError as error:
                self.error_statuses.add(error.response.status_code)
            except TransportError:
                return

    async def wait_for_progress(self):
        expected_count = len(self.document_ids) + WRITER_COUNT

        async def has_expected_count():
            return len(self.document_ids) >= expected_count

        await wait_until(has_expected_count)

    async def find_lost_record_ids(self, client):
        """Return the records for which `client` reads less than was acknowledged."""
        request_ids = [
            request_id
            for request_id, version in self.versions_by_request_id.items()
            if (await client.get(f"/requests/{request_id}")).json().get("version", 0) < version
        ]
        return request_ids + [
            document_id
            for document_id in self.document_ids
            if (await client.get(f"/documents/{document_id}/file")).content != PDF_CONTENT
        ]


@asynccontextmanager
async def run_write_load(server, owner_client, approver_client):
    load = WriteLoad(
        server.create_client(owner_client.headers), server.create_client(approver_client.headers)
    )
    async with asyncio.TaskGroup() as task_group:
        for _ in range(WRITER_COUNT):
            task_group.create_task(load.run_writer())
        await load.wait_for_progress()
        yield load
        load.is_stopped = True


async def find_partial_approval_ids(resources):
    """Return the requests that have either the approved status or a ledger entry, but not both."""
    has_ledger_entry = exists().where(LedgerEntry.request_id == ServiceRequest.id)
    is_partial = has_ledger_entry != (ServiceRequest.status == RequestStatus.APPROVED)
    async with resources.session_factory() as session:
        return list(await session.scalars(select(ServiceRequest.id).where(is_partial)))
