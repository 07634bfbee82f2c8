"""The limits that a form shows before a submission, and the facts shown before a decision."""

from datetime import date

from sqlalchemy import func
from sqlalchemy.ext.asyncio import AsyncSession

from crewdesk.documents.expiry import list_expired_travel_documents
from crewdesk.documents.schemas import DocumentSummary
from crewdesk.requests.fact_schemas import RequestFacts, RequestLimits, VacationFacts
from crewdesk.requests.models import (
    MOBILIZATION_TYPES,
    RESERVING_STATUSES,
    LeaveType,
    RequestType,
    ServiceRequest,
)
from crewdesk.requests.rules.mobilization import find_blocking_request
from crewdesk.requests.rules.overtime import get_overtime_week
from crewdesk.requests.schemas import RequestSummary
from crewdesk.sites.current_site import get_current_site_code
from crewdesk.team.absences import build_absence, select_absences
from crewdesk.users.models import User
from crewdesk.vacation.balance import get_vacation_balance

MAX_LISTED_ABSENCE_COUNT = 10
TYPES_WITH_TRAVEL = (RequestType.TRAVEL, RequestType.MOBILIZATION)


async def get_request_limits(session: AsyncSession, owner: User, day: date) -> RequestLimits:
    return RequestLimits(
        overtime=await get_overtime_week(session, owner, day),
        open_mobilization=await find_blocking_request(session, owner, RequestType.DEMOBILIZATION),
        open_demobilization=await find_blocking_request(session, owner, RequestType.MOBILIZATION),
    )


def is_deducted_from_balance(vacation: ServiceRequest) -> bool:
    return (
        vacation.leave_type == LeaveType.ANNUAL
        and vacation.status in RESERVING_STATUSES
        and vacation.cancelled_at is None
    )


async def get_vacation_facts(
    session: AsyncSession, vacation: ServiceRequest, actor: User, start_date: date, end_date: date
) -> VacationFacts:
    """A teammate is another user who has the owner's approver and is visible to `actor`."""
    owner = vacation.owner
    balance = await get_vacation_balance(session, owner)
    statement = select_absences(actor, start_date, end_date).where(
        User.approver_id == owner.approver_id, User.id != owner.id
    )
    teammate_vacations = await session.scalars(
        statement.order_by(ServiceRequest.start_date, User.full_name).limit(
            MAX_LISTED_ABSENCE_COUNT
        )
    )
    teammate_count = await session.scalar(
        statement.with_only_columns(func.count(User.id.distinct()))
    )
    return VacationFacts(
        balance=balance,
        days_left_after=balance.available if is_deducted_from_balance(vacation) else None,
        teammate_absences=[build_absence(absence) for absence in teammate_vacations],
        absent_teammate_count=teammate_count,
    )


async def get_request_facts(
    session: AsyncSession, service_request: ServiceRequest, actor: User
) -> RequestFacts:
    owner, request_type = service_request.owner, service_request.type
    start_date, end_date = service_request.start_date, service_request.end_date
    facts = RequestFacts(current_site_code=await get_current_site_code(session, owner))
    # A draft and an insurance request have no submitted dates.
    if start_date is None or end_date is None:
        return facts

    if request_type == RequestType.VACATION:
        facts.vacation = await get_vacation_facts(
            session, service_request, actor, start_date, end_date
        )
    if request_type == RequestType.OVERTIME:
        facts.overtime = await get_overtime_week(session, owner, start_date)
    if request_type in MOBILIZATION_TYPES:
        blocking_request = await find_blocking_request(session, owner, request_type)
        if blocking_request:
            facts.blocking_request = RequestSummary.model_validate(blocking_request)
    if request_type in TYPES_WITH_TRAVEL:
        documents = await list_expired_travel_documents(session, owner, end_date)
        facts.expired_documents = [
            DocumentSummary.model_validate(document) for document in documents
        ]
    return facts
