import pytest

from tests.requests.api import post_action, submit_vacation


async def test_submit_reserves_working_days_as_pending(employee_client):
    await submit_vacation(employee_client, "2027-02-07", "2027-02-13")

    balance = (await employee_client.get("/vacation/balance")).json()

    assert (balance["pending"], balance["available"]) == (5, 25)


async def test_approval_moves_pending_days_to_taken(employee_client, approver_client):
    submitted = await submit_vacation(employee_client)

    await post_action(approver_client, submitted, "approve")

    balance = (await employee_client.get("/vacation/balance")).json()
    assert (balance["pending"], balance["taken"], balance["available"]) == (0, 5, 25)


async def test_submit_rejects_days_above_balance(employee_client):
    response = await submit_vacation(employee_client, "2027-02-07", "2027-03-21")

    assert response.status_code == 422
    assert response.json()["fields"]["endDate"] == {
        "code": "insufficient_balance",
        "params": {"days": 31, "available": 30},
    }


@pytest.mark.parametrize(
    ("start_date", "end_date", "expected_code"),
    [
        ("2027-02-07", None, "required"),
        ("2027-02-07", "2027-02-06", "end_before_start"),
        ("2027-02-05", "2027-02-06", "no_working_days"),
        ("2027-02-07", "2028-02-08", "date_range_too_long"),
    ],
)
async def test_submit_rejects_invalid_range(employee_client, start_date, end_date, expected_code):
    response = await submit_vacation(employee_client, start_date, end_date)

    assert response.status_code == 422
    assert response.json()["fields"]["endDate"]["code"] == expected_code


async def test_overlap_error_names_the_existing_request(employee_client):
    existing = await submit_vacation(employee_client, "2027-02-07", "2027-02-11")

    response = await submit_vacation(employee_client, "2027-02-11", "2027-02-14")

    assert response.json()["fields"]["startDate"] == {
        "code": "vacation_overlap",
        "params": {"requestId": existing.json()["id"], "number": 1001},
    }


async def test_cancel_refunds_taken_days(employee_client, approver_client, admin_client):
    approved = await post_action(approver_client, await submit_vacation(employee_client), "approve")

    await post_action(admin_client, approved, "cancel", comment="Project extended")

    assert (await employee_client.get("/vacation/balance")).json()["available"] == 30
