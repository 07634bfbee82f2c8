from crewdesk.account.router import router as account_router
from crewdesk.approvals.router import router as approvals_router
from crewdesk.audit.router import router as audit_router
from crewdesk.auth.router import router as auth_router
from crewdesk.candidates.router import router as candidates_router
from crewdesk.contractors.router import router as contractors_router
from crewdesk.dashboard.router import router as dashboard_router
from crewdesk.delegations.router import router as delegations_router
from crewdesk.dependents.router import router as dependents_router
from crewdesk.documents.router import router as documents_router
from crewdesk.events.router import router as events_router
from crewdesk.health.router import router as health_router
from crewdesk.holidays.router import router as holidays_router
from crewdesk.imports.router import router as imports_router
from crewdesk.invitations.router import router as invitations_router
from crewdesk.notifications.router import router as notifications_router
from crewdesk.processing.router import router as processing_router
from crewdesk.reports.router import router as reports_router
from crewdesk.requests.router import router as requests_router
from crewdesk.roster.router import router as roster_router
from crewdesk.sites.router import router as sites_router
from crewdesk.team.router import router as team_router
from crewdesk.timesheets.router import router as timesheets_router
from crewdesk.users.router import router as users_router
from crewdesk.vacation.router import router as vacation_router

# Matched in order: frequent routes come first, and /users/import precedes /users/{user_id}.
ROUTERS = [
    requests_router,
    approvals_router,
    vacation_router,
    dashboard_router,
    timesheets_router,
    notifications_router,
    auth_router,
    account_router,
    processing_router,
    documents_router,
    dependents_router,
    imports_router,
    invitations_router,
    users_router,
    team_router,
    delegations_router,
    candidates_router,
    contractors_router,
    holidays_router,
    sites_router,
    roster_router,
    reports_router,
    audit_router,
    events_router,
    health_router,
]
