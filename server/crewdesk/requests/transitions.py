"""The request state machine: (status, action) -> (required party, target status)."""

from crewdesk.decisions.models import Action
from crewdesk.decisions.transitions import Party, Transition, TransitionTable
from crewdesk.requests.models import RequestStatus, RequestType, ServiceRequest

TRANSITIONS: TransitionTable[RequestStatus] = {
    (RequestStatus.DRAFT, Action.EDIT): Transition(Party.OWNER, RequestStatus.DRAFT),
    (RequestStatus.DRAFT, Action.DELETE): Transition(Party.OWNER, RequestStatus.DRAFT),
    (RequestStatus.DRAFT, Action.SUBMIT): Transition(Party.OWNER, RequestStatus.SUBMITTED),
    (RequestStatus.SUBMITTED, Action.WITHDRAW): Transition(Party.OWNER, RequestStatus.WITHDRAWN),
    (RequestStatus.SUBMITTED, Action.APPROVE): Transition(Party.DECIDER, RequestStatus.APPROVED),
    (RequestStatus.SUBMITTED, Action.REJECT): Transition(Party.DECIDER, RequestStatus.REJECTED),
    (RequestStatus.SUBMITTED, Action.RETURN): Transition(Party.DECIDER, RequestStatus.RETURNED),
    (RequestStatus.RETURNED, Action.EDIT): Transition(Party.OWNER, RequestStatus.RETURNED),
    (RequestStatus.RETURNED, Action.RESUBMIT): Transition(Party.OWNER, RequestStatus.SUBMITTED),
    (RequestStatus.APPROVED, Action.PROCESS): Transition(Party.ADMIN, RequestStatus.PROCESSED),
}

UNCANCELLED_VACATION_TRANSITIONS: TransitionTable[RequestStatus] = {
    **TRANSITIONS,
    (RequestStatus.APPROVED, Action.CANCEL): Transition(Party.ADMIN, RequestStatus.PROCESSED),
    (RequestStatus.PROCESSED, Action.CANCEL): Transition(Party.ADMIN, RequestStatus.PROCESSED),
}


def get_transitions(service_request: ServiceRequest) -> TransitionTable[RequestStatus]:
    if service_request.type == RequestType.VACATION and service_request.cancelled_at is None:
        return UNCANCELLED_VACATION_TRANSITIONS
    return TRANSITIONS
