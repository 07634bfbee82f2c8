"""Reads and stores requests. Status changes belong to workflow.py."""

from uuid import UUID

from sqlalchemy import Select, delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import contains_eager, joinedload

from crewdesk.core.errors import NotFoundError
from crewdesk.core.pagination import Page, PageParams, fetch_page
from crewdesk.documents.models import Document
from crewdesk.requests.models import (
    Attachment,
    RequestCounter,
    RequestStatus,
    RequestType,
    ServiceRequest,
)
from crewdesk.requests.schemas import RequestSummary
from crewdesk.users.access import build_visibility_filter
from crewdesk.users.models import User

FIRST_REQUEST_NUMBER = 1001

REQUESTS_WITH_OWNERS = (
    select(ServiceRequest).join(ServiceRequest.owner).options(contains_eager(ServiceRequest.owner))
)


def select_visible_requests(actor: User) -> Select[ServiceRequest]:
    return REQUESTS_WITH_OWNERS.where(build_visibility_filter(actor))


async def get_visible_request(
    session: AsyncSession, actor: User, request_id: UUID
) -> ServiceRequest:
    service_request = await session.scalar(
        select_visible_requests(actor)
        .options(joinedload(ServiceRequest.approver))
        .where(ServiceRequest.id == request_id)
    )
    if service_request is None:
        raise NotFoundError("request", request_id)
    return service_request


async def list_requests(
    session: AsyncSession,
    owner: User,
    page: PageParams,
    *,
    status: RequestStatus | None,
    request_type: RequestType | None,
) -> Page[RequestSummary]:
    statement = select(ServiceRequest).where(ServiceRequest.user_id == owner.id)
    if status:
        statement = statement.where(ServiceRequest.status == status)
    if request_type:
        statement = statement.where(ServiceRequest.type == request_type)
    return await fetch_page(
        session,
        statement,
        page,
        sort_columns=[ServiceRequest.created_at, ServiceRequest.id],
        descending=True,
        build_item=lambda row: RequestSummary.model_validate(row.ServiceRequest),
    )


async def attach_documents(
    session: AsyncSession, service_request: ServiceRequest, document_ids: list[UUID]
) -> None:
    if not document_ids:
        return
    owned_ids = set(
        await session.scalars(
            select(Document.id)
            .where(Document.id.in_(document_ids), Document.owner_id == service_request.user_id)
            # Blocks a concurrent deletion of these documents until the attachments are committed.
            .with_for_update(read=True, key_share=True)
        )
    )
    if unknown_ids := set(document_ids) - owned_ids:
        raise NotFoundError("document", unknown_ids.pop())
    session.add_all(
        Attachment(request_id=service_request.id, document_id=document_id)
        for document_id in owned_ids
    )


async def detach_documents(session: AsyncSession, service_request: ServiceRequest) -> None:
    await session.execute(delete(Attachment).where(Attachment.request_id == service_request.id))


async def allocate_request_number(session: AsyncSession, contractor_id: UUID) -> int:
    result = await session.execute(
        insert(RequestCounter)
        .values(contractor_id=contractor_id, last_number=FIRST_REQUEST_NUMBER)
        .on_conflict_do_update(
            index_elements=[RequestCounter.contractor_id],
            set_={"last_number": RequestCounter.last_number + 1},
        )
        .returning(RequestCounter.last_number)
    )
    return result.scalar_one()
