"""A contractor with a record for every operation, and at least two rows in every paged list."""

from datetime import UTC, datetime, timedelta
from functools import partial

from crewdesk.auth.passwords import hash_secret
from crewdesk.core.clock import get_current_time
from crewdesk.users.models import Role, UserStatus
from tests.auth.api import PASSWORD, get_latest_code, log_in, start_password_reset
from tests.candidates.api import create_candidate
from tests.delegations.api import create_delegation
from tests.dependents.api import create_dependent
from tests.documents.api import create_document
from tests.holidays.api import create_holiday
from tests.requests.api import create_draft, post_action, submit_overtime, submit_vacation
from tests.sites.api import create_site
from tests.timesheets.api import save_timesheet, submit_timesheet
from tests.vacation.api import approve_vacation

JOIN_TIME = datetime(2026, 12, 1, tzinfo=UTC)


async def create_users(factory):
    """Return the users by their relation to the owner of the personal records."""
    create_user = partial(
        factory.create_user,
        await factory.create_contractor(),
        password_hash=await hash_secret(PASSWORD),
        created_at=JOIN_TIME,
    )
    approver = await create_user(role=Role.APPROVER)
    return {
        "owner": await create_user(approver_id=approver.id, full_name="Imran Khan"),
        "colleague": await create_user(approver_id=approver.id),
        "approver": approver,
        "other_approver": await create_user(role=Role.APPROVER),
        "admin": await create_user(role=Role.ADMIN),
        "other_contractor_admin": await factory.create_user(
            await factory.create_contractor(), role=Role.ADMIN, password_hash=approver.password_hash
        ),
        "disabled_admin": await create_user(role=Role.ADMIN, status=UserStatus.DISABLED),
        "invited_user": await create_user(
            status=UserStatus.INVITED,
            temporary_password_expires_at=get_current_time() + timedelta(days=7),
        ),
    }


async def create_credentials(client, users, mailer):
    sign_in_response = await log_in(client, email=users["invited_user"].email)
    reset_challenge = await start_password_reset(client, users["admin"].email)
    authenticated = await log_in(client, email=users["admin"].email)
    return {
        "email": users["admin"].email,
        "code": get_latest_code(mailer),
        "code_token": reset_challenge.json()["challengeToken"],
        "password_token": sign_in_response.json()["challengeToken"],
        "refresh_token": authenticated.json()["refreshToken"],
    }


async def create_records(clients, users):
    """Return the ids of the users and of the new records, by name."""
    owner, approver, admin = clients["owner"], clients["approver"], clients["admin"]
    # Both delegations lie in the future, so the delegate has no access yet.
    delegate_to_admin = partial(create_delegation, approver, users["admin"])
    await delegate_to_admin("2027-06-01", "2027-06-02")
    await create_site(admin)
    await create_holiday(admin, "2027-09-23")
    await create_dependent(owner)
    await approve_vacation(owner, approver, "2027-03-14", "2027-03-15")
    responses = {
        "draft": await create_draft(
            owner, "vacation", {"startDate": "2027-04-04", "endDate": "2027-04-05"}
        ),
        "submitted": await submit_vacation(owner),
        "returned": await post_action(
            approver, await submit_overtime(owner), "return", comment="Check the hours"
        ),
        "approved": await approve_vacation(owner, approver, "2027-03-07", "2027-03-08"),
        "draft_week": await save_timesheet(owner, "2026-12-20"),
        "submitted_week": await submit_timesheet(owner, "2026-12-27"),
        "dependent": await create_dependent(owner),
        "delegation": await delegate_to_admin("2027-07-01", "2027-07-02"),
        "holiday": await create_holiday(admin, "2027-02-22"),
        "site": await create_site(admin, "YAN-01"),
    }
    candidate = await create_candidate(admin)
    await create_candidate(admin)
    return {
        **{name: str(user.id) for name, user in users.items()},
        **{name: response.raise_for_status().json()["id"] for name, response in responses.items()},
        "passport": await create_document(owner, expiryDate="2027-03-01"),
        "visa": await create_document(owner, docType="visa", expiryDate="2027-03-02"),
        "candidate": candidate["id"],
        "cv": await create_document(admin, docType="cv", candidateId=candidate["id"]),
    }
