"""Reads candidates. Changes belong to workflow.py and hiring.py."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, and_, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from crewdesk.candidates.models import Candidate, CandidateStage
from crewdesk.candidates.schemas import (
    CandidateAction,
    CandidateAttributes,
    CandidateCounts,
    CandidateDetail,
)
from crewdesk.core.database import force_custom_plans
from crewdesk.core.errors import NotFoundError
from crewdesk.core.pagination import Page, PageParams, fetch_page
from crewdesk.core.search import build_search_filter
from crewdesk.documents.models import Document
from crewdesk.events.publisher import ResourceName, publish_change
from crewdesk.users.models import User

LINKED_CANDIDATE_ACTIONS = [CandidateAction.EDIT, CandidateAction.DELETE]


def publish_candidate_change(session: AsyncSession, candidate: Candidate) -> None:
    publish_change(
        session, ResourceName.CANDIDATE, candidate.id, contractor_id=candidate.contractor_id
    )


async def get_candidate(
    session: AsyncSession, actor: User, candidate_id: UUID, *, for_update: bool = False
) -> Candidate:
    statement = select(Candidate).where(
        Candidate.id == candidate_id, Candidate.contractor_id == actor.contractor_id
    )
    if for_update:
        statement = statement.with_for_update()
    candidate = await session.scalar(statement)
    if candidate is None:
        raise NotFoundError("candidate", candidate_id)
    return candidate


async def list_candidate_documents(
    session: AsyncSession, candidate_ids: Sequence[UUID]
) -> Sequence[Document]:
    documents = await session.scalars(
        select(Document)
        .where(Document.candidate_id.in_(candidate_ids))
        .order_by(Document.uploaded_at, Document.id)
    )
    return documents.all()


def build_candidate_detail(
    candidate: CandidateAttributes, documents: Sequence[Document]
) -> CandidateDetail:
    """`documents` may include those of other candidates."""
    own_documents = [document for document in documents if document.candidate_id == candidate.id]
    return CandidateDetail(
        **dict(candidate),
        document_ids=[document.id for document in own_documents],
        documents=own_documents,
        allowed_actions=LINKED_CANDIDATE_ACTIONS if candidate.user_id else list(CandidateAction),
    )


async def get_candidate_detail(session: AsyncSession, candidate: Candidate) -> CandidateDetail:
    documents = await list_candidate_documents(session, [candidate.id])
    return build_candidate_detail(CandidateAttributes.model_validate(candidate), documents)


def build_list_filter(actor: User, search: str) -> ColumnElement[bool]:
    return and_(
        Candidate.contractor_id == actor.contractor_id,
        build_search_filter(search, Candidate.search_text),
    )


async def list_candidates(
    session: AsyncSession,
    actor: User,
    page: PageParams,
    *,
    search: str,
    stage: CandidateStage | None,
) -> Page[CandidateDetail]:
    if search:
        await force_custom_plans(session)
    statement = select(Candidate).where(build_list_filter(actor, search))
    if stage:
        statement = statement.where(Candidate.stage == stage)
    candidate_page = await fetch_page(
        session,
        statement,
        page,
        sort_columns=[Candidate.created_at, Candidate.id],
        descending=True,
        build_item=lambda row: CandidateAttributes.model_validate(row.Candidate),
    )
    candidates = candidate_page.items
    documents = await list_candidate_documents(session, [candidate.id for candidate in candidates])
    return Page(
        items=[build_candidate_detail(candidate, documents) for candidate in candidates],
        next_cursor=candidate_page.next_cursor,
    )


async def count_candidates(session: AsyncSession, actor: User, *, search: str) -> CandidateCounts:
    statement = select(
        func.count().label("total"),
        *(
            func.count().filter(Candidate.stage == stage).label(stage.value)
            for stage in CandidateStage
        ),
    ).where(build_list_filter(actor, search))
    return CandidateCounts.model_validate((await session.execute(statement)).one())
