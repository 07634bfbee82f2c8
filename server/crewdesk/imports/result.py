"""Describes a plan for the preview and the audit log."""

from collections import Counter

from pydantic.alias_generators import to_camel

from crewdesk.imports.plan import ImportPlan, PlannedRow
from crewdesk.imports.plan_validation import list_plan_warnings
from crewdesk.imports.records import list_ignored_titles
from crewdesk.imports.schemas import CellError, ImportAction, ImportChange, ImportResult, ImportRow
from crewdesk.imports.table import Header

COMPARED_FIELDS = ("email", "full_name", "role", "yearly_entitlement", "requires_one_time_code")


def list_changes(plan: ImportPlan, row: PlannedRow) -> list[ImportChange]:
    before, after = row.before, row.after
    if before is None:
        return []
    changes = [
        ImportChange(field=to_camel(name), before=getattr(before, name), after=getattr(after, name))
        for name in COMPARED_FIELDS
        if getattr(before, name) != getattr(after, name)
    ]
    if before.approver_id != after.approver_id:
        changes.append(
            ImportChange(
                field="approver",
                before=plan.get_approver_name(before),
                after=plan.get_approver_name(after),
            )
        )
    return changes


def build_import_row(plan: ImportPlan, row: PlannedRow) -> ImportRow:
    return ImportRow(
        row=row.record.row_number,
        action=row.action,
        email=row.after.email,
        full_name=row.after.full_name,
        role=row.after.role,
        employee_number=row.after.employee_number,
        approver_name=plan.get_approver_name(row.after),
        yearly_entitlement=row.after.yearly_entitlement,
        opening_balance=None if row.before else row.record.opening_balance,
        changes=list_changes(plan, row),
    )


def build_import_result(plan: ImportPlan, header: Header, errors: list[CellError]) -> ImportResult:
    error_row_numbers = {error.row for error in errors}
    # An error in the header invalidates every row.
    has_valid_header = header.row_number not in error_row_numbers
    rows = [
        build_import_row(plan, row)
        for row in plan.rows
        if has_valid_header and row.record.row_number not in error_row_numbers
    ]
    action_counts = Counter(row.action for row in rows)
    return ImportResult(
        created_count=action_counts[ImportAction.CREATE],
        updated_count=action_counts[ImportAction.UPDATE],
        unchanged_count=action_counts[ImportAction.UNCHANGED],
        rows=rows,
        errors=errors,
        warnings=list_plan_warnings(plan),
        ignored_columns=list_ignored_titles(header),
    )
