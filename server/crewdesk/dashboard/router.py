from fastapi import APIRouter

from crewdesk.auth.dependencies import CurrentAdmin, CurrentManager, CurrentUser
from crewdesk.core.resources import DatabaseSession
from crewdesk.dashboard.managers import build_admin_dashboard, build_approver_dashboard
from crewdesk.dashboard.personal import build_personal_dashboard
from crewdesk.dashboard.schemas import AdminDashboard, ApproverDashboard, PersonalDashboard

router = APIRouter(prefix="/dashboard", tags=["dashboard"])


@router.get("")
async def get_dashboard(session: DatabaseSession, actor: CurrentUser) -> PersonalDashboard:
    return await build_personal_dashboard(session, actor)


@router.get("/approver")
async def get_approver_dashboard(
    session: DatabaseSession, actor: CurrentManager
) -> ApproverDashboard:
    return await build_approver_dashboard(session, actor)


@router.get("/admin")
async def get_admin_dashboard(session: DatabaseSession, actor: CurrentAdmin) -> AdminDashboard:
    return await build_admin_dashboard(session, actor)
