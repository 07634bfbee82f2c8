from datetime import date

from pydantic import Field

from crewdesk.core.schemas import ApiModel, JsonDecimal


class PayrollSummary(ApiModel):
    employee_count: int
    regular_hours: JsonDecimal
    overtime_hours: JsonDecimal
    annual_leave_days: JsonDecimal
    sick_leave_days: JsonDecimal
    unpaid_leave_days: JsonDecimal
    missing_week_count: int = Field(description="Ended weeks with no timesheet or only a draft.")
    first_missing_week_start: date | None
    unapproved_week_count: int = Field(description="Submitted or returned weeks.")
    incomplete_from_date: date | None = Field(
        description="The first working date in a week that has not ended; null if there is none."
    )


class StatementTotals(ApiModel):
    worker_count: int
    regular_hours: JsonDecimal
    overtime_hours: JsonDecimal


class SiteStatementSummary(StatementTotals):
    site_code: str
    site_name: str | None = Field(description="Null for a code that is not in the site list.")
    client: str | None


class ClientStatementSummary(StatementTotals):
    """`workerCount` counts a worker with hours at several sites once."""

    sites: list[SiteStatementSummary] = Field(description="The sites with approved hours.")
