"""Creates, edits and deletes candidates together with their files."""

from pathlib import Path
from uuid import UUID

from fastapi import BackgroundTasks
from sqlalchemy import and_, or_, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm.attributes import flag_modified

from crewdesk.candidates.hiring import check_not_linked
from crewdesk.candidates.models import Candidate, CandidateStage
from crewdesk.candidates.schemas import CandidateBody, CandidateCreateBody, CandidateUpdateBody
from crewdesk.candidates.service import publish_candidate_change
from crewdesk.core.errors import NotFoundError
from crewdesk.core.idempotency import find_created_record
from crewdesk.core.models import FIRST_VERSION
from crewdesk.documents.models import Document
from crewdesk.documents.renewals import reset_predecessor_flags
from crewdesk.documents.service import (
    authorize_deletion,
    delete_documents,
    publish_document_change,
)
from crewdesk.users.models import User


def apply_candidate_fields(candidate: Candidate, body: CandidateBody) -> None:
    candidate.full_name = body.full_name
    candidate.email = body.email
    candidate.phone = body.phone or None
    candidate.stage = body.stage
    candidate.notes = body.notes


async def attach_documents(
    session: AsyncSession, candidate: Candidate, actor: User, document_ids: list[UUID]
) -> None:
    """Move the uploads of `actor` among `document_ids` to the candidate."""
    result = await session.scalars(
        select(Document)
        .where(
            Document.id.in_(document_ids),
            or_(Document.candidate_id == candidate.id, Document.owner_id == actor.id),
        )
        .order_by(Document.id)
        .with_for_update()
    )
    documents = result.all()
    if unknown_ids := set(document_ids) - {document.id for document in documents}:
        raise NotFoundError("document", unknown_ids.pop())

    uploads = [document for document in documents if document.owner_id == actor.id]
    for upload in uploads:
        # The file leaves the actor's documents, which is permitted exactly when deleting it is.
        await authorize_deletion(session, actor, upload.id)
        await reset_predecessor_flags(session, upload)
        publish_document_change(session, upload)
        upload.owner_id = None
        upload.candidate_id = candidate.id
        upload.is_superseded = False


async def create_candidate(
    session: AsyncSession, actor: User, body: CandidateCreateBody
) -> Candidate:
    is_in_contractor = Candidate.contractor_id == actor.contractor_id
    if candidate := await find_created_record(
        session, Candidate, body.id, scope_filter=is_in_contractor
    ):
        candidate.check_version(FIRST_VERSION)
    else:
        candidate = Candidate(id=body.id, contractor_id=actor.contractor_id)
    apply_candidate_fields(candidate, body)
    session.add(candidate)
    await session.flush()
    if body.document_ids:
        await attach_documents(session, candidate, actor, body.document_ids)
    publish_candidate_change(session, candidate)
    return candidate


async def update_candidate(
    session: AsyncSession,
    candidate: Candidate,
    *,
    actor: User,
    body: CandidateUpdateBody,
    storage_directory: Path,
    background_tasks: BackgroundTasks,
) -> None:
    candidate.check_version(body.version)
    if body.stage != CandidateStage.HIRED or body.document_ids:
        check_not_linked(candidate)
    apply_candidate_fields(candidate, body)
    # The version also covers documentIds, so it advances even when no column has changed.
    flag_modified(candidate, "stage")
    if body.document_ids is not None:
        await attach_documents(session, candidate, actor, body.document_ids)
        await delete_documents(
            session,
            and_(Document.candidate_id == candidate.id, Document.id.not_in(body.document_ids)),
            storage_directory=storage_directory,
            background_tasks=background_tasks,
        )
    publish_candidate_change(session, candidate)


async def delete_candidate_document(
    session: AsyncSession,
    candidate: Candidate,
    document_id: UUID,
    *,
    storage_directory: Path,
    background_tasks: BackgroundTasks,
) -> None:
    document_filter = and_(Document.id == document_id, Document.candidate_id == candidate.id)
    if not await session.scalar(select(Document.id).where(document_filter)):
        raise NotFoundError("document", document_id)
    await delete_documents(
        session,
        document_filter,
        storage_directory=storage_directory,
        background_tasks=background_tasks,
    )


async def delete_candidate(
    session: AsyncSession,
    candidate: Candidate,
    *,
    version: int,
    storage_directory: Path,
    background_tasks: BackgroundTasks,
) -> None:
    candidate.check_version(version)
    await delete_documents(
        session,
        Document.candidate_id == candidate.id,
        storage_directory=storage_directory,
        background_tasks=background_tasks,
    )
    await session.delete(candidate)
    publish_candidate_change(session, candidate)
