from decimal import Decimal
from itertools import count

from crewdesk.contractors.models import Contractor
from crewdesk.users.models import Role, User, UserStatus
from crewdesk.vacation.ledger import grant_entitlements


class Factory:
    """Inserts committed rows for the arrange step of a test."""

    def __init__(self, session_factory):
        self.session_factory = session_factory
        self.user_numbers = count(1)

    async def insert_record(self, record):
        async with self.session_factory.begin() as session:
            session.add(record)
        return record

    async def create_contractor(self, **overrides):
        return await self.insert_record(Contractor(**{"name": "Harbor Line", **overrides}))

    async def create_user(self, contractor, **overrides):
        """Create an active employee who holds the current year's 30-day entitlement."""
        user_number = next(self.user_numbers)
        defaults = {
            "contractor_id": contractor.id,
            "email": f"user{user_number}@example.com",
            "full_name": f"User {user_number}",
            "employee_number": f"{user_number:05}",
            "role": Role.EMPLOYEE,
            "status": UserStatus.ACTIVE,
            "yearly_entitlement": Decimal(30),
            "requires_one_time_code": False,
        }
        user = User(**defaults | overrides)
        async with self.session_factory.begin() as session:
            session.add(user)
            await session.flush()
            await grant_entitlements(session, User.id == user.id, contractor.today.year)
        return user
