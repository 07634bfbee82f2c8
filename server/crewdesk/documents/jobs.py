import asyncio
from datetime import date, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import Label, Row, case, exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from crewdesk.contractors.models import Contractor
from crewdesk.contractors.service import run_for_each_contractor
from crewdesk.core.clock import get_current_time
from crewdesk.core.resources import Resources
from crewdesk.documents import expiry, storage
from crewdesk.documents.models import Document
from crewdesk.documents.renewals import update_superseded_flags
from crewdesk.documents.upload import reconcile_pending_file
from crewdesk.notifications.models import Notification, NotificationKind
from crewdesk.notifications.schemas import NotificationParams
from crewdesk.notifications.service import NotificationRow, insert_notifications
from crewdesk.users.administrators import build_active_admin_filter
from crewdesk.users.models import User

# A document that expired during downtime still gets its last notification within this period.
CATCH_UP_PERIOD = timedelta(days=30)
# Far longer than writing one file takes, so an upload in progress is never deleted.
ABANDONED_UPLOAD_AGE = timedelta(hours=1)


def build_deduplication_key(today: date) -> Label[str]:
    """Identify a document together with the nearest threshold that it has reached."""
    thresholds = [
        (Document.expiry_date <= today + timedelta(days=days), days)
        for days in sorted(expiry.EXPIRY_THRESHOLD_DAYS)
    ]
    key = func.concat_ws(":", "document_expiring", Document.id, case(*thresholds))
    return key.label("deduplication_key")


def build_expiry_notifications(
    row: Row[*tuple[Any, ...]], today: date, admin_ids: set[UUID]
) -> list[NotificationRow]:
    document = expiry.build_expiring_document(row, today)
    params = NotificationParams(
        doc_type=document.doc_type,
        expiry_date=document.expiry_date,
        days_left=document.days_left,
        owner_id=document.owner.id,
        person_name=document.dependent_name or document.owner.full_name,
    )
    return [
        NotificationRow(
            user_id=recipient_id,
            kind=NotificationKind.DOCUMENT_EXPIRING,
            record_id=document.id,
            params=params,
            deduplication_key=row.deduplication_key,
        )
        for recipient_id in {document.owner.id, *admin_ids}
    ]


async def insert_expiry_notifications(session: AsyncSession, contractor: Contractor) -> None:
    is_admin = build_active_admin_filter(contractor.id)
    admin_ids = set(await session.scalars(select(User.id).where(is_admin)))
    today = contractor.today
    deduplication_key = build_deduplication_key(today)
    is_notified = exists().where(
        Notification.user_id == Document.owner_id,
        Notification.deduplication_key == deduplication_key,
    )
    result = await session.execute(
        expiry.select_expiring_documents(contractor)
        .add_columns(deduplication_key)
        .where(Document.expiry_date >= today - CATCH_UP_PERIOD, ~is_notified)
    )
    notifications = []
    for row in result:
        notifications.extend(build_expiry_notifications(row, today, admin_ids))
    await insert_notifications(session, contractor.id, notifications)


async def notify_expiring_documents(resources: Resources) -> None:
    """Notify the owner and the administrators once of the nearest threshold of each document."""
    await run_for_each_contractor(resources, update_superseded_flags)
    await run_for_each_contractor(resources, insert_expiry_notifications)


async def delete_abandoned_uploads(resources: Resources) -> None:
    """Delete the files that a killed process or a database outage left without a row."""
    storage_directory = resources.settings.storage_directory
    storage_keys = await asyncio.to_thread(
        storage.list_pending_keys, storage_directory, get_current_time() - ABANDONED_UPLOAD_AGE
    )
    async with resources.session_factory() as session:
        for storage_key in storage_keys:
            await reconcile_pending_file(session, storage_directory, storage_key)
