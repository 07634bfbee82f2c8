"""SQL expressions for the requests and timesheets that wait for a decision."""

from sqlalchemy import select, union_all

from crewdesk.core.database import inline_constant
from crewdesk.requests.models import RequestStatus, ServiceRequest
from crewdesk.timesheets.models import Timesheet, TimesheetStatus

IS_SUBMITTED_REQUEST = ServiceRequest.status == inline_constant(RequestStatus.SUBMITTED)
IS_SUBMITTED_TIMESHEET = Timesheet.status == inline_constant(TimesheetStatus.SUBMITTED)
SUBMITTED_ITEMS = union_all(
    select(ServiceRequest.user_id, ServiceRequest.approver_id).where(IS_SUBMITTED_REQUEST),
    select(Timesheet.user_id, Timesheet.approver_id).where(IS_SUBMITTED_TIMESHEET),
).subquery()
