"""The records that reference a document and thereby block its deletion."""

from sqlalchemy import ColumnElement, exists, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from crewdesk.candidates.models import Candidate
from crewdesk.core.errors import ErrorParams
from crewdesk.dependents.models import Dependent
from crewdesk.documents.models import Document
from crewdesk.requests.models import Attachment, ServiceRequest


def build_attached_filter() -> ColumnElement[bool]:
    return or_(
        Document.candidate_id.is_not(None),
        exists().where(Dependent.document_id == Document.id),
        exists().where(Attachment.document_id == Document.id),
    )


async def find_holder_params(session: AsyncSession, document: Document) -> ErrorParams | None:
    """Return the error params that name one holder of `document`, or None if it has none."""
    if document.candidate_id:
        candidate = await session.get_one(Candidate, document.candidate_id)
        return {"holder": "candidate", "candidateId": candidate.id, "fullName": candidate.full_name}

    service_request = await session.scalar(
        select(ServiceRequest)
        .join(Attachment)
        .where(Attachment.document_id == document.id)
        .order_by(ServiceRequest.number.nulls_last())
        .limit(1)
    )
    if service_request:
        return {
            "holder": "request" if service_request.number else "draft",
            "requestId": service_request.id,
            "requestType": service_request.type,
            "number": service_request.number,
        }

    dependent = await session.scalar(select(Dependent).where(Dependent.document_id == document.id))
    if dependent:
        return {"holder": "dependent", "dependentId": dependent.id, "fullName": dependent.full_name}
    return None
