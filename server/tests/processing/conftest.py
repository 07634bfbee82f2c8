import pytest

from tests.requests.api import post_action, submit_overtime


@pytest.fixture
def create_approved_overtime(employee_client, approver_client):
    async def submit_and_approve():
        return await post_action(approver_client, await submit_overtime(employee_client), "approve")

    return submit_and_approve
