from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncSession

from crewdesk.audit.models import AuditEvent
from crewdesk.audit.recorder import record_audit_entry
from crewdesk.core.error_codes import ErrorCode
from crewdesk.core.errors import BusinessRuleError, NotFoundError
from crewdesk.core.pagination import Page, PageParams, fetch_page
from crewdesk.core.search import build_search_filter
from crewdesk.events.publisher import ResourceName, publish_change
from crewdesk.sites.models import Site
from crewdesk.sites.schemas import SiteBody, SiteDetail, SiteUpdateBody
from crewdesk.sites.usage import check_site_code_unused
from crewdesk.users.models import User


async def list_sites(
    session: AsyncSession, actor: User, page: PageParams, *, search: str
) -> Page[SiteDetail]:
    statement = select(Site).where(
        Site.contractor_id == actor.contractor_id,
        build_search_filter(
            search, func.lower(func.concat_ws(" ", Site.code, Site.name, Site.client))
        ),
    )
    return await fetch_page(
        session,
        statement,
        page,
        sort_columns=[Site.code],
        build_item=lambda row: SiteDetail.model_validate(row.Site),
    )


async def lock_site(session: AsyncSession, actor: User, site_id: UUID) -> Site:
    """Return the site for a write, locked until commit."""
    site = await session.scalar(
        select(Site)
        .where(Site.id == site_id, Site.contractor_id == actor.contractor_id)
        .with_for_update()
    )
    if site is None:
        raise NotFoundError("site", site_id)
    return site


def get_audited_values(site: Site) -> dict[str, str]:
    return {"code": site.code, "name": site.name, "client": site.client}


async def save_site(session: AsyncSession, site: Site, body: SiteBody) -> None:
    site.code, site.name, site.client = body.code, body.name, body.client
    session.add(site)
    try:
        await session.flush()
    except IntegrityError as error:
        raise BusinessRuleError(
            ErrorCode.SITE_CODE_TAKEN,
            f"code={body.code} belongs to another site",
            field="code",
            params={"siteCode": body.code},
        ) from error
    publish_change(session, ResourceName.SITE, site.id, contractor_id=site.contractor_id)


async def create_site(session: AsyncSession, actor: User, body: SiteBody) -> Site:
    site = Site(contractor_id=actor.contractor_id)
    await save_site(session, site, body)
    record_audit_entry(
        session, actor, AuditEvent.SITE_ADDED, site.code, after=get_audited_values(site)
    )
    return site


async def update_site(
    session: AsyncSession, site: Site, *, actor: User, body: SiteUpdateBody
) -> None:
    site.check_version(body.version)
    if body.code != site.code:
        await check_site_code_unused(session, site)
    before = get_audited_values(site)
    await save_site(session, site, body)
    after = get_audited_values(site)
    if after != before:
        record_audit_entry(
            session, actor, AuditEvent.SITE_UPDATED, site.code, before=before, after=after
        )


async def delete_site(session: AsyncSession, site: Site, *, actor: User, version: int) -> None:
    site.check_version(version)
    await check_site_code_unused(session, site)
    await session.delete(site)
    record_audit_entry(
        session, actor, AuditEvent.SITE_DELETED, site.code, before=get_audited_values(site)
    )
    publish_change(session, ResourceName.SITE, site.id, contractor_id=site.contractor_id)
