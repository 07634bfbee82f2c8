from collections.abc import Awaitable, Callable, Sequence
from typing import TypeVar

from sqlalchemy import select, union_all
from sqlalchemy.ext.asyncio import AsyncSession

from crewdesk.core.errors import ServiceError
from crewdesk.decisions.models import DecidableItem
from crewdesk.decisions.schemas import BulkItem, BulkItemResult, BulkResult
from crewdesk.users.access import build_visibility_filter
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
    await session.execute(
        select(User.id)
        .where(User.id.in_(owner_ids), build_visibility_filter(actor))
        .order_by(User.id)
        .with_for_update(key_share=True)
    )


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
    results = []
    for item in items:
        try:
            async with session.begin_nested():
                await apply_action(item)
        except ServiceError as error:
            results.append(BulkItemResult(id=item.id, error=error.build_response_body()))
        else:
            results.append(BulkItemResult(id=item.id, error=None))
    return BulkResult(results=results)
