"""The rules of a mobilization and of a demobilization, which block each other while open."""

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from crewdesk.core.error_codes import ErrorCode
from crewdesk.core.errors import BusinessRuleError
from crewdesk.core.validation import build_required_error
from crewdesk.requests.models import OPEN_STATUSES, RequestType, ServiceRequest
from crewdesk.requests.payloads import MobilizationPayload
from crewdesk.sites.site_codes import resolve_site_code
from crewdesk.users.models import User

OPPOSITE_TYPES = {
    RequestType.MOBILIZATION: RequestType.DEMOBILIZATION,
    RequestType.DEMOBILIZATION: RequestType.MOBILIZATION,
}
ERROR_CODES_BY_OPEN_TYPE = {
    RequestType.MOBILIZATION: ErrorCode.MOBILIZATION_OPEN,
    RequestType.DEMOBILIZATION: ErrorCode.DEMOBILIZATION_OPEN,
}


async def apply_mobilization_rules(session: AsyncSession, service_request: ServiceRequest) -> None:
    owner = service_request.owner
    payload = MobilizationPayload.model_validate(service_request.payload)
    if payload.effective_date is None or not payload.site_code:
        raise build_required_error(
            {"effectiveDate": payload.effective_date, "siteCode": payload.site_code}
        )
    payload.site_code = await resolve_site_code(session, owner.contractor_id, payload.site_code)
    await check_not_blocked(session, owner, service_request.type)

    service_request.payload = payload.model_dump(mode="json")
    service_request.start_date = service_request.end_date = payload.effective_date


async def find_blocking_request(
    session: AsyncSession, owner: User, request_type: RequestType
) -> ServiceRequest | None:
    """Return the oldest open request of `owner` whose type is the opposite of `request_type`."""
    return await session.scalar(
        select(ServiceRequest)
        .where(
            ServiceRequest.user_id == owner.id,
            ServiceRequest.type == OPPOSITE_TYPES[request_type],
            ServiceRequest.status.in_(OPEN_STATUSES),
        )
        .order_by(ServiceRequest.number)
        .limit(1)
    )


async def check_not_blocked(session: AsyncSession, owner: User, request_type: RequestType) -> None:
    blocking_request = await find_blocking_request(session, owner, request_type)
    if blocking_request:
        raise BusinessRuleError(
            ERROR_CODES_BY_OPEN_TYPE[blocking_request.type],
            f"type={request_type} is blocked by open request id={blocking_request.id}",
            field="effectiveDate",
            params={"requestId": blocking_request.id, "number": blocking_request.number},
        )
