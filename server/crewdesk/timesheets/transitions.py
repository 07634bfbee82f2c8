"""The timesheet state machine: (status, action) -> (required party, target status)."""

from crewdesk.decisions.models import Action
from crewdesk.decisions.transitions import Party, Transition, TransitionTable
from crewdesk.timesheets.models import Timesheet
from crewdesk.timesheets.models import TimesheetStatus as Status
from crewdesk.users.models import User

TRANSITIONS: TransitionTable[Status] = {
    (Status.DRAFT, Action.EDIT): Transition(Party.OWNER, Status.DRAFT),
    (Status.DRAFT, Action.SUBMIT): Transition(Party.OWNER, Status.SUBMITTED),
    (Status.SUBMITTED, Action.APPROVE): Transition(Party.DECIDER, Status.APPROVED),
    (Status.SUBMITTED, Action.RETURN): Transition(Party.DECIDER, Status.RETURNED),
    (Status.RETURNED, Action.EDIT): Transition(Party.OWNER, Status.RETURNED),
    (Status.RETURNED, Action.SUBMIT): Transition(Party.OWNER, Status.SUBMITTED),
}

# Nobody decides their own item, so an administrator cannot return their own approved week.
NON_OWNER_TRANSITIONS: TransitionTable[Status] = {
    **TRANSITIONS,
    (Status.APPROVED, Action.RETURN): Transition(Party.ADMIN, Status.RETURNED),
}


def get_transitions(timesheet: Timesheet, actor: User) -> TransitionTable[Status]:
    return TRANSITIONS if actor.id == timesheet.user_id else NON_OWNER_TRANSITIONS
