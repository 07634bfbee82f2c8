"""Creates an invited user, and renders the mail that carries a temporary password."""

from sqlalchemy.ext.asyncio import AsyncSession

from crewdesk.auth.passwords import issue_temporary_password
from crewdesk.contractors.models import Contractor
from crewdesk.core.mail import Mail
from crewdesk.mail.templates import render_mail
from crewdesk.users.models import MANAGER_ROLES, User, UserStatus
from crewdesk.users.schemas import UserInviteBody
from crewdesk.users.validation import get_eligible_approver, save_unique_user
from crewdesk.vacation.ledger import grant_entitlements


async def create_invited_user(
    session: AsyncSession, contractor: Contractor, body: UserInviteBody
) -> tuple[User, str]:
    """Return the new user, who holds this year's entitlement, and their temporary password."""
    requires_one_time_code = body.requires_one_time_code
    if requires_one_time_code is None:
        requires_one_time_code = body.role in MANAGER_ROLES
    user = User(
        contractor=contractor,
        contractor_id=contractor.id,
        email=body.email,
        full_name=body.full_name,
        role=body.role,
        employee_number=body.employee_number,
        yearly_entitlement=body.yearly_entitlement,
        requires_one_time_code=requires_one_time_code,
        language=body.language,
    )
    user.approver = await get_eligible_approver(session, user, body.approver_id)
    temporary_password = await issue_temporary_password(user)
    await save_unique_user(session, user)
    await grant_entitlements(session, User.id == user.id, contractor.today.year)
    return user, temporary_password


def render_temporary_password_mail(user: User, temporary_password: str) -> Mail:
    template_name = "invitation" if user.status == UserStatus.INVITED else "temporary_password"
    return render_mail(
        user,
        template_name,
        contractor_name=user.contractor.name,
        temporary_password=temporary_password,
    )
