"""The set-based statements of an import."""

from dataclasses import fields
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import Text, any_, case, cast, column, func, literal, select
from sqlalchemy.dialects.postgresql import ARRAY, JSONB, insert
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncSession

from crewdesk.core.error_codes import ErrorCode
from crewdesk.core.errors import BusinessRuleError
from crewdesk.imports.plan import PlannedRow, UserValues
from crewdesk.users.models import User
from crewdesk.users.validation import EMAIL_CONSTRAINT_NAME
from crewdesk.vacation.models import LedgerEntry, LedgerKind

USER_COLUMN_NAMES = tuple(field.name for field in fields(UserValues))
USER_COLUMNS = User.__table__.columns[USER_COLUMN_NAMES]
# A user can activate their account during an import, so an update must not write status.
UPDATED_COLUMN_NAMES = set(USER_COLUMN_NAMES) - {"id", "employee_number", "status"}


async def list_user_values(session: AsyncSession, contractor_id: UUID) -> list[UserValues]:
    rows = await session.execute(select(*USER_COLUMNS).where(User.contractor_id == contractor_id))
    return [UserValues(*row) for row in rows]


async def get_employee_numbers_by_email(
    session: AsyncSession, contractor_id: UUID, emails: list[str]
) -> dict[str, str | None]:
    """Map each of `emails` that is in use to its employee number; None in another contractor."""
    visible_number = case((User.contractor_id == contractor_id, User.employee_number))
    is_listed = User.email == any_(literal(emails, ARRAY(Text)))
    rows = await session.execute(select(User.email, visible_number).where(is_listed))
    return dict(rows.all())


async def upsert_users(session: AsyncSession, contractor_id: UUID, users: list[UserValues]) -> None:
    """Use one statement, so that a user may precede their approver in `users`."""
    source = (
        func.jsonb_to_recordset(cast(literal(to_json(users).decode()), JSONB))
        .table_valued(*(column(target.name, target.type) for target in USER_COLUMNS))
        .render_derived(with_types=True)
    )
    statement = insert(User).from_select(
        [*USER_COLUMN_NAMES, "contractor_id"], select(source, literal(contractor_id))
    )
    new_values = {name: statement.excluded[name] for name in UPDATED_COLUMN_NAMES}
    try:
        await session.execute(
            statement.on_conflict_do_update(
                index_elements=[User.id], set_={**new_values, "version": User.version + 1}
            )
        )
    except IntegrityError as error:
        if EMAIL_CONSTRAINT_NAME not in str(error.orig):
            raise
        raise BusinessRuleError(
            ErrorCode.DUPLICATE_EMAIL, "another contractor took an email during the import"
        ) from error


async def insert_opening_balances(
    session: AsyncSession, actor: User, created_rows: list[PlannedRow]
) -> None:
    """Adjust each new user's balance from the granted entitlement to the opening balance."""
    year = actor.contractor.today.year
    entries = [
        {
            "user_id": row.after.id,
            "year": year,
            "kind": LedgerKind.ADJUSTMENT,
            "days": opening_balance - row.after.yearly_entitlement,
            "actor_id": actor.id,
        }
        for row in created_rows
        if (opening_balance := row.record.opening_balance) is not None
        and opening_balance != row.after.yearly_entitlement
    ]
    if entries:
        await session.execute(insert(LedgerEntry), entries)
