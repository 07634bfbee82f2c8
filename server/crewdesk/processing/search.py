"""Finds any submitted request by its number, its reference or its owner."""

from sqlalchemy import ColumnElement, false, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from crewdesk.core.database import force_custom_plans
from crewdesk.core.limits import MAX_DATABASE_INTEGER
from crewdesk.core.pagination import Page, PageParams, fetch_page
from crewdesk.core.search import build_search_filter
from crewdesk.requests.models import RequestType, ServiceRequest
from crewdesk.requests.schemas import RequestSummary
from crewdesk.requests.service import select_visible_requests
from crewdesk.users.access import build_visibility_filter
from crewdesk.users.models import User

TRIGRAM_LENGTH = 3
MAX_LISTED_OWNER_COUNT = 200


def build_number_filter(search: str) -> ColumnElement[bool]:
    digits = search.removeprefix("#")
    if digits.isdecimal() and int(digits) <= MAX_DATABASE_INTEGER:
        return ServiceRequest.number == int(digits)
    return false()


def build_reference_filter(search: str) -> ColumnElement[bool]:
    # The trigram index can serve a shorter text only as a prefix.
    if len(search) < TRIGRAM_LENGTH:
        return ServiceRequest.processed_ref.istartswith(search, autoescape=True)
    return ServiceRequest.processed_ref.icontains(search, autoescape=True)


async def build_owner_filter(
    session: AsyncSession, actor: User, search: str
) -> ColumnElement[bool]:
    """Match few owners by id, because PostgreSQL uses no index for an OR across two tables."""
    user_filter = build_search_filter(search, User.search_text)
    statement = select(User.id).where(build_visibility_filter(actor), user_filter)
    owner_ids = (await session.scalars(statement.limit(MAX_LISTED_OWNER_COUNT + 1))).all()
    if len(owner_ids) > MAX_LISTED_OWNER_COUNT:
        # With this many owners, a scan in sort order fills the page early.
        return user_filter
    return ServiceRequest.user_id.in_(owner_ids)


async def list_matching_requests(
    session: AsyncSession,
    actor: User,
    page: PageParams,
    *,
    search: str,
    request_type: RequestType | None,
) -> Page[RequestSummary]:
    statement = select_visible_requests(actor).where(
        ServiceRequest.contractor_id == actor.contractor_id,
        ServiceRequest.submitted_at.is_not(None),
    )
    if request_type:
        statement = statement.where(ServiceRequest.type == request_type)
    if search:
        await force_custom_plans(session)
        owner_filter = await build_owner_filter(session, actor, search)
        statement = statement.where(
            or_(build_number_filter(search), build_reference_filter(search), owner_filter)
        )
    return await fetch_page(
        session,
        statement,
        page,
        sort_columns=[ServiceRequest.submitted_at, ServiceRequest.id],
        descending=True,
        build_item=lambda row: RequestSummary.model_validate(row.ServiceRequest),
    )
