"""The row type of the sample requests, and builders for their content and history."""

from typing import NamedTuple

from crewdesk.core.models import JsonObject
from crewdesk.decisions.models import Action
from crewdesk.requests.models import LeaveType, RequestType
from dev.seed.timeline import RelativeTime


class Content(NamedTuple):
    type: RequestType
    # The payload's date fields, as timeline days.
    days: dict[str, int]
    fields: JsonObject
    dependent_names: tuple[str, ...] = ()


class Event(NamedTuple):
    """The first event of a request creates its draft; Action.EDIT does nothing else."""

    action: Action
    time: RelativeTime
    comment: str | None = None


class SampleRequest(NamedTuple):
    owner: str
    content: Content
    history: list[Event]
    attachment_name: str | None = None

    @property
    def is_granted(self) -> bool:
        return self.history[-1].action in (Action.APPROVE, Action.PROCESS)


def build_vacation(
    start_day: int, end_day: int, reason: str, leave_type: LeaveType = LeaveType.ANNUAL
) -> Content:
    days = {"startDate": start_day, "endDate": end_day}
    return Content(RequestType.VACATION, days, {"leaveType": leave_type, "reason": reason})


def list_vacation_days(vacation: Content) -> range:
    return range(vacation.days["startDate"], vacation.days["endDate"] + 1)


def build_overtime(day: int, hours: float, site_code: str, reason: str) -> Content:
    fields = {"hours": hours, "siteCode": site_code, "reason": reason}
    return Content(RequestType.OVERTIME, {"date": day}, fields)


def build_travel(
    day: int, origin: str, destination: str, purpose: str, advance_amount: int
) -> Content:
    fields = {
        "origin": origin,
        "destination": destination,
        "purpose": purpose,
        "advanceAmount": advance_amount,
    }
    return Content(RequestType.TRAVEL, {"departDate": day, "returnDate": day + 2}, fields)


def build_mobilization(day: int, site_code: str, reason: str) -> Content:
    fields = {"siteCode": site_code, "reason": reason}
    return Content(RequestType.MOBILIZATION, {"effectiveDate": day}, fields)


def build_demobilization(day: int, site_code: str, reason: str) -> Content:
    return build_mobilization(day, site_code, reason)._replace(type=RequestType.DEMOBILIZATION)


def build_insurance(action: str, note: str, *dependent_names: str) -> Content:
    return Content(RequestType.INSURANCE, {}, {"action": action, "note": note}, dependent_names)


def build_submission(time: RelativeTime) -> list[Event]:
    return [Event(Action.SUBMIT, time)]


def build_decision(
    day: int, action: Action = Action.APPROVE, comment: str | None = None
) -> list[Event]:
    return [*build_submission((day, "08:25")), Event(action, (day, "11:10"), comment)]


def build_processing(day: int) -> list[Event]:
    return [*build_decision(day), Event(Action.PROCESS, (day, "14:35"))]
