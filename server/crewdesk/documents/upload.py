"""Stores an upload. The file is durable before its row is committed.

This workflow commits its own transaction, because the outcome decides whether the file is kept.
"""

import asyncio
from pathlib import Path

from sqlalchemy import and_, exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from crewdesk.candidates.hiring import lock_unlinked_candidate
from crewdesk.core.errors import NotFoundError
from crewdesk.core.idempotency import find_created_record
from crewdesk.documents import service, storage, validation
from crewdesk.documents.models import Document
from crewdesk.documents.schemas import DocumentDetail, DocumentUploadForm
from crewdesk.users.models import Role, User


async def build_document(actor: User, form: DocumentUploadForm) -> Document:
    """Validate the file of `form` and return its row, which has no storage_key yet."""
    validation.validate_file_size(form.file.size)
    mime_type = await validation.detect_mime_type(form.file)
    file_name = validation.parse_file_name(form.file.filename)
    validation.validate_file_extension(file_name, mime_type)
    return Document(
        id=form.id,
        contractor_id=actor.contractor_id,
        owner_id=None if form.candidate_id else actor.id,
        candidate_id=form.candidate_id,
        doc_type=form.doc_type,
        file_name=file_name,
        mime_type=mime_type,
        size_bytes=form.file.size,
        expiry_date=form.expiry_date,
        is_for_dependent=form.is_for_dependent,
    )


async def reconcile_pending_file(
    session: AsyncSession, storage_directory: Path, storage_key: str
) -> None:
    """Keep the file with `storage_key` if its row was committed, and delete it otherwise."""
    if await session.scalar(select(exists().where(Document.storage_key == storage_key))):
        await asyncio.to_thread(storage.delete_pending_marker, storage_directory, storage_key)
    else:
        await asyncio.to_thread(storage.delete_files, storage_directory, [storage_key])


async def insert_document(session: AsyncSession, actor: User, document: Document) -> None:
    """Insert `document`, unless an earlier upload with its id has done so."""
    is_same_holder = and_(
        Document.contractor_id == document.contractor_id, Document.owner_id == document.owner_id
    )
    if await find_created_record(session, Document, document.id, scope_filter=is_same_holder):
        return
    if document.candidate_id:
        await lock_unlinked_candidate(session, actor, document.candidate_id)
    session.add(document)
    await session.flush()
    service.publish_document_change(session, document)


async def create_document(
    session: AsyncSession, actor: User, form: DocumentUploadForm, storage_directory: Path
) -> DocumentDetail:
    if form.candidate_id and actor.role != Role.ADMIN:
        raise NotFoundError("candidate", form.candidate_id)
    # Ends the authentication's transaction, so that a slow disk holds no pooled connection.
    await session.commit()
    document = await build_document(actor, form)
    storage_key = await storage.write_pending_file(storage_directory, form.file)
    document.storage_key = storage_key
    try:
        await insert_document(session, actor, document)
        detail = await service.get_document_detail(session, actor, document.id)
        await session.commit()
    except Exception:
        await session.rollback()
        # A connection that fails during COMMIT may have committed the row nevertheless.
        await reconcile_pending_file(session, storage_directory, storage_key)
        raise
    await reconcile_pending_file(session, storage_directory, storage_key)
    return detail
