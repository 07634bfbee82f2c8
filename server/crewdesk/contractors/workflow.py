from sqlalchemy.ext.asyncio import AsyncSession

from crewdesk.audit.models import AuditEvent
from crewdesk.audit.recorder import record_audit_entry
from crewdesk.contractors.locking import lock_calendar_for_update
from crewdesk.contractors.models import Contractor
from crewdesk.contractors.schemas import ContractorSettings, ContractorUpdateBody
from crewdesk.contractors.service import is_week_start_locked
from crewdesk.core.error_codes import ErrorCode
from crewdesk.core.errors import BusinessRuleError
from crewdesk.core.models import JsonObject
from crewdesk.events.publisher import ResourceName, publish_change
from crewdesk.users.models import User
from crewdesk.vacation.recount import lock_work_calendar, recount_vacations


async def update_settings(session: AsyncSession, actor: User, body: ContractorUpdateBody) -> None:
    contractor = actor.contractor
    is_weekend_changed = body.weekend_days != contractor.weekend_days
    if is_weekend_changed:
        await lock_work_calendar(session, actor)
    # Waits for a first timesheet that is being saved, which holds this row FOR SHARE.
    await lock_calendar_for_update(session, contractor)
    contractor.check_version(body.version)
    await check_week_start_day(session, contractor, body.week_start_day)

    before = get_audited_values(contractor)
    apply_settings(contractor, body)
    after = get_audited_values(contractor)
    if before == after:
        return
    await session.flush()
    if is_weekend_changed:
        await recount_vacations(session, actor)
    record_audit_entry(
        session, actor, AuditEvent.SETTINGS_UPDATED, contractor.name, before=before, after=after
    )
    publish_change(session, ResourceName.CONTRACTOR, contractor.id, contractor_id=contractor.id)


async def check_week_start_day(
    session: AsyncSession, contractor: Contractor, week_start_day: int
) -> None:
    is_changed = week_start_day != contractor.week_start_day
    if is_changed and await is_week_start_locked(session, contractor):
        raise BusinessRuleError(
            ErrorCode.WEEK_START_LOCKED,
            f"timesheets exist with week_start_day={contractor.week_start_day}",
            field="weekStartDay",
        )


def apply_settings(contractor: Contractor, body: ContractorUpdateBody) -> None:
    contractor.name = body.name
    contractor.week_start_day = body.week_start_day
    contractor.weekend_days = body.weekend_days
    contractor.max_overtime_hours_per_week = body.max_overtime_hours_per_week
    contractor.time_zone = body.time_zone
    contractor.currency = body.currency


def get_audited_values(contractor: Contractor) -> JsonObject:
    return ContractorSettings.model_validate(contractor).model_dump(mode="json")
