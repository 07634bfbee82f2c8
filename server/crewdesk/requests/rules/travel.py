from decimal import Decimal

from crewdesk.core.calendar import validate_date_range
from crewdesk.core.error_codes import ErrorCode
from crewdesk.core.errors import BusinessRuleError
from crewdesk.core.validation import build_required_error
from crewdesk.requests.models import ServiceRequest
from crewdesk.requests.payloads import TravelPayload


def apply_travel_rules(travel: ServiceRequest) -> None:
    payload = TravelPayload.model_validate(travel.payload)
    if not (payload.origin and payload.destination and payload.depart_date and payload.return_date):
        raise build_required_error(
            {
                "origin": payload.origin,
                "destination": payload.destination,
                "departDate": payload.depart_date,
                "returnDate": payload.return_date,
            }
        )
    validate_date_range(payload.depart_date, payload.return_date, field="returnDate")
    check_advance_amount(payload.advance_amount)

    travel.start_date, travel.end_date = payload.depart_date, payload.return_date


def check_advance_amount(advance_amount: Decimal | None) -> None:
    if advance_amount is not None and advance_amount < 0:
        raise BusinessRuleError(
            ErrorCode.TOO_SMALL,
            f"advanceAmount={advance_amount} is negative",
            field="advanceAmount",
            params={"min": 0},
        )
