from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from crewdesk.auth.dependencies import CurrentAdmin, CurrentUser
from crewdesk.core.pagination import Page, PageQuery
from crewdesk.core.resources import DatabaseSession
from crewdesk.core.schemas import Version
from crewdesk.core.search import SearchQuery
from crewdesk.sites import service
from crewdesk.sites.schemas import SiteBody, SiteDetail, SiteUpdateBody

router = APIRouter(prefix="/sites", tags=["sites"])


@router.get("")
async def list_sites(
    session: DatabaseSession, actor: CurrentUser, page: PageQuery, search: SearchQuery = ""
) -> Page[SiteDetail]:
    return await service.list_sites(session, actor, page, search=search)


@router.post("", status_code=HTTPStatus.CREATED)
async def create_site(body: SiteBody, session: DatabaseSession, actor: CurrentAdmin) -> SiteDetail:
    return SiteDetail.model_validate(await service.create_site(session, actor, body))


@router.put("/{site_id}")
async def update_site(
    site_id: UUID, body: SiteUpdateBody, session: DatabaseSession, actor: CurrentAdmin
) -> SiteDetail:
    site = await service.lock_site(session, actor, site_id)
    await service.update_site(session, site, actor=actor, body=body)
    return SiteDetail.model_validate(site)


@router.delete("/{site_id}", status_code=HTTPStatus.NO_CONTENT)
async def delete_site(
    site_id: UUID, version: Version, session: DatabaseSession, actor: CurrentAdmin
) -> None:
    site = await service.lock_site(session, actor, site_id)
    await service.delete_site(session, site, actor=actor, version=version)
