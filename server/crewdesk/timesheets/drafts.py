"""Saves the entries of a week that its owner can still change."""

from decimal import Decimal

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from crewdesk.contractors.locking import lock_calendar_for_share
from crewdesk.core.calendar import get_week_end, list_dates
from crewdesk.core.error_codes import ErrorCode
from crewdesk.core.errors import ConflictError
from crewdesk.core.models import JsonObject
from crewdesk.decisions.models import Action
from crewdesk.decisions.service import select_active_approver_id
from crewdesk.timesheets import service
from crewdesk.timesheets.actions import begin_action, publish_timesheet_change
from crewdesk.timesheets.models import Timesheet
from crewdesk.timesheets.rules import validate_entries, validate_week_start
from crewdesk.timesheets.schemas import TimesheetEntry, TimesheetSaveBody
from crewdesk.users.models import User


async def save_timesheet(session: AsyncSession, actor: User, body: TimesheetSaveBody) -> Timesheet:
    validate_entries(body.week_start, body.entries)
    if body.version is None:
        timesheet = await create_timesheet(session, actor, body)
    else:
        timesheet = await update_timesheet(session, actor, body, body.version)
    publish_timesheet_change(session, timesheet)
    return timesheet


async def create_timesheet(
    session: AsyncSession, actor: User, body: TimesheetSaveBody
) -> Timesheet:
    # week_start_day cannot change until this timesheet is committed and locks it.
    await lock_calendar_for_share(session, actor.contractor)
    validate_week_start(actor.contractor, body.week_start)
    created_id = await session.scalar(
        insert(Timesheet)
        .values(
            contractor_id=actor.contractor_id,
            user_id=actor.id,
            approver_id=select_active_approver_id(actor.approver_id),
            week_start=body.week_start,
            entries=build_stored_entries(body),
            total_hours=sum_regular_hours(body),
        )
        .on_conflict_do_nothing(index_elements=[Timesheet.user_id, Timesheet.week_start])
        .returning(Timesheet.id)
    )
    if created_id is None:
        raise ConflictError(
            ErrorCode.VERSION_CONFLICT,
            f"version is null, but weekStart={body.week_start} already has a timesheet",
        )
    return await service.get_visible_timesheet(session, actor, created_id)


async def update_timesheet(
    session: AsyncSession, actor: User, body: TimesheetSaveBody, version: int
) -> Timesheet:
    timesheet = await service.find_timesheet(session, actor, body.week_start)
    if timesheet is None:
        raise ConflictError(
            ErrorCode.VERSION_CONFLICT,
            f"version={version}, but weekStart={body.week_start} has no timesheet",
        )
    await begin_action(session, timesheet, Action.EDIT, actor, version)
    timesheet.entries = build_stored_entries(body)
    timesheet.total_hours = sum_regular_hours(body)
    return timesheet


def build_stored_entries(body: TimesheetSaveBody) -> list[JsonObject]:
    """Return one entry for each date of the week, in date order."""
    entries_by_date = {entry.date: entry for entry in body.entries}
    return [
        entries_by_date.get(day, TimesheetEntry(date=day)).model_dump(mode="json")
        for day in list_dates(body.week_start, get_week_end(body.week_start))
    ]


def sum_regular_hours(body: TimesheetSaveBody) -> Decimal:
    # normalize() drops trailing zeros: the scale of "0e-99999" exceeds what PostgreSQL accepts.
    return sum((entry.regular_hours.normalize() for entry in body.entries), Decimal(0))
