from sqlalchemy.ext.asyncio import AsyncSession

from crewdesk.decisions.bulk import run_bulk_action
from crewdesk.decisions.schemas import BulkItem, BulkResult
from crewdesk.processing.schemas import BulkProcessBody
from crewdesk.requests.models import ServiceRequest
from crewdesk.requests.service import get_visible_request
from crewdesk.requests.workflow import process_request
from crewdesk.users.models import User


async def process_requests(session: AsyncSession, actor: User, body: BulkProcessBody) -> BulkResult:
    async def process_item(item: BulkItem) -> None:
        service_request = await get_visible_request(session, actor, item.id)
        await process_request(
            session,
            service_request,
            actor=actor,
            version=item.version,
            processed_ref=body.processed_ref,
        )

    return await run_bulk_action(
        session, actor, body.items, models=[ServiceRequest], apply_action=process_item
    )
