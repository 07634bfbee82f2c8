"""Finds the documents whose expiry needs attention."""

from datetime import date, timedelta
from typing import Any

from sqlalchemy import Label, Row, Select, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from crewdesk.contractors.models import Contractor
from crewdesk.core.pagination import Page, PageParams, fetch_page
from crewdesk.dependents.models import Dependent
from crewdesk.documents.models import Document, DocumentType
from crewdesk.documents.renewals import build_current_filter
from crewdesk.documents.schemas import DocumentSummary, ExpiringDocument
from crewdesk.users.access import build_visibility_filter
from crewdesk.users.models import User, UserStatus

EXPIRY_THRESHOLD_DAYS = (90, 30, 7)
TRAVEL_DOCUMENT_TYPES = (DocumentType.PASSPORT, DocumentType.VISA, DocumentType.ID)


def select_dependent_name() -> Label[str]:
    """Select the name of the dependent whose ID document the enclosing query's Document is."""
    return (
        select(func.min(Dependent.full_name))
        .where(Dependent.document_id == Document.id)
        .label("dependent_name")
    )


def select_expiring_documents(contractor: Contractor) -> Select[Document, User, str]:
    """Select the current documents that have expired or have reached the first threshold."""
    last_expiry_date = contractor.today + timedelta(days=max(EXPIRY_THRESHOLD_DAYS))
    return (
        select(Document, User, select_dependent_name())
        .join(User, User.id == Document.owner_id)
        .where(
            Document.contractor_id == contractor.id,
            Document.expiry_date <= last_expiry_date,
            ~Document.is_superseded,
            User.status != UserStatus.DISABLED,
            build_current_filter(),
        )
    )


def build_expiring_document(row: Row[*tuple[Any, ...]], today: date) -> ExpiringDocument:
    return ExpiringDocument(
        **dict(DocumentSummary.model_validate(row.Document)),
        days_left=(row.Document.expiry_date - today).days,
        owner=row.User,
        dependent_name=row.dependent_name,
    )


async def list_expiring_documents(
    session: AsyncSession, actor: User, page: PageParams
) -> Page[ExpiringDocument]:
    today = actor.contractor.today
    return await fetch_page(
        session,
        select_expiring_documents(actor.contractor).where(build_visibility_filter(actor)),
        page,
        sort_columns=[Document.expiry_date, Document.id],
        build_item=lambda row: build_expiring_document(row, today),
    )


async def count_expiring_documents(session: AsyncSession, actor: User) -> int:
    result = await session.execute(
        select_expiring_documents(actor.contractor)
        .where(build_visibility_filter(actor))
        .with_only_columns(func.count(Document.id))
    )
    return result.scalar_one()


async def list_expired_travel_documents(
    session: AsyncSession, owner: User, on_date: date
) -> list[Document]:
    """List the current passport, visa and ID of `owner` that expire before `on_date`."""
    documents = await session.scalars(
        select(Document)
        .where(
            Document.owner_id == owner.id,
            Document.doc_type.in_(TRAVEL_DOCUMENT_TYPES),
            Document.expiry_date < on_date,
            ~Document.is_for_dependent,
            build_current_filter(),
        )
        .order_by(Document.expiry_date, Document.id)
    )
    return list(documents)
