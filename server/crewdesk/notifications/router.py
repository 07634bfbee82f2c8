from fastapi import APIRouter

from crewdesk.auth.dependencies import CurrentUser
from crewdesk.core.pagination import Page, PageQuery
from crewdesk.core.resources import DatabaseSession
from crewdesk.notifications import service
from crewdesk.notifications.schemas import NotificationReadBody, NotificationSummary, UnreadCount

router = APIRouter(prefix="/notifications", tags=["notifications"])


@router.get("")
async def list_notifications(
    session: DatabaseSession, actor: CurrentUser, page: PageQuery
) -> Page[NotificationSummary]:
    return await service.list_notifications(session, actor, page)


@router.get("/unread-count")
async def count_unread_notifications(session: DatabaseSession, actor: CurrentUser) -> UnreadCount:
    return UnreadCount(count=await service.count_unread_notifications(session, actor))


@router.post("/read")
async def mark_notifications_read(
    body: NotificationReadBody, session: DatabaseSession, actor: CurrentUser
) -> UnreadCount:
    if body.ids is None:
        await service.mark_all_notifications_read(session, actor)
    else:
        await service.mark_notifications_read(session, actor, body.ids)
    return UnreadCount(count=await service.count_unread_notifications(session, actor))
