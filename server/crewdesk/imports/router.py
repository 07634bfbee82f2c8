import asyncio
from typing import Annotated

from fastapi import APIRouter, Query, UploadFile

from crewdesk.auth.dependencies import CurrentAdmin
from crewdesk.core.resources import DatabaseSession
from crewdesk.documents.validation import validate_file_size
from crewdesk.imports import workflow
from crewdesk.imports.schemas import ImportErrorResponse, ImportResult
from crewdesk.imports.template import build_import_template
from crewdesk.spreadsheets.responses import WorkbookResponse, build_workbook_response

router = APIRouter(prefix="/users/import", tags=["imports"])


@router.post(
    "", responses={422: {"model": ImportErrorResponse, "description": "Nothing was imported"}}
)
async def import_users(
    file: UploadFile,
    session: DatabaseSession,
    actor: CurrentAdmin,
    is_dry_run: Annotated[
        bool, Query(alias="dryRun", description="Preview without saving.")
    ] = False,
) -> ImportResult:
    validate_file_size(file.size)
    return await workflow.import_users(session, actor, await file.read(), is_dry_run=is_dry_run)


@router.get("/template", response_class=WorkbookResponse)
async def download_import_template(_: CurrentAdmin) -> WorkbookResponse:
    content = await asyncio.to_thread(build_import_template)
    return build_workbook_response(content, "crewdesk-users.xlsx")
