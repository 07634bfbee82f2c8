"""The checks of a user's fields that need the database."""

from uuid import UUID

from sqlalchemy import and_, exists, select
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncSession

from crewdesk.core.error_codes import ErrorCode
from crewdesk.core.errors import BusinessRuleError, FieldError, FieldValidationError, NotFoundError
from crewdesk.users.models import MANAGER_ROLES, User, UserStatus

CAN_APPROVE = and_(User.role.in_(MANAGER_ROLES), User.status != UserStatus.DISABLED)

EMAIL_CONSTRAINT_NAME = "uq_users_email"
DUPLICATE_EMAIL_ERROR = FieldError(code=ErrorCode.DUPLICATE_EMAIL)


async def get_eligible_approver(
    session: AsyncSession, user: User, approver_id: UUID | None, *, field: str = "approverId"
) -> User | None:
    """Return the enabled approver or administrator with `approver_id`, who must not be `user`."""
    if approver_id is None:
        return None
    if approver_id == user.id:
        raise BusinessRuleError(
            ErrorCode.APPROVER_IS_SELF, f"{field}={approver_id} is the user's own id", field=field
        )
    statement = select(User, CAN_APPROVE).where(
        User.id == approver_id, User.contractor_id == user.contractor_id
    )
    row = (await session.execute(statement)).one_or_none()
    if row is None:
        raise NotFoundError("user", approver_id)
    approver, can_approve = row
    if not can_approve:
        raise BusinessRuleError(
            ErrorCode.INVALID_APPROVER,
            f"{field}={approver_id} has role={approver.role} and status={approver.status}",
            field=field,
        )
    return approver


async def check_unique_fields(session: AsyncSession, user: User) -> None:
    other_user_exists = exists().where(User.id.is_distinct_from(user.id))
    statement = select(
        other_user_exists.where(User.email == user.email),
        other_user_exists.where(
            User.contractor_id == user.contractor_id, User.employee_number == user.employee_number
        ),
    )
    with session.no_autoflush:
        is_duplicate_email, is_duplicate_number = (await session.execute(statement)).one()

    fields = {}
    if is_duplicate_email:
        fields["email"] = DUPLICATE_EMAIL_ERROR
    if is_duplicate_number:
        fields["employeeNumber"] = FieldError(code=ErrorCode.DUPLICATE_EMPLOYEE_NUMBER)
    if fields:
        raise FieldValidationError(fields)


async def save_unique_user(session: AsyncSession, user: User) -> None:
    """Flush `user`, reporting a duplicate e-mail address or employee number on its field."""
    await check_unique_fields(session, user)
    session.add(user)
    try:
        await session.flush()
    except IntegrityError as error:
        # lock_user_administration covers one contractor, but an address is unique across all.
        if EMAIL_CONSTRAINT_NAME in str(error.orig):
            raise FieldValidationError({"email": DUPLICATE_EMAIL_ERROR}) from error
        raise
