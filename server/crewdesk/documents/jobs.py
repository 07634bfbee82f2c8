import asyncio
from datetime import timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from crewdesk.contractors.models import Contractor
from crewdesk.contractors.service import run_for_each_contractor
from crewdesk.core.clock import get_current_time
from crewdesk.core.resources import Resources
from crewdesk.documents import expiry, storage
from crewdesk.documents.models import Document
from crewdesk.documents.schemas import ExpiringDocument
from crewdesk.documents.upload import reconcile_pending_file
from crewdesk.notifications.models import NotificationKind
from crewdesk.notifications.schemas import NotificationParams
from crewdesk.notifications.service import NotificationRow, insert_notifications
from crewdesk.users.models import Role, User, UserStatus

# A document that expired during downtime still gets its last notification within this period.
CATCH_UP_PERIOD = timedelta(days=30)
# Far longer than writing one file takes, so an upload in progress is never deleted.
ABANDONED_UPLOAD_AGE = timedelta(hours=1)


def build_expiry_notification(document: ExpiringDocument, recipient_id: UUID) -> NotificationRow:
    threshold = min(days for days in expiry.EXPIRY_THRESHOLD_DAYS if days >= document.days_left)
    return NotificationRow(
        user_id=recipient_id,
        kind=NotificationKind.DOCUMENT_EXPIRING,
        record_id=document.id,
        deduplication_key=f"document_expiring:{document.id}:{threshold}",
        params=NotificationParams(
            doc_type=document.doc_type,
            expiry_date=document.expiry_date,
            days_left=document.days_left,
            owner_id=document.owner.id,
            person_name=document.dependent_name or document.owner.full_name,
        ),
    )


async def insert_expiry_notifications(session: AsyncSession, contractor: Contractor) -> None:
    today = contractor.today
    admin_ids = set(
        await session.scalars(
            select(User.id).where(
                User.contractor_id == contractor.id,
                User.role == Role.ADMIN,
                User.status == UserStatus.ACTIVE,
            )
        )
    )
    result = await session.execute(
        expiry.select_expiring_documents(contractor).where(
            Document.expiry_date >= today - CATCH_UP_PERIOD
        )
    )
    documents = [expiry.build_expiring_document(row, today) for row in result]
    notifications = [
        build_expiry_notification(document, recipient_id)
        for document in documents
        for recipient_id in {document.owner.id, *admin_ids}
    ]
    await insert_notifications(session, contractor.id, notifications)


async def notify_expiring_documents(resources: Resources) -> None:
    """Notify the owner and the administrators once of the nearest threshold of each document."""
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
