from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from crewdesk.auth.dependencies import CurrentUser
from crewdesk.core.pagination import Page, PageQuery
from crewdesk.core.resources import DatabaseSession
from crewdesk.core.schemas import Version
from crewdesk.dependents import service, workflow
from crewdesk.dependents.schemas import DependentCreateBody, DependentDetail, DependentUpdateBody
from crewdesk.users.access import get_visible_user
from crewdesk.users.fields import UserIdQuery

router = APIRouter(prefix="/dependents", tags=["dependents"])


@router.get("")
async def list_dependents(
    session: DatabaseSession, actor: CurrentUser, page: PageQuery, user_id: UserIdQuery = None
) -> Page[DependentDetail]:
    """Ordered by birth date, earliest first."""
    owner = await get_visible_user(session, actor, user_id)
    return await service.list_dependents(session, owner, page, actor=actor)


@router.post("", status_code=HTTPStatus.CREATED)
async def create_dependent(
    body: DependentCreateBody, session: DatabaseSession, actor: CurrentUser
) -> DependentDetail:
    dependent = await workflow.create_dependent(session, actor, body)
    return service.build_dependent_detail(dependent, actor)


@router.get("/{dependent_id}")
async def get_dependent(
    dependent_id: UUID, session: DatabaseSession, actor: CurrentUser
) -> DependentDetail:
    dependent = await service.get_visible_dependent(session, actor, dependent_id)
    return service.build_dependent_detail(dependent, actor)


@router.put("/{dependent_id}")
async def update_dependent(
    dependent_id: UUID, body: DependentUpdateBody, session: DatabaseSession, actor: CurrentUser
) -> DependentDetail:
    dependent = await service.get_visible_dependent(session, actor, dependent_id)
    await workflow.update_dependent(session, dependent, actor=actor, body=body)
    return service.build_dependent_detail(dependent, actor)


@router.delete("/{dependent_id}", status_code=HTTPStatus.NO_CONTENT)
async def delete_dependent(
    dependent_id: UUID, version: Version, session: DatabaseSession, actor: CurrentUser
) -> None:
    dependent = await service.get_visible_dependent(session, actor, dependent_id)
    await workflow.delete_dependent(session, dependent, actor=actor, version=version)
