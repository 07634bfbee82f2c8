from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import ColumnElement, func, literal, select, update
from sqlalchemy.dialects.postgresql import JSONB, insert
from sqlalchemy.ext.asyncio import AsyncSession

from crewdesk.core.clock import get_current_time
from crewdesk.core.errors import NotFoundError
from crewdesk.core.models import JsonObject
from crewdesk.core.pagination import Page, PageParams, fetch_page
from crewdesk.events.publisher import ResourceName, publish_change
from crewdesk.notifications.models import Notification, NotificationKind
from crewdesk.notifications.schemas import NotificationParams, NotificationSummary
from crewdesk.users.models import User


@dataclass(frozen=True, kw_only=True)
class NotificationRow:
    user_id: UUID
    kind: NotificationKind
    params: NotificationParams
    deduplication_key: str
    record_id: UUID | None = None


def serialize_params(params: NotificationParams) -> JsonObject:
    return params.model_dump(mode="json", exclude_none=True)


def publish_notification_changes(
    session: AsyncSession, contractor_id: UUID, user_ids: Iterable[UUID]
) -> None:
    for user_id in set(user_ids):
        publish_change(
            session, ResourceName.NOTIFICATION, None, contractor_id=contractor_id, owner_id=user_id
        )


async def insert_notifications(
    session: AsyncSession, contractor_id: UUID, rows: Sequence[NotificationRow]
) -> None:
    """Insert `rows`, except those whose user already has their deduplication_key."""
    if not rows:
        return
    notified_user_ids = await session.scalars(
        insert(Notification).on_conflict_do_nothing().returning(Notification.user_id),
        [vars(row) | {"params": serialize_params(row.params)} for row in rows],
    )
    publish_notification_changes(session, contractor_id, notified_user_ids)


async def notify_users(
    session: AsyncSession,
    contractor_id: UUID,
    user_filter: ColumnElement[bool],
    *,
    kind: NotificationKind,
    record_id: UUID,
    params: NotificationParams,
) -> None:
    """Insert the same notification for each user that matches `user_filter`, in one statement."""
    rows = select(
        func.gen_random_uuid(),
        User.id,
        literal(kind.value),
        literal(record_id),
        literal(serialize_params(params), JSONB),
    ).where(user_filter)
    notified_user_ids = await session.scalars(
        insert(Notification)
        .from_select(["id", "user_id", "kind", "record_id", "params"], rows)
        .returning(Notification.user_id)
    )
    publish_notification_changes(session, contractor_id, notified_user_ids)


async def list_notifications(
    session: AsyncSession, user: User, page: PageParams
) -> Page[NotificationSummary]:
    return await fetch_page(
        session,
        select(Notification).where(Notification.user_id == user.id),
        page,
        sort_columns=[Notification.created_at, Notification.id],
        descending=True,
        build_item=lambda row: NotificationSummary.model_validate(row.Notification),
    )


async def count_unread_notifications(session: AsyncSession, user: User) -> int:
    result = await session.execute(
        select(func.count()).where(Notification.user_id == user.id, Notification.read_at.is_(None))
    )
    return result.scalar_one()


async def mark_all_notifications_read(session: AsyncSession, user: User) -> None:
    await session.execute(
        update(Notification)
        .where(Notification.user_id == user.id, Notification.read_at.is_(None))
        .values(read_at=get_current_time())
    )
    publish_notification_changes(session, user.contractor_id, [user.id])


async def mark_notifications_read(
    session: AsyncSession, user: User, notification_ids: Sequence[UUID]
) -> None:
    owned_ids = await session.scalars(
        update(Notification)
        .where(Notification.user_id == user.id, Notification.id.in_(notification_ids))
        .values(read_at=func.coalesce(Notification.read_at, get_current_time()))
        .returning(Notification.id)
    )
    if unknown_ids := set(notification_ids) - set(owned_ids):
        raise NotFoundError("notification", unknown_ids.pop())
    publish_notification_changes(session, user.contractor_id, [user.id])
