"""Lists the vacations of the users whom an actor can see."""

from datetime import date
from uuid import UUID

from sqlalchemy import Integer, ScalarSelect, Select, func, literal, select, type_coerce
from sqlalchemy.ext.asyncio import AsyncSession

from crewdesk.core.calendar import validate_date_range
from crewdesk.core.database import inline_constant
from crewdesk.core.pagination import Page, PageParams, fetch_page
from crewdesk.requests.filters import build_period_filter
from crewdesk.requests.models import RESERVING_STATUSES, RequestType, ServiceRequest
from crewdesk.requests.payloads import VacationPayload
from crewdesk.requests.service import select_visible_requests
from crewdesk.team.schemas import Absence
from crewdesk.users.models import Role, User, UserStatus


def select_longest_vacation_length(contractor_id: UUID) -> ScalarSelect[int]:
    day_count = type_coerce(ServiceRequest.end_date - ServiceRequest.start_date, Integer())
    return (
        select(func.max(day_count))
        .where(
            ServiceRequest.contractor_id == contractor_id,
            ServiceRequest.type == inline_constant(RequestType.VACATION),
        )
        .correlate(None)
        .scalar_subquery()
    )


def select_absences(actor: User, start_date: date, end_date: date) -> Select[ServiceRequest]:
    """Select the submitted and granted vacations that overlap the range, joined to their owners."""
    statement = select_visible_requests(actor).where(
        build_period_filter(RequestType.VACATION, RESERVING_STATUSES, start_date, end_date),
        User.status != UserStatus.DISABLED,
    )
    if actor.role != Role.ADMIN:
        return statement
    # Enables the contractor-wide indexes. For one team, the index on user_id is faster.
    return statement.where(ServiceRequest.contractor_id == actor.contractor_id)


def build_absence(vacation: ServiceRequest) -> Absence:
    return Absence(
        request_id=vacation.id,
        owner=vacation.owner,
        status=vacation.status,
        leave_type=vacation.leave_type,
        start_date=vacation.start_date,
        end_date=vacation.end_date,
        half_day=VacationPayload.model_validate(vacation.payload).half_day,
        days=vacation.days,
    )


async def list_absences(
    session: AsyncSession, actor: User, page: PageParams, start_date: date, end_date: date
) -> Page[Absence]:
    validate_date_range(start_date, end_date)
    # The overlap implies this bound. It lets the scan of ix_requests_absences skip the history.
    earliest_start_date = literal(start_date) - select_longest_vacation_length(actor.contractor_id)
    statement = select_absences(actor, start_date, end_date)
    return await fetch_page(
        session,
        statement.where(ServiceRequest.start_date >= earliest_start_date),
        page,
        sort_columns=[ServiceRequest.start_date, ServiceRequest.id],
        build_item=lambda row: build_absence(row.ServiceRequest),
    )
