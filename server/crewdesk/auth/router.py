from contextlib import suppress
from http import HTTPStatus

from fastapi import APIRouter, BackgroundTasks

from crewdesk.auth import password_workflow, sign_in_workflow
from crewdesk.auth.dependencies import CurrentAuthSession
from crewdesk.auth.schemas import (
    AuthenticatedStep,
    ChallengeBody,
    ChallengeStep,
    ChangePasswordBody,
    ForgotPasswordBody,
    LoginBody,
    RefreshTokenBody,
    SetPasswordBody,
    SignInStep,
    VerifyCodeBody,
)
from crewdesk.auth.sessions import revoke_auth_session, rotate_refresh_token
from crewdesk.auth.steps import build_authenticated_step, build_challenge_step, build_sign_in_step
from crewdesk.auth.tokens import decode_challenge_token, decode_refresh_token
from crewdesk.core.errors import AuthenticationError
from crewdesk.core.mail import send_secret_mail
from crewdesk.core.resources import AppResources, DatabaseSession

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/login")
async def log_in(
    body: LoginBody,
    session: DatabaseSession,
    resources: AppResources,
    background_tasks: BackgroundTasks,
) -> SignInStep:
    result, mail = await sign_in_workflow.start_sign_in(session, body.email, body.password)
    if mail:
        background_tasks.add_task(send_secret_mail, resources.mailer, mail)
    return await build_sign_in_step(session, resources.settings, result)


@router.post("/verify-code")
async def verify_code(
    body: VerifyCodeBody, session: DatabaseSession, resources: AppResources
) -> SignInStep:
    challenge_id = decode_challenge_token(resources.settings, body.challenge_token)
    result = await sign_in_workflow.complete_code_challenge(session, challenge_id, body.code)
    return await build_sign_in_step(session, resources.settings, result)


@router.post("/resend-code", status_code=HTTPStatus.NO_CONTENT)
async def resend_code(
    body: ChallengeBody,
    session: DatabaseSession,
    resources: AppResources,
    background_tasks: BackgroundTasks,
) -> None:
    challenge_id = decode_challenge_token(resources.settings, body.challenge_token)
    mail = await sign_in_workflow.resend_code(session, challenge_id)
    if mail:
        background_tasks.add_task(send_secret_mail, resources.mailer, mail)


@router.post("/set-password")
async def set_password(
    body: SetPasswordBody, session: DatabaseSession, resources: AppResources
) -> AuthenticatedStep:
    challenge_id = decode_challenge_token(resources.settings, body.challenge_token)
    auth_session = await password_workflow.set_password(session, challenge_id, body.password)
    return await build_authenticated_step(session, resources.settings, auth_session)


@router.post("/forgot-password")
async def start_password_reset(
    body: ForgotPasswordBody,
    session: DatabaseSession,
    resources: AppResources,
    background_tasks: BackgroundTasks,
) -> ChallengeStep:
    challenge, mail = await sign_in_workflow.start_password_reset(session, body.email)
    if mail:
        background_tasks.add_task(send_secret_mail, resources.mailer, mail)
    return build_challenge_step(resources.settings, challenge)


@router.post("/change-password", status_code=HTTPStatus.NO_CONTENT)
async def change_password(
    body: ChangePasswordBody, session: DatabaseSession, auth_session: CurrentAuthSession
) -> None:
    await password_workflow.change_password(
        session,
        auth_session,
        current_password=body.current_password,
        new_password=body.new_password,
    )


@router.post("/refresh")
async def refresh_session(
    body: RefreshTokenBody, session: DatabaseSession, resources: AppResources
) -> AuthenticatedStep:
    auth_session_id, generation = decode_refresh_token(resources.settings, body.refresh_token)
    auth_session = await rotate_refresh_token(session, auth_session_id, generation)
    return await build_authenticated_step(session, resources.settings, auth_session)


@router.post("/logout", status_code=HTTPStatus.NO_CONTENT)
async def log_out(
    body: RefreshTokenBody, session: DatabaseSession, resources: AppResources
) -> None:
    # An expired or invalid token has no session left to revoke.
    with suppress(AuthenticationError):
        auth_session_id, _ = decode_refresh_token(resources.settings, body.refresh_token)
        await revoke_auth_session(session, auth_session_id)
