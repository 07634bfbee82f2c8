"""Adds, edits and deletes the caller's own dependents."""

from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from crewdesk.core.clock import get_current_time
from crewdesk.core.error_codes import ErrorCode
from crewdesk.core.errors import BusinessRuleError, ConflictError, ForbiddenError, NotFoundError
from crewdesk.core.idempotency import find_created_record
from crewdesk.core.models import FIRST_VERSION
from crewdesk.decisions.models import Action
from crewdesk.dependents.models import Dependent
from crewdesk.dependents.schemas import DependentBody, DependentCreateBody, DependentUpdateBody
from crewdesk.dependents.service import get_visible_dependent, list_allowed_actions
from crewdesk.documents.models import Document
from crewdesk.documents.renewals import reset_predecessor_flags
from crewdesk.documents.service import publish_document_change
from crewdesk.events.publisher import ResourceName, publish_change
from crewdesk.requests.models import OPEN_STATUSES, RequestType, ServiceRequest
from crewdesk.users.access import lock_user
from crewdesk.users.models import User


def publish_dependent_change(session: AsyncSession, dependent: Dependent, owner: User) -> None:
    publish_change(
        session,
        ResourceName.DEPENDENT,
        dependent.id,
        contractor_id=owner.contractor_id,
        owner_id=owner.id,
    )


def authorize_action(dependent: Dependent, action: Action, actor: User, version: int) -> None:
    if action not in list_allowed_actions(dependent, actor):
        raise ForbiddenError(f"action={action} on dependent id={dependent.id} requires its owner")
    dependent.check_version(version)


async def mark_dependent_document(
    session: AsyncSession, owner: User, document_id: UUID
) -> Document:
    """Mark a document of `owner` as a dependent's. The row lock blocks a concurrent deletion."""
    document: Document | None = await session.scalar(
        update(Document)
        .where(Document.id == document_id, Document.owner_id == owner.id)
        .values(is_for_dependent=True, is_superseded=False)
        .returning(Document)
    )
    if document is None:
        raise NotFoundError("document", document_id)
    await reset_predecessor_flags(session, document)
    return document


def replace_document(
    session: AsyncSession, dependent: Dependent, document: Document | None
) -> None:
    for changed_document in {dependent.document, document}:
        if changed_document:
            publish_document_change(session, changed_document)
    dependent.document = document


async def save_dependent(
    session: AsyncSession, dependent: Dependent, owner: User, body: DependentBody
) -> None:
    today = owner.contractor.today
    if body.birth_date > today:
        raise BusinessRuleError(
            ErrorCode.DATE_IN_FUTURE,
            f"birth_date={body.birth_date} is after today={today}",
            field="birthDate",
        )
    document = (
        await mark_dependent_document(session, owner, body.document_id)
        if body.document_id
        else None
    )
    replace_document(session, dependent, document)
    dependent.full_name = body.full_name
    dependent.relation = body.relation
    dependent.birth_date = body.birth_date
    session.add(dependent)
    await session.flush()
    publish_dependent_change(session, dependent, owner)


async def create_dependent(
    session: AsyncSession, actor: User, body: DependentCreateBody
) -> Dependent:
    is_own = Dependent.user_id == actor.id
    if created_dependent := await find_created_record(
        session, Dependent, body.id, scope_filter=is_own
    ):
        dependent = await get_visible_dependent(session, actor, created_dependent.id)
        dependent.check_version(FIRST_VERSION)
    else:
        dependent = Dependent(id=body.id, user_id=actor.id)
    await save_dependent(session, dependent, actor, body)
    return dependent


async def update_dependent(
    session: AsyncSession, dependent: Dependent, *, actor: User, body: DependentUpdateBody
) -> None:
    authorize_action(dependent, Action.EDIT, actor, body.version)
    await save_dependent(session, dependent, actor, body)


async def check_no_open_request(session: AsyncSession, dependent: Dependent) -> None:
    open_request = await session.scalar(
        select(ServiceRequest)
        .where(
            ServiceRequest.user_id == dependent.user_id,
            ServiceRequest.type == RequestType.INSURANCE,
            ServiceRequest.status.in_(OPEN_STATUSES),
            ServiceRequest.payload.contains({"dependentIds": [str(dependent.id)]}),
        )
        .order_by(ServiceRequest.created_at)
        .limit(1)
    )
    if open_request:
        raise ConflictError(
            ErrorCode.DEPENDENT_ON_OPEN_REQUEST,
            f"dependent id={dependent.id} is on open request number={open_request.number}",
            params={
                "requestId": open_request.id,
                "number": open_request.number,
                "fullName": dependent.full_name,
            },
        )


async def delete_dependent(
    session: AsyncSession, dependent: Dependent, *, actor: User, version: int
) -> None:
    authorize_action(dependent, Action.DELETE, actor, version)
    await lock_user(session, actor)
    await check_no_open_request(session, dependent)
    replace_document(session, dependent, None)
    dependent.deleted_at = get_current_time()
    publish_dependent_change(session, dependent, actor)
