from http import HTTPStatus

from fastapi import APIRouter

from crewdesk.auth.dependencies import CurrentAdmin
from crewdesk.core.resources import DatabaseSession
from crewdesk.invitations import password_sheet, service
from crewdesk.invitations.schemas import InvitationProgress, PasswordSheet, PasswordSheetBody

router = APIRouter(prefix="/invitations", tags=["invitations"])


@router.post("/send", status_code=HTTPStatus.ACCEPTED)
async def send_invitations(session: DatabaseSession, actor: CurrentAdmin) -> InvitationProgress:
    await service.queue_invitations(session, actor.contractor_id)
    return await service.get_invitation_progress(session, actor.contractor_id)


@router.get("/progress")
async def get_invitation_progress(
    session: DatabaseSession, actor: CurrentAdmin
) -> InvitationProgress:
    return await service.get_invitation_progress(session, actor.contractor_id)


@router.post("/password-sheet")
async def create_password_sheet(
    body: PasswordSheetBody, session: DatabaseSession, actor: CurrentAdmin
) -> PasswordSheet:
    return await password_sheet.create_password_sheet(session, actor, body.user_ids)
