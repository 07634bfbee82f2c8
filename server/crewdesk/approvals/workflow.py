from collections.abc import Sequence

from sqlalchemy.ext.asyncio import AsyncSession

from crewdesk.approvals.schemas import ApprovalKind, BulkApproveItem
from crewdesk.decisions.bulk import run_bulk_action
from crewdesk.decisions.models import Action
from crewdesk.decisions.schemas import BulkResult
from crewdesk.requests.models import ServiceRequest
from crewdesk.requests.service import get_visible_request
from crewdesk.requests.workflow import decide_request
from crewdesk.timesheets.models import Timesheet
from crewdesk.timesheets.service import get_visible_timesheet
from crewdesk.timesheets.workflow import decide_timesheet
from crewdesk.users.models import User


async def approve_item(session: AsyncSession, actor: User, item: BulkApproveItem) -> None:
    if item.kind == ApprovalKind.TIMESHEET:
        timesheet = await get_visible_timesheet(session, actor, item.id)
        await decide_timesheet(
            session, timesheet, Action.APPROVE, actor=actor, version=item.version
        )
    else:
        service_request = await get_visible_request(session, actor, item.id)
        await decide_request(
            session, service_request, Action.APPROVE, actor=actor, version=item.version
        )


async def approve_items(
    session: AsyncSession, actor: User, items: Sequence[BulkApproveItem]
) -> BulkResult:
    return await run_bulk_action(
        session,
        actor,
        items,
        models=[ServiceRequest, Timesheet],
        apply_action=lambda item: approve_item(session, actor, item),
    )
