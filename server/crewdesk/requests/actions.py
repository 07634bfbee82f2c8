"""The steps that start and finish every action on a request."""

from sqlalchemy.ext.asyncio import AsyncSession

from crewdesk.decisions.locking import lock_item_owner
from crewdesk.decisions.models import Action
from crewdesk.decisions.transitions import authorize_transition
from crewdesk.events.publisher import ResourceName, publish_change
from crewdesk.notifications.item_actions import enqueue_action_notifications
from crewdesk.requests.models import RequestAction, ServiceRequest
from crewdesk.requests.transitions import get_transitions
from crewdesk.users.models import User


def publish_request_change(session: AsyncSession, service_request: ServiceRequest) -> None:
    publish_change(
        session,
        ResourceName.REQUEST,
        service_request.id,
        contractor_id=service_request.contractor_id,
        owner_id=service_request.user_id,
    )


async def begin_action(
    session: AsyncSession,
    service_request: ServiceRequest,
    action: Action,
    actor: User,
    version: int,
) -> None:
    """Check that `actor` may take `action`, then lock the owner of the request."""
    await authorize_transition(
        session,
        actor,
        service_request,
        action,
        version=version,
        status=service_request.status,
        transitions=get_transitions(service_request),
    )
    await lock_item_owner(session, service_request)


async def complete_action(
    session: AsyncSession,
    service_request: ServiceRequest,
    action: Action,
    actor: User,
    comment: str | None = None,
) -> None:
    """Move the request to its next status, append its history and notify those concerned."""
    transition = get_transitions(service_request)[service_request.status, action]
    service_request.status = transition.target_status
    session.add(
        RequestAction(
            request_id=service_request.id, actor=actor, action=action, comment=comment or None
        )
    )
    await enqueue_action_notifications(session, service_request, action, actor, comment)
    publish_request_change(session, service_request)
