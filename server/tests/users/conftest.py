from datetime import date

import pytest

from crewdesk.delegations.models import Delegation
from crewdesk.users.models import Role


@pytest.fixture
async def other_approver(factory, contractor):
    return await factory.create_user(contractor, role=Role.APPROVER, full_name="Karim Adel")


@pytest.fixture
async def other_admin(factory, contractor):
    return await factory.create_user(contractor, role=Role.ADMIN, full_name="Lina Haddad")


@pytest.fixture
def create_delegation(factory):
    async def insert_delegation(approver, delegate, start_date="2027-01-10", end_date="2027-01-14"):
        delegation = Delegation(
            approver_id=approver.id,
            delegate_id=delegate.id,
            start_date=date.fromisoformat(start_date),
            end_date=date.fromisoformat(end_date),
        )
        return await factory.insert_record(delegation)

    return insert_delegation
