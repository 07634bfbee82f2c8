"""Fills in each person's weeks so that they agree with the person's granted requests.

These steps are the majority, so they call the workflows directly and build no HTTP responses.
"""

from collections.abc import Iterator
from functools import partial
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from crewdesk.core.calendar import DAYS_PER_WEEK
from crewdesk.core.models import JsonObject
from crewdesk.decisions.models import Action
from crewdesk.requests.models import RequestType
from crewdesk.timesheets.drafts import save_timesheet
from crewdesk.timesheets.models import Timesheet
from crewdesk.timesheets.schemas import TimesheetSaveBody
from crewdesk.timesheets.workflow import decide_timesheet, submit_timesheet
from crewdesk.users.models import User
from dev.seed.client import SeedClient
from dev.seed.data.people import PEOPLE
from dev.seed.data.request_builders import Content, list_vacation_days
from dev.seed.data.requests import REQUESTS
from dev.seed.data.timesheets import (
    CURRENT_WEEK_DRAFT_TIMES,
    ENTRY_OVERRIDES,
    MISSING_LAST_WEEK_USERNAMES,
    PENDING_SUBMISSION_TIMES,
)
from dev.seed.timeline import Step, Timeline

REGULAR_HOURS = 8


def build_timesheet_steps(client: SeedClient) -> Iterator[Step]:
    for person in PEOPLE.values():
        if person.first_site_code:
            for start_day in range(person.join_day, 0, DAYS_PER_WEEK):
                yield from build_week_steps(client, person.username, start_day)
    for owner, save_time in CURRENT_WEEK_DRAFT_TIMES.items():
        yield Step(save_time, partial(save_week, client, owner, start_day=0))


def build_week_steps(client: SeedClient, owner: str, start_day: int) -> list[Step]:
    is_last_week = start_day == -DAYS_PER_WEEK
    if is_last_week and owner in MISSING_LAST_WEEK_USERNAMES:
        return []
    submission = partial(submit_week, client, owner, start_day)
    if is_last_week and owner in PENDING_SUBMISSION_TIMES:
        return [Step(PENDING_SUBMISSION_TIMES[owner], submission)]
    end_day = start_day + DAYS_PER_WEEK - 1
    approval_time = (end_day, "07:55") if is_last_week else (end_day + 1, "09:20")
    return [
        Step((end_day, "07:30"), submission),
        Step(approval_time, partial(approve_week, client, owner, start_day)),
    ]


def list_granted_requests(owner: str, request_type: RequestType) -> list[Content]:
    return [
        sample.content
        for sample in REQUESTS
        if sample.owner == owner and sample.content.type == request_type and sample.is_granted
    ]


def get_site_code(owner: str, day: int) -> str:
    site_codes: dict[int, str] = {
        mobilization.days["effectiveDate"]: mobilization.fields["siteCode"]
        for mobilization in list_granted_requests(owner, RequestType.MOBILIZATION)
    }
    return site_codes[max(start_day for start_day in site_codes if start_day <= day)]


def build_entry(timeline: Timeline, owner: str, day: int) -> JsonObject:
    entry: JsonObject = {"date": timeline.format_day(day)}
    vacations = list_granted_requests(owner, RequestType.VACATION)
    is_on_leave = any(day in list_vacation_days(vacation) for vacation in vacations)
    is_future = timeline.get_date(day) > timeline.today
    if timeline.is_working_day(day) and not is_on_leave and not is_future:
        entry["regularHours"] = REGULAR_HOURS
        entry["siteCode"] = get_site_code(owner, day)
    for overtime in list_granted_requests(owner, RequestType.OVERTIME):
        if overtime.days["date"] == day:
            entry["overtimeReferenceHours"] = overtime.fields["hours"]
            entry["siteCode"] = overtime.fields["siteCode"]
    return entry | ENTRY_OVERRIDES.get((owner, day), {})


async def load_user(session: AsyncSession, client: SeedClient, username: str) -> User:
    user_id = UUID(client.user_ids[username])
    return await session.get_one(User, user_id, options=[joinedload(User.contractor)])


def build_week_body(timeline: Timeline, owner: str, start_day: int) -> TimesheetSaveBody:
    days = range(start_day, start_day + DAYS_PER_WEEK)
    entries = [build_entry(timeline, owner, day) for day in days]
    return TimesheetSaveBody.model_validate(
        {"weekStart": timeline.format_day(start_day), "entries": entries}
    )


async def save_week(client: SeedClient, owner: str, start_day: int) -> None:
    body = build_week_body(client.timeline, owner, start_day)
    async with client.resources.session_factory.begin() as session:
        await save_timesheet(session, await load_user(session, client, owner), body)


async def submit_week(client: SeedClient, owner: str, start_day: int) -> None:
    body = build_week_body(client.timeline, owner, start_day)
    async with client.resources.session_factory.begin() as session:
        actor = await load_user(session, client, owner)
        timesheet = await save_timesheet(session, actor, body)
        await submit_timesheet(session, timesheet, actor=actor, version=timesheet.version)


async def approve_week(client: SeedClient, owner: str, start_day: int) -> None:
    statement = (
        select(Timesheet)
        .options(joinedload(Timesheet.owner))
        .where(
            Timesheet.user_id == UUID(client.user_ids[owner]),
            Timesheet.week_start == client.timeline.get_date(start_day),
        )
    )
    async with client.resources.session_factory.begin() as session:
        actor = await load_user(session, client, PEOPLE[owner].approver)
        timesheet = (await session.scalars(statement)).one()
        await decide_timesheet(
            session, timesheet, Action.APPROVE, actor=actor, version=timesheet.version
        )
