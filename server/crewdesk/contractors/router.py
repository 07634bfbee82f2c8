import asyncio

from fastapi import APIRouter

from crewdesk.auth.dependencies import CurrentAdmin, CurrentUser
from crewdesk.contractors import service, workflow
from crewdesk.contractors.options import ContractorOptions, build_contractor_options
from crewdesk.contractors.schemas import ContractorDetail, ContractorUpdateBody
from crewdesk.core.resources import DatabaseSession

router = APIRouter(prefix="/contractor", tags=["contractors"])


@router.get("")
async def get_contractor(session: DatabaseSession, actor: CurrentUser) -> ContractorDetail:
    return await service.build_contractor_detail(session, actor.contractor)


@router.put("")
async def update_contractor(
    body: ContractorUpdateBody, session: DatabaseSession, actor: CurrentAdmin
) -> ContractorDetail:
    await workflow.update_settings(session, actor, body)
    return await service.build_contractor_detail(session, actor.contractor)


@router.get("/options")
async def get_contractor_options(actor: CurrentAdmin) -> ContractorOptions:
    return await asyncio.to_thread(build_contractor_options, actor.language)
