"""Checks a plan against the rules of a single invite or edit."""

from collections import Counter
from collections.abc import Iterator, Mapping

from crewdesk.core.error_codes import ErrorCode
from crewdesk.imports.columns import ImportColumn
from crewdesk.imports.errors import deduplicate_errors
from crewdesk.imports.plan import ImportPlan, UserValues
from crewdesk.imports.records import ParsedFile
from crewdesk.imports.schemas import CellError
from crewdesk.imports.table import Header
from crewdesk.users.models import MANAGER_ROLES, UserStatus


def list_plan_errors(
    parsed_file: ParsedFile, plan: ImportPlan, numbers_by_email: Mapping[str, str | None]
) -> list[CellError]:
    return deduplicate_errors(
        [
            *parsed_file.errors,
            *find_entitlement_errors(plan, parsed_file.header),
            *find_email_errors(plan, numbers_by_email),
            *find_approver_errors(plan, parsed_file.errors),
            *find_last_administrator_errors(plan),
        ]
    )


def find_entitlement_errors(plan: ImportPlan, header: Header) -> Iterator[CellError]:
    """A new user needs an entitlement, as in a single invite."""
    column = ImportColumn.YEARLY_ENTITLEMENT
    for row in plan.rows:
        if row.before or row.record.yearly_entitlement is not None:
            continue
        if column not in header.indexes_by_column:
            yield CellError(row=header.row_number, column=column, code=ErrorCode.MISSING_COLUMN)
            return
        yield CellError(row=row.record.row_number, column=column, code=ErrorCode.REQUIRED)


def find_email_errors(
    plan: ImportPlan, numbers_by_email: Mapping[str, str | None]
) -> Iterator[CellError]:
    for row in plan.rows:
        email, employee_number = row.after.email, row.record.employee_number
        if email not in numbers_by_email or employee_number in (None, numbers_by_email[email]):
            continue
        yield CellError(
            row=row.record.row_number,
            column=ImportColumn.EMAIL,
            code=ErrorCode.DUPLICATE_EMAIL,
            # The existing number reveals the usual cause: a spreadsheet dropped leading zeros.
            params={"value": email, "employeeNumber": numbers_by_email[email]},
        )


def get_approver_error_code(user: UserValues, approver: UserValues | None) -> ErrorCode | None:
    if approver is None:
        return ErrorCode.UNKNOWN_APPROVER
    if approver.id == user.id:
        return ErrorCode.APPROVER_IS_SELF
    if approver.role not in MANAGER_ROLES or approver.status == UserStatus.DISABLED:
        return ErrorCode.INVALID_APPROVER
    return None


def find_approver_errors(plan: ImportPlan, cell_errors: list[CellError]) -> Iterator[CellError]:
    # A misspelled role is reported on the approver's row only, not on each assigned user's.
    role_error_rows = {error.row for error in cell_errors if error.column == ImportColumn.ROLE}
    skipped_emails = {
        row.after.email for row in plan.rows if row.record.row_number in role_error_rows
    }
    for row in plan.rows:
        approver_email = row.record.approver_email
        if approver_email is None or approver_email in skipped_emails:
            continue
        if code := get_approver_error_code(row.after, plan.users_by_email.get(approver_email)):
            yield CellError(
                row=row.record.row_number,
                column=ImportColumn.APPROVER_EMAIL,
                code=code,
                params={"value": approver_email},
            )


def find_last_administrator_errors(plan: ImportPlan) -> Iterator[CellError]:
    if any(user.is_active_admin for user in plan.users_by_id.values()):
        return
    for row in plan.rows:
        if row.before and row.before.is_active_admin:
            yield CellError(
                row=row.record.row_number,
                column=ImportColumn.ROLE,
                code=ErrorCode.LAST_ADMINISTRATOR,
            )


def list_plan_warnings(plan: ImportPlan) -> list[CellError]:
    """Report each demoted approver whose assigned users will fall back to the administrators."""
    assigned_user_counts = Counter(
        user.approver_id for user in plan.users_by_id.values() if user.status != UserStatus.DISABLED
    )
    return [
        CellError(
            row=row.record.row_number,
            column=ImportColumn.ROLE,
            code=ErrorCode.APPROVER_HAS_ASSIGNED_USERS,
            params={"fullName": row.after.full_name, "count": assigned_user_counts[row.after.id]},
        )
        for row in plan.rows
        if row.is_demoted_to_employee and assigned_user_counts[row.after.id]
    ]
