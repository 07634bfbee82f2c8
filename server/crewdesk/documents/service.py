"""Reads and deletes documents. Uploading belongs to upload.py."""

from pathlib import Path
from typing import Any
from uuid import UUID

from fastapi import BackgroundTasks
from sqlalchemy import ColumnElement, Row, Select, delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from crewdesk.core.error_codes import ErrorCode
from crewdesk.core.errors import ConflictError, ForbiddenError, NotFoundError
from crewdesk.core.pagination import Page, PageParams, fetch_page
from crewdesk.decisions.models import Action
from crewdesk.documents import storage
from crewdesk.documents.expiry import select_dependent_name
from crewdesk.documents.holders import build_attached_filter, find_holder_params
from crewdesk.documents.models import Document, DocumentType
from crewdesk.documents.renewals import build_current_filter, reset_predecessor_flags
from crewdesk.documents.schemas import DocumentDetail, DocumentSummary
from crewdesk.events.publisher import ResourceName, publish_change
from crewdesk.users.access import build_visibility_filter
from crewdesk.users.models import Role, User


def publish_document_change(session: AsyncSession, document: Document) -> None:
    if document.candidate_id:
        # Published as a change of the candidate, which reaches administrators only.
        resource, record_id = ResourceName.CANDIDATE, document.candidate_id
    else:
        resource, record_id = ResourceName.DOCUMENT, document.id
    publish_change(
        session,
        resource,
        record_id,
        contractor_id=document.contractor_id,
        owner_id=document.owner_id,
    )


def select_visible_documents(actor: User) -> Select[Document]:
    if actor.role == Role.ADMIN:
        # Includes the candidates' files, which have no owner.
        return select(Document).where(Document.contractor_id == actor.contractor_id)
    return select(Document).join(User).where(build_visibility_filter(actor))


def select_document_details(actor: User) -> Select[*tuple[Any, ...]]:
    return select_visible_documents(actor).add_columns(
        select_dependent_name(),
        build_current_filter().label("is_current"),
        build_attached_filter().label("is_attached"),
    )


def has_delete_permission(actor: User, document: Document) -> bool:
    return actor.id == document.owner_id or actor.role == Role.ADMIN


def build_document_detail(row: Row[*tuple[Any, ...]], actor: User) -> DocumentDetail:
    can_delete = has_delete_permission(actor, row.Document) and not row.is_attached
    return DocumentDetail(
        **dict(DocumentSummary.model_validate(row.Document)),
        dependent_name=row.dependent_name,
        is_current=row.is_current,
        is_attached=row.is_attached,
        allowed_actions=[Action.DELETE] if can_delete else [],
    )


async def get_visible_document(
    session: AsyncSession, actor: User, document_id: UUID, *, for_update: bool = False
) -> Document:
    statement = select_visible_documents(actor).where(Document.id == document_id)
    if for_update:
        statement = statement.with_for_update(of=Document)
    document = await session.scalar(statement)
    if document is None:
        raise NotFoundError("document", document_id)
    return document


async def get_document_detail(
    session: AsyncSession, actor: User, document_id: UUID
) -> DocumentDetail:
    result = await session.execute(select_document_details(actor).where(Document.id == document_id))
    row = result.one_or_none()
    if row is None:
        raise NotFoundError("document", document_id)
    return build_document_detail(row, actor)


async def list_documents(
    session: AsyncSession,
    owner: User,
    page: PageParams,
    *,
    actor: User,
    doc_type: DocumentType | None,
) -> Page[DocumentDetail]:
    statement = select_document_details(actor).where(Document.owner_id == owner.id)
    if doc_type:
        statement = statement.where(Document.doc_type == doc_type)
    return await fetch_page(
        session,
        statement,
        page,
        sort_columns=[Document.doc_type, Document.uploaded_at, Document.id],
        descending=True,
        build_item=lambda row: build_document_detail(row, actor),
    )


async def authorize_deletion(session: AsyncSession, actor: User, document_id: UUID) -> None:
    """Lock the document until commit, and check that `actor` may delete it."""
    # The lock waits for a concurrent attach to commit, so the holder query then finds it.
    document = await get_visible_document(session, actor, document_id, for_update=True)
    if not has_delete_permission(actor, document):
        raise ForbiddenError(f"deleting document id={document_id} requires its owner or an admin")
    if holder_params := await find_holder_params(session, document):
        raise ConflictError(
            ErrorCode.DOCUMENT_ATTACHED,
            f"document id={document_id} is attached to a {holder_params['holder']}",
            params=holder_params,
        )


async def delete_documents(
    session: AsyncSession,
    document_filter: ColumnElement[bool],
    *,
    storage_directory: Path,
    background_tasks: BackgroundTasks,
) -> None:
    """Delete the rows that match `document_filter` now, and their files after the commit."""
    documents = list(
        await session.scalars(delete(Document).where(document_filter).returning(Document))
    )
    for document in documents:
        await reset_predecessor_flags(session, document)
        publish_document_change(session, document)
    storage_keys = [document.storage_key for document in documents]
    background_tasks.add_task(storage.delete_files, storage_directory, storage_keys)
