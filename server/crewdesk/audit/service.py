from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from crewdesk.audit.models import AuditEntry
from crewdesk.audit.schemas import AuditEntrySummary
from crewdesk.core.database import force_custom_plans
from crewdesk.core.pagination import Page, PageParams, fetch_page
from crewdesk.core.search import build_search_filter
from crewdesk.users.models import User


async def list_audit_entries(
    session: AsyncSession, actor: User, page: PageParams, *, search: str
) -> Page[AuditEntrySummary]:
    if search:
        await force_custom_plans(session)
    statement = (
        select(AuditEntry)
        .options(joinedload(AuditEntry.actor))
        .where(
            AuditEntry.contractor_id == actor.contractor_id,
            build_search_filter(search, AuditEntry.search_text),
        )
    )
    return await fetch_page(
        session,
        statement,
        page,
        sort_columns=[AuditEntry.at, AuditEntry.id],
        descending=True,
        build_item=lambda row: AuditEntrySummary.model_validate(row.AuditEntry),
    )
