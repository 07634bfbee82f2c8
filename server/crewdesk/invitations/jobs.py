"""Sends queued invitations. Each attempt has a new password, because none is stored in clear."""

from datetime import datetime, timedelta

import structlog
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from crewdesk.auth.passwords import issue_temporary_password
from crewdesk.core.clock import get_current_time
from crewdesk.core.mail import MailDeliveryError, Mailer
from crewdesk.core.resources import Resources
from crewdesk.events.publisher import ResourceName, publish_change
from crewdesk.invitations.models import Invitation, InvitationStatus
from crewdesk.users.access import lock_user
from crewdesk.users.changes import publish_user_change
from crewdesk.users.invitation import render_temporary_password_mail
from crewdesk.users.models import User, UserStatus

RETRY_DELAYS = (timedelta(minutes=1), timedelta(minutes=5), timedelta(minutes=30))

logger = structlog.get_logger()


async def send_queued_invitations(resources: Resources) -> None:
    """Attempt each due invitation once."""
    start_time = get_current_time()
    while True:
        async with resources.session_factory() as session:
            invitation = await find_next_due_invitation(session, start_time)
            if invitation is None:
                return
            await attempt_invitation(session, resources.mailer, invitation)
            contractor_id = invitation.user.contractor_id
            publish_change(session, ResourceName.INVITATION, None, contractor_id=contractor_id)
            await session.commit()


async def find_next_due_invitation(session: AsyncSession, due_time: datetime) -> Invitation | None:
    return await session.scalar(
        select(Invitation)
        .options(joinedload(Invitation.user).joinedload(User.contractor))
        .where(Invitation.status == InvitationStatus.QUEUED, Invitation.next_attempt_at <= due_time)
        .order_by(Invitation.next_attempt_at)
        .limit(1)
    )


async def attempt_invitation(session: AsyncSession, mailer: Mailer, invitation: Invitation) -> None:
    user = invitation.user
    await lock_user(session, user)
    has_other_password = user.password_hash not in (None, invitation.undelivered_password_hash)
    if user.status != UserStatus.INVITED or has_other_password:
        await revoke_undelivered_password(session, invitation)
        await session.delete(invitation)
        return

    temporary_password = await issue_temporary_password(user)
    invitation.undelivered_password_hash = user.password_hash
    # The password must be valid by the time the mail arrives.
    await session.commit()

    try:
        await mailer.send_mail(render_temporary_password_mail(user, temporary_password))
    except MailDeliveryError as error:
        logger.warning("invitation_delivery_failed", user_id=str(user.id), error=str(error))
        await revoke_undelivered_password(session, invitation)
        schedule_retry(invitation)
    else:
        invitation.status = InvitationStatus.SENT
    invitation.undelivered_password_hash = None
    publish_user_change(session, user)


async def revoke_undelivered_password(session: AsyncSession, invitation: Invitation) -> None:
    user = invitation.user
    await lock_user(session, user)
    if user.password_hash == invitation.undelivered_password_hash:
        user.password_hash = None
        user.temporary_password_expires_at = None


def schedule_retry(invitation: Invitation) -> None:
    if invitation.failed_attempt_count < len(RETRY_DELAYS):
        retry_delay = RETRY_DELAYS[invitation.failed_attempt_count]
        invitation.next_attempt_at = get_current_time() + retry_delay
    else:
        invitation.status = InvitationStatus.FAILED
    invitation.failed_attempt_count += 1
