"""Creates the small, empty contractor that each app test starts with."""

from decimal import Decimal
from uuid import UUID, uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from crewdesk.auth.passwords import hash_secret
from crewdesk.contractors.models import Contractor
from crewdesk.core.schemas import ApiModel
from crewdesk.users.models import Role, User, UserStatus
from crewdesk.vacation.ledger import grant_entitlements
from dev.server.settings import DEV_PASSWORD

PEOPLE = {
    "admin": ("Dana Yousef", Role.ADMIN, "00012"),
    "approver": ("Omar Said", Role.APPROVER, "00104"),
    "employee": ("Imran Khan", Role.EMPLOYEE, "01042"),
    "colleague": ("Ramon Cruz", Role.EMPLOYEE, "00877"),
}


class Login(ApiModel):
    id: UUID
    email: str
    password: str = DEV_PASSWORD


async def create_test_contractor(session: AsyncSession) -> dict[str, Login]:
    contractor = Contractor(name="Harbor Line Contracting")
    password_hash = await hash_secret(DEV_PASSWORD)
    users = {
        key: User(
            contractor=contractor,
            email=f"{key}.{uuid4().hex[:8]}@example.com",
            full_name=full_name,
            role=role,
            employee_number=employee_number,
            status=UserStatus.ACTIVE,
            yearly_entitlement=Decimal(30),
            requires_one_time_code=False,
            password_hash=password_hash,
        )
        for key, (full_name, role, employee_number) in PEOPLE.items()
    }
    users["employee"].approver = users["colleague"].approver = users["approver"]
    session.add_all(users.values())
    await session.flush()
    await grant_entitlements(session, User.contractor_id == contractor.id, contractor.today.year)
    return {key: Login(id=user.id, email=user.email) for key, user in users.items()}
