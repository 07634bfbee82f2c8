import pytest

from crewdesk.users.models import UserStatus


@pytest.fixture
async def imported_user(factory, contractor):
    return await factory.create_user(
        contractor,
        status=UserStatus.INVITED,
        email="anil@example.com",
        full_name="Anil Thapa",
        employee_number="00123",
    )


@pytest.fixture
async def queued_user(imported_user, admin_client):
    await admin_client.post("/invitations/send")
    return imported_user
