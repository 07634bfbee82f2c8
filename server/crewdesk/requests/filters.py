"""SQL conditions on requests that several domains share."""

from collections.abc import Collection
from datetime import date

from sqlalchemy import ColumnElement, SQLColumnExpression, and_, literal_column

from crewdesk.core.database import inline_constant
from crewdesk.requests.models import GRANTED_STATUSES, RequestStatus, RequestType, ServiceRequest

# The key is SQL text and not a parameter, so that the expression matches ix_requests_site_code.
PAYLOAD_SITE_CODE: ColumnElement[str] = ServiceRequest.payload[literal_column("'siteCode'")].astext


def build_period_filter(
    request_type: RequestType,
    statuses: Collection[RequestStatus],
    start_date: date | SQLColumnExpression[date],
    end_date: date | SQLColumnExpression[date],
) -> ColumnElement[bool]:
    """Match the uncancelled requests of a type and status that overlap start_date..end_date."""
    return and_(
        ServiceRequest.type == inline_constant(request_type),
        ServiceRequest.status.in_([inline_constant(status) for status in statuses]),
        ServiceRequest.cancelled_at.is_(None),
        ServiceRequest.start_date <= end_date,
        ServiceRequest.end_date >= start_date,
    )


def build_full_day_leave_filter(
    start_date: SQLColumnExpression[date], end_date: SQLColumnExpression[date]
) -> ColumnElement[bool]:
    is_granted = build_period_filter(RequestType.VACATION, GRANTED_STATUSES, start_date, end_date)
    return and_(is_granted, ServiceRequest.payload["halfDay"].as_boolean().is_not(True))
