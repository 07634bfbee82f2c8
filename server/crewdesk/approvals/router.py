from typing import Annotated

from fastapi import APIRouter, Query

from crewdesk.approvals import service, workflow
from crewdesk.approvals.schemas import ApprovalCounts, ApprovalItem, ApprovalType, BulkApproveBody
from crewdesk.auth.dependencies import CurrentManager
from crewdesk.core.pagination import Page, PageQuery
from crewdesk.core.resources import DatabaseSession
from crewdesk.decisions.schemas import BulkResult

router = APIRouter(prefix="/approvals", tags=["approvals"])


@router.get("")
async def list_approvals(
    session: DatabaseSession,
    actor: CurrentManager,
    page: PageQuery,
    item_type: Annotated[ApprovalType | None, Query(alias="type")] = None,
) -> Page[ApprovalItem]:
    return await service.list_pending_items(session, actor, page, item_type)


@router.get("/counts")
async def count_approvals(session: DatabaseSession, actor: CurrentManager) -> ApprovalCounts:
    return await service.count_pending_items(session, actor)


@router.post("/bulk-approve")
async def bulk_approve_items(
    body: BulkApproveBody, session: DatabaseSession, actor: CurrentManager
) -> BulkResult:
    return await workflow.approve_items(session, actor, body.items)
