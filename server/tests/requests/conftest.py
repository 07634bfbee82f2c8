import pytest

from tests.requests.api import post_action


@pytest.fixture
def advance_request(employee_client, approver_client, admin_client):
    """Returns a function that moves a submitted request of the employee to a status."""
    steps_by_status = {
        "submitted": [],
        "withdrawn": [(employee_client, "withdraw")],
        "returned": [(approver_client, "return")],
        "rejected": [(approver_client, "reject")],
        "approved": [(approver_client, "approve")],
        "processed": [(approver_client, "approve"), (admin_client, "process")],
        "cancelled": [(approver_client, "approve"), (admin_client, "cancel")],
    }

    async def advance_to_status(response, status):
        for client, action in steps_by_status[status]:
            response = await post_action(client, response, action, comment="As discussed")
        return response.raise_for_status()

    return advance_to_status
