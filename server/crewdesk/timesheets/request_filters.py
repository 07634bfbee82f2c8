"""SQL conditions that match granted requests to a date column of the enclosing query."""

from datetime import date

from sqlalchemy import ColumnElement, and_

from crewdesk.requests.models import GRANTED_STATUSES, RequestType, ServiceRequest


def build_granted_filter(
    request_type: RequestType, day: ColumnElement[date]
) -> ColumnElement[bool]:
    return and_(
        ServiceRequest.type == request_type,
        ServiceRequest.status.in_(GRANTED_STATUSES),
        ServiceRequest.cancelled_at.is_(None),
        day.between(ServiceRequest.start_date, ServiceRequest.end_date),
    )


def build_full_day_leave_filter(day: ColumnElement[date]) -> ColumnElement[bool]:
    is_half_day = ServiceRequest.payload["halfDay"].as_boolean()
    return and_(build_granted_filter(RequestType.VACATION, day), is_half_day.is_not(True))
