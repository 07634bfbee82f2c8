"""Fills in each person's weeks so that they agree with the person's granted requests."""

from collections.abc import Iterator
from functools import partial

from crewdesk.core.calendar import DAYS_PER_WEEK
from crewdesk.core.models import JsonObject
from crewdesk.requests.models import RequestType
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
    # The response to the submission, which the approval reads.
    record: JsonObject = {}
    submission = partial(submit_week, client, owner, start_day, record)
    if is_last_week and owner in PENDING_SUBMISSION_TIMES:
        return [Step(PENDING_SUBMISSION_TIMES[owner], submission)]
    end_day = start_day + DAYS_PER_WEEK - 1
    approval_time = (end_day, "07:55") if is_last_week else (end_day + 1, "09:20")
    return [
        Step((end_day, "07:30"), submission),
        Step(approval_time, partial(approve_week, client, PEOPLE[owner].approver, record)),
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


async def save_week(client: SeedClient, owner: str, start_day: int) -> JsonObject:
    days = range(start_day, start_day + DAYS_PER_WEEK)
    body = {
        "weekStart": client.timeline.format_day(start_day),
        "entries": [build_entry(client.timeline, owner, day) for day in days],
    }
    return await client.call_api(owner, "PUT", "/timesheets", json=body)


async def submit_week(client: SeedClient, owner: str, start_day: int, record: JsonObject) -> None:
    draft = await save_week(client, owner, start_day)
    path = f"/timesheets/{draft['id']}/submit"
    record.update(await client.post_json(owner, path, {"version": draft["version"]}))


async def approve_week(client: SeedClient, approver: str, record: JsonObject) -> None:
    path = f"/timesheets/{record['id']}/approve"
    await client.post_json(approver, path, {"version": record["version"]})
