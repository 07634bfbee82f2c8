from fastapi import APIRouter

from crewdesk.audit import service
from crewdesk.audit.schemas import AuditEntrySummary
from crewdesk.auth.dependencies import CurrentAdmin
from crewdesk.core.pagination import Page, PageQuery
from crewdesk.core.resources import DatabaseSession
from crewdesk.core.search import SearchQuery

router = APIRouter(prefix="/audit-entries", tags=["audit"])


@router.get("")
async def list_audit_entries(
    session: DatabaseSession, actor: CurrentAdmin, page: PageQuery, search: SearchQuery = ""
) -> Page[AuditEntrySummary]:
    return await service.list_audit_entries(session, actor, page, search=search)
