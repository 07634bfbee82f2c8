"""Changes a contractor's holidays and recounts the vacations that contain them."""

import asyncio
from collections.abc import Collection
from datetime import date
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from crewdesk.audit.models import AuditEvent
from crewdesk.audit.recorder import record_audit_entry
from crewdesk.contractors.models import Holiday
from crewdesk.contractors.working_days import get_holiday_dates
from crewdesk.core.schemas import MAX_DATE, MIN_DATE
from crewdesk.events.publisher import ResourceName, publish_change
from crewdesk.holidays import service
from crewdesk.holidays.public_holidays import get_public_holidays
from crewdesk.holidays.schemas import (
    HolidayCreateBody,
    HolidayImportBody,
    HolidayImportResult,
    HolidayUpdateBody,
)
from crewdesk.users.models import User
from crewdesk.vacation.recount import lock_work_calendar, recount_vacations


async def create_holiday(session: AsyncSession, actor: User, body: HolidayCreateBody) -> Holiday:
    await lock_work_calendar(session, actor)
    await service.check_date_unused(session, actor.contractor_id, body.date)
    holiday = add_holiday(session, actor, body.date, body.name)
    await complete_holiday_change(session, actor, [body.date])
    return holiday


async def update_holiday(
    session: AsyncSession, actor: User, holiday_id: UUID, body: HolidayUpdateBody
) -> Holiday:
    holiday = await lock_holiday(session, actor, holiday_id, body.version)
    if body.date != holiday.date:
        await service.check_date_unused(session, actor.contractor_id, body.date)

    previous_date, before = holiday.date, get_audited_values(holiday)
    holiday.date, holiday.name = body.date, body.name
    after = get_audited_values(holiday)
    if before != after:
        record_audit_entry(
            session, actor, AuditEvent.HOLIDAY_UPDATED, holiday.name, before=before, after=after
        )
        changed_dates = [] if holiday.date == previous_date else [previous_date, holiday.date]
        await complete_holiday_change(session, actor, changed_dates)
    return holiday


async def delete_holiday(
    session: AsyncSession, actor: User, holiday_id: UUID, version: int
) -> None:
    holiday = await lock_holiday(session, actor, holiday_id, version)
    record_audit_entry(
        session, actor, AuditEvent.HOLIDAY_DELETED, holiday.name, before=get_audited_values(holiday)
    )
    await session.delete(holiday)
    await complete_holiday_change(session, actor, [holiday.date])


async def import_holidays(
    session: AsyncSession, actor: User, body: HolidayImportBody
) -> HolidayImportResult:
    names_by_date = await asyncio.to_thread(
        get_public_holidays, body.country_code, body.year, actor.language
    )
    await lock_work_calendar(session, actor)
    existing_dates = await get_holiday_dates(session, actor.contractor_id, MIN_DATE, MAX_DATE)
    new_dates = sorted(names_by_date.keys() - existing_dates)
    for day in new_dates:
        add_holiday(session, actor, day, names_by_date[day])
    if new_dates:
        await complete_holiday_change(session, actor, new_dates)
    return HolidayImportResult(
        created_count=len(new_dates), skipped_count=len(names_by_date) - len(new_dates)
    )


async def lock_holiday(
    session: AsyncSession, actor: User, holiday_id: UUID, version: int
) -> Holiday:
    await lock_work_calendar(session, actor)
    holiday = await service.get_holiday(session, actor.contractor_id, holiday_id)
    holiday.check_version(version)
    return holiday


def add_holiday(session: AsyncSession, actor: User, day: date, name: str) -> Holiday:
    holiday = Holiday(contractor_id=actor.contractor_id, date=day, name=name)
    session.add(holiday)
    record_audit_entry(
        session, actor, AuditEvent.HOLIDAY_ADDED, name, after=get_audited_values(holiday)
    )
    return holiday


async def complete_holiday_change(
    session: AsyncSession, actor: User, changed_dates: Collection[date]
) -> None:
    await session.flush()
    if changed_dates:
        await recount_vacations(session, actor, min(changed_dates), max(changed_dates))
    publish_change(session, ResourceName.HOLIDAY, None, contractor_id=actor.contractor_id)


def get_audited_values(holiday: Holiday) -> dict[str, object]:
    return {"date": holiday.date, "name": holiday.name}
