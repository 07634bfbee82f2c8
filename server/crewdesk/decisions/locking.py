from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from crewdesk.core.error_codes import ErrorCode
from crewdesk.core.errors import ConflictError
from crewdesk.decisions.models import DecidableItem
from crewdesk.users.access import lock_user


async def lock_item_owner(session: AsyncSession, item: DecidableItem) -> None:
    """Lock the owner, and refuse if the previous holder of the lock changed or deleted `item`."""
    await lock_user(session, item.owner)
    model = type(item)
    current_version = await session.scalar(select(model.version).where(model.id == item.id))
    if current_version != item.version:
        raise ConflictError(
            ErrorCode.VERSION_CONFLICT,
            f"item id={item.id} changed from version={item.version} in a concurrent transaction",
        )
