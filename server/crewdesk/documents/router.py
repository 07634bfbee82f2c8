from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, BackgroundTasks, Form, Query
from fastapi.responses import StreamingResponse

from crewdesk.auth.dependencies import CurrentAdmin, CurrentUser
from crewdesk.core.pagination import Page, PageQuery
from crewdesk.core.resources import AppResources, DatabaseSession
from crewdesk.documents import expiry, service
from crewdesk.documents.download import build_file_response
from crewdesk.documents.models import Document, DocumentType
from crewdesk.documents.schemas import DocumentDetail, DocumentUploadForm, ExpiringDocument
from crewdesk.documents.storage_errors import StorageRoute
from crewdesk.documents.upload import create_document
from crewdesk.documents.validation import SUPPORTED_MIME_TYPES
from crewdesk.users.access import get_visible_user
from crewdesk.users.fields import UserIdQuery

router = APIRouter(prefix="/documents", tags=["documents"], route_class=StorageRoute)


@router.get("")
async def list_documents(
    session: DatabaseSession,
    actor: CurrentUser,
    page: PageQuery,
    user_id: UserIdQuery = None,
    doc_type: Annotated[DocumentType | None, Query(alias="docType")] = None,
) -> Page[DocumentDetail]:
    """Grouped by type, newest first within a type."""
    owner = await get_visible_user(session, actor, user_id)
    return await service.list_documents(session, owner, page, actor=actor, doc_type=doc_type)


@router.post("", status_code=HTTPStatus.CREATED)
async def upload_document(
    form: Annotated[DocumentUploadForm, Form(media_type="multipart/form-data")],
    session: DatabaseSession,
    actor: CurrentUser,
    resources: AppResources,
) -> DocumentDetail:
    return await create_document(session, actor, form, resources.settings.storage_directory)


@router.get("/expiring")
async def list_expiring_documents(
    session: DatabaseSession, actor: CurrentAdmin, page: PageQuery
) -> Page[ExpiringDocument]:
    """Current documents that have expired or expire within 90 days, earliest first."""
    return await expiry.list_expiring_documents(session, actor, page)


@router.get("/{document_id}")
async def get_document(
    document_id: UUID, session: DatabaseSession, actor: CurrentUser
) -> DocumentDetail:
    return await service.get_document_detail(session, actor, document_id)


@router.get(
    "/{document_id}/file",
    response_class=StreamingResponse,
    responses={200: {"content": {mime_type: {} for mime_type in SUPPORTED_MIME_TYPES}}},
)
async def download_document(
    document_id: UUID, session: DatabaseSession, actor: CurrentUser, resources: AppResources
) -> StreamingResponse:
    document = await service.get_visible_document(session, actor, document_id)
    return await build_file_response(document, resources.settings.storage_directory)


@router.delete("/{document_id}", status_code=HTTPStatus.NO_CONTENT)
async def delete_document(
    document_id: UUID,
    session: DatabaseSession,
    actor: CurrentUser,
    resources: AppResources,
    background_tasks: BackgroundTasks,
) -> None:
    await service.authorize_deletion(session, actor, document_id)
    await service.delete_documents(
        session,
        Document.id == document_id,
        storage_directory=resources.settings.storage_directory,
        background_tasks=background_tasks,
    )
