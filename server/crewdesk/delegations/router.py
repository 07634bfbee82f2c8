from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from crewdesk.auth.dependencies import CurrentManager
from crewdesk.core.pagination import Page, PageQuery
from crewdesk.core.resources import DatabaseSession
from crewdesk.core.schemas import Version
from crewdesk.core.search import SearchQuery
from crewdesk.delegations import service, workflow
from crewdesk.delegations.schemas import DelegationCreateBody, DelegationSummary
from crewdesk.users.access import get_visible_user
from crewdesk.users.fields import UserIdQuery, UserReference

router = APIRouter(prefix="/delegations", tags=["delegations"])


@router.get("")
async def list_delegations(
    session: DatabaseSession, actor: CurrentManager, page: PageQuery, user_id: UserIdQuery = None
) -> Page[DelegationSummary]:
    """List the current and future delegations that the user has given or received."""
    user = await get_visible_user(session, actor, user_id)
    return await service.list_delegations(session, actor, user, page)


@router.post("", status_code=HTTPStatus.CREATED)
async def create_delegation(
    body: DelegationCreateBody, session: DatabaseSession, actor: CurrentManager
) -> DelegationSummary:
    delegation = await workflow.create_delegation(session, actor, body)
    return service.build_delegation_summary(delegation, actor)


@router.get("/candidates")
async def list_delegate_candidates(
    session: DatabaseSession,
    actor: CurrentManager,
    page: PageQuery,
    search: SearchQuery = "",
    user_id: UserIdQuery = None,
) -> Page[UserReference]:
    """List the users to whom the user can delegate."""
    approver = await get_visible_user(session, actor, user_id)
    return await service.list_eligible_delegates(session, approver, page, search)


@router.delete("/{delegation_id}", status_code=HTTPStatus.NO_CONTENT)
async def delete_delegation(
    delegation_id: UUID, version: Version, session: DatabaseSession, actor: CurrentManager
) -> None:
    delegation = await service.get_visible_delegation(session, actor, delegation_id)
    await workflow.delete_delegation(session, delegation, actor=actor, version=version)
