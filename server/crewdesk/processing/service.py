"""The queue of approved requests that wait for an administrator."""

from sqlalchemy import ColumnElement, and_, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from crewdesk.core.database import inline_constant
from crewdesk.core.pagination import Page, PageParams, fetch_page
from crewdesk.processing.schemas import ProcessingCounts
from crewdesk.requests.models import RequestStatus, RequestType, ServiceRequest
from crewdesk.requests.schemas import RequestSummary
from crewdesk.requests.service import select_visible_requests
from crewdesk.users.access import build_visibility_filter
from crewdesk.users.models import User


def build_queue_filter(actor: User) -> ColumnElement[bool]:
    return and_(
        ServiceRequest.contractor_id == actor.contractor_id,
        ServiceRequest.status == inline_constant(RequestStatus.APPROVED),
    )


async def list_approved_requests(
    session: AsyncSession, actor: User, page: PageParams, *, request_type: RequestType | None
) -> Page[RequestSummary]:
    statement = select_visible_requests(actor).where(build_queue_filter(actor))
    if request_type:
        statement = statement.where(ServiceRequest.type == request_type)
    return await fetch_page(
        session,
        statement,
        page,
        sort_columns=[ServiceRequest.decided_at, ServiceRequest.id],
        build_item=lambda row: RequestSummary.model_validate(row.ServiceRequest),
    )


async def count_approved_requests(session: AsyncSession, actor: User) -> ProcessingCounts:
    rows = await session.execute(
        select(ServiceRequest.type, func.count().label("request_count"))
        .join(ServiceRequest.owner)
        .where(build_visibility_filter(actor), build_queue_filter(actor))
        .group_by(ServiceRequest.type)
    )
    counts_by_type = dict.fromkeys(RequestType, 0) | {row.type: row.request_count for row in rows}
    return ProcessingCounts(total=sum(counts_by_type.values()), by_type=counts_by_type)
