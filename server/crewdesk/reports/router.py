import asyncio
from typing import Annotated

from fastapi import APIRouter, Query

from crewdesk.auth.dependencies import CurrentAdmin
from crewdesk.core.resources import DatabaseSession
from crewdesk.core.schemas import ShortText
from crewdesk.reports import client_statement, payroll
from crewdesk.reports.client_statement_workbook import build_statement_workbook
from crewdesk.reports.month import MonthQuery
from crewdesk.reports.payroll_workbook import build_payroll_workbook
from crewdesk.reports.schemas import ClientStatementSummary, PayrollSummary
from crewdesk.spreadsheets.responses import WorkbookResponse, build_workbook_response

router = APIRouter(prefix="/reports", tags=["reports"])

SiteCodeQuery = Annotated[ShortText, Query(alias="siteCode", description="Only this site.")]
ClientQuery = Annotated[ShortText, Query(description="Only the sites of this client.")]


@router.get("/payroll/summary")
async def get_payroll_summary(
    month: MonthQuery, session: DatabaseSession, actor: CurrentAdmin
) -> PayrollSummary:
    return await payroll.get_payroll_summary(session, actor.contractor, month)


@router.get("/payroll", response_class=WorkbookResponse)
async def download_payroll_report(
    month: MonthQuery, session: DatabaseSession, actor: CurrentAdmin
) -> WorkbookResponse:
    rows = await payroll.list_payroll_rows(session, actor.contractor, month)
    content = await asyncio.to_thread(build_payroll_workbook, actor.contractor.name, month, rows)
    return build_workbook_response(content, f"payroll-{month.start_date:%Y-%m}.xlsx")


@router.get("/client-statement/summary")
async def get_client_statement_summary(
    month: MonthQuery,
    session: DatabaseSession,
    actor: CurrentAdmin,
    site_code: SiteCodeQuery = "",
    client: ClientQuery = "",
) -> ClientStatementSummary:
    site_hours = client_statement.select_site_hours(
        actor.contractor, month, site_code=site_code, client=client
    )
    return await client_statement.get_statement_summary(session, site_hours)


@router.get("/client-statement", response_class=WorkbookResponse)
async def download_client_statement(
    month: MonthQuery,
    session: DatabaseSession,
    actor: CurrentAdmin,
    site_code: SiteCodeQuery = "",
    client: ClientQuery = "",
) -> WorkbookResponse:
    site_hours = client_statement.select_site_hours(
        actor.contractor, month, site_code=site_code, client=client
    )
    rows = await client_statement.list_statement_rows(session, site_hours)
    content = await asyncio.to_thread(build_statement_workbook, actor.contractor.name, month, rows)
    return build_workbook_response(content, f"client-statement-{month.start_date:%Y-%m}.xlsx")
