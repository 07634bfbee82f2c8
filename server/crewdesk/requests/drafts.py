"""Creates, edits and deletes requests that their owner can still change."""

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm.attributes import flag_modified

from crewdesk.core.errors import NotFoundError
from crewdesk.core.models import JsonObject
from crewdesk.decisions.models import Action
from crewdesk.decisions.service import select_active_approver_id
from crewdesk.requests import service
from crewdesk.requests.actions import begin_action, publish_request_change
from crewdesk.requests.models import ADMIN_DECIDED_TYPES, RequestType, ServiceRequest
from crewdesk.requests.payloads import parse_payload
from crewdesk.requests.rules.insurance import check_dependent_ownership
from crewdesk.requests.schemas import RequestCreateBody, RequestUpdateBody
from crewdesk.users.models import User

SERVER_COMPUTED_FIELDS = {"days"}


def normalize_payload(request_type: RequestType, payload: JsonObject) -> JsonObject:
    parsed_payload = parse_payload(request_type, payload)
    return parsed_payload.model_dump(mode="json", exclude=SERVER_COMPUTED_FIELDS)


async def create_draft(
    session: AsyncSession, actor: User, body: RequestCreateBody
) -> tuple[ServiceRequest, bool]:
    """Return the request with `body.id`, and whether this call created it."""
    is_for_admins = body.type in ADMIN_DECIDED_TYPES
    created_id = await session.scalar(
        insert(ServiceRequest)
        .values(
            id=body.id,
            contractor_id=actor.contractor_id,
            user_id=actor.id,
            approver_id=None if is_for_admins else select_active_approver_id(actor.approver_id),
            type=body.type,
            payload=normalize_payload(body.type, body.payload),
        )
        .on_conflict_do_nothing(index_elements=[ServiceRequest.id])
        .returning(ServiceRequest.id)
    )
    service_request = await service.get_visible_request(session, actor, body.id)
    if service_request.user_id != actor.id:
        raise NotFoundError("request", body.id)
    if created_id:
        await check_dependent_ownership(session, service_request)
        await service.attach_documents(session, service_request, body.document_ids)
        publish_request_change(session, service_request)
    return service_request, created_id is not None


async def update_request(
    session: AsyncSession, service_request: ServiceRequest, *, actor: User, body: RequestUpdateBody
) -> None:
    await begin_action(session, service_request, Action.EDIT, actor, body.version)
    service_request.payload = normalize_payload(service_request.type, body.payload)
    # The version also covers the attachments, so it advances even when the payload is unchanged.
    flag_modified(service_request, "payload")
    await check_dependent_ownership(session, service_request)
    await service.detach_documents(session, service_request)
    await service.attach_documents(session, service_request, body.document_ids)
    publish_request_change(session, service_request)


async def delete_draft(
    session: AsyncSession, service_request: ServiceRequest, *, actor: User, version: int
) -> None:
    await begin_action(session, service_request, Action.DELETE, actor, version)
    await session.delete(service_request)
    await session.flush()
    publish_request_change(session, service_request)
