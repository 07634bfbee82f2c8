from datetime import date
from uuid import UUID

from pydantic import Field

from crewdesk.approvals.schemas import ApprovalCounts
from crewdesk.core.schemas import ApiModel
from crewdesk.decisions.schemas import HistoryEntry
from crewdesk.requests.models import RequestStatus
from crewdesk.requests.schemas import RequestSummary
from crewdesk.team.schemas import Absence
from crewdesk.timesheets.schemas import WeekSummary
from crewdesk.users.schemas import UserCounts
from crewdesk.vacation.schemas import VacationBalance


class BadgeCounts(ApiModel):
    unread_notification_count: int
    inbox_count: int | None = Field(description="Null for an employee.")
    processing_count: int | None = Field(description="Null unless the caller is an administrator.")


class RequestChange(HistoryEntry):
    request: RequestSummary


class ReturnedRequests(ApiModel):
    """The requests that were returned in the last 30 days and are not yet resubmitted."""

    count: int
    newest_id: UUID | None


class PersonalDashboard(BadgeCounts):
    status_counts: dict[RequestStatus, int] = Field(description="Has a key for every status.")
    balance: VacationBalance
    current_week: WeekSummary
    latest_changes: list[RequestChange] = Field(description="Newest first.")
    returned_requests: ReturnedRequests
    returned_timesheets: list[WeekSummary] = Field(description="Newest week first.")
    unsubmitted_last_week: WeekSummary | None = Field(
        description="Last week, if it is a draft, or is due and not started."
    )


class ApproverDashboard(BadgeCounts):
    approval_counts: ApprovalCounts
    absent_today_count: int
    absences_today: list[Absence] = Field(description="The five that started last.")
    last_week_start: date
    missing_timesheet_count: int = Field(description="For the week of lastWeekStart.")


class AdminDashboard(BadgeCounts):
    approval_counts: ApprovalCounts
    headcount: UserCounts
    expiring_document_count: int
