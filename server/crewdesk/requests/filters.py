"""SQL conditions on requests that several domains share."""

from collections.abc import Collection
from datetime import date

from sqlalchemy import ColumnElement, and_

from crewdesk.requests.models import RequestStatus, RequestType, ServiceRequest

PAYLOAD_SITE_CODE: ColumnElement[str] = ServiceRequest.payload["siteCode"].as_string()


def build_period_filter(
    request_type: RequestType,
    statuses: Collection[RequestStatus],
    start_date: date,
    end_date: date,
) -> ColumnElement[bool]:
    """Match the uncancelled requests of a type and status that overlap start_date..end_date."""
    return and_(
        ServiceRequest.type == request_type,
        ServiceRequest.status.in_(statuses),
        ServiceRequest.cancelled_at.is_(None),
        ServiceRequest.start_date <= end_date,
        ServiceRequest.end_date >= start_date,
    )
