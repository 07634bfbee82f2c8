from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter, BackgroundTasks

from crewdesk.auth.dependencies import CurrentAdmin
from crewdesk.candidates import service, workflow
from crewdesk.candidates.models import CandidateStage
from crewdesk.candidates.schemas import (
    CandidateCounts,
    CandidateCreateBody,
    CandidateDetail,
    CandidateUpdateBody,
)
from crewdesk.core.pagination import Page, PageQuery
from crewdesk.core.resources import AppResources, DatabaseSession
from crewdesk.core.schemas import Version
from crewdesk.core.search import SearchQuery

router = APIRouter(prefix="/candidates", tags=["candidates"])


@router.get("")
async def list_candidates(
    session: DatabaseSession,
    actor: CurrentAdmin,
    page: PageQuery,
    search: SearchQuery = "",
    stage: CandidateStage | None = None,
) -> Page[CandidateDetail]:
    return await service.list_candidates(session, actor, page, search=search, stage=stage)


@router.get("/counts")
async def count_candidates(
    session: DatabaseSession, actor: CurrentAdmin, search: SearchQuery = ""
) -> CandidateCounts:
    return await service.count_candidates(session, actor, search=search)


@router.post("", status_code=HTTPStatus.CREATED)
async def create_candidate(
    body: CandidateCreateBody, session: DatabaseSession, actor: CurrentAdmin
) -> CandidateDetail:
    candidate = await workflow.create_candidate(session, actor, body)
    return await service.get_candidate_detail(session, candidate)


@router.get("/{candidate_id}")
async def get_candidate(
    candidate_id: UUID, session: DatabaseSession, actor: CurrentAdmin
) -> CandidateDetail:
    candidate = await service.get_candidate(session, actor, candidate_id)
    return await service.get_candidate_detail(session, candidate)


@router.put("/{candidate_id}")
async def update_candidate(
    candidate_id: UUID,
    body: CandidateUpdateBody,
    session: DatabaseSession,
    actor: CurrentAdmin,
    resources: AppResources,
    background_tasks: BackgroundTasks,
) -> CandidateDetail:
    candidate = await service.get_candidate(session, actor, candidate_id, for_update=True)
    await workflow.update_candidate(
        session,
        candidate,
        actor=actor,
        body=body,
        storage_directory=resources.settings.storage_directory,
        background_tasks=background_tasks,
    )
    return await service.get_candidate_detail(session, candidate)


@router.delete("/{candidate_id}", status_code=HTTPStatus.NO_CONTENT)
async def delete_candidate(
    candidate_id: UUID,
    version: Version,
    session: DatabaseSession,
    actor: CurrentAdmin,
    resources: AppResources,
    background_tasks: BackgroundTasks,
) -> None:
    candidate = await service.get_candidate(session, actor, candidate_id, for_update=True)
    await workflow.delete_candidate(
        session,
        candidate,
        version=version,
        storage_directory=resources.settings.storage_directory,
        background_tasks=background_tasks,
    )


@router.delete("/{candidate_id}/documents/{document_id}", status_code=HTTPStatus.NO_CONTENT)
async def delete_candidate_document(
    candidate_id: UUID,
    document_id: UUID,
    session: DatabaseSession,
    actor: CurrentAdmin,
    resources: AppResources,
    background_tasks: BackgroundTasks,
) -> None:
    candidate = await service.get_candidate(session, actor, candidate_id, for_update=True)
    await workflow.delete_candidate_document(
        session,
        candidate,
        document_id,
        storage_directory=resources.settings.storage_directory,
        background_tasks=background_tasks,
    )
