from fastapi import APIRouter

from crewdesk.auth.dependencies import CurrentAdmin
from crewdesk.core.pagination import Page, PageQuery
from crewdesk.core.resources import DatabaseSession
from crewdesk.core.search import SearchQuery
from crewdesk.decisions.schemas import BulkResult
from crewdesk.processing import service, workflow
from crewdesk.processing.schemas import BulkProcessBody, ProcessingCounts
from crewdesk.processing.search import list_matching_requests
from crewdesk.requests.schemas import RequestSummary, RequestTypeQuery

router = APIRouter(prefix="/processing", tags=["processing"])


@router.get("")
async def list_approved_requests(
    session: DatabaseSession,
    actor: CurrentAdmin,
    page: PageQuery,
    request_type: RequestTypeQuery = None,
) -> Page[RequestSummary]:
    """The requests that wait for processing, oldest approval first."""
    return await service.list_approved_requests(session, actor, page, request_type=request_type)


@router.get("/counts")
async def count_approved_requests(
    session: DatabaseSession, actor: CurrentAdmin
) -> ProcessingCounts:
    return await service.count_approved_requests(session, actor)


@router.get("/search")
async def search_requests(
    session: DatabaseSession,
    actor: CurrentAdmin,
    page: PageQuery,
    search: SearchQuery = "",
    request_type: RequestTypeQuery = None,
) -> Page[RequestSummary]:
    """Requests other than drafts by number, reference or owner, latest submission first."""
    return await list_matching_requests(
        session, actor, page, search=search, request_type=request_type
    )


@router.post("/bulk-process")
async def bulk_process_requests(
    body: BulkProcessBody, session: DatabaseSession, actor: CurrentAdmin
) -> BulkResult:
    return await workflow.process_requests(session, actor, body)
