from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, BackgroundTasks, Query

from crewdesk.auth.dependencies import CurrentAdmin, CurrentManager, CurrentUser
from crewdesk.core.mail import send_secret_mail
from crewdesk.core.pagination import Page, PageQuery
from crewdesk.core.resources import AppResources, DatabaseSession
from crewdesk.core.schemas import VersionBody
from crewdesk.core.search import SearchQuery
from crewdesk.users import service, workflow
from crewdesk.users.access import get_visible_user
from crewdesk.users.invitation import render_temporary_password_mail
from crewdesk.users.models import Role, UserStatus
from crewdesk.users.open_items import count_open_items
from crewdesk.users.schemas import (
    DeactivationBody,
    TemporaryPasswordResult,
    UserCounts,
    UserDetail,
    UserInviteBody,
    UserOpenItems,
    UserSummary,
    UserUpdateBody,
)

router = APIRouter(prefix="/users", tags=["users"])

CanApproveQuery = Annotated[
    bool, Query(alias="canApprove", description="Only enabled approvers and administrators.")
]


@router.get("")
async def list_users(
    session: DatabaseSession,
    actor: CurrentManager,
    page: PageQuery,
    search: SearchQuery = "",
    role: Role | None = None,
    status: UserStatus | None = None,
    approver_id: Annotated[UUID | None, Query(alias="approverId")] = None,
    can_approve: CanApproveQuery = False,
) -> Page[UserSummary]:
    return await service.list_users(
        session,
        actor,
        page,
        search=search,
        role=role,
        status=status,
        approver_id=approver_id,
        can_approve=can_approve,
    )


@router.get("/counts")
async def count_users(
    session: DatabaseSession,
    actor: CurrentManager,
    search: SearchQuery = "",
    role: Role | None = None,
) -> UserCounts:
    return await service.count_users(session, actor, search=search, role=role)


@router.post("", status_code=HTTPStatus.CREATED)
async def invite_user(
    body: UserInviteBody,
    session: DatabaseSession,
    actor: CurrentAdmin,
    resources: AppResources,
    background_tasks: BackgroundTasks,
) -> TemporaryPasswordResult:
    user, temporary_password = await workflow.invite_user(session, actor, body)
    mail = render_temporary_password_mail(user, temporary_password)
    background_tasks.add_task(send_secret_mail, resources.mailer, mail)
    user_detail = await service.build_user_detail(session, user, actor)
    return TemporaryPasswordResult(user=user_detail, temporary_password=temporary_password)


@router.get("/{user_id}")
async def get_user(user_id: UUID, session: DatabaseSession, actor: CurrentUser) -> UserDetail:
    user = await get_visible_user(session, actor, user_id)
    return await service.build_user_detail(session, user, actor)


@router.put("/{user_id}")
async def update_user(
    user_id: UUID, body: UserUpdateBody, session: DatabaseSession, actor: CurrentAdmin
) -> UserDetail:
    user = await get_visible_user(session, actor, user_id)
    await workflow.update_user(session, user, actor=actor, body=body)
    return await service.build_user_detail(session, user, actor)


@router.get("/{user_id}/open-items")
async def get_user_open_items(
    user_id: UUID, session: DatabaseSession, actor: CurrentAdmin
) -> UserOpenItems:
    user = await get_visible_user(session, actor, user_id)
    return await count_open_items(session, user)


@router.post("/{user_id}/deactivate")
async def deactivate_user(
    user_id: UUID, body: DeactivationBody, session: DatabaseSession, actor: CurrentAdmin
) -> UserDetail:
    user = await get_visible_user(session, actor, user_id)
    await workflow.deactivate_user(session, user, actor=actor, body=body)
    return await service.build_user_detail(session, user, actor)


@router.post("/{user_id}/reactivate")
async def reactivate_user(
    user_id: UUID, body: VersionBody, session: DatabaseSession, actor: CurrentAdmin
) -> UserDetail:
    user = await get_visible_user(session, actor, user_id)
    await workflow.reactivate_user(session, user, actor=actor, version=body.version)
    return await service.build_user_detail(session, user, actor)


@router.post("/{user_id}/reset-password")
async def reset_user_password(
    user_id: UUID,
    body: VersionBody,
    session: DatabaseSession,
    actor: CurrentAdmin,
    resources: AppResources,
    background_tasks: BackgroundTasks,
) -> TemporaryPasswordResult:
    user = await get_visible_user(session, actor, user_id)
    temporary_password = await workflow.reset_password(
        session, user, actor=actor, version=body.version
    )
    mail = render_temporary_password_mail(user, temporary_password)
    background_tasks.add_task(send_secret_mail, resources.mailer, mail)
    user_detail = await service.build_user_detail(session, user, actor)
    return TemporaryPasswordResult(user=user_detail, temporary_password=temporary_password)
