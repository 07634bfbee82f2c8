"""The account changes that an operator makes from the command line, with no signed-in actor."""

from decimal import Decimal

from sqlalchemy.ext.asyncio import AsyncSession

from crewdesk.audit.models import AuditEvent
from crewdesk.audit.recorder import record_operator_audit_entry
from crewdesk.auth.password_workflow import reset_password
from crewdesk.auth.service import find_user_by_email
from crewdesk.contractors.models import Contractor
from crewdesk.users.access import lock_user
from crewdesk.users.invitation import create_invited_user
from crewdesk.users.models import Role, User, UserStatus
from crewdesk.users.schemas import UserInviteBody

# Not a numeral, which a row of a later import could match. The administrator can edit both values.
FIRST_ADMIN_EMPLOYEE_NUMBER = "ADMIN"
FIRST_ADMIN_YEARLY_ENTITLEMENT = Decimal(30)


class OperatorError(Exception):
    """A refused command. The message is the line that the operator sees."""


async def create_contractor(
    session: AsyncSession, *, name: str, admin_email: str, admin_name: str
) -> tuple[User, str]:
    """Return the new contractor's first administrator and their temporary password."""
    if await find_user_by_email(session, admin_email):
        raise OperatorError(f"a user with email={admin_email} already exists")
    contractor = Contractor(name=name)
    session.add(contractor)
    await session.flush()

    body = UserInviteBody(
        email=admin_email,
        full_name=admin_name,
        role=Role.ADMIN,
        employee_number=FIRST_ADMIN_EMPLOYEE_NUMBER,
        yearly_entitlement=FIRST_ADMIN_YEARLY_ENTITLEMENT,
    )
    admin, temporary_password = await create_invited_user(session, contractor, body)
    record_operator_audit_entry(session, AuditEvent.USER_INVITED, admin)
    return admin, temporary_password


async def reset_password_by_email(session: AsyncSession, *, email: str) -> tuple[User, str]:
    """Return the user with `email` and their new temporary password."""
    user = await find_user_by_email(session, email)
    if user is None:
        raise OperatorError(f"no user has email={email}")
    await lock_user(session, user)
    if user.status == UserStatus.DISABLED:
        raise OperatorError(f"the user with email={email} is disabled")

    temporary_password = await reset_password(session, user)
    record_operator_audit_entry(session, AuditEvent.PASSWORD_RESET, user)
    return user, temporary_password
