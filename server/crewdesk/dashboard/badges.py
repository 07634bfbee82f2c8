"""The counts on the bell and the tabs, which every dashboard carries."""

from sqlalchemy.ext.asyncio import AsyncSession

from crewdesk.approvals.schemas import ApprovalCounts
from crewdesk.dashboard.schemas import BadgeCounts
from crewdesk.notifications.service import count_unread_notifications
from crewdesk.processing.service import count_approved_requests
from crewdesk.users.models import Role, User


async def build_badge_counts(
    session: AsyncSession, actor: User, approval_counts: ApprovalCounts | None
) -> BadgeCounts:
    is_admin = actor.role == Role.ADMIN
    processing_counts = await count_approved_requests(session, actor) if is_admin else None
    return BadgeCounts(
        unread_notification_count=await count_unread_notifications(session, actor),
        inbox_count=approval_counts.total if approval_counts else None,
        processing_count=processing_counts.total if processing_counts else None,
    )
