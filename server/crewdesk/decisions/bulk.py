from collections.abc import Awaitable, Callable, Sequence
from typing import TypeVar
from uuid import UUID

from sqlalchemy import and_, select, union_all
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload
from sqlalchemy.orm.exc import StaleDataError

from crewdesk.core.error_codes import ErrorCode
from crewdesk.core.errors import ErrorResponse, ServiceError
from crewdesk.decisions.models import DecidableItem
from crewdesk.decisions.schemas import BulkItem, BulkItemResult, BulkResult
from crewdesk.users.access import build_visibility_filter, lock_users
from crewdesk.users.models import User

BulkItemT = TypeVar("BulkItemT", bound=BulkItem)


async def lock_item_owners(
    session: AsyncSession,
    actor: User,
    items: Sequence[BulkItem],
    models: Sequence[type[DecidableItem]],
) -> None:
    """Lock the owners in id order, so two overlapping bulk actions cannot deadlock."""
    item_ids = [item.id for item in items]
    owner_ids = union_all(
        *(select(model.user_id).where(model.id.in_(item_ids)) for model in models)
    )
    await lock_users(session, and_(User.id.in_(owner_ids), build_visibility_filter(actor)))


async def reload_actor(session: AsyncSession, actor_id: UUID) -> None:
    """Reload the actor and its contractor, which a savepoint rollback may have expired."""
    await session.get(User, actor_id, options=[joinedload(User.contractor)], populate_existing=True)


async def apply_in_savepoint(
    session: AsyncSession, item: BulkItemT, apply_action: Callable[[BulkItemT], Awaitable[None]]
) -> ErrorResponse | None:
    """Return the error that rolled the action back, or None if the action succeeded."""
    try:
        async with session.begin_nested():
            await apply_action(item)
    except ServiceError as error:
        return error.build_response_body()
    except StaleDataError:
        message = f"item id={item.id} changed in a concurrent transaction"
        return ErrorResponse(code=ErrorCode.VERSION_CONFLICT, message=message)
    return None


async def run_bulk_action(
    session: AsyncSession,
    actor: User,
    items: Sequence[BulkItemT],
    *,
    models: Sequence[type[DecidableItem]],
    apply_action: Callable[[BulkItemT], Awaitable[None]],
) -> BulkResult:
    """Apply the action to each item in its own savepoint, so a refusal affects only that item."""
    await lock_item_owners(session, actor, items, models)
    actor_id = actor.id
    results = []
    for item in items:
        error = await apply_in_savepoint(session, item, apply_action)
        if error:
            await reload_actor(session, actor_id)
        results.append(BulkItemResult(id=item.id, error=error))
    return BulkResult(results=results)
