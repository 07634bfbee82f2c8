"""The rules that a timesheet must pass on save and on submit."""

from collections.abc import Sequence
from datetime import date

from sqlalchemy.ext.asyncio import AsyncSession

from crewdesk.contractors.models import Contractor
from crewdesk.core.calendar import get_week_end, get_weekday_index
from crewdesk.core.error_codes import ErrorCode
from crewdesk.core.errors import BusinessRuleError, FieldError, FieldValidationError
from crewdesk.core.validation import build_required_error
from crewdesk.sites.site_codes import resolve_site_codes
from crewdesk.timesheets.models import Timesheet
from crewdesk.timesheets.schemas import MAX_DAILY_HOURS, TimesheetEntry


def validate_week_start(contractor: Contractor, week_start: date) -> None:
    if get_weekday_index(week_start) != contractor.week_start_day:
        raise BusinessRuleError(
            ErrorCode.INVALID_WEEK_START,
            f"weekStart={week_start} is not on week_start_day={contractor.week_start_day}",
            field="weekStart",
            params={"weekStartDay": contractor.week_start_day},
        )


def validate_entries(week_start: date, entries: Sequence[TimesheetEntry]) -> None:
    field_errors = {}
    seen_dates = set()
    for index, entry in enumerate(entries):
        if not week_start <= entry.date <= get_week_end(week_start):
            field_errors[f"entries.{index}.date"] = FieldError(code=ErrorCode.DATE_OUTSIDE_WEEK)
        elif entry.date in seen_dates:
            field_errors[f"entries.{index}.date"] = FieldError(code=ErrorCode.DUPLICATE_DATE)
        seen_dates.add(entry.date)

        if entry.worked_hours > MAX_DAILY_HOURS:
            field_errors[f"entries.{index}.overtimeReferenceHours"] = FieldError(
                code=ErrorCode.DAILY_HOURS_EXCEEDED, params={"max": MAX_DAILY_HOURS}
            )
    if field_errors:
        raise FieldValidationError(field_errors)


async def apply_submission_rules(session: AsyncSession, timesheet: Timesheet) -> None:
    check_last_day_reached(timesheet)
    await apply_site_rules(session, timesheet)


def check_last_day_reached(timesheet: Timesheet) -> None:
    today = timesheet.owner.contractor.today
    week_end = get_week_end(timesheet.week_start)
    if today < week_end:
        raise BusinessRuleError(
            ErrorCode.WEEK_NOT_ENDED,
            f"today={today} is before week_end={week_end}",
            field="weekStart",
            params={"submittableFrom": week_end},
        )


async def apply_site_rules(session: AsyncSession, timesheet: Timesheet) -> None:
    """Require a known site on each date with hours, and store it as the site list spells it."""
    entries = [TimesheetEntry.model_validate(entry) for entry in timesheet.entries]
    worked_entries_by_field = {
        f"entries.{index}.siteCode": entry
        for index, entry in enumerate(entries)
        if entry.worked_hours > 0
    }
    codes_by_field = {field: entry.site_code for field, entry in worked_entries_by_field.items()}
    if not all(codes_by_field.values()):
        raise build_required_error(codes_by_field)

    resolved_codes = await resolve_site_codes(session, timesheet.contractor_id, codes_by_field)
    for field, entry in worked_entries_by_field.items():
        entry.site_code = resolved_codes[field]
    timesheet.entries = [entry.model_dump(mode="json") for entry in entries]
