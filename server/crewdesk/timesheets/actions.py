"""The steps that start and finish every action on a timesheet."""

from sqlalchemy.ext.asyncio import AsyncSession

from crewdesk.decisions.locking import lock_item_owner
from crewdesk.decisions.models import Action
from crewdesk.decisions.transitions import authorize_transition
from crewdesk.events.publisher import ResourceName, publish_change
from crewdesk.notifications.item_actions import enqueue_action_notifications
from crewdesk.timesheets.models import Timesheet, TimesheetAction, TimesheetStatus
from crewdesk.timesheets.transitions import get_transitions
from crewdesk.users.models import User


def publish_timesheet_change(session: AsyncSession, timesheet: Timesheet) -> None:
    publish_change(
        session,
        ResourceName.TIMESHEET,
        timesheet.id,
        contractor_id=timesheet.contractor_id,
        owner_id=timesheet.user_id,
    )


async def begin_action(
    session: AsyncSession, timesheet: Timesheet, action: Action, actor: User, version: int
) -> TimesheetStatus:
    """Check that `actor` may take `action`, lock the owner, and return the target status."""
    target_status = await authorize_transition(
        session,
        actor,
        timesheet,
        action,
        version=version,
        status=timesheet.status,
        transitions=get_transitions(timesheet, actor),
    )
    await lock_item_owner(session, timesheet)
    return target_status


async def record_action(
    session: AsyncSession,
    timesheet: Timesheet,
    action: Action,
    actor: User,
    comment: str | None = None,
) -> None:
    """Append `action` to the history of the timesheet and notify those concerned."""
    session.add(
        TimesheetAction(
            timesheet_id=timesheet.id, actor=actor, action=action, comment=comment or None
        )
    )
    await enqueue_action_notifications(session, timesheet, action, actor, comment)
    publish_timesheet_change(session, timesheet)
