"""Merges the records of a file into the existing users, without changing the database."""

from dataclasses import dataclass, field, replace
from decimal import Decimal
from uuid import UUID, uuid4

from crewdesk.imports.records import ImportRecord
from crewdesk.imports.schemas import ImportAction
from crewdesk.users.models import MANAGER_ROLES, Role, UserStatus

COPIED_FIELDS = {"email", "full_name", "role", "employee_number", "yearly_entitlement"}


@dataclass(slots=True)
class UserValues:
    """The User columns that an import reads or writes. The defaults are a new user's."""

    id: UUID = field(default_factory=uuid4)
    email: str = ""
    full_name: str = ""
    role: Role = Role.EMPLOYEE
    employee_number: str = ""
    approver_id: UUID | None = None
    status: UserStatus = UserStatus.INVITED
    yearly_entitlement: Decimal = Decimal(0)
    requires_one_time_code: bool = False

    @property
    def is_active_admin(self) -> bool:
        return self.role == Role.ADMIN and self.status == UserStatus.ACTIVE


@dataclass(frozen=True, slots=True)
class PlannedRow:
    record: ImportRecord
    before: UserValues | None
    after: UserValues

    @property
    def action(self) -> ImportAction:
        if self.before is None:
            return ImportAction.CREATE
        return ImportAction.UNCHANGED if self.after == self.before else ImportAction.UPDATE

    @property
    def is_role_changed(self) -> bool:
        return self.before is not None and self.after.role != self.before.role

    @property
    def is_approver_changed(self) -> bool:
        return self.before is not None and self.after.approver_id != self.before.approver_id

    @property
    def is_demoted(self) -> bool:
        was_admin = self.before is not None and self.before.role == Role.ADMIN
        return self.is_demoted_to_employee or (was_admin and self.is_role_changed)

    @property
    def is_demoted_to_employee(self) -> bool:
        return self.is_role_changed and self.after.role == Role.EMPLOYEE


@dataclass(frozen=True)
class ImportPlan:
    rows: list[PlannedRow]
    # Every user of the contractor, as they will be after the import.
    users_by_id: dict[UUID, UserValues]
    users_by_email: dict[str, UserValues]

    @property
    def changed_rows(self) -> list[PlannedRow]:
        return [row for row in self.rows if row.action != ImportAction.UNCHANGED]

    def get_approver_name(self, user: UserValues) -> str | None:
        return self.users_by_id[user.approver_id].full_name if user.approver_id else None


def merge_record(record: ImportRecord, before: UserValues | None) -> PlannedRow:
    """A cell without a value leaves the current value, or a new user's default."""
    current = before or UserValues()
    after = replace(
        current, **record.model_dump(include=COPIED_FIELDS, exclude_none=True, by_alias=False)
    )
    if after.role in MANAGER_ROLES and current.role not in MANAGER_ROLES:
        after.requires_one_time_code = True
    return PlannedRow(record, before, after)


def build_plan(records: list[ImportRecord], existing_users: list[UserValues]) -> ImportPlan:
    users_by_number = {user.employee_number: user for user in existing_users}
    rows = [
        merge_record(record, users_by_number.get(record.employee_number or ""))
        for record in records
    ]
    users_by_id = {user.id: user for user in [*existing_users, *(row.after for row in rows)]}
    users_by_email = {user.email: user for user in users_by_id.values()}
    for row in rows:
        if row.record.approver_email in users_by_email:
            row.after.approver_id = users_by_email[row.record.approver_email].id
    return ImportPlan(rows, users_by_id, users_by_email)
