"""Decides which documents are current and which a newer one has superseded."""

from sqlalchemy import ColumnElement, and_, exists, or_, update
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from crewdesk.contractors.models import Contractor
from crewdesk.dependents.models import Dependent
from crewdesk.documents.models import Document


def build_current_filter() -> ColumnElement[bool]:
    """Match each user's newest own document of a type, and each dependent's ID document."""
    newer_document = aliased(Document)
    has_newer_own_document = exists().where(
        newer_document.owner_id == Document.owner_id,
        newer_document.doc_type == Document.doc_type,
        newer_document.uploaded_at > Document.uploaded_at,
        ~newer_document.is_for_dependent,
        ~Document.is_for_dependent,
    )
    is_on_dependent = exists().where(Dependent.document_id == Document.id)
    return and_(~has_newer_own_document, or_(~Document.is_for_dependent, is_on_dependent))


async def update_superseded_flags(session: AsyncSession, contractor: Contractor) -> None:
    is_superseded = ~build_current_filter()
    await session.execute(
        update(Document)
        .where(Document.contractor_id == contractor.id, Document.is_superseded != is_superseded)
        .values(is_superseded=is_superseded)
        .execution_options(synchronize_session=False)
    )


async def reset_predecessor_flags(session: AsyncSession, document: Document) -> None:
    """Call when `document` ceases to be its owner's own, which makes an older one current."""
    if document.owner_id is None or document.is_superseded:
        return
    await session.execute(
        update(Document)
        .where(
            Document.owner_id == document.owner_id,
            Document.doc_type == document.doc_type,
            Document.is_superseded,
        )
        .values(is_superseded=False)
    )
