import pytest

from crewdesk.candidates.models import Candidate
from crewdesk.users.models import Role


@pytest.fixture
def storage_directory(settings, tmp_path, monkeypatch):
    """An empty storage directory for one test."""
    monkeypatch.setattr(settings, "storage_directory", tmp_path)
    return tmp_path


@pytest.fixture
async def candidate(factory, contractor):
    return await factory.insert_record(
        Candidate(contractor_id=contractor.id, full_name="Faisal Noor")
    )


@pytest.fixture
async def clients(
    factory,
    contractor,
    create_client,
    employee_client,
    approver_client,
    admin_client,
    other_contractor_client,
):
    """Signed-in clients, by the relation of their user to `employee`."""
    colleague = await factory.create_user(contractor)
    other_approver = await factory.create_user(contractor, role=Role.APPROVER)
    return {
        "owner": employee_client,
        "approver": approver_client,
        "admin": admin_client,
        "colleague": await create_client(colleague),
        "other_approver": await create_client(other_approver),
        "other_contractor_admin": other_contractor_client,
    }
