from sqlalchemy.ext.asyncio import AsyncSession

from crewdesk.decisions.models import Action
from crewdesk.notifications.models import Notification, NotificationKind
from crewdesk.requests.models import ServiceRequest
from crewdesk.users.models import User


async def enqueue_action_notifications(
    session: AsyncSession, item: ServiceRequest, action: Action, actor: User, comment: str | None
) -> None:
    if actor.id != item.user_id:
        session.add(
            Notification(
                user_id=item.user_id,
                kind=NotificationKind.REQUEST_ACTION,
                record_id=item.id,
                params={"action": action, "actorName": actor.full_name, "comment": comment},
            )
        )
