from datetime import time
from zoneinfo import ZoneInfo

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from crewdesk.approvals.service import count_pending_items
from crewdesk.contractors.models import Contractor
from crewdesk.contractors.service import run_for_each_contractor
from crewdesk.core.clock import get_current_time
from crewdesk.core.resources import Resources
from crewdesk.mail.outbox import enqueue_notification_mail
from crewdesk.notifications.models import DailyJobRun, NotificationKind
from crewdesk.notifications.schemas import NotificationParams
from crewdesk.notifications.service import NotificationRow, insert_notifications
from crewdesk.timesheets.missing import build_missing_week_filter
from crewdesk.timesheets.weeks import get_last_week_start
from crewdesk.users.models import MANAGER_ROLES, User, UserStatus

# In the contractor's time zone.
DAILY_RUN_TIME = time(7)


async def enqueue_daily_digests(resources: Resources) -> None:
    await run_for_each_contractor(resources, enqueue_contractor_digests)


async def send_timesheet_reminders(resources: Resources) -> None:
    await run_for_each_contractor(resources, insert_contractor_reminders)


async def claim_daily_run(session: AsyncSession, contractor: Contractor, job_name: str) -> bool:
    """Return True for the day's first call at or after DAILY_RUN_TIME. A rollback undoes it."""
    local_time = get_current_time().astimezone(ZoneInfo(contractor.time_zone))
    if local_time.time() < DAILY_RUN_TIME:
        return False
    today = local_time.date()
    claimed_date = await session.scalar(
        insert(DailyJobRun)
        .values(contractor_id=contractor.id, job_name=job_name, last_run_date=today)
        .on_conflict_do_update(
            index_elements=[DailyJobRun.contractor_id, DailyJobRun.job_name],
            set_={"last_run_date": today},
            where=DailyJobRun.last_run_date < today,
        )
        .returning(DailyJobRun.last_run_date)
    )
    return claimed_date is not None


async def enqueue_contractor_digests(session: AsyncSession, contractor: Contractor) -> None:
    if not await claim_daily_run(session, contractor, "daily_digest"):
        return
    managers = await session.scalars(
        select(User).where(
            User.contractor_id == contractor.id,
            User.role.in_(MANAGER_ROLES),
            User.status == UserStatus.ACTIVE,
        )
    )
    for manager in managers:
        await enqueue_digest(session, manager)


async def enqueue_digest(session: AsyncSession, manager: User) -> None:
    counts = await count_pending_items(session, manager)
    if counts.oldest_submitted_at is None:
        return
    time_zone = ZoneInfo(manager.contractor.time_zone)
    enqueue_notification_mail(
        session,
        manager,
        "daily_digest",
        counts_by_type={item_type: count for item_type, count in counts.by_type.items() if count},
        oldest_date=counts.oldest_submitted_at.astimezone(time_zone).date(),
    )


async def insert_contractor_reminders(session: AsyncSession, contractor: Contractor) -> None:
    """Remind each user once of last week's missing timesheet."""
    if not await claim_daily_run(session, contractor, "timesheet_reminder"):
        return
    week_start = get_last_week_start(contractor)
    is_missing_week = await build_missing_week_filter(session, contractor, week_start)
    rows = [
        NotificationRow(
            user_id=user_id,
            kind=NotificationKind.TIMESHEET_MISSING,
            params=NotificationParams(week_start=week_start),
            deduplication_key=f"timesheet_missing:{week_start}",
        )
        for user_id in await session.scalars(select(User.id).where(is_missing_week))
    ]
    await insert_notifications(session, contractor.id, rows)
