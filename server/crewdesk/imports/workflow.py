"""Previews and applies a user import."""

import asyncio

from sqlalchemy import or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from crewdesk.audit.models import AuditEvent
from crewdesk.audit.recorder import record_audit_entry
from crewdesk.core.errors import BusinessRuleError
from crewdesk.events.publisher import ResourceName, publish_change
from crewdesk.imports import service
from crewdesk.imports.columns import ImportColumn
from crewdesk.imports.errors import InvalidImportError
from crewdesk.imports.plan import ImportPlan, PlannedRow, build_plan
from crewdesk.imports.plan_validation import list_plan_errors
from crewdesk.imports.records import ParsedFile, parse_file
from crewdesk.imports.result import build_import_result
from crewdesk.imports.schemas import CellError, ImportAction, ImportResult
from crewdesk.users.access import lock_users
from crewdesk.users.administrators import build_active_admin_filter, lock_user_administration
from crewdesk.users.models import MANAGER_ROLES, User
from crewdesk.users.reassignment import check_items_have_decider, reassign_submitted_items
from crewdesk.users.replacement import replace_approver
from crewdesk.vacation.ledger import grant_entitlements

# Each flush lets the event loop serve other calls.
AUDIT_BATCH_SIZE = 250


async def import_users(
    session: AsyncSession, actor: User, content: bytes, *, is_dry_run: bool
) -> ImportResult:
    parsed_file = await asyncio.to_thread(parse_file, content)
    await lock_user_administration(session, actor)
    plan, errors = await plan_import(session, actor, parsed_file)
    result = await asyncio.to_thread(build_import_result, plan, parsed_file.header, errors)
    if is_dry_run:
        return result
    if errors:
        raise InvalidImportError(errors)
    if plan.changed_rows:
        await apply_plan(session, actor, plan)
        await record_import(session, actor, result)
    return result


async def plan_import(
    session: AsyncSession, actor: User, parsed_file: ParsedFile
) -> tuple[ImportPlan, list[CellError]]:
    contractor_id = actor.contractor_id
    emails = [record.email for record in parsed_file.records if record.email]
    numbers_by_email = await service.get_employee_numbers_by_email(session, contractor_id, emails)
    existing_users = await service.list_user_values(session, contractor_id)
    plan = await asyncio.to_thread(build_plan, parsed_file.records, existing_users)
    errors = await asyncio.to_thread(list_plan_errors, parsed_file, plan, numbers_by_email)
    return plan, errors or await list_decider_errors(session, actor, plan)


async def list_decider_errors(
    session: AsyncSession, actor: User, plan: ImportPlan
) -> list[CellError]:
    """Try, in a savepoint, the rows that can leave an administrator's items without a decider."""
    manager_rows = [
        row for row in plan.changed_rows if row.is_role_changed or row.after.role in MANAGER_ROLES
    ]
    causes = [(row, ImportColumn.ROLE) for row in manager_rows if row.is_demoted]
    causes += [
        (row, ImportColumn.APPROVER_EMAIL)
        for row in manager_rows
        if row.is_approver_changed and row.after.is_active_admin
    ]
    if not causes:
        return []
    try:
        async with session.begin_nested() as savepoint:
            await save_rows(session, actor, manager_rows)
            await savepoint.rollback()
    except BusinessRuleError as error:
        return [
            CellError(
                row=row.record.row_number, column=column, code=error.code, params=error.params
            )
            for row, column in causes
        ]
    return []


async def save_rows(session: AsyncSession, actor: User, rows: list[PlannedRow]) -> None:
    """Write the users of `rows`, with the effects that a single edit has on submitted items."""
    contractor_id = actor.contractor_id
    updated_ids = [row.after.id for row in rows if row.before]
    demoted_ids = [row.after.id for row in rows if row.is_demoted_to_employee]
    await lock_users(
        session,
        or_(
            User.id.in_(updated_ids),
            User.approver_id.in_(demoted_ids),
            build_active_admin_filter(contractor_id),
        ),
    )
    await service.upsert_users(session, contractor_id, [row.after for row in rows])

    if moved_ids := [row.after.id for row in rows if row.is_approver_changed]:
        await reassign_submitted_items(session, contractor_id, User.id.in_(moved_ids))
    for former_approver in await session.scalars(select(User).where(User.id.in_(demoted_ids))):
        await replace_approver(session, former_approver, None, actor=actor)
    await check_items_have_decider(session, contractor_id)


async def apply_plan(session: AsyncSession, actor: User, plan: ImportPlan) -> None:
    await save_rows(session, actor, plan.changed_rows)
    created_rows = [row for row in plan.rows if row.before is None]
    is_created = User.id.in_([row.after.id for row in created_rows])
    await grant_entitlements(session, is_created, actor.contractor.today.year)
    await service.insert_opening_balances(session, actor, created_rows)


async def record_import(session: AsyncSession, actor: User, result: ImportResult) -> None:
    updated_rows = [row for row in result.rows if row.action == ImportAction.UPDATE]
    for entry_count, row in enumerate(updated_rows, start=1):
        before = {change.field: change.before for change in row.changes}
        after = {change.field: change.after for change in row.changes}
        record_audit_entry(
            session, actor, AuditEvent.USER_UPDATED, row.full_name, before=before, after=after
        )
        if entry_count % AUDIT_BATCH_SIZE == 0:
            await session.flush()
    counts = {"createdCount": result.created_count, "updatedCount": result.updated_count}
    record_audit_entry(
        session, actor, AuditEvent.USERS_IMPORTED, actor.contractor.name, after=counts
    )
    publish_change(session, ResourceName.USER, None, contractor_id=actor.contractor_id)
    publish_change(session, ResourceName.INVITATION, None, contractor_id=actor.contractor_id)
