"""Random workflow steps, checked against the ledger and against an independent model."""

import asyncio
from dataclasses import dataclass
from datetime import date, timedelta
from math import ceil

from hypothesis import HealthCheck, seed, settings
from hypothesis import strategies as st
from hypothesis.stateful import (
    RuleBasedStateMachine,
    invariant,
    precondition,
    rule,
    run_state_machine_as_test,
)

from crewdesk.users.models import Role
from tests.contractors.api import update_settings
from tests.holidays.api import create_holiday, delete_holiday
from tests.requests.api import create_draft, get_request, post_action, update_request
from tests.vacation.api import get_balance

RANDOM_SEED = 1
MACHINE_SETTINGS = settings(
    max_examples=8,
    stateful_step_count=25,
    deadline=None,
    database=None,
    suppress_health_check=[HealthCheck.too_slow],
)
ENTITLEMENT_DAYS = 8
# Status -> action -> (role of the actor, next status)
TRANSITIONS = {
    "draft": {"submit": (Role.EMPLOYEE, "submitted")},
    "submitted": {
        "approve": (Role.APPROVER, "approved"),
        "return": (Role.APPROVER, "returned"),
        "reject": (Role.APPROVER, "rejected"),
        "withdraw": (Role.EMPLOYEE, "withdrawn"),
    },
    "returned": {"resubmit": (Role.EMPLOYEE, "submitted")},
    "approved": {"process": (Role.ADMIN, "processed"), "cancel": (Role.ADMIN, "cancelled")},
    "processed": {"cancel": (Role.ADMIN, "cancelled")},
}
RESERVING_STATUSES = ("submitted", "approved", "processed")
EDITABLE_STATUSES = ("draft", "returned")


@dataclass(frozen=True)
class Leave:
    start_date: date
    calendar_days: float
    leave_type: str

    def list_dates(self):
        return [self.start_date + timedelta(index) for index in range(ceil(self.calendar_days))]

    def build_payload(self):
        return {
            "leaveType": self.leave_type,
            "startDate": str(self.start_date),
            "endDate": str(self.list_dates()[-1]),
            "halfDay": self.calendar_days == 0.5,
        }


@dataclass
class Vacation:
    draft_response: object
    leave: Leave
    status: str = "draft"


dates = st.dates(date(2027, 2, 7), date(2027, 2, 27))
leaves = st.builds(
    Leave,
    dates,
    st.sampled_from([3, 0.5, 1, 5, 10]),
    st.sampled_from(["annual", "annual", "unpaid"]),
)


