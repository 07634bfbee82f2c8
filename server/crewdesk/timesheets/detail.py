from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from crewdesk.decisions.transitions import list_allowed_actions
from crewdesk.timesheets.day_facts import list_day_facts
from crewdesk.timesheets.flags import list_flags
from crewdesk.timesheets.models import Timesheet, TimesheetAction
from crewdesk.timesheets.schemas import TimesheetDetail, TimesheetSummary
from crewdesk.timesheets.transitions import get_transitions
from crewdesk.users.models import User


async def build_timesheet_detail(
    session: AsyncSession, timesheet: Timesheet, actor: User
) -> TimesheetDetail:
    history = await session.scalars(
        select(TimesheetAction)
        .where(TimesheetAction.timesheet_id == timesheet.id)
        .order_by(TimesheetAction.at)
    )
    transitions = get_transitions(timesheet, actor)
    return TimesheetDetail(
        **dict(TimesheetSummary.model_validate(timesheet)),
        owner=timesheet.owner,
        approver=timesheet.approver,
        days=await list_day_facts(session, timesheet.owner, timesheet.week_start),
        flags=await list_flags(session, timesheet),
        history=list(history),
        allowed_actions=await list_allowed_actions(
            session, actor, timesheet, status=timesheet.status, transitions=transitions
        ),
    )
