import pytest

from crewdesk.users.models import Role
from tests.timesheets.api import post_timesheet_action, submit_timesheet

USER_SCOPED_PATHS = ["/timesheets", "/timesheets/weeks", "/timesheets/weeks/2027-01-03"]


@pytest.fixture(params=list(Role))
async def unrelated_client(request, factory, contractor, create_client):
    """A colleague, another approver, and the administrator of another contractor."""
    user_contractor = (
        await factory.create_contractor() if request.param == Role.ADMIN else contractor
    )
    return await create_client(await factory.create_user(user_contractor, role=request.param))


async def test_unrelated_user_cannot_read_timesheet(employee_client, unrelated_client):
    submitted = await submit_timesheet(employee_client)

    response = await unrelated_client.get(f"/timesheets/{submitted.json()['id']}")

    assert response.status_code == 404


@pytest.mark.parametrize("action", ["submit", "approve", "return"])
async def test_unrelated_user_cannot_act_on_timesheet(employee_client, unrelated_client, action):
    submitted = await submit_timesheet(employee_client)

    response = await post_timesheet_action(unrelated_client, submitted, action, comment="Noted")

    assert response.status_code == 404


@pytest.mark.parametrize("path", USER_SCOPED_PATHS)
async def test_unrelated_user_cannot_read_by_user_id(employee, unrelated_client, path):
    response = await unrelated_client.get(path, params={"userId": employee.id})

    assert response.status_code == 404


@pytest.mark.parametrize("path", USER_SCOPED_PATHS)
async def test_approver_reads_by_user_id(employee, employee_client, approver_client, path):
    submitted = await submit_timesheet(employee_client)

    response = await approver_client.get(path, params={"userId": employee.id})

    assert submitted.json()["id"] in response.text