class VacationMachine(RuleBasedStateMachine):
    """Runs in a worker thread, and sends its calls to the event loop of the application."""

    def __init__(self, loop, create_team):
        super().__init__()
        self.loop = loop
        self.owner, self.clients = self.run_call(create_team())
        self.owner_client, self.admin_client = self.clients[Role.EMPLOYEE], self.clients[Role.ADMIN]
        self.vacations = []
        self.holiday_responses = {}
        self.weekend_days = [5, 6]
        self.granted_days = ENTITLEMENT_DAYS

    def run_call(self, call):
        return asyncio.run_coroutine_threadsafe(call, self.loop).result()

    def list_vacations(self, statuses):
        return [vacation for vacation in self.vacations if vacation.status in statuses]

    def count_working_days(self, leave):
        return min(leave.calendar_days, 1) * sum(
            day.isoweekday() % 7 not in self.weekend_days and day not in self.holiday_responses
            for day in leave.list_dates()
        )

    def compute_available_days(self):
        return self.granted_days - sum(
            self.count_working_days(vacation.leave)
            for vacation in self.list_vacations(RESERVING_STATUSES)
            if vacation.leave.leave_type == "annual"
        )

    def predict_submit_error(self, leave):
        days = self.count_working_days(leave)
        if days == 0:
            return "no_working_days"
        for vacation in self.list_vacations(RESERVING_STATUSES):
            if set(vacation.leave.list_dates()) & set(leave.list_dates()):
                return "vacation_overlap"
        if leave.leave_type == "annual" and days > self.compute_available_days():
            return "insufficient_balance"
        return None

    def apply_action(self, vacation, action):
        role, next_status = TRANSITIONS[vacation.status][action]
        is_submission = next_status == "submitted"
        expected_code = self.predict_submit_error(vacation.leave) if is_submission else None
        current = self.run_call(get_request(self.owner_client, vacation.draft_response))
        response = self.run_call(post_action(self.clients[role], current, action, comment="Noted"))
        assert response.json().get("code") == expected_code
        if response.is_success:
            vacation.status = next_status

    @rule(leave=leaves, is_approved=st.booleans())
    def submit_vacation(self, leave, is_approved):
        draft = self.run_call(create_draft(self.owner_client, "vacation", leave.build_payload()))
        vacation = Vacation(draft, leave)
        self.vacations.append(vacation)
        self.apply_action(vacation, "submit")
        if is_approved and vacation.status == "submitted":
            self.apply_action(vacation, "approve")

    @precondition(lambda self: self.list_vacations(RESERVING_STATUSES))
    @rule(data=st.data())
    def advance_vacation(self, data):
        vacation = data.draw(st.sampled_from(self.list_vacations(RESERVING_STATUSES)))
        self.apply_action(vacation, data.draw(st.sampled_from(list(TRANSITIONS[vacation.status]))))

    @precondition(lambda self: self.list_vacations(EDITABLE_STATUSES))
    @rule(data=st.data(), leave=leaves)
    def edit_and_submit_vacation(self, data, leave):
        vacation = data.draw(st.sampled_from(self.list_vacations(EDITABLE_STATUSES)))
        current = self.run_call(get_request(self.owner_client, vacation.draft_response))
        response = self.run_call(update_request(self.owner_client, current, leave.build_payload()))
        response.raise_for_status()
        vacation.leave = leave
        [action] = TRANSITIONS[vacation.status]
        self.apply_action(vacation, action)

    @rule(days=st.sampled_from([-3, -0.5, 0.5, 2]))
    def adjust_balance(self, days):
        body = {"userId": str(self.owner.id), "days": days, "reason": "Correction"}
        self.run_call(self.admin_client.post("/vacation/adjustments", json=body)).raise_for_status()
        self.granted_days += days

    @rule(day=dates)
    def toggle_holiday(self, day):
        if response := self.holiday_responses.pop(day, None):
            self.run_call(delete_holiday(self.admin_client, response)).raise_for_status()
        else:
            response = self.run_call(create_holiday(self.admin_client, str(day)))
            self.holiday_responses[day] = response.raise_for_status()

    @rule(weekend_days=st.sampled_from([[5], [5, 6], [0, 6], [4, 5, 6]]))
    def change_weekend(self, weekend_days):
        version = self.run_call(self.admin_client.get("/contractor")).json()["version"]
        call = update_settings(self.admin_client, weekendDays=weekend_days, version=version)
        self.run_call(call).raise_for_status()
        self.weekend_days = weekend_days

    def fetch_items(self, path, **params):
        page = self.run_call(self.owner_client.get(path, params=params | {"limit": 100})).json()
        assert page["nextCursor"] is None
        return page["items"]

    @invariant()
    def check_balance(self):
        ledger_days = sum(entry["days"] for entry in self.fetch_items("/vacation/ledger"))
        pending_days = sum(
            item["payload"]["days"]
            for item in self.fetch_items("/requests", status="submitted")
            if item["payload"]["leaveType"] == "annual"
        )
        balance = self.run_call(get_balance(self.owner_client))
        assert balance["pending"] == pending_days
        assert balance["available"] == ledger_days - pending_days == self.compute_available_days()


async def test_balance_equals_ledger_minus_pending_days(factory, create_client):
    async def create_team():
        contractor = await factory.create_contractor()
        admin = await factory.create_user(contractor, role=Role.ADMIN)
        approver = await factory.create_user(contractor, role=Role.APPROVER)
        owner = await factory.create_user(
            contractor, approver_id=approver.id, yearly_entitlement=ENTITLEMENT_DAYS
        )
        return owner, {user.role: await create_client(user) for user in (admin, approver, owner)}

    loop = asyncio.get_running_loop()

    @seed(RANDOM_SEED)
    def create_machine():
        return VacationMachine(loop, create_team)

    await asyncio.to_thread(run_state_machine_as_test, create_machine, settings=MACHINE_SETTINGS)
