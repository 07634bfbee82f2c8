"""The actions that change the status of a timesheet."""

from sqlalchemy.ext.asyncio import AsyncSession

from crewdesk.core.clock import get_current_time
from crewdesk.decisions.models import Action
from crewdesk.decisions.service import assign_approver
from crewdesk.timesheets.actions import begin_action, record_action
from crewdesk.timesheets.models import Timesheet, TimesheetStatus
from crewdesk.timesheets.rules import apply_submission_rules
from crewdesk.users.models import User


async def submit_timesheet(
    session: AsyncSession, timesheet: Timesheet, *, actor: User, version: int
) -> None:
    """Submit a draft or resubmit a returned week."""
    target_status = await begin_action(session, timesheet, Action.SUBMIT, actor, version)
    is_returned = timesheet.status == TimesheetStatus.RETURNED
    recorded_action = Action.RESUBMIT if is_returned else Action.SUBMIT
    # One flush at the end advances the version by exactly one.
    with session.no_autoflush:
        await apply_submission_rules(session, timesheet)
        await assign_approver(session, timesheet)
    timesheet.status = target_status
    timesheet.submitted_at = get_current_time()
    timesheet.decided_at = None
    await record_action(session, timesheet, recorded_action, actor)


async def decide_timesheet(
    session: AsyncSession,
    timesheet: Timesheet,
    action: Action,
    *,
    actor: User,
    version: int,
    comment: str | None = None,
) -> None:
    """Take `action`, which is APPROVE or RETURN."""
    timesheet.status = await begin_action(session, timesheet, action, actor, version)
    timesheet.decided_at = get_current_time()
    await record_action(session, timesheet, action, actor, comment)
