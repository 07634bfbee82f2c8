from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from crewdesk.core.error_codes import ErrorCode
from crewdesk.core.errors import BusinessRuleError, NotFoundError
from crewdesk.core.validation import build_required_error
from crewdesk.dependents.models import Dependent
from crewdesk.requests.models import RequestType, ServiceRequest
from crewdesk.requests.payloads import InsurancePayload


async def apply_insurance_rules(session: AsyncSession, insurance: ServiceRequest) -> None:
    payload = InsurancePayload.model_validate(insurance.payload)
    if payload.action is None:
        raise build_required_error({"action": payload.action})
    for dependent in await list_request_dependents(session, insurance):
        if dependent.deleted_at:
            raise BusinessRuleError(
                ErrorCode.DEPENDENT_DELETED,
                f"dependent id={dependent.id} was deleted",
                field="dependentIds",
                params={"dependentId": dependent.id, "fullName": dependent.full_name},
            )


def get_dependent_ids(service_request: ServiceRequest) -> list[UUID]:
    if service_request.type != RequestType.INSURANCE:
        return []
    return InsurancePayload.model_validate(service_request.payload).dependent_ids


async def list_request_dependents(
    session: AsyncSession, service_request: ServiceRequest
) -> list[Dependent]:
    """Return the owner's dependents that the payload names, including the deleted ones."""
    dependent_ids = get_dependent_ids(service_request)
    if not dependent_ids:
        return []
    dependents = await session.scalars(
        select(Dependent)
        .where(Dependent.id.in_(dependent_ids), Dependent.user_id == service_request.user_id)
        .order_by(Dependent.full_name, Dependent.id)
    )
    return list(dependents)


async def check_dependent_ownership(session: AsyncSession, service_request: ServiceRequest) -> None:
    """Accept a deleted dependent, so that a draft queued offline before the deletion can sync."""
    dependents = await list_request_dependents(session, service_request)
    owned_ids = {dependent.id for dependent in dependents}
    if unknown_ids := set(get_dependent_ids(service_request)) - owned_ids:
        raise NotFoundError("dependent", unknown_ids.pop())
