"""Queues invitations and counts them. jobs.py sends them."""

from uuid import UUID

from sqlalchemy import and_, delete, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from crewdesk.events.publisher import ResourceName, publish_change
from crewdesk.invitations.models import Invitation, InvitationStatus
from crewdesk.invitations.schemas import InvitationProgress
from crewdesk.users.models import User, UserStatus

NEEDS_PASSWORD = and_(User.status == UserStatus.INVITED, User.password_hash.is_(None))


async def get_invitation_progress(session: AsyncSession, contractor_id: UUID) -> InvitationProgress:
    filters_by_name = {
        "unsent": NEEDS_PASSWORD & Invitation.user_id.is_(None),
        "queued": Invitation.status == InvitationStatus.QUEUED,
        "sent": Invitation.status == InvitationStatus.SENT,
        "failed": NEEDS_PASSWORD & (Invitation.status == InvitationStatus.FAILED),
    }
    counts = [
        func.count().filter(condition).label(name) for name, condition in filters_by_name.items()
    ]
    statement = (
        select(*counts).outerjoin_from(User, Invitation).where(User.contractor_id == contractor_id)
    )
    return InvitationProgress.model_validate((await session.execute(statement)).one())


async def queue_invitations(session: AsyncSession, contractor_id: UUID) -> None:
    """Queue every invited user who has no password, including those whose invitation failed."""
    obsolete_statuses = [InvitationStatus.FAILED]
    progress = await get_invitation_progress(session, contractor_id)
    if progress.queued == 0:
        obsolete_statuses.append(InvitationStatus.SENT)

    contractor_user_ids = select(User.id).where(User.contractor_id == contractor_id)
    await session.execute(
        delete(Invitation).where(
            Invitation.user_id.in_(contractor_user_ids), Invitation.status.in_(obsolete_statuses)
        )
    )
    await session.execute(
        insert(Invitation)
        .from_select(["user_id"], contractor_user_ids.where(NEEDS_PASSWORD).order_by(User.id))
        .on_conflict_do_nothing()
    )
    publish_change(session, ResourceName.INVITATION, None, contractor_id=contractor_id)
