from datetime import date
from uuid import UUID

from crewdesk.core.schemas import ApiModel, JsonDecimal
from crewdesk.requests.models import LeaveType, RequestStatus
from crewdesk.timesheets.schemas import WeekSummary
from crewdesk.users.fields import UserReference


class Absence(ApiModel):
    request_id: UUID
    owner: UserReference
    status: RequestStatus
    leave_type: LeaveType
    start_date: date
    end_date: date
    half_day: bool
    days: JsonDecimal


class MissingTimesheet(WeekSummary):
    owner: UserReference
