"""Queries the approved hours of a month by site."""

from collections.abc import Sequence
from typing import Any

from sqlalchemy import Row, Subquery, and_, distinct, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from crewdesk.contractors.models import Contractor
from crewdesk.reports.approved_hours import select_approved_hours, sum_hours_by_kind
from crewdesk.reports.month import ReportMonth
from crewdesk.reports.schemas import ClientStatementSummary, SiteStatementSummary
from crewdesk.sites.models import Site
from crewdesk.users.models import User

StatementRow = Row[*tuple[Any, ...]]
"""The regular or the overtime hours of one worker at one site."""


def select_site_hours(
    contractor: Contractor, month: ReportMonth, *, site_code: str, client: str
) -> Subquery:
    """Select the approved hours with their site. An empty `site_code` or `client` matches all."""
    approved_hours = select_approved_hours(contractor, month)
    # Codes typed while the site list was empty can differ in letter case, or have no site.
    normalized_code = func.lower(approved_hours.c.site_code)
    statement = select(
        func.coalesce(Site.code, func.upper(normalized_code)).label("site_code"),
        Site.name.label("site_name"),
        Site.client,
        *approved_hours.c["user_id", "is_overtime", "date", "hours"],
    ).outerjoin_from(
        approved_hours,
        Site,
        and_(Site.contractor_id == contractor.id, func.lower(Site.code) == normalized_code),
    )
    if site_code:
        statement = statement.where(normalized_code == func.lower(site_code))
    if client:
        statement = statement.where(func.lower(Site.client) == func.lower(client))
    return statement.subquery()


async def get_statement_summary(
    session: AsyncSession, site_hours: Subquery
) -> ClientStatementSummary:
    statement = (
        select(
            site_hours.c.site_code,
            func.min(site_hours.c.site_name).label("site_name"),
            func.min(site_hours.c.client).label("client"),
            func.count(distinct(site_hours.c.user_id)).label("worker_count"),
            *sum_hours_by_kind(site_hours),
        )
        # ROLLUP adds the row of grand totals, whose site_code is NULL.
        .group_by(func.rollup(site_hours.c.site_code))
        .order_by(site_hours.c.site_code.nulls_first())
    )
    totals, *site_rows = await session.execute(statement)
    return ClientStatementSummary(
        worker_count=totals.worker_count,
        regular_hours=totals.regular_hours,
        overtime_hours=totals.overtime_hours,
        sites=[SiteStatementSummary.model_validate(row) for row in site_rows],
    )


async def list_statement_rows(
    session: AsyncSession, site_hours: Subquery
) -> Sequence[StatementRow]:
    """Return rows ordered by site and worker, each with the parallel arrays dates and hours."""
    key_names = ("site_code", "site_name", "client", "user_id", "is_overtime")
    daily_hours = (
        select(
            *site_hours.c[key_names], site_hours.c.date, func.sum(site_hours.c.hours).label("hours")
        )
        .group_by(*site_hours.c[key_names], site_hours.c.date)
        .subquery()
    )
    statement = (
        select(
            *daily_hours.c[key_names],
            User.employee_number,
            User.full_name,
            func.array_agg(daily_hours.c.date).label("dates"),
            func.array_agg(daily_hours.c.hours).label("hours"),
        )
        .join(User, User.id == daily_hours.c.user_id)
        .group_by(*daily_hours.c[key_names], User.id)
        .order_by(daily_hours.c.site_code, User.employee_number, daily_hours.c.is_overtime)
    )
    return (await session.execute(statement)).all()
